import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CardSetUpDiagram } from '@/components/band/CardSetUp';
import { LargeCard } from '@/components/threading/LargeCard';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { keepThreadingPlace } from '@/shared/store/bandActions';
import { toastShown } from '@/shared/store/noticesSlice';
import { colours, space } from '@/shared/theme/tokens';
import { spokenCard, THREADING_SIDES } from '@/shared/words/threadingWords';
import { KeepAwake } from '../KeepAwake';
import type { ScreenProps } from '../navigation';
import { useAppDispatch, useBand } from '../storeHooks';

export function ThreadCardsScreen({ route, navigation }: ScreenProps<'ThreadCards'>): ReactElement {
  const dispatch = useAppDispatch();
  const { id, design, threadedCards = 0 } = useBand(route.params.bandId);
  const count = design.cards.length;
  // The band may have lost cards since.
  const cardIndex = Math.min(threadedCards, count - 1);
  const card = design.cards[cardIndex];
  const side = THREADING_SIDES[card.slant];
  useAnnouncement(spokenCard(design, cardIndex));

  const goTo = (index?: number): void => dispatch(keepThreadingPlace(id, index));
  const finish = (): void => {
    navigation.goBack();
    goTo(undefined);
    dispatch(toastShown({ text: `All ${count} cards are threaded.` }));
  };

  return (
    <Screen title="Thread the cards" onBack={navigation.goBack}>
      <KeepAwake />
      <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
        <View style={styles.place}>
          <Text role="heading" aria-label={`Card ${cardIndex + 1} of ${count}`} preset="hero">
            {`${cardIndex + 1} of ${count}`}
          </Text>
          <Text preset="caption" colour={colours.quiet} style={styles.seen}>
            Seen from your left
          </Text>
        </View>
        <LargeCard card={card} palette={design.palette} />
        <View style={styles.side}>
          <CardSetUpDiagram slant={card.slant} height={108} />
          <View style={layout.fill}>
            <Text preset="heading">{side.headline}</Text>
            <Text preset="note" colour={colours.quiet}>
              {side.detail}
            </Text>
          </View>
        </View>
      </ScrollView>
      <View style={styles.steps}>
        <Button
          title="Back"
          disabled={cardIndex === 0}
          onPress={() => goTo(cardIndex - 1)}
          style={styles.back}
        />
        {cardIndex < count - 1 ? (
          <Button
            key="next"
            kind="primary"
            title="Next"
            onPress={() => goTo(cardIndex + 1)}
            style={styles.next}
          />
        ) : (
          <Button key="finish" kind="primary" title="Finish" onPress={finish} style={styles.next} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.s, paddingHorizontal: space.l },
  place: { flexDirection: 'row', alignItems: 'baseline', gap: space.s },
  seen: { flex: 1, textAlign: 'right' },
  side: { ...layout.row, flexGrow: 3, gap: space.l },
  steps: { flexDirection: 'row', gap: space.s, padding: space.l, paddingTop: space.s },
  back: { flex: 1 },
  next: { flex: 2, minHeight: 64 },
});
