import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space, TARGET } from '@/shared/theme/tokens';
import type { PackState } from '@/shared/weaving/loom';
import { isFlagged } from '@/shared/weaving/loomTwist';
import { cardsPhrase, turnsPhrase } from '@/shared/words/counts';
import { twistName } from '@/shared/words/editorTwist';
import { alertCaption, standingWord } from '@/shared/words/loomTwistWords';
import { ReverseBadge } from '../twist/ReverseBadge';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { MarkList, type Marks } from './MarkList';

interface Props extends Marks {
  states: PackState[];
  onOpen: (packId: string) => void;
}

const urgency = ({ alert }: PackState): number => Number(isFlagged(alert)) + Number(alert !== null);

/** Every pack's twist, the urgent ones first. */
export function PackListSheet({ states, onOpen, ...marks }: Props): ReactElement {
  return (
    <Sheet title="Twist after this pick">
      <View>
        {[...states]
          .sort((a, b) => urgency(b) - urgency(a))
          .map((state) => {
            const { pack, cardNumbers, twist, alert } = state;
            const about = [
              cardsPhrase(cardNumbers),
              standingWord(state),
              pack.onSwivels && 'on swivels',
            ];
            return (
              <View key={pack.id} style={styles.row}>
                <Tap
                  aria-label={twistName(pack.name, twist)}
                  onPress={() => onOpen(pack.id)}
                  style={[styles.pack, { borderColor: pack.displayHex }]}
                >
                  <Text preset="label">
                    {pack.name} · {turnsPhrase(twist)}
                  </Text>
                  <Text preset="caption" colour={colours.quiet}>
                    {about.filter(Boolean).join(', ')}
                    {alert && `. ${alertCaption(alert)}`}
                  </Text>
                </Tap>
                {isFlagged(alert) && (
                  <Tap
                    aria-label={`Reverse ${pack.name}, ${alertCaption(alert!)}`}
                    onPress={() => onOpen(pack.id)}
                    style={styles.badge}
                  >
                    <ReverseBadge />
                  </Tap>
                )}
              </View>
            );
          })}
      </View>
      <MarkList {...marks} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingVertical: space.xs },
  pack: {
    flex: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingLeft: space.s,
    borderLeftWidth: 4,
  },
  badge: { minHeight: TARGET, justifyContent: 'center' },
});
