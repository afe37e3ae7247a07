import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { usePalette } from '@/components/ui/palette';
import { Hint } from '@/components/ui/Text';
import { describeTrend, trendDrawing } from '@/lib/drawing/trendLine';
import type { Summary } from '@/lib/rules/stats/summary';
import { scoredPoints, weeklyTrend } from '@/lib/rules/stats/trend';
import { size, space, textStyle } from '@/lib/theme';
import { trendCaption } from '@/lib/wording/scoreText';

const HEIGHT = 150;

export function TrendChart({ summary }: { summary: Summary }): ReactElement {
  const trend = useMemo(() => weeklyTrend(summary), [summary]);
  const palette = usePalette();
  const width = Math.min(useWindowDimensions().width, size.contentWidth) - 4 * space.lg;
  if (scoredPoints(trend) === 0)
    return <Hint>No 30 days in this range hold 2 placements, so there is no line yet.</Hint>;
  return (
    <>
      <DrawingView
        drawing={trendDrawing(trend, { width, height: HEIGHT, textSize: textStyle.small.size }, palette)}
        description={describeTrend(trend)}
      />
      <Hint>{trendCaption(trend)}</Hint>
    </>
  );
}
