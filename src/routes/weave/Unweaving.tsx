import { useState, type ReactElement } from 'react';
import { CheckCardsSheet } from '@/components/loom/CheckCardsSheet';
import { LoomFrame } from '@/components/loom/LoomFrame';
import { LoomStage } from '@/components/loom/LoomStage';
import { RAIL_HEIGHT } from '@/components/loom/TwistRail';
import { ADVICE_HEIGHT, UnweavingAdvice, UnweavingLine } from '@/components/loom/UnweavingWords';
import { WovenBand } from '@/components/loom/WovenBand';
import { Overlay } from '@/components/ui/Overlay';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { moveOnLoom, showLoom } from '@/shared/store/weaveActions';
import { cardsAfter, unweavingStepsAt } from '@/shared/weaving/loom';
import { chartPlaceAt } from '@/shared/weaving/rows';
import { unweavePick } from '@/shared/weaving/session';
import { cardsToFlip, turnsByCard } from '@/shared/words/loomWords';
import { useStack } from '../navigation';
import { useAppDispatch } from '../storeHooks';
import type { AtLoom } from './useLoom';

/** Guides out the last woven pick, which is the one before the pick to weave. */
export function Unweaving({ band, session, loom, ahead, view, newestPick }: AtLoom): ReactElement {
  const pick = ahead.pick - 1;
  const dispatch = useAppDispatch();
  const stack = useStack();
  const [checking, setChecking] = useState(false);
  const steps = unweavingStepsAt(loom, pick);
  const cards = () => cardsAfter(loom, pick, pick);
  useAnnouncement(`Unweave pick ${pick}. Take the weft out. ${turnsByCard(steps).join('. ')}`);

  return (
    <LoomFrame
      bandName={band.name}
      heading={{ pick, total: null, place: chartPlaceAt(session.history, pick), unweaving: true }}
      view={view}
      tools={[
        { title: 'Weave on', onPress: () => dispatch(showLoom(band.id, { unweaving: false })) },
        { title: 'Check my cards', onPress: () => setChecking(true) },
      ]}
      main={{ title: 'It is out', onPress: () => dispatch(moveOnLoom(band.id, unweavePick)) }}
      onView={(chosen) => dispatch(showLoom(band.id, { view: chosen }))}
      onBack={stack.goBack}
    >
      <LoomStage
        view={view}
        loom={loom}
        packs={band.design.packs}
        steps={steps}
        cards={cards}
        lineHeight={RAIL_HEIGHT}
        notesHeight={ADVICE_HEIGHT}
        above={(adviceFits) => (
          <>
            {adviceFits && <UnweavingAdvice pick={pick} />}
            <WovenBand cloth={loom.cloth} pick={pick} newestPick={newestPick} />
          </>
        )}
        line={() => (
          <UnweavingLine
            flipFirst={cardsToFlip(unweavingStepsAt(loom, ahead.pick))}
            flipAfter={cardsToFlip(steps)}
          />
        )}
      />
      {checking && (
        <Overlay onClose={() => setChecking(false)}>
          <CheckCardsSheet
            when={`Now, before you take pick ${pick} out.`}
            cards={cards()}
            palette={band.design.palette}
          />
        </Overlay>
      )}
    </LoomFrame>
  );
}
