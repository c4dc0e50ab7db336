import { useLayoutEffect, useSyncExternalStore } from 'react';
import type { GestureResponderEvent } from 'react-native';

const SECOND_TAP_MS = 400;
export const SECOND_TAP_REACH = 24;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The last tap, for as long as another in its place would be a slip of the same finger. */
export interface RecentTap {
  x: number;
  y: number;
  controlLeft: () => boolean;
  shielded: boolean;
}

let recent: RecentTap | null = null;
let expiry: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function setRecent(tap: RecentTap | null): void {
  recent = tap;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useRecentTap(): RecentTap | null {
  return useSyncExternalStore(subscribe, () => recent);
}

const holds = (box: Box, x: number, y: number): boolean =>
  x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

export function noteTap({ nativeEvent, currentTarget }: GestureResponderEvent): void {
  const { pageX: x, pageY: y } = nativeEvent;
  // A key or a screen reader presses from no place.
  if (!x && !y) return;
  const control = currentTarget as unknown as { getBoundingClientRect(): Box };
  const before = control.getBoundingClientRect();
  const controlLeft = (): boolean => {
    const now = control.getBoundingClientRect();
    // A phone also takes a press that ends a little outside a control that has not moved.
    return (now.x !== before.x || now.y !== before.y || now.width === 0) && !holds(now, x, y);
  };
  setRecent({ x, y, controlLeft, shielded: false });
  clearTimeout(expiry);
  expiry = setTimeout(() => setRecent(null), SECOND_TAP_MS);
}

/** Says that the tap just made has put something else under the finger. */
export function shieldRecentTap(): void {
  if (recent && !recent.shielded) setRecent({ ...recent, shielded: true });
}

/** For what covers the screen: shields the tap that opens it, swaps its `content` or closes it. */
export function useShieldOnChange(content: string): void {
  useLayoutEffect(() => {
    shieldRecentTap();
    return shieldRecentTap;
  }, [content]);
}

export function isSecondTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  return !!recent?.shielded && Math.hypot(pageX - recent.x, pageY - recent.y) <= SECOND_TAP_REACH;
}
