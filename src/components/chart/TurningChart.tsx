import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { chartCell, chartColumns, type Painting } from '@/shared/drawing/turnChart';
import { colours, space, TARGET } from '@/shared/theme/tokens';
import type { Forecast } from '@/shared/weaving/forecast';
import { clamp } from '@/shared/weaving/lists';
import { runBetween, type Run } from '@/shared/weaving/runs';
import { opposite, packById, picksPerRepeat } from '@/shared/weaving/turns';
import type { Design } from '@/shared/weaving/types';
import { CellRows } from '../grid/CellRows';
import { GridFrame } from '../grid/GridFrame';
import { useStroke, type Cell, type Stroke } from '../grid/useStroke';
import { IconButton } from '../ui/Button';
import { layout, useHeight, useScreen } from '../ui/layout';
import { Text } from '../ui/Text';
import type { Focus } from '../ui/useScrollWindow';
import { useStableCallback } from '../ui/useStableCallback';
import { ChartCell, ChartSurface } from './ChartCells';
import { ChartDrawing } from './ChartDrawing';
import { CardNumbers, HEADER_HEIGHT, PickNumbers } from './ChartNumbers';
import { FURTHEST_ZOOM, useChartWindows } from './useChartWindows';

interface Props {
  design: Design;
  forecast: Forecast;
  pick: Focus;
  card: Focus;
  /** The picks whose numbers are lit. */
  selected: Run;
  addedFrom?: number;
  zoom: number;
  viewSwitch: ReactNode;
  below?: ReactNode;
  onZoom: (zoom: number) => void;
  onSelect: (pickIndex: number) => void;
  /** With the cell that the finger left. */
  onPaint: (painting: Painting, pickIndex: number, cardIndex: number) => void;
}

/** The turning as charts print it: a column a card, read upward. */
export function TurningChart(props: Props): ReactElement {
  const { design, forecast, pick, card, selected, addedFrom, zoom, onZoom, onPaint } = props;
  const screen = useScreen();
  const [height, onLayout] = useHeight(screen.height * 0.45);
  const downScroller = useRef<ScrollViewInstance>(null);
  const acrossScroller = useRef<ScrollViewInstance>(null);
  const cards = design.cards.length;
  const picks = picksPerRepeat(design);
  const { down, across, holdCornerFor } = useChartWindows(downScroller, acrossScroller, {
    cards,
    picks,
    width: screen.width - TARGET,
    height,
    zoom,
    pick,
    card,
  });
  const zoomTo = (next: number): void => {
    holdCornerFor(next);
    onZoom(next);
  };

  // The same sum gives a row's pick and a pick's row.
  const upward = (index: number): number => picks - 1 - index;
  const paintingOf = ({ from, to }: Stroke): Painting => ({
    cards: runBetween(from.column, to.column),
    picks: runBetween(upward(from.row), upward(to.row)),
    turn: opposite(packById(design, design.cards[from.column].packId).turns[upward(from.row)]),
  });
  const commit = (ended: Stroke): void =>
    onPaint(paintingOf(ended), upward(ended.to.row), ended.to.column);
  const flip = ({ row, column }: Cell): void => {
    // A phone also takes a press that ends a little outside.
    const cell = { row: clamp(row, 0, picks - 1), column: clamp(column, 0, cards - 1) };
    commit({ from: cell, to: cell });
  };
  const onFlip = useStableCallback((pickIndex: number, column: number) =>
    flip({ row: upward(pickIndex), column }),
  );
  const onSelect = useStableCallback(props.onSelect);
  const { gesture, stroke } = useStroke({ rows: down, columns: across, onCommit: commit });

  const painting = stroke && paintingOf(stroke);
  const columns = chartColumns(design, forecast, painting);
  const shown = {
    cards: runBetween(across.mounted[0], across.mounted[across.mounted.length - 1]),
    picks: runBetween(upward(down.mounted[0]), upward(down.mounted[down.mounted.length - 1])),
  };
  const lastTouched = {
    cards: runBetween(card.index, card.index),
    picks: runBetween(pick.index, pick.index),
  };

  return (
    <View style={styles.chart}>
      <View style={styles.tools}>
        <IconButton
          icon="zoomOut"
          name="Zoom out"
          disabled={zoom === FURTHEST_ZOOM}
          onPress={() => zoomTo(zoom + 1)}
        />
        <IconButton
          icon="zoomIn"
          name="Zoom in"
          disabled={zoom === 0}
          onPress={() => zoomTo(zoom - 1)}
        />
        <Text preset="small" colour={colours.quiet} style={layout.fill}>
          Grey turns back. Hold and drag for a block.
        </Text>
        {props.viewSwitch}
      </View>
      <GridFrame
        width={screen.width}
        headerHeight={HEADER_HEIGHT}
        down={down}
        across={across}
        downScroller={downScroller}
        acrossScroller={acrossScroller}
        onLayout={onLayout}
        gestures={{ cells: gesture }}
        held={stroke !== null}
        columnHeads={<CardNumbers across={across} />}
        rowHeads={
          <PickNumbers down={down} selected={selected} addedFrom={addedFrom} onSelect={onSelect} />
        }
        below={props.below}
      >
        <ChartDrawing
          design={design}
          columns={columns}
          shown={shown}
          outlined={painting ?? lastTouched}
          size={down.size}
        />
        {zoom > 0 ? (
          <ChartSurface size={down.size} onCell={flip} onZoomIn={() => zoomTo(0)} />
        ) : (
          <CellRows
            down={down}
            across={across}
            held={stroke?.from}
            renderCell={(row, cardIndex) => (
              <ChartCell
                pickIndex={upward(row)}
                cardIndex={cardIndex}
                {...chartCell(columns[cardIndex], upward(row))}
                onFlip={onFlip}
              />
            )}
          />
        )}
      </GridFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { ...layout.fill, overflow: 'hidden' },
  tools: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
});
