import { LIMITS, Refusal } from './limits';
import { patched } from './lists';
import type { Colour, Design } from './types';

export function threadsOfColour(design: Design, colourId: string): number {
  return design.cards.flatMap((card) => card.holes).filter((id) => id === colourId).length;
}

/** Changes nothing; refuses if the palette is full. */
export function withRoomForColour(design: Design): Design {
  if (design.palette.length >= LIMITS.colours.max) {
    throw new Refusal(`A palette holds at most ${LIMITS.colours.max} colours.`);
  }
  return design;
}

/** Adds the colour, or changes the one with its id. */
export function putColour(design: Design, colour: Colour): Design {
  if (design.palette.some(({ id }) => id === colour.id)) {
    return { ...design, palette: patched(design.palette, colour.id, colour) };
  }
  return { ...withRoomForColour(design), palette: [...design.palette, colour] };
}

export function removeColour(design: Design, colourId: string): Design {
  const threads = threadsOfColour(design, colourId);
  if (threads > 0) {
    const holes = threads === 1 ? '1 hole' : `${threads} holes`;
    throw new Refusal(`This colour is in use in ${holes}. Paint over it first.`);
  }
  return { ...design, palette: design.palette.filter(({ id }) => id !== colourId) };
}
