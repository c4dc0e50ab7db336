import { expect, it } from 'vitest';
import { LIMITS } from '../weaving/limits';
import { copyName, readHex, readName } from './names';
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
])('reads %j as %d', (text, value) => expect(read(text)).toBe(value));

it.each(['1,000', '1.000'])('calls %s ambiguous', (text) => {
  expect(() => read(text)).toThrow(/ambiguous: it could be 1000 or 1\./);
});

it.each(['', 'abc', '-1', '−1', '10001', '1e3', '0x10', '1 2', '1,2,3', 'Infinity'])(
  'refuses %j and gives the range',
  (text) => expect(() => read(text)).toThrow('from 0 to 10000'),
);

it('refuses a fraction of a count, and a third decimal', () => {
  expect(() => read('2.5', { whole: true })).toThrow('whole number');
  expect(() => read('0.125')).toThrow('two decimals');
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
  expect(copyName(family.repeat(60))).toBe(`${family.repeat(55)} copy`);
});

it('takes a hex colour in either case, with or without #', () => {
  expect(['#aabbcc', ' AaBbCc ', 'abc'].map(readHex)).toEqual(Array(3).fill('#AABBCC'));
  expect(() => readHex('#12345g')).toThrow('hex digits');
});
