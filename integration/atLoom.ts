import { goToPick, startSession } from '@/shared/weaving/session';
import { bandTurning, NOW } from '../testing/bands';
import { phone } from './phone';

export const resume = (pick) => phone.tap('Weave', new RegExp(`^Continue pick ${pick}\\b`));

/** Opens the loom on a band whose one pack always turns forward. */
export async function atLoom(pick) {
  const band = bandTurning('FFFF');
  await phone.launchWith({ bands: [band], sessions: [goToPick(startSession(band, NOW), pick)] });
  await resume(pick);
}
