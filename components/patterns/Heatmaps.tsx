import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { Hint, Text } from '@/components/ui/Text';
import type { Viewpoint } from '@/lib/drawing/figure';
import { describeHeatmap, heatLegend, heatmapDrawing } from '@/lib/drawing/heatmap';
import { VIEW_NAMES } from '@/lib/format/words';
import { BODY_VIEWS } from '@/lib/rules/logbook';
import type { Summary } from '@/lib/rules/summary';
import { color, space } from '@/lib/theme';

interface HeatmapsProps {
  summary: Summary;
  viewpoint: Viewpoint;
  fixed?: boolean;
}

export function Heatmaps({ summary, viewpoint, fixed }: HeatmapsProps): ReactElement {
  return (
    <View style={styles.heatmaps}>
      <View style={styles.figures}>
        {BODY_VIEWS.map((view) => (
          <View key={view} style={styles.figure}>
            <Text kind="small" bold fixed={fixed}>
              {VIEW_NAMES[view]}
            </Text>
            <DrawingView
              drawing={heatmapDrawing(summary, view, viewpoint)}
              description={describeHeatmap(summary, view)}
            />
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        <Hint fixed={fixed}>Placements</Hint>
        {heatLegend(summary.highestCount).map(({ fill, counts }) => (
          <View key={fill} style={styles.step}>
            <View style={[styles.swatch, { backgroundColor: fill }]} />
            <Hint fixed={fixed}>{counts}</Hint>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heatmaps: { gap: space.sm },
  figures: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  figure: { flex: 1, maxWidth: 220, alignItems: 'center' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'flex-end',
    columnGap: 6,
  },
  step: { alignItems: 'center' },
  swatch: { width: 26, height: 12, borderRadius: 3, borderWidth: 1, borderColor: color.outline },
});
