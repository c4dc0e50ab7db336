import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import type { ChartPlace } from '@/shared/weaving/rows';
import { rowPhrase } from '@/shared/words/loomWords';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

interface Props {
  pick: number;
  total: number | null;
  place: ChartPlace;
  unweaving?: boolean;
}

const nameOf = ({ pick, unweaving }: Props): string =>
  unweaving ? `Unweave pick ${pick}` : `Pick ${pick}`;

export function PickHeading(props: Props): ReactElement {
  const { pick, total, place, unweaving } = props;
  const ink = unweaving ? colours.white : colours.ink;
  const quiet = unweaving ? colours.white : colours.quiet;
  return (
    <View style={[styles.heading, unweaving && styles.unweaving]}>
      {/* Side by side, not nested: on a phone the smaller line height would clip the number. */}
      <View role="heading" accessible aria-label={nameOf(props)} style={styles.pick}>
        <View>
          <Text preset="small" colour={quiet}>
            {unweaving ? 'Take out' : 'Weave now'}
          </Text>
          <Text preset="heading" colour={quiet}>
            Pick
          </Text>
        </View>
        <Text preset="hero" colour={ink} style={pick > 999 && styles.long}>
          {pick}
        </Text>
      </View>
      <View style={styles.place}>
        <Text preset="cell" colour={ink} numberOfLines={1}>
          {total === null ? '' : `of ${total} · `}Repeat {place.repeat}
        </Text>
        <Text preset="small" colour={quiet} numberOfLines={2} style={styles.right}>
          {rowPhrase(place)}
        </Text>
      </View>
    </View>
  );
}

/** Stands in the header in place of the band's name, where the window is low. */
export function LowPickHeading(props: Props): ReactElement {
  const { total, place, unweaving } = props;
  return (
    <View style={layout.fill}>
      <Text
        role="heading"
        preset={unweaving ? 'cell' : 'large'}
        colour={unweaving ? colours.unweaving : colours.ink}
        numberOfLines={1}
      >
        {nameOf(props)}
      </Text>
      <Text preset="small" colour={colours.quiet} numberOfLines={1}>
        {rowPhrase(place)}
        {total === null ? '' : ` · ends at ${total}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { ...layout.row, height: 60, paddingHorizontal: space.m },
  unweaving: { backgroundColor: colours.unweaving },
  pick: { ...layout.row, gap: space.xs },
  long: { fontSize: 30 },
  place: { flex: 1, alignItems: 'flex-end' },
  right: { textAlign: 'right' },
});
