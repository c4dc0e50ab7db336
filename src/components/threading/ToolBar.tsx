import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space, TARGET } from '@/shared/theme/tokens';
import { SWAP_HINT } from '@/shared/words/threadingWords';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

interface Props {
  onMirror: () => void;
  onSwap: () => void;
  onTools: () => void;
}

export function ToolBar({ onMirror, onSwap, onTools }: Props): ReactElement {
  const tools = [
    { title: 'Mirror', detail: 'left onto right', onPress: onMirror },
    { title: 'Swap B and D', detail: 'for copied charts', hint: SWAP_HINT, onPress: onSwap },
    { title: 'Tools', detail: 'add, fill, thread', onPress: onTools },
  ];
  return (
    <View style={styles.bar}>
      {tools.map(({ title, detail, hint, onPress }) => (
        <Tap
          key={title}
          aria-label={title}
          accessibilityHint={hint ?? detail}
          onPress={onPress}
          style={styles.tool}
        >
          <Text preset="cell" numberOfLines={1}>
            {title}
          </Text>
          <Text preset="small" colour={colours.quiet} numberOfLines={1}>
            {detail}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.m, paddingBottom: space.s },
  tool: {
    ...layout.panel,
    ...layout.centre,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    borderColor: colours.outline,
  },
});
