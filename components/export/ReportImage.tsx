import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heatmaps } from '@/components/patterns/Heatmaps';
import { ScoreBlock } from '@/components/patterns/ScoreBlock';
import { Hint, Text } from '@/components/ui/Text';
import { rangeText } from '@/lib/format/dates';
import { counted } from '@/lib/format/words';
import { REPORT_TITLE } from '@/lib/report/report';
import type { Summary } from '@/lib/rules/summary';
import { color, softShadow, space } from '@/lib/theme';

interface ReportImageProps {
  ref: Ref<View>;
  summary: Summary;
  name: string;
}

/** The preview is the very view that is captured. Its corners are square so that no pixel is transparent. */
export function ReportImage({ ref, summary, name }: ReportImageProps): ReactElement {
  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.image} testID="export-preview">
        <View style={styles.header}>
          <Text fixed kind="lead" bold>
            {REPORT_TITLE}
          </Text>
          {name !== '' && <Text fixed>{name}</Text>}
          <Hint fixed>{`${rangeText(summary.range)} · ${counted(summary.wears.length, 'placement')}`}</Hint>
        </View>
        <Heatmaps fixed summary={summary} viewpoint="clinical" />
        <ScoreBlock fixed summary={summary} />
        <Hint fixed>{"Left and right are the wearer's own.\nThe log is self-reported."}</Hint>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 440, alignSelf: 'center', boxShadow: softShadow },
  image: { gap: space.md, padding: space.lg, backgroundColor: color.card },
  header: { paddingBottom: space.sm, borderBottomWidth: 2, borderColor: color.brand },
});
