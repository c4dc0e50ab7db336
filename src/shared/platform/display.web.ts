import type { Display } from './display';

const BROWSER_DEFAULT_FONT_SIZE = 16;
const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);

export const display: Display = {
  textScale: rootFontSize / BROWSER_DEFAULT_FONT_SIZE,
  nativeAnimations: false,
};
