import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReverseBadge } from '@/components/twist/ReverseBadge';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Focus } from '@/components/ui/useScrollWindow';
import { redo, undo } from '@/shared/store/editActions';
import { toastHidden } from '@/shared/store/noticesSlice';
import { undoStepsOf } from '@/shared/store/undoSlice';
import { colours, space } from '@/shared/theme/tokens';
import type { DesignChange } from '@/shared/weaving/designChange';
import { forecastOf, isRed } from '@/shared/weaving/forecast';
import { flagSummary } from '@/shared/words/editorTwist';
import type { ScreenProps } from '../navigation';
import { useAppDispatch, useAppSelector, useBand, useSelectorInFront } from '../storeHooks';
import { BandTitle, FlipHint } from './OnTheLoom';
import { PreviewView } from './PreviewView';
import { ThreadingView } from './ThreadingView';
import { TurningView } from './TurningView';
import { useSelection, useTurningPlace } from './useTurningPlace';

type Segment = 'Threading' | 'Turning' | 'Preview';

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>): ReactElement {
  const { bandId } = route.params;
  const dispatch = useAppDispatch();
  const band = useBand(bandId);
  const limitTurns = useAppSelector((state) => state.settings.twistLimit);
  const session = useSelectorInFront(({ library }) => library.sessions[bandId]);
  const project = useMemo(() => ({ band, limitTurns, session }), [band, limitTurns, session]);
  const forecast = useMemo(() => forecastOf(project), [project]);
  const canUndo = useAppSelector((state) => undoStepsOf(state.undo, bandId).past.length > 0);
  const canRedo = useAppSelector((state) => undoStepsOf(state.undo, bandId).future.length > 0);

  // Held here, so that a look at Preview does not lose the weaver's place in a grid.
  const [segment, setSegment] = useState<Segment>('Threading');
  const [card, setCard] = useSelection(band.design.cards.length);
  const turning = useTurningPlace(band.design);
  // Every hole starts in colour 1, so the first tap should paint something else.
  const [colourId, setColourId] = useState(band.design.palette[1]?.id);
  const [shownPack, setShownPack] = useState<Focus>();

  const turnTo = (next: Segment): void => {
    dispatch(toastHidden());
    setShownPack(undefined);
    setSegment(next);
  };
  const show = (change: DesignChange | null): void => {
    if (!change) return;
    const { colourId, cardIndex, pickIndex, packIndex, turnedCardIndex } = change;
    const inThreading = cardIndex !== undefined || colourId !== undefined;
    // A card that changed pack may show in both, and then the weaver stays where they are.
    const staysInTurning = segment === 'Turning' && pickIndex !== undefined;
    const inChart = turning.byCard && turnedCardIndex !== undefined;
    setSegment(inThreading && !staysInTurning && !inChart ? 'Threading' : 'Turning');
    if (colourId !== undefined) setColourId(colourId);
    if (cardIndex !== undefined) setCard({ index: cardIndex });
    if (pickIndex !== undefined) turning.setPick({ index: pickIndex });
    if (turnedCardIndex !== undefined) turning.setCard({ index: turnedCardIndex });
    if (packIndex !== undefined) setShownPack({ index: packIndex });
  };

  const { passing } = forecast;
  const warning = passing.length > 0 ? flagSummary(passing.map(({ pack }) => pack)) : null;
  const mark = passing.some(isRed) ? (
    <ReverseBadge text="" />
  ) : (
    <Icon name="caution" size={18} colour={colours.caution} />
  );
  useAnnouncement(warning);

  return (
    <Screen
      title={session ? <BandTitle band={band} session={session} /> : band.name}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon="undo"
            name="Undo"
            disabled={!canUndo}
            onPress={() => show(dispatch(undo(bandId)))}
          />
          <IconButton
            icon="redo"
            name="Redo"
            disabled={!canRedo}
            onPress={() => show(dispatch(redo(bandId)))}
          />
        </>
      }
    >
      <View style={styles.segments}>
        <Segmented<Segment>
          role="tab"
          selected={segment}
          onSelect={turnTo}
          options={[
            { value: 'Threading', title: 'Threading' },
            {
              value: 'Turning',
              title: 'Turning',
              name: warning ? `Turning, ${warning}` : undefined,
              mark: warning && mark,
            },
            { value: 'Preview', title: 'Preview' },
          ]}
        />
      </View>
      {segment === 'Threading' && (
        <ThreadingView
          band={band}
          card={card}
          colourId={colourId}
          onCard={setCard}
          onColour={setColourId}
        />
      )}
      {segment === 'Turning' && (
        <TurningView project={project} forecast={forecast} place={turning} shownPack={shownPack} />
      )}
      {segment === 'Preview' && (
        <PreviewView project={project} forecast={forecast} onShowTwist={() => turnTo('Turning')} />
      )}
      {session && <FlipHint band={band} session={session} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: space.m, paddingBottom: space.s },
});
