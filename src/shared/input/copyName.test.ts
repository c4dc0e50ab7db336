import { expect, it } from 'vitest';
import { copyName } from './copyName';

const FAMILY = '👨‍👩‍👧';

it.each([
  ['Ram', [], 'Ram copy'],
  ['Ram', ['Ram copy'], 'Ram copy 2'],
  ['Ram copy', ['Ram copy 2'], 'Ram copy 3'],
  ['Ram copy 2', [], 'Ram copy'],
  ['copy', [], 'copy copy'],
  [FAMILY.repeat(60), [], `${FAMILY.repeat(55)} copy`],
  ['x'.repeat(60), [`${'x'.repeat(55)} copy`], `${'x'.repeat(53)} copy 2`],
])('names a copy of %s beside %j', (name, others, copy) => {
  expect(copyName(name, [name, ...others])).toBe(copy);
});
