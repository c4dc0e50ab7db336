import type { Display } from './display';

const BROWSER_DEFAULT_FONT_SIZE = 16;
const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);

// A right-to-left page would mirror the card numbers, but not the drawn band or scroll offsets.
document.body.dir = 'ltr';

export const display: Display = {
  textScale: rootFontSize / BROWSER_DEFAULT_FONT_SIZE,
  nativeAnimations: false,
};
