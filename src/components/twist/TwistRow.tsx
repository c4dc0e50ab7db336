import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space, TARGET } from '@/shared/theme/tokens';
import { turnsPhrase } from '@/shared/words/counts';
import { ALREADY_BALANCED, twistName, type Tone } from '@/shared/words/editorTwist';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { ReverseBadge } from './ReverseBadge';
import { TONE_INKS, TONE_WASHES } from './tones';

interface Props {
  packId: string;
  name: string;
  hex: string;
  net: number;
  tone: Tone;
  text: string;
  /** Balance would twist other packs, so its button stands back. */
  harmful: boolean;
  top: number;
  height: number;
  onOpen: (packId: string) => void;
  onBalance: (packId: string) => void;
}

export const TwistRow = memo(function TwistRow(props: Props): ReactElement {
  const { packId, name, hex, net, tone, text, harmful, top, height, onOpen, onBalance } = props;
  const open = (): void => onOpen(packId);
  return (
    <View style={[styles.row, { top, height, backgroundColor: TONE_WASHES[tone] }]}>
      <Tap
        aria-label={twistName(name, net)}
        accessibilityHint={text}
        onPress={open}
        style={[styles.twist, { borderColor: hex }]}
      >
        <View style={styles.figures}>
          <Text preset="tag" colour={hex} numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text preset="cell">{turnsPhrase(net)}</Text>
          {net === 0 && text !== ALREADY_BALANCED && (
            <Text preset="small" colour={colours.quiet} numberOfLines={1}>
              {ALREADY_BALANCED}
            </Text>
          )}
        </View>
        <Text preset="small" colour={TONE_INKS[tone]}>
          {text}
        </Text>
      </Tap>
      {tone === 'danger' && (
        <View role="alert">
          <Tap aria-label={`Reverse ${name}`} onPress={open} style={styles.badge}>
            <ReverseBadge />
          </Tap>
        </View>
      )}
      <Button
        title="Balance"
        name={`Balance ${name}`}
        kind={harmful || net === 0 ? 'plain' : tone === 'danger' ? 'primary' : 'outlined'}
        disabled={net === 0}
        onPress={() => onBalance(packId)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: 6,
    position: 'absolute',
    left: 0,
    right: 0,
    paddingRight: space.s,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  twist: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: space.s,
    borderLeftWidth: 4,
  },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  name: { flexShrink: 1 },
  badge: { minHeight: TARGET, justifyContent: 'center' },
});
