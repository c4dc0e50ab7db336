import { useState, type ReactElement } from 'react';
import { OrderBar } from '@/components/grid/OrderBar';
import { RunBar, type RunAction } from '@/components/turning/RunBar';
import { Button } from '@/components/ui/Button';
import { EntrySheet } from '@/components/ui/EntrySheet';
import { useScreen } from '@/components/ui/layout';
import { Overlay } from '@/components/ui/Overlay';
import type { Focus } from '@/components/ui/useScrollWindow';
import { readNumber } from '@/shared/input/numbers';
import { editDesign, removeFromDesign, undo, type Edit } from '@/shared/store/editActions';
import { offerUndo, toastShown } from '@/shared/store/noticesSlice';
import { LIMITS } from '@/shared/weaving/limits';
import { runBetween, type Run } from '@/shared/weaving/runs';
import {
  addPick,
  deletePick,
  deleteRun,
  insertPick,
  mirrorRun,
  repeatRun,
  setPickCount,
} from '@/shared/weaving/pickEdits';
import { picksPerRepeat } from '@/shared/weaving/turns';
import type { Band } from '@/shared/weaving/types';
import { picksPhrase } from '@/shared/words/pickWords';
import { useAppDispatch } from '../storeHooks';
import type { RunSelection } from './useRunSelection';

const PICK_COUNT = { ...LIMITS.picks, whole: true, sizes: { pick: 1, picks: 1 } };
const COPIES = {
  Repeat: { edit: repeatRun, what: 'a copy' },
  Mirror: { edit: mirrorRun, what: 'a mirror image' },
};

interface Props {
  band: Band;
  pickIndex: number;
  /** The picks run up the screen. */
  upward: boolean;
  selection: RunSelection;
  onPick: (pick: Focus) => void;
  onMove: (from: number, to: number) => void;
}

/** Adds, moves and removes picks, singly or in bulk, in either view of the turning. */
export function PickTools(props: Props): ReactElement {
  const { band, pickIndex, upward, selection, onPick, onMove } = props;
  const dispatch = useAppDispatch();
  const picks = picksPerRepeat(band.design);
  // Large text needs the icon's room.
  const addIcon = useScreen().textScale > 1 ? undefined : 'plus';
  const [asking, setAsking] = useState(false);

  const edit = (change: Edit, thenSelect: number): void => {
    if (dispatch(editDesign(band.id, change))) onPick({ index: thenSelect });
  };
  // With no Undo of its own, since that would keep a second tap from deleting the next pick.
  const remove = (): void => {
    if (!dispatch(editDesign(band.id, (old) => deletePick(old, pickIndex)))) return;
    dispatch(toastShown({ text: `Deleted pick ${pickIndex + 1}.` }));
  };
  const add = (): void => {
    const longer = dispatch(editDesign(band.id, addPick));
    if (longer) onPick({ index: picksPerRepeat(longer) - 1 });
  };
  const setCount = (count: number): void => {
    setAsking(false);
    const resize: Edit = (old) => setPickCount(old, count);
    if (count >= picks) return edit(resize, pickIndex);
    const lost = picksPhrase(runBetween(count, picks - 1));
    dispatch(removeFromDesign(band.id, resize, `Shortened the repeat: removed ${lost}.`));
  };
  const actOn = (run: Run, action: RunAction): void => {
    if (action === 'Delete') {
      const text = `Deleted ${picksPhrase(run)}.`;
      const shorter = dispatch(removeFromDesign(band.id, (old) => deleteRun(old, run), text));
      if (shorter) onPick({ index: Math.min(run.first, picksPerRepeat(shorter) - 1) });
      return;
    }
    const { edit: copy, what } = COPIES[action];
    if (!dispatch(editDesign(band.id, (old) => copy(old, run)))) return;
    const added = runBetween(run.last + 1, 2 * run.last - run.first + 1);
    const text = `Added ${picksPhrase(added)}, ${what} of ${picksPhrase(run)}.`;
    dispatch(offerUndo(text, undo(band.id)));
    onPick({ index: added.first, through: added.last });
  };

  const { run } = selection;
  if (run) {
    return (
      <RunBar
        run={run}
        open={selection.open}
        onAct={(action) => actOn(run, action)}
        onCancel={selection.end}
      />
    );
  }
  return (
    <>
      <OrderBar
        noun="pick"
        selected={pickIndex}
        count={picks}
        upward={upward}
        onCount={() => setAsking(true)}
        onInsert={() => edit((old) => insertPick(old, pickIndex), pickIndex + 1)}
        onDelete={remove}
        onMove={onMove}
      >
        <Button icon={addIcon} title="Add pick" onPress={add} />
      </OrderBar>
      {asking && (
        <Overlay onClose={() => setAsking(false)}>
          <EntrySheet
            title="Picks in the repeat"
            label="Picks"
            hint="New picks copy the last one."
            inputMode="numeric"
            initial={`${picks}`}
            read={(typed) => readNumber(typed, PICK_COUNT)}
            confirm="Apply"
            onConfirm={setCount}
          >
            <Button
              title="Select picks to repeat, mirror or delete"
              name="Select picks, to repeat, mirror or delete"
              onPress={() => {
                setAsking(false);
                selection.begin();
              }}
            />
          </EntrySheet>
        </Overlay>
      )}
    </>
  );
}
