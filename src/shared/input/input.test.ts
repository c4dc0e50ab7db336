import { expect, it } from 'vitest';
import { LIMITS } from '../weaving/limits';
import { readHex, readName } from './names';
import { readNumber } from './numbers';
import { warpFields } from './warpFields';

const read = (text, rule = {}) => readNumber(text, { min: 0, max: 10_000, ...rule });

it.each([
  ['12,5', 12.5],
  [' 12.5 ', 12.5],
  ['12,', 12],
  [',5', 0.5],
  ['+7', 7],
  ['1 200', 1200],
  ['1\u00a0200,5', 1200.5],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['１２', 12],
  ['0.500', 0.5],
  ['0.125', 0.125],
  ["1'200", 1200],
  ['12½', 12.5],
  ['12 ½', 12.5],
  ['12¹⁄₂', 12.5],
  ['6 1/2', 6.5],
  ['6-1/2', 6.5],
  ['3 / 4', 0.75],
  ['1/64', 0.015625],
  ['١٢٫٥', 12.5],
  ['۱۲', 12],
  ['१२.५', 12.5],
  ['๑๙', 19],
  ['\u200f12\u200b', 12],
  ['1,8750', 1.875],
  ['12.500', 12.5],
])('reads %j as %d', (text, value) => expect(read(text)).toBe(value));

it.each([
  ['1,000', 'Enter 1000 or 1.'],
  ['1.000', 'Enter 1000 or 1.'],
  ['1.875', 'Enter 1875 or 1.8750.'],
])('calls %s ambiguous, and offers both readings', (text, offer) => {
  expect(() => read(text)).toThrow(`“${text}” is ambiguous. ${offer}`);
});

it('takes the one reading that is allowed', () => {
  expect(read('1,000', { max: 50 })).toBe(1);
  expect(read('1.000', { min: 2 })).toBe(1000);
  expect(read('1,250', { whole: true })).toBe(1250);
  expect(() => read('1,000', { min: 2, max: 80 })).toThrow('from 2 to 80');
});

it.each([
  '',
  'abc',
  '-1',
  '−1',
  '10001',
  '1e3',
  '0x10',
  '1 2',
  '1,2,3',
  'Infinity',
  '1/0',
  '0/0',
  '.',
  '12²',
  '1/2/3',
  '5 constructor',
])('refuses %j and gives the range', (text) => expect(() => read(text)).toThrow('from 0 to 10000'));

it('refuses a fraction of a count', () => {
  expect(() => read('2.5', { whole: true })).toThrow('whole number');
});

const fieldOf = (units, key) => warpFields(units).find((field) => field.key === key);

it.each([
  ['cm', 'lengthCm', '200 cm', 200, '200'],
  ['cm', 'lengthCm', '200CM', 200, '200'],
  ['cm', 'lengthCm', '2 m', 200, '200'],
  ['cm', 'lengthCm', '1.500 metres', 150, '150'],
  ['cm', 'lengthCm', '2 yd', 182.88, '182.88'],
  ['cm', 'lengthCm', '6’', 182.88, '182.88'],
  ['cm', 'fringeCm', '155 mm', 15.5, '15.5'],
  ['cm', 'fringeCm', '6"', 15.24, '15.24'],
  ['in', 'fringeCm', '6”', 15.24, '6'],
  ['in', 'fringeCm', '6 1/2 in.', 16.51, '6.5'],
  ['in', 'fringeCm', '6 1/16', 15.39875, '6.0625'],
  ['in', 'lengthCm', '5.875', 14.9225, '5.875'],
  ['in', 'lengthCm', '200 cm', 200, '78.74'],
  ['in', 'wasteCm', '300 cm', 300, '118.11'],
  ['cm', 'takeUpPct', '10%', 10, '10'],
  ['cm', 'takeUpPct', '١٠ ٪', 10, '10'],
  ['cm', 'picksPerCm', '12.7 ppi', 5, '5'],
  ['in', 'picksPerCm', '5 / cm', 5, '12.7'],
])('in %s, %s takes %j, stores %d and shows %s', (units, key, typed, stored, shown) => {
  expect(fieldOf(units, key).read(typed)).toBe(stored);
  expect(fieldOf(units, key).show(stored)).toBe(shown);
});

it('names a unit that does not fit the field, and checks the range after converting', () => {
  expect(() => fieldOf('cm', 'takeUpPct').read('10 cm')).toThrow('“cm” is not a unit for this.');
  expect(() => fieldOf('cm', 'wasteCm').read('4 m')).toThrow('from 0 to 300 cm');
});

it.each(['\u200b', ' \u2060\u200d ', '\u3164', '\u2800', '\ufe0f', '\u00ad'])(
  'takes %j, which shows nothing, for no name',
  (blank) => {
    expect(() => readName(blank, LIMITS.bandName)).toThrow('Enter a name');
    expect(readName(blank, LIMITS.colourLabel)).toBe('');
  },
);

it('trims what shows nothing from the ends of a name only', () => {
  expect(readName('\u200b می\u200cروم ❤️ \u200b', LIMITS.bandName)).toBe('می\u200cروم ❤️');
});

it('rounds the limits in inches inward', () => {
  const [length, , , , density] = warpFields('in');
  expect(() => length.read('0.39')).toThrow('from 0.4 to 3937 in');
  expect(() => density.read('76.21')).toThrow('from 2.54 to 76.2');
  expect(density.read('76.2')).toBe(30);
  expect(length.show(length.read('78.74'))).toBe('78.74');
});

it('counts a name in characters as a person would', () => {
  const family = '👩‍👩‍👧';
  expect(readName(` ${family.repeat(60)} `, LIMITS.bandName)).toBe(family.repeat(60));
  expect(() => readName(family.repeat(61), LIMITS.bandName)).toThrow('this has 61');
  expect(() => readName(' \n', LIMITS.bandName)).toThrow('Enter a name');
});

it('takes a hex colour in either case, with or without #', () => {
  expect(['#aabbcc', ' AaBbCc ', 'abc'].map(readHex)).toEqual(Array(3).fill('#AABBCC'));
  expect(() => readHex('#12345g')).toThrow('hex digits');
});
