import { threadsOfColour } from './paletteEdits';
import type { Colour, Design, Units, WarpInput } from './types';

export const CM_PER_INCH = 2.54;

// An entry has at most six decimals, which in centimetres make eight. Sums count in such parts.
const PARTS = 100_000_000n;
const parts = (value: number): bigint => BigInt(Math.round(value * Number(PARTS)));

const UNIT = { cm: parts(1), in: parts(CM_PER_INCH) };
const LARGE_UNIT = { cm: 100n * UNIT.cm, in: 36n * UNIT.in };
const HUNDRED_PERCENT = parts(100);

const roundedUp = (above: bigint, below: bigint): number => Number((above + below - 1n) / below);

export interface WarpSlip {
  /** In centimetres or inches, rounded up to 0.1. */
  threadLength: number;
  /** Totals are in metres or yards, rounded up to 0.1. */
  colours: { colour: Colour; number: number; threads: number; total: number }[];
}

export function newWarp(takeUpPct: number): WarpInput {
  return { lengthCm: null, fringeCm: 15, wasteCm: 60, takeUpPct, picksPerCm: 5 };
}

export function warpSlip(design: Design, warp: WarpInput, units: Units): WarpSlip | null {
  if (warp.lengthCm === null) return null;
  const woven = parts(warp.lengthCm) * (HUNDRED_PERCENT + parts(warp.takeUpPct));
  const thread = woven + (2n * parts(warp.fringeCm) + parts(warp.wasteCm)) * HUNDRED_PERCENT;
  const lengthOf = (threads: number, unit: bigint): number =>
    roundedUp(10n * BigInt(threads) * thread, unit * HUNDRED_PERCENT) / 10;
  const colours = design.palette.map((colour, index) => {
    const threads = threadsOfColour(design, colour.id);
    return { colour, number: index + 1, threads, total: lengthOf(threads, LARGE_UNIT[units]) };
  });
  return {
    threadLength: lengthOf(1, UNIT[units]),
    colours: colours.filter(({ threads }) => threads > 0),
  };
}

/** Per inch, because a density entered in either unit is a finite decimal there. */
const densityOf = ({ picksPerCm }: WarpInput): bigint => parts(picksPerCm * CM_PER_INCH);

export function picksForLength(warp: WarpInput): number | null {
  if (warp.lengthCm === null) return null;
  return roundedUp(parts(warp.lengthCm) * densityOf(warp), UNIT.in * PARTS);
}

/** Rounded down to 0.01, so that as a band length it asks for just these picks. */
export function lengthOfPicks(picks: number, warp: WarpInput, units: Units): number {
  return Number((100n * BigInt(picks) * PARTS * UNIT.in) / (densityOf(warp) * UNIT[units])) / 100;
}
