import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BandSample } from '@/components/band/BandSample';
import { useScreen } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { designOf, type Draft } from '@/shared/examples/drafting';
import { EXAMPLES } from '@/shared/examples/examples';
import { newId } from '@/shared/store/ids';
import { colours, space } from '@/shared/theme/tokens';

const ACROSS = 3;

interface Props {
  onChoose: (example: Draft) => void;
  onCancel: () => void;
}

export function ExampleSheet({ onChoose, onCancel }: Props): ReactElement {
  const [designs] = useState(() => EXAMPLES.map((example) => designOf(example, newId)));
  const width = Math.floor((useScreen().width - (ACROSS + 1) * space.l) / ACROSS);
  return (
    <Sheet title="Examples" onCancel={onCancel}>
      <Text preset="caption" colour={colours.quiet}>
        Choose one to recolour, change or weave.
      </Text>
      <View style={styles.samples}>
        {EXAMPLES.map((example, index) => (
          <BandSample
            key={example.name}
            name={example.name}
            design={designs[index]}
            width={width}
            onPress={() => onChoose(example)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  samples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.l,
  },
});
