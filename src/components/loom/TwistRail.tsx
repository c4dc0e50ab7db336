import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { colours, growth, radius, space } from '@/shared/theme/tokens';
import type { PackStep } from '@/shared/weaving/loom';
import { isFlagged } from '@/shared/weaving/loomTwist';
import { flagSummary } from '@/shared/words/editorTwist';
import { alertCaption } from '@/shared/words/loomWords';
import { ReverseBadge } from '../twist/ReverseBadge';
import { TONE_INKS, TONE_WASHES } from '../twist/tones';
import { Icon } from '../ui/Icon';
import { layout, useScreen } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useScrollWindow } from '../ui/useScrollWindow';

const HEIGHT = 46;
const GAP = 4;
const NARROWEST = 156;

interface AlertProps {
  packId: string;
  name: string;
  flagged: boolean;
  caption: string;
  left: number;
  width: number;
  onOpen: (packId: string) => void;
}

const Alert = memo(function Alert(props: AlertProps) {
  const { packId, name, flagged, caption, left, width, onOpen } = props;
  const tone = flagged ? 'danger' : 'caution';
  return (
    <Tap
      aria-label={flagged ? `Reverse ${name}, ${caption}` : `${caption}, ${name}`}
      onPress={() => onOpen(packId)}
      style={[styles.alert, { left, width, backgroundColor: TONE_WASHES[tone] }]}
    >
      <View style={styles.who}>
        {flagged ? <ReverseBadge /> : <Icon name="caution" size={18} colour={colours.caution} />}
        <Text preset="tag" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </View>
      <Text preset="tag" colour={TONE_INKS[tone]} numberOfLines={1}>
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

  const alerts = [...flagged, ...nearing];
  const { width, textScale } = useScreen();
  const viewport = width - 2 * space.m + GAP;
  const narrowest = NARROWEST * Math.min(textScale, growth.grid);
  const size = Math.max(narrowest, viewport / Math.max(1, alerts.length));
  const scroller = useRef<ScrollViewInstance>(null);
  const rail = useScrollWindow(scroller, {
    count: alerts.length,
    size,
    viewport,
    overscan: 2,
    horizontal: true,
  });

  return (
    <View aria-live="polite" style={styles.rail}>
      {alerts.length === 0 ? (
        <Text preset="small" colour={colours.quiet} style={layout.centredText}>
          No twist to deal with
        </Text>
      ) : (
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          {...rail.scrollProps}
        >
          <View style={{ width: alerts.length * size - GAP }}>
            {rail.mounted.map((index) => {
              const { pack, alert } = alerts[index];
              return (
                <Alert
                  key={pack.id}
                  packId={pack.id}
                  name={pack.name}
                  flagged={isFlagged(alert)}
                  caption={alertCaption(alert!)}
                  left={index * size}
                  width={size - GAP}
                  onOpen={onOpen}
                />
              );
            })}
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    height: HEIGHT,
    justifyContent: 'center',
    marginVertical: space.xs,
    marginHorizontal: space.m,
  },
  alert: {
    ...layout.centre,
    position: 'absolute',
    height: HEIGHT,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  name: { flexShrink: 1 },
  who: { ...layout.row, gap: 6, height: 24, maxWidth: '100%' },
});
