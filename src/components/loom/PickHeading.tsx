import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import { placeInRepeat } from '@/shared/weaving/turns';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

interface Props {
  pick: number;
  total: number | null;
  picksPerRepeat: number;
}

export function PickHeading({ pick, total, picksPerRepeat }: Props): ReactElement {
  const { repeat, position } = placeInRepeat(pick, picksPerRepeat);
  return (
    <View style={styles.heading}>
      {/* Side by side, not nested: on a phone the smaller line height would clip the number. */}
      <View role="heading" accessible aria-label={`Pick ${pick}`} style={styles.pick}>
        <Text preset="heading" colour={colours.quiet}>
          {'Pick '}
        </Text>
        <Text preset="hero" style={pick > 9999 && styles.long}>
          {pick}
        </Text>
      </View>
      <View style={styles.place}>
        {total !== null && (
          <Text preset="cell" colour={colours.quiet}>
            of {total}
          </Text>
        )}
        <View style={styles.repeat}>
          <Text preset="cell">Repeat {repeat}</Text>
          <Text preset="small" colour={colours.quiet}>
            Row {position} of {picksPerRepeat}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { ...layout.row, height: 60, paddingHorizontal: space.l },
  pick: { flexDirection: 'row', alignItems: 'baseline' },
  long: { fontSize: 34 },
  place: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  repeat: { flex: 1, alignItems: 'flex-end' },
});
