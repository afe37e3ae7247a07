import { type ReactElement, useRef, useState } from 'react';
import { Platform, type ScrollView, StyleSheet, View } from 'react-native';

import { RangePicker } from '@/components/patterns/RangePicker';
import { Button, ButtonRow, grow, TextButton } from '@/components/ui/Button';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint } from '@/components/ui/Text';
import { describeOptions, optionErrors } from '@/lib/report/options';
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
const SHARE = IN_BROWSER ? 'Save' : 'Share';

const PREVIEWS = [
  { value: 'pdf', label: 'PDF', testID: 'show-pdf' },
  { value: 'image', label: 'Image', testID: 'show-image' },
];

export function ExportScreen(): ReactElement {
  const sheets = useSheets();
  const options = useReportOptions();
  const report = useReport(options);
  const obstacle = useRangeChoice().error ?? firstError(optionErrors(options));

  const today = useApp(todayOf);

  const [preview, setPreview] = useState('pdf');
  const scroller = useRef<ScrollView>(null);
  const { imageRef, onImageLayout, capture } = useImageCapture(scroller, preview === 'image', () =>
    setPreview('image'),
  );

  const job = useExportJob(
    {
      pdf: () => preparePdf(report!, 'share'),
      print: () => preparePdf(report!, 'print'),
      csv: () => prepareSpreadsheet(report!),
      image: async () => prepareImage(report!, await capture()),
    },
    obstacle !== undefined,
  );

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
            <Button
              look="outlined"
              label={`${SHARE} image`}
              style={grow.minor}
              {...controlsOf(job, 'image')}
            />
            <Button
              label={IN_BROWSER ? 'Print or save PDF' : 'Share PDF'}
              style={grow.major}
              {...controlsOf(job, 'pdf')}
            />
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
      <Segments label="Preview" options={PREVIEWS} value={preview} onChange={setPreview} />
      {report &&
        (preview === 'pdf' ? (
          <PagePreview report={report} />
        ) : (
          <ReportImage ref={imageRef} report={report} onLayout={onImageLayout} />
        ))}
      <View style={styles.below}>
        <Hint>{report && preview === 'pdf' ? 'Tap the page to read it all.' : ''}</Hint>
        <TextButton label={`${SHARE} spreadsheet`} {...controlsOf(job, 'csv')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -space.sm,
    marginBottom: -space.xl,
  },
});
