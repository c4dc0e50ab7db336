import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { colours, radius, space, TARGET } from '@/shared/theme/tokens';
import { cardNumbersOf } from '@/shared/weaving/turns';
import type { Design, Pack } from '@/shared/weaving/types';
import { cardsPhrase } from '@/shared/words/counts';
import { packLabels } from '@/shared/words/packLabels';
import { Button, IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useStableCallback } from '../ui/useStableCallback';
import { PackTag } from './PackTag';

const ROW_HEIGHT = 52;

interface CardProps {
  cardIndex: number;
  pack: Pack;
  label: string;
  assigned: boolean;
  onAssign: (cardIndex: number) => void;
}

const CardChip = memo(function CardChip({ cardIndex, pack, label, assigned, onAssign }: CardProps) {
  const ink = assigned ? colours.white : pack.displayHex;
  return (
    <Tap
      aria-label={`Assign card ${cardIndex + 1}, in ${pack.name}`}
      onPress={() => onAssign(cardIndex)}
      style={[styles.card, assigned && { backgroundColor: pack.displayHex }]}
    >
      <Text preset="cell" colour={assigned ? colours.white : colours.ink}>
        {cardIndex + 1}
      </Text>
      <Text preset="small" colour={ink} numberOfLines={1}>
        {label}
      </Text>
    </Tap>
  );
});

interface Props {
  design: Design;
  /** The card whose chip opened the sheet. */
  cardIndex: number;
  selected: Pack;
  /** The index of a card that was just tapped, but was in the selected pack before. */
  alreadyIn?: number;
  onSelect: (pack: Pack) => void;
  onNew: () => void;
  onRename: (pack: Pack) => void;
  onDelete: (pack: Pack) => void;
  onAssign: (cardIndex: number) => void;
}

export function PacksSheet(props: Props): ReactElement {
  const { design, cardIndex, selected, alreadyIn, onSelect, onNew, onRename, onDelete } = props;
  const onAssign = useStableCallback(props.onAssign);
  const list = useRef<ScrollViewInstance>(null);
  const labels = packLabels(design.packs);
  const index = design.packs.indexOf(selected);
  const showSelected = (): void =>
    list.current?.scrollTo({ y: Math.max(0, index - 1) * ROW_HEIGHT, animated: false });

  const already =
    alreadyIn === undefined ? null : `Card ${alreadyIn + 1} is in. Tap again to take it out.`;
  useAnnouncement(already);

  return (
    <Sheet title="Packs">
      <ScrollView
        ref={list}
        nestedScrollEnabled
        onContentSizeChange={showSelected}
        style={styles.list}
      >
        {design.packs.map((pack, packIndex) => (
          <View key={pack.id} style={[styles.row, pack === selected && styles.selected]}>
            <Tap
              aria-label={`Select ${pack.name}${pack === selected ? ', selected' : ''}`}
              onPress={() => onSelect(pack)}
              style={styles.select}
            >
              <PackTag label={labels[packIndex]} hex={pack.displayHex} />
              <View style={layout.fill}>
                <Text preset="cell" numberOfLines={1}>
                  {pack.name}
                </Text>
                <Text preset="small" colour={colours.quiet} numberOfLines={1}>
                  {cardsPhrase(cardNumbersOf(design, pack.id))}
                </Text>
              </View>
            </Tap>
            <IconButton icon="edit" name={`Rename ${pack.name}`} onPress={() => onRename(pack)} />
            <IconButton icon="trash" name={`Delete ${pack.name}`} onPress={() => onDelete(pack)} />
          </View>
        ))}
      </ScrollView>
      <View style={layout.row}>
        <Button icon="plus" title="New pack" onPress={onNew} />
        <Text preset="caption" colour={colours.quiet} style={layout.fill}>
          Starts with card {cardIndex + 1}.
        </Text>
      </View>
      <View>
        <Text preset="label">Tap the cards that turn with {selected.name}</Text>
        <Text preset="caption" colour={colours.quiet}>
          {already ?? 'A second tap takes a card back out.'}
        </Text>
      </View>
      <View style={layout.wrap}>
        {design.cards.map(({ id, packId }, at) => {
          const packIndex = design.packs.findIndex((pack) => pack.id === packId);
          return (
            <CardChip
              key={id}
              cardIndex={at}
              pack={design.packs[packIndex]}
              label={labels[packIndex]}
              assigned={packId === selected.id}
              onAssign={onAssign}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { ...layout.panel, flexGrow: 0, maxHeight: ROW_HEIGHT * 3.5 },
  row: { flexDirection: 'row', alignItems: 'center', height: ROW_HEIGHT },
  selected: { backgroundColor: colours.sunken },
  select: { ...layout.row, flex: 1, alignSelf: 'stretch', paddingLeft: space.s },
  card: {
    ...layout.panel,
    ...layout.centre,
    width: TARGET + 2,
    height: TARGET + 2,
    borderRadius: radius.cell,
  },
});
