import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '@/shared/theme/tokens';
import type { PackStep } from '@/shared/weaving/loom';
import { isFlagged } from '@/shared/weaving/loomTwist';
import {
  cardsPhrase,
  fullTurns,
  runsOf,
  shortPackName,
  TURN_WORDS,
  turnsPhrase,
} from '@/shared/words/counts';
import { twistName } from '@/shared/words/editorTwist';
import { arrowName } from '@/shared/words/loomWords';
import { TONE_INKS, TONE_WASHES } from '../twist/tones';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

/** How much a tile has room for. What it leaves out is in its name and in the pack's sheet. */
export type Detail = 'roomy' | 'compact' | 'least';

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
  const ink = changed ? colours.white : pack.displayHex;
  const holes = tops.length === 1 ? `${tops[0].far} ${tops[0].near}` : 'mixed';
  const tone = isFlagged(alert) ? 'danger' : alert ? 'caution' : 'quiet';
  const twistHeight = TWIST_HEIGHTS[detail];
  const words = { roomy: 74, compact: 32, least: 2 }[detail];
  const size = Math.min(height - twistHeight - words, width * 0.52);
  const arrow = <Icon name={turn === 'F' ? 'up' : 'down'} size={size} colour={ink} weight={3.4} />;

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
        {detail === 'roomy' && (
          <>
            <Text preset="tag" colour={ink} numberOfLines={1}>
              {changed ? `${pack.name} · changed` : pack.name}
            </Text>
            <View style={styles.turn}>
              {arrow}
              <View>
                <Text preset={width > 200 ? 'large' : 'cell'} colour={ink}>
                  {TURN_WORDS[turn]}
                </Text>
                <Text preset="small" colour={ink}>
                  On top
                </Text>
                <Text preset="large" colour={ink}>
                  {holes}
                </Text>
              </View>
            </View>
            <Text preset="small" colour={ink} numberOfLines={2} style={layout.centredText}>
              {cardsPhrase(cards)}
            </Text>
          </>
        )}
        {detail === 'compact' && (
          <>
            <View style={styles.line}>
              <Text preset="tag" colour={ink} numberOfLines={1} style={layout.fill}>
                {width > 100 ? pack.name : shortPackName(pack.name)}
              </Text>
              <Text preset="small" colour={ink}>
                {holes}
              </Text>
            </View>
            <View style={styles.turn}>
              {arrow}
              <Text preset="cell" colour={ink}>
                {turn}
              </Text>
            </View>
            <Text preset="small" colour={ink} numberOfLines={1}>
              {runsOf(cards)}
            </Text>
          </>
        )}
        {detail === 'least' && (
          <View style={styles.line}>
            <Text preset="tag" colour={ink} numberOfLines={1} style={layout.fill}>
              {shortPackName(pack.name)}
            </Text>
            {arrow}
          </View>
        )}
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
          {tone === 'danger' && <Icon name="reverse" size={11} colour={colours.white} weight={3} />}
          <Text preset="tag" colour={tone === 'danger' ? colours.white : TONE_INKS[tone]}>
            {detail === 'roomy' ? `Twist ${turnsPhrase(twist)} ›` : fullTurns(twist)}
          </Text>
        </View>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 1.5, borderRadius: radius.control, overflow: 'hidden' },
  face: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly', paddingHorizontal: 3 },
  line: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  turn: { flexDirection: 'row', alignItems: 'center', gap: space.xs / 2 },
  cover: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  twist: { ...layout.centre, flexDirection: 'row', gap: 2 },
});
