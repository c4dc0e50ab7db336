import { expect, it } from 'vitest';
import { bandTurning, NOW } from '../../../testing/bands';
import { flipSlant, paintHole } from './cardEdits';
import { assignCard, renamePack, setOnSwivels } from './packEdits';
import { flipTurn } from './pickEdits';
import { goToPick, resumeSession, startSession, totalPicksOf, weaveAnotherRepeat } from './session';

const open = bandTurning('FFFFBBBB', 'FFFFFFFF');
const ofLength = (lengthCm) => ({ ...open, warp: { ...open.warp, lengthCm } });
const band = ofLength(23);
const session = goToPick(startSession(band, NOW), 100);

it('rounds the total up to whole repeats, or leaves it open', () => {
  expect([open, band, ofLength(24)].map((each) => totalPicksOf(each))).toEqual([null, 120, 120]);
});

it('stays between the first pick and the last', () => {
  expect([0, 121].map((pick) => goToPick(session, pick).currentPick)).toEqual([1, 120]);
});

it.each([
  ['threading', true, (design) => paintHole(design, 0, 0, 'colour3')],
  ['a slant', true, (design) => flipSlant(design, 0)],
  ['packs', true, (design) => assignCard(design, 0, 'pack1')],
  ['turning', true, (design) => flipTurn(design, 0, 0)],
  ['an edit and its reverse', false, (design) => flipTurn(flipTurn(design, 0, 0), 0, 0)],
  ['a rename', false, (design) => renamePack(design, 'pack0', 'Border')],
  ['swivels', false, (design) => setOnSwivels(design, 'pack0', true)],
])('tells of a change to %s: %s', (_, told, edit) => {
  const edited = { ...band, name: 'Renamed', design: edit(band.design) };
  const resumed = resumeSession(session, edited);
  expect(resumed.change).toEqual(told ? { clampedFrom: null } : null);
  expect(resumeSession(resumed.session, edited).change).toBeNull();
});

it('clamps to a shorter band and says which pick it was on', () => {
  const resumed = resumeSession(session, ofLength(8));
  expect(resumed.session).toMatchObject({ currentPick: 40, totalPicks: 40 });
  expect(resumed.change).toEqual({ clampedFrom: 100 });
});

it('keeps another repeat until the length is changed', () => {
  const longer = weaveAnotherRepeat(session, band);
  expect(resumeSession(longer, band)).toEqual({ session: longer, change: null });
  expect(longer.totalPicks).toBe(128);
  expect(resumeSession(longer, ofLength(40)).session.totalPicks).toBe(200);
});
