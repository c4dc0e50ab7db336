import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { isSecondTap, SECOND_TAP_REACH, shieldRecentTap, useRecentTap } from './secondTap';

/** An unseen disc over the last tap. It takes touches only, so keys and screen readers pass. */
function Shield(): ReactElement | null {
  const tap = useRecentTap();
  useLayoutEffect(() => {
    if (!tap || tap.shielded) return;
    const check = (): void => {
      if (tap.controlLeft()) shieldRecentTap();
    };
    check();
    // What is laid out from measured space moves a frame later.
    let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(check)));
    return () => cancelAnimationFrame(frame);
  }, [tap]);
  if (!tap?.shielded) return null;
  return <View collapsable={false} style={[styles.shield, { left: tap.x, top: tap.y }]} />;
}

/** Fills a window, the app's or a modal's, and keeps the second tap of a slip from all in it. */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    // A busy phone aims the second touch before the shield is drawn, so that one is caught here.
    <View onStartShouldSetResponderCapture={isSecondTap} style={layout.fill}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    zIndex: 2,
    width: 2 * SECOND_TAP_REACH,
    height: 2 * SECOND_TAP_REACH,
    margin: -SECOND_TAP_REACH,
    borderRadius: SECOND_TAP_REACH,
    userSelect: 'none',
  },
});
