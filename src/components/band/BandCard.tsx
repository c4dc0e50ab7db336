import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import type { Design } from '@/shared/weaving/types';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { Thumbnail } from './Thumbnail';

interface Props {
  design?: Design;
  title: string;
  lines: string[];
  onPress: () => void;
  trailing?: ReactNode;
}

export function BandCard({ design, title, lines, onPress, trailing }: Props): ReactElement {
  return (
    <View style={styles.card}>
      <Tap aria-label={[title, ...lines].join(', ')} onPress={onPress} style={styles.open}>
        <Thumbnail design={design} />
        <View style={layout.fill}>
          <Text preset="heading" numberOfLines={2}>
            {title}
          </Text>
          {lines.map((line, index) => (
            <Text key={index} preset="caption" colour={colours.quiet} numberOfLines={2}>
              {line}
            </Text>
          ))}
        </View>
      </Tap>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.panel, flexDirection: 'row', alignItems: 'center' },
  open: { ...layout.row, flex: 1, gap: space.m, padding: space.m },
});
