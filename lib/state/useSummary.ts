import { useMemo } from 'react';

import { summarize, type Summary } from '@/lib/rules/summary';

import { rangeOf, todayOf } from './appState';
import { useApp } from './store';

export function useSummary(): Summary {
  const logbook = useApp((state) => state.logbook);
  const calendar = useApp((state) => state.locale.calendar);
  const choice = useApp((state) => state.rangeChoice);
  const today = useApp(todayOf);
  return useMemo(
    () => summarize(logbook, rangeOf(choice, today), calendar),
    [logbook, choice, today, calendar],
  );
}
