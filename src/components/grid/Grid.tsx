import { Fragment, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { colours, radius, TARGET } from '@/shared/theme/tokens';
import { layout, useHeight, useScreen } from '../ui/layout';
import { useScrollWindow, type Focus } from '../ui/useScrollWindow';
import { useStableCallback } from '../ui/useStableCallback';
import { CellRows } from './CellRows';
import { GridFrame } from './GridFrame';
import { Handle } from './Handle';
import { itemShownAt, useDragToReorder } from './useDragToReorder';
import { useStroke, withHeld, type StrokeHandlers } from './useStroke';

interface Axis {
  count: number;
  focus?: Focus;
  atLeast?: number;
}

interface Props {
  width: number;
  rows: Axis;
  columns: Axis & { size: number };
  /** The axis that has numbered handles. The other one gets its labels from renderLabel. */
  handles: {
    along: 'rows' | 'columns';
    noun: string;
    selected: number;
    /** The end of a selected run. */
    through?: number;
    addedFrom?: number;
    onSelect: (index: number) => void;
    onMove: (from: number, to: number) => void;
  };
  headerHeight: number;
  renderLabel: (index: number) => ReactNode;
  renderCell: (row: number, column: number) => ReactNode;
  below?: ReactNode;
  /** Lets a hold and a drag paint the cells. */
  strokes?: StrokeHandlers;
}

/** Scrolls both ways with its labels pinned, and mounts only the cells near the view. */
export function Grid(props: Props): ReactElement {
  const { width, rows, columns, handles, headerHeight, renderLabel, renderCell, below } = props;
  const horizontal = handles.along === 'columns';
  const [height, onLayout] = useHeight(useScreen().height * 0.35);
  const downScroller = useRef<ScrollViewInstance>(null);
  const acrossScroller = useRef<ScrollViewInstance>(null);
  const down = useScrollWindow(downScroller, {
    ...rows,
    size: TARGET,
    viewport: height,
    overscan: 1,
  });
  const across = useScrollWindow(acrossScroller, {
    ...columns,
    viewport: width - TARGET,
    overscan: 1,
    horizontal: true,
  });
  const strip = horizontal ? across : down;

  const onMove = useStableCallback((from: number, to: number) => {
    if (to >= 0 && to < strip.count) handles.onMove(from, to);
  });
  const { gesture, drag } = useDragToReorder(strip, horizontal, onMove);
  const onSelect = useStableCallback(handles.onSelect);
  const { gesture: painting, stroke } = useStroke({
    rows: down,
    columns: across,
    onChange: props.strokes?.onChange,
    onCommit: (ended) => props.strokes?.onCommit(ended),
  });

  // The handle under the finger stays mounted however far the drag scrolls, or the touch is lost.
  const numbers = withHeld(strip.mounted, drag?.from).map((place) => {
    const index = itemShownAt(place, drag);
    return (
      <Handle
        key={strip.keyOf(place)}
        noun={handles.noun}
        index={index}
        place={place}
        horizontal={horizontal}
        selected={
          drag
            ? index === drag.from
            : index >= handles.selected && index <= (handles.through ?? handles.selected)
        }
        added={index >= (handles.addedFrom ?? Infinity)}
        onSelect={onSelect}
        onMove={onMove}
      />
    );
  });
  const labels = (horizontal ? down : across).mounted.map((index) => (
    <Fragment key={index}>{renderLabel(index)}</Fragment>
  ));

  const left = across.mounted[0] * columns.size;
  const bodySize = { width: columns.count * columns.size, height: rows.count * TARGET };

  return (
    <GridFrame
      width={width}
      headerHeight={headerHeight}
      down={down}
      across={across}
      downScroller={downScroller}
      acrossScroller={acrossScroller}
      onLayout={onLayout}
      gestures={{
        [horizontal ? 'columnHeads' : 'rowHeads']: gesture,
        cells: props.strokes && painting,
      }}
      held={drag !== null || stroke !== null}
      columnHeads={horizontal ? numbers : <View style={[styles.line, { left }]}>{labels}</View>}
      rowHeads={horizontal ? labels : numbers}
      below={below}
    >
      <CellRows
        down={down}
        across={across}
        held={stroke?.from}
        renderCell={(row, column) =>
          horizontal
            ? renderCell(row, itemShownAt(column, drag))
            : renderCell(itemShownAt(row, drag), column)
        }
      />
      {drag && (
        <View
          style={[
            styles.lifted,
            bodySize,
            horizontal
              ? { left: drag.to * TARGET, width: TARGET }
              : { top: drag.to * TARGET, height: TARGET },
          ]}
        />
      )}
    </GridFrame>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', flexDirection: 'row' },
  lifted: {
    ...layout.untouchable,
    position: 'absolute',
    borderWidth: 3,
    borderColor: colours.ink,
    borderRadius: radius.cell,
  },
});
