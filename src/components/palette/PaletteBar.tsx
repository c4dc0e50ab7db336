import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { colours, space, TARGET } from '@/shared/theme/tokens';
import type { Colour } from '@/shared/weaving/types';
import { colourName } from '@/shared/words/counts';
import { IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { Swatch } from './Swatch';

interface Props {
  palette: Colour[];
  selected: Colour;
  onSelect: (colour: Colour) => void;
  onEdit: () => void;
  onAdd: () => void;
}

export function PaletteBar({ palette, selected, onSelect, onEdit, onAdd }: Props): ReactElement {
  const scroller = useRef<ScrollViewInstance>(null);
  const index = palette.indexOf(selected);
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
          {palette.map((colour, at) => (
            <Swatch
              key={colour.id}
              hex={colour.hex}
              name={colourName(colour, at + 1)}
              number={at + 1}
              selected={colour === selected}
              onPress={() => onSelect(colour)}
            />
          ))}
        </View>
      </ScrollView>
      <IconButton icon="edit" name="Edit colour" onPress={onEdit} />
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
