import { useMemo, useState, type ReactElement } from 'react';
import { CardSetUpSheet } from '@/components/band/CardSetUp';
import { ArrowGrid } from '@/components/loom/ArrowGrid';
import { LoomControls } from '@/components/loom/LoomControls';
import { LoomNotes } from '@/components/loom/LoomNotes';
import { PickHeading } from '@/components/loom/PickHeading';
import { TwistRail } from '@/components/loom/TwistRail';
import { WovenBand } from '@/components/loom/WovenBand';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { changeWeave, finishWeave, type WeaveChange } from '@/shared/store/weaveActions';
import { loomOf, stepsAt } from '@/shared/weaving/loom';
import { goToPick, startSession, weaveAnotherRepeat } from '@/shared/weaving/session';
import { picksPerRepeat } from '@/shared/weaving/turns';
import type { WeaveSession } from '@/shared/weaving/types';
import { pickByCard } from '@/shared/words/loomWords';
import { KeepAwake } from '../KeepAwake';
import type { ScreenProps } from '../navigation';
import { useAppDispatch, useAppSelector, useBand } from '../storeHooks';
import { JumpSheet } from './JumpSheet';
import { PackAtLoom } from './PackAtLoom';

type OpenSheet = 'jump' | 'restart' | 'setUp' | { packId: string } | null;

function Weaving(props: ScreenProps<'Loom'> & { session: WeaveSession }): ReactElement {
  const { route, navigation, session } = props;
  const { bandId, currentPick, totalPicks, history } = session;
  const dispatch = useAppDispatch();
  const band = useBand(bandId);
  const limit = useAppSelector((state) => state.settings.twistLimit);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const [change, setChange] = useState(route.params.change);

  const loom = useMemo(() => loomOf(band.design, history), [band.design, history]);
  const steps = stepsAt(loom, currentPick, limit, totalPicks);
  const opened = steps.find(({ pack }) => typeof sheet === 'object' && pack.id === sheet?.packId);
  useAnnouncement(`Pick ${currentPick}. ${pickByCard(steps)}`);

  const close = (): void => setSheet(null);
  const openPack = useStableCallback((packId: string) => setSheet({ packId }));
  const weave = (next: WeaveChange): void => {
    close();
    setChange(null);
    dispatch(changeWeave(bandId, next));
  };
  const moveBy = (picks: number): void => weave((old) => goToPick(old, old.currentPick + picks));

  return (
    <Screen
      title={band.name}
      onBack={navigation.goBack}
      actions={<Button kind="plain" title="Start again" onPress={() => setSheet('restart')} />}
    >
      <KeepAwake />
      <PickHeading
        pick={currentPick}
        total={totalPicks}
        picksPerRepeat={picksPerRepeat(band.design)}
      />
      <LoomNotes
        pick={currentPick}
        total={totalPicks}
        change={change}
        onDismissChange={() => setChange(null)}
        onSetUp={() => setSheet('setUp')}
        onAnotherRepeat={() => weave(weaveAnotherRepeat)}
        onFinish={() => {
          navigation.popTo('Tabs', { screen: 'Weave' });
          dispatch(finishWeave(bandId));
        }}
      >
        <WovenBand cloth={loom.cloth} pick={currentPick} />
      </LoomNotes>
      <TwistRail steps={steps} onOpen={openPack} />
      <ArrowGrid steps={steps} onOpen={openPack} />
      <LoomControls
        atFirst={currentPick === 1}
        atLast={currentPick === totalPicks}
        onNext={() => moveBy(1)}
        onBack={() => moveBy(-1)}
        onJump={() => setSheet('jump')}
      />
      {sheet && (
        <Overlay onClose={close}>
          {opened && (
            <PackAtLoom band={band} session={session} loom={loom} step={opened} onDone={close} />
          )}
          {sheet === 'setUp' && <CardSetUpSheet />}
          {sheet === 'jump' && (
            <JumpSheet session={session} onJump={(pick) => weave((old) => goToPick(old, pick))} />
          )}
          {sheet === 'restart' && (
            <ConfirmSheet
              question="Start again?"
              consequence={`You are on pick ${currentPick}. This goes back to pick 1, and forgets reversals, untwists and the turns already woven.`}
              confirm="Start again"
              onConfirm={() => weave((_, latest) => startSession(latest, session.updatedAt))}
            />
          )}
        </Overlay>
      )}
    </Screen>
  );
}

export function LoomScreen(props: ScreenProps<'Loom'>): ReactElement | null {
  const session = useAppSelector((state) => state.library.sessions[props.route.params.bandId]);
  // Finish ends the session while this screen is still sliding away.
  return session ? <Weaving {...props} session={session} /> : null;
}
