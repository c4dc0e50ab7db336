import { expect, it } from 'vitest';
import { bandFromDraft, bandTurning, knownDrafts } from '../../../testing/bands';
import { randomWeave, seeds, smallBand, withPlan } from '../../../testing/randomWeaves';
import { SimpleLoom } from '../../../testing/simpleLoom';
import { mostOf } from '../../../testing/simplePlan';
import { packsShown, reversePack, weaveAt } from '../../../testing/weaves';
import { planHeightPhrase } from '../words/planWords';
import { range } from './lists';
import { loomOf, packStatesAt } from './loom';
import { assignCard } from './packEdits';
import { motifEffect } from './reversalEffect';
import { resumeSession } from './session';
import { packOutlook } from './twistAhead';

const FAR = 20_000;

/** Each pack of a random weave, a third of them planned, with its twist on the picks to come. */
function* packsAhead(count) {
  for (const seed of seeds(count)) {
    const weave = randomWeave(seed);
    const { limitTurns, random } = weave;
    const band = seed % 3 ? weave.band : withPlan(weave.band);
    const loom = loomOf(band.design, resumeSession(weave.session, band, limitTurns).history);
    const pick = Math.max(1, weave.pick - 20 + random(50));
    const ahead = { pick, lastPick: seed % 4 ? Infinity : pick + random(40), limitTurns };
    for (const state of packStatesAt(loom, ahead)) {
      const size = (at) => mostOf(state.strands.map(({ lane, zero }) => lane.countAt(at) - zero));
      const over = (at) => size(at) > 4 * limitTurns;
      const most = (first, last) => mostOf(range(first, last).map(size));
      const first = (from, test) => {
        for (let at = from; at < from + 3000; at++) if (test(at)) return at;
        return Infinity;
      };
      const grows = () => most(2 * FAR, 2 * FAR + 200) > most(FAR, FAR + 200) + 100;
      const where = `seed ${seed}, ${state.pack.id}`;
      if (!state.pack.onSwivels) yield { state, ahead, size, over, most, first, grows, where };
    }
  }
}

it('captions twist as looking ahead pick by pick finds it', () => {
  const kinds = new Set();
  for (const { state, ahead, size, over, most, first, grows, where } of packsAhead(600)) {
    const { alert } = state;
    const { pick, lastPick } = ahead;
    kinds.add(alert?.kind);
    if (!over(pick)) {
      const picks = range(1, 4).find((on) => pick + on <= lastPick && over(pick + on));
      expect(alert, where).toEqual(picks ? { kind: 'countdown', picks } : null);
      continue;
    }
    if (alert.kind === 'staying') {
      expect([range(FAR, FAR + 200).every(over), grows()], where).toEqual([true, false]);
    } else if (alert.kind === 'building') {
      const endsOnTheRise = lastPick < Infinity && most(lastPick, lastPick + 200) >= size(pick);
      expect(grows() || endsOnTheRise, where).toBe(true);
    } else if (alert.kind === 'unwinding') {
      expect(
        [-1, 0].map((on) => over(pick + alert.picks + on)),
        where,
      ).toEqual([true, false]);
      expect(most(pick, pick + alert.picks), where).toBeLessThan(most(pick - 48, pick));
    } else {
      const back = first(alert.pick, (at) => !over(at));
      expect(back, where).toBeLessThan(Infinity);
      expect(size(alert.pick - 1), where).toBe(most(pick, back));
      expect(size(alert.pick), where).toBeLessThan(size(alert.pick - 1));
    }
  }
  expect(kinds.size).toBe(6);
});

it('does not call a pack unwinding while another of its cards is building', () => {
  const band = bandTurning('BBBB', 'FFFF');
  const joined = { ...band, design: assignCard(band.design, 2, 'pack0') };
  const woven = reversePack(weaveAt(band, 41), band, 'pack1', 37);
  const [{ twist, alert }] = packsShown(
    joined,
    reversePack(resumeSession(woven, joined, 4), joined, 'pack0', 41),
  );
  expect([twist, alert]).toEqual([-39, { kind: 'building' }]);
});

it('counts a dip as the way back if a reversal follows in it', () => {
  const band = bandTurning('F'.repeat(19) + 'B'.repeat(6));
  const session = reversePack(weaveAt(band, 20), band, 'pack0', 26);
  expect(packsShown(band, session)[0].alert).toEqual({ kind: 'unwinding', picks: 2 });
});

