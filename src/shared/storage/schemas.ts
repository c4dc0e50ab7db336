import * as v from 'valibot';
import type { Stretch, WeaveHistory } from '../weaving/types';

const text = v.string();
const amount = v.number();
const turns = v.pipe(text, v.regex(/^[FB]+$/));
const pick = v.pipe(amount, v.integer(), v.minValue(1));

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
