import { useEffect, useEffectEvent, useRef } from 'react';
import { PointerType, usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { heldTouch } from '@/shared/platform/heldTouch';
import { clamp } from '@/shared/weaving/lists';
import type { ScrollWindow } from '../ui/useScrollWindow';
import { useUrgentState } from '../ui/useUrgentState';

// A swipe starts moving sooner than this, so it scrolls and never paints.
const HOLD_MS = 250;
// A resting finger trembles by less than this.
const TREMBLE = 8;
// Narrower than half a full-size cell, so that a stroke can end on the last one in view.
const EDGE = 14;
// At the edge the scroll waits, then gathers speed, so that a stroke ends where it was aimed.
const SCROLL = { tickMs: 16, waitTicks: 25, gain: 0.2, fastest: 24 };

export interface Cell {
  row: number;
  column: number;
}

export interface Stroke {
  from: Cell;
  /** Under the finger. */
  to: Cell;
}

export interface StrokeHandlers {
  /** When the hold takes, at each new cell, and with null when the stroke ends in any way. */
  onChange?: (stroke: Stroke | null) => void;
  /** Once, as the finger lifts. Not for a stroke that the system cancels. */
  onCommit: (stroke: Stroke) => void;
}

/** Equal cells along one way of a grid. */
export type Track = Pick<ScrollWindow, 'size' | 'count' | 'viewport' | 'offset' | 'scrollTo'>;

interface Options extends StrokeHandlers {
  rows: Track;
  columns: Track;
  /** The gesture's view stays put while the columns scroll through it. */
  pinned?: boolean;
}

/** `at` is the finger's place in the viewport, and `origin` the viewport's place on the screen. */
interface Reach {
  at: number;
  origin: number;
  ticksAtEdge: number;
}

const reachOf = (at: number, onScreen: number): Reach => ({
  at,
  origin: onScreen - at,
  ticksAtEdge: 0,
});

function indexUnder({ at }: Reach, { size, count, viewport, offset }: Track): number {
  return clamp(Math.floor((clamp(at, 0, viewport - 1) + offset()) / size), 0, count - 1);
}

function scrollAtEdge(reach: Reach, track: Track): void {
  const way = Number(reach.at > track.viewport - EDGE) - Number(reach.at < EDGE);
  reach.ticksAtEdge = way === 0 ? 0 : reach.ticksAtEdge + 1;
  const speed = clamp((reach.ticksAtEdge - SCROLL.waitTicks) * SCROLL.gain, 0, SCROLL.fastest);
  if (speed > 0) track.scrollTo(track.offset() + way * speed);
}

/**
 * Hold, then drag over a scrolling grid. The gesture goes on the view that holds the cells, and the
 * cell where it began has to stay mounted, or a browser loses the touch.
 */
export function useStroke(options: Options): { gesture: PanGesture; stroke: Stroke | null } {
  const { rows, columns, pinned, onChange, onCommit } = options;
  const [stroke, setStroke, latest] = useUrgentState<Stroke | null>(null);
  const finger = useRef({ x: reachOf(0, 0), y: reachOf(0, 0), moved: false });

  const show = (next: Stroke | null): void => {
    setStroke(next);
    onChange?.(next);
  };
  const cellUnderFinger = (): Cell => ({
    row: indexUnder(finger.current.y, rows),
    column: indexUnder(finger.current.x, columns),
  });
  const follow = (): void => {
    const [old, to] = [latest(), cellUnderFinger()];
    if (old && (old.to.row !== to.row || old.to.column !== to.column)) show({ ...old, to });
  };

  const tick = useEffectEvent(() => {
    if (!finger.current.moved) return;
    scrollAtEdge(finger.current.x, columns);
    scrollAtEdge(finger.current.y, rows);
    follow();
  });
  const active = stroke !== null;
  useEffect(() => {
    if (!active) return;
    const timer = setInterval(tick, SCROLL.tickMs);
    return () => clearInterval(timer);
  }, [active]);
  useEffect(() => heldTouch.watch(), []);

  const gesture = usePanGesture({
    activateAfterLongPress: HOLD_MS,
    maxPointers: 1,
    onBegin({ x, y, absoluteX, absoluteY }) {
      finger.current = {
        x: reachOf(pinned ? x : x - columns.offset(), absoluteX),
        y: reachOf(y - rows.offset(), absoluteY),
        moved: false,
      };
    },
    onActivate({ pointerType }) {
      // A key that is held down is on no cell.
      if (pointerType === PointerType.KEY) return;
      heldTouch.claim();
      const from = cellUnderFinger();
      show({ from, to: from });
    },
    onUpdate({ absoluteX, absoluteY }) {
      const { x, y } = finger.current;
      const [across, down] = [absoluteX - x.origin, absoluteY - y.origin];
      finger.current.moved ||= Math.hypot(across - x.at, down - y.at) > TREMBLE;
      if (!finger.current.moved) return;
      x.at = across;
      y.at = down;
      follow();
    },
    onDeactivate({ canceled }) {
      const ended = latest();
      show(null);
      if (ended && !canceled) onCommit(ended);
    },
  });
  return { gesture, stroke };
}

/** The mounted cells of a track, with the one where a stroke began. */
export function withHeld(mounted: number[], held?: number): number[] {
  if (held === undefined || mounted.includes(held)) return mounted;
  return held < mounted[0] ? [held, ...mounted] : [...mounted, held];
}
