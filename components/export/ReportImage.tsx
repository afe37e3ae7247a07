import type { ReactElement, Ref } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { FindingList } from '@/components/patterns/FindingList';
import { Heatmaps } from '@/components/patterns/Heatmaps';
import { ScoreBlock } from '@/components/patterns/ScoreBlock';
import { LightPalette } from '@/components/ui/palette';
import { FixedTextSize, Hint, Text } from '@/components/ui/Text';
import { type Report, REPORT_TITLE } from '@/lib/report/report';
import { LIGHT, space } from '@/lib/theme';
import { rangeText } from '@/lib/wording/dates';
import { counted } from '@/lib/wording/words';

interface ReportImageProps {
  ref: Ref<View>;
  report: Report;
  onLayout(event: LayoutChangeEvent): void;
}

/** Every letter on the figures is explained, and other findings follow up to this many lines. */
const FEWEST_FINDINGS = 3;
const MOST_DEVICES = 8;

/** The preview is the very view that is captured. Its corners are square so that no pixel is transparent. */
export function ReportImage({ ref, report, onLayout }: ReportImageProps): ReactElement {
  const { summary, options, devices, findingTexts, heatmap, beginning } = report;
  const wearer = [options.name, options.reference].filter(Boolean).join(' · ');
  const room = Math.max(findingTexts.findLastIndex(({ letter }) => letter) + 1, FEWEST_FINDINGS);
  // A last one takes no more room than saying that there is one.
  const shown = findingTexts.length > room + 1 ? findingTexts.slice(0, room) : findingTexts;
  const rest = findingTexts.length - shown.length;
  const counts = devices
    .slice(0, MOST_DEVICES)
    .map(({ device, placements }) => `${device.name} (${placements})`);
  if (devices.length > MOST_DEVICES)
    counts.push(`and ${counted(devices.length - MOST_DEVICES, 'more device')}`);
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
              <Hint>
                {[counted(summary.wears.length, 'placement'), counts.join(', ')].filter(Boolean).join(': ')}
              </Hint>
            </View>
            <Heatmaps heatmap={heatmap} />
            <FindingList texts={shown}>
              {rest > 0 && <Hint>{`And ${counted(rest, 'more finding')} in the PDF.`}</Hint>}
            </FindingList>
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
