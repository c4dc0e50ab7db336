import { useState, type ReactElement } from 'react';
import { ColourSheet } from '@/components/palette/ColourSheet';
import { PaletteBar } from '@/components/palette/PaletteBar';
import { Overlay } from '@/components/ui/Overlay';
import { editDesign, removeFromDesign } from '@/shared/store/editActions';
import { newId } from '@/shared/store/ids';
import { presetName, unusedYarn } from '@/shared/weaving/colours';
import { putColour, removeColour, withRoomForColour } from '@/shared/weaving/paletteEdits';
import type { Band, Colour } from '@/shared/weaving/types';
import { useAppDispatch } from '../storeHooks';

interface Props {
  band: Band;
  selectedId: string;
  onSelect: (colourId: string) => void;
}

export function Palette({ band, selectedId, onSelect }: Props): ReactElement {
  const { palette } = band.design;
  const dispatch = useAppDispatch();
  const [editing, setEditing] = useState<Colour | null>(null);
  const known = editing !== null && palette.includes(editing);

  const add = (): void => {
    if (!dispatch(editDesign(band.id, withRoomForColour))) return;
    const hex = unusedYarn(palette.map((colour) => colour.hex));
    setEditing({ id: newId(), hex, label: presetName(hex) });
  };
  const save = (colour: Colour): void => {
    if (dispatch(editDesign(band.id, (old) => putColour(old, colour)))) setEditing(null);
    onSelect(colour.id);
  };
  const remove = (colour: Colour): void => {
    const text = `Removed colour ${palette.indexOf(colour) + 1}.`;
    if (dispatch(removeFromDesign(band.id, (old) => removeColour(old, colour.id), text)))
      setEditing(null);
  };

  return (
    <>
      <PaletteBar
        palette={palette}
        selectedId={selectedId}
        onSelect={onSelect}
        onEdit={() => setEditing(palette.find(({ id }) => id === selectedId) ?? null)}
        onAdd={add}
      />
      {editing && (
        <Overlay onClose={() => setEditing(null)}>
          <ColourSheet
            colour={editing}
            number={1 + (known ? palette.indexOf(editing) : palette.length)}
            onSave={save}
            onRemove={known ? () => remove(editing) : undefined}
          />
        </Overlay>
      )}
    </>
  );
}
