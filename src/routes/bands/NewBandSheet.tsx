import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Swatch } from '@/components/palette/Swatch';
import { YarnPresets } from '@/components/palette/YarnPresets';
import { Button, IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useEntry } from '@/components/ui/useEntry';
import type { Draft } from '@/shared/examples/drafting';
import { readName } from '@/shared/input/names';
import { readNumber } from '@/shared/input/numbers';
import { colours } from '@/shared/theme/tokens';
import { unusedYarn, YARN_PRESETS } from '@/shared/weaving/colours';
import { LIMITS } from '@/shared/weaving/limits';
import { removed, replaced } from '@/shared/weaving/lists';
import { ExampleSheet } from './ExampleSheet';

const { min, max } = LIMITS.startingColours;

interface Props {
  onCreate: (name: string, cards: number, hexes: string[]) => void;
  /** With the name, if one was typed. */
  onExample: (example: Draft, name?: string) => void;
}

export function NewBandSheet({ onCreate, onExample }: Props): ReactElement {
  const nameEntry = useEntry('', (typed) => readName(typed, LIMITS.bandName));
  const cardsEntry = useEntry('12', (typed) => readNumber(typed, { ...LIMITS.cards, whole: true }));
  const [hexes, setHexes] = useState(YARN_PRESETS.slice(0, min).map(({ hex }) => hex));
  const [chosen, setChosen] = useState(0);
  const [browsing, setBrowsing] = useState(false);
  const selected = Math.min(chosen, hexes.length - 1);

  const create = (): void => {
    const [name, cards] = [nameEntry.submit(), cardsEntry.submit()];
    if (name !== undefined && cards !== undefined) onCreate(name, cards, hexes);
  };
  const addColour = (): void => {
    setHexes([...hexes, unusedYarn(hexes)]);
    setChosen(hexes.length);
  };

  if (browsing) {
    return (
      <ExampleSheet
        onChoose={(example) => onExample(example, nameEntry.value)}
        onCancel={() => setBrowsing(false)}
      />
    );
  }
  return (
    <Sheet
      hasFields
      title="New band"
      action={<Button kind="primary" title="Create" onPress={create} />}
    >
      <Button icon="band" title="Start from an example" onPress={() => setBrowsing(true)} />
      <Field label="Name" {...nameEntry.field} />
      <Field label="Cards" inputMode="numeric" selectTextOnFocus {...cardsEntry.field} />
      <Text preset="label">Starting colours</Text>
      <View style={layout.wrap}>
        <View role="radiogroup" style={[layout.wrap, layout.fill]}>
          {hexes.map((hex, index) => (
            <Swatch
              key={index}
              hex={hex}
              name={`Colour ${index + 1}`}
              mark={`${index + 1}`}
              selected={index === selected}
              onPress={() => setChosen(index)}
            />
          ))}
        </View>
        <IconButton
          icon="trash"
          name="Remove colour"
          disabled={hexes.length <= min}
          onPress={() => setHexes(removed(hexes, selected))}
        />
        <IconButton
          icon="plus"
          name="Add colour"
          disabled={hexes.length >= max}
          onPress={addColour}
        />
      </View>
      <Text preset="caption" colour={colours.quiet}>
        Choose a yarn for colour {selected + 1}. Start with {min} to {max}; add more later.
      </Text>
      <YarnPresets
        selected={hexes[selected]}
        onSelect={(hex) => setHexes(replaced(hexes, selected, hex))}
      />
    </Sheet>
  );
}
