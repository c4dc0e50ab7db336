import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOn } from '@/shared/drawing/shades';
import { colours, TARGET } from '@/shared/theme/tokens';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

export function YarnDot({ hex, mark }: { hex: string; mark?: string }): ReactElement {
  return (
    <View style={[styles.dot, { backgroundColor: hex }]}>
      {mark !== undefined && (
        <Text preset="tag" colour={inkOn(hex)}>
          {mark}
        </Text>
      )}
    </View>
  );
}

interface Props {
  hex: string;
  name: string;
  mark?: string;
  selected: boolean;
  onPress: () => void;
}

export function Swatch({ hex, name, mark, selected, onPress }: Props): ReactElement {
  return (
    <Tap
      role="radio"
      aria-label={name}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.swatch, selected && styles.selected]}
    >
      <YarnDot hex={hex} mark={mark} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  swatch: {
    ...layout.centre,
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    borderWidth: 2.5,
    borderColor: 'transparent',
  },
  selected: { borderColor: colours.ink },
  dot: {
    ...layout.centre,
    width: 34,
    height: 34,
    borderRadius: 17,
    borderWidth: 1,
    borderColor: colours.outline,
  },
});
