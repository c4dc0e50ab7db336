import { expect, it } from 'vitest';
import { bandTurning } from '../../../testing/bands';
import { weaveAt } from '../../../testing/weaves';
import { changePhrase, FLIP_HINT } from '../words/changeWords';
import { addCardAfter, flipSlant, moveCard, paintHole, removeCard } from './cardEdits';
import { assignCard, renamePack, setOnSwivels } from './packEdits';
import { patternChangeOf } from './patternChange';
import { addPick, flipTurn } from './pickEdits';
import { setReverseForMe } from './plan';
import {
  goToPick,
  moveBy,
  placeOf,
  resumeSession,
  totalPicksOf,
  weaveAnotherRepeat,
} from './session';

const open = bandTurning('FFFFBBBB', 'FFFFFFFF');
const ofLength = (lengthCm, warp = {}) => ({ ...open, warp: { ...open.warp, lengthCm, ...warp } });
const band = ofLength(23);
const session = weaveAt(band, 100);
const resumed = (stored, edited) => resumeSession(stored, edited, 4);
const placeAndTotal = (weave) => [placeOf(weave), weave.totalPicks];

it('rounds the total up to whole repeats, or leaves it open', () => {
  expect([open, band, ofLength(24)].map((each) => totalPicksOf(each))).toEqual([null, 120, 120]);
});

it('stays between the first pick and the last', () => {
  expect([0, 121].map((pick) => goToPick(session, pick).currentPick)).toEqual([1, 120]);
});

it.each([
  ['The threading of card 1.', (design) => paintHole(design, 0, 0, 'colour3')],
  [`The slant of card 1. ${FLIP_HINT}`, (design) => flipSlant(design, 0)],
  ['The turning of card 1. The pack of card 1.', (design) => assignCard(design, 0, 'pack1')],
  ['The turning of cards 1–2.', (design) => flipTurn(design, 0, 0)],
  ['The band now ends at pick 117, not 120. The repeat has 9 picks, not 8.', addPick],
  ['1 card added.', (design) => addCardAfter(design, 0, 'new')],
  ['1 card removed.', (design) => removeCard(design, 0)],
  // Cards 1 and 3 are threaded alike, and are in different packs.
  ['The order of the cards.', (design) => moveCard(moveCard(design, 0, 2), 1, 0)],
  ['Reverse for me is on.', (design) => setReverseForMe(design, 'turning')],
  [null, (design) => flipTurn(flipTurn(design, 0, 0), 0, 0)],
  [null, (design) => renamePack(design, 'pack0', 'Border')],
  [null, (design) => setOnSwivels(design, 'pack0', true)],
])('says what changed: %s', (told, edit) => {
  const edited = { ...band, name: 'Renamed', design: edit(band.design) };
  const change = patternChangeOf(session, edited);
  expect(change && changePhrase(change)).toBe(told);
  expect(patternChangeOf(resumed(session, edited), edited)).toBeNull();
});

it('clamps to a shorter band, and keeps the pick until the weaver moves', () => {
  const clamped = resumed(weaveAt(ofLength(200), 700), ofLength(20));
  expect(placeAndTotal(clamped)).toEqual([104, 104]);
  expect(placeAndTotal(resumed(clamped, ofLength(200)))).toEqual([700, 1000]);
  expect(placeAndTotal(resumed(moveBy(clamped, -1), ofLength(200)))).toEqual([103, 1000]);
  expect(placeAndTotal(weaveAnotherRepeat(clamped, ofLength(20)))).toEqual([104, 112]);
});

it('keeps the extra repeats until the band is made shorter', () => {
  const short = ofLength(20);
  const longer = [1, 2, 3].reduce((weave) => weaveAnotherRepeat(weave, short), weaveAt(short, 104));
  const onward = goToPick(longer, 111);
  expect(placeAndTotal(resumed(onward, ofLength(20.5)))).toEqual([111, 128]);
  expect(placeAndTotal(resumed(onward, ofLength(40)))).toEqual([111, 200]);
  expect(placeAndTotal(resumed(onward, ofLength(19)))).toEqual([96, 96]);
});

it('lets nothing but a shorter length move the end behind the weaver', () => {
  const near = weaveAt(ofLength(20), 103);
  const tenPicks = { ...ofLength(20), design: addPick(addPick(open.design)) };
  const extended = resumed(near, tenPicks);
  expect(placeAndTotal(extended)).toEqual([103, 110]);
  expect(resumed(goToPick(extended, 5), tenPicks).totalPicks).toBe(110);
  expect(placeAndTotal(resumed(near, ofLength(20, { picksPerCm: 2 })))).toEqual([103, 104]);
});
