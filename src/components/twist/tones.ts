import { colours } from '@/shared/theme/tokens';
import type { Tone } from '@/shared/words/editorTwist';

export const TONE_INKS: Record<Tone, string> = {
  danger: colours.danger,
  caution: colours.caution,
  planned: colours.flip,
  quiet: colours.quiet,
};

export const TONE_WASHES: Record<Tone, string> = {
  danger: colours.dangerWash,
  caution: colours.cautionWash,
  planned: colours.paper,
  quiet: colours.paper,
};
