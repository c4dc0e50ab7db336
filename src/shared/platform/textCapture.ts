import type { HostInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { TEXT_PICTURE, type TextToDraw } from '../drawing/textPicture';

/** The line of text that a view holds, as a JPEG in base64. */
export type CaptureText = (view: HostInstance, line: TextToDraw) => Promise<string>;

export const captureText: CaptureText = (view) =>
  captureRef(view, {
    format: 'jpg',
    quality: TEXT_PICTURE.quality,
    result: 'base64',
    // iOS's other way gives a blank picture of a view that is wider than the screen.
    useRenderInContext: true,
  });
