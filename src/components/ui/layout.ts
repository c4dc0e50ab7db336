import { useState } from 'react';
import { StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { display } from '@/shared/platform/display';
import { colours, radius, space } from '@/shared/theme/tokens';

/** The app keeps a phone's width in a wider window. */
const PHONE_WIDTH = 440;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  centre: { alignItems: 'center', justifyContent: 'center' },
  centredText: { textAlign: 'center' },
  stack: { gap: space.m },
  page: { padding: space.l, gap: space.l },
  phone: { width: '100%', maxWidth: PHONE_WIDTH, alignSelf: 'center' },
  untouchable: { pointerEvents: 'none' },
  panel: {
    backgroundColor: colours.paper,
    borderColor: colours.line,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});

export function useScreen(): { width: number; height: number; textScale: number } {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: Math.min(width, PHONE_WIDTH), height, textScale: fontScale * display.textScale };
}

/** The estimate lets the first frame be drawn before the view has been measured. */
export function useHeight(estimate: number): [number, (event: LayoutChangeEvent) => void] {
  const [measured, setMeasured] = useState<number>();
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that another one covers can report no size at all.
    if (layout.width > 0) setMeasured(layout.height);
  };
  return [measured ?? estimate, onLayout];
}
