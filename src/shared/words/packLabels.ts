import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { cachedBy } from '../weaving/lists';

interface Named {
  name: string;
}

const NUMBERED_PACK = /^pack (\d{1,3})$/i;
// East Asian characters and emoji, of which two fill the room of three letters.
const WIDE = /[\u2e80-\uffff]/;
// Numbers mean cards, and a letter alone means a hole, a turn or a slant.
const MISLEADING = /^([\p{N}\p{P}\p{Sm}]*|[a-z])$/iu;

const keyOf = (label: string): string => label.toLowerCase();

/** What a name could be shortened to, best first. The last is the stem of a numbered label. */
function shortenings(name: string): string[] {
  const plain = name.normalize('NFKC').replace(/[\u200b\u200e\u200f\u2060]/g, '');
  const [, text, number = ''] = /^([^]*?)\s*(\d{1,2})?$/.exec(plain.trim())!;
  const words = text.replace(/^pack\b/i, 'P').split(/\s+/);
  const letters = [...splitGraphemes(words.join(''))];
  const [lastInitial = ''] = splitGraphemes(words.at(-1)!);
  const stem = letters.slice(0, WIDE.test(text) ? 1 : 2).join('');
  const start = letters.slice(0, WIDE.test(text) ? 2 : 3).join('');
  const capital = [...lastInitial.toUpperCase()][0] ?? '';
  const labels = number
    ? [stem + number, (letters[0] ?? '') + capital + number]
    : [start, stem + capital, stem + (letters.at(-1) ?? '')];
  return [...labels, stem].map((label) =>
    MISLEADING.test(label) ? `P${[...splitGraphemes(label)].slice(0, 3).join('')}` : label,
  );
}

function labelsOf(names: string[]): string[] {
  const labels: string[] = names.map(() => '');
  const taken = new Set<string>();
  const give = (index: number, label: string): void => {
    if (MISLEADING.test(label) || taken.has(keyOf(label))) return;
    labels[index] = label;
    taken.add(keyOf(label));
  };

  names.forEach((name, index) => {
    if (NUMBERED_PACK.test(name)) give(index, name.replace(NUMBERED_PACK, 'P$1'));
  });
  const choices = names.map((name, index) => (labels[index] ? [] : shortenings(name)));
  const stems = choices.map((choice) => choice.pop() ?? '');
  // A label that fits two packs goes to neither, so that it cannot be taken for the other's.
  for (let rank = 0; rank < 3; rank++) {
    const wanted = choices.map((choice, index) => (labels[index] ? '' : (choice[rank] ?? '')));
    const keys = wanted.map(keyOf);
    wanted.forEach((label, index) => {
      if (keys.indexOf(keys[index]) === keys.lastIndexOf(keys[index])) give(index, label);
    });
  }
  stems.forEach((stem, index) => {
    const start = /^P?$|\d/.test(stem) ? 'Pk' : [...splitGraphemes(stem)].slice(0, 2).join('');
    for (let number = 1; !labels[index]; number++) give(index, `${start}${number}`);
  });
  return labels;
}

/**
 * A distinct label of at most four characters for each of a band's packs, in their order: "Pack 3"
 * is P3, "Pattern 2" is Pa2 and "Border" is Bor. Pass the whole list, as labels avoid each other.
 */
export const packLabels = cachedBy((packs: readonly Named[]): string[] =>
  labelsOf(packs.map(({ name }) => name)),
);
