import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colours, space } from '@/shared/theme/tokens';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  /** What to do next. */
  children: ReactNode;
}

/** Fills a screen that is empty or has failed. */
export function Message({ icon, title, text, children }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.message}>
      <Icon name={icon} size={64} colour={colours.outline} weight={1.3} />
      <Text role="heading" preset="heading" style={layout.centredText}>
        {title}
      </Text>
      <Text colour={colours.quiet} style={layout.centredText}>
        {text}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: { ...layout.centre, flexGrow: 1, padding: space.xl, gap: space.m },
});
