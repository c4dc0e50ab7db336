import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space, TARGET } from '@/shared/theme/tokens';
import { IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const WAYS = { card: ['left', 'right'], pick: ['up', 'down'] } as const;

interface Props {
  noun: 'card' | 'pick';
  selected: number;
  count: number;
  /** Later picks lie higher. */
  upward?: boolean;
  /** Makes the label a button that shows the count and changes it. */
  onCount?: () => void;
  onInsert?: () => void;
  onDelete: () => void;
  onMove: (from: number, to: number) => void;
  /** The Add button. */
  children: ReactNode;
}

/** Acts on the selected card or pick. */
export function OrderBar(props: Props): ReactElement {
  const { noun, selected, count, upward, onCount, onInsert, onDelete, onMove, children } = props;
  const item = `${noun} ${selected + 1}`;
  return (
    <View style={styles.bar}>
      {children}
      {onCount ? (
        <Tap aria-label={`Picks in the repeat, ${count}`} onPress={onCount} style={styles.count}>
          <Text preset="tag" numberOfLines={1}>{`Pick ${selected + 1}`}</Text>
          <Text preset="tag" numberOfLines={1}>{`of ${count}\u00A0›`}</Text>
        </Tap>
      ) : (
        <Text preset="tag" colour={colours.quiet} style={styles.item}>
          {item}
        </Text>
      )}
      {onInsert && (
        <IconButton icon="insert" name={`Insert ${noun}, a copy of ${item}`} onPress={onInsert} />
      )}
      {WAYS[noun].map((way, second) => {
        const to = selected + (second ? 1 : -1) * (upward ? -1 : 1);
        return (
          <IconButton
            key={way}
            icon={way}
            name={`Move ${item} ${way}`}
            disabled={to < 0 || to >= count}
            onPress={() => onMove(selected, to)}
          />
        );
      })}
      <IconButton icon="trash" name={`Delete ${item}`} onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...layout.row, gap: 0, paddingVertical: space.xs, paddingLeft: space.m },
  count: { ...layout.centre, flex: 1, minWidth: TARGET, minHeight: TARGET },
  item: { flex: 1, textAlign: 'right', textTransform: 'capitalize', paddingHorizontal: space.xs },
});
