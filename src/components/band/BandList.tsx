import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '@/shared/theme/tokens';

interface Props {
  bandIds: string[];
  renderBand: (bandId: string) => ReactElement;
}

/** Mounts little more than a screenful, since each row reads and draws its band. */
export function BandList({ bandIds, renderBand }: Props): ReactElement {
  const list = useRef<FlatList<string>>(null);
  // The band that was just made or changed comes first, which may be far above the view.
  const [newest] = bandIds;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newest]);
  return (
    <FlatList
      ref={list}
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
