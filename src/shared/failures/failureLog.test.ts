import { expect, it } from 'vitest';
import { keepFailure, keptFailures } from './failureLog';

it.each([
  [new Error('No write', { cause: new Error('Disk full') }), 'No write\nCaused by: Disk full'],
  [{ code: 5, message: 'Busy' }, 'Busy'],
  ['Plain text', 'Plain text'],
  [undefined, 'undefined'],
])('keeps the cause of %j', (error, cause) => {
  keepFailure('Saving', error);
  expect(keptFailures()[0]).toMatchObject({ during: 'Saving', cause, times: 1 });
});

it('counts a failure that repeats, and keeps the one before it', () => {
  keepFailure('Reading', 'first');
  for (let tap = 0; tap < 100; tap++) keepFailure('Saving', 'again');
  expect(keptFailures().slice(0, 2)).toMatchObject([{ times: 100 }, { cause: 'first' }]);
});

it('is bounded, even by an error that is its own cause', () => {
  const error = new Error('x'.repeat(5000));
  error.cause = error;
  for (let band = 1; band <= 50; band++) keepFailure(`Reading ${band}`, error);
  expect(keptFailures()).toHaveLength(20);
  expect(keptFailures()[0].during).toBe('Reading 50');
  expect(keptFailures()[0].cause).toHaveLength(600);
});
