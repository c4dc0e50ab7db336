import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '@/shared/theme/tokens';

interface Props {
  bandIds: string[];
  renderBand: (bandId: string) => ReactElement;
}

/** Mounts little more than a screenful, since each row reads and draws its band. */
export function BandList({ bandIds, renderBand }: Props): ReactElement {
  return (
    <FlatList
      data={bandIds}
      keyExtractor={(id) => id}
      renderItem={({ item }) => renderBand(item)}
      initialNumToRender={7}
      windowSize={3}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { padding: space.l, paddingTop: 0, gap: space.s } });
