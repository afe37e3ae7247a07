import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type ReportOptions, reportOptionsFrom } from '@/lib/report/options';
import { buildReport, type Report } from '@/lib/report/report';

import { useApp } from './store';
import { useReportTime, useRecords, useSummary } from './useSummary';

/** As they stand on screen, even if remembering them failed: notes switched off stay out. */
export function useReportOptions(): ReportOptions {
  return useApp(
    useShallow(({ logbook, chosenPrefs, locale, clock }) =>
      reportOptionsFrom({ ...logbook.prefs, ...chosenPrefs }, locale.region, clock),
    ),
  );
}

/** Nothing while the range's dates are wrong. */
export function useReport(options: ReportOptions): Report | undefined {
  const records = useRecords();
  const summary = useSummary();
  const locale = useApp((state) => state.locale);
  const now = useReportTime();
  return useMemo(
    () => summary && buildReport(records, summary, options, locale, now),
    [records, summary, options, locale, now],
  );
}
