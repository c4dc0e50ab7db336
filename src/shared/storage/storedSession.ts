import * as v from 'valibot';
import { designShape } from '../input/parseBand';
import { validDesign } from '../input/validBand';
import { LIMITS, type Range } from '../weaving/limits';
import type { WeaveSession } from '../weaving/weaveTypes';
import { parseHistory, pickSchema } from './storedHistory';

const numberWithin = ({ min, max }: Range) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const sessionSchema: v.GenericSchema<unknown, WeaveSession> = v.object({
  bandId: v.string(),
  currentPick: pickSchema,
  totalPicks: v.nullable(pickSchema),
  unweaving: v.boolean(),
  view: v.nullable(v.picklist(['card', 'pack'])),
  history: v.pipe(v.unknown(), v.transform(parseHistory)),
  lastWoven: v.nullable(
    v.object({
      design: v.pipe(designShape, v.transform(validDesign)),
      lengthCm: v.nullable(numberWithin(LIMITS.lengthCm)),
      picksPerCm: numberWithin(LIMITS.picksPerCm),
    }),
  ),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
});

/** Takes a session whose history is as `storedHistory` gave it. Throws unless it is whole. */
export function parseSession(data: unknown): WeaveSession {
  return v.parse(sessionSchema, data);
}
