import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { themedStyles, usePalette } from '@/components/ui/palette';
import { Hint, Text } from '@/components/ui/Text';
import { describeHeatmap, heatKey, heatLegend, type Heatmap, heatmapDrawing } from '@/lib/drawing/heatmap';
import { BODY_VIEWS } from '@/lib/rules/logbook/zones';
import { space } from '@/lib/theme';
import { VIEW_NAMES } from '@/lib/wording/words';

export function Heatmaps({ heatmap }: { heatmap: Heatmap }): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const key = heatKey(heatmap, palette);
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
      </View>
      {key.length > 0 && (
        <View style={[styles.legend, styles.key]}>
          {key.map(({ name, drawing }) => (
            <View key={name} style={styles.entry}>
              <View style={styles.sign}>
                <DrawingView drawing={drawing} />
              </View>
              <Hint>{name}</Hint>
            </View>
          ))}
        </View>
      )}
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
  key: { columnGap: space.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  sign: { width: 14 },
  step: { alignItems: 'center' },
  swatch: { width: 24, height: 12, borderRadius: 3, borderWidth: 1, borderColor: outline },
}));
