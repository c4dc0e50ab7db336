import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colours, radius, space } from '@/shared/theme/tokens';
import type { PackStep } from '@/shared/weaving/loom';
import { isFlagged } from '@/shared/weaving/loomTwist';
import { flagSummary } from '@/shared/words/editorTwist';
import { alertCaption } from '@/shared/words/loomWords';
import { ReverseBadge } from '../twist/ReverseBadge';
import { TONE_INKS, TONE_WASHES } from '../twist/tones';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

const HEIGHT = 46;

interface AlertProps {
  packId: string;
  name: string;
  flagged: boolean;
  caption: string;
  onOpen: (packId: string) => void;
}

const Alert = memo(function Alert({ packId, name, flagged, caption, onOpen }: AlertProps) {
  const tone = flagged ? 'danger' : 'caution';
  return (
    <Tap
      aria-label={flagged ? `Reverse ${name}, ${caption}` : `${caption}, ${name}`}
      onPress={() => onOpen(packId)}
      style={[styles.alert, { backgroundColor: TONE_WASHES[tone] }]}
    >
      <View style={styles.who}>
        {flagged ? <ReverseBadge /> : <Icon name="caution" size={18} colour={colours.caution} />}
        <Text preset="tag" numberOfLines={1}>
          {name}
        </Text>
      </View>
      <Text preset="tag" colour={TONE_INKS[tone]}>
        {caption}
      </Text>
    </Tap>
  );
});

interface Props {
  steps: PackStep[];
  onOpen: (packId: string) => void;
}

/** Keeps its height when it is empty, so a badge that appears moves nothing. */
export function TwistRail({ steps, onOpen }: Props): ReactElement {
  const flagged = steps.filter(({ alert }) => isFlagged(alert));
  const nearing = steps.filter(({ alert }) => alert && !isFlagged(alert));
  useAnnouncement(flagged.length > 0 ? flagSummary(flagged.map(({ pack }) => pack)) : null);
  return (
    <View aria-live="polite" style={styles.rail}>
      <ScrollView horizontal contentContainerStyle={styles.alerts}>
        {[...flagged, ...nearing].map(({ pack, alert }) => (
          <Alert
            key={pack.id}
            packId={pack.id}
            name={pack.name}
            flagged={isFlagged(alert)}
            caption={alertCaption(alert!)}
            onOpen={onOpen}
          />
        ))}
        {flagged.length + nearing.length === 0 && (
          <Text preset="small" colour={colours.quiet}>
            No twist to deal with
          </Text>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { height: HEIGHT, marginVertical: space.xs },
  alerts: { ...layout.centre, flexGrow: 1, gap: space.xs, paddingHorizontal: space.m },
  alert: {
    ...layout.centre,
    flexGrow: 1,
    height: HEIGHT,
    paddingHorizontal: space.s,
    borderRadius: radius.control,
  },
  who: { ...layout.row, gap: 6, height: 24 },
});
