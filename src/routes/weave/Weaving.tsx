import { useState, type ReactElement } from 'react';
import { LoomFrame } from '@/components/loom/LoomFrame';
import { LoomNotes, NOTE_HEIGHT, SetUpOffer } from '@/components/loom/LoomNotes';
import { LoomStage } from '@/components/loom/LoomStage';
import { RAIL_HEIGHT, TwistRail } from '@/components/loom/TwistRail';
import { WovenBand } from '@/components/loom/WovenBand';
import { Overlay } from '@/components/ui/Overlay';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { changeSettings } from '@/shared/store/settingsSlice';
import { finishWeave, moveOnLoom, showLoom } from '@/shared/store/weaveActions';
import { cardsAfter, cardStepsAt, packStatesAt } from '@/shared/weaving/loom';
import { chartPlaceAt } from '@/shared/weaving/rows';
import { moveBy } from '@/shared/weaving/session';
import { cardNumbersWhere } from '@/shared/weaving/turns';
import { turnsByCard } from '@/shared/words/loomWords';
import { packLabels } from '@/shared/words/packLabels';
import { useStack } from '../navigation';
import { useAppDispatch } from '../storeHooks';
import { LoomSheets, type LoomSheet } from './LoomSheets';
import type { AtLoom } from './useLoom';
import { useLoomNotes } from './useLoomNotes';

export function Weaving(atLoom: AtLoom): ReactElement {
  const { band, session, loom, ahead, view, newestPick } = atLoom;
  const { pick, lastPick } = ahead;
  const dispatch = useAppDispatch();
  const stack = useStack();
  const [sheet, setSheet] = useState<LoomSheet | null>(null);

  const finish = (): void => {
    stack.popTo('Tabs', { screen: 'Weave' });
    dispatch(finishWeave(band.id));
  };
  const move = (picks: number): void => dispatch(moveOnLoom(band.id, (old) => moveBy(old, picks)));
  const turnBand = (): void =>
    dispatch(changeSettings({ newestPick: newestPick === 'top' ? 'bottom' : 'top' }));

  const notes = useLoomNotes(atLoom, finish);
  const steps = cardStepsAt(loom, pick);
  const states = packStatesAt(loom, ahead);
  useAnnouncement(`Pick ${pick}. ${turnsByCard(steps).join('. ')}`);
  // Acting on the last of the notes leaves their sheet with nothing in it.
  if (sheet === 'notes' && notes.length === 0) setSheet(null);

  return (
    <LoomFrame
      bandName={band.name}
      heading={{ pick, total: session.totalPicks, place: chartPlaceAt(session.history, pick) }}
      view={view}
      tools={[
        { title: 'Back', disabled: pick === 1, onPress: () => move(-1) },
        {
          title: 'Unweave',
          disabled: pick === 1,
          onPress: () => dispatch(showLoom(band.id, { unweaving: true })),
        },
        { title: 'Check my cards', onPress: () => setSheet('cards') },
        { title: 'Jump to pick', onPress: () => setSheet('jump') },
      ]}
      main={{ title: 'Next', disabled: pick === lastPick, onPress: () => move(1) }}
      onView={(chosen) => dispatch(showLoom(band.id, { view: chosen }))}
      onMore={() => setSheet('more')}
      onBack={stack.goBack}
    >
      <LoomStage
        view={view}
        loom={loom}
        packs={band.design.packs}
        steps={steps}
        cards={() => cardsAfter(loom, pick - 1, pick)}
        states={states}
        onOpen={(packId) => setSheet(`pack ${packId}`)}
        lineHeight={RAIL_HEIGHT}
        notesHeight={notes.length * NOTE_HEIGHT}
        above={(notesFit) => (
          <>
            {notesFit && notes.length > 0 && <LoomNotes notes={notes} />}
            <WovenBand cloth={loom.cloth} pick={pick} newestPick={newestPick} onTurn={turnBand}>
              {pick === 1 && <SetUpOffer onPress={() => setSheet('setUp')} />}
            </WovenBand>
          </>
        )}
        line={(notesFit) => (
          <TwistRail
            pick={pick}
            states={states}
            labels={packLabels(band.design.packs)}
            toFlip={cardNumbersWhere(steps, ({ flips }) => flips)}
            note={notesFit ? undefined : notes[0]?.headline}
            byCard={view === 'card'}
            onOpen={setSheet}
          />
        )}
      />
      {sheet && (
        <Overlay onClose={() => setSheet(null)}>
          <LoomSheets
            atLoom={atLoom}
            sheet={sheet}
            states={states}
            notes={notes}
            onSheet={setSheet}
            onTurnBand={turnBand}
            onFinish={finish}
          />
        </Overlay>
      )}
    </LoomFrame>
  );
}
