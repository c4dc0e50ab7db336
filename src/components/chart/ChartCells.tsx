import { memo, type ReactElement } from 'react';
import {
  Text as NativeText,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
} from 'react-native';
import { TARGET } from '@/shared/theme/tokens';
import type { Turn } from '@/shared/weaving/types';
import { turnCellName } from '@/shared/words/pickWords';
import type { Cell } from '../grid/useStroke';

interface CellProps {
  pickIndex: number;
  cardIndex: number;
  turn: Turn;
  over: boolean;
  onFlip: (pickIndex: number, cardIndex: number) => void;
}

/** A clear, bare view over the drawing. The flip itself answers the tap. */
export const ChartCell = memo(function ChartCell(props: CellProps): ReactElement {
  const { pickIndex, cardIndex, turn, over, onFlip } = props;
  return (
    <NativeText
      role="button"
      aria-label={turnCellName(pickIndex, `card ${cardIndex + 1}`, turn, over)}
      suppressHighlighting
      onPress={() => onFlip(pickIndex, cardIndex)}
      style={styles.cell}
    >
      {'\u00A0'}
    </NativeText>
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
