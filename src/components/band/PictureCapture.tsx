import { useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { ClipPath, G, Rect, Text } from 'react-native-svg';
import { pictureLayout, type PictureColumn } from '@/shared/drawing/pictureLayout';
import { bandScene, CELL } from '@/shared/drawing/scene';
import { files } from '@/shared/platform/files';
import { colours } from '@/shared/theme/tokens';
import { clothOf } from '@/shared/weaving/stitches';
import { picksPerRepeat } from '@/shared/weaving/turns';
import type { Design } from '@/shared/weaving/types';
import { SceneLayers } from './SceneLayers';

interface Props {
  design: Design;
  /** In base64. iOS gives nothing if it fails. */
  onCaptured: (png: string | undefined) => void;
}

/** One repeat at full size behind a small window: Android captures only a view that it has drawn. */
export function PictureCapture({ design, onCaptured }: Props): ReactElement {
  const svg = useRef<Svg>(null);
  const picks = picksPerRepeat(design);
  const picture = pictureLayout(design.cards.length, picks);
  const points = (pixels: number): number => Math.floor(pixels / PixelRatio.get());
  const [width, height] = [points(picture.width), points(picture.height)];
  const captured = (length: number): number =>
    Math.round(files.captureLength(length * PixelRatio.get()));
  const capture = (): void =>
    svg.current?.toDataURL(onCaptured, { width: captured(width), height: captured(height) });

  const drawn = ({ first, last, box }: PictureColumn): ReactElement => (
    <G key={first}>
      <ClipPath id={`picks${first}`}>
        <Rect {...box} />
      </ClipPath>
      <Rect {...box} fill={colours.outline} />
      <G clipPath={`url(#picks${first})`}>
        <G transform={`translate(${box.x} ${box.y}) scale(${picture.scale})`}>
          <SceneLayers
            scene={bandScene(clothOf(design), first, last, picks)}
            cell={CELL.width * picture.scale}
          />
        </G>
      </G>
    </G>
  );

  return (
    <View aria-hidden style={styles.window}>
      <View onLayout={capture} style={{ width, height }}>
        <Svg
          ref={svg}
          width={width}
          height={height}
          viewBox={`0 0 ${picture.width} ${picture.height}`}
          preserveAspectRatio="none"
        >
          <Rect width={picture.width} height={picture.height} fill={colours.paper} />
          {picture.columns.map(drawn)}
          {picture.labels.map(({ text, ...place }) => (
            // A browser cannot reach the app's fonts from a captured Svg.
            <Text key={text} {...place} fontFamily="sans-serif" fill={colours.ink}>
              {text}
            </Text>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ window: { width: 2, height: 2, overflow: 'hidden' } });
