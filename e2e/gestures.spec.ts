import { clothOf } from '../src/shared/weaving/stitches';
import { knownDrafts } from '../testing/bands';
import { gesturesFor, perform } from '../testing/gestures';
import { stitchRows } from '../testing/stitchRows';
import { expect, test } from './app';

// The last two are published drafts, for a run with DRAFTS set.
const MOST_GESTURES = {
  'Five packs': 74,
  'Odd repeat': 33,
  'Odd repeat, mirrored': 35,
  "Ram's horn": 46,
  'Hallstatt 123': 180,
};

const backwards = (text) => [...text].reverse().join('');

/** A draft with its reflection beside it. */
function mirrored({ name, cards, expected, ...draft }) {
  const twins = cards
    .toReversed()
    .map((card) => ({ ...card, slant: card.slant === 'S' ? 'Z' : 'S' }));
  const threeRepeats = expected.threeRepeats.map(({ colours, angles }) => ({
    colours: colours + backwards(colours),
    angles: angles + backwards(angles).replace(/./g, (angle) => (angle === '/' ? '\\' : '/')),
  }));
  return {
    ...draft,
    name: `${name}, mirrored`,
    cards: [...cards, ...twins],
    expected: { threeRepeats },
  };
}

const drafts = knownDrafts().flatMap((draft) => [draft, mirrored(draft)]);

for (const draft of drafts.filter(({ name }) => name in MOST_GESTURES)) {
  const { name, picks, packs, expected } = draft;
  test(`${name} is entered by touch in ${MOST_GESTURES[name]} gestures or fewer`, async ({
    app,
  }) => {
    test.slow();
    const gestures = gesturesFor(draft);
    await app.open();
    for (const gesture of gestures) await perform(app, gesture);
    console.log(`${name}: ${gestures.length} gestures.`);
    expect(gestures.length).toBeLessThanOrEqual(MOST_GESTURES[name]);

    await expect(async () => {
      const { design } = (await app.stored()).bands[0];
      expect(design.packs).toHaveLength(packs.length);
      expect(stitchRows(clothOf(design), 3 * picks.length)).toEqual(expected.threeRepeats);
    }).toPass({ timeout: 10_000 });
  });
}
