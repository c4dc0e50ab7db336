import * as v from 'valibot';
import type { Band, Design, Stretch, WeaveHistory } from '../weaving/types';

const text = v.string();
const amount = v.number();
const time = v.pipe(text, v.isoTimestamp());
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
  createdAt: time,
  updatedAt: time,
});

function coverEveryCard(stretches: Stretch[]): boolean {
  const cardIds = Object.keys(stretches.at(-1)?.packIdByCard ?? {});
  return (
    stretches[0]?.from === 1 &&
    stretches.every(({ packs, packIdByCard }) =>
      cardIds.every((card) => packs.some(({ id }) => id === packIdByCard[card])),
    )
  );
}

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
    v.check(coverEveryCard),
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
