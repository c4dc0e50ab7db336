import { bandFromDraft, bandTurning, knownDrafts, LARGEST, randomBand } from '../testing/bands';
import { expect, test } from './app';
import { stitchesIn } from './stitchesIn';

const turnsOf = async (app) => (await app.stored()).bands[0].design.packs.map((pack) => pack.turns);
const reversed = (text) => [...text].reverse().join('');

/** Scrolls the grid that holds a mounted cell until the wanted one is mounted too. */
async function tapCell(app, name, axis, offset) {
  if ((await app.control(name).count()) === 0) {
    const cell = app.control(/^(Card \d+ slant|Pick \d+), /).first();
    await cell.evaluate(
      (element, [side, to]) => {
        for (let box = element; box; box = box.parentElement) {
          if (
            /auto|scroll/.test(getComputedStyle(box)[side === 'left' ? 'overflowX' : 'overflowY'])
          ) {
            box[side === 'left' ? 'scrollLeft' : 'scrollTop'] = to;
          }
        }
      },
      [axis, offset],
    );
  }
  await app.tap(name);
}

for (const draft of knownDrafts().filter(({ picks, packs }) => picks.length * packs.length < 70)) {
  test(`${draft.name}, tapped in, previews and weaves as the draft says`, async ({ app }) => {
    const { cards, picks, packs, palette } = draft;
    await app.open();
    await app.tap('New band');
    for (let more = 2; more < palette.length; more++) await app.tap('Add colour');
    await app.field('Name').fill(draft.name);
    await app.field('Cards').fill(`${cards.length}`);
    await app.tap('Create');
    for (let colour = 1; colour < palette.length; colour++) {
      await app.tap(`Colour ${colour + 1}`);
      for (const [card, { holes }] of cards.entries()) {
        for (const [hole, letter] of [...'ABCD'].entries()) {
          if (holes[hole] === `${colour}`) await app.tap(`Card ${card + 1} hole ${letter}`);
        }
      }
    }
    for (const [card, { slant }] of cards.entries()) {
      if (slant === 'Z') await app.tap(`Card ${card + 1} slant`);
    }
    for (let pack = 1; pack < packs.length; pack++) {
      const [first, ...rest] = cards.flatMap((card, at) => (card.pack === pack ? [at + 1] : []));
      await app.tap(
        `Card ${first} pack`,
        'New pack',
        ...rest.map((n) => `Assign card ${n}`),
        'Done',
      );
    }
    await app.tap('Turning');
    for (const [pick, turns] of picks.entries()) {
      if (pick > 0) await app.tap('Add pick');
      for (const [pack, turn] of [...turns].entries()) {
        const copied = picks[pick - 1]?.[pack] ?? 'F';
        if (turn !== copied) await app.tap(`Pick ${pick + 1}, Pack ${pack + 1}`);
      }
    }

    await app.tap('Preview', 'Show 3 repeats');
    const yarns = (await app.stored()).bands[0].design.palette;
    const rows = draft.expected.threeRepeats;
    // A long band opens scrolled, with only a part of it drawn.
    if (rows.length > 40) await app.tap('Zoom out');
    const preview = app.find(`Band, ${cards.length} cards, ${rows.length} picks`);
    expect(await stitchesIn(preview, cards.length, rows.length, yarns)).toEqual(rows);

    await app.tap('Start weaving');
    await app.jumpTo(12);
    expect(await stitchesIn(app.find('Woven band, 12 rows'), cards.length, 12, yarns)).toEqual(
      rows
        .slice(0, 12)
        .reverse()
        .map(({ colours, angles }) => ({ colours: reversed(colours), angles: reversed(angles) })),
    );
  });
}

test('a bad name or card count gets an inline error and makes no band', async ({ app }) => {
  await app.open();
  await app.createBand('  ', 81);
  await expect(app.text('Enter a name.')).toBeVisible();
  await expect(app.text('Enter a whole number from 2 to 80.')).toBeVisible();
  await app.field('Name').fill('x'.repeat(61));
  await expect(app.text('Use at most 60 characters; this has 61.')).toBeVisible();
  expect((await app.stored()).bands).toEqual([]);
});

test('picks are inserted, moved and deleted, each as one undo step', async ({ app }) => {
  await app.edit(bandTurning('FBB'), 'Turning');
  await expect(app.control('Undo')).toBeDisabled();
  await app.tap(
    'Select pick 1',
    'Insert pick',
    'Move pick 2 down',
    'Select pick 1',
    'Delete pick 1',
  );
  await expect.poll(() => turnsOf(app)).toEqual(['BFB']);
  await app.tap('Undo', 'Undo');
  await expect.poll(() => turnsOf(app)).toEqual(['FFBB']);
  await app.tap('Redo');
  await expect.poll(() => turnsOf(app)).toEqual(['FBFB']);
});

