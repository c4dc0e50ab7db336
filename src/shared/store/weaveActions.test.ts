import isEqual from 'fast-deep-equal';
import { expect, it } from 'vitest';
import { seeded } from '../../../testing/bands';
import { openNodeRepository } from '../../../testing/nodeDatabase';
import { settled } from '../../../testing/openedStore';
import { randomEdit } from '../../../testing/randomEdits';
import { seeds, smallBand, withPlan } from '../../../testing/randomWeaves';
import { SimpleCard } from '../../../testing/simpleCard';
import { SimpleLoom } from '../../../testing/simpleLoom';
import { picksShown, reversePack, untwistPack } from '../../../testing/weaves';
import { range } from '../weaving/lists';
import { loomOf, unweavingStepsAt } from '../weaving/loom';
import { patternChangeOf } from '../weaving/patternChange';
import { setReverseForMe } from '../weaving/plan';
import { firstPickOfNextRepeat } from '../weaving/rows';
import * as weave from '../weaving/session';
import { changeBand, loadBand } from './bandActions';
import { editDesign } from './editActions';
import { changeSettings } from './settingsSlice';
import { openStore } from './store';
import * as actions from './weaveActions';

const WAYS = ['off', 'off', 'turning', 'flipping'];

/** The app on real SQLite, beside the test loom. Both are told of everything that is done. */
async function bothLooms(seed) {
  const random = seeded(seed);
  const repository = await openNodeRepository();
  await repository.saveBand(withPlan(smallBand(seed), WAYS[random(4)]));
  let store;
  async function restart() {
    await settled();
    store = await openStore(repository);
    await store.dispatch(loadBand('band'));
  }
  await restart();
  const dispatch = (action) => store.dispatch(action);
  dispatch(changeSettings({ twistLimit: 2 }));
  dispatch(actions.startWeave('band'));

  const band = () => store.getState().library.bands.band;
  const limit = () => store.getState().settings.twistLimit;
  const stored = () => store.getState().library.sessions.band;
  const opened = () => weave.resumeSession(stored(), band(), limit());
  let planned = opened;
  const loom = new SimpleLoom(band().design, limit(), () => {
    const { swing } = planned().history.stretches.at(-1).plan;
    if (!swing) return null;
    const { firstTurn, low, high, start } = swing;
    return { first: firstTurn - start, low: low - start, high: high - start };
  });

  /** The pick that the weaver last went to, which a shorter band does not take away. */
  let kept = 1;
  const place = () => Math.min(kept, opened().totalPicks ?? Infinity);
  const seeEdits = (on = loom, session = opened()) => {
    planned = () => session;
    on.edit(band().design, limit(), kept);
    planned = stored;
  };
  /** Does something at the loom. If that changes nothing, the edits stay unseen. */
  function act(action, onTestLoom) {
    const [before, resumed, pick] = [stored(), opened(), place()];
    dispatch(action);
    if (stored() === before) return;
    seeEdits(loom, resumed);
    onTestLoom(pick);
  }
  const change = (how, onTestLoom) => act(actions.changeWeave('band', how), onTestLoom);
  const afresh = (pick) => loom.turnAfresh((kept = pick));
  const replan = (pick) => band().design.reverseForMe !== 'off' && afresh(pick);
  const goTo = (how, to) =>
    change(how, (pick) => (kept = Math.max(1, Math.min(to(pick), opened().totalPicks ?? 1e9))));
  const moveBy = (picks) =>
    goTo(
      (old) => weave.moveBy(old, picks),
      (pick) => pick + picks,
    );
  const anyPack = () => band().design.packs[random(band().design.packs.length)].id;
  const setWarp = (warp) => dispatch(changeBand('band', { warp: { ...band().warp, ...warp } }));

  function reverse(kind) {
    const [packId, now] = [anyPack(), place()];
    if (band().design.reverseForMe !== 'off') return;
    const from = random(2) ? now : firstPickOfNextRepeat(opened().history, now);
    change(
      (old) => reversePack(old, band(), packId, from, kind),
      () => loom.reverse(kind, packId, from),
    );
  }

  const edit = () => dispatch(editDesign('band', (design) => randomEdit(design, random)));
  const steps = [
    ...Array(4).fill(() => moveBy(1 + random(14))),
    ...Array(5).fill(edit),
    () => moveBy(-1 - random(10)),
    () => goTo(weave.unweavePick, (pick) => pick - 1),
    () => reverse('reversal'),
    () => reverse('flip'),
    (packId = anyPack()) =>
      change(
        (old) => untwistPack(old, band(), packId, limit()),
        (pick) => [loom.untwist(packId, pick), replan(pick)],
      ),
    (marks = opened().history.marks, index = random(marks.length)) =>
      marks.length > 0 &&
      act(actions.removeFromWeave('band', index, ''), (pick) => [loom.remove(index), replan(pick)]),
    () => change(weave.turnAfresh, afresh),
    (way = WAYS[random(4)]) => dispatch(editDesign('band', (old) => setReverseForMe(old, way))),
    (way = WAYS[random(4)]) => {
      dispatch(actions.switchAtLoom('band', (old) => setReverseForMe(old, way)));
      seeEdits();
    },
    () => dispatch(changeSettings({ twistLimit: 2 + random(3) })),
    () => setWarp(random(3) ? { lengthCm: [null, 2, 5, 40][random(4)] } : { picksPerCm: 3 }),
    () => change(weave.weaveAnotherRepeat, (pick) => (kept = pick)),
    () => dispatch(actions.undoChangeSinceWoven('band')),
    () => random(5) === 0 && change(weave.startAgain, () => [loom.restart(), (kept = 1)]),
    restart,
  ];

  return {
    /** Edits, goes back and comes on again without passing the pick, and takes it all back. */
    async strayAndUndo() {
      dispatch(actions.changeWeave('band', (old) => ({ ...old })));
      const pick = place();
      for (let round = 0; round < 3; round++) {
        edit();
        dispatch(actions.moveOnLoom('band', (old) => weave.moveBy(old, -1 - random(5))));
        if (random(2)) await restart();
      }
      const stillOffered = patternChangeOf(stored(), band()) !== null;
      dispatch(actions.undoChangeSinceWoven('band'));
      dispatch(actions.moveOnLoom('band', (old) => weave.goToPick(old, pick)));
      return stillOffered;
    },
    step: () => steps[random(steps.length)](),
    /** Opening the loom shows the edits without making them part of the weave. */
    look() {
      const glance = Object.assign(Object.create(loom), { twins: { ...loom.twins } });
      seeEdits(glance);
      return { band: band(), session: opened(), testLoom: glance, pick: place() };
    },
  };
}

