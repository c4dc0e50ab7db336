import { useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text, View, type HostInstance } from 'react-native';
import { TEXT_PICTURE, type TextToDraw } from '@/shared/drawing/textPicture';
import { captureText } from '@/shared/platform/textCapture';
import { colours } from '@/shared/theme/tokens';

// Wider than any name, so that none is cut short.
const LINE_WIDTH = 10_000;

interface Props {
  line: TextToDraw;
  /** A JPEG in base64. */
  onCaptured: (jpeg: Promise<string>) => void;
}

/** A line in the system's font, behind a small window. The system joins and orders its letters. */
export function TextCapture({ line, onCaptured }: Props): ReactElement {
  const view = useRef<HostInstance>(null);
  const fontSize = Math.round(line.emPixels / PixelRatio.get());
  const size = {
    fontSize,
    lineHeight: fontSize * TEXT_PICTURE.height,
    paddingHorizontal: fontSize * TEXT_PICTURE.margin,
  };
  // A frame later, since layout is reported before the native view is there.
  const capture = (): void => {
    requestAnimationFrame(() => view.current && onCaptured(captureText(view.current, line)));
  };

  return (
    <View aria-hidden style={styles.window}>
      <View style={styles.line}>
        <View ref={view} collapsable={false} onLayout={capture} style={styles.ground}>
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, size]}>
            {line.text}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  line: { position: 'absolute', width: LINE_WIDTH, alignItems: 'flex-start' },
  ground: { backgroundColor: colours.white },
  text: { color: colours.black },
});
