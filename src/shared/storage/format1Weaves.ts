import { keptAs } from '../failures/failureLog';
import { indexAtPick } from '../weaving/lists';
import { twinsOfNewCards, withTwins } from '../weaving/newCards';
import { lastWovenOf, totalPicksOf } from '../weaving/session';
import type { Band } from '../weaving/types';
import { picksForLength } from '../weaving/warp';
import type { Mark, Stretch, WeaveHistory, WeaveSession } from '../weaving/weaveTypes';
import { readBand } from './bandRows';
import type { Database } from './database';
import { writeSession } from './sessionRows';
import { parseSession, storedSession } from './storedSession';

interface OldStretch {
  from: number;
  packs: { id: string; turns: string }[];
  packIdByCard: Record<string, string>;
}

type OldMark = { pick: number; packId: string } & (
  { kind: 'reversal' } | { kind: 'untwist'; zeroByCard: Record<string, number> }
);

interface OldHistory {
  stretches: OldStretch[];
  marks: OldMark[];
  threading: string;
  extension: { slipPicks: number; to: number } | null;
}

interface OldRow {
  band_id: string;
  current_pick: number;
  total_picks: number | null;
  updated_at: string;
  history: string;
}

/** The history with any edit that the loom had not yet seen, applied as format 1 would have. */
function upToDate(old: OldHistory, { design: { cards, packs } }: Band, pick: number): OldHistory {
  const last = old.stretches[old.stretches.length - 1];
  const same =
    last.packs.length === packs.length &&
    packs.every(
      ({ id, turns }, at) => last.packs[at].id === id && last.packs[at].turns === turns,
    ) &&
    cards.every(({ id, packId }) => last.packIdByCard[id] === packId);
  if (same) return old;
  const packIdByCard = Object.fromEntries(cards.map(({ id, packId }) => [id, packId]));
  const woven = old.stretches
    .filter(({ from }) => from < pick)
    .map(({ packIdByCard: known, ...rest }) => ({
      ...rest,
      packIdByCard: withTwins(known, twinsOfNewCards(cards, known)),
    }));
  const twins = twinsOfNewCards(cards, last.packIdByCard);
  return {
    ...old,
    stretches: [...woven, { from: pick, packs, packIdByCard }],
    marks: old.marks.map((mark) =>
      mark.kind === 'untwist' ? { ...mark, zeroByCard: withTwins(mark.zeroByCard, twins) } : mark,
    ),
  };
}

/**
 * Format 1 kept a reversal on its pack, and always had pick 1 on row 1. Each reversal now goes to the
 * cards that its pack had. Where a pack's cards would bring another direction into a stretch than
 * the pack had there, one more reversal puts that right, so every arrow stays as it was.
 */
function byCard(old: OldHistory, cardIds: string[]): { stretches: Stretch[]; marks: Mark[] } {
  const cardsOf = ({ packIdByCard }: OldStretch, packId: string): string[] =>
    cardIds.filter((id) => packIdByCard[id] === packId);
  const reversedBefore = (packId: string, pick: number): boolean =>
    old.marks.filter(
      (mark) => mark.kind === 'reversal' && mark.packId === packId && mark.pick < pick,
    ).length %
      2 ===
    1;

  const corrections: Mark[] = [];
  const stretches = old.stretches.map((stretch, index): Stretch => {
    const { from } = stretch;
    const before = old.stretches[index - 1]?.packIdByCard;
    const packs: Stretch['packs'] = {};
    for (const { id, turns } of stretch.packs) {
      const cards = cardsOf(stretch, id);
      if (cards.length === 0) continue;
      const leadCardId = cards.find((cardId) => before?.[cardId] === id) ?? cards[0];
      packs[id] = { turns, leadCardId };
      if (before && reversedBefore(before[leadCardId], from) !== reversedBefore(id, from)) {
        corrections.push({ kind: 'reversal', pick: from, cardIds: cards });
      }
    }
    const packIdByCard = Object.fromEntries(cardIds.map((id) => [id, stretch.packIdByCard[id]]));
    return { from, position: from - 1, packs, packIdByCard, plan: null };
  });

  const marks = old.marks.flatMap(({ pick, ...mark }): Mark[] => {
    if (mark.kind === 'untwist') return [{ kind: 'untwist', pick, zeroByCard: mark.zeroByCard }];
    const cards = cardsOf(old.stretches[indexAtPick(old.stretches, pick)], mark.packId);
    return cards.length > 0 ? [{ kind: 'reversal', pick, cardIds: cards }] : [];
  });
  return { stretches, marks: [...corrections, ...marks] };
}

/** Format 1 kept extra repeats after a new length had ended them. The stored total tells. */
function extensionOf(
  { extension }: OldHistory,
  row: OldRow,
  { warp }: Band,
): WeaveHistory['extension'] {
  const slipPicks = picksForLength(warp);
  if (!extension || slipPicks === null || slipPicks < extension.slipPicks) return null;
  const ended = slipPicks > extension.slipPicks && (row.total_picks ?? 0) < extension.to;
  return ended ? null : { picks: extension.to, lengthCm: warp.lengthCm! };
}

function upgraded(row: OldRow, band: Band): WeaveSession {
  const { design } = band;
  const stored: OldHistory = JSON.parse(row.history);
  const old = upToDate(stored, band, row.current_pick);
  const session: WeaveSession = {
    bandId: band.id,
    currentPick: row.current_pick,
    totalPicks: row.total_picks,
    unweaving: false,
    view: null,
    history: {
      ...byCard(
        old,
        design.cards.map(({ id }) => id),
      ),
      extension: extensionOf(old, row, band),
    },
    lastWoven: null,
    updatedAt: row.updated_at,
  };
  const unchanged =
    old === stored &&
    old.threading === design.cards.map(({ holes, slant }) => holes.join('') + slant).join() &&
    totalPicksOf(band, session) === row.total_picks;
  const lastWoven = unchanged ? lastWovenOf(band) : null;
  return parseSession(storedSession({ ...session, lastWoven }));
}

/** Null unless the band has a weave that is still in format 1. Throws if that is not whole. */
export async function readFormat1Weave(
  database: Database,
  band: Band,
): Promise<WeaveSession | null> {
  const [row] = await database.getAllAsync<OldRow>(
    "SELECT * FROM sessions WHERE band_id = ? AND history ->> 'threading' IS NOT NULL",
    [band.id],
  );
  return row ? upgraded(row, band) : null;
}

/** A weave that cannot be read is left as it is, and the others go ahead. */
export async function upgradeFormat1Weaves(database: Database): Promise<void> {
  for (const row of await database.getAllAsync<OldRow>('SELECT * FROM sessions', [])) {
    const session = await readBand(database, row.band_id)
      .then((band) => upgraded(row, band!))
      .catch(keptAs('Upgrading a weave'));
    if (session) await writeSession(database, session);
  }
}
