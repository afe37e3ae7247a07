import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MarkGlyph } from '@/components/figure/MarkGlyph';
import { DrawingView } from '@/components/ui/DrawingView';
import { themedStyles, usePalette } from '@/components/ui/palette';
import { Hint, Text } from '@/components/ui/Text';
import { describeHeatmap, heatLegend, type Heatmap, heatmapDrawing } from '@/lib/drawing/heatmap';
import { BODY_VIEWS } from '@/lib/rules/logbook/zones';
import { space } from '@/lib/theme';
import { VIEW_NAMES } from '@/lib/wording/words';

export function Heatmaps({ heatmap }: { heatmap: Heatmap }): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View style={styles.heatmaps}>
      <View style={styles.figures}>
        {BODY_VIEWS.map((view) => (
          <View key={view} style={styles.figure}>
            <Text kind="small" bold>
              {VIEW_NAMES[view]}
            </Text>
            <DrawingView
              drawing={heatmapDrawing(heatmap, view, palette)}
              description={describeHeatmap(heatmap, view)}
            />
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        <Hint>Placements</Hint>
        {heatLegend(heatmap.summary.highestCount, palette).map(({ fill, counts }) => (
          <View key={fill} style={styles.step}>
            <View style={[styles.swatch, { backgroundColor: fill }]} />
            <Hint>{counts}</Hint>
          </View>
        ))}
        {heatmap.marks.length > 0 && (
          <View style={styles.step}>
            <MarkGlyph points={14} />
            <Hint>Mark</Hint>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ outline }) => ({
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
  swatch: { width: 24, height: 12, borderRadius: 3, borderWidth: 1, borderColor: outline },
}));
