import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { CARD_SET_UP, CARD_SET_UP_NOTES, SLANT_VIEWS } from '@/shared/drawing/cardSetUp';
import { colours, fonts } from '@/shared/theme/tokens';
import type { Slant } from '@/shared/weaving/types';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  height: number;
  /** Shows this slant alone. */
  slant?: Slant;
}

export function CardSetUpDiagram({ height, slant }: Props): ReactElement {
  const { shapes, labels } = CARD_SET_UP;
  const view = slant ? SLANT_VIEWS[slant] : { x: 0, y: 0, ...CARD_SET_UP };
  return (
    <View
      role="img"
      accessible
      aria-label={slant ? `Slant ${slant}, from above` : 'Card set-up diagram'}
    >
      <Svg
        aria-hidden
        width={slant ? (height * view.width) / view.height : '100%'}
        height={height}
        viewBox={`${view.x} ${view.y} ${view.width} ${view.height}`}
      >
        {shapes.map(({ path, fill = 'none', ...stroke }) => (
          <Path key={path} d={path} fill={fill} strokeLinecap="round" {...stroke} />
        ))}
        {labels.map(({ text, x, y, size }, index) => (
          <SvgText
            key={index}
            x={x}
            y={y}
            fontSize={size}
            fontFamily={fonts.regular}
            fill={colours.ink}
            textAnchor="middle"
          >
            {text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

export function CardSetUpSheet(): ReactElement {
  return (
    <Sheet title="Card set-up">
      <CardSetUpDiagram height={140} />
      {CARD_SET_UP_NOTES.map((note) => (
        <Text key={note}>{note}</Text>
      ))}
    </Sheet>
  );
}
