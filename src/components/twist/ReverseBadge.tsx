import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

/** The one red thing in the app that is not an error. `text` replaces the word where room is short. */
export function ReverseBadge({ text = 'Reverse' }: { text?: string }): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon name="reverse" size={14} colour={colours.white} weight={2.8} />
      {text !== '' && (
        <Text preset="tag" colour={colours.white}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...layout.row,
    gap: 3,
    minHeight: 24,
    paddingHorizontal: space.s - 1,
    borderRadius: 12,
    backgroundColor: colours.danger,
  },
});
