import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TARGET } from '@/shared/theme/tokens';
import { clamp } from '@/shared/weaving/lists';
import type { PackStep } from '@/shared/weaving/loom';
import { pickByCard } from '@/shared/words/loomWords';
import { layout, useScreen } from '../ui/layout';
import { Text } from '../ui/Text';
import type { Detail } from './ArrowFace';
import { PackArrow } from './PackArrow';

const GAP = 4;
const READ_OUT_HEIGHT = 44;
// The header, the pick number, a few rows of band, the twist rail and the buttons.
const REST_OF_SCREEN = 376;

function columnsFor(packs: number): number {
  if (packs <= 4) return packs;
  if (packs <= 6) return 3;
  if (packs <= 8) return 4;
  return packs <= 15 ? 5 : 6;
}

interface Props {
  steps: PackStep[];
  onOpen: (packId: string) => void;
}

/** Every arrow in view at once. Its size follows the pack count alone, so no pick ever moves it. */
export function ArrowGrid({ steps, onOpen }: Props): ReactElement {
  const screen = useScreen();
  const { top, bottom } = useSafeAreaInsets();
  const roomy = steps.length <= 2;
  const columns = columnsFor(steps.length);
  const rows = Math.ceil(steps.length / columns);
  const room = screen.height - top - bottom - REST_OF_SCREEN - (roomy ? 0 : READ_OUT_HEIGHT);
  const width = Math.floor((screen.width - 2 * space.m + GAP) / columns - GAP);
  const tallest = roomy ? clamp(room - 100, 164, 184) : Math.min(100, width * 1.2);
  const height = clamp(Math.floor(room / rows - GAP), TARGET, tallest);
  const detail: Detail = roomy ? 'roomy' : height >= 66 ? 'compact' : 'least';
  return (
    <View style={styles.grid}>
      <View style={layout.wrap}>
        {steps.map((step) => (
          <PackArrow
            key={step.pack.id}
            step={step}
            width={width}
            height={height}
            detail={detail}
            onOpen={onOpen}
          />
        ))}
      </View>
      {!roomy && (
        <ScrollView tabIndex={0} style={styles.readOut} contentContainerStyle={styles.words}>
          <Text preset="cell" style={layout.centredText}>
            {pickByCard(steps)}
          </Text>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.m },
  readOut: { flexGrow: 0, height: READ_OUT_HEIGHT },
  words: { flexGrow: 1, justifyContent: 'center' },
});
