// Writes the database of today's format: format 1's two bands, and a weave for each thing that has
// been added since. Run it only while the format is unreleased: npx tsx testing/formats/writeLatest.ts
import { copyFileSync } from 'node:fs';
import { FORMAT_VERSION } from '../../src/shared/storage/migrations';
import { balancePack } from '../../src/shared/weaving/balance';
import { addPack } from '../../src/shared/weaving/packEdits';
import { flipTurn } from '../../src/shared/weaving/pickEdits';
import { goToPick, resumeSession, unweavePick } from '../../src/shared/weaving/session';
import { bandTurning } from '../bands';
import { nodeDatabase, openNodeRepository } from '../nodeDatabase';
import { withPlan } from '../randomWeaves';
import { LIMIT, reversePack, weaveAt } from '../weaves';

const named = (id, ...turnsByPack) => ({ ...bandTurning(...turnsByPack), id, name: id });

function wovenOn(session, band, design, pick) {
  const edited = { ...band, design };
  return [edited, goToPick(resumeSession(session, edited, LIMIT), pick)];
}

/** Each gives a band and its weave. releasedFormats.test.ts has what they must show. */
const WEAVES = {
  planned(id) {
    const band = withPlan(named(id, 'FFFFFFFF', 'FFFFFFFF'), 'flipping');
    for (const border of band.design.cards.slice(0, 2)) border.holes.fill('colour1');
    return [band, weaveAt(band, 20)];
  },
  flipped(id) {
    const band = named(id, 'FFFF', 'FFBB');
    return [band, reversePack(weaveAt(band, 12), band, 'pack0', 9, 'flip')];
  },
  split(id) {
    const band = named(id, 'FFFF');
    const reversed = reversePack(weaveAt(band, 20), band, 'pack0', 17);
    return wovenOn(reversed, band, addPack(band.design, 0, 'pack1'), 22);
  },
  keptRow(id) {
    const band = named(id, 'FFFF');
    return wovenOn(weaveAt(band, 37), band, balancePack(band.design, 'pack0').design, 42);
  },
  unseenEdit(id) {
    const band = named(id, 'FFFF');
    return [{ ...band, design: flipTurn(band.design, 1, 0) }, weaveAt(band, 10)];
  },
  unweaving(id) {
    const band = named(id, 'FFFF');
    return [
      { ...band, threadedCards: 1 },
      { ...unweavePick(weaveAt(band, 7)), view: 'card' },
    ];
  },
};

async function write(file) {
  copyFileSync('testing/formats/1.db', file);
  const database = nodeDatabase(file);
  const repository = await openNodeRepository(database);
  for (const [id, weave] of Object.entries(WEAVES)) {
    const [band, session] = weave(id);
    await repository.saveBand(band);
    await repository.saveSession(session);
  }
  database.sqlite.exec('PRAGMA journal_mode = DELETE; VACUUM');
  database.sqlite.close();
}

void write(`testing/formats/${FORMAT_VERSION}.db`);
