import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { TextToDraw } from '../drawing/textPicture';
import { clamp } from '../weaving/lists';
import type { Band } from '../weaving/types';
import { packLabels } from '../words/packLabels';

// About 300 pixels to the inch in print.
const EM_PIXELS = { text: 38, title: 84 };
const TITLE_PIXELS = 2100;

/** All that the weaver typed and the PDF prints, each text once. */
export function namesIn({ name, design: { palette, packs } }: Band): TextToDraw[] {
  const others = new Set([
    ...palette.map(({ label }) => label),
    ...packs.map((pack) => pack.name),
    ...packLabels(packs),
  ]);
  others.delete(name);
  // A long title is set smaller to fit its line, so it needs fewer pixels.
  const titleEm = clamp(TITLE_PIXELS / countGraphemes(name), EM_PIXELS.text, EM_PIXELS.title);
  return [
    { text: name, emPixels: titleEm },
    ...[...others].map((text) => ({ text, emPixels: EM_PIXELS.text })),
  ];
}
