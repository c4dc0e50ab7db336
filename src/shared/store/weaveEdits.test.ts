import { expect, it } from 'vitest';
import { bandTurning } from '../../../testing/bands';
import { openNodeRepository } from '../../../testing/nodeDatabase';
import { openedStore } from '../../../testing/openedStore';
import { randomWeave, seeds, withPlan } from '../../../testing/randomWeaves';
import { packsShown, picksShown, reversePack, untwistPack, weaveAt } from '../../../testing/weaves';
import { balanceKeepingPattern, balancePack } from '../weaving/balance';
import { removeCard } from '../weaving/cardEdits';
import { addPack, assignCard, renamePack, setOnSwivels } from '../weaving/packEdits';
import { putColour } from '../weaving/paletteEdits';
import { patternChangeOf } from '../weaving/patternChange';
import { deletePick, flipTurn } from '../weaving/pickEdits';
import { setReverseForMe } from '../weaving/plan';
import { chartPlaceAt } from '../weaving/rows';
import { goToPick, moveBy, placeOf, resumeSession, unweavePick } from '../weaving/session';
import { olderPicksFrom } from '../weaving/stretches';
import { olderPicksPhrase } from '../words/changeWords';
import { changeBand, loadBand } from './bandActions';
import { editDesign, undo } from './editActions';
import { openStore } from './store';
import {
  changeWeave,
  finishWeave,
  moveOnLoom,
  switchAtLoom,
  undoChangeSinceWoven,
} from './weaveActions';

async function atLoom(start) {
  const { dispatch, shown } = await openedStore(start);
  const band = () => shown().bands.band;
  const session = () => resumeSession(shown().sessions.band, band(), 4);
  const change = (how) => dispatch(changeWeave('band', how));
  return {
    dispatch,
    shown,
    band,
    session,
    change,
    goTo: (pick) => dispatch(moveOnLoom('band', (old) => goToPick(old, pick))),
    edit: (edit) => dispatch(editDesign('band', edit)),
    setLength: (lengthCm) => dispatch(changeBand('band', { warp: { ...band().warp, lengthCm } })),
    packs: () => packsShown(band(), session()),
    picks: (last) => picksShown(band(), session(), last),
  };
}

it.each([17, 25])('gives a pack that is split off its reversal from pick %d', async (from) => {
  const loom = await atLoom(bandTurning('FFFF'));
  loom.change((old, band) => reversePack(old, band, 'pack0', from));
  loom.goTo(20);
  loom.edit((design) => addPack(design, 0, 'split'));
  expect(
    loom
      .picks(25)
      .map(({ arrows }) => arrows)
      .indexOf('BB') + 1,
  ).toBe(from);
  loom.goTo(25);
  expect(loom.packs()).toMatchObject([{ turn: 'B' }, { turn: 'B' }]);
});

it('turns a card with the pack that it joins, and leaves it flipped', async () => {
  const loom = await atLoom(bandTurning('FFFF', 'FFFF'));
  loom.change((old, band) => reversePack(old, band, 'pack0', 3, 'flip'));
  loom.change((old, band) => reversePack(old, band, 'pack1', 5));
  loom.goTo(9);
  loom.edit((design) => assignCard(design, 0, 'pack1'));
  expect(loom.picks(9).slice(7)).toMatchObject([
    { arrows: 'FFBB', slants: 'ZSSZ' },
    { arrows: 'BFBB', slants: 'ZSSZ' },
  ]);
});

it('keeps the weaver on row 4 through Keep the pattern, with the motif unbroken', async () => {
  const loom = await atLoom(bandTurning('FFFFFFFF', 'FFFFBBBB'));
  loom.goTo(12);
  const before = loom.picks(16).map(({ colours }) => colours);
  loom.edit((design) => balanceKeepingPattern(design).design);
  const after = loom.picks(24);
  expect(after[11]).toMatchObject({ row: 4, rows: 16 });
  expect(after.map(({ colours }) => colours)).toEqual([...before, ...before.slice(8).reverse()]);
});

it('has pick 40 as it was after a jump to before an edit and back', async () => {
  const loom = await atLoom(bandTurning('FFFF'));
  loom.goTo(37);
  loom.edit((design) => balancePack(design, 'pack0').design);
  loom.goTo(40);
  const before = loom.picks(48);
  loom.goTo(4);
  expect(olderPicksFrom(loom.session().history, 4)).toMatchObject({ from: 1, until: 36 });
  loom.goTo(40);
  expect(loom.packs()).toMatchObject([{ twist: 40, alert: { kind: 'staying' } }]);
  expect(loom.picks(48)).toEqual(before);
});

it('has pick 700 and its cloth when a length is put back', async () => {
  const loom = await atLoom(bandTurning('FFFFBBBB'));
  loom.setLength(200);
  loom.goTo(300);
  loom.edit((design) => flipTurn(design, 0, 0));
  loom.goTo(700);
  const before = loom.picks(700);
  loom.setLength(20);
  expect(placeOf(loom.session())).toBe(104);
  loom.setLength(200);
  expect([placeOf(loom.session()), loom.picks(700)]).toEqual([700, before]);
});

