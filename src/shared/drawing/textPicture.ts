/** A line of text for the system to draw, in whichever of its fonts have the characters. */
export interface TextToDraw {
  text: string;
  emPixels: number;
}

/** Gives a JPEG in base64 for each text, black on white. A PDF takes a JPEG without unpacking it. */
export type DrawTexts = (texts: TextToDraw[]) => Promise<string[]>;

/** Lengths in ems. Tall enough for Arabic's tails and Thai's stacked marks. */
export const TEXT_PICTURE = { height: 1.75, baseline: 1.22, margin: 0.06, quality: 0.8 };
