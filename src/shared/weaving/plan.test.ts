import isEqual from 'fast-deep-equal';
import { describe, expect, it } from 'vitest';
import { bandFromDraft, bandTurning, knownDrafts } from '../../../testing/bands';
import { randomWeave, seeds, smallBand, withPlan } from '../../../testing/randomWeaves';
import { SimpleCard } from '../../../testing/simpleCard';
import { SimpleLoom } from '../../../testing/simpleLoom';
import { isBorder, mostOf, netOf, trial } from '../../../testing/simplePlan';
import { stitchRows } from '../../../testing/stitchRows';
import { packsShown, picksShown, weaveAt } from '../../../testing/weaves';
import { range } from './lists';
import { cardStepsAt, loomOf } from './loom';
import { twistOfMost } from './loomTwist';
import { chartPlaceAt } from './rows';
import { goToPick, resumeSession, turnAfresh } from './session';
import { comingReversals, highestOnLoom } from './twistAhead';

const wayFor = (seed) => (seed % 2 ? 'turning' : 'flipping');
const limitFor = (seed) => (seed % 10 ? 2 + (seed % 4) : 20);
const planned = (band, limitTurns) => loomOf(band.design, weaveAt(band, 1, limitTurns).history);
const peakOf = ({ strands }, first, last) =>
  mostOf(range(first, last).map((pick) => twistOfMost(strands, pick)));

/** The first rows of the plain weave of some packs, one way from the start. */
function plainRows(packs, way, count) {
  const rows = trial(packs, way);
  return range(1, count).map(() => rows.next().value);
}

it.each(knownDrafts())('plans $name as the rules say', (draft) => {
  const band = withPlan(bandFromDraft(draft));
  const loom = planned(band, 4);
  const turnsByPack = loom.packs.map(({ cardNumbers }) =>
    range(1, 200)
      .map((pick) => cardStepsAt(loom, pick)[cardNumbers[0] - 1].turn)
      .join(''),
  );
  const highest = highestOnLoom(loom, 1, Infinity).quarters / 4;
  expect({ turnsByPack, highest }).toEqual(draft.expected.planAtLimit4);
  expect(picksShown(band, weaveAt(band), 200)).toEqual(new SimpleLoom(band.design).shown(200));
});

it('turns a horn round on picks 17, 49 and 81, and a long run on the last pick within', () => {
  const ahead = { pick: 1, lastPick: Infinity, limitTurns: 4 };
  for (const turns of [['FFFFFFFF', 'FFFFBBBB'], ['F'.repeat(19)]]) {
    const loom = planned(withPlan(bandTurning(...turns)), 4);
    expect(comingReversals(loom, ahead, 3)).toEqual([17, 49, 81]);
  }
});