it('gives a pack that is put back its own twist, not the untwist of another', async () => {
  const loom = await atLoom(bandTurning('FFFF', 'FFBB'));
  loom.edit((design) => removeCard(design, 3));
  loom.goTo(41);
  loom.change((old, band) => untwistPack(old, band, 'pack0'));
  loom.edit((design) => removeCard(design, 2));
  loom.change((old) => ({ ...old }));
  loom.dispatch(undo('band'));
  expect(loom.packs()[1]).toMatchObject({ twist: 1, alert: null });
});

it('finishes a band that has no length', async () => {
  const loom = await atLoom(bandTurning('FFFF'));
  loom.dispatch(finishWeave('band'));
  expect(loom.shown().sessions).toEqual({});
});

it('leaves swivels that were ticked at the loom to stand when the editor undoes', async () => {
  const loom = await atLoom(bandTurning('FFFF'));
  loom.edit((design) => flipTurn(design, 0, 0));
  loom.dispatch(switchAtLoom('band', (design) => setOnSwivels(design, 'pack0', true)));
  loom.dispatch(undo('band'));
  expect(loom.band().design.packs).toMatchObject([{ turns: 'FFFF', onSwivels: true }]);
});

it('lets no sequence of moves change what any pick shows', () => {
  for (const seed of seeds(100)) {
    const weave = randomWeave(seed);
    const { limitTurns, random } = weave;
    const band = seed % 2 ? weave.band : withPlan(weave.band);
    const open = (stored) => resumeSession(stored, band, limitTurns);
    const moves = [unweavePick, (old) => moveBy(old, 1), (old) => goToPick(old, random(120))];
    let session = open(weave.session);
    const before = JSON.stringify(picksShown(band, session, 120));
    for (let count = 0; count < 20; count++) session = open(moves[random(3)](session));
    expect(JSON.stringify(picksShown(band, session, 120)) === before, `seed ${seed}`).toBe(true);
  }
});

it('can take an edit back after Back or Unweave, until a pick is woven to it', async () => {
  const band = bandTurning('FFFFFFFF');
  const repository = await openNodeRepository();
  await repository.saveBand(band);
  await repository.saveSession(weaveAt(band, 23));
  const reopened = async () => {
    await new Promise((saved) => setTimeout(saved));
    const store = await openStore(repository);
    await store.dispatch(loadBand('band'));
    const now = () => [store.getState().library.sessions.band, store.getState().library.bands.band];
    const move = (picks) => store.dispatch(moveOnLoom('band', (old) => moveBy(old, picks)));
    return { dispatch: store.dispatch, now, move };
  };
  // Row 7 goes, so the edit puts the weaver on row 1.
  const shorten = editDesign('band', (design) => deletePick(deletePick(design, 0), 0));

  let app = await reopened();
  app.dispatch(shorten);
  [-1, -1, 1, 1].forEach(app.move);
  app = await reopened();
  expect(patternChangeOf(...app.now())).toMatchObject({ rows: { was: 8, is: 6 } });
  app.dispatch(undoChangeSinceWoven('band'));
  expect(resumeSession(...app.now(), 4).history).toEqual(weaveAt(band).history);

  app.dispatch(shorten);
  app.move(1);
  expect(patternChangeOf(...app.now())).toBeNull();
  expect(chartPlaceAt(app.now()[0].history, 23)).toMatchObject({ row: 1, rows: 6 });
});

it('takes back a new length alone, and keeps a shade and a name that the note is silent on', async () => {
  const loom = await atLoom(bandTurning('FFFF'));
  loom.setLength(100);
  loom.goTo(5);
  loom.edit((design) => putColour(design, { ...design.palette[0], hex: '#123456' }));
  loom.edit((design) => renamePack(design, 'pack0', 'Edge'));
  const { design } = loom.band();
  loom.setLength(200);
  loom.dispatch(undoChangeSinceWoven('band'));
  expect(loom.band()).toMatchObject({ design, warp: { lengthCm: 100 } });
  expect(patternChangeOf(loom.shown().sessions.band, loom.band())).toBeNull();
});

it('warns of a plan that lies ahead, though it has since been switched off', () => {
  const band = bandTurning('FFFF');
  const planned = { ...band, design: setReverseForMe(band.design, 'turning') };
  const on = resumeSession(weaveAt(band, 17), planned, 4);
  const { history } = resumeSession(goToPick(on, 21), band, 4);
  expect(olderPicksPhrase(olderPicksFrom(history, 10), 10)).toBe(
    'From pick 17, the band was woven with Reverse for me set differently',
  );
  expect(olderPicksFrom(history, 21)).toBeUndefined();
});
