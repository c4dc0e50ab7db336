import { useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { bandScene, CELL } from '@/shared/drawing/scene';
import { files } from '@/shared/platform/files';
import { colours } from '@/shared/theme/tokens';
import { clothOf } from '@/shared/weaving/stitches';
import { picksPerRepeat } from '@/shared/weaving/turns';
import type { Design } from '@/shared/weaving/types';
import { SceneLayers } from './SceneLayers';

// In pixels. Phones hold the whole picture as one bitmap, and many cannot draw a longer one.
const MOST = { card: 60, width: 2400, height: 4000 };

interface Props {
  design: Design;
  /** In base64. iOS gives nothing if it fails. */
  onCaptured: (png: string | undefined) => void;
}

/** One repeat at full size behind a small window: Android captures only a view that it has drawn. */
export function PictureCapture({ design, onCaptured }: Props): ReactElement {
  const svg = useRef<Svg>(null);
  const scene = bandScene(clothOf(design), 1, picksPerRepeat(design));
  const scale = Math.min(
    MOST.card / CELL.width,
    MOST.width / scene.width,
    MOST.height / scene.height,
  );
  const points = (length: number): number => Math.floor((length * scale) / PixelRatio.get());
  const [width, height] = [points(scene.width), points(scene.height)];
  const captured = (length: number): number =>
    Math.round(files.captureLength(length * PixelRatio.get()));
  const capture = (): void =>
    svg.current?.toDataURL(onCaptured, { width: captured(width), height: captured(height) });

  return (
    <View aria-hidden style={styles.window}>
      <View onLayout={capture} style={{ width, height }}>
        <Svg
          ref={svg}
          width={width}
          height={height}
          viewBox={`0 0 ${scene.width} ${scene.height}`}
          preserveAspectRatio="none"
        >
          <Rect width={scene.width} height={scene.height} fill={colours.outline} />
          <SceneLayers scene={scene} cell={CELL.width * scale} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ window: { width: 2, height: 2, overflow: 'hidden' } });
