import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { colours, growth, space, TARGET } from '@/shared/theme/tokens';
import { packsToBalance, packsTwistedByBalancing } from '@/shared/weaving/balance';
import { type Forecast } from '@/shared/weaving/forecast';
import { clamp } from '@/shared/weaving/lists';
import type { Design } from '@/shared/weaving/types';
import { footerHeading, twistStatus } from '@/shared/words/editorTwist';
import { Button } from '../ui/Button';
import { layout, useScreen } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { useScrollWindow, type Focus } from '../ui/useScrollWindow';
import { useStableCallback } from '../ui/useStableCallback';
import { TONE_INKS } from './tones';
import { TwistRow } from './TwistRow';

const ROW = { figures: 26, line: 15 };
// Of the room. Two packs get more, so that neither has to be scrolled to.
const SHARE = { some: 0.18, pair: 0.33 };

interface Props {
  design: Design;
  forecast: Forecast;
  /** A weave can hold twist that the design does not. */
  onLoom: boolean;
  /** The height that the footer shares with the table. */
  room: number;
  /** A notice is taking some of it. */
  crowded: boolean;
  focus: Focus;
  onFocus: (packIndex: number) => void;
  onOpen: (packId: string) => void;
  onBalance: (packId: string) => void;
  onBalanceAll: () => void;
}

export function TwistFooter(props: Props): ReactElement {
  const { design, forecast, onLoom, room, crowded, focus, onFocus, onBalanceAll } = props;
  const { packs, passing, planned } = forecast;
  const onOpen = useStableCallback(props.onOpen);
  const onBalance = useStableCallback(props.onBalance);
  const scale = clamp(useScreen().textScale, 1, growth.grid);
  // The longest status takes two lines on the narrowest phone, and three in large text.
  const size = Math.round((ROW.figures + (scale > 1 ? 3 : 2) * ROW.line) * scale);
  const share = packs.length === 2 && !crowded ? SHARE.pair : SHARE.some;
  const rows = clamp(Math.floor((room * share) / size), 1, packs.length);
  const viewport = rows * size;
  const scroller = useRef<ScrollViewInstance>(null);
  const list = useScrollWindow(scroller, {
    count: packs.length,
    size,
    viewport,
    overscan: 1,
    focus,
  });

  const stops = (passing.length > 0 ? passing : packs).map((pack) => packs.indexOf(pack));
  const showNext = (): void => onFocus(stops.find((index) => index > focus.index) ?? stops[0]);
  const steps = rows < packs.length;
  const { tone, text } = footerHeading(forecast);
  const heading = (
    <Text preset="tag" colour={TONE_INKS[tone]}>
      {steps ? `${text}\u00A0›` : text}
    </Text>
  );

  return (
    <View style={styles.footer}>
      <View style={styles.head}>
        {steps ? (
          <Tap accessibilityHint="Shows the next one" onPress={showNext} style={styles.title}>
            {heading}
          </Tap>
        ) : (
          <View style={styles.title}>{heading}</View>
        )}
        <Button
          kind={passing.length > 0 ? 'outlined' : 'plain'}
          title="Balance all packs"
          disabled={
            !onLoom && !planned && passing.length === 0 && packsToBalance(design).length === 0
          }
          onPress={onBalanceAll}
        />
      </View>
      <ScrollView
        ref={scroller}
        snapToInterval={size}
        persistentScrollbar
        style={{ flexGrow: 0, height: viewport }}
        contentContainerStyle={{ height: packs.length * size }}
        {...list.scrollProps}
      >
        {list.mounted.map((packIndex) => {
          const { pack, net } = packs[packIndex];
          return (
            <TwistRow
              key={list.keyOf(packIndex)}
              packId={pack.id}
              name={pack.name}
              hex={pack.displayHex}
              net={net}
              {...twistStatus(forecast, packIndex)}
              harmful={net !== 0 && packsTwistedByBalancing(design, pack) > 0}
              top={packIndex * size}
              height={size}
              onOpen={onOpen}
              onBalance={onBalance}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colours.paper, borderTopWidth: 1, borderColor: colours.outline },
  head: { ...layout.row, paddingLeft: space.m, paddingRight: space.xs },
  title: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
});
