import { Fragment, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { display } from '@/shared/platform/display';
import { colours, radius, TARGET } from '@/shared/theme/tokens';
import { layout, useHeight, useScreen } from '../ui/layout';
import { useScrollWindow, type Focus } from '../ui/useScrollWindow';
import { useStableCallback } from '../ui/useStableCallback';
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

  // The header follows the body on the UI thread, so the two never drift apart.
  const onScrollAcross = useStableCallback(across.scrollProps.onScroll);
  const [header] = useState(() => {
    const x = new Animated.Value(0);
    return {
      shift: { transform: [{ translateX: Animated.multiply(x, -1) }] },
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { x } } }], {
        useNativeDriver: display.nativeAnimations,
        listener: onScrollAcross,
      }),
    };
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
        selected={index === (drag?.from ?? handles.selected)}
        added={index >= (handles.addedFrom ?? Infinity)}
        onSelect={onSelect}
        onMove={onMove}
      />
    );
  });
  const labels = (horizontal ? down : across).mounted.map((index) => (
    <Fragment key={index}>{renderLabel(index)}</Fragment>
  ));

  const bodySize = { width: columns.count * columns.size, height: rows.count * TARGET };
  const left = across.mounted[0] * columns.size;
  const columnHeads = (
    <View collapsable={false} style={[styles.header, { height: headerHeight }]}>
      <Animated.View style={[layout.fill, { width: bodySize.width }, header.shift]}>
        {horizontal ? numbers : <View style={[styles.line, { left }]}>{labels}</View>}
      </Animated.View>
    </View>
  );
  const rowHeads = (
    <View collapsable={false} style={{ width: TARGET, height: bodySize.height }}>
      {horizontal ? labels : numbers}
    </View>
  );
  const draggable = (heads: ReactElement): ReactElement => (
    <GestureDetector gesture={gesture}>{heads}</GestureDetector>
  );

  // A held column that has scrolled away waits just outside the view.
  const cellColumns = withHeld(across.mounted, stroke?.from.column);
  const cellsLeft = cellColumns[0] < across.mounted[0] ? left - columns.size : left;
  const cells = (
    <View collapsable={false} style={bodySize}>
      {withHeld(down.mounted, stroke?.from.row).map((row) => (
        <View key={down.keyOf(row)} style={[styles.line, { top: row * TARGET, left: cellsLeft }]}>
          {cellColumns.map((column) => (
            <Fragment key={across.keyOf(column)}>
              {horizontal
                ? renderCell(row, itemShownAt(column, drag))
                : renderCell(itemShownAt(row, drag), column)}
            </Fragment>
          ))}
        </View>
      ))}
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
    </View>
  );

  return (
    <View style={[layout.fill, { width }]}>
      {horizontal ? draggable(columnHeads) : columnHeads}
      <ScrollView
        ref={downScroller}
        onLayout={onLayout}
        {...down.scrollProps}
        scrollEnabled={!drag && !stroke}
      >
        <View style={styles.body}>
          {horizontal ? rowHeads : draggable(rowHeads)}
          <Animated.ScrollView
            ref={acrossScroller}
            horizontal
            {...across.scrollProps}
            onScroll={header.onScroll}
            scrollEnabled={!stroke}
          >
            {props.strokes ? (
              <GestureDetector gesture={painting} touchAction="manipulation">
                {cells}
              </GestureDetector>
            ) : (
              cells
            )}
          </Animated.ScrollView>
        </View>
        {below}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginLeft: TARGET, overflow: 'hidden' },
  body: { flexDirection: 'row' },
  line: { position: 'absolute', flexDirection: 'row' },
  lifted: {
    ...layout.untouchable,
    position: 'absolute',
    borderWidth: 3,
    borderColor: colours.ink,
    borderRadius: radius.cell,
  },
});
