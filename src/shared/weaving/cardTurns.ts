import { LIMITS, Refusal } from './limits';
import { isNamedByWeaver, newPack, type Turning } from './newPack';
import { isInRun, type Block, type Run } from './runs';
import type { Design, Pack, Turn } from './types';

export function withRunSet(turns: string, { first, last }: Run, turn: Turn): string {
  return turns.slice(0, first) + turn.repeat(last - first + 1) + turns.slice(last + 1);
}

function packTurning(packs: Pack[], { turns, onSwivels }: Turning): Pack | undefined {
  return packs.find((pack) => pack.turns === turns && pack.onSwivels === onSwivels);
}

/** The fewest packs for these turnings, after any that are there already, and each one's pack. */
export function packsFor(
  turnings: Turning[],
  newId: () => string,
  existing: Pack[] = [],
): { packs: Pack[]; packIds: string[] } {
  const packs = [...existing];
  const packIds = turnings.map((turning) => {
    const alike = packTurning(packs, turning);
    if (!alike) packs.push(newPack(packs, newId(), turning));
    return (alike ?? packs[packs.length - 1]).id;
  });
  if (packs.length > LIMITS.packs.max) {
    throw new Refusal(
      `That needs ${packs.length} packs, one for each way that cards turn. ` +
        `A band holds at most ${LIMITS.packs.max}.`,
    );
  }
  return { packs, packIds };
}

/**
 * Gives some cards another turning, by index. Each joins the pack that now turns as it does, or a
 * new one. A pack whose cards all change alike goes with them, name and reversals included; it
 * gives way to one that already turns so, unless the weaver has named it.
 */
function turnCards(
  design: Design,
  turningAt: (cardIndex: number, own: Pack) => Turning,
  newId: () => string,
): Design {
  const byId = new Map(design.packs.map((pack) => [pack.id, pack]));
  const wanted = design.cards.map((card, at) => turningAt(at, byId.get(card.packId)!));
  const wantedIn = ({ id }: Pack): Turning[] =>
    wanted.filter((_, at) => design.cards[at].packId === id);

  const unchanged = design.packs.filter((pack) =>
    wantedIn(pack).some((turning) => packTurning([pack], turning)),
  );
  const carried = design.packs
    .filter((pack) => !unchanged.includes(pack))
    .map((pack) => {
      const [{ turns, onSwivels }] = wantedIn(pack);
      return { ...pack, turns, onSwivels };
    });
  const kept = [...unchanged, ...carried.filter(isNamedByWeaver)];
  for (const pack of carried) if (!packTurning(kept, pack)) kept.push(pack);

  const inOrder = design.packs.flatMap(({ id }) => kept.filter((pack) => pack.id === id));
  const { packs, packIds } = packsFor(wanted, newId, inOrder);
  const cards = design.cards.map((card, at) => {
    const stays = packTurning(
      kept.filter(({ id }) => id === card.packId),
      wanted[at],
    );
    return stays ? card : { ...card, packId: packIds[at] };
  });
  const moved = cards.some((card, at) => card !== design.cards[at]);
  return { ...design, packs, cards: moved ? cards : design.cards };
}

/** Sets every turn in a block, and lets the packs make themselves. */
export function setTurns(design: Design, block: Block, turn: Turn, newId: () => string): Design {
  return turnCards(
    design,
    (cardIndex, own) =>
      isInRun(cardIndex, block.cards)
        ? { turns: withRunSet(own.turns, block.picks, turn), onSwivels: own.onSwivels }
        : own,
    newId,
  );
}
