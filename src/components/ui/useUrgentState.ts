import { useState, useSyncExternalStore } from 'react';

interface Holder<T> {
  get: () => T;
  set: (value: T) => void;
  subscribe: (listener: () => void) => () => void;
}

function holderOf<T>(value: T): Holder<T> {
  let notify: (() => void) | undefined;
  return {
    get: () => value,
    set(next) {
      value = next;
      notify?.();
    },
    subscribe(listener) {
      notify = listener;
      return () => (notify = undefined);
    },
  };
}

/**
 * State that is drawn in the frame that sets it. React puts off plain state that a moving finger
 * sets until the next frame, but never a store's. The last item reads the newest value.
 */
export function useUrgentState<T>(initial: T): [T, (value: T) => void, () => T] {
  const [{ get, set, subscribe }] = useState(() => holderOf(initial));
  return [useSyncExternalStore(subscribe, get), set, get];
}
