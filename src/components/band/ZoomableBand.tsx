import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { previewZoom } from '@/shared/drawing/previewZoom';
import { colours, space } from '@/shared/theme/tokens';
import { IconButton } from '../ui/Button';
import { layout, useHeight, useScreen } from '../ui/layout';
import { Text } from '../ui/Text';
import { useScrollWindow, type ScrollWindow } from '../ui/useScrollWindow';
import { cellFilling, rowHeightOf } from './Strip';
import { TICK_WIDTH } from './Tick';
import { TiledBand, type BandSpan } from './TiledBand';

// About this many points a side, whatever the zoom, because Android keeps a bitmap for each tile.
const TILE = 256;
const OVERSCAN = 40;
const MARGINS = { across: TICK_WIDTH + space.m, along: 2 * space.s };

const perTile = (size: number): number => 4 * Math.round(TILE / size / 4);

interface Axis {
  count: number;
  size: number;
  viewport: number;
  /** The item to have in the middle. It may be a fraction. */
  middle: number;
  horizontal?: boolean;
}

function useAxis(
  scroller: RefObject<ScrollViewInstance | null>,
  { middle, ...axis }: Axis,
): ScrollWindow {
  const index = Math.max(0, middle - axis.viewport / axis.size / 2);
  const focus = useMemo(() => ({ index, through: Infinity }), [index]);
  return useScrollWindow(scroller, { ...axis, focus, overscan: Math.ceil(OVERSCAN / axis.size) });
}

function middleOf({ offset, viewport, size, count }: ScrollWindow): number {
  return (offset() + Math.min(viewport, count * size) / 2) / size;
}

interface Props extends BandSpan {
  caption: string;
  zoom: number;
  onZoom: (zoom: number) => void;
  /** Switches, to go under the caption. */
  children: ReactNode;
}

/** Fills its room with a band that scrolls both ways, and zooms about the middle of the view. */
export function ZoomableBand({ caption, zoom, onZoom, children, ...band }: Props): ReactElement {
  const { cloth, firstPick = 1, picks, ticks } = band;
  const cards = cloth.cards.length;
  const { width, height: screenHeight } = useScreen();
  const [height, onLayout] = useHeight(screenHeight / 2);
  const { cell, closer, further } = previewZoom(
    { width: (width - MARGINS.across) / cards, height: cellFilling(height - MARGINS.along, picks) },
    zoom,
  );
  const row = rowHeightOf(cell);
  const scrollsSideways = cards * cell + MARGINS.across > width;

  const span = `${firstPick} ${picks}`;
  const [zoomedOn, setZoomedOn] = useState<{ span: string; row: number; column: number }>();
  const middle =
    zoomedOn?.span === span ? zoomedOn : { row: firstPick + picks - ticks[0], column: 0 };
  const along = useRef<ScrollViewInstance>(null);
  const across = useRef<ScrollViewInstance>(null);
  const rows = useAxis(along, {
    count: picks + Math.ceil(MARGINS.along / row),
    size: row,
    viewport: height,
    middle: middle.row,
  });
  const columns = useAxis(across, {
    count: cards + Math.ceil(MARGINS.across / cell),
    size: cell,
    viewport: width,
    middle: middle.column + TICK_WIDTH / cell,
    horizontal: true,
  });
  const zoomTo = (next?: number): void => {
    if (next === undefined) return;
    const column = scrollsSideways ? middleOf(columns) - TICK_WIDTH / cell : cards / 2;
    setZoomedOn({ span, row: middleOf(rows), column });
    onZoom(next);
  };

  return (
    <>
      <View onLayout={onLayout} style={layout.fill}>
        <ScrollView
          ref={along}
          tabIndex={0}
          contentContainerStyle={styles.along}
          {...rows.scrollProps}
        >
          <ScrollView
            ref={across}
            horizontal
            tabIndex={0}
            contentContainerStyle={[
              styles.across,
              cards * cell + 2 * TICK_WIDTH <= width && styles.centred,
            ]}
            {...columns.scrollProps}
          >
            <View>
              <TiledBand
                {...band}
                creased
                cell={cell}
                tile={{ cards: scrollsSideways ? perTile(cell) : cards, picks: perTile(row) }}
                rowsFromTop={rows.mounted}
                cardIndexes={columns.mounted}
              />
            </View>
          </ScrollView>
        </ScrollView>
      </View>
      <View style={styles.bar}>
        <View style={styles.zoom}>
          <Text preset="caption" colour={colours.quiet} style={layout.fill}>
            {caption}
          </Text>
          <IconButton
            icon="zoomOut"
            name="Zoom out"
            disabled={further === undefined}
            onPress={() => zoomTo(further)}
          />
          <IconButton
            icon="zoomIn"
            name="Zoom in"
            disabled={closer === undefined}
            onPress={() => zoomTo(closer)}
          />
        </View>
        <View style={styles.switches}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  along: { flexGrow: 1 },
  across: {
    ...layout.centre,
    flexGrow: 1,
    paddingVertical: MARGINS.along / 2,
    paddingLeft: TICK_WIDTH,
    paddingRight: MARGINS.across - TICK_WIDTH,
  },
  centred: { paddingRight: TICK_WIDTH },
  bar: {
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.paper,
  },
  zoom: { flexDirection: 'row', alignItems: 'center' },
  switches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
});
