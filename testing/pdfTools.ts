import { readFileSync } from 'node:fs';
import { createCanvas } from '@napi-rs/canvas';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { TEXT_PICTURE } from '../src/shared/drawing/textPicture';

/** Stands in for the system's fonts with a square sign for each character, as in Chinese. */
function drawText({ text, emPixels: em }) {
  const signs = countGraphemes(text);
  const canvas = createCanvas(Math.ceil(signs * em), Math.ceil(TEXT_PICTURE.height * em));
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.lineWidth = em / 14;
  for (let stroke = 0; stroke < signs * 6; stroke++) {
    const at = (step) => 0.1 + 0.8 * Math.abs(Math.sin(stroke * step));
    const left = Math.floor(stroke / 6);
    pen.moveTo((left + at(1)) * em, (0.3 + at(2)) * em);
    pen.lineTo((left + at(3)) * em, (0.3 + at(5)) * em);
  }
  pen.stroke();
  return canvas.toBuffer('image/jpeg', 80).toString('base64');
}

export const PDF_TOOLS = {
  font: readFileSync(
    'node_modules/@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
    'base64',
  ),
  drawTexts: async (texts) => texts.map(drawText),
  pause: async () => {},
};

/** `colour` and `pack` give a name for each index. */
export function renamed(original, { band = original.name, colour = null, pack = null }) {
  const { palette, packs } = original.design;
  const design = {
    ...original.design,
    palette: palette.map((one, at) => ({ ...one, label: colour?.(at) ?? one.label })),
    packs: packs.map((one, at) => ({ ...one, name: pack?.(at) ?? one.name })),
  };
  return { ...original, name: band, design };
}
