import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { bandTurning, NOW, randomBand, seeded } from '../../../testing/bands';
import { randomEdit } from '../../../testing/randomEdits';
import { SimpleLoom } from '../../../testing/simpleLoom';
import { stitchRows } from '../../../testing/stitchRows';
import { historySchema } from '../storage/schemas';
import { alertCaption, pickByCard } from '../words/loomWords';
import { balancePack } from './balance';
import { attempt, Refusal } from './limits';
import { range } from './lists';
import { loomOf, stepsAt } from './loom';
import { firstPickOfNextRepeat, removeMark, reversePack, untwistPack } from './marks';
import { assignCard, setOnSwivels } from './packEdits';
import { goToPick, resumeSession, startSession } from './session';

const stepsOf = ({ design }, { history, currentPick, totalPicks }) =>
  stepsAt(loomOf(design, history), currentPick, 4, totalPicks);

function reading(band, session) {
  const [{ turn, twist, alert }] = stepsOf(band, session);
  return [turn, twist / 4, alert && alertCaption(alert)];
}

const at = (band, pick) => goToPick(startSession(band, NOW), pick);

describe('repeat FFFF', () => {
  const band = bandTurning('FFFF');

  it('counts down for four picks, then flags pick 17', () => {
    expect([12, 13, 16, 17].map((pick) => reading(band, at(band, pick))[2])).toEqual([
      null,
      'Over the limit in 4 picks',
      'Over the limit in 1 pick',
      'Keeps building',
    ]);
  });

  it('has no countdown to a pick that the band never reaches', () => {
    expect(reading(band, { ...at(band, 15), totalPicks: 16 })[2]).toBeNull();
  });

  it('turns back after Reverse now', () => {
    expect(reading(band, reversePack(at(band, 17), band.design, 'pack0', 17))).toEqual([
      'B',
      3.75,
      null,
    ]);
  });

  it('announces a reversal that is set for the next repeat', () => {
    const from = firstPickOfNextRepeat(band.design, 17);
    const session = reversePack(at(band, 17), band.design, 'pack0', from);
    expect(reading(band, session)).toEqual(['F', 4.25, 'Turns back at pick 21']);
    expect(reading(band, goToPick(session, 21))).toEqual(['B', 4.75, 'Unwinding']);
    expect(reading(band, goToPick(session, 57))).toEqual(['B', -4.25, 'Keeps building']);
  });

  it('counts from zero after an untwist, backwards too', () => {
    const session = untwistPack(at(band, 41), band.design, 'pack0');
    expect([41, 40, 38].map((pick) => reading(band, goToPick(session, pick))[1])).toEqual([
      0.25, 0, -0.5,
    ]);
    expect(reading(band, removeMark(session, 0))[1]).toBe(10.25);
  });

  it('keeps an untwist at zero when an earlier reversal is removed', () => {
    const reversed = reversePack(at(band, 41), band.design, 'pack0', 9);
    const session = removeMark(untwistPack(reversed, band.design, 'pack0'), 0);
    expect(reading(band, session)).toEqual(['F', 0.25, null]);
  });

  it('keeps the nine turns on the loom when the design is balanced', () => {
    const balanced = { ...band, design: balancePack(band.design, 'pack0').design };
    const { session } = resumeSession(at(band, 37), balanced);
    expect(reading(balanced, session)).toEqual(['B', 8.75, 'Stays over the limit']);
  });

  it('never flags a pack on swivels', () => {
    const swivels = { ...band, design: setOnSwivels(band.design, 'pack0', true) };
    expect(reading(swivels, at(band, 40))).toEqual(['F', 10, null]);
  });
});

it('captions 20 forward then 20 back', () => {
  const band = bandTurning('F'.repeat(20) + 'B'.repeat(20));
  expect(range(17, 24).map((pick) => reading(band, at(band, pick))[2])).toEqual([
    ...Array(4).fill('Turns back at pick 21'),
    ...Array(3).fill('Unwinding'),
    null,
  ]);
});

it('gives a pack the twist of its most twisted card', () => {
  const band = bandTurning('FB', 'BB');
  const regrouped = { ...band, design: assignCard(band.design, 2, 'pack0') };
  const [step] = stepsOf(regrouped, resumeSession(at(band, 11), regrouped).session);
  expect(step.twist).toBe(-9);
  expect(step.tops).toEqual([
    { far: 'B', near: 'C', cards: [1, 2] },
    { far: 'D', near: 'A', cards: [3] },
  ]);
});

it('reads a pick out by card, and marks what changed', () => {
  const band = bandTurning('FF', 'FB', 'FF');
  const steps = stepsOf(band, at(band, 2));
  expect(pickByCard(steps)).toBe('Forward 1–2, 5–6 · Back 3–4');
  expect(steps.map((step) => step.changed)).toEqual([false, true, false]);
});

it('agrees with a card-by-card loom on every arrow, twist, top hole and row', () => {
  for (let seed = 1; seed <= 400; seed++) {
    const random = seeded(seed);
    let band = randomBand(seed, { cards: 4, packs: 1 + random(3), picks: 1 + random(9) });
    let session = startSession(band, NOW);
    const simple = new SimpleLoom(band.design);
    const packId = () => band.design.packs[random(band.design.packs.length)].id;
    const goTo = (pick) => {
      session = goToPick(session, pick);
      simple.goTo(Math.max(1, pick));
    };
    const reverse = (id, pick) => {
      session = reversePack(session, band.design, id, pick);
      simple.reverse(id, pick);
    };
    const edit = () => {
      const design = attempt(() => randomEdit(band.design, random));
      if (design instanceof Refusal) return;
      band = { ...band, design };
      session = resumeSession(session, band).session;
      simple.edit(design);
    };
    const actions = [
      () => goTo(simple.pick + 1),
      () => goTo(simple.pick + 1 + random(6)),
      () => goTo(simple.pick - 1),
      () => goTo(1 + random(50)),
      () => reverse(packId(), simple.pick),
      () => reverse(packId(), firstPickOfNextRepeat(band.design, simple.pick)),
      () => {
        const id = packId();
        session = untwistPack(session, band.design, id);
        simple.untwist(id);
      },
      () => {
        if (simple.marks.length === 0) return;
        const index = random(simple.marks.length);
        session = removeMark(session, index);
        simple.remove(index);
      },
      () => {
        if (random(5) > 0) return;
        session = startSession(band, NOW);
        simple.restart();
      },
      () => (session = resumeSession(JSON.parse(JSON.stringify(session)), band).session),
      edit,
      edit,
      edit,
    ];

    for (let step = 0; step < 50; step++) {
      actions[random(actions.length)]();
      expect(v.is(historySchema, session.history)).toBe(true);
      const packs = stepsOf(band, session).map(({ turn, twist, tops }) => ({
        turn,
        twist: twist + 0,
        tops: Object.fromEntries(
          tops.flatMap(({ far, near, cards }) => cards.map((card) => [card, far + near])),
        ),
      }));
      const rows = stitchRows(loomOf(band.design, session.history).cloth, session.currentPick);
      expect({ packs, rows }, `seed ${seed}, step ${step}`).toEqual({
        packs: simple.packs(),
        rows: simple.rows(),
      });
    }
  }
});
