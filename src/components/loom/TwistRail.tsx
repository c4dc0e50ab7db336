import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { firstThatFits } from '@/shared/drawing/lines';
import { colours, radius, space, TARGET } from '@/shared/theme/tokens';
import type { PackState } from '@/shared/weaving/loom';
import { isFlagged } from '@/shared/weaving/loomTwist';
import { cardsPhrase, counted } from '@/shared/words/counts';
import { flagSummary } from '@/shared/words/editorTwist';
import { alertCaption, reversalNews, standingNews } from '@/shared/words/loomTwistWords';
import { ReverseBadge } from '../twist/ReverseBadge';
import { layout, useScreen } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { fontSizeOf, Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

export const RAIL_HEIGHT = 54;
const NARROWEST = 132;
const BADGE_WIDTH = 86;

const LOOKS = {
  badge: { ink: colours.danger, backgroundColor: colours.dangerWash },
  caution: { ink: colours.caution, backgroundColor: colours.cautionWash },
  calm: { ink: colours.quiet, backgroundColor: colours.sunken },
  now: { ink: colours.white, backgroundColor: colours.flip },
};

/** What a tap on the rail opens: a pack by its id, every pack, the cards or the notes. */
export type RailTarget = `pack ${string}` | 'packs' | 'cards' | 'notes';

interface Item {
  look: keyof typeof LOOKS;
  text: string;
  /** The pack that a badge is for, or a second line. */
  more?: string;
  name?: string;
  target: RailTarget;
}

const RailItem = memo(function RailItem(props: Item & Pick<Props, 'onOpen'>) {
  const { look, text, more, name, target, onOpen } = props;
  const { ink, backgroundColor } = LOOKS[look];
  const badge = look === 'badge';
  return (
    <Tap
      aria-label={name}
      onPress={() => onOpen(target)}
      style={[styles.item, { backgroundColor }]}
    >
      {badge && (
        <View style={styles.who}>
          <ReverseBadge />
          <Text preset="tag" numberOfLines={1} style={styles.name}>
            {more}
          </Text>
        </View>
      )}
      <Text
        preset={look === 'now' ? 'cell' : badge ? 'small' : 'tag'}
        colour={ink}
        numberOfLines={badge ? 1 : look === 'now' ? 2 : 3}
        style={layout.centredText}
      >
        {more && !badge ? `${text}\n${more}` : text}
      </Text>
    </Tap>
  );
});

function alertItem({ pack, alert }: PackState, label: string): Item {
  const caption = alertCaption(alert!);
  const target = `pack ${pack.id}` as const;
  if (isFlagged(alert)) {
    const name = `Reverse ${pack.name}, ${caption}`;
    return { look: 'badge', text: caption, more: label, name, target };
  }
  const look = alert!.kind === 'countdown' ? 'caution' : 'calm';
  return { look, text: `${label}: ${caption}`, name: `${caption}, ${pack.name}`, target };
}

interface Props {
  pick: number;
  states: PackState[];
  labels: string[];
  /** The numbers of the cards that are flipped before this turn. */
  toFlip: number[];
  /** The headline of a note that has no room of its own. */
  note?: string;
  /** Whether the packs can be reached only from here. */
  byCard: boolean;
  onOpen: (target: RailTarget) => void;
}

/** The two things that matter most about twist on this pick. A badge that appears moves nothing. */
export function TwistRail(props: Props): ReactElement {
  const { pick, states, labels, toFlip, note, byCard, onOpen } = props;
  const { width, textScale } = useScreen();
  const flagged = states.filter(({ alert }) => isFlagged(alert));
  const alerts = [...flagged, ...states.filter(({ alert }) => alert && !isFlagged(alert))];
  const news = reversalNews(states, pick);
  const turned = standingNews(states);
  const flips = toFlip.length > 0;
  const flipping = [cardsPhrase(toFlip).toLowerCase(), counted(toFlip.length, 'card')].map(
    (cards) => `Flip ${cards}, then turn`,
  );
  const now = flips ? flipping[0] : news?.now ? news.text : null;
  useAnnouncement(now);
  useAnnouncement(flagged.length > 0 ? flagSummary(flagged.map(({ pack }) => pack)) : null);

  const room = width - 2 * space.m - TARGET - 2 * space.xs;
  const slots = room >= 2 * NARROWEST * textScale || note ? 2 : 1;
  const crowded =
    slots === 2 && alerts.length + [note, now ?? news ?? turned[0]].filter(Boolean).length > 1;
  const slot = crowded ? room / 2 : room;
  const itemOf = (state: PackState): Item => {
    const { name } = state.pack;
    // Beside a deck, "Pack 4" alone could be taken for card 4.
    const cards = cardsPhrase(state.cardNumbers);
    const inDeck = byCard ? [`${name}, ${cards.toLowerCase()}`, cards] : [];
    const ems = (slot - BADGE_WIDTH) / fontSizeOf('tag', textScale);
    return alertItem(
      state,
      firstThatFits([...inDeck, name, labels[states.indexOf(state)]], ems, 1),
    );
  };

  const standing = turned[0] && firstThatFits(turned, slot / fontSizeOf('tag', textScale), 1);
  const status = news?.text ?? standing;
  const items: Item[] = alerts.slice(0, 1).map(itemOf);
  if (note) items.unshift({ look: 'caution', text: `${note} ›`, name: note, target: 'notes' });
  if (flips) {
    const text = firstThatFits(flipping, slot / fontSizeOf('cell', textScale), 2);
    items.unshift({ look: 'now', text, target: 'cards' });
  } else if (now) items.unshift({ look: 'now', text: now, target: 'packs' });
  else if (status)
    items.push({ look: 'calm', text: status, more: news ? standing : undefined, target: 'packs' });
  items.push(...alerts.slice(1, 2).map(itemOf));

  const shown = items.slice(0, slots);
  const unseen = items.length + Math.max(0, alerts.length - 2) - shown.length;
  return (
    <View style={styles.rail}>
      {shown.map((item, index) => (
        <RailItem key={index} {...item} onOpen={onOpen} />
      ))}
      {shown.length === 0 && (
        <Text preset="small" colour={colours.quiet} style={[layout.fill, layout.centredText]}>
          No twist to deal with{byCard && '\nA dark card has changed direction'}
        </Text>
      )}
      {(byCard || unseen > 0) && (
        <Tap
          aria-label={`Twist of every pack${unseen > 0 ? `, ${unseen} more to see` : ''}`}
          onPress={() => onOpen('packs')}
          style={styles.all}
        >
          <Text preset="tag" maxFontSizeMultiplier={1} style={layout.centredText}>
            {unseen > 0 ? `${unseen}\nmore` : 'Twist'}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { ...layout.row, gap: space.xs, height: RAIL_HEIGHT, paddingVertical: 3 },
  item: {
    ...layout.centre,
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: 2,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  all: { ...layout.centre, ...layout.panel, width: TARGET, alignSelf: 'stretch' },
  name: { flexShrink: 1 },
  who: { ...layout.row, gap: space.xs, height: 24, maxWidth: '100%' },
});
