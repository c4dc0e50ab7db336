import { presetName, unusedPackColour } from './colours';
import { range } from './lists';
import { HOLES } from './stitches';
import type { Design } from './types';

export function newDesign(cardCount: number, hexes: string[], newId: () => string): Design {
  const palette = hexes.map((hex) => ({ id: newId(), hex, label: presetName(hex) }));
  const packId = newId();
  return {
    palette,
    cards: range(1, cardCount).map(() => ({
      id: newId(),
      holes: HOLES.map(() => palette[0].id),
      slant: 'S',
      packId,
    })),
    packs: [
      {
        id: packId,
        name: 'Pack 1',
        displayHex: unusedPackColour([]),
        onSwivels: false,
        turns: 'F',
      },
    ],
    reverseForMe: 'off',
  };
}
