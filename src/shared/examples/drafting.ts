import { unusedPackColour, YARN_PRESETS } from '../weaving/colours';
import { modulo, range } from '../weaving/lists';
import { HOLES, otherSlant } from '../weaving/stitches';
import type { Design, Pack, ReverseForMe, Slant } from '../weaving/types';

interface DraftCard {
  /** Holes A to D, each as the digit of an index into the draft's yarns. */
  holes: string;
  slant: Slant;
  pack: string;
}

/** A band as it is written by hand, with no ids. */
export interface Draft {
  name: string;
  /** Names of preset yarns. */
  yarns: string[];
  cards: DraftCard[];
  turnsByPack: Record<string, string>;
  reverseForMe: ReverseForMe;
}

/** Cards of these threadings, S and Z by turns, so that they lie flat. */
export function alternating(pack: string, ...threadings: string[]): DraftCard[] {
  return threadings.map((holes, index) => ({ holes, slant: index % 2 ? 'Z' : 'S', pack }));
}

/** A card for each pack named, threaded one hole on from the last: forward turns draw `/` lines. */
export function diagonal(firstHoles: string, packs: string[]): DraftCard[] {
  return packs.map((pack, cardIndex) => ({
    holes: HOLES.map((_, hole) => firstHoles[modulo(hole - cardIndex, HOLES.length)]).join(''),
    slant: 'S',
    pack,
  }));
}

export function times(count: number, pack: string): string[] {
  return range(1, count).map(() => pack);
}

/** The same cards for the other side of the band. */
export function mirrored(cards: DraftCard[]): DraftCard[] {
  return cards.map((card) => ({ ...card, slant: otherSlant(card.slant) })).reverse();
}

export function aroundCentre(...rightHalf: DraftCard[]): DraftCard[] {
  return [...mirrored(rightHalf), ...rightHalf];
}

/** So many picks forward and as many back, begun part of the way through. */
export function outAndBack(picks: number, begunAt = 0): string {
  const turns = 'F'.repeat(picks) + 'B'.repeat(picks);
  return turns.slice(begunAt) + turns.slice(0, begunAt);
}

/** Two picks a block: `.` keeps holes B and C on the front, and `#` brings up A and D. */
export function doubleFace(blocks: string): string {
  return [...blocks]
    .map((block, at) => ((block === '.') === (at % 2 === 0) ? 'FF' : 'BB'))
    .join('');
}

export function designOf(draft: Draft, newId: () => string): Design {
  const palette = draft.yarns.map((label) => ({
    id: newId(),
    hex: YARN_PRESETS.find(({ name }) => name === label)!.hex,
    label,
  }));
  const packs: Pack[] = [];
  for (const [name, turns] of Object.entries(draft.turnsByPack)) {
    const displayHex = unusedPackColour(packs.map((pack) => pack.displayHex));
    packs.push({ id: newId(), name, displayHex, onSwivels: false, turns });
  }
  const cards = draft.cards.map(({ holes, slant, pack }) => ({
    id: newId(),
    holes: [...holes].map((digit) => palette[Number(digit)].id),
    slant,
    packId: packs.find(({ name }) => name === pack)!.id,
  }));
  return { palette, cards, packs, reverseForMe: draft.reverseForMe };
}
