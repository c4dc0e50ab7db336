import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colours } from '@/shared/theme/tokens';
import type { PackStep } from '@/shared/weaving/loom';
import { isFlagged } from '@/shared/weaving/loomTwist';
import { cardsPhrase, turnsPhrase } from '@/shared/words/counts';
import { alertAdvice, alertCaption, topHolesPhrase } from '@/shared/words/loomWords';
import { ReverseBadge } from '../twist/ReverseBadge';
import { SwivelsChoice } from '../twist/SwivelsChoice';
import { Button, IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  step: PackStep;
  /** Every reversal and untwist of the weave, in words. */
  marks: string[];
  onReverseNow: () => void;
  /** Absent in the band's last repeat. */
  onReverseLater?: () => void;
  onUntwist: () => void;
  onSwivels: (onSwivels: boolean) => void;
  onRemoveMark: (index: number) => void;
}

export function LoomPackSheet(props: Props): ReactElement {
  const { step, marks, onReverseNow, onReverseLater, onUntwist, onSwivels, onRemoveMark } = props;
  const { pack, cards, tops, twist, alert } = step;
  return (
    <Sheet title={pack.name}>
      <View>
        <View style={layout.row}>
          <Text preset="strong" style={layout.fill}>
            {turnsPhrase(twist)} of twist
          </Text>
          {isFlagged(alert) && <ReverseBadge />}
        </View>
        <Text preset="note" colour={colours.quiet}>
          {cardsPhrase(cards)}. On top after this turn: {topHolesPhrase(tops)}.
        </Text>
      </View>
      <Text>{alert ? `${alertCaption(alert)}. ${alertAdvice(alert)}` : alertAdvice(null)}</Text>
      <Button icon="reverse" title="Reverse now" onPress={onReverseNow} />
      {onReverseLater && <Button title="Reverse at next repeat" onPress={onReverseLater} />}
      <Button title="I untwisted it" onPress={onUntwist} />
      <SwivelsChoice pack={pack} onChange={onSwivels} />
      {marks.length > 0 && (
        <View>
          <Text role="heading" preset="label">
            Done at the loom
          </Text>
          {marks
            .map((mark, index) => (
              <View key={index} style={layout.row}>
                <Text preset="note" style={layout.fill}>
                  {mark}
                </Text>
                <IconButton
                  icon="trash"
                  name={`Remove ${mark}`}
                  onPress={() => onRemoveMark(index)}
                />
              </View>
            ))
            .reverse()}
        </View>
      )}
    </Sheet>
  );
}
