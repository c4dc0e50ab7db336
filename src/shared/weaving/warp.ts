import { threadsOfColour } from './paletteEdits';
import type { Colour, Design, Units, WarpInput } from './types';

// Entries have two decimals, in centimetres or in inches, so each is a whole number of
// micrometres. Every product below stays under 2^53 and is therefore exact.
const MICROMETRES = { cm: 10_000, in: 25_400 };
const TOTAL_STEP = { cm: 100_000, in: 91_440 }; // 0.1 m and 0.1 yd
const PARTS = 10_000;

export const CM_PER_INCH = MICROMETRES.in / MICROMETRES.cm;

export interface WarpSlip {
  /** In centimetres or inches, rounded up to 0.1. */
  threadLength: number;
  /** Totals are in metres or yards, rounded up to 0.1. */
  colours: { colour: Colour; number: number; threads: number; total: number }[];
}

const micrometres = (cm: number): number => Math.round(cm * MICROMETRES.cm);

export function newWarp(takeUpPct: number): WarpInput {
  return { lengthCm: null, fringeCm: 15, wasteCm: 60, takeUpPct, picksPerCm: 5 };
}

export function warpSlip(design: Design, warp: WarpInput, units: Units): WarpSlip | null {
  if (warp.lengthCm === null) return null;
  const woven = micrometres(warp.lengthCm) * (PARTS + Math.round(warp.takeUpPct * 100));
  const thread = woven + (2 * micrometres(warp.fringeCm) + micrometres(warp.wasteCm)) * PARTS;
  const colours = design.palette.map((colour, index) => {
    const threads = threadsOfColour(design, colour.id);
    const total = Math.ceil((threads * thread) / (TOTAL_STEP[units] * PARTS)) / 10;
    return { colour, number: index + 1, threads, total };
  });
  return {
    threadLength: Math.ceil((thread * 10) / (MICROMETRES[units] * PARTS)) / 10,
    colours: colours.filter(({ threads }) => threads > 0),
  };
}

/** Counts per inch, because a density entered in either unit is a finite decimal there. */
export function picksForLength({ lengthCm, picksPerCm }: WarpInput): number | null {
  if (lengthCm === null) return null;
  const partsPerInch = Math.round(picksPerCm * CM_PER_INCH * PARTS);
  return Math.ceil((micrometres(lengthCm) * partsPerInch) / (MICROMETRES.in * PARTS));
}
