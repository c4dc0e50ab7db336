import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BandScroll } from '@/components/band/BandScroll';
import { FlagBanner } from '@/components/twist/FlagBanner';
import { pictureSpan } from '@/components/twist/PlanPicture';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { layout, useHeight, useScreen } from '@/components/ui/layout';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { colours, space } from '@/shared/theme/tokens';
import type { Forecast, Project } from '@/shared/weaving/forecast';
import { range } from '@/shared/weaving/lists';
import { placeOnBand } from '@/shared/weaving/session';
import { clothOf, repeatsUntilCardsAreBack } from '@/shared/weaving/stitches';
import { picksPerRepeat } from '@/shared/weaving/turns';
import { comingReversals } from '@/shared/weaving/twistAhead';
import { useStack } from '../navigation';
import { useAppSelector } from '../storeHooks';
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
  const screen = useScreen();
  const [height, onLayout] = useHeight(screen.height - 300);
  const [shown, setShown] = useState<'repeat' | 'tiled' | 'woven'>('repeat');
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
    : backAfter > 1 && `The cards are back at their start after ${backAfter} repeats.`;
  const showSwitch = (title: string, view: typeof shown): ReactElement => (
    <Choice
      role="switch"
      title={title}
      checked={shown === view}
      onPress={() => setShown(shown === view ? 'repeat' : view)}
    />
  );

  return (
    <>
      {passing.length > 0 && <FlagBanner passing={passing} onPress={onShowTwist} />}
      <View onLayout={onLayout} style={layout.fill}>
        <BandScroll key={shown} {...picture} width={screen.width} height={height} />
      </View>
      <View style={styles.actions}>
        {caption && (
          <Text preset="caption" colour={colours.quiet}>
            {caption}
          </Text>
        )}
        <View style={styles.switches}>
          {showSwitch('Show 3 repeats', 'tiled')}
          {planned && showSwitch('Show as woven', 'woven')}
        </View>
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
            />
          )}
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
  actions: {
    padding: space.m,
    paddingTop: space.s,
    gap: space.s,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.paper,
  },
});
