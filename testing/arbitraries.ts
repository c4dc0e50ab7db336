import fc from 'fast-check';
import { bandFromDraft } from './bands';

fc.configureGlobal({ seed: 20270106 });

const turns = (picks) =>
  fc
    .array(fc.tuple(fc.constantFrom('F', 'B'), fc.integer({ min: 1, max: 12 })), {
      minLength: picks,
      maxLength: picks,
    })
    .map((runs) => runs.map(([turn, length]) => turn.repeat(length)).join(''));

const holes = fc.oneof(fc.stringMatching(/^[0-3]{4}$/), fc.constantFrom('0000', '1111'));

export function anyBand({ maxPacks = 5, maxPicks = 40 } = {}) {
  return fc
    .tuple(fc.integer({ min: 1, max: maxPacks }), fc.integer({ min: 1, max: maxPicks }))
    .chain(([packs, picks]) =>
      fc
        .tuple(
          fc.array(turns(picks), { minLength: packs, maxLength: packs }),
          fc.array(fc.record({ holes, slant: fc.constantFrom('S', 'Z') }), {
            minLength: packs + 1,
            maxLength: packs + 3,
          }),
        )
        .map(([byPack, cards]) =>
          bandFromDraft({
            name: 'Any',
            palette: ['#000000', '#FFFFFF', '#FF0000', '#0000FF'],
            packs: byPack.map((_, index) => `Pack ${index + 1}`),
            cards: cards.map((card, index) => ({ ...card, pack: index % packs })),
            picks: Array.from({ length: picks }, (_, at) => byPack.map((all) => all[at]).join('')),
          }),
        ),
    );
}

export const anyDesign = (options?) => anyBand(options).map((band) => band.design);