describe('from pick 1', () => {
  it('agrees with the test loom', () => {
    for (const seed of seeds(100)) {
      const band = withPlan(smallBand(seed, 40), wayFor(seed));
      const shown = picksShown(band, weaveAt(band, 1, limitFor(seed)), 150);
      const expected = new SimpleLoom(band.design, limitFor(seed)).shown(150);
      const wrong = shown.findIndex((each, at) => !isEqual(each, expected[at]));
      expect(shown[wrong], `seed ${seed}, pick ${wrong + 1}`).toEqual(expected[wrong]);
    }
  });

  it('keeps each pack within the limit, or within its own peak in one repeat', () => {
    for (const seed of seeds(1000)) {
      const band = withPlan(smallBand(seed, 60), wayFor(seed));
      for (const loomPack of planned(band, limitFor(seed)).packs) {
        const { pack } = loomPack;
        if (pack.onSwivels) continue;
        const own = mostOf(plainRows([pack], 1, pack.turns.length).map(({ twist }) => twist));
        const most = Math.max(4 * limitFor(seed), isBorder(band.design, pack.id) ? 0 : own);
        expect(peakOf(loomPack, 1, 400), `seed ${seed}`).toBeLessThanOrEqual(most);
      }
    }
  });

  it('weaves every row, each next to its true neighbour', () => {
    for (const seed of seeds(500)) {
      const band = withPlan(smallBand(seed, 40));
      const { history } = weaveAt(band, 1, 2 + (seed % 3));
      const pattern = loomOf(band.design, history).packs.filter(
        ({ pack }) => !isBorder(band.design, pack.id),
      );
      const packs = pattern.map(({ pack }) => pack);
      const counts = (pick) => pattern.map(({ strands }) => strands[0].lane.countAt(pick));
      const rows = band.design.packs[0].turns.length;
      const plain = new Map([[0, packs.map(() => 0).join()]]);
      const woven = new Set();
      let place = 0;
      for (const pick of range(1, 300)) {
        const { backwards, row } = chartPlaceAt(history, pick);
        const below = backwards ? place - 1 : place;
        place += backwards ? -1 : 1;
        if (!plain.has(place)) plain.set(place, packs.map((p) => countTo(p.turns, place)).join());
        if (counts(pick).join() !== plain.get(place) || (row - 1 - below) % rows !== 0) {
          expect.fail(`Seed ${seed} leaves the plain weave on pick ${pick}`);
        }
        woven.add(below);
      }
      const [up, down] = [1, -1].map((way) =>
        plainRows(packs, way, way > 0 ? rows : -Math.min(...woven)),
      );
      const seen = new Set([...woven].map((below) => (up[below] ?? down[-below - 1])?.row));
      expect(
        up.filter(({ row }) => !seen.has(row)),
        `seed ${seed}`,
      ).toEqual([]);
    }
  });

  it('leaves the colours alone where only borders reverse', () => {
    const plain = bandTurning('FFFFFFFF', 'FFFFBBBB');
    for (const card of plain.design.cards.slice(0, 2)) card.holes.fill('colour1');
    const colours = (band) => stitchRows(planned(band, 4).cloth, 99).map((row) => row.colours);
    expect(colours(withPlan(plain, 'flipping'))).toEqual(colours(plain));
  });

  it('has pick 999,999 as stepping there leaves it', () => {
    const band = withPlan(bandTurning('FFFBFFB', 'BBFBBFF', 'FFFFFBF'), 'flipping');
    for (const card of band.design.cards.slice(0, 2)) card.holes.fill('colour1');
    const { coming } = new SimpleLoom(band.design, 3).charts[0];
    const cards = band.design.packs.map(() => new SimpleCard('S'));
    let asked;
    for (let pick = 1; pick <= 999_999; pick++) {
      asked = coming.next().value;
      cards.forEach((card, at) => {
        const { flip, turn } = asked.packs[band.design.packs[at].id];
        if (flip) card.flip();
        card.turn(turn);
      });
    }
    const session = weaveAt(band, 999_999, 3);
    expect(chartPlaceAt(session.history, 999_999)).toMatchObject(asked.chart);
    expect(packsShown(band, session, 3)).toMatchObject(
      cards.map(({ twist, isFlipped }, at) => {
        return { twist, flipped: isFlipped, turn: asked.packs[`pack${at}`].turn };
      }),
    );
  });
});

function countTo(turns, place) {
  const repeats = Math.floor(place / turns.length);
  return repeats * netOf(turns) + netOf(turns.slice(0, place - repeats * turns.length));
}

describe('from any state of the loom', () => {
  function switchedOn(seed) {
    const weave = randomWeave(seed);
    const band = withPlan(weave.band, wayFor(seed));
    const session = resumeSession(weave.session, band, weave.limitTurns);
    return {
      ...weave,
      before: weave.session,
      band,
      session,
      loom: loomOf(band.design, session.history),
    };
  }

  it('leaves the woven picks alone', () => {
    for (const seed of seeds(100)) {
      const { band, before, session, pick } = switchedOn(seed);
      const [was, is] = [before, session].map((each) => picksShown(band, each, pick - 1));
      expect(isEqual(is, was), `seed ${seed}`).toBe(true);
    }
  });

  it('keeps the twist bounded, and brings a pack that moves alone within the limit', () => {
    for (const seed of seeds(1000)) {
      const { band, loom, pick, limitTurns } = switchedOn(seed);
      const held = loom.packs.filter(({ pack }) => !pack.onSwivels);
      const pattern = held.filter(({ pack }) => !isBorder(band.design, pack.id));
      for (const loomPack of held) {
        const { pack, strands } = loomPack;
        const late = peakOf(loomPack, 1e6, 1e6 + 200);
        const alone = !pattern.includes(loomPack) || (pattern.length === 1 && netOf(pack.turns));
        const most =
          alone && strands.length === 1
            ? Math.max(4 * limitTurns, pack.turns.length)
            : 4 * limitTurns + pack.turns.length + 8 * pick;
        expect(late, `seed ${seed}`).toBeLessThanOrEqual(most);
      }
    }
  });

  it('goes on as it was if it is made again with nothing changed', () => {
    for (const seed of seeds(300)) {
      const { band, session, pick, limitTurns, random } = switchedOn(seed);
      const later = goToPick(session, pick + random(80));
      const arrows = ({ history }) => {
        const loom = loomOf(band.design, history);
        const picks = range(later.currentPick, later.currentPick + 80);
        return picks.map((at) => loom.lanes.map((lane) => lane.countAt(at))).join(' ');
      };
      expect(arrows(turnAfresh(later, band, limitTurns)), `seed ${seed}`).toBe(arrows(later));
    }
  });
});
