import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { DASHES, type Drawing } from '@/lib/drawing/marks';
import { typeface } from '@/lib/theme';

interface DrawingViewProps {
  drawing: Drawing;
  /** Without one the drawing is hidden from screen readers. */
  description?: string;
}

/** Fills the width that it is given. */
export function DrawingView({
  drawing: { width, height, paths, labels },
  description,
}: DrawingViewProps): ReactElement {
  const access = description
    ? ({ accessible: true, role: 'img', 'aria-label': description } as const)
    : { 'aria-hidden': true };
  return (
    <View {...access} style={{ width: '100%', aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {paths.map(({ d, fill = 'none', stroke, strokeWidth, dashed, zoneId }, index) => (
          <Path
            key={index}
            testID={zoneId && `shape-${zoneId}`}
            d={d}
            fill={fill}
            stroke={stroke}
            strokeWidth={strokeWidth}
            strokeDasharray={dashed ? DASHES : undefined}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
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
