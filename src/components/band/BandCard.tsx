import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitCopyName } from '@/shared/input/copyName';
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

/** A copy's name is cut before its ending, which is all that tells it from the original. */
function Title({ title }: { title: string }): ReactElement {
  const [stem, ending] = splitCopyName(title);
  return (
    <View style={styles.title}>
      <Text preset="heading" numberOfLines={ending ? 1 : 2} style={styles.stem}>
        {stem}
      </Text>
      {!!ending && <Text preset="heading">{ending}</Text>}
    </View>
  );
}

export function BandCard({ design, title, lines, onPress, trailing }: Props): ReactElement {
  return (
    <View style={styles.card}>
      <Tap aria-label={[title, ...lines].join(', ')} onPress={onPress} style={styles.open}>
        <Thumbnail design={design} />
        <View style={layout.fill}>
          <Title title={title} />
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
  title: { flexDirection: 'row' },
  stem: { flexShrink: 1 },
  open: { ...layout.row, flex: 1, gap: space.m, padding: space.m },
});
