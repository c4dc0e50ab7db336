import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp } from '@/shared/weaving/lists';
import type { ScrollWindow } from '../ui/useScrollWindow';

// A swipe starts moving sooner than this, so it scrolls and never reorders.
const HOLD_MS = 250;
// A resting finger trembles by less than this.
const TREMBLE = 8;
// Narrower than half a handle, so that the last one in view can be dropped on.
const EDGE = 14;
// At the edge the scroll waits, then gathers speed, so that a drop there lands where it was aimed.
const SCROLL = { tickMs: 16, waitTicks: 25, gain: 0.2, fastest: 24 };

export interface Drag {
  from: number;
  to: number;
}

interface Reordering {
  gesture: PanGesture;
  drag: Drag | null;
  /** A browser still sends a click at the end of a drag. */
  endedInDrag: () => boolean;
}

/** Hold, then drag along a strip of handles that scrolls with the window's content. */
export function useDragToReorder(
  strip: ScrollWindow,
  horizontal: boolean,
  onMove: (from: number, to: number) => void,
): Reordering {
  const [drag, setDrag] = useState<Drag | null>(null);
  // `at` is the finger's place in the viewport, and `origin` the viewport's place on the screen.
  const finger = useRef({ from: 0, at: 0, origin: 0, moved: false, dragged: false });
  const ticksAtEdge = useRef(0);

  const indexUnderFinger = (): number => {
    const at = clamp(finger.current.at, 0, strip.viewport - 1);
    return clamp(Math.floor((at + strip.offset()) / strip.size), 0, strip.count - 1);
  };
  const follow = (): void => {
    const to = indexUnderFinger();
    setDrag((old) => (old && old.to !== to ? { ...old, to } : old));
  };

  const scrollAtEdges = useEffectEvent(() => {
    const { at, moved } = finger.current;
    const way = Number(at > strip.viewport - EDGE) - Number(at < EDGE);
    ticksAtEdge.current = moved && way !== 0 ? ticksAtEdge.current + 1 : 0;
    const speed = clamp((ticksAtEdge.current - SCROLL.waitTicks) * SCROLL.gain, 0, SCROLL.fastest);
    if (speed === 0) return;
    strip.scrollTo(strip.offset() + way * speed);
    follow();
  });
  const dragging = drag !== null;
  useEffect(() => {
    if (!dragging) return;
    const timer = setInterval(scrollAtEdges, SCROLL.tickMs);
    return () => clearInterval(timer);
  }, [dragging]);

  const gesture = usePanGesture({
    activateAfterLongPress: HOLD_MS,
    onBegin(event) {
      // Column handles sit in a fixed viewport; row handles are part of the scrolled content.
      const at = horizontal ? event.x : event.y - strip.offset();
      const origin = (horizontal ? event.absoluteX : event.absoluteY) - at;
      finger.current = { from: 0, at, origin, moved: false, dragged: false };
      ticksAtEdge.current = 0;
      finger.current.from = indexUnderFinger();
    },
    onActivate() {
      const { from } = finger.current;
      setDrag({ from, to: from });
    },
    onUpdate(event) {
      const at = (horizontal ? event.absoluteX : event.absoluteY) - finger.current.origin;
      finger.current.moved ||= Math.abs(at - finger.current.at) > TREMBLE;
      if (!finger.current.moved) return;
      finger.current.at = at;
      follow();
    },
    onDeactivate({ canceled }) {
      finger.current.dragged = true;
      setDrag(null);
      if (!canceled) onMove(finger.current.from, indexUnderFinger());
    },
  });

  const endedInDrag = (): boolean => {
    const { dragged } = finger.current;
    finger.current.dragged = false;
    return dragged;
  };
  return { gesture, drag, endedInDrag };
}

/** Which item shows in a place while one is being dragged past the others. */
export function itemShownAt(place: number, drag: Drag | null): number {
  if (!drag) return place;
  const { from, to } = drag;
  if (place === to) return from;
  if (place >= from && place < to) return place + 1;
  return place <= from && place > to ? place - 1 : place;
}
