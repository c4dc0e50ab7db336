import { expect, it } from 'vitest';
import { bandTurning } from '../../../testing/bands';
import { randomWeave, seeds, withPlan } from '../../../testing/randomWeaves';
import { isBorder, mostOf, netOf } from '../../../testing/simplePlan';
import { reversePack, untwistPack, weaveAt } from '../../../testing/weaves';
import { range } from './lists';
import { loomOf } from './loom';
import { resumeSession } from './session';
import { comingReversals } from './twistAhead';

const horn = bandTurning('FFFFFFFF', 'FFFFBBBB');
const forward = bandTurning('FFFF');

it.each([
  ['within the limit', horn, weaveAt(horn, 12), [17, 49, 81]],
  ['over the limit, in mid-motif', horn, weaveAt(horn, 18), [25, 65, 97]],
  ['over the limit, between motifs', horn, weaveAt(horn, 25), [25, 65, 97]],
  ['far over the limit', forward, weaveAt(forward, 37), [37, 89, 121]],
  ['after an untwist', horn, untwistPack(weaveAt(horn, 28), horn, 'pack0'), [41, 65, 89]],
  ['reversed by hand', horn, reversePack(weaveAt(horn, 30), horn, 'pack0', 25), [65, 97, 129]],
])('turns the pattern round when switched on %s', (_, band, session, picks) => {
  const planned = withPlan(band);
  const loom = loomOf(planned.design, resumeSession(session, planned, 4).history);
  const ahead = { pick: session.currentPick, lastPick: Infinity, limitTurns: 4 };
  expect(comingReversals(loom, ahead, 3)).toEqual(picks);
});

it('swings over every repeat that is within the limit, from any state of the loom', () => {
  let tried = 0;
  for (const seed of seeds(400)) {
    const { band, session, pick, limitTurns } = randomWeave(seed);
    const planned = withPlan(band);
    const { history } = resumeSession(session, planned, limitTurns);
    const { swing } = history.stretches.at(-1).plan;
    if (!swing) continue;
    const rows = band.design.packs[0].turns.length;
    const cards = loomOf(planned.design, history)
      .packs.filter(({ pack }) => !pack.onSwivels && !isBorder(band.design, pack.id))
      .flatMap(({ pack, strands }) =>
        strands.map(({ lane, zero }) => {
          const { reversed, flipped } = lane.legAt(pick);
          const sign = reversed === flipped ? 1 : -1;
          return { turns: pack.turns, sign, twist: lane.countAt(pick - 1) - zero };
        }),
      );

    const highestAt = new Map();
    let firstRepeat;
    for (const way of [1, -1]) {
      const twists = cards.map(({ twist }) => twist);
      for (const place of range(0, 1500).map((picks) => swing.start + way * picks)) {
        highestAt.set(place, mostOf(twists));
        const untwisted = cards.every(({ turns }, at) => netOf(turns) === 0 || twists[at] === 0);
        if (untwisted && place % rows === 0) firstRepeat = place / rows;
        cards.forEach(({ turns, sign }, at) => {
          const turn = turns.at((way > 0 ? place : place - 1) % rows);
          twists[at] += way * sign * (turn === 'F' ? 1 : -1);
        });
      }
    }
    const fits = (repeat) =>
      range(repeat * rows, (repeat + 1) * rows).every((at) => highestAt.get(at) <= 4 * limitTurns);
    const repeats = range(-120, 120).filter(fits);
    // A first repeat that passes the limit has a rule of its own, as it does from pick 1.
    if (repeats.length === 0 || (firstRepeat !== undefined && !fits(firstRepeat))) continue;
    if (![repeats[0] - 1, repeats.at(-1) + 2].every((at) => highestAt.has(at * rows))) continue;
    tried++;
    const ends = { low: repeats[0] * rows + 0, high: (repeats.at(-1) + 1) * rows };
    expect(swing, `seed ${seed}`).toMatchObject(ends);
  }
  expect(tried).toBeGreaterThan(50);
});
