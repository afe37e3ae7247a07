import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { MARGIN_SOURCE } from '@/lib/platform/pdf';
import { reportHtml } from '@/lib/report/document';
import { useReport, useReportOptions } from '@/lib/state/useReport';

import { HtmlView } from './HtmlView';

/** The whole document that is printed. */
export function ReportScreen(): ReactElement {
  const report = useReport(useReportOptions());
  // Made once, since loading it again would lose the reader's place.
  const [html] = useState(() => report && reportHtml(report, MARGIN_SOURCE));
  const { width } = useWindowDimensions();
  if (!html) return <Redirect href="/export" />;
  return (
    <Screen title="Report" place="pushed" scrollsItself>
      <HtmlView interactive html={html} width={width} />
    </Screen>
  );
}