it('says how high twist will go, and when it next passes the limit', () => {
  for (const { state, ahead, over, most, first, grows, where } of packsAhead(200)) {
    const { pick, lastPick } = ahead;
    const { highest, overAt, stuck } = packOutlook(state, ahead);
    const endless = lastPick === Infinity && grows();
    expect(highest, where).toBe(endless ? Infinity : most(pick, Math.min(lastPick, pick + 1200)));
    if (stuck) expect([over(pick), over(FAR)], where).toEqual([true, true]);
    else if (overAt !== null)
      expect([over(overAt - 1), over(overAt)], where).toEqual([false, true]);
    if (over(pick)) {
      if (first(pick, (at) => !over(at)) === Infinity) expect(stuck, where).toBe(true);
      continue;
    }
    const next = first(pick, over);
    expect(overAt, where).toBe(next <= lastPick && next < Infinity ? next : null);
  }
});

it('names the height that a plan really reaches', () => {
  for (const seed of seeds(200)) {
    const { band, session, pick, limitTurns } = randomWeave(seed);
    const planned = withPlan(band);
    const loom = loomOf(planned.design, resumeSession(session, planned, limitTurns).history);
    const strands = loom.packs.flatMap((each) => (each.pack.onSwivels ? [] : each.strands));
    if (strands.length === 0) continue;
    const reached = strands.map(({ lane, zero }) =>
      mostOf(range(pick, pick + 1200).map((at) => lane.countAt(at) - zero)),
    );
    const phrase = planHeightPhrase(loom, { pick, lastPick: Infinity, limitTurns });
    const named = [...phrase.matchAll(/([\d.]+) turn/g)].map(([, turns]) => 4 * Number(turns));
    expect(mostOf(named), `seed ${seed}: ${phrase}`).toBe(mostOf(reached));
  }
});

function effectOf(band, packId, pick) {
  const session = weaveAt(band, pick);
  const [asItIs, reversed] = [session, reversePack(session, band, packId, pick)].map(
    ({ history }) => loomOf(band.design, history),
  );
  return motifEffect(asItIs, reversed, pick);
}

it('says what a reversal does to the picture, as the test loom weaves it', () => {
  const effects = new Set();
  for (const seed of seeds(200)) {
    const band = smallBand(seed, 6);
    const span = 4 * band.design.packs[0].turns.length;
    const pick = span + 1 + (seed % 7);
    const loom = new SimpleLoom(band.design);
    const plain = loom.shown(pick + span);
    loom.reverse('reversal', 'pack0', pick);
    const woven = loom.shown(pick + span);
    const coloured = band.design.cards.flatMap(({ holes }, at) =>
      new Set(holes).size > 1 ? [at] : [],
    );
    const onward = range(0, span - 1);
    const unchanged = onward.every(
      (on) => woven[pick - 1 + on].colours === plain[pick - 1 + on].colours,
    );
    const mirrors = onward.every((on) => {
      const [after, before] = [woven[pick - 1 + on], woven[pick - 2 - on]];
      return (
        after.colours === before.colours &&
        coloured.every((at) => after.angles[at] !== before.angles[at])
      );
    });
    const effect = unchanged ? 'unchanged' : mirrors ? 'mirrors' : 'breaks';
    expect(effectOf(band, 'pack0', pick), `seed ${seed}`).toBe(effect);
    effects.add(effect);
  }
  expect(effects.size).toBe(3);
});

const horn = {
  name: 'Small horn',
  palette: ['#000000', '#FFFFFF', '#FF0000'],
  packs: ['Always forward', 'To and fro'],
  cards: ['0112', '1120', '1201', '2011', '1201', '0112'].map((holes, at) => {
    return { holes, slant: at < 3 ? 'S' : 'Z', pack: at % 3 === 1 ? 1 : 0 };
  }),
  picks: ['FF', 'FF', 'FF', 'FF', 'FB', 'FB', 'FB', 'FB'],
};

it.each([horn, ...knownDrafts().filter(({ name }) => /horn/i.test(name))])(
  'breaks $name at pick 18 and mirrors it at 25',
  (draft) => {
    const effects = [18, 25].map((pick) => effectOf(bandFromDraft(draft), 'pack0', pick));
    expect(effects).toEqual(['breaks', 'mirrors']);
  },
);
