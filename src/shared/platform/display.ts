export interface Display {
  /** The part of the reader's text size that the app must apply, because the platform does not. */
  textScale: number;
  nativeAnimations: boolean;
}

export const display: Display = { textScale: 1, nativeAnimations: true };
