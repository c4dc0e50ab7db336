import { colours } from '../theme/tokens';
import type { Slant } from '../weaving/types';

export interface Diagram {
  width: number;
  height: number;
  /** SVG path data, y down, in M, L, C and Z alone: the steps that a PDF has too. */
  shapes: { path: string; stroke: string; strokeWidth: number; fill?: string }[];
  /** Centred on x, with y as the baseline. */
  labels: { text: string; x: number; y: number; size: number }[];
}

export const CARD_SET_UP_NOTES = [
  'Start with A at the top far corner and B at the top near corner. Seen from your left, the letters run clockwise.',
  'Forward turns the top edge away from you.',
  'S: seen from above, the thread passes through the card from far left to near right, and the card leans /. Z is the mirror.',
];

const line = (path: string, strokeWidth = 1.5, stroke: string = colours.ink) => ({
  path,
  stroke,
  strokeWidth,
});
const label = (text: string, x: number, y: number, size = 11) => ({ text, x, y, size });
const hole = (x: number, y: number) =>
  line(
    `M${x - 3} ${y}C${x - 3} ${y - 4} ${x + 3} ${y - 4} ${x + 3} ${y}C${x + 3} ${y + 4} ${x - 3} ${y + 4} ${x - 3} ${y}`,
    1.2,
  );
const THREAD = '#2F5D8A';

/** A card from the weaver's left, and the two slants from above. */
export const CARD_SET_UP: Diagram = {
  width: 320,
  height: 124,
  shapes: [
    {
      ...line(
        'M56 34L112 34C117 34 120 37 120 42L120 98C120 103 117 106 112 106L56 106C51 106 48 103 48 98L48 42C48 37 51 34 56 34Z',
      ),
      fill: colours.white,
    },
    hole(58, 44),
    hole(110, 44),
    hole(110, 96),
    hole(58, 96),
    line('M114 28C94 17 74 17 54 28M62 18L54 28L67 29'),
    line('M204 96L220 40', 5, colours.outline),
    line('M204 30L204 58L220 78L220 106', 2, THREAD),
    line('M292 96L276 40', 5, colours.outline),
    line('M292 30L292 58L276 78L276 106', 2, THREAD),
  ],
  labels: [
    label('Forward', 84, 13),
    label('A', 69, 61, 14),
    label('B', 99, 61, 14),
    label('C', 99, 90, 14),
    label('D', 69, 90, 14),
    label('far', 28, 74),
    label('you', 140, 74),
    label('From your left', 84, 121),
    label('S', 212, 20, 16),
    label('Z', 284, 20, 16),
    label('far', 248, 38),
    label('you', 248, 104),
    label('From above', 248, 121),
  ],
};

/** The part of the diagram that shows one slant from above. */
export const SLANT_VIEWS: Record<Slant, { x: number; y: number; width: number; height: number }> = {
  S: { x: 194, y: 2, width: 72, height: 108 },
  Z: { x: 230, y: 2, width: 72, height: 108 },
};
