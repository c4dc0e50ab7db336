import { colours } from '../theme/tokens';
import type { Card, Colour } from '../weaving/types';
import { colourName } from './counts';

/** What is in a hole, as every screen and the PDF show it. */
export interface Yarn {
  hex: string;
  /** The colour's number, or a cross. */
  mark: string;
  /** "Colour 3", or "Empty". */
  title: string;
  /** The weaver's own word for it, if any. */
  label: string;
  /** Both together. */
  name: string;
  empty: boolean;
}

const NO_YARN: Yarn = {
  hex: colours.paper,
  mark: '×',
  title: 'Empty',
  label: '',
  name: 'Empty',
  empty: true,
};

export function yarnOf(palette: Colour[], colourId: string): Yarn {
  const number = palette.findIndex(({ id }) => id === colourId) + 1;
  if (number === 0) return NO_YARN;
  const colour = palette[number - 1];
  const { hex, label } = colour;
  return {
    hex,
    mark: `${number}`,
    title: `Colour ${number}`,
    label,
    name: colourName(colour, number),
    empty: false,
  };
}

export function yarnInHole(palette: Colour[], card: Card, holeIndex: number): Yarn {
  return yarnOf(palette, card.holes[holeIndex]);
}
