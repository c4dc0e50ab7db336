import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BandScroll } from '@/components/band/BandScroll';
import { FlagBanner } from '@/components/twist/FlagBanner';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { layout, useHeight, useScreen } from '@/components/ui/layout';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { colours, space } from '@/shared/theme/tokens';
import { range } from '@/shared/weaving/lists';
import { placeOnBand } from '@/shared/weaving/session';
import { clothOf, repeatsUntilCardsAreBack } from '@/shared/weaving/stitches';
import { picksPerRepeat } from '@/shared/weaving/turns';
import type { Band, Pack } from '@/shared/weaving/types';
import { useStack } from '../navigation';
import { useAppSelector, useSelectorInFront } from '../storeHooks';
import { useOpenLoom } from '../weave/useOpenLoom';
import { ShareSheet } from './ShareSheet';

interface Props {
  band: Band;
  flagged: Pack[];
  onShowTwist: () => void;
}

export function PreviewView({ band, flagged, onShowTwist }: Props): ReactElement {
  const stack = useStack();
  const openLoom = useOpenLoom(band.id);
  const screen = useScreen();
  const [height, onLayout] = useHeight(screen.height - 300);
  const [tiled, setTiled] = useState(false);
  const [sheet, setSheet] = useState<'share' | 'overwrite' | null>(null);
  const placeUnreadable = useAppSelector(({ library }) => library.unreadable[band.id] === 'weave');
  const session = useSelectorInFront(({ library }) => library.sessions[band.id]);
  const close = (): void => setSheet(null);
  const repeats = tiled ? 3 : 1;
  const picks = picksPerRepeat(band.design);
  const backAfter = repeatsUntilCardsAreBack(band.design);

  return (
    <>
      {flagged.length > 0 && <FlagBanner flagged={flagged} onPress={onShowTwist} />}
      <View onLayout={onLayout} style={layout.fill}>
        <BandScroll
          cloth={clothOf(band.design)}
          picks={picks * repeats}
          width={screen.width}
          height={height}
          ticks={range(0, repeats - 1).map((repeat) => repeat * picks + 1)}
        />
      </View>
      <View style={styles.actions}>
        {backAfter > 1 && (
          <Text preset="caption" colour={colours.quiet}>
            The cards are back at their start after {backAfter} repeats.
          </Text>
        )}
        <Choice
          role="switch"
          title="Show 3 repeats"
          checked={tiled}
          onPress={() => setTiled(!tiled)}
        />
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
            <ShareSheet band={band} onDone={close} />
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
  actions: {
    padding: space.m,
    paddingTop: space.s,
    gap: space.s,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.paper,
  },
});
