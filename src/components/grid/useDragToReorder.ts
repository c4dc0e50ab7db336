import type { PanGesture } from 'react-native-gesture-handler';
import { useStroke, type Stroke, type Track } from './useStroke';

const ONE_LINE: Track = { size: 1, count: 1, viewport: 1, offset: () => 0, scrollTo: () => {} };

export interface Drag {
  from: number;
  to: number;
}

/** Hold, then drag along a strip of handles that scrolls with the window's content. */
export function useDragToReorder(
  strip: Track,
  horizontal: boolean,
  onMove: (from: number, to: number) => void,
): { gesture: PanGesture; drag: Drag | null } {
  const way = horizontal ? 'column' : 'row';
  const dragOf = ({ from, to }: Stroke): Drag => ({ from: from[way], to: to[way] });
  const { gesture, stroke } = useStroke({
    rows: horizontal ? ONE_LINE : strip,
    columns: horizontal ? strip : ONE_LINE,
    pinned: true,
    onCommit: ({ from, to }) => onMove(from[way], to[way]),
  });
  return { gesture, drag: stroke && dragOf(stroke) };
}

/** Which item shows in a place while one is being dragged past the others. */
export function itemShownAt(place: number, drag: Drag | null): number {
  if (!drag) return place;
  const { from, to } = drag;
  if (place === to) return from;
  if (place >= from && place < to) return place + 1;
  return place <= from && place > to ? place - 1 : place;
}
