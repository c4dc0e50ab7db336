import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { keptFailures, watchFailures } from '@/shared/failures/failureLog';
import { colours, space } from '@/shared/theme/tokens';
import { Button } from './Button';
import { layout } from './layout';
import { Text } from './Text';

const SHARE_OF_WINDOW = 0.3;

/** The causes that the app has kept, newest first. They can be selected, to copy into a report. */
export function FailureList(): ReactElement {
  const failures = useSyncExternalStore(watchFailures, keptFailures);
  const maxHeight = useWindowDimensions().height * SHARE_OF_WINDOW;
  return (
    <ScrollView
      nestedScrollEnabled
      tabIndex={0}
      style={[styles.list, { maxHeight }]}
      contentContainerStyle={styles.entries}
    >
      {failures.map(({ during, cause, times, lastAt }) => (
        <View key={during + cause}>
          <Text selectable preset="label">
            {`${during}, ${lastAt.toTimeString().slice(0, 5)}${times > 1 ? ` (${times} times)` : ''}`}
          </Text>
          <Text selectable preset="note">
            {cause}
          </Text>
        </View>
      ))}
      <Text preset="caption" colour={colours.quiet}>
        Kept until the app is closed, and sent nowhere.
      </Text>
    </ScrollView>
  );
}

export function FailureDetails(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="plain"
        title={open ? 'Hide details' : 'Details'}
        onPress={() => setOpen(!open)}
      />
      {open && <FailureList />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { ...layout.panel, flexGrow: 0, alignSelf: 'stretch' },
  entries: { padding: space.m, gap: space.s },
});
