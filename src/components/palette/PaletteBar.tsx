import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { colours, space, TARGET } from '@/shared/theme/tokens';
import { EMPTY_HOLE } from '@/shared/weaving/stitches';
import type { Colour } from '@/shared/weaving/types';
import { yarnOf } from '@/shared/words/yarns';
import { IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { Swatch } from './Swatch';

interface Props {
  palette: Colour[];
  /** A colour's id, or the empty hole. */
  selectedId: string;
  onSelect: (colourId: string) => void;
  onEdit: () => void;
  onAdd: () => void;
}

export function PaletteBar({ palette, selectedId, onSelect, onEdit, onAdd }: Props): ReactElement {
  const scroller = useRef<ScrollViewInstance>(null);
  const ids = [...palette.map(({ id }) => id), EMPTY_HOLE];
  const index = ids.indexOf(selectedId);
  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scroller}
        horizontal
        onContentSizeChange={() =>
          scroller.current?.scrollTo({ x: Math.max(0, index - 2) * TARGET, animated: false })
        }
      >
        <View role="radiogroup" aria-label="Palette" style={styles.swatches}>
          {ids.map((id) => {
            const { hex, name, mark } = yarnOf(palette, id);
            return (
              <Swatch
                key={id}
                hex={hex}
                name={name}
                mark={mark}
                selected={id === selectedId}
                onPress={() => onSelect(id)}
              />
            );
          })}
        </View>
      </ScrollView>
      <IconButton
        icon="edit"
        name="Edit colour"
        disabled={selectedId === EMPTY_HOLE}
        onPress={onEdit}
      />
      <IconButton icon="plus" name="Add colour" onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...layout.row,
    gap: 0,
    padding: space.s,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.paper,
  },
  swatches: { flexDirection: 'row' },
});