it('agrees with cards that really turn, through any mix of what a weaver can do', async () => {
  for (const seed of seeds(60)) {
    const looms = await bothLooms(seed);
    for (const step of range(1, 50)) {
      await looms.step();
      if (step % 5 !== 0) continue;
      const { band, session, testLoom, pick } = looms.look();
      const where = `seed ${seed}, step ${step}`;
      expect(weave.placeOf(session), where).toBe(pick);
      const expected = testLoom.shown(pick + 40);
      const shown = picksShown(band, session, pick + 40);
      const wrong = shown.findIndex((each, at) => !isEqual(each, expected[at]));
      expect(shown[wrong], `${where}, pick ${wrong + 1} on ${pick}`).toEqual(expected[wrong]);
    }
  }
});

it('leaves no trace of edits that are undone before a pick is woven to them', async () => {
  let offered = 0;
  for (const seed of seeds(40)) {
    const looms = await bothLooms(seed + 2000);
    for (let steps = 20; steps > 0; steps--) await looms.step();
    const before = looms.look();
    const wasOffered = await looms.strayAndUndo();
    // On swivels is no change to the pattern, so it is not undone.
    const swivels = ({ band }) => band.design.packs.map(({ onSwivels }) => onSwivels).join();
    if (!wasOffered || swivels(before) !== swivels(looms.look())) continue;
    offered++;
    const [was, is] = [before, looms.look()].map(({ band, session }) =>
      picksShown(band, session, before.pick + 40),
    );
    expect(is, `seed ${seed}`).toEqual(was);
  }
  expect(offered).toBeGreaterThan(20);
});

it('guides the cards back to how they were threaded, by unweaving', async () => {
  for (const seed of seeds(30)) {
    const looms = await bothLooms(seed + 1000);
    for (let steps = 40; steps > 0; steps--) await looms.step();
    const { band, session, testLoom, pick } = looms.look();
    const { cards } = testLoom.weave(pick);
    const inOrder = band.design.cards.map(({ id }) => cards.get(id));
    const loom = loomOf(band.design, session.history);
    for (const out of range(1, pick).reverse()) {
      unweavingStepsAt(loom, out).forEach(({ turn, flips }, cardIndex) => {
        inOrder[cardIndex].turn(turn);
        if (flips) inOrder[cardIndex].flip();
      });
    }
    expect(inOrder).toEqual(band.design.cards.map(({ slant }) => new SimpleCard(slant)));
  }
});