test('cards are added, removed and swapped, and a pack is renamed', async ({ app }) => {
  await app.edit(bandTurning('F', 'B'));
  await app.tap('Select card 2', 'Tools', 'Add card', 'Done');
  await expect(app.control('Card 3 slant, Z')).toBeVisible();
  await app.tap('Swap B and D');
  await expect(app.control('Card 1 hole B, colour 4')).toBeVisible();
  await app.tap('Card 1 pack', 'Rename Pack 1');
  await app.field('Pack name').fill('pack 2');
  await app.tap('Save');
  await expect(app.text('Another pack has this name.')).toBeVisible();
  await app.field('Pack name').fill(' Border ');
  await app.tap('Save', 'Done', 'Select card 5', 'Tools', 'Delete card 5', 'Delete card 4');
  await expect(app.text('Pack 2 had no cards left, so it was removed.')).toBeVisible();
  await app.tap('Done');
  await expect(app.control(/^Card \d pack, Border$/)).toHaveCount(3);
});

test('a colour is added, edited and removed, unless it is in use', async ({ app }) => {
  await app.edit(bandTurning('F'));
  await app.tap('Add colour');
  await app.field('Hex').fill('12zz56');
  await app.tap('Save');
  await expect(app.text('Enter six hex digits')).toBeVisible();
  await app.field('Hex').fill('ab12cd');
  await app.field('Label').fill('Silk');
  await app.tap('Save', 'Card 1 hole A');
  await expect(app.control('Colour 5, Silk')).toBeChecked();
  await expect
    .poll(async () => (await app.stored()).bands[0].design.palette[4]?.hex)
    .toBe('#AB12CD');
  await app.tap('Edit colour', 'Remove colour');
  await expect(app.text('This colour is in use in 1 hole.')).toBeVisible();
  await app.tap('Cancel', 'Undo', 'Edit colour', 'Remove colour');
  await expect(app.control(/^Colour \d/)).toHaveCount(4);
});

test('each limit stops with a reason', async ({ app }) => {
  await app.edit(randomBand(1, LARGEST));
  const steps = [
    [['Tools', 'Add card'], 'at most 80 cards'],
    [['Done', 'Add colour'], 'at most 12 colours'],
    [['Card 1 pack', 'New pack'], 'at most 30 packs'],
    [['Done', 'Turning', 'Add pick'], 'at most 400 picks'],
  ];
  for (const [taps, reason] of steps) {
    await app.tap(...taps);
    await expect(app.text(reason)).toBeVisible();
  }
});

test('the largest band is edited and woven with only what is in view mounted', async ({ app }) => {
  const band = randomBand(2, LARGEST);
  const expectFewNodes = async () => expect(await app.page.locator('*').count()).toBeLessThan(1200);
  await app.edit(band);
  await expect(app.control('Card 80 slant')).toHaveCount(0);
  await tapCell(app, 'Card 80 slant', 'left', 9999);
  await expectFewNodes();
  await app.tap('Turning');
  await expect(app.control('Pick 400, Pack 1')).toHaveCount(0);
  await tapCell(app, 'Pick 400, Pack 1', 'top', 99999);
  await tapCell(app, 'Pick 400, Pack 30', 'left', 9999);
  await expectFewNodes();
  const lastTurns = ({ cards, packs }) => [
    cards[79].slant,
    packs[0].turns[399],
    packs[29].turns[399],
  ];
  const flipped = lastTurns(band.design).map(
    (letter) => ({ S: 'Z', Z: 'S', F: 'B', B: 'F' })[letter],
  );
  await expect.poll(async () => lastTurns((await app.stored()).bands[0].design)).toEqual(flipped);
  await app.tap('Preview', 'Show 3 repeats');
  await expectFewNodes();
  await app.tap('Start weaving');
  await app.jumpTo(100_000);
  await expect(app.find('Woven band, 100000 rows')).toBeVisible();
  await expectFewNodes();
});

test('Preview says when the cards are back at their start', async ({ app }) => {
  await app.edit(
    bandFromDraft(knownDrafts('testing/drafts').find(({ name }) => name === 'Odd repeat')),
    'Preview',
  );
  await expect(app.text('back at their start after 4 repeats')).toBeVisible();
});
