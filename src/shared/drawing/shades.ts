import { colours } from '../theme/tokens';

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

function mixed(hex: string, towards: number, share: number): string {
  const channels = channelsOf(hex).map((channel) => channel + (towards - channel) * share);
  return `#${channels.map((level) => Math.round(level).toString(16).padStart(2, '0')).join('')}`;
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
