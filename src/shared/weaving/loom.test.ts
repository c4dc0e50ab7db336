import { describe, expect, it } from 'vitest';
import { bandTurning } from '../../../testing/bands';
import { packsShown, reversePack, untwistPack, weaveAt } from '../../../testing/weaves';
import { alertCaption, reversalNews, standingNews } from '../words/loomTwistWords';
import { turnsByCard } from '../words/loomWords';
import { balancePack } from './balance';
import { range } from './lists';
import { cardsAfter, cardStepsAt, loomOf, unweavingStepsAt } from './loom';
import { removeMark } from './marks';
import { assignCard, setOnSwivels } from './packEdits';
import { firstPickOfNextRepeat } from './rows';
import { goToPick, resumeSession } from './session';

function reading(band, session) {
  const [{ turn, twist, alert }] = packsShown(band, session);
  return [turn, twist / 4, alert && alertCaption(alert)];
}

const captions = (band, session, first, last) =>
  range(first, last).map((pick) => reading(band, goToPick(session, pick))[2]);

describe('repeat FFFF', () => {
  const band = bandTurning('FFFF');

  it('counts down for four picks, allows exactly the limit, then flags pick 17', () => {
    expect([12, 13, 16, 17].map((pick) => reading(band, weaveAt(band, pick)))).toEqual([
      ['F', 3, null],
      ['F', 3.25, 'Over the limit in 4 picks'],
      ['F', 4, 'Over the limit in 1 pick'],
      ['F', 4.25, 'Keeps building'],
    ]);
  });

  it('has no countdown to a pick that the band never reaches', () => {
    expect(reading(band, { ...weaveAt(band, 15), totalPicks: 16 })[2]).toBeNull();
  });

  it('turns back after Reverse now, and says so', () => {
    const session = reversePack(weaveAt(band, 17), band, 'pack0', 17);
    expect(reading(band, session)).toEqual(['B', 3.75, null]);
    expect(reversalNews(packsShown(band, session), 17)).toEqual({
      now: true,
      text: 'Pack 1 reverses on this pick',
    });
    expect(standingNews(packsShown(band, goToPick(session, 20)))[0]).toBe(
      'Now reversed: Pack 1, cards 1–2',
    );
  });

  it('drops the badge once the pack is unwinding', () => {
    const session = reversePack(weaveAt(band, 24), band, 'pack0', 24);
    expect(reading(band, session)).toEqual(['B', 5.5, 'Unwinding, under the limit in 6 picks']);
  });

  it('announces a reversal that is set for the next repeat, however often it is set', () => {
    const from = firstPickOfNextRepeat(weaveAt(band, 17).history, 17);
    const once = reversePack(weaveAt(band, 17), band, 'pack0', from);
    const session = reversePack(once, band, 'pack0', from);
    expect(reading(band, session)).toEqual(['F', 4.25, 'Turns back at pick 21']);
    expect(reversalNews(packsShown(band, session), 17).text).toBe('Pack 1 reverses in 4 picks');
    expect(reading(band, goToPick(session, 57))).toEqual(['B', -4.25, 'Keeps building']);
  });

  it('keeps its arrow after a flip, with the twist of a reversal and far and near changed', () => {
    const session = reversePack(weaveAt(band, 17), band, 'pack0', 17, 'flip');
    const loom = loomOf(band.design, session.history);
    expect(reading(band, session)).toEqual(['F', 3.75, null]);
    expect(cardsAfter(loom, 16, 17)[0]).toMatchObject({ far: 1, near: 0, slant: 'Z' });
    expect(unweavingStepsAt(loom, 17)[0]).toMatchObject({ turn: 'B', flips: true });
  });

  it('counts from zero after an untwist, backwards too', () => {
    const session = untwistPack(weaveAt(band, 41), band, 'pack0');
    expect([41, 40, 38].map((pick) => reading(band, goToPick(session, pick))[1])).toEqual([
      0.25, 0, -0.5,
    ]);
    expect(reading(band, removeMark(session, band, 4, 0))[1]).toBe(10.25);
  });

  it('keeps an untwist at zero when an earlier reversal is removed', () => {
    const reversed = reversePack(weaveAt(band, 41), band, 'pack0', 9);
    const session = removeMark(untwistPack(reversed, band, 'pack0'), band, 4, 0);
    expect(reading(band, session)).toEqual(['F', 0.25, null]);
  });

  it('keeps the nine turns on the loom when the design is balanced', () => {
    const balanced = { ...band, design: balancePack(band.design, 'pack0').design };
    const session = resumeSession(weaveAt(band, 37), balanced, 4);
    expect(reading(balanced, session)).toEqual(['F', 9.25, 'Stays over the limit']);
    expect(reading(balanced, goToPick(session, 41))[0]).toBe('B');
  });

  it('never flags a pack on swivels', () => {
    const swivels = { ...band, design: setOnSwivels(band.design, 'pack0', true) };
    expect(reading(swivels, weaveAt(band, 40))).toEqual(['F', 10, null]);
  });
});

it.each([0, 40])('captions 20 forward then 20 back, %d picks on', (on) => {
  const band = bandTurning('F'.repeat(20) + 'B'.repeat(20));
  expect(captions(band, weaveAt(band), on + 17, on + 24)).toEqual([
    ...Array(4).fill(`Turns back at pick ${on + 21}`),
    'Unwinding, under the limit in 3 picks',
    'Unwinding, under the limit in 2 picks',
    'Unwinding, under the limit in 1 pick',
    null,
  ]);
});

it('does not call a dip unwinding, nor a rise on the way down building', () => {
  const band = bandTurning('FFFB');
  expect(new Set(captions(band, weaveAt(band), 37, 44))).toEqual(new Set(['Keeps building']));
  const reversed = reversePack(weaveAt(band), band, 'pack0', 49);
  for (const caption of captions(band, reversed, 49, 60)) expect(caption).toMatch(/^Unwinding/);
});

it('gives a pack the twist of its most twisted card, and each card its own top holes', () => {
  const band = bandTurning('FB', 'BB');
  const regrouped = { ...band, design: assignCard(band.design, 2, 'pack0') };
  const session = resumeSession(weaveAt(band, 11), regrouped, 4);
  expect(packsShown(regrouped, session)[0].twist).toBe(-9);
  const cards = cardsAfter(loomOf(regrouped.design, session.history), 10, 11);
  expect(cards.map(({ far }) => 'ABCD'[far]).join('')).toBe('AACC');
});

it('reads a pick out by card, and marks what changed', () => {
  const band = bandTurning('FF', 'FB', 'FF');
  const steps = cardStepsAt(loomOf(band.design, weaveAt(band).history), 2);
  expect(turnsByCard(steps)).toEqual(['Forward 1–2, 5–6', 'Back 3–4']);
  expect(steps.map((step) => step.changed)).toEqual([false, false, true, true, false, false]);
});
