import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { usePalette } from '@/components/ui/palette';
import { markPaths } from '@/lib/drawing/skinMarks';

/** The sign for a skin mark, outside a drawing. */
export function MarkGlyph({ points }: { points: number }): ReactElement {
  const paths = markPaths({ x: 10, y: 10 }, 10, usePalette());
  return (
    <View style={{ width: points }}>
      <DrawingView drawing={{ width: 20, height: 20, paths, labels: [] }} />
    </View>
  );
}
