import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radius, space, TARGET } from '@/shared/theme/tokens';
import type { Pack } from '@/shared/weaving/types';
import { flagSummary } from '@/shared/words/editorTwist';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { ReverseBadge } from './ReverseBadge';

/** Stands between the weaver and the warp while any pack is flagged. */
export function FlagBanner({
  flagged,
  onPress,
}: {
  flagged: Pack[];
  onPress: () => void;
}): ReactElement {
  const text = `${flagSummary(flagged)}. See why before you warp.`;
  return (
    <Tap aria-label={text} onPress={onPress} style={styles.banner}>
      <ReverseBadge />
      <Text preset="caption" colour={colours.deepDanger} style={layout.fill}>
        {text}
      </Text>
      <Icon name="onward" size={18} colour={colours.deepDanger} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    minHeight: TARGET,
    marginHorizontal: space.m,
    padding: space.s,
    borderRadius: radius.control,
    backgroundColor: colours.dangerWash,
  },
});
