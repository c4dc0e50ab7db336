import { useMemo, useState } from 'react';
import type { Focus } from '@/components/ui/useScrollWindow';
import { picksPerRepeat } from '@/shared/weaving/turns';
import type { Design } from '@/shared/weaving/types';

/** The selected card or pick, kept within the band when Undo shortens it. */
export function useSelection(count: number): [Focus, (focus: Focus) => void] {
  const [focus, setFocus] = useState<Focus>({ index: 0 });
  // The same object for as long as it holds, since a new one scrolls the grid to it.
  const last = useMemo(() => ({ index: count - 1 }), [count]);
  return [focus.index < count ? focus : last, setFocus];
}

export interface TurningPlace {
  byCard: boolean;
  zoom: number;
  pick: Focus;
  /** The chart's own, apart from the card that is selected in Threading. */
  card: Focus;
  setByCard: (byCard: boolean) => void;
  setZoom: (zoom: number) => void;
  setPick: (pick: Focus) => void;
  setCard: (card: Focus) => void;
}

export function useTurningPlace(design: Design): TurningPlace {
  const [byCard, setByCard] = useState(false);
  const [zoom, setZoom] = useState(0);
  const [pick, setPick] = useSelection(picksPerRepeat(design));
  const [card, setCard] = useSelection(design.cards.length);
  return { byCard, zoom, pick, card, setByCard, setZoom, setPick, setCard };
}
