import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { display } from '@/shared/platform/display';
import { colours, fonts, growth } from '@/shared/theme/tokens';

const PRESETS = {
  hero: [fonts.display, 52, 60, 1],
  title: [fonts.display, 26, 34, growth.control],
  heading: [fonts.display, 19, 26, growth.control],
  body: [fonts.regular, 16, 23, growth.prose],
  strong: [fonts.strong, 16, 23, growth.prose],
  note: [fonts.regular, 14, 20, growth.prose],
  label: [fonts.strong, 15, 20, growth.control],
  caption: [fonts.regular, 13, 17, growth.control],
  large: [fonts.strong, 22, 28, growth.grid],
  cell: [fonts.strong, 15, 20, growth.grid],
  small: [fonts.regular, 12, 15, growth.grid],
  tag: [fonts.strong, 12, 15, growth.grid],
} as const;

type Preset = keyof typeof PRESETS;

export const textStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(PRESETS).map(([preset, [fontFamily, size, line, most]]) => {
      const scale = Math.min(display.textScale, most);
      const color = colours.ink;
      return [preset, { fontFamily, fontSize: size * scale, lineHeight: line * scale, color }];
    }),
  ) as Record<Preset, TextStyle>,
);

/** As it is drawn at the reader's text size. */
export function fontSizeOf(preset: Preset, textScale: number): number {
  const [, size, , most] = PRESETS[preset];
  return size * Math.min(textScale, most);
}

interface Props extends TextProps {
  preset?: Preset;
  colour?: string;
}

export function Text({ preset = 'body', colour, style, ...rest }: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={PRESETS[preset][3]}
      style={[textStyles[preset], colour !== undefined && { color: colour }, style]}
      {...rest}
    />
  );
}
