import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { isSecondTap, noteTap, shieldRecentTap } from './secondTap';

const currentTarget = { getBoundingClientRect: () => ({ x: 0, y: 0, width: 200, height: 200 }) };
const at = (pageX, pageY) => ({ nativeEvent: { pageX, pageY }, currentTarget });

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.runAllTimers());

it('takes a tap for a slip only after a change, within 24 pt and 400 ms', () => {
  noteTap(at(100, 100));
  expect(isSecondTap(at(100, 100))).toBe(false);
  shieldRecentTap();
  vi.advanceTimersByTime(399);
  expect(isSecondTap(at(124, 100))).toBe(true);
  expect(isSecondTap(at(118, 118))).toBe(false);
  vi.advanceTimersByTime(1);
  expect(isSecondTap(at(100, 100))).toBe(false);
});

it('shields nothing after a press by a key or a screen reader', () => {
  noteTap(at(0, 0));
  shieldRecentTap();
  expect(isSecondTap(at(1, 1))).toBe(false);
});
