import { colours } from '../theme/tokens';
import { clamp } from '../weaving/lists';

export function channelsOf(hex: string): number[] {
  return [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
}

/** Relative luminance, as WCAG defines it. */
function luminance(hex: string): number {
  const [red, green, blue] = channelsOf(hex)
    .map((channel) => channel / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hexOf(channels: number[]): string {
  return `#${channels.map((level) => Math.round(level).toString(16).padStart(2, '0')).join('')}`;
}

function mixed(hex: string, towards: number, share: number): string {
  return hexOf(channelsOf(hex).map((channel) => channel + (towards - channel) * share));
}

/** What each step adds to red, green and blue. Between them they reach any shade. */
export const SHADE_STEPS = {
  Darker: [-12, -12, -12],
  Lighter: [12, 12, 12],
  Redder: [12, -6, -6],
  Yellower: [6, 6, -12],
  Greener: [-6, 12, -6],
  Bluer: [-6, -6, 12],
};

export function steppedShade(hex: string, step: number[]): string {
  return hexOf(channelsOf(hex).map((level, at) => clamp(level + step[at], 0, 255))).toUpperCase();
}

/** Black or white, whichever reads better. One of them always has a contrast of 4.5. */
export function inkOn(hex: string): string {
  return luminance(hex) > 0.179 ? colours.black : colours.white;
}

/** The crease between stitches. Black yarn has nothing darker, so there it is lighter. */
export function creaseOf(hex: string): string {
  return luminance(hex) < 0.015 ? mixed(hex, 255, 0.16) : mixed(hex, 0, 0.26);
}

export function sheenOf(hex: string): string {
  return mixed(hex, 255, luminance(hex) > 0.5 ? 0.4 : 0.15);
}
