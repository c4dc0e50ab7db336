import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import type { Cloth } from '@/shared/weaving/stitches';
import { BandScroll } from '../band/BandScroll';
import { layout, useScreen } from '../ui/layout';
import { Text } from '../ui/Text';

// Drawn on each side, so that the cloth before the first reversal and after the last can be seen.
const MARGIN_PICKS = 12;
const LEAST_PICKS = 32;

interface Span {
  firstPick: number;
  picks: number;
  ticks: number[];
}

/** The picks to draw, from the current one to past these reversals. */
export function pictureSpan(pick: number, reversals: number[], lastPick = Infinity): Span {
  const firstPick = Math.max(1, pick - MARGIN_PICKS);
  const wanted = Math.max(pick + LEAST_PICKS, ...reversals.map((at) => at + MARGIN_PICKS));
  const picks = Math.min(wanted, lastPick) - firstPick + 1;
  return { firstPick, picks, ticks: reversals.length > 0 ? reversals : [pick] };
}

interface Props extends Span {
  cloth: Cloth;
  /** Of the screen's height. */
  share: number;
  caption: string;
}

/** The band that a choice would make, for a sheet to show before Apply. */
export function PlanPicture({ share, caption, ...band }: Props): ReactElement {
  const { width, height } = useScreen();
  return (
    <View style={layout.panel}>
      <BandScroll {...band} width={width - 2 * space.l - 2} height={Math.round(height * share)} />
      <Text preset="caption" colour={colours.quiet} style={layout.centredText}>
        {caption}
      </Text>
    </View>
  );
}

export function pointersCaption(pick: number, reversals: number[]): string {
  if (reversals.length > 0) return 'Picks go up. The pointers are reversals.';
  return pick > 1 ? 'Picks go up. You are at the pointer.' : 'Picks go up, with no reversal.';
}
