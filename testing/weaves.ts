import { cardStepsAt, loomOf, packStatesAt } from '../src/shared/weaving/loom';
import { reverseCards, untwistCards } from '../src/shared/weaving/marks';
import { goToPick, placeOf, startSession } from '../src/shared/weaving/session';
import { NOW } from './bands';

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
