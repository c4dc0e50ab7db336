import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius } from '@/shared/theme/tokens';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

/** A pack's label on its colour. */
export function PackTag({ label, hex }: { label: string; hex: string }): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: hex }]}>
      <Text preset="tag" colour={colours.white} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { ...layout.centre, width: 40, height: 28, borderRadius: radius.cell },
});
