import { bandTurning } from '../testing/bands';
import { weaveAt } from '../testing/weaves';
import { phone } from './phone';

export const resume = (pick) => phone.tap('Weave', new RegExp(`^Continue pick ${pick}\\b`));

/** Opens the loom on a band whose one pack always turns forward. */
export async function atLoom(pick) {
  const band = bandTurning('FFFF');
  await phone.launchWith({ bands: [band], sessions: [weaveAt(band, pick)] });
  await resume(pick);
}
