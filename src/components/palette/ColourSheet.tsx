import type { ReactElement } from 'react';
import { View } from 'react-native';
import { readHex, readName } from '@/shared/input/names';
import { LIMITS } from '@/shared/weaving/limits';
import type { Colour } from '@/shared/weaving/types';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { useEntry } from '../ui/useEntry';
import { YarnDot } from './Swatch';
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
      <YarnPresets selected={hexEntry.value} onSelect={hexEntry.field.onChangeText} />
      <View style={[layout.row, { alignItems: 'flex-start' }]}>
        <View style={layout.fill}>
          <Field label="Hex" autoCapitalize="characters" {...hexEntry.field} />
        </View>
        <View style={{ marginTop: 31 }}>
          <YarnDot hex={hexEntry.value ?? colour.hex} number={number} />
        </View>
      </View>
      <Field label="Label" placeholder="Optional, such as Blue wool" {...labelEntry.field} />
      {onRemove && <Button kind="danger" icon="trash" title="Remove colour" onPress={onRemove} />}
    </Sheet>
  );
}
