import { bandTurning } from '../testing/bands';
import { weaveAt } from '../testing/weaves';
import { expect, test } from './app';

const band = { ...bandTurning('FFB'), updatedAt: '2020-03-04T12:00:00.000Z' };

test('bands are listed with their facts, the last edited first', async ({ app }) => {
  const older = { ...band, id: 'older', name: 'Older', updatedAt: '2019-01-02T12:00:00.000Z' };
  await app.openWith({ bands: [older, band] });
  const rows = app.control(/, Edited /);
  await expect(rows.first()).toHaveAccessibleName('Test, 2 cards · 3 picks, Edited 4 Mar 2020');
  await app.tap('Older', 'Tools', 'Add card', 'Done', 'Go back');
  await expect(rows.first()).toHaveAccessibleName(/^Older, 3 cards/);
});

test('a rename is stored as typed and is no change to the pattern', async ({ app }) => {
  await app.openWith({ bands: [band], sessions: [weaveAt(band, 3)] });
  let current = band.name;
  for (const name of [`Åse's "Brześć" / Ткань`, `'); DROP TABLE bands;--`, '../../x']) {
    await app.tap(`Options for ${current}`, 'Rename');
    await app.field('Name').fill(name);
    await app.tap('Save');
    await expect.poll(async () => (await app.stored()).bands[0].name).toBe(name);
    await app.open();
    current = name;
  }
  await app.tap('Weave', 'Continue pick 3, ../../x');
  await expect(app.find('Pick 3')).toBeVisible();
  await expect(app.text('Pattern changed')).toHaveCount(0);
});

test('a duplicate has no weave and is edited apart from its original', async ({ app }) => {
  await app.openWith({ bands: [band], sessions: [weaveAt(band)] });
  await app.tap(
    'Options for Test',
    'Duplicate',
    'Test copy',
    'Tools',
    'Add card',
    'Done',
    'Go back',
  );
  await expect(app.control(/^Test copy, 3 cards/)).toBeVisible();
  await expect(app.control(/^Test, 2 cards/)).toBeVisible();
  await app.tap('Weave');
  await expect(app.control(/^Continue/)).toHaveCount(1);
});
