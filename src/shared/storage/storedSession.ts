import * as v from 'valibot';
import { designShape, time } from '../input/parseBand';
import { validDesign } from '../input/validBand';
import { LIMITS, type Range } from '../weaving/limits';
import type { WeaveSession } from '../weaving/weaveTypes';
import { parseHistory, pickSchema, storedHistory } from './storedHistory';

const numberWithin = ({ min, max }: Range) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const history = v.pipe(v.unknown(), v.transform(parseHistory));

const sessionSchema: v.GenericSchema<unknown, WeaveSession> = v.object({
  bandId: v.string(),
  currentPick: pickSchema,
  totalPicks: v.nullable(pickSchema),
  unweaving: v.boolean(),
  view: v.nullable(v.picklist(['card', 'pack'])),
  history,
  lastWoven: v.nullable(
    v.object({
      design: v.pipe(designShape, v.transform(validDesign)),
      beforeEdit: v.optional(v.object({ pick: pickSchema, history })),
      lengthCm: v.nullable(numberWithin(LIMITS.lengthCm)),
      picksPerCm: numberWithin(LIMITS.picksPerCm),
    }),
  ),
  updatedAt: time,
});

/** Ready for JSON. */
export function storedSession(session: WeaveSession): Record<keyof WeaveSession, unknown> {
  const { lastWoven } = session;
  const before = lastWoven?.beforeEdit;
  return {
    ...session,
    history: storedHistory(session.history),
    lastWoven: before
      ? { ...lastWoven, beforeEdit: { ...before, history: storedHistory(before.history) } }
      : lastWoven,
  };
}

/** Takes what `storedSession` gave. Throws unless it is whole. */
export function parseSession(data: unknown): WeaveSession {
  return v.parse(sessionSchema, data);
}
