import { readFileSync } from 'node:fs';
import { create } from '@cantoo/fontkit';
import { describe, expect, test } from 'vitest';
import { range } from '../weaving/lists';
import { turnsByCard } from '../words/loomWords';
import { cardFontSize, fittedHeadline } from './deckLayout';

const font = create(
  readFileSync('node_modules/@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
);

describe.each([1.75, 2, 2.625, 2.75, 3, 3.5])('on Android, at %d pixels a point', (density) => {
  // It rounds both a font size and a fixed width up to whole pixels.
  const wraps = (text, fontSize, width) =>
    (font.layout(text).advanceWidth / font.unitsPerEm) * Math.ceil(fontSize * density) >
    Math.ceil(width * density);

  test("a card's number stays on one line", () => {
    const widths = range(120, 370).map((tenths) => tenths / 10);
    expect(widths.filter((width) => wraps('80', cardFontSize(width), width))).toEqual([]);
  });

  test('no line of the lists wraps again', () => {
    const lists = turnsByCard(range(0, 79).map((index) => ({ turn: 'FB'[index % 2] })));
    const wrapping = range(296, 406).flatMap((width) =>
      [60, 85, 120].flatMap((height) => {
        const { fontSize, lines } = fittedHeadline(lists, width, height);
        return lines.filter((line) => wraps(line, fontSize, width));
      }),
    );
    expect(wrapping).toEqual([]);
  });
});
