import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ZoomableBand } from '@/components/band/ZoomableBand';
import { FlagBanner } from '@/components/twist/FlagBanner';
import { pictureSpan } from '@/components/twist/PlanPicture';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FailureDetails } from '@/components/ui/FailureDetails';
import { layout } from '@/components/ui/layout';
import { Overlay } from '@/components/ui/Overlay';
import { undersideOf } from '@/shared/drawing/underside';
import { changeSettings } from '@/shared/store/settingsSlice';
import { colours, space } from '@/shared/theme/tokens';
import type { Forecast, Project } from '@/shared/weaving/forecast';
import { range } from '@/shared/weaving/lists';
import { placeOnBand } from '@/shared/weaving/session';
import { clothOf, repeatsUntilCardsAreBack } from '@/shared/weaving/stitches';
import { picksPerRepeat } from '@/shared/weaving/turns';
import { comingReversals } from '@/shared/weaving/twistAhead';
import { useStack } from '../navigation';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useOpenLoom } from '../weave/useOpenLoom';
import { ShareSheet } from './ShareSheet';

const REVERSALS_SHOWN = 6;

interface Props {
  project: Project;
  forecast: Forecast;
  onShowTwist: () => void;
}

export function PreviewView({ project, forecast, onShowTwist }: Props): ReactElement {
  const { band, session } = project;
  const { passing, planned } = forecast;
  const stack = useStack();
  const openLoom = useOpenLoom(band.id);
  const dispatch = useAppDispatch();
  const {
    previewLength: shown,
    previewFace,
    previewZoom,
  } = useAppSelector((state) => state.settings);
  const underside = previewFace === 'back';
  const [sheet, setSheet] = useState<'share' | 'overwrite' | null>(null);
  const placeUnreadable = useAppSelector(({ library }) => library.unreadable[band.id] === 'weave');
  const close = (): void => setSheet(null);
  const repeats = shown === 'tiled' ? 3 : 1;
  const picks = picksPerRepeat(band.design);
  const backAfter = repeatsUntilCardsAreBack(band.design);
  const woven = shown === 'woven' && planned;
  const reversals = woven ? comingReversals(woven.loom, woven.ahead, REVERSALS_SHOWN) : [];
  const picture = woven
    ? { cloth: woven.loom.cloth, ...pictureSpan(woven.ahead.pick, reversals, woven.ahead.lastPick) }
    : {
        cloth: clothOf(band.design),
        picks: picks * repeats,
        ticks: range(0, repeats - 1).map((repeat) => repeat * picks + 1),
      };
  const caption = woven
    ? `With Reverse for me. ${reversals.length > 0 ? 'The pointers are reversals.' : 'No reversal is needed.'}`
    : backAfter > 1
      ? `The cards are back at their start after ${backAfter} repeats.`
      : 'Picks go up, with card 1 on the left.';
  const lengthSwitch = (title: string, length: typeof shown): ReactElement => (
    <Choice
      role="switch"
      tight
      title={title}
      name={`Show ${title.toLowerCase()}`}
      checked={shown === length}
      onPress={() =>
        dispatch(changeSettings({ previewLength: shown === length ? 'repeat' : length }))
      }
    />
  );

  return (
    <>
      {passing.length > 0 && <FlagBanner forecast={forecast} onPress={onShowTwist} />}
      <ZoomableBand
        {...picture}
        cloth={underside ? undersideOf(picture.cloth) : picture.cloth}
        caption={underside ? 'The back of the band, with card 1 on the right.' : caption}
        zoom={previewZoom}
        onZoom={(zoom) => dispatch(changeSettings({ previewZoom: zoom }))}
      >
        {lengthSwitch('3 repeats', 'tiled')}
        <Choice
          role="switch"
          tight
          title="Underside"
          name="Show underside"
          checked={underside}
          onPress={() => dispatch(changeSettings({ previewFace: underside ? 'front' : 'back' }))}
        />
        {planned && lengthSwitch('As woven', 'woven')}
      </ZoomableBand>
      <View style={styles.actions}>
        <View style={layout.row}>
          <Button
            icon="share"
            title="Share"
            onPress={() => setSheet('share')}
            style={layout.fill}
          />
          <Button
            icon="slip"
            title="Warp slip"
            onPress={() => stack.navigate('WarpSlip', { bandId: band.id })}
            style={layout.fill}
          />
        </View>
        <Button
          kind="primary"
          title={session ? `Continue pick ${placeOnBand(session, band)}` : 'Start weaving'}
          onPress={placeUnreadable ? () => setSheet('overwrite') : openLoom}
        />
      </View>
      {sheet && (
        <Overlay onClose={close}>
          {sheet === 'share' ? (
            <ShareSheet project={project} onDone={close} />
          ) : (
            <ConfirmSheet
              question="Start from pick 1?"
              consequence="Your place in this weave could not be read. Starting again replaces it."
              confirm="Start again"
              onConfirm={() => {
                close();
                openLoom();
              }}
            >
              <FailureDetails />
            </ConfirmSheet>
          )}
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { padding: space.m, paddingTop: space.xs, gap: space.s, backgroundColor: colours.paper },
});
