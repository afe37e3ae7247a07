import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { usePalette } from '@/components/ui/palette';
import type { DrawnPath } from '@/lib/drawing/drawing';
import { type Figure, FIGURE_HEIGHT, FIGURE_WIDTH, outlinePaths } from '@/lib/drawing/figure';
import type { Box, Point } from '@/lib/rules/logbook/zones';

interface FigureViewProps {
  figure: Figure;
  scale: number;
  paths: DrawnPath[];
  children: ReactNode;
}

/** Touches and screen readers go to the plain views above the drawing: SVG shapes handle neither reliably. */
export function FigureView({ figure, scale, paths, children }: FigureViewProps): ReactElement {
  const outline = outlinePaths(figure, usePalette());
  return (
    <View style={{ width: FIGURE_WIDTH * scale, alignSelf: 'center' }}>
      <DrawingView
        drawing={{ width: FIGURE_WIDTH, height: FIGURE_HEIGHT, paths: [...outline, ...paths], labels: [] }}
      />
      {children}
    </View>
  );
}

export function frameOf({ x, y, width, height }: Box, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}

const CUE_BOX = 24;

/** Centres its content on a point of the figure. */
export function CueAt({
  at,
  scale,
  children,
}: {
  at: Point;
  scale: number;
  children: ReactNode;
}): ReactElement {
  const box = { x: at.x - CUE_BOX / 2, y: at.y - CUE_BOX / 2, width: CUE_BOX, height: CUE_BOX };
  return (
    <View aria-hidden style={[styles.cue, frameOf(box, scale)]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cue: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
