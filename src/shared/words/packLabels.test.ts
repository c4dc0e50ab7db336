import fc from 'fast-check';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { expect, it } from 'vitest';
import { packLabels } from './packLabels';

const labelsOf = (names) => packLabels(names.map((name) => ({ name })));

it.each([
  ['Pack 1, Pack 3, Pack 12', 'P1 P3 P12'],
  ['Pattern 1, Pattern 2, Pack 1', 'Pa1 Pa2 P1'],
  ['Border, Ground, Left edge', 'Bor Gro Lef'],
  ['Border left, Border right', 'BoL BoR'],
  ['Pattern, Patterns', 'Pan Pas'],
  ['A, F, Pack B, 7', 'PA PF PB P7'],
  ['3, P3, Pack 3', 'Pk1 PP3 P3'],
  ['龍の帯, 縁 2, 🐍', '龍の 縁2 🐍'],
])('labels %s as %s', (names, labels) => {
  expect(labelsOf(names.split(', ')).join(' ')).toBe(labels);
});

it('gives any names short labels that differ and mean no card, hole or turn', () => {
  const part = fc.constantFrom(...'Pack|P|a|B|F|1|2|30|-| | |ß|½|龍|👩‍👩‍👧|\u200b'.split('|'));
  const name = fc.oneof(fc.string({ unit: part }), fc.string({ unit: 'grapheme' }));
  const check = (names) => {
    const labels = labelsOf(names);
    expect(new Set(labels.map((label) => label.toLowerCase())).size).toBe(names.length);
    expect(labels.filter((label) => countGraphemes(label) > 4)).toEqual([]);
    expect(labels.filter((label) => /^(\d*|[A-DFSZ])$/i.test(label))).toEqual([]);
  };
  const names = fc.array(name, { minLength: 1, maxLength: 30, size: 'max' });
  fc.assert(fc.property(names, check), { seed: 1, numRuns: 300 });
});
