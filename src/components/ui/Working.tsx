import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colours } from '@/shared/theme/tokens';
import { layout } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function Working({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <View role="status" style={layout.row}>
      <ActivityIndicator aria-hidden color={colours.ink} />
      <Text preset="note" colour={colours.quiet} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}
