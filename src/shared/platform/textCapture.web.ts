import { TEXT_PICTURE } from '../drawing/textPicture';
import { colours } from '../theme/tokens';
import type { CaptureText } from './textCapture';

/** A browser cannot picture a view, so the line is drawn again on a canvas. */
export const captureText: CaptureText = async (_view, { text, emPixels }) => {
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d')!;
  const font = `${emPixels}px sans-serif`;
  // Isolated, so that it runs in the direction of its first letter.
  const line = `\u2068${text}\u2069`;
  const margin = TEXT_PICTURE.margin * emPixels;
  pen.font = font;
  canvas.width = Math.ceil(pen.measureText(line).width + 2 * margin);
  canvas.height = Math.round(TEXT_PICTURE.height * emPixels);
  pen.fillStyle = colours.white;
  pen.fillRect(0, 0, canvas.width, canvas.height);
  // A change of size resets the font.
  pen.font = font;
  pen.fillStyle = colours.black;
  pen.fillText(line, margin, TEXT_PICTURE.baseline * emPixels);
  return canvas.toDataURL('image/jpeg', TEXT_PICTURE.quality).split(',')[1];
};
