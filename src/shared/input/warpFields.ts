import { LIMITS } from '../weaving/limits';
import type { Units, WarpInput } from '../weaving/types';
import { CM_PER_INCH } from '../weaving/warp';
import { readNumber, tidied } from './numbers';

/** One entry of the warp slip: shown and typed in the weaver's units, stored in centimetres. */
export interface WarpField {
  key: keyof WarpInput;
  label: string;
  unit: string;
  show: (stored: number | null) => string;
  read: (typed: string) => number | null;
}

type Sizes = Record<string, number>;

function spelt(size: number, spellings: string): Sizes {
  return Object.fromEntries(spellings.split('|').map((spelling) => [spelling, size]));
}

const metric = (prefix: string): string =>
  ['metre', 'metres', 'meter', 'meters'].map((word) => prefix + word).join('|');

const LENGTHS = {
  ...spelt(0.1, `mm|${metric('milli')}`),
  ...spelt(1, `cm|${metric('centi')}`),
  ...spelt(100, `m|${metric('')}`),
  ...spelt(CM_PER_INCH, 'in|inch|inches|"'),
  ...spelt(12 * CM_PER_INCH, "ft|foot|feet|'"),
  ...spelt(36 * CM_PER_INCH, 'yd|yds|yard|yards'),
};
const DENSITIES = {
  ...spelt(1, '/cm|per cm|picks/cm|picks per cm'),
  ...spelt(1 / CM_PER_INCH, 'ppi|/in|/inch|per inch|picks/in|picks per inch'),
};

/** 5⅞ inches keeps its decimals; 200 cm in inches is rounded to two. */
function shown(value: number): string {
  const exact = Number(value.toFixed(8));
  const short = [1000, 64].some((parts) => Number.isInteger(tidied(exact * parts)));
  return String(short ? exact : Math.round(tidied(exact * 100)) / 100);
}

function field(key: keyof WarpInput, label: string, unit: string, sizes: Sizes): WarpField {
  return {
    key,
    label,
    unit,
    show: (stored) => (stored === null ? '' : shown(stored / sizes[''])),
    read: (typed) => {
      if (key === 'lengthCm' && typed.trim() === '') return null;
      return readNumber(typed, { ...LIMITS[key], unit, sizes });
    },
  };
}

export const TAKE_UP_FIELD = field('takeUpPct', 'Take-up', '%', spelt(1, '|%|percent|per cent'));

export function warpFields(units: Units): WarpField[] {
  const lengths = { ...LENGTHS, '': LENGTHS[units] };
  const densities = { ...DENSITIES, '': DENSITIES[`/${units}`] };
  return [
    field('lengthCm', 'Band length', units, lengths),
    field('fringeCm', 'Fringe per end', units, lengths),
    field('wasteCm', 'Loom waste', units, lengths),
    TAKE_UP_FIELD,
    field('picksPerCm', units === 'in' ? 'Picks per inch' : 'Picks per cm', '', densities),
  ];
}
