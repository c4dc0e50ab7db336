import { useState, type ReactElement } from 'react';
import { PacksSheet } from '@/components/threading/PacksSheet';
import { EntrySheet } from '@/components/ui/EntrySheet';
import { readName } from '@/shared/input/names';
import { editCards, editDesign, removeFromDesign } from '@/shared/store/editActions';
import { newId } from '@/shared/store/ids';
import { LIMITS } from '@/shared/weaving/limits';
import {
  addPack,
  assignCard,
  deletePack,
  renamePack,
  takeCardOut,
  type FormerPack,
} from '@/shared/weaving/packEdits';
import { packById } from '@/shared/weaving/turns';
import type { Band, Pack } from '@/shared/weaving/types';
import { useAppDispatch } from '../storeHooks';

interface Props {
  band: Band;
  /** The card whose chip opened the sheet. */
  cardIndex: number;
}

export function Packs({ band: { id, design }, cardIndex: ownIndex }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const ownPackId = design.cards[ownIndex].packId;
  const [selectedId, setSelectedId] = useState(ownPackId);
  const [renaming, setRenaming] = useState<Pack | null>(null);
  const selected =
    design.packs.find((pack) => pack.id === selectedId) ?? packById(design, ownPackId);

  // The cards tapped since a pack was selected, by id, each with the pack that it left.
  const [tapped, setTapped] = useState<Record<string, FormerPack | undefined>>({});
  const [alreadyIn, setAlreadyIn] = useState<number>();

  const select = (packId: string): void => {
    setSelectedId(packId);
    setTapped({});
    setAlreadyIn(undefined);
  };
  const tapCard = (cardIndex: number): void => {
    const { id: cardId, packId } = design.cards[cardIndex];
    const isIn = packId === selected.id;
    setAlreadyIn(isIn && !(cardId in tapped) ? cardIndex : undefined);
    if (isIn && cardId in tapped) {
      dispatch(editCards(id, (old) => takeCardOut(old, cardIndex, tapped[cardId])));
      return;
    }
    const packIndex = design.packs.findIndex((pack) => pack.id === packId);
    const former = isIn ? undefined : { pack: design.packs[packIndex], packIndex };
    setTapped({ ...tapped, [cardId]: former });
    dispatch(editCards(id, (old) => assignCard(old, cardIndex, selected.id)));
  };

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
      cardIndex={ownIndex}
      selected={selected}
      alreadyIn={alreadyIn}
      onSelect={(pack) => select(pack.id)}
      onNew={() => {
        const packId = newId();
        if (dispatch(editDesign(id, (old) => addPack(old, ownIndex, packId)))) select(packId);
      }}
      onRename={setRenaming}
      onDelete={(pack) => {
        setTapped({});
        dispatch(removeFromDesign(id, (old) => deletePack(old, pack.id), `Deleted ${pack.name}.`));
      }}
      onAssign={tapCard}
    />
  );
}
