import { expect, it } from 'vitest';
import { bandTurning, LARGEST, randomBand } from '../../../testing/bands';
import { nodeDatabase, openNodeRepository } from '../../../testing/nodeDatabase';
import { withPlan } from '../../../testing/randomWeaves';
import { reversePack, weaveAt } from '../../../testing/weaves';
import { loadBand } from '../store/bandActions';
import { openStore } from '../store/store';
import { addPick, deletePick, flipTurn, movePick } from '../weaving/pickEdits';
import { moveBy, resumeSession } from '../weaving/session';
import { parseHistory, storedHistory } from './storedHistory';

const text = ({ history }) => JSON.stringify(storedHistory(history));

it.each([
  ['a turn', 'off', 150, (design, count) => flipTurn(design, count, count % 30)],
  ['a turn, under a plan', 'turning', 350, (design, count) => flipTurn(design, count, count % 30)],
  ['a pick', 'off', 1100, (design, count) => (count % 2 ? addPick(design) : deletePick(design, 9))],
  ['the order of picks', 'off', 1200, (design, count) => movePick(design, count, count + 3)],
])('stores little for each edit of the largest band: %s', (_, way, most, edit) => {
  let band = withPlan(randomBand(1, LARGEST), way);
  let session = weaveAt(band);
  const before = text(session).length;
  for (let count = 0; count < 40; count++) {
    band = { ...band, design: edit(band.design, count) };
    session = resumeSession(moveBy(session, 3), band, 4);
  }
  expect((text(session).length - before) / 40).toBeLessThan(most);
  expect(parseHistory(JSON.parse(text(session)))).toEqual(session.history);
});

const set = (path, json) => `history = json_set(history, '$.${path}', json('${json}'))`;

it.each([
  'current_pick = 0',
  'current_pick = -5',
  'current_pick = 9000000000000',
  'total_picks = 0',
  "history = '{'",
  "history = 'null'",
  "last_woven = '{}'",
  set('stretches', '[]'),
  set('stretches[0].from', '2'),
  set('stretches[1].from', '0.5'),
  set('stretches[0].packs.pack0.turns', '[0, 0, ""]'),
  set('stretches[0].packs.pack0.turns', '[0, 0, "FXF"]'),
  set('stretches[0].packs', '{}'),
  set('stretches[1].packIdByCard.card0', '"gone"'),
  set('stretches[1].packIdByCard.stranger', '"pack0"'),
  set('stretches[1].plan.swing.low', '9999'),
  set('stretches[1].plan.swing.direction', '0'),
  set('stretches[1].plan.borders.pack0', '{"sign": 1, "room": {"low": 0, "high": 0}}'),
  set('marks[0].pick', '-1'),
  set('marks[0].kind', '"knot"'),
  "last_woven = json_set(last_woven, '$.picksPerCm', 0)",
  "last_woven = json_set(last_woven, '$.lengthCm', -1)",
])('lists a weave as unreadable, and leaves it as it is: %s', async (damage) => {
  const database = nodeDatabase();
  const repository = await openNodeRepository(database);
  const plain = bandTurning('FFB', 'BFF');
  const band = withPlan(plain);
  await repository.saveBand(band);
  const reversed = reversePack(weaveAt(plain, 9), plain, 'pack0', 4);
  await repository.saveSession(resumeSession(reversed, band, 4));
  database.sqlite.exec(`UPDATE sessions SET ${damage}`);
  const before = database.sqlite.serialize();

  const store = await openStore(await openNodeRepository(database));
  await store.dispatch(loadBand('band'));
  const { bands, sessions, unreadable } = store.getState().library;
  expect([bands.band, sessions, unreadable]).toEqual([band, {}, { band: 'weave' }]);
  expect(Buffer.compare(database.sqlite.serialize(), before)).toBe(0);
});
