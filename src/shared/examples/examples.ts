import {
  alternating,
  aroundCentre,
  diagonal,
  doubleFace,
  mirrored,
  outAndBack,
  times,
  type Draft,
} from './drafting';

const ALL = 'All cards';

const stripes: Draft = {
  name: 'Stripes',
  yarns: ['Woad', 'Natural', 'Madder', 'Sky'],
  cards: aroundCentre(...alternating(ALL, '2222', '1111', '3333', '0000', '1111', '0000', '0000')),
  turnsByPack: { [ALL]: outAndBack(8) },
  reverseForMe: 'off',
};

const chevrons: Draft = {
  name: 'Chevrons',
  yarns: ['Moss', 'Natural', 'Weld', 'Walnut'],
  cards: aroundCentre(
    ...diagonal('0120', times(6, 'Pattern')),
    ...alternating('Border', '1111', '3333'),
  ),
  turnsByPack: { Border: 'F'.repeat(8), Pattern: 'F'.repeat(8) },
  reverseForMe: 'turning',
};

const diamonds: Draft = {
  name: 'Diamonds',
  yarns: ['Madder', 'Natural', 'Weld', 'Walnut'],
  cards: aroundCentre(...diagonal('0102', times(6, ALL)), ...alternating(ALL, '3333', '0000')),
  turnsByPack: { [ALL]: outAndBack(6) },
  reverseForMe: 'off',
};

// One light thread a card. Between its stitches the cards rock to and fro, which keeps it hidden.
const horns: Draft = {
  name: 'Horns',
  yarns: ['Walnut', 'Natural', 'Rust'],
  cards: aroundCentre(
    ...diagonal('0100', [...times(2, 'Stems'), ...times(2, 'Tips')]),
    ...diagonal('0001', times(3, 'Curls')),
    ...alternating('Border', '0000', '2222', '2222'),
  ),
  turnsByPack: {
    Border: 'F'.repeat(12),
    Curls: outAndBack(6, 11),
    Tips: 'FFFFFBBBFFFB',
    Stems: 'FFFFBBFFBBFF',
  },
  reverseForMe: 'turning',
};

// Each pair of cards turns round two picks before the next, so the lines break along a diagonal.
const PAIRS = ['Pair 1', 'Pair 2', 'Pair 3', 'Pair 4', 'Pair 5', 'Pair 6'];
const pairsBorder = alternating('Border', '2222', '0000');

const egyptianDiagonals: Draft = {
  name: 'Egyptian diagonals',
  yarns: ['Woad', 'Natural', 'Weld'],
  cards: [
    ...mirrored(pairsBorder),
    ...diagonal(
      '0011',
      PAIRS.flatMap((pair) => times(2, pair)),
    ),
    ...pairsBorder,
  ],
  turnsByPack: {
    Border: outAndBack(8),
    ...Object.fromEntries(PAIRS.map((pair, index) => [pair, outAndBack(8, 2 * index)])),
  },
  reverseForMe: 'off',
};

const TWO_FACES = '1001';

const steppedDiamond: Draft = {
  name: 'Double-face',
  yarns: ['Plum', 'Natural', 'Weld'],
  cards: aroundCentre(
    ...alternating('Centre', TWO_FACES),
    ...['Inner', 'Middle', 'Outer'].flatMap((pack) =>
      mirrored(alternating(pack, TWO_FACES, TWO_FACES)),
    ),
    ...alternating('Ground', TWO_FACES, '2222', '0000'),
  ),
  turnsByPack: {
    Ground: doubleFace('..........'),
    Outer: doubleFace('....##....'),
    Middle: doubleFace('...####...'),
    Inner: doubleFace('..######..'),
    Centre: doubleFace('.###..###.'),
  },
  reverseForMe: 'off',
};

/** Traditional motifs, the easiest to weave first. */
export const EXAMPLES = [stripes, chevrons, diamonds, horns, egyptianDiagonals, steppedDiamond];
