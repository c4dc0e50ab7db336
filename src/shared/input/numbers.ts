import { isWithin, Refusal, type Range } from '../weaving/limits';
import { plainEntry, readingsOf } from './numerals';

/** The range, like the result, is in the unit that is stored. */
export interface NumberRule extends Range {
  whole?: boolean;
  /** The unit that messages name. */
  unit?: string;
  /** The size of each unit that may follow the number. The key '' is for a number with none. */
  sizes?: Record<string, number>;
}

const NUMERAL_AND_UNIT = /^\+?((?:[\d.,]|[ /'-](?=\d))*) ?(.*?)\.?$/;

/** Without the error that multiplying by 2.54 leaves in the last places. */
export const tidied = (value: number): number => Number(value.toPrecision(14));

function askFor({ min, max, whole, unit, sizes }: NumberRule): string {
  // Rounded inward, so that every number on offer is within the stored limits.
  const hundredths = (bound: number): number => tidied((bound * 100) / (sizes?.[''] ?? 1));
  const range = `${Math.ceil(hundredths(min)) / 100} to ${Math.floor(hundredths(max)) / 100}`;
  return `Enter a ${whole ? 'whole ' : ''}number from ${range}${unit ? ` ${unit}` : ''}.`;
}

/** Reads a number as people type it: 12,5 or 12½, in any script, with or without a unit. */
export function readNumber(typed: string, rule: NumberRule): number {
  const [, numeral, unit] = NUMERAL_AND_UNIT.exec(plainEntry(typed))!;
  const readings = readingsOf(numeral);
  const size = new Map(Object.entries({ '': 1, ...rule.sizes })).get(unit);
  if (size === undefined) {
    const isUnit = readings.length > 0 && /^\D{1,12}$/.test(unit);
    throw new Refusal(`${isUnit ? `“${unit}” is not a unit for this. ` : ''}${askFor(rule)}`);
  }
  const allowed = readings.filter((reading) => {
    const value = tidied(reading * size);
    return isWithin(value, rule) && (!rule.whole || Number.isInteger(value));
  });
  if (allowed.length === 0) throw new Refusal(askFor(rule));
  if (allowed.length > 1) {
    const [large, small] = allowed;
    const clearly = numeral.endsWith('0') ? small : `${numeral}0`;
    throw new Refusal(`“${numeral}” is ambiguous. Enter ${large} or ${clearly}.`);
  }
  return tidied(allowed[0] * size);
}
