import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radius, space, TARGET } from '@/shared/theme/tokens';
import { isRed, type Forecast } from '@/shared/weaving/forecast';
import { warpingWarning } from '@/shared/words/editorTwist';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { ReverseBadge } from './ReverseBadge';

interface Props {
  forecast: Forecast;
  onPress: () => void;
}

/** Stands between the weaver and the warp while any pack will pass the limit. */
export function FlagBanner({ forecast, onPress }: Props): ReactElement {
  const text = warpingWarning(forecast);
  const red = forecast.passing.some(isRed);
  const ink = red ? colours.deepDanger : colours.caution;
  return (
    <Tap aria-label={text} onPress={onPress} style={[styles.banner, red && styles.red]}>
      {red ? <ReverseBadge /> : <Icon name="caution" size={20} colour={ink} />}
      <Text preset="caption" colour={ink} style={layout.fill}>
        {text}
      </Text>
      <Icon name="onward" size={18} colour={ink} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    minHeight: TARGET,
    marginHorizontal: space.m,
    marginBottom: space.xs,
    padding: space.s,
    borderRadius: radius.control,
    backgroundColor: colours.cautionWash,
  },
  red: { backgroundColor: colours.dangerWash },
});
