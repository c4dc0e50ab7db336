import { useState, type ReactElement } from 'react';
import { PacksSheet } from '@/components/threading/PacksSheet';
import { EntrySheet } from '@/components/ui/EntrySheet';
import { readName } from '@/shared/input/names';
import { editCards, editDesign, removeFromDesign } from '@/shared/store/editActions';
import { newId } from '@/shared/store/ids';
import { LIMITS } from '@/shared/weaving/limits';
import { addPack, assignCard, deletePack, renamePack } from '@/shared/weaving/packEdits';
import { packById } from '@/shared/weaving/turns';
import type { Band, Pack } from '@/shared/weaving/types';
import { useAppDispatch } from '../storeHooks';

export function Packs({ band: { id, design }, card }: { band: Band; card: number }): ReactElement {
  const dispatch = useAppDispatch();
  const ownPackId = design.cards[card].packId;
  const [selectedId, setSelectedId] = useState(ownPackId);
  const [renaming, setRenaming] = useState<Pack | null>(null);
  const selected =
    design.packs.find((pack) => pack.id === selectedId) ?? packById(design, ownPackId);

  if (renaming) {
    return (
      <EntrySheet
        title={`Rename ${renaming.name}`}
        label="Pack name"
        initial={renaming.name}
        read={(typed) => renamePack(design, renaming.id, readName(typed, LIMITS.packName))}
        confirm="Save"
        onConfirm={(renamed) => {
          dispatch(editDesign(id, () => renamed));
          setRenaming(null);
        }}
        onCancel={() => setRenaming(null)}
      />
    );
  }
  return (
    <PacksSheet
      design={design}
      card={card}
      selected={selected}
      onSelect={(pack) => setSelectedId(pack.id)}
      onNew={() => {
        const packId = newId();
        if (dispatch(editDesign(id, (old) => addPack(old, card, packId)))) setSelectedId(packId);
      }}
      onRename={setRenaming}
      onDelete={(pack) =>
        dispatch(removeFromDesign(id, (old) => deletePack(old, pack.id), `Deleted ${pack.name}.`))
      }
      onAssign={(at) => dispatch(editCards(id, (old) => assignCard(old, at, selected.id)))}
    />
  );
}
