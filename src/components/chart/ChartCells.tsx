import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { TARGET } from '@/shared/theme/tokens';
import type { Turn } from '@/shared/weaving/types';
import { turnCellName } from '@/shared/words/pickWords';
import type { Cell } from '../grid/useStroke';
import { TapCell } from '../ui/Tap';

interface CellProps {
  pickIndex: number;
  cardIndex: number;
  turn: Turn;
  over: boolean;
  onFlip: (pickIndex: number, cardIndex: number) => void;
}

/** Clear, since the drawing lies under it. */
export const ChartCell = memo(function ChartCell(props: CellProps): ReactElement {
  const { pickIndex, cardIndex, turn, over, onFlip } = props;
  return (
    <TapCell
      name={turnCellName(pickIndex, `card ${cardIndex + 1}`, turn, over)}
      onPress={() => onFlip(pickIndex, cardIndex)}
      style={styles.cell}
    >
      {'\u00A0'}
    </TapCell>
  );
});

interface SurfaceProps {
  size: number;
  onCell: (cell: Cell) => void;
  onZoomIn: () => void;
}

/** Takes the taps when cells are too small, and too many, to be a control each. */
export function ChartSurface({ size, onCell, onZoomIn }: SurfaceProps): ReactElement {
  const onPress = ({
    nativeEvent: { pageX, pageY },
    currentTarget,
  }: GestureResponderEvent): void => {
    // A key or a screen reader presses from no place.
    if (!pageX && !pageY) return onZoomIn();
    const surface = currentTarget as unknown as {
      getBoundingClientRect(): Record<'x' | 'y', number>;
    };
    const { x, y } = surface.getBoundingClientRect();
    onCell({ row: Math.floor((pageY - y) / size), column: Math.floor((pageX - x) / size) });
  };
  return (
    <Pressable
      role="button"
      aria-label="Chart, zoomed out"
      accessibilityHint="Zooms in, to reach each turn"
      onPress={onPress}
      onAccessibilityTap={onZoomIn}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({ cell: { width: TARGET, height: TARGET, userSelect: 'none' } });
