import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { firstThatFits } from '@/shared/drawing/lines';
import { colours, radius } from '@/shared/theme/tokens';
import type { PackState } from '@/shared/weaving/loom';
import { isFlagged } from '@/shared/weaving/loomTwist';
import type { Pack, Turn } from '@/shared/weaving/types';
import { cardsPhrase, counted, fullTurns, TURN_WORDS, turnsPhrase } from '@/shared/words/counts';
import { twistName } from '@/shared/words/editorTwist';
import { standingWord } from '@/shared/words/loomTwistWords';
import { TONE_INKS, TONE_WASHES } from '../twist/tones';
import { layout, useScreen } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { fontSizeOf, Text } from '../ui/Text';
import { ArrowFace, type Detail } from './ArrowFace';

const TWIST_HEIGHTS = { roomy: 26, compact: 17, least: 4 };

/** Cards of one pack that turn one way. */
export interface Arrow {
  pack: Pack;
  label: string;
  turn: Turn;
  changed: boolean;
  cardNumbers: number[];
  /** The top holes before the turn, if the cards agree. */
  holes: string | null;
  /** Absent while unweaving, where the arrow is all there is to it. */
  state?: PackState;
}

interface Props {
  arrow: Arrow;
  width: number;
  height: number;
  detail: Detail;
  onOpen?: (packId: string) => void;
}

export function PackArrow({ arrow, width, height, detail, onOpen }: Props): ReactElement {
  const { pack, label, turn, changed, cardNumbers, holes, state } = arrow;
  const smallText = fontSizeOf('small', useScreen().textScale);
  const notes = [changed && 'changed', state && standingWord(state)].filter(Boolean);
  const name = [
    pack.name,
    TURN_WORDS[turn].toLowerCase(),
    ...notes,
    cardsPhrase(cardNumbers, ' to ').toLowerCase(),
    ...(holes ? [`on top now ${holes}`] : []),
  ];
  // A list that is cut short would leave cards out, so a long one gives way to its count.
  const wordings = [cardsPhrase(cardNumbers), counted(cardNumbers.length, 'card')];
  const cards = firstThatFits(wordings, width / smallText, detail === 'roomy' ? 2 : 1);
  const twistHeight = state ? TWIST_HEIGHTS[detail] : 0;

  return (
    <View style={[styles.tile, { width, height, borderColor: pack.displayHex }]}>
      <View
        role="img"
        accessible
        aria-label={name.join(', ')}
        style={[
          styles.face,
          { marginBottom: twistHeight, backgroundColor: changed ? pack.displayHex : colours.paper },
        ]}
      >
        <ArrowFace
          name={detail === 'roomy' ? pack.name : label}
          turn={turn}
          note={notes.join(' · ')}
          cards={cards}
          holes={holes}
          ink={changed ? colours.white : pack.displayHex}
          width={width}
          height={height - twistHeight}
          detail={detail}
        />
      </View>
      {state && (
        // Covers the tile, so that the target is a thumb wide however small the number is.
        <Tap
          aria-label={twistName(pack.name, state.twist)}
          onPress={() => onOpen?.(pack.id)}
          style={styles.cover}
        >
          <TwistStrip state={state} detail={detail} />
        </Tap>
      )}
    </View>
  );
}

function TwistStrip({ state: { twist, alert }, detail }: { state: PackState; detail: Detail }) {
  const flagged = isFlagged(alert);
  const tone = alert?.kind === 'countdown' ? 'caution' : 'quiet';
  const amount = detail === 'roomy' ? `Twist ${turnsPhrase(twist)}` : fullTurns(twist);
  const backgroundColor = flagged ? colours.danger : TONE_WASHES[tone];
  return (
    <View style={[layout.centre, { height: TWIST_HEIGHTS[detail], backgroundColor }]}>
      {detail !== 'least' && (
        <Text preset="tag" colour={flagged ? colours.white : TONE_INKS[tone]} numberOfLines={1}>
          {flagged ? `${amount} !` : amount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 2, borderRadius: radius.cell, overflow: 'hidden' },
  face: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly', paddingHorizontal: 1 },
  cover: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
});
