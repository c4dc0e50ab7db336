import * as v from 'valibot';
import type { Band, Design, WeaveHistory } from '../weaving/types';

const text = v.string();
const amount = v.number();
const hex = v.pipe(text, v.regex(/^#[0-9A-F]{6}$/i));
const turns = v.pipe(text, v.regex(/^[FB]+$/));
const pick = v.pipe(amount, v.integer(), v.minValue(1));

function hangsTogether({ palette, cards, packs }: Design): boolean {
  const colourIds = new Set(palette.map(({ id }) => id));
  const usedPackIds = new Set(cards.map(({ packId }) => packId));
  return (
    cards.every(({ holes }) => holes.every((id) => colourIds.has(id))) &&
    usedPackIds.size === packs.length &&
    packs.every(({ id }) => usedPackIds.has(id))
  );
}

export const bandSchema: v.GenericSchema<Band> = v.object({
  id: text,
  name: text,
  design: v.pipe(
    v.object({
      palette: v.array(v.object({ id: text, hex, label: text })),
      cards: v.array(
        v.object({
          id: text,
          holes: v.pipe(v.array(text), v.length(4)),
          slant: v.picklist(['S', 'Z']),
          packId: text,
        }),
      ),
      packs: v.array(
        v.object({ id: text, name: text, displayHex: hex, onSwivels: v.boolean(), turns }),
      ),
    }),
    v.check(hangsTogether),
  ),
  warp: v.object({
    lengthCm: v.nullable(amount),
    fringeCm: amount,
    wasteCm: amount,
    takeUpPct: amount,
    picksPerCm: amount,
  }),
  createdAt: text,
  updatedAt: text,
});

const onPack = { pick, packId: text, packName: text };

export const historySchema: v.GenericSchema<WeaveHistory> = v.object({
  stretches: v.pipe(
    v.array(
      v.object({
        from: pick,
        packs: v.array(v.object({ id: text, turns })),
        packIdByCard: v.record(text, text),
      }),
    ),
    v.nonEmpty(),
  ),
  marks: v.array(
    v.variant('kind', [
      v.object({ kind: v.literal('reversal'), ...onPack }),
      v.object({ kind: v.literal('untwist'), ...onPack, zeroByCard: v.record(text, amount) }),
    ]),
  ),
  threading: text,
  extension: v.nullable(v.object({ slipPicks: pick, to: pick })),
});
