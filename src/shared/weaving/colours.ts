export const YARN_PRESETS = [
  { hex: '#2F4F7F', name: 'Woad' },
  { hex: '#F2E6C9', name: 'Natural' },
  { hex: '#A23B2A', name: 'Madder' },
  { hex: '#D9A441', name: 'Weld' },
  { hex: '#3F6B4A', name: 'Moss' },
  { hex: '#5B3A21', name: 'Walnut' },
  { hex: '#FFFFFF', name: 'White' },
  { hex: '#1E1B18', name: 'Black' },
  { hex: '#8DB4D2', name: 'Sky' },
  { hex: '#D9772B', name: 'Rust' },
  { hex: '#6B3F73', name: 'Plum' },
  { hex: '#E3A0A5', name: 'Rose' },
  { hex: '#B5CC8E', name: 'Lichen' },
  { hex: '#2B8486', name: 'Teal' },
  { hex: '#8C8880', name: 'Grey' },
];

// No red or amber, which mean twist. Each is dark enough to carry white text.
const PACK_COLOURS = [
  '#27568C',
  '#2E6B3E',
  '#6B3FA0',
  '#0F6B72',
  '#5C5245',
  '#3D43A8',
  '#59661A',
  '#7A3B7C',
  '#2F3E4E',
  '#1C6A96',
];

/** Empty for a shade that is no preset. */
export function presetName(hex: string | undefined): string {
  return YARN_PRESETS.find((preset) => preset.hex === hex)?.name ?? '';
}

/** A label follows the shade, unless it is the weaver's own. */
export function labelForShade(label: string, oldHex?: string, newHex?: string): string {
  return label === '' || label === presetName(oldHex) ? presetName(newHex) : label;
}

export function unusedYarn(taken: string[]): string {
  return (YARN_PRESETS.find(({ hex }) => !taken.includes(hex)) ?? YARN_PRESETS[0]).hex;
}

export function unusedPackColour(taken: string[]): string {
  const unused = PACK_COLOURS.find((hex) => !taken.includes(hex));
  return unused ?? PACK_COLOURS[taken.length % PACK_COLOURS.length];
}
