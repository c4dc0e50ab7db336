import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius } from '@/shared/theme/tokens';
import { clothOf } from '@/shared/weaving/stitches';
import type { Design } from '@/shared/weaving/types';
import { layout } from '../ui/layout';
import { rowHeightOf, Strip } from './Strip';

const SIZE = 72;
const MOST_PICKS = 32;

export function Thumbnail({ design }: { design?: Design }): ReactElement {
  const cell = Math.min(8, SIZE / (design?.cards.length ?? 1));
  const last = Math.min(MOST_PICKS, Math.ceil(SIZE / rowHeightOf(cell)));
  return (
    <View style={styles.frame}>
      {design && <Strip cloth={clothOf(design)} first={1} last={last} continues cell={cell} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...layout.centre,
    width: SIZE,
    height: SIZE,
    overflow: 'hidden',
    borderRadius: radius.cell,
    backgroundColor: colours.sunken,
  },
});
