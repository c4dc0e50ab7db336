import { Fragment, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { floatsPath, sheenPath } from '@/shared/drawing/paths';
import { CREASE_WIDTH, type Scene } from '@/shared/drawing/scene';
import { creaseOf, sheenOf } from '@/shared/drawing/shades';

// Narrower stitches are too small for these to show, and there are many more of them to paint.
const CREASES_FROM = 4.8;
const SHEEN_FROM = 7;

interface Props {
  scene: Scene;
  /** A card's width on the screen. */
  cell: number;
  /** Outlines the stitches however narrow they are. */
  creased?: boolean;
}

/** The inside of an Svg whose viewBox is the scene. */
export function SceneLayers({ scene, cell, creased }: Props): ReactElement {
  return (
    <>
      {scene.layers.map(({ hex, floats, weft }, index) => (
        <Fragment key={index}>
          <Path
            d={floatsPath(floats)}
            fill={hex}
            stroke={!weft && (creased || cell >= CREASES_FROM) ? creaseOf(hex) : undefined}
            strokeWidth={CREASE_WIDTH}
            strokeLinejoin="bevel"
          />
          {!weft && cell >= SHEEN_FROM && (
            <Path
              d={sheenPath(floats)}
              stroke={sheenOf(hex)}
              strokeWidth={2}
              strokeLinecap="round"
            />
          )}
        </Fragment>
      ))}
    </>
  );
}
