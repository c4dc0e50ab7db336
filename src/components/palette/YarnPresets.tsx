import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { YARN_PRESETS } from '@/shared/weaving/colours';
import { Swatch } from './Swatch';

interface Props {
  selected?: string;
  onSelect: (hex: string) => void;
}

export function YarnPresets({ selected, onSelect }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Presets" style={styles.presets}>
      {YARN_PRESETS.map(({ hex, name }) => (
        <View key={hex} style={styles.preset}>
          <Swatch hex={hex} name={name} selected={hex === selected} onPress={() => onSelect(hex)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap' },
  preset: { width: '20%', alignItems: 'center' },
});
