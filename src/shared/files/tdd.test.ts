import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { bandFromDraft, knownDrafts } from '../../../testing/bands';
import { read } from '../../../testing/libraries';
import { stitchRows } from '../../../testing/stitchRows';
import { clothOf, EMPTY_HOLE } from '../weaving/stitches';

const sample = (name) => readFileSync(`testing/tdd/${name}.tdd`, 'utf8');
const FIVE = sample('made-up-five-packs');
const bandOf = (text) => read(text).entries[0].band;

/** Without ids, and whatever the order of the palette and the packs. */
const cardsOf = ({ design: { cards, palette, packs } }) =>
  cards.map(({ holes, slant, packId }) => ({
    hexes: holes.map((hole) => palette.find(({ id }) => id === hole)?.hex.toUpperCase() ?? hole),
    slant,
    turns: packs.find(({ id }) => id === packId).turns,
  }));

const folder = process.env.TDDS ?? 'testing/tdd';
const written = knownDrafts().flatMap((draft) => {
  const files = readdirSync(folder).filter((file) => file.endsWith('.tdd'));
  const texts = files.map((file) => readFileSync(`${folder}/${file}`, 'utf8'));
  return texts.filter((text) => text.includes(`# ${draft.name}\n`)).map((text) => [draft, text]);
});

it('weaves the rows of each draft that the tool wrote', () => {
  expect(written.length).toBeGreaterThan(0);
  for (const [draft, text] of written) {
    const band = bandOf(text);
    expect(cardsOf(band)).toEqual(cardsOf(bandFromDraft(draft)));
    const rows = draft.expected.threeRepeats;
    expect(stitchRows(clothOf(band.design), rows.length)).toEqual(rows);
    expect(band.design.palette).toHaveLength(draft.palette.length);
    expect(band.design.packs).toHaveLength(new Set(cardsOf(band).map(({ turns }) => turns)).size);
  }
});

it('takes a line of spaces as an empty hole, the first line too', () => {
  const without = (hole) =>
    cardsOf(bandOf(FIVE)).map((card) => ({ ...card, hexes: card.hexes.with(hole, EMPTY_HOLE) }));
  expect(cardsOf(bandOf(sample('empty-row')))).toEqual(without(3));
  expect(cardsOf(bandOf(FIVE.replace('33231220201133', ' '.repeat(14))))).toEqual(without(0));
});

it.each([
  ['a byte-order mark', `\uFEFF${FIVE}`],
  ['CRLF', FIVE.replaceAll('\n', '\r\n')],
  ['no last newline', FIVE.trimEnd()],
  ['spaces at line ends', FIVE.replaceAll('\n', '  \n')],
  ['capitals', FIVE.toUpperCase()],
  ['more comments', FIVE.replaceAll('\n\n', '\n\n# A note\n')],
  ['version 1.0', FIVE.replace('v1.1', 'v1.0').replace(/T+\n/, '')],
  ['a short line of T', FIVE.replace(/T+\n/, 'TT\n')],
])('reads the same band with %s', (_, text) => {
  expect(cardsOf(bandOf(text))).toEqual(cardsOf(bandOf(FIVE)));
});

describe('says what it had to fill in or shorten', () => {
  it.each([
    ['Brześć #2 <b>', 'Brześć #2 <b>', []],
    ['', 'Untitled draft', []],
    ['é'.repeat(61), 'é'.repeat(60), ['The name is shortened to 60 characters.']],
  ])('the name “%s”', (name, kept, said) => {
    const { entries, cautions } = read(FIVE.replace('Five packs', name));
    expect([entries[0].band.name, cautions]).toEqual([kept, said]);
  });

  it('a shade', () => {
    const { entries, cautions } = read(FIVE.replace(/3 - .*\n/, ''));
    expect(entries[0].band.design.palette[3].hex).toBe('#009900');
    expect(cautions).toEqual(['The draft gives no shade for 1 colour. Check the palette.']);
  });
});

function draftOf(cards, picks, angleAt = () => '/') {
  const line = (characterAt) => Array.from({ length: cards }, (_, at) => characterAt(at)).join('');
  const turning = Array.from({ length: picks }, (_, pick) => line((card) => angleAt(card, pick)));
  const threading = [...'0101S'].map((character) => character.repeat(cards));
  return ['# tdd v1.1', '# Made', '', ...turning, '', ...threading].join('\n');
}

it.each([
  ['Cards 3–4 idle on every other pick', sample('idling-cards')],
  ['have 6 holes', sample('six-holes')],
  ['2 to 80 cards, and this one has 81', draftOf(81, 4)],
  ['1 to 400 picks, and this one has 401', draftOf(4, 401)],
  ['needs 31 packs', draftOf(31, 31, (card, pick) => (card === pick ? '/' : '\\'))],
  ['Card 1 needs at least one thread', draftOf(2, 1).replace(/^\d(?=\d$)/gm, ' ')],
  ['newer version', FIVE.replace('v1.1', 'v2.0')],
  ['Line 5 of this draft should hold only the turns', FIVE.replace('\n/\\', '\n|\\')],
  ['Line 19 of this draft has 0 cards, not 14', sample('empty-row').replace(/ +\n/, '\n')],
  ['should give a colour', FIVE.replace('#f2e6c9', 'cream')],
])('refuses with “%s”', (cause, text) => {
  expect(() => read(text)).toThrow(cause);
});

it('knows a draft that is cut anywhere before the end of its slants, or inside a colour', () => {
  for (let length = '# tdd'.length; length < FIVE.indexOf('\nTTT'); length++) {
    expect(() => read(FIVE.slice(0, length))).toThrow('cut short');
  }
  expect(() => read(FIVE.slice(0, -3))).toThrow('cut short');
});
