import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { colours, space } from '@/shared/theme/tokens';
import { patternChangeOf } from '@/shared/weaving/patternChange';
import { placeOnBand } from '@/shared/weaving/session';
import type { Band } from '@/shared/weaving/types';
import type { WeaveSession } from '@/shared/weaving/weaveTypes';
import { FLIP_HINT } from '@/shared/words/changeWords';

interface Props {
  band: Band;
  session: WeaveSession;
}

/** The editor's heading while a weave is under way. */
export function BandTitle({ band, session }: Props): ReactElement {
  return (
    <View style={layout.fill}>
      <Text role="heading" preset="heading" numberOfLines={1}>
        {band.name}
      </Text>
      <Text preset="small" colour={colours.quiet}>
        On the loom at pick {placeOnBand(session, band)}
      </Text>
    </View>
  );
}

/** A new slant redraws the woven rows too, which is not what flipping the cards does. */
export function FlipHint({ band, session }: Props): ReactElement | null {
  const [dismissed, setDismissed] = useState(false);
  const change = dismissed ? null : patternChangeOf(session, band);
  if (!change || change === 'unknown' || !change.looksFlipped) return null;
  return (
    <View style={styles.hint}>
      <Note
        headline="A slant changed in mid-weave."
        detail={FLIP_HINT}
        onDismiss={() => setDismissed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.s, paddingVertical: space.xs },
});
