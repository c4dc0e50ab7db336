import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '@/shared/theme/tokens';
import { clamp } from '@/shared/weaving/lists';
import { clothOf } from '@/shared/weaving/stitches';
import type { Design } from '@/shared/weaving/types';
import { LiveBand } from '../band/LiveBand';
import { layout, useHeight, useScreen } from '../ui/layout';
import { TurningTable } from './TurningTable';

const BESIDE_UP_TO = { cards: 32, packs: 3 };
// The table comes first: its head and four picks.
const TABLE_NEEDS = 5 * TARGET;
const LEAST_DRAWING = 48;

interface Props extends Omit<ComponentProps<typeof TurningTable>, 'packs' | 'width'> {
  design: Design;
  /** The whole segment's height. A notice leaves it alone, and so redraws nothing. */
  room: number;
}

/** The table with its live drawing: beside it where both are narrow enough, and above it if not. */
export function TurningWorkspace({ design, room, ...table }: Props): ReactElement {
  const { cards, packs } = design;
  const screen = useScreen();
  const [height, onLayout] = useHeight(screen.height * 0.5);
  const beside = cards.length <= BESIDE_UP_TO.cards && packs.length <= BESIDE_UP_TO.packs;
  // The widest bands have the smallest stitches, so they get less height and no more to draw.
  const tallest = cards.length > 60 ? 60 : 104;
  const drawing = beside
    ? { width: clamp(cards.length * 7 + space.xl, 112, screen.width * 0.44), height }
    : { width: screen.width, height: clamp(room / 9, LEAST_DRAWING, tallest) };
  const drawn = beside || height - drawing.height >= TABLE_NEEDS;
  return (
    <View onLayout={onLayout} style={[styles.workspace, beside && styles.beside]}>
      {drawn && <LiveBand cloth={clothOf(design)} pick={table.selected.index + 1} {...drawing} />}
      <TurningTable
        packs={packs}
        width={beside ? screen.width - drawing.width : screen.width}
        {...table}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { ...layout.fill, overflow: 'hidden' },
  beside: { flexDirection: 'row-reverse' },
});
