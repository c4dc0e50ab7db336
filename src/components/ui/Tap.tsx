import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  Text,
  type PressableProps,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { noteTap } from './secondTap';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: a button unless told otherwise, and dimmed while pressed. */
export function Tap({ style, disabled, onPress, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => {
        noteTap(event);
        onPress?.();
      }}
      // Without it VoiceOver presses by a touch, which could be taken for a slip.
      onAccessibilityTap={disabled ? undefined : () => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

interface CellProps {
  name: string;
  onPress: () => void;
  style: StyleProp<TextStyle>;
  children: string;
}

/** A tap on one bare view, for grids that redraw a screenful. The change itself answers the tap. */
export function TapCell({ name, onPress, style, children }: CellProps): ReactElement {
  // VoiceOver keeps a Text's first name and place until its words change, and would press there.
  if (Platform.OS === 'ios') {
    return (
      <Tap aria-label={name} onPress={onPress}>
        <Text allowFontScaling={false} style={style}>
          {children}
        </Text>
      </Tap>
    );
  }
  return (
    <Text
      role="button"
      aria-label={name}
      allowFontScaling={false}
      suppressHighlighting
      onPress={(event) => {
        noteTap(event);
        onPress();
      }}
      style={style}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.35 } });
