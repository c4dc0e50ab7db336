// Lists of cards are broken into lines here, because a text engine would also break them at the
// dash of a range. Noto Sans SemiBold in ems, and 4% more: Android rounds a size up to whole pixels.
const LETTER = 0.62;
const DIGIT = 0.6;
const WIDTHS: Record<string, number> = { ',': 0.29, ' ': 0.27, '–': 0.52 };

export function emsOf(text: string): number {
  let ems = 0;
  for (const character of text) ems += WIDTHS[character] ?? (character <= '9' ? DIGIT : LETTER);
  return ems;
}

export function linesOf(text: string, ems: number): string[] {
  const lines: string[] = [];
  let used = Infinity;
  for (const word of text.split(' ')) {
    const wide = emsOf(word);
    used += WIDTHS[' '] + wide;
    if (used <= ems) lines[lines.length - 1] += ` ${word}`;
    else {
      lines.push(word);
      used = wide;
    }
  }
  return lines;
}

/** The first wording that fits whole in so many lines, or else the last. */
export function firstThatFits(wordings: string[], ems: number, mostLines: number): string {
  const fits = (lines: string[]): boolean =>
    lines.length <= mostLines && lines.every((line) => emsOf(line) <= ems);
  return (
    wordings
      .map((text) => linesOf(text, ems))
      .find(fits)
      ?.join('\n') ?? wordings.at(-1)!
  );
}
