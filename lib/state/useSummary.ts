import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { forEachList, type Records } from '@/lib/rules/logbook/collections';
import { firstError } from '@/lib/rules/logbook/fields';
import { summarize, type Summary } from '@/lib/rules/stats/summary';
import {
  DEFAULT_PRESET,
  lastVisitDay,
  type RangeChoice,
  rangeChoice,
  rangeErrors,
  upToToday,
} from '@/lib/rules/time/ranges';

import { prefOf, todayOf } from './snapshot';
import { useApp } from './store';

/** Shared by Patterns and Export. */
export function useRangeChoice(): RangeChoice & { error?: string } {
  const preset = useApp((state) => prefOf(state, 'rangePreset') ?? DEFAULT_PRESET);
  const custom = useApp((state) => prefOf(state, 'customRange'));
  const today = useApp(todayOf);
  const lastVisit = useApp(({ logbook, locale }) =>
    lastVisitDay(logbook.prefs.pdfTimes ?? [], today, locale.calendar),
  );
  const choice = rangeChoice(preset, custom, lastVisit, today);
  return { ...choice, error: firstError(rangeErrors(choice.dates, today)) };
}

/** The log without its preferences, so that changing one recomputes nothing. */
export function useRecords(): Records {
  return useApp(useShallow(({ logbook }) => forEachList((name) => logbook[name]) as Records));
}

/** Nothing while the dates are wrong, so that nothing acts on other dates than the fields show. */
export function useSummary(): Summary | undefined {
  const records = useRecords();
  const calendar = useApp((state) => state.locale.calendar);
  const { dates, error } = useRangeChoice();
  const { from, to } = upToToday(dates, useApp(todayOf));
  return useMemo(
    () => (error ? undefined : summarize(records, { from, to }, calendar)),
    [records, from, to, error, calendar],
  );
}
