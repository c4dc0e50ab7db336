import { beforeEach, describe, expect, it } from 'vitest';
import { bandTurning, LARGEST, NOW, randomBand, seeded } from '../../../testing/bands';
import { reversePack, untwistPack, weaveAt } from '../../../testing/weaves';
import { openNodeRepository } from '../../../testing/nodeDatabase';
import { randomEdit } from '../../../testing/randomEdits';
import { attempt, Refusal } from '../weaving/limits';
import { goToPick } from '../weaving/session';
import { createMemoryRepository } from './memoryRepository';

const band = bandTurning('FFB', 'BFF');
const session = weaveAt(band, 12);

describe.each([
  ['SQLite', () => openNodeRepository()],
  ['memory', createMemoryRepository],
])('%s', (_, open) => {
  let repository;
  beforeEach(async () => (repository = await open()) && undefined);

  it('starts empty, with the default settings', async () => {
    expect(await repository.listBands()).toEqual([]);
    expect(await repository.getBand('band')).toBeNull();
    expect(repository.getSettings()).toEqual({
      twistLimit: 4,
      units: 'cm',
      defaultTakeUp: 10,
      newestPick: 'bottom',
      previewLength: 'repeat',
      previewFace: 'front',
      previewZoom: 0,
    });
  });

  it('keeps settings', () => {
    const settings = { ...repository.getSettings(), twistLimit: 9, units: 'in', previewZoom: -2 };
    repository.saveSettings(settings);
    expect(repository.getSettings()).toEqual(settings);
  });

  it('gives back the largest band whole', async () => {
    await repository.saveBand(randomBand(3, LARGEST));
    expect(await repository.getBand('band')).toEqual(randomBand(3, LARGEST));
  });

  it.each([`Åse's "Brześć" / Ткань 🧶`, `'); DROP TABLE bands;--`, '../../x', '007', '["a"]'])(
    'keeps the name %s as text',
    async (name) => {
      const packs = band.design.packs.map((pack) => ({ ...pack, name }));
      const named = { ...band, name, design: { ...band.design, packs } };
      await repository.saveBand(named);
      expect(await repository.getBand('band')).toEqual(named);
      expect(await repository.listBands()).toEqual([
        { id: 'band', name, updatedAt: NOW, wovenAt: null },
      ]);
    },
  );

  it('holds the last of many saves that overlap', async () => {
    const random = seeded(7);
    let edited = band;
    for (let round = 0; round < 30; round++) {
      const saves = Array.from({ length: 10 }, () => {
        const design = attempt(() => randomEdit(edited.design, random));
        if (!(design instanceof Refusal)) edited = { ...edited, design };
        return repository.saveBand(edited);
      });
      await Promise.all(saves);
      expect(await repository.getBand('band')).toEqual(edited);
    }
  });

  it('keeps a weave, through Next and through an edit of its band', async () => {
    const marked = untwistPack(reversePack(session, band, 'pack0', 5), band, 'pack1');
    await repository.saveBand(band);
    await repository.saveSession(session);
    await repository.saveSession(marked);
    await repository.saveSession(goToPick(marked, 13));
    await repository.saveBand({ ...band, name: 'Renamed' });
    expect(await repository.getSession('band')).toEqual({ ...marked, currentPick: 13 });
    expect((await repository.listBands())[0].wovenAt).toBe(NOW);
  });

  it('ends a weave, and can take it back', async () => {
    await repository.saveBand(band);
    await repository.saveSession(session);
    await repository.deleteSession('band');
    expect(await repository.getSession('band')).toBeNull();
    await repository.saveSession(session);
    expect(await repository.getSession('band')).toEqual(session);
  });

  it('deletes a band with its weave, and no other', async () => {
    await repository.saveBand(band);
    await repository.saveBand({ ...band, id: 'other' });
    await repository.saveSession(session);
    await repository.deleteBand('band');
    expect(await repository.getSession('band')).toBeNull();
    expect(await repository.getBand('other')).toEqual({ ...band, id: 'other' });
    await expect(repository.saveSession(session)).rejects.toThrow();
  });
});
