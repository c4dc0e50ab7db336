import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import type { Cloth } from '@/shared/weaving/stitches';
import type { ReverseForMe } from '@/shared/weaving/types';
import { BandScroll } from '../band/BandScroll';
import { FlipBordersChoice } from '../twist/FlipBordersChoice';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { layout, useScreen } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

// Drawn on each side, so that the cloth before the first reversal and after the last can be seen.
const MARGIN_PICKS = 12;
const LEAST_PICKS = 32;
const PICTURE_SHARE = 0.42;

interface Props {
  /** As the band has it, and as it is chosen here. */
  was: ReverseForMe;
  chosen: ReverseForMe;
  hasBorders: boolean;
  summary: string;
  cloth: Cloth;
  pick: number;
  reversals: number[];
  onChoose: (chosen: ReverseForMe) => void;
  onApply: () => void;
  onCancel: () => void;
}

/** Reverse for me from the current pick, drawn as far as its second reversal. */
export function PlanSheet(props: Props): ReactElement {
  const { was, chosen, hasBorders, summary, cloth, pick, reversals, onChoose } = props;
  const { width, height } = useScreen();
  const first = Math.max(1, pick - MARGIN_PICKS);
  const last = Math.max(pick + LEAST_PICKS, ...reversals.map((at) => at + MARGIN_PICKS));
  const on = chosen !== 'off';
  return (
    <Sheet
      title="Reverse for me"
      onCancel={props.onCancel}
      action={
        <Button kind="primary" title="Apply" disabled={chosen === was} onPress={props.onApply} />
      }
    >
      <Text preset="note">{summary}</Text>
      {was !== 'off' && (
        <Choice
          role="switch"
          title="Reverse for me"
          checked={on}
          onPress={() => onChoose(on ? 'off' : was)}
        />
      )}
      <View style={layout.panel}>
        <BandScroll
          cloth={cloth}
          firstPick={first}
          picks={last - first + 1}
          width={width - 2 * space.l - 2}
          height={height * PICTURE_SHARE}
          ticks={reversals.length > 0 ? reversals : [pick]}
        />
        <Text preset="caption" colour={colours.quiet} style={layout.centredText}>
          Picks go up.{' '}
          {reversals.length > 0 ? 'The pointers are reversals.' : 'You are at the pointer.'}
        </Text>
      </View>
      {on && hasBorders && <FlipBordersChoice way={chosen} onChange={onChoose} />}
    </Sheet>
  );
}
