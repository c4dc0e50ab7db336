import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, TARGET } from '@/shared/theme/tokens';
import type { PackState } from '@/shared/weaving/loom';
import { isFlagged } from '@/shared/weaving/loomTwist';
import { cardsPhrase, turnsPhrase } from '@/shared/words/counts';
import { alertAdvice, standingWord } from '@/shared/words/loomTwistWords';
import { ReverseBadge } from '../twist/ReverseBadge';
import { SwivelsChoice } from '../twist/SwivelsChoice';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { MarkList, type Marks } from './MarkList';

/** One thing to do about twist, with what it will do to the picture and to the twist. */
export interface Remedy {
  title: string;
  effect: string;
  twist: string;
  look?: 'first' | 'caution';
  /** Absent once it has been done. */
  onPress?: () => void;
}

function RemedyButton({ title, effect, twist, look, onPress }: Remedy): ReactElement {
  const first = look === 'first';
  const ink = first ? colours.paper : colours.quiet;
  return (
    <Tap
      aria-label={`${title}, ${effect} ${twist}`}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.remedy, look && styles[look]]}
    >
      <Text preset="label" colour={first ? colours.paper : colours.ink}>
        {title}
      </Text>
      <Text preset="caption" colour={look === 'caution' ? colours.caution : ink}>
        {effect} {twist}
      </Text>
    </Tap>
  );
}

interface Props extends Marks {
  state: PackState;
  remedies: Remedy[];
  onSwivels: (onSwivels: boolean) => void;
}

export function LoomPackSheet({ state, remedies, onSwivels, ...marks }: Props): ReactElement {
  const { pack, cardNumbers, twist, alert } = state;
  return (
    <Sheet title={pack.name}>
      <View>
        <View style={layout.row}>
          <Text preset="strong" style={layout.fill}>
            {turnsPhrase(twist)} after this pick
          </Text>
          {isFlagged(alert) && <ReverseBadge />}
        </View>
        <Text preset="note" colour={colours.quiet}>
          {[cardsPhrase(cardNumbers), standingWord(state)].filter(Boolean).join(', ')}.{' '}
          {alertAdvice(alert)}
        </Text>
      </View>
      <View style={styles.remedies}>
        {remedies.map((remedy) => (
          <RemedyButton key={remedy.title} {...remedy} />
        ))}
      </View>
      <SwivelsChoice pack={pack} onChange={onSwivels} />
      <MarkList {...marks} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  remedies: { gap: space.s },
  remedy: {
    ...layout.panel,
    minHeight: TARGET,
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderColor: colours.outline,
    borderRadius: radius.control,
  },
  first: { backgroundColor: colours.ink, borderColor: colours.ink },
  caution: { backgroundColor: colours.cautionWash },
});
