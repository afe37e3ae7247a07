import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type ReportOptions, reportOptionsFrom } from '@/lib/report/options';
import { type Report, reportOn } from '@/lib/report/report';

import { useApp } from './store';
import { useReportTime, useSummary } from './useSummary';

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
  const summary = useSummary();
  const locale = useApp((state) => state.locale);
  const now = useReportTime();
  return useMemo(() => summary && reportOn(summary, options, locale, now), [summary, options, locale, now]);
}
