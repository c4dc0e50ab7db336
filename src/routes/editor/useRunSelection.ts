import { useState } from 'react';
import { runBetween, type Run } from '@/shared/weaving/runs';

export interface RunSelection {
  /** Null unless the weaver is selecting a run. */
  run: Run | null;
  /** Only one end has been tapped. */
  open: boolean;
  /** Starts with the whole repeat. */
  begin: () => void;
  tapEnd: (pickIndex: number) => void;
  end: () => void;
}

export function useRunSelection(picks: number): RunSelection {
  const [chosen, setChosen] = useState<{ run: Run; open: boolean; picks: number } | null>(null);
  // Undo or Balance can change what the numbers mean.
  if (chosen && chosen.picks !== picks) setChosen(null);
  const current = chosen?.picks === picks ? chosen : null;
  return {
    run: current?.run ?? null,
    open: current?.open ?? false,
    begin: () => setChosen({ run: runBetween(0, picks - 1), open: false, picks }),
    tapEnd(pickIndex) {
      if (!current) return;
      const other = current.open ? current.run.first : pickIndex;
      setChosen({ run: runBetween(other, pickIndex), open: !current.open, picks });
    },
    end: () => setChosen(null),
  };
}
