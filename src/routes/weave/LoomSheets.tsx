import type { ReactElement } from 'react';
import { CardSetUpSheet } from '@/components/band/CardSetUp';
import { CheckCardsSheet } from '@/components/loom/CheckCardsSheet';
import { LoomNotes, type LoomNote } from '@/components/loom/LoomNotes';
import type { Marks } from '@/components/loom/MarkList';
import { MoreSheet } from '@/components/loom/MoreSheet';
import { PackListSheet } from '@/components/loom/PackListSheet';
import type { RailTarget } from '@/components/loom/TwistRail';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EntrySheet } from '@/components/ui/EntrySheet';
import { Sheet } from '@/components/ui/Sheet';
import { readNumber } from '@/shared/input/numbers';
import { changeWeaveUndoably, moveOnLoom, removeFromWeave } from '@/shared/store/weaveActions';
import { LIMITS } from '@/shared/weaving/limits';
import { cardsAfter, cardStepsAt, type PackState } from '@/shared/weaving/loom';
import { goToPick, startAgain } from '@/shared/weaving/session';
import { cardsToFlip } from '@/shared/words/loomWords';
import { useAppDispatch } from '../storeHooks';
import { PackAtLoom } from './PackAtLoom';
import type { AtLoom } from './useLoom';

export type LoomSheet = RailTarget | 'jump' | 'more' | 'setUp' | 'restart' | 'finish';

interface Props {
  atLoom: AtLoom;
  sheet: LoomSheet;
  states: PackState[];
  notes: LoomNote[];
  onSheet: (sheet: LoomSheet | null) => void;
  onTurnBand: () => void;
  onFinish: () => void;
}

export function LoomSheets(props: Props): ReactElement {
  const { atLoom, sheet, states, notes, onSheet, onTurnBand, onFinish } = props;
  const { band, session, loom, ahead, newestPick } = atLoom;
  const { pick } = ahead;
  const dispatch = useAppDispatch();
  const close = (): void => onSheet(null);
  const marks: Marks = {
    marks: session.history.marks,
    design: band.design,
    onRemoveMark: (index, phrase) =>
      dispatch(removeFromWeave(band.id, index, `Removed: ${phrase}.`)),
  };

  switch (sheet) {
    case 'cards': {
      const toFlip = cardsToFlip(cardStepsAt(loom, pick));
      return (
        <CheckCardsSheet
          when={`Now, before you turn for pick ${pick}${toFlip ? `, with ${toFlip} just flipped` : ''}.`}
          cards={cardsAfter(loom, pick - 1, pick)}
          palette={band.design.palette}
        />
      );
    }
    case 'packs':
      return <PackListSheet states={states} onOpen={(id) => onSheet(`pack ${id}`)} {...marks} />;
    case 'notes':
      return (
        <Sheet title={`Pick ${pick}`}>
          <LoomNotes notes={notes} />
        </Sheet>
      );
    case 'setUp':
      return <CardSetUpSheet />;
    case 'jump': {
      const max = session.totalPicks ?? LIMITS.openEndedPick.max;
      return (
        <EntrySheet
          title="Jump to pick"
          label="Pick number"
          hint={`You are on pick ${pick}. Jumping forgets nothing. To take picks out, use Unweave.`}
          inputMode="numeric"
          initial=""
          read={(typed) => readNumber(typed, { min: 1, max, whole: true })}
          confirm="Go"
          onConfirm={(to) => {
            close();
            dispatch(moveOnLoom(band.id, (old) => goToPick(old, to)));
          }}
        />
      );
    }
    case 'more':
      return (
        <MoreSheet
          bandName={band.name}
          asSeen={newestPick === 'top'}
          onTurn={onTurnBand}
          actions={[
            { title: 'Twist and reversals', onPress: () => onSheet('packs') },
            { title: 'Card set-up', onPress: () => onSheet('setUp') },
            { title: 'Finish', onPress: () => onSheet('finish') },
            { title: 'Start again', onPress: () => onSheet('restart') },
          ]}
        />
      );
    case 'finish':
      return (
        <ConfirmSheet
          question="Finish here?"
          consequence={`You are on pick ${pick}. The band leaves the Weave tab, and its design is kept.`}
          confirm="Finish"
          onConfirm={() => {
            close();
            onFinish();
          }}
        />
      );
    case 'restart':
      return (
        <ConfirmSheet
          question="Start again?"
          consequence={`You are on pick ${pick}. This goes back to pick 1, and forgets reversals, untwists and the turns already woven.`}
          confirm="Start again"
          onConfirm={() => {
            close();
            dispatch(changeWeaveUndoably(band.id, startAgain, 'Started again from pick 1.'));
          }}
        />
      );
    default: {
      const state = states.find(({ pack }) => sheet === `pack ${pack.id}`)!;
      return <PackAtLoom atLoom={atLoom} state={state} marks={marks} onDone={close} />;
    }
  }
}
