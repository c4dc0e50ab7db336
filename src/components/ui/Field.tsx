import { use, useEffect, useRef, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { colours, growth, radius, space, TARGET } from '@/shared/theme/tokens';
import { layout } from './layout';
import { ShownContext } from './Overlay';
import { Text, textStyles } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps extends TextInputProps {
  label: string;
  unit?: string;
  hint?: string;
  error?: string;
}

export function Field({ label, unit, hint, error, autoFocus, ...input }: FieldProps): ReactElement {
  const box = useRef<TextInputInstance>(null);
  const shown = use(ShownContext);
  useEffect(() => {
    if (autoFocus && shown) box.current?.focus();
  }, [autoFocus, shown]);
  useAnnouncement(error ?? null);
  return (
    <View style={styles.field}>
      <Text preset="label">{label}</Text>
      <View style={styles.box}>
        <TextInput
          ref={box}
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? unit}
          autoCorrect={false}
          returnKeyType="done"
          maxFontSizeMultiplier={growth.prose}
          placeholderTextColor={colours.quiet}
          style={[styles.input, !!unit && styles.withUnit, !!error && styles.invalid]}
          {...input}
        />
        {!!unit && (
          <Text preset="caption" colour={colours.quiet} style={[layout.untouchable, styles.unit]}>
            {unit}
          </Text>
        )}
      </View>
      {!!error && (
        <Text role="alert" preset="note" colour={colours.danger}>
          {error}
        </Text>
      )}
      {!!hint && (
        <Text preset="note" colour={colours.quiet}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { justifyContent: 'center' },
  input: {
    ...layout.panel,
    // No line height: on iOS it pushes a field's text off centre.
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colours.ink,
    minHeight: TARGET + space.xs,
    paddingHorizontal: space.m,
    borderColor: colours.outline,
    borderRadius: radius.control,
  },
  withUnit: { paddingRight: TARGET + space.m },
  invalid: { borderColor: colours.danger, borderWidth: 2 },
  unit: { position: 'absolute', right: space.m },
});
