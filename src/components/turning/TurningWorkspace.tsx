import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '@/shared/theme/tokens';
import { clamp } from '@/shared/weaving/lists';
import { clothOf } from '@/shared/weaving/stitches';
import type { Design } from '@/shared/weaving/types';
import { LiveBand } from '../band/LiveBand';
import { rowHeightOf } from '../band/Strip';
import { layout, useHeight, useScreen } from '../ui/layout';
import { TurningTable } from './TurningTable';
import { VIEW_SWITCH_WIDTH } from './ViewSwitch';

const BESIDE_UP_TO = { cards: 32, packs: 3 };
// The table comes first: its head and four picks.
const TABLE_NEEDS = 5 * TARGET;
const MOST_DRAWING = { height: 104, picks: 12 };

interface Props extends Omit<ComponentProps<typeof TurningTable>, 'packs' | 'width'> {
  design: Design;
  /** The whole segment's height. A notice leaves it alone, and so redraws nothing. */
  room: number;
  /** A notice is taking some of it. */
  crowded: boolean;
  /** Shares the drawing's room, so that it costs the table none. */
  viewSwitch: ReactNode;
}

/** The table with its live drawing: beside it where both are narrow enough, and above it if not. */
export function TurningWorkspace(props: Props): ReactElement {
  const { design, room, crowded, viewSwitch, ...table } = props;
  const { cards, packs } = design;
  const screen = useScreen();
  const [height, onLayout] = useHeight(screen.height * 0.5);
  const beside = cards.length <= BESIDE_UP_TO.cards && packs.length <= BESIDE_UP_TO.packs;
  // The widest bands have the smallest stitches, so they get less height and no more to draw.
  const widthAbove = screen.width - VIEW_SWITCH_WIDTH;
  const tallest = Math.min(
    MOST_DRAWING.height,
    MOST_DRAWING.picks * rowHeightOf(widthAbove / cards.length),
  );
  const drawing = beside
    ? {
        width: clamp(cards.length * 7 + space.xl, VIEW_SWITCH_WIDTH, screen.width * 0.44),
        height: height - TARGET - space.s,
      }
    : { width: widthAbove, height: clamp(room / 9, TARGET, tallest) };
  const drawn = beside || !crowded || height - drawing.height >= TABLE_NEEDS;
  return (
    <View onLayout={onLayout} style={[styles.workspace, beside && styles.beside]}>
      {drawn && (
        <View style={beside ? styles.drawingBeside : styles.drawingAbove}>
          <View>{viewSwitch}</View>
          <LiveBand cloth={clothOf(design)} pick={table.pick.index + 1} {...drawing} />
        </View>
      )}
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
  drawingBeside: { alignItems: 'flex-end', gap: space.s },
  drawingAbove: { flexDirection: 'row-reverse' },
});
