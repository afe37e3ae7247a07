import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { type Drawing, type DrawnPath, viewBoxOf } from '@/lib/drawing/drawing';
import { typeface } from '@/lib/theme';

interface DrawingViewProps {
  drawing: Drawing;
  /** Without one the drawing is hidden from screen readers. */
  description?: string;
}

/** Most of a figure stays as it is when one zone changes. */
const Line = memo(function Line({
  d,
  fill = 'none',
  stroke,
  strokeWidth,
  dashes,
  name,
}: DrawnPath): ReactElement {
  return (
    <Path
      testID={name}
      d={d}
      fill={fill}
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** Fills the width that it is given. */
export function DrawingView({ drawing, description }: DrawingViewProps): ReactElement {
  const { width, height, paths, labels } = drawing;
  const access = description
    ? ({ accessible: true, role: 'img', 'aria-label': description } as const)
    : { 'aria-hidden': true };
  return (
    <View {...access} style={{ width: '100%', aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={viewBoxOf(drawing)}>
        {paths.map((path, index) => (
          <Line key={index} {...path} />
        ))}
        {labels.map(({ text, x, y, size, color, anchor, bold }, index) => (
          <Text
            key={index}
            x={x}
            y={y}
            fill={color}
            textAnchor={anchor}
            fontSize={size}
            fontFamily={`${bold ? typeface.bold : typeface.regular}, sans-serif`}
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
