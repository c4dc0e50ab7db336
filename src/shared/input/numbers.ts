import { Refusal, type Range } from '../weaving/limits';

export interface NumberRule extends Range {
  whole?: boolean;
  unit?: string;
}

const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_BY_SPACES = /^\d{1,3}(\s\d{3})+([.,]\d*)?$/;
const GROUPED_WITH_DECIMALS = /^\d{1,3}(,\d{3}\.|\.\d{3},)\d*$/;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;

function withoutGrouping(text: string): string {
  if (GROUPED_BY_SPACES.test(text)) return text.replace(/\s/g, '');
  return GROUPED_WITH_DECIMALS.test(text) ? text.replace(/[.,]/, '') : text;
}

/** Reads a number as people type it, with a decimal point or a decimal comma. */
export function readNumber(typed: string, { min, max, whole, unit }: NumberRule): number {
  const text = typed.normalize('NFKC').trim().replace('−', '-');
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    const [large, small] = [text.replace(/[.,]/, ''), Number(text.replace(',', '.'))];
    throw new Refusal(
      `“${text}” is ambiguous: it could be ${large} or ${small}. ` +
        `Leave out the separator${whole ? '' : ', or use at most two decimals'}.`,
    );
  }
  const plain = withoutGrouping(text).replace(',', '.');
  const value = DECIMAL.test(plain) ? Number(plain) : NaN;
  if (!(value >= min && value <= max) || (whole && !Number.isInteger(value))) {
    const kind = whole ? 'a whole number' : 'a number';
    throw new Refusal(`Enter ${kind} from ${min} to ${max}${unit ? ` ${unit}` : ''}.`);
  }
  if (/\.\d{2}\d*[1-9]/.test(plain)) throw new Refusal('Use at most two decimals.');
  return Math.abs(value);
}
