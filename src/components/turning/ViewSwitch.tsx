import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/shared/theme/tokens';
import { Segmented } from '../ui/Segmented';

export const VIEW_SWITCH_WIDTH = 136;

interface Props {
  byCard: boolean;
  onChange: (byCard: boolean) => void;
}

/** It lies at the top right of both views, in room that the table does not use. */
export function ViewSwitch({ byCard, onChange }: Props): ReactElement {
  return (
    <View style={styles.place}>
      <Segmented
        small
        role="radio"
        selected={byCard}
        onSelect={onChange}
        options={[
          { value: false, title: 'By pack' },
          { value: true, title: 'By card' },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    width: VIEW_SWITCH_WIDTH,
    alignSelf: 'flex-start',
    paddingLeft: space.xs,
    paddingRight: space.m,
  },
});
