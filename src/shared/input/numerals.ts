/** Enough for a sixty-fourth. Finer parts are dropped, so a sum that rounds up gains no step. */
const DECIMALS = 6;
const PARTS = 10 ** DECIMALS;

const DIGIT = /\p{Nd}/u;
const FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
const DECIMAL = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([ .,'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Unicode lays out each script's digits in a row from 0 to 9, and some rows touch. */
function valueOfDigit(digit: string): string {
  const code = digit.codePointAt(0)!;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
  return String((code - first) % 10);
}

/** The same entry in lower case, with ASCII digits and signs. */
export function plainEntry(typed: string): string {
  return (
    typed
      // Set apart first, or 12½ would turn into 121/2.
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
      .normalize('NFKC')
      .toLowerCase()
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{Nd}/gu, valueOfDigit)
      .replace(/[٫。]/g, '.')
      .replace(/،/g, ',')
      .replace(/٪/g, '%')
      .replace(/[−–]/g, '-')
      .replace(/[’‘′٬]/g, "'")
      .replace(/[“”]|''/g, '"')
      .replace(/\s+/g, ' ')
      .replace(/ ?[/⁄∕] ?/g, '/')
      .trim()
  );
}

function decimal(whole: string, decimals = ''): number {
  return Number(`0${whole.replace(/\D/g, '')}.${decimals.slice(0, DECIMALS)}`);
}

/** What a plain numeral can mean: nothing, one number, or two, as 1,000 does. */
export function readingsOf(numeral: string): number[] {
  const fraction = FRACTION.exec(numeral);
  if (fraction) {
    const [, whole = 0, above, below] = fraction;
    return [(Number(whole) * PARTS + Math.floor((Number(above) * PARTS) / Number(below))) / PARTS];
  }
  const grouped = GROUPED.exec(numeral);
  const plain = DECIMAL.exec(numeral);
  return [
    ...(grouped ? [decimal(grouped[1], grouped[3])] : []),
    ...(plain ? [decimal(plain[1], plain[2])] : []),
  ];
}
