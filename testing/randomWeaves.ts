import { validDesign } from '../src/shared/input/validBand';
import { attempt, Refusal } from '../src/shared/weaving/limits';
import { range } from '../src/shared/weaving/lists';
import { removeMark } from '../src/shared/weaving/marks';
import { goToPick, resumeSession } from '../src/shared/weaving/session';
import { randomBand, seeded } from './bands';
import { randomEdit } from './randomEdits';
import { reversePack, untwistPack, weaveAt } from './weaves';

/** How many seeds a property tries. SEEDS=20 tries twenty times as many. */
export const seeds = (count) => range(1, count * Number(process.env.SEEDS ?? 1));

/** A band in which some packs are borders, and a few are on swivels. */
export function smallBand(seed, maxPicks = 12) {
  const random = seeded(seed + 1e6);
  const packs = 1 + random(4);
  const band = randomBand(seed, {
    cards: packs + 1 + random(3),
    packs,
    picks: 1 + random(maxPicks),
  });
  const { design } = band;
  const borders = design.packs.filter(() => random(3) === 0).map(({ id }) => id);
  const cards = design.cards.map((card) =>
    borders.includes(card.packId) ? { ...card, holes: Array(4).fill(card.holes[0]) } : card,
  );
  const withSwivels = design.packs.map((pack) => ({ ...pack, onSwivels: random(10) === 0 }));
  return { ...band, design: { ...design, cards, packs: withSwivels } };
}

export const withPlan = (band, reverseForMe = 'turning') => ({
  ...band,
  design: { ...band.design, reverseForMe },
});

/** A weave with a past of edits and marks, and no plan. */
export function randomWeave(seed) {
  const random = seeded(seed);
  const limitTurns = 2 + random(3);
  let band = smallBand(seed);
  let session = weaveAt(band, 1 + random(40), limitTurns);
  for (let steps = random(7); steps > 0; steps--) {
    const packId = band.design.packs[random(band.design.packs.length)].id;
    const pick = session.currentPick;
    const kind = random(6);
    if (kind < 2) {
      const design = attempt(() => validDesign(randomEdit(band.design, random)));
      if (!(design instanceof Refusal)) band = { ...band, design };
      session = resumeSession(session, band, limitTurns);
    } else if (kind < 4) {
      const from = pick + random(2) * random(12);
      session = reversePack(session, band, packId, from, kind === 2 ? 'reversal' : 'flip');
    } else if (kind === 4) session = untwistPack(session, band, packId, limitTurns);
    else if (session.history.marks.length > 0) session = removeMark(session, band, limitTurns, 0);
    session = goToPick(session, pick + random(25));
  }
  return { band, session, limitTurns, pick: session.currentPick, random };
}
