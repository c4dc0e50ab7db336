import * as v from 'valibot';
import { parseSession } from '../storage/storedSession';
import { LIMITS, Refusal } from '../weaving/limits';
import { resumeSession } from '../weaving/session';
import type { Band } from '../weaving/types';
import type { WeaveHistory, WeaveSession } from '../weaving/weaveTypes';

// The loom's work grows with each of these. All are far past what weaving by hand comes to.
const MOST = { stretches: 1000, marks: 5000, cards: 1000, quartersToWorkOff: 20_000 };

const TOO_LARGE = 'It holds more changes or twist than the loom can follow.';

const boundedHistory = v.object({
  stretches: v.pipe(
    v.array(
      v.object({
        packIdByCard: v.pipe(v.record(v.string(), v.unknown()), v.maxEntries(MOST.cards)),
      }),
    ),
    v.maxLength(MOST.stretches),
  ),
  marks: v.pipe(v.array(v.unknown()), v.maxLength(MOST.marks)),
});

/** Checked before the history is unpacked, which gives each stretch a list of every card. */
const boundedWeave = v.object({
  history: boundedHistory,
  lastWoven: v.nullable(
    v.object({ beforeEdit: v.optional(v.object({ history: boundedHistory })) }),
  ),
});

/** A border that starts outside its room works its way back one short leg at a time. */
function checkPlans({ stretches }: WeaveHistory): void {
  let quarters = 0;
  for (const { plan } of stretches) {
    for (const { room } of Object.values(plan?.borders ?? {})) {
      if (room) quarters += Math.max(0, room.low, -room.high);
    }
  }
  if (quarters > MOST.quartersToWorkOff) throw new Refusal(TOO_LARGE);
}

function parsedWeave(data: unknown): WeaveSession {
  const { issues } = v.safeParse(boundedWeave, data, { abortEarly: true });
  if (issues?.[0].kind === 'validation') throw new Refusal(TOO_LARGE);
  try {
    if (issues) throw new v.ValiError(issues);
    return parseSession(data);
  } catch (cause) {
    throw new Refusal('It is damaged.', { cause });
  }
}

/** A weave from a file, if it is whole, is this band's, and asks no endless work of the loom. */
export function weaveOfBand(data: unknown, band: Band): WeaveSession {
  const weave = parsedWeave(data);
  if (weave.bandId !== band.id) throw new Refusal('It belongs to another band.');
  checkPlans(weave.history);
  if (weave.lastWoven?.beforeEdit) checkPlans(weave.lastWoven.beforeEdit.history);
  // The band may call for a new plan as the loom opens. The lowest limit leaves it the most to do.
  checkPlans(resumeSession(weave, band, LIMITS.twistLimit.min).history);
  return weave;
}
