import isEqual from 'fast-deep-equal';
import { familyOfName } from '../input/copyName';
import type { Band } from '../weaving/types';
import type { WeaveSession } from '../weaving/weaveTypes';
import type { Contents, Entry } from './contents';

/** Equal for bands that a weaver could tell apart only by " copy" in the name, or by their dates. */
function likenessOf({ name, design, warp }: Band, kind: Contents['kind']): string {
  const { palette, cards, packs, reverseForMe } = design;
  const placeIn = (items: { id: string }[], id: string): number =>
    items.findIndex((item) => item.id === id);
  return JSON.stringify([
    familyOfName(name),
    palette.map(({ hex, label }) => [hex.toUpperCase(), label]),
    cards.map(({ holes, slant, packId }) => [
      holes.map((id) => placeIn(palette, id)),
      slant,
      placeIn(packs, packId),
    ]),
    packs.map((pack) => [pack.name, pack.displayHex, pack.onSwivels, pack.turns]),
    reverseForMe,
    // A draft has no warp slip to differ by.
    kind === 'draft' ? null : Object.entries(warp).sort(),
  ]);
}

function isSameWeave(one?: WeaveSession, other?: WeaveSession): boolean {
  if (!one || !other) return one === other;
  return one.currentPick === other.currentPick && isEqual(one.history, other.history);
}

type Match = (given: Entry, held: Entry) => boolean;

const sameName: Match = (given, held) => given.band.name === held.band.name;
const sameWeave: Match = (given, held) => isSameWeave(given.weave, held.weave);
const noWeave: Match = (given) => !given.weave;

// The closest first, so that a loose match never takes a band that another entry needs.
const MATCHES = [[sameName, sameWeave], [sameWeave], [sameName, noWeave], [noWeave]];

/** The entries that the phone lacks. A held band stands for one entry, as a library may have twins. */
export function newEntries({ kind, entries }: Contents, held: Entry[]): Entry[] {
  const unclaimed = new Map<string, Set<Entry>>();
  for (const entry of held) {
    const likeness = likenessOf(entry.band, kind);
    unclaimed.set(likeness, (unclaimed.get(likeness) ?? new Set<Entry>()).add(entry));
  }
  let lacking = entries.map((given) => ({
    given,
    alike: unclaimed.get(likenessOf(given.band, kind)),
  }));
  for (const tests of MATCHES) {
    lacking = lacking.filter(({ given, alike }) => {
      for (const entry of alike ?? []) {
        if (tests.every((matches) => matches(given, entry))) return !alike!.delete(entry);
      }
      return true;
    });
  }
  return lacking.map(({ given }) => given);
}
