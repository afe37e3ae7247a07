import { type ReactElement, useRef, useState } from 'react';
import { Platform, type ScrollView, StyleSheet, View } from 'react-native';

import { RangePicker } from '@/components/patterns/RangePicker';
import { Button, ButtonRow, grow, TextButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useSheets } from '@/components/ui/SheetHost';
import { shieldFromSecondTap } from '@/components/ui/TapShield';
import { Hint, Text } from '@/components/ui/Text';
import { useShowToast } from '@/components/ui/Toast';
import { shareText } from '@/lib/platform/shareText';
import { describeOptions, optionErrors } from '@/lib/report/options';
import { reportText } from '@/lib/report/plainText';
import { firstError } from '@/lib/rules/logbook/fields';
import { prepareImage, preparePdf, prepareSpreadsheet } from '@/lib/state/reportFiles';
import { todayOf } from '@/lib/state/snapshot';
import { useApp } from '@/lib/state/store';
import { useReport, useReportOptions } from '@/lib/state/useReport';
import { useRangeChoice } from '@/lib/state/useSummary';
import { space } from '@/lib/theme';

import { BehindReminder } from './BehindReminder';
import { ExportFailure } from './ExportFailure';
import { LumpReminder } from './LumpReminder';
import { PagePreview } from './PagePreview';
import { ReportImage } from './ReportImage';
import { ReportOptionsSheet } from './ReportOptionsSheet';
import { controlsOf, useExportJob } from './useExportJob';
import { useImageCapture } from './useImageCapture';

const IN_BROWSER = Platform.OS === 'web';

const LABELS = IN_BROWSER
  ? { pdf: 'Print or save PDF', image: 'Save image', text: 'Copy as text', csv: 'Save spreadsheet' }
  : { pdf: 'Share PDF', image: 'Share image', text: 'Share as text', csv: 'Share spreadsheet' };

const PREVIEWS = [
  { value: 'pdf', label: 'PDF', testID: 'show-pdf' },
  { value: 'image', label: 'Image', testID: 'show-image' },
  { value: 'text', label: 'Text', testID: 'show-text' },
];

export function ExportScreen(): ReactElement {
  const sheets = useSheets();
  const showToast = useShowToast();
  const options = useReportOptions();
  const report = useReport(options);
  const obstacle = useRangeChoice().error ?? firstError(optionErrors(options));

  const today = useApp(todayOf);

  const [preview, setPreview] = useState('pdf');
  const scroller = useRef<ScrollView>(null);
  const previewTop = useRef(0);
  const { imageRef, onImageLayout, capture } = useImageCapture(scroller, preview === 'image', () =>
    setPreview('image'),
  );

  async function deliverText(): Promise<void> {
    await shareText(reportText(report!));
    if (IN_BROWSER) showToast({ message: 'Copied, ready to paste' });
  }

  const job = useExportJob(
    {
      pdf: () => preparePdf(report!, 'share'),
      print: () => preparePdf(report!, 'print'),
      csv: () => prepareSpreadsheet(report!),
      image: async () => prepareImage(report!, await capture()),
      text: async () => deliverText,
    },
    obstacle !== undefined,
  );

  function showOrShareText(): void {
    shieldFromSecondTap();
    setPreview('text');
    scroller.current!.scrollTo({ y: previewTop.current, animated: false });
    // A share sheet would cover the text before it had been read. Copying sends it nowhere yet.
    if (preview === 'text' || IN_BROWSER) job.run('text');
  }

  const controls = {
    pdf: controlsOf(job, 'pdf'),
    image: controlsOf(job, 'image'),
    text: { ...controlsOf(job, 'text'), onPress: showOrShareText },
  };
  const [main, second, third]: (keyof typeof controls)[] =
    preview === 'text' ? ['text', 'pdf', 'image'] : ['pdf', 'image', 'text'];

  return (
    <Screen
      title="Export"
      place="pushed"
      scrollRef={scroller}
      aside={!IN_BROWSER && <TextButton label="Print" {...controlsOf(job, 'print')} />}
      footer={
        <>
          <ExportFailure job={job} />
          {obstacle !== undefined && (
            <Hint tint="alert" testID="export-obstacle">{`Can't export yet. ${obstacle}.`}</Hint>
          )}
          <ButtonRow>
            <Button look="outlined" style={grow.minor} label={LABELS[second]} {...controls[second]} />
            <Button style={grow.major} label={LABELS[main]} {...controls[main]} />
          </ButtonRow>
        </>
      }
    >
      <RangePicker quiet />
      {report && <BehindReminder range={report.summary.range} />}
      {report && report.summary.range.to === today && <LumpReminder />}
      <LinkRow
        raised
        title="Name, notes, paper"
        detail={describeOptions(options, report?.summary)}
        onPress={() => sheets.open(<ReportOptionsSheet />)}
        testID="export-options"
      />
      <View onLayout={({ nativeEvent }) => (previewTop.current = nativeEvent.layout.y)}>
        <Segments label="Preview" options={PREVIEWS} value={preview} onChange={setPreview} />
      </View>
      {report && preview === 'pdf' && (
        <>
          <PagePreview report={report} />
          <Hint style={styles.caption}>Tap the page to read it all.</Hint>
        </>
      )}
      {report && preview === 'image' && (
        <ReportImage ref={imageRef} report={report} onLayout={onImageLayout} />
      )}
      {report && preview === 'text' && (
        <Card>
          <Text kind="small" selectable testID="text-preview">
            {reportText(report)}
          </Text>
        </Card>
      )}
      <View style={styles.links}>
        <TextButton label={LABELS[third]} {...controls[third]} />
        <TextButton label={LABELS.csv} {...controlsOf(job, 'csv')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center', marginTop: -space.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: space.lg,
    marginTop: -space.sm,
    marginBottom: -space.xl,
  },
});
