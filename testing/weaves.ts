import { range } from '../src/shared/weaving/lists';
import { cardsAfter, cardStepsAt, loomOf, packStatesAt } from '../src/shared/weaving/loom';
import { twistOfMost } from '../src/shared/weaving/loomTwist';
import { reverseCards, untwistCards } from '../src/shared/weaving/marks';
import { chartPlaceAt } from '../src/shared/weaving/rows';
import { goToPick, placeOf, startSession } from '../src/shared/weaving/session';
import { NOW } from './bands';
import { stitchRows } from './stitchRows';

export const LIMIT = 4;

export const weaveAt = (band, pick = 1, limit = LIMIT) =>
  goToPick(startSession(band, limit, NOW), pick);

export const cardIdsOf = ({ design }, packId) =>
  design.cards.filter((card) => card.packId === packId).map(({ id }) => id);

export const reversePack = (session, band, packId, pick, kind = 'reversal') =>
  reverseCards(session, { kind, pick, cardIds: cardIdsOf(band, packId) });

export const untwistPack = (session, band, packId, limit = LIMIT) =>
  untwistCards(session, band, limit, cardIdsOf(band, packId));

/** Each pack as the loom shows it on the session's pick, with the arrow of its first card. */
export function packsShown({ design }, session, limitTurns = LIMIT) {
  const loom = loomOf(design, session.history);
  const pick = placeOf(session);
  const steps = cardStepsAt(loom, pick);
  return packStatesAt(loom, { pick, lastPick: session.totalPicks ?? Infinity, limitTurns }).map(
    (state) => ({ ...state, turn: steps[state.cardNumbers[0] - 1].turn }),
  );
}

/** What the app shows on each pick up to one, in the form that the test loom gives. */
export function picksShown({ design }, { history }, lastPick) {
  const loom = loomOf(design, history);
  const stitches = stitchRows(loom.cloth, lastPick);
  const strands = loom.packs.flatMap((pack) => pack.strands);
  const byCard = design.cards.map((_, at) => strands.find((s) => s.cardNumbers.includes(at + 1)));
  const holes = (cards) => cards.map(({ far, near }) => 'ABCD'[far] + 'ABCD'[near]).join('');
  return range(1, lastPick).map((pick) => {
    const { row, rows, backwards } = chartPlaceAt(history, pick);
    const steps = cardStepsAt(loom, pick);
    const after = cardsAfter(loom, pick, pick);
    return {
      row,
      rows,
      backwards,
      arrows: steps.map(({ turn }) => turn).join(''),
      flips: steps.map(({ flips }) => flips).join(''),
      now: holes(cardsAfter(loom, pick - 1, pick)),
      after: holes(after),
      slants: after.map(({ slant }) => slant).join(''),
      ...stitches[pick - 1],
      twistByCard: byCard.map((strand) => twistOfMost([strand], pick)).join(),
      twistByPack: loom.packs.map((pack) => Math.abs(twistOfMost(pack.strands, pick))).join(),
    };
  });
}
