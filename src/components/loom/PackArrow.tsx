import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius } from '@/shared/theme/tokens';
import type { PackStep } from '@/shared/weaving/loom';
import { isFlagged } from '@/shared/weaving/loomTwist';
import { fullTurns, turnsPhrase } from '@/shared/words/counts';
import { twistName } from '@/shared/words/editorTwist';
import { arrowName } from '@/shared/words/loomWords';
import { TONE_INKS, TONE_WASHES } from '../twist/tones';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { ArrowFace, type Detail } from './ArrowFace';

const TWIST_HEIGHTS = { roomy: 26, compact: 17, least: 15 };

interface Props {
  step: PackStep;
  width: number;
  height: number;
  detail: Detail;
  onOpen: (packId: string) => void;
}

export function PackArrow({ step, width, height, detail, onOpen }: Props): ReactElement {
  const { pack, turn, changed, cards, tops, twist, alert } = step;
  const holes = tops.length === 1 ? `${tops[0].far} ${tops[0].near}` : 'mixed';
  const tone = isFlagged(alert) ? 'danger' : alert ? 'caution' : 'quiet';
  const amount = detail === 'roomy' ? `Twist ${turnsPhrase(twist)}` : fullTurns(twist);
  const twistHeight = TWIST_HEIGHTS[detail];

  return (
    <View style={[styles.tile, { width, height, borderColor: pack.displayHex }]}>
      <View
        role="img"
        accessible
        aria-label={arrowName(step)}
        style={[
          styles.face,
          { marginBottom: twistHeight, backgroundColor: changed ? pack.displayHex : colours.paper },
        ]}
      >
        <ArrowFace
          name={pack.name}
          turn={turn}
          changed={changed}
          cards={cards}
          holes={holes}
          ink={changed ? colours.white : pack.displayHex}
          width={width}
          height={height - twistHeight}
          detail={detail}
        />
      </View>
      {/* Covers the tile, so that the target is a thumb wide however small the number is. */}
      <Tap
        aria-label={twistName(pack.name, twist)}
        onPress={() => onOpen(pack.id)}
        style={styles.cover}
      >
        <View
          style={[
            styles.twist,
            { height: twistHeight },
            { backgroundColor: tone === 'danger' ? colours.danger : TONE_WASHES[tone] },
          ]}
        >
          <Text preset="tag" colour={tone === 'danger' ? colours.white : TONE_INKS[tone]}>
            {tone === 'danger' ? `${amount} !` : amount}
          </Text>
        </View>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 2, borderRadius: radius.cell },
  face: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly', paddingHorizontal: 1 },
  cover: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  twist: layout.centre,
});
