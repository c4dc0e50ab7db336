import { LIMITS, Refusal } from './limits';
import { inserted, patched } from './lists';
import { newPack, packNamed } from './newPack';
import { cardNumbersOf, packById } from './turns';
import type { Design, Pack } from './types';

export function withoutEmptyPacks(design: Design): Design {
  const used = new Set(design.cards.map((card) => card.packId));
  if (used.size === design.packs.length) return design;
  return { ...design, packs: design.packs.filter((pack) => used.has(pack.id)) };
}

export function assignCard(design: Design, cardIndex: number, packId: string): Design {
  if (design.cards[cardIndex].packId === packId) return design;
  const cards = patched(design.cards, design.cards[cardIndex].id, { packId });
  return withoutEmptyPacks({ ...design, cards });
}

/** A pack and its place in the list, as they were when a card left it. */
export interface FormerPack {
  pack: Pack;
  packIndex: number;
}

/** The card goes back to its former pack, even one that went with it; or else to the first other. */
export function takeCardOut(design: Design, cardIndex: number, former?: FormerPack): Design {
  if (former && design.packs.some(({ id }) => id === former.pack.id)) {
    return assignCard(design, cardIndex, former.pack.id);
  }
  if (former && !packNamed(design.packs, former.pack.name)) {
    const packs = inserted(design.packs, former.packIndex, former.pack);
    return assignCard({ ...design, packs }, cardIndex, former.pack.id);
  }
  const other = design.packs.find(({ id }) => id !== design.cards[cardIndex].packId);
  if (!other) throw new Refusal(`Card ${cardIndex + 1} has no other pack to go to.`);
  return assignCard(design, cardIndex, other.id);
}

/** The new pack takes one card and that card's turning, so the picture stays as it is. */
export function addPack(design: Design, cardIndex: number, id: string): Design {
  if (design.packs.length >= LIMITS.packs.max) {
    throw new Refusal(`A band holds at most ${LIMITS.packs.max} packs.`);
  }
  const source = packById(design, design.cards[cardIndex].packId);
  if (cardNumbersOf(design, source.id).length === 1) {
    throw new Refusal(
      `Card ${cardIndex + 1} already has ${source.name} to itself. Start from another card’s pack chip.`,
    );
  }
  const pack = newPack(design.packs, id, { turns: source.turns, onSwivels: false });
  return assignCard({ ...design, packs: [...design.packs, pack] }, cardIndex, id);
}

export function renamePack(design: Design, packId: string, name: string): Design {
  if (packById(design, packId).name === name) return design;
  if ((packNamed(design.packs, name)?.id ?? packId) !== packId) {
    throw new Refusal('Another pack has this name.');
  }
  return { ...design, packs: patched(design.packs, packId, { name }) };
}

export function deletePack(design: Design, packId: string): Design {
  const packs = design.packs.filter((pack) => pack.id !== packId);
  if (packs.length < LIMITS.packs.min) throw new Refusal('The only pack cannot be deleted.');
  const cards = design.cards.map((card) =>
    card.packId === packId ? { ...card, packId: packs[0].id } : card,
  );
  return { ...design, cards, packs };
}

export function setOnSwivels(design: Design, packId: string, onSwivels: boolean): Design {
  return { ...design, packs: patched(design.packs, packId, { onSwivels }) };
}
