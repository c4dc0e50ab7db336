import type { HeldTouch } from './heldTouch';

let claimed = false;

/** A browser goes on to scroll, and to click, unless it is told not to. */
export const heldTouch: HeldTouch = {
  watch() {
    const watching = new AbortController();
    // Only a listener that was there when the finger came down may stop a scroll.
    const options = { capture: true, passive: false, signal: watching.signal };
    const release = (): void => {
      claimed = false;
    };
    const keepStill = (event: Event): void => {
      if (claimed && event.cancelable) event.preventDefault();
    };
    const swallow = (event: MouseEvent): void => {
      // A click from a key or a screen reader has no count.
      if (claimed && event.detail > 0) event.stopPropagation();
    };
    document.addEventListener('pointerdown', release, options);
    document.addEventListener('touchmove', keepStill, options);
    document.addEventListener('click', swallow, options);
    return () => watching.abort();
  },
  claim() {
    claimed = true;
  },
};
