import { expect, it } from 'vitest';
import { bandTurning, LARGEST, randomBand } from '../../../testing/bands';
import { nodeDatabase, openNodeRepository } from '../../../testing/nodeDatabase';
import { addPick, flipTurn } from '../weaving/pickEdits';
import { FORMAT_VERSION, NewerFormat } from './migrations';

async function holding(band) {
  const database = nodeDatabase();
  const repository = await openNodeRepository(database);
  await repository.saveBand(band);
  const value = (sql) => Object.values(database.sqlite.prepare(sql).get())[0];
  return { database, repository, value };
}

const band = bandTurning('FFB', 'BFF');

it('writes two rows for a flipped turn in the largest band', async () => {
  const large = randomBand(1, LARGEST);
  const { repository, value } = await holding(large);
  const before = value('SELECT total_changes()');
  await repository.saveBand({ ...large, design: flipTurn(large.design, 200, 15) });
  expect(value('SELECT total_changes()') - before).toBe(2);
});

it('leaves no rows of a deleted band', async () => {
  const { repository, value } = await holding(band);
  await repository.deleteBand('band');
  for (const table of ['bands', 'cards', 'packs', 'picks']) {
    expect(value(`SELECT count(*) FROM ${table}`)).toBe(0);
  }
});

it('keeps the old band whole when a save fails half way, and saves it all on retry', async () => {
  const { database, repository } = await holding(band);
  const edited = { ...band, name: 'Edited', design: addPick(band.design) };
  database.sqlite.exec(
    "CREATE TRIGGER full BEFORE INSERT ON picks BEGIN SELECT RAISE(ABORT, 'full'); END",
  );
  await expect(repository.saveBand(edited)).rejects.toThrow('full');
  expect(await repository.getBand('band')).toEqual(band);
  database.sqlite.exec('DROP TRIGGER full');
  await repository.saveBand(edited);
  expect(await repository.getBand('band')).toEqual(edited);
});

it.each([
  'DELETE FROM picks WHERE position = 1',
  'DELETE FROM cards WHERE position = 3',
  "UPDATE picks SET turns = 'FX'",
  "UPDATE cards SET pack_id = 'gone' WHERE position = 0",
  "UPDATE bands SET palette = '[]'",
  "UPDATE bands SET warp = '{'",
])('refuses to show a damaged band as if it were whole: %s', async (damage) => {
  const { database, repository } = await holding(band);
  database.sqlite.exec(damage);
  await expect(repository.getBand('band')).rejects.toThrow();
  expect(await repository.listBands()).toHaveLength(1);
});

it('does not touch a database from a newer version', async () => {
  const database = nodeDatabase();
  database.sqlite.exec(`PRAGMA user_version = ${FORMAT_VERSION + 1}`);
  const before = database.sqlite.serialize();
  await expect(openNodeRepository(database)).rejects.toThrow(NewerFormat);
  expect(database.sqlite.serialize()).toEqual(before);
});
