import { type ReactElement, useRef } from 'react';
import { Keyboard, Platform, type ScrollView, type View } from 'react-native';

import { RangePicker } from '@/components/patterns/RangePicker';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { counted } from '@/lib/format/words';
import { capturePng } from '@/lib/platform/capture';
import { prepareFile } from '@/lib/platform/exportFiles';
import { preparePrintedPdf, prepareSharedPdf } from '@/lib/platform/pdf';
import { reportFileName } from '@/lib/report/fileNames';
import { buildReport, type Report } from '@/lib/report/report';
import { session, useApp } from '@/lib/state/store';
import { useSummary } from '@/lib/state/useSummary';

import { ExportFailure } from './ExportFailure';
import { ReportImage } from './ReportImage';
import { ReportOptionFields } from './ReportOptionFields';
import { useExportJob } from './useExportJob';
import { useReportOptions } from './useReportOptions';

const IN_BROWSER = Platform.OS === 'web';

export function ExportScreen(): ReactElement {
  const logbook = useApp((state) => state.logbook);
  const locale = useApp((state) => state.locale);
  const summary = useSummary();
  const form = useReportOptions();
  const options = { ...form.options, name: form.options.name.trim() };
  const scroller = useRef<ScrollView>(null);
  const image = useRef<View>(null);

  const report = (): Report => buildReport(logbook, summary, options, locale, session.clock());
  const job = useExportJob({
    pdf: () => prepareSharedPdf(report()),
    print: () => preparePrintedPdf(report()),
    async image() {
      // Only a view that is on screen is known to be captured.
      scroller.current!.scrollTo({ y: 0, animated: false });
      const content = await capturePng(image.current!);
      return prepareFile({
        name: reportFileName(summary.range, 'png'),
        mimeType: 'image/png',
        content,
        encoding: 'base64',
      });
    },
  });

  const controlsOf = (name: Parameters<typeof job.run>[0]) => ({
    busy: job.running === name,
    disabled: job.running !== undefined || form.nameError !== undefined,
    testID: `export-${name}`,
    onPress(): void {
      Keyboard.dismiss();
      job.run(name);
    },
  });

  const count = summary.wears.length;
  return (
    <Screen
      title="Export"
      place="pushed"
      scrollRef={scroller}
      aside={
        !IN_BROWSER && (
          <Button compact look="outlined" icon="print-outline" label="Print" {...controlsOf('print')} />
        )
      }
      footer={
        <>
          <ExportFailure job={job} />
          <ButtonRow>
            <Button
              look="outlined"
              label={IN_BROWSER ? 'Save image' : 'Share image'}
              style={grow.minor}
              {...controlsOf('image')}
            />
            <Button
              label={IN_BROWSER ? 'Print or save PDF' : 'Share PDF'}
              style={grow.major}
              {...controlsOf('pdf')}
            />
          </ButtonRow>
        </>
      }
    >
      <RangePicker range={summary.range} />
      <ReportImage ref={image} summary={summary} name={options.name} />
      <Section title="In the PDF">
        <Text testID="pdf-contents">
          Page one has these heatmaps and the score, the trend, facts worth a look, and each device and zone.{' '}
          {count === 0
            ? 'This range has no placements to list.'
            : `A list of ${counted(count, 'placement')} follows, ${options.notes ? 'with' : 'without'} your notes.`}
        </Text>
      </Section>
      <Section title="Options">
        <ReportOptionFields {...form} />
      </Section>
    </Screen>
  );
}
