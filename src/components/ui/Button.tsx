import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radius, space, TARGET } from '@/shared/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const INKS = {
  primary: colours.paper,
  outlined: colours.ink,
  plain: colours.ink,
  danger: colours.danger,
};

interface ButtonProps {
  title: string;
  onPress: () => void;
  /** The accessible name, where the title alone would not say what it acts on. */
  name?: string;
  kind?: keyof typeof INKS;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { title, onPress, name, kind = 'outlined', icon, disabled, style } = props;
  return (
    <Tap
      aria-label={name}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[kind], style]}
    >
      {icon && <Icon name={icon} size={18} colour={INKS[kind]} />}
      <Text preset="label" colour={INKS[kind]} style={styles.title}>
        {title}
      </Text>
    </Tap>
  );
}

interface IconButtonProps {
  icon: IconName;
  name: string;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({ icon, name, onPress, disabled }: IconButtonProps): ReactElement {
  return (
    <Tap aria-label={name} onPress={() => onPress()} disabled={disabled} style={styles.icon}>
      <Icon name={icon} weight={icon === 'more' ? 3 : 2} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  title: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colours.ink },
  outlined: { borderWidth: 1, borderColor: colours.outline, backgroundColor: colours.paper },
  plain: { paddingHorizontal: space.s },
  danger: { borderWidth: 1, borderColor: colours.danger, backgroundColor: colours.paper },
  icon: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
