import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import type { HoleStep } from '@/shared/weaving/cardEdits';
import { HOLES } from '@/shared/weaving/stitches';
import type { Design } from '@/shared/weaving/types';
import { spokenCard } from '@/shared/words/threadingWords';
import { yarnInHole, type Yarn } from '@/shared/words/yarns';
import { OrderBar } from '../grid/OrderBar';
import { YarnDot } from '../palette/Swatch';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

interface Props {
  design: Design;
  cardIndex: number;
  /** What Fill paints with. */
  yarn: Yarn;
  onAdd: (step: HoleStep) => void;
  onMove: (from: number, to: number) => void;
  onDelete: () => void;
  onFill: () => void;
  onAlternate: () => void;
  onSetUp: () => void;
  onThread: () => void;
}

/** It stays open, so that a diagonal is one tap a card, and shows the card that it would act on. */
export function ToolsSheet(props: Props): ReactElement {
  const { design, cardIndex, yarn, onAdd, onMove, onDelete } = props;
  const card = design.cards[cardIndex];
  const spoken = spokenCard(design, cardIndex);
  useAnnouncement(spoken);
  return (
    <Sheet title="Tools">
      <View role="img" accessible aria-label={spoken} style={layout.wrap}>
        <Text preset="label" style={layout.fill}>
          Card {cardIndex + 1} of {design.cards.length}, {card.slant}
        </Text>
        {HOLES.map((letter, holeIndex) => {
          const { hex, mark } = yarnInHole(design.palette, card, holeIndex);
          return <YarnDot key={letter} hex={hex} mark={mark} />;
        })}
      </View>
      <View style={styles.order}>
        <OrderBar
          noun="card"
          selected={cardIndex}
          count={design.cards.length}
          onDelete={onDelete}
          onMove={onMove}
        >
          <Button icon="plus" title="Add card" onPress={() => onAdd(0)} />
        </OrderBar>
      </View>
      <View style={styles.stepped}>
        <Text preset="caption" colour={colours.quiet}>
          For diagonals, add a card stepped one hole on.
        </Text>
        <View style={styles.pair}>
          <Button
            icon="plus"
            title="Stepped up"
            name="Add a card stepped up"
            onPress={() => onAdd(-1)}
            style={layout.fill}
          />
          <Button
            icon="plus"
            title="Stepped down"
            name="Add a card stepped down"
            onPress={() => onAdd(1)}
            style={layout.fill}
          />
        </View>
      </View>
      <View style={styles.pair}>
        <Button
          title={`Fill with ${yarn.empty ? 'a colour' : yarn.title.toLowerCase()}`}
          disabled={yarn.empty}
          onPress={props.onFill}
          style={layout.fill}
        />
        <Button title="Alternate slants" onPress={props.onAlternate} style={layout.fill} />
      </View>
      <View style={[styles.pair, styles.warping]}>
        <Button title="Card set-up" onPress={props.onSetUp} style={layout.fill} />
        <Button title="Thread the cards" onPress={props.onThread} style={layout.fill} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The bar has margins of its own, for the edge of a screen.
  order: { marginHorizontal: -space.m, marginVertical: -space.xs },
  stepped: { gap: space.xs },
  pair: { flexDirection: 'row', gap: space.s },
  warping: { paddingTop: space.m, borderTopWidth: 1, borderColor: colours.line },
});
