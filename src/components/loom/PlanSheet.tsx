import type { ReactElement } from 'react';
import type { Cloth } from '@/shared/weaving/stitches';
import type { ReverseForMe } from '@/shared/weaving/types';
import { FlipBordersChoice } from '../twist/FlipBordersChoice';
import { pictureSpan, PlanPicture, pointersCaption } from '../twist/PlanPicture';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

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
      <PlanPicture
        cloth={cloth}
        {...pictureSpan(pick, reversals)}
        share={PICTURE_SHARE}
        caption={pointersCaption(pick, reversals)}
      />
      {on && hasBorders && <FlipBordersChoice way={chosen} onChange={onChoose} />}
    </Sheet>
  );
}
