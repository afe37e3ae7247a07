import type { ReactElement, Ref } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Heatmaps } from '@/components/patterns/Heatmaps';
import { ScoreBlock } from '@/components/patterns/ScoreBlock';
import { DrawingView } from '@/components/ui/DrawingView';
import { LightPalette } from '@/components/ui/palette';
import { FixedTextSize, Hint, Overline, Text } from '@/components/ui/Text';
import { letterBadge } from '@/lib/drawing/letters';
import { type Report, REPORT_TITLE } from '@/lib/report/report';
import { LIGHT, space } from '@/lib/theme';
import { rangeText } from '@/lib/wording/dates';
import type { FindingText } from '@/lib/wording/findingsText';
import { counted } from '@/lib/wording/words';

interface ReportImageProps {
  ref: Ref<View>;
  report: Report;
  onLayout(event: LayoutChangeEvent): void;
}

/** Every letter on the figures is explained, and other findings follow up to this many lines. */
const FEWEST_FINDINGS = 3;

function Finding({ letter, runs }: FindingText): ReactElement {
  return (
    <View style={styles.finding}>
      <View style={styles.bullet}>
        {letter ? (
          <DrawingView drawing={letterBadge(letter, LIGHT)} description={letter} />
        ) : (
          <Text kind="small" style={styles.dot}>
            •
          </Text>
        )}
      </View>
      <Text kind="small">
        {runs.map((run, index) => (
          <Text key={index} kind="small" bold={index % 2 === 1}>
            {run}
          </Text>
        ))}
      </Text>
    </View>
  );
}

/** The preview is the very view that is captured. Its corners are square so that no pixel is transparent. */
export function ReportImage({ ref, report, onLayout }: ReportImageProps): ReactElement {
  const { summary, options, devices, findings, findingTexts, heatmap, beginning } = report;
  const wearer = [options.name, options.reference].filter(Boolean).join(' · ');
  const room = Math.max(findings.zones.length, FEWEST_FINDINGS);
  // A last one takes no more room than saying that there is one.
  const shown = findingTexts.length > room + 1 ? findingTexts.slice(0, room) : findingTexts;
  const rest = findingTexts.length - shown.length;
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
              <Hint>{[rangeText(summary.range), beginning].filter(Boolean).join(' · ')}</Hint>
              <Hint numberOfLines={2}>
                {`${counted(summary.wears.length, 'placement')}: ${devices.map(({ device, placements }) => `${device.name} (${placements})`).join(', ')}`}
              </Hint>
            </View>
            <Heatmaps heatmap={heatmap} />
            <View style={styles.findings}>
              <Overline>Worth a look</Overline>
              {shown.map((finding, index) => (
                <Finding key={index} {...finding} />
              ))}
              {rest > 0 && <Hint>{`And ${rest} more in the PDF.`}</Hint>}
            </View>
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
  findings: { gap: space.xs },
  finding: { flexDirection: 'row', gap: 6 },
  bullet: { width: 19 },
  dot: { textAlign: 'center' },
});
