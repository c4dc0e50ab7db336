export const colours = {
  ground: '#F6F1E7',
  paper: '#FFFDF8',
  sunken: '#EBE3D3',
  line: '#DAD0BD',
  outline: '#8A7D6B',
  ink: '#33291F',
  quiet: '#665A4B',
  danger: '#B3261E',
  deepDanger: '#8C1711',
  dangerWash: '#FBE6E2',
  caution: '#7A4D00',
  cautionWash: '#FCEFCB',
  flip: '#0F6B72',
  unweaving: '#3D2A52',
  unweavingWash: '#E4D9F0',
  weft: '#C4BCAE',
  backTurn: '#D5CAB5',
  scrim: 'rgba(38, 30, 22, 0.5)',
  white: '#FFFFFF',
  black: '#000000',
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { cell: 4, control: 8, sheet: 16 } as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

export const fonts = {
  regular: 'NotoSans_400Regular',
  strong: 'NotoSans_600SemiBold',
  display: 'Literata_600SemiBold',
} as const;

/** How far each kind of text follows the system's text size. */
export const growth = { prose: 2, control: 1.3, grid: 1.15 } as const;
