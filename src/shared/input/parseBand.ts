import * as v from 'valibot';
import { Refusal } from '../weaving/limits';
import type { Band, Design } from '../weaving/types';
import { validBand } from './validBand';

const text = v.string();
const amount = v.number();
export const time = v.pipe(
  text,
  v.isoTimestamp(),
  // The standard has forms that Date cannot read.
  v.check((written) => !Number.isNaN(Date.parse(written))),
);

export const designShape: v.GenericSchema<unknown, Design> = v.object({
  palette: v.array(v.object({ id: text, hex: text, label: text })),
  cards: v.array(
    v.object({ id: text, holes: v.array(text), slant: v.picklist(['S', 'Z']), packId: text }),
  ),
  packs: v.array(
    v.object({ id: text, name: text, displayHex: text, onSwivels: v.boolean(), turns: text }),
  ),
  reverseForMe: v.picklist(['off', 'turning', 'flipping']),
});

const bandShape: v.GenericSchema<unknown, Band> = v.object({
  id: text,
  name: text,
  design: designShape,
  warp: v.object({
    lengthCm: v.nullable(amount),
    fringeCm: amount,
    wasteCm: amount,
    takeUpPct: amount,
    picksPerCm: amount,
  }),
  threadedCards: v.optional(v.pipe(amount, v.safeInteger(), v.minValue(0))),
  createdAt: time,
  updatedAt: time,
});

const ITEM_OF_LIST: Record<string, string> = { palette: 'Colour', cards: 'Card', packs: 'Pack' };

function causeOf({ path }: v.BaseIssue<unknown>): string {
  if (!path) return 'This is not a band.';
  const keys = path.map(({ key }) => key);
  const [, list, index, field] = keys;
  if (typeof index !== 'number') return `The band has no valid “${keys.at(-1)}”.`;
  return `${ITEM_OF_LIST[String(list)]} ${index + 1} has no valid “${field ?? 'id'}”.`;
}

/** Takes a band from storage or a file, or refuses with a sentence that names the cause. */
export function parseBand(data: unknown): Band {
  const result = v.safeParse(bandShape, data, { abortEarly: true });
  if (!result.success) throw new Refusal(causeOf(result.issues[0]));
  return validBand(result.output);
}
