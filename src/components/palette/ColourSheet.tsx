import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { readHex, readName } from '@/shared/input/names';
import { growth, space } from '@/shared/theme/tokens';
import { labelForShade } from '@/shared/weaving/colours';
import { attempt, LIMITS, Refusal } from '@/shared/weaving/limits';
import type { Colour } from '@/shared/weaving/types';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { useScreen } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { useEntry } from '../ui/useEntry';
import { ShadeSteps } from './ShadeSteps';
import { YarnPresets } from './YarnPresets';

interface Props {
  colour: Colour;
  number: number;
  onSave: (colour: Colour) => void;
  /** Absent for a colour that is being added. */
  onRemove?: () => void;
}

export function ColourSheet({ colour, number, onSave, onRemove }: Props): ReactElement {
  const hexEntry = useEntry(colour.hex, readHex);
  const labelEntry = useEntry(colour.label, (typed) => readName(typed, LIMITS.colourLabel));
  const stacked = useScreen().textScale > growth.control;
  const shade = hexEntry.value ?? colour.hex;
  const setShade = (typed: string): void => {
    const hex = attempt(() => readHex(typed));
    const newHex = hex instanceof Refusal ? undefined : hex;
    labelEntry.field.onChangeText(labelForShade(labelEntry.field.value, hexEntry.value, newHex));
    hexEntry.field.onChangeText(typed);
  };
  const save = (): void => {
    const [hex, label] = [hexEntry.submit(), labelEntry.submit()];
    if (hex !== undefined && label !== undefined) onSave({ ...colour, hex, label });
  };
  return (
    <Sheet
      hasFields
      title={onRemove ? `Colour ${number}` : 'New colour'}
      action={<Button kind="primary" title="Save" onPress={save} />}
    >
      <YarnPresets selected={hexEntry.value} onSelect={setShade} />
      <ShadeSteps hex={shade} onSelect={setShade} />
      <View style={[styles.fields, !stacked && styles.sideBySide]}>
        <View style={!stacked && styles.label}>
          <Field label="Label" placeholder="Optional" {...labelEntry.field} />
        </View>
        <View style={!stacked && styles.hex}>
          <Field
            label="Hex"
            autoCapitalize="characters"
            {...hexEntry.field}
            onChangeText={setShade}
          />
        </View>
      </View>
      {onRemove && <Button kind="danger" icon="trash" title="Remove colour" onPress={onRemove} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.m },
  sideBySide: { flexDirection: 'row' },
  label: { flex: 3 },
  hex: { flex: 2 },
});
