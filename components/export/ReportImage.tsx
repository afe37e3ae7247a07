import type { ReactElement, Ref } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { FindingList } from '@/components/patterns/FindingList';
import { Heatmaps } from '@/components/patterns/Heatmaps';
import { ScoreBlock } from '@/components/patterns/ScoreBlock';
import { SummaryList } from '@/components/patterns/SummaryList';
import { LightPalette } from '@/components/ui/palette';
import { FixedTextSize, Hint, Text } from '@/components/ui/Text';
import { type Report, REPORT_TITLE } from '@/lib/report/report';
import { fittedFindings } from '@/lib/report/room';
import { LIGHT, space } from '@/lib/theme';
import { rangeText } from '@/lib/wording/dates';

interface ReportImageProps {
  ref: Ref<View>;
  report: Report;
  onLayout(event: LayoutChangeEvent): void;
}

/** In characters. A taller image is shown too small to read in a message. */
const ROOM_FOR_FINDINGS = 700;

/** The preview is the very view that is captured. Its corners are square so that no pixel is transparent. */
export function ReportImage({ ref, report, onLayout }: ReportImageProps): ReactElement {
  const { summary, options, heatmap, findingTexts, closing } = report;
  const wearer = [options.name, options.reference].filter(Boolean).join(' · ');
  return (
    <LightPalette>
      <FixedTextSize>
        <View style={styles.frame} onLayout={onLayout}>
          <View ref={ref} collapsable={false} style={styles.image} testID="export-preview">
            <View style={styles.header}>
              <Text kind="lead" bold>
                {REPORT_TITLE}
              </Text>
              {wearer !== '' && <Text>{wearer}</Text>}
              <Hint>{rangeText(summary.range)}</Hint>
            </View>
            <Heatmaps heatmap={heatmap} />
            <FindingList texts={fittedFindings(findingTexts, ROOM_FOR_FINDINGS)} closing={closing} />
            <SummaryList digest={report} />
            <ScoreBlock small summary={summary} />
            <Hint>{"Left and right are the wearer's own.\nThe log is self-reported."}</Hint>
          </View>
        </View>
      </FixedTextSize>
    </LightPalette>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 440, alignSelf: 'center', boxShadow: LIGHT.shadow },
  image: { gap: space.md, padding: space.lg, backgroundColor: LIGHT.card },
  header: { paddingBottom: space.sm, borderBottomWidth: 2, borderColor: LIGHT.brand },
});
