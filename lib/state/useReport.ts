import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type ReportOptions, reportOptionsFrom } from '@/lib/report/options';
import { buildReport, type Report } from '@/lib/report/report';
import { MINUTE } from '@/lib/rules/time/instants';

import { useApp } from './store';
import { useRecords, useSummary } from './useSummary';

/** As they stand on screen, even if remembering them failed: notes switched off stay out. */
export function useReportOptions(): ReportOptions {
  return useApp(
    useShallow(({ logbook, chosenPrefs, locale, now }) =>
      reportOptionsFrom({ ...logbook.prefs, ...chosenPrefs }, locale.region, now),
    ),
  );
}

/** Nothing while the range's dates are wrong. */
export function useReport(options: ReportOptions): Report | undefined {
  const records = useRecords();
  const summary = useSummary();
  const locale = useApp((state) => state.locale);
  // To the minute, so that remembering an option, which reads the clock, builds nothing again.
  const now = useApp((state) => state.now - (state.now % MINUTE));
  return useMemo(
    () => summary && buildReport(records, summary, options, locale, now),
    [records, summary, options, locale, now],
  );
}
