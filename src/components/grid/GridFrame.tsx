import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import {
  Animated,
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewInstance,
} from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { display } from '@/shared/platform/display';
import { TARGET } from '@/shared/theme/tokens';
import { layout } from '../ui/layout';
import type { ScrollWindow } from '../ui/useScrollWindow';
import { useStableCallback } from '../ui/useStableCallback';

interface Props {
  width: number;
  headerHeight: number;
  down: ScrollWindow;
  across: ScrollWindow;
  downScroller: RefObject<ScrollViewInstance | null>;
  acrossScroller: RefObject<ScrollViewInstance | null>;
  /** Measures the height through which the rows are seen. */
  onLayout: (event: LayoutChangeEvent) => void;
  gestures: { columnHeads?: PanGesture; rowHeads?: PanGesture; cells?: PanGesture };
  /** A drag has the finger, and scrolls by itself. */
  held: boolean;
  columnHeads: ReactNode;
  rowHeads: ReactNode;
  below?: ReactNode;
  children: ReactNode;
}

function detecting(gesture: PanGesture | undefined, view: ReactElement): ReactElement {
  if (!gesture) return view;
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      {view}
    </GestureDetector>
  );
}

/** Cells that scroll both ways, with their heads pinned above and to the left. */
export function GridFrame(props: Props): ReactElement {
  const { width, headerHeight, down, across, downScroller, acrossScroller, onLayout } = props;
  const { gestures, held, columnHeads, rowHeads, below, children } = props;
  const body = { width: across.count * across.size, height: down.count * down.size };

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

  return (
    <View style={[layout.fill, { width }]}>
      {detecting(
        gestures.columnHeads,
        <View collapsable={false} style={[styles.header, { height: headerHeight }]}>
          <Animated.View style={[layout.fill, { width: body.width }, header.shift]}>
            {columnHeads}
          </Animated.View>
        </View>,
      )}
      <ScrollView
        ref={downScroller}
        onLayout={onLayout}
        {...down.scrollProps}
        scrollEnabled={!held}
      >
        <View style={styles.body}>
          {detecting(
            gestures.rowHeads,
            <View collapsable={false} style={{ width: TARGET, height: body.height }}>
              {rowHeads}
            </View>,
          )}
          <Animated.ScrollView
            ref={acrossScroller}
            horizontal
            {...across.scrollProps}
            onScroll={header.onScroll}
            scrollEnabled={!held}
          >
            {detecting(
              gestures.cells,
              <View collapsable={false} style={body}>
                {children}
              </View>,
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
});
