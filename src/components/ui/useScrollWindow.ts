import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollViewInstance, ScrollViewProps } from 'react-native';
import { clamp, range } from '@/shared/weaving/lists';

/** Items to keep in view. A new object brings them back after the weaver has scrolled away. */
export interface Focus {
  index: number;
  through?: number;
}

interface Options {
  count: number;
  size: number;
  viewport: number;
  /** Items kept mounted beyond each edge. */
  overscan: number;
  /** Up to this many are simply all mounted. */
  atLeast?: number;
  horizontal?: boolean;
  focus?: Focus;
}

export interface ScrollWindow {
  mounted: number[];
  /** Follows an item as it scrolls. After a jump the new items take over the old views instead. */
  keyOf: (index: number) => number;
  size: number;
  count: number;
  viewport: number;
  offset: () => number;
  scrollTo: (offset: number) => void;
  scrollProps: Required<
    Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange' | 'scrollEventThrottle'>
  >;
}

/** The offset nearest to the current one that has the focus in view, or at least its start. */
function offsetShowing(
  { index, through = index }: Focus,
  current: number,
  { count, size, viewport }: Pick<Options, 'count' | 'size' | 'viewport'>,
): number {
  const start = Math.min(index, count - 1) * size;
  const end = Math.min(through + 1, count) * size;
  return Math.min(start, Math.max(current, end - viewport));
}

/** Says which of many equal items to mount, so that cost follows the screen and not the band. */
export function useScrollWindow(
  scrollerRef: RefObject<ScrollViewInstance | null>,
  { count, size, viewport, overscan, atLeast = 0, horizontal, focus }: Options,
): ScrollWindow {
  const scrolled = useRef(0);
  const contentLength = useRef(0);
  const [firstInView, setFirstInView] = useState(() =>
    focus ? Math.floor(offsetShowing(focus, 0, { count, size, viewport }) / size) : 0,
  );
  const inView = Math.ceil(viewport / size) + 1;
  const slots = Math.max(atLeast, inView + 2 * overscan);
  const first = clamp(firstInView - ((slots - inView) >> 1), 0, Math.max(0, count - slots));

  const [keyed, setKeyed] = useState({ first, shift: 0 });
  if (first !== keyed.first) {
    const moved = first - keyed.first;
    setKeyed({ first, shift: keyed.shift + (Math.abs(moved) > slots / 2 ? moved : 0) });
  }

  const onOffset = useCallback(
    (offset: number) => {
      scrolled.current = offset;
      setFirstInView(Math.floor(offset / size));
    },
    [size],
  );

  const scrollTo = useCallback(
    (wanted: number) => {
      const offset = clamp(wanted, 0, Math.max(0, count * size - viewport));
      scrollerRef.current?.scrollTo({ [horizontal ? 'x' : 'y']: offset, animated: false });
      onOffset(offset);
    },
    [count, size, viewport, horizontal, onOffset, scrollerRef],
  );

  const bringIntoView = useCallback(
    (again: boolean) => {
      if (!focus) return;
      const offset = offsetShowing(focus, scrolled.current, { count, size, viewport });
      if (again || offset !== scrolled.current) scrollTo(offset);
    },
    [focus, count, size, viewport, scrollTo],
  );
  useLayoutEffect(() => bringIntoView(false), [bringIntoView]);

  return {
    mounted: range(first, Math.min(count, first + slots) - 1),
    keyOf: (index) => index - keyed.shift,
    size,
    count,
    viewport,
    offset: () => scrolled.current,
    scrollTo,
    scrollProps: {
      onScroll: ({ nativeEvent }) => onOffset(nativeEvent.contentOffset[horizontal ? 'x' : 'y']),
      // A phone clamps a scroll that is sent before the content has grown, so it is sent again.
      onContentSizeChange(width, height) {
        const length = horizontal ? width : height;
        if (length !== contentLength.current) bringIntoView(true);
        contentLength.current = length;
      },
      scrollEventThrottle: 16,
    },
  };
}
