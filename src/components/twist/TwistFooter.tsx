import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { colours, growth, space, TARGET } from '@/shared/theme/tokens';
import { flaggedPacks, packTwist } from '@/shared/weaving/twist';
import type { Pack } from '@/shared/weaving/types';
import { counted } from '@/shared/words/counts';
import { twistStatus } from '@/shared/words/editorTwist';
import { Button } from '../ui/Button';
import { layout, useScreen } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { useScrollWindow, type Focus } from '../ui/useScrollWindow';
import { useStableCallback } from '../ui/useStableCallback';
import { TwistRow } from './TwistRow';

const ROW_HEIGHT = 56;

interface Props {
  packs: Pack[];
  limit: number;
  totalPicks: number | null;
  /** Rows to show. Half a row more than fits says that the list scrolls. */
  rows: number;
  focus?: Focus;
  canBalanceAll: boolean;
  onFocus: (index: number) => void;
  onOpen: (packId: string) => void;
  onBalance: (packId: string) => void;
  onBalanceAll: () => void;
}

export function TwistFooter(props: Props): ReactElement {
  const { packs, limit, totalPicks, rows, focus, canBalanceAll, onFocus, onBalanceAll } = props;
  const onOpen = useStableCallback(props.onOpen);
  const onBalance = useStableCallback(props.onBalance);
  const size = Math.round(ROW_HEIGHT * Math.min(useScreen().textScale, growth.grid));
  const viewport = Math.min(packs.length, rows) * size;
  const scroller = useRef<ScrollViewInstance>(null);
  const list = useScrollWindow(scroller, {
    count: packs.length,
    size,
    viewport,
    overscan: 1,
    focus,
  });

  const flagged = flaggedPacks(packs, limit).map((pack) => packs.indexOf(pack));
  const showNextFlagged = (): void =>
    onFocus(flagged.find((index) => index > (focus?.index ?? -1)) ?? flagged[0]);

  return (
    <View style={styles.footer}>
      <View style={styles.head}>
        {flagged.length > 0 && packs.length > rows ? (
          <Tap
            accessibilityHint="Shows the next one"
            onPress={showNextFlagged}
            style={styles.title}
          >
            <Text preset="tag" colour={colours.danger}>
              {counted(flagged.length, 'pack')} of {packs.length} to reverse ›
            </Text>
          </Tap>
        ) : (
          <View style={styles.title}>
            <Text preset="tag" colour={colours.quiet}>
              Twist after one repeat
            </Text>
          </View>
        )}
        <Button
          kind="plain"
          title="Balance all packs"
          disabled={!canBalanceAll}
          onPress={onBalanceAll}
        />
      </View>
      <ScrollView
        ref={scroller}
        style={{ flexGrow: 0, height: viewport }}
        contentContainerStyle={{ height: packs.length * size }}
        {...list.scrollProps}
      >
        {list.mounted.map((index) => {
          const pack = packs[index];
          const twist = packTwist(pack, limit);
          return (
            <TwistRow
              key={list.keyOf(index)}
              packId={pack.id}
              name={pack.name}
              hex={pack.displayHex}
              net={twist.net}
              {...twistStatus(twist, totalPicks)}
              top={index * size}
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
