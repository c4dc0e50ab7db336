import { LIMITS } from '../weaving/limits';
import type { Units, WarpInput } from '../weaving/types';
import { CM_PER_INCH } from '../weaving/warp';
import { readNumber } from './numbers';

/** One entry of the warp slip: shown and typed in the weaver's units, stored in centimetres. */
export interface WarpField {
  key: keyof WarpInput;
  label: string;
  unit: string;
  show: (stored: number | null) => string;
  read: (typed: string) => number | null;
}

const hundredths = (value: number): number => Number((value * 100).toFixed(6));

function field(key: keyof WarpInput, label: string, unit: string, shownPerStored = 1): WarpField {
  // Rounded inward, so that every number on offer is within the stored limits.
  const min = Math.ceil(hundredths(LIMITS[key].min * shownPerStored)) / 100;
  const max = Math.floor(hundredths(LIMITS[key].max * shownPerStored)) / 100;
  return {
    key,
    label,
    unit,
    show: (stored) =>
      stored === null ? '' : String(Math.round(hundredths(stored * shownPerStored)) / 100),
    read: (typed) => {
      if (key === 'lengthCm' && typed.trim() === '') return null;
      return Number((readNumber(typed, { min, max, unit }) / shownPerStored).toPrecision(12));
    },
  };
}

export const TAKE_UP_FIELD = field('takeUpPct', 'Take-up', '%');

export function warpFields(units: Units): WarpField[] {
  const cmPerUnit = units === 'in' ? CM_PER_INCH : 1;
  return [
    field('lengthCm', 'Band length', units, 1 / cmPerUnit),
    field('fringeCm', 'Fringe per end', units, 1 / cmPerUnit),
    field('wasteCm', 'Loom waste', units, 1 / cmPerUnit),
    TAKE_UP_FIELD,
    field('picksPerCm', units === 'in' ? 'Picks per inch' : 'Picks per cm', '', cmPerUnit),
  ];
}
