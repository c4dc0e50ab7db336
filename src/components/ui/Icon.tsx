import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colours } from '@/shared/theme/tokens';

const PATHS = {
  back: 'M15 5l-7 7 7 7',
  onward: 'M9 5l7 7-7 7',
  up: 'M12 20V4M5 11l7-7 7 7',
  down: 'M12 4v16M5 13l7 7 7-7',
  left: 'M20 12H4M11 5l-7 7 7 7',
  right: 'M4 12h16M13 5l7 7-7 7',
  plus: 'M12 5v14M5 12h14',
  zoomIn: 'M10.5 4a6.5 6.5 0 100 13 6.5 6.5 0 000-13zM15.5 15.5L20 20M8 10.5h5M10.5 8v5',
  zoomOut: 'M10.5 4a6.5 6.5 0 100 13 6.5 6.5 0 000-13zM15.5 15.5L20 20M8 10.5h5',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  more: 'M12 5v.5M12 11.75v.5M12 18.5v.5',
  undo: 'M8 5L4 9l4 4M4 9h10.5a5.5 5.5 0 010 11H10',
  redo: 'M16 5l4 4-4 4M20 9H9.5a5.5 5.5 0 000 11H14',
  reverse: 'M4.5 9A8 8 0 114.6 15.5M4 3.5V9.5H10',
  turnRound: 'M8 19V5M4.5 8.5L8 5l3.5 3.5M16 5v14M12.5 15.5L16 19l3.5-3.5',
  insert: 'M4 4h16M4 20h16M12 8v8M8 12h8',
  caution: 'M12 4l9 16H3zM12 10.5v4M12 17.2v.1',
  edit: 'M4 20l1-4L16.5 4.5l3 3L8 19zM14 7l3 3',
  trash: 'M4 7h16M9 7V4h6v3M6.5 7l1 13h9l1-13',
  copy: 'M9 9h11v11H9zM15 5V4H4v11h1',
  folder: 'M3 19V5h6l2 3h10v11z',
  share: 'M12 15V3M8 7l4-4 4 4M7 11H5v10h14V11h-2',
  slip: 'M6 3h12v18l-3-2-3 2-3-2-3 2zM9.5 8h5M9.5 12h5',
  band: 'M7 3v18M17 3v18M7 6l5 4 5-4M7 11l5 4 5-4M7 16l5 4 5-4',
  card: 'M7 4h10a3 3 0 013 3v10a3 3 0 01-3 3H7a3 3 0 01-3-3V7a3 3 0 013-3zM8.5 8.5h.1M15.5 8.5h.1M8.5 15.5h.1M15.5 15.5h.1',
  settings: 'M4 7h9M17 7h3M4 17h3M11 17h9M15 4.5v5M9 14.5v5',
};

export type IconName = keyof typeof PATHS;

interface Props {
  name: IconName;
  size?: number;
  colour?: string;
  weight?: number;
}

export const Icon = memo(function Icon(props: Props): ReactElement {
  const { name, size = 22, colour = colours.ink, weight = 2 } = props;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={PATHS[name]}
        stroke={colour}
        strokeWidth={weight}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
});
