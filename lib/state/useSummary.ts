import { useMemo } from 'react';

import { summarize, type Summary } from '@/lib/rules/summary';

import { rangeOf, todayOf } from './appState';
import { useApp } from './store';

export function useSummary(): Summary {
  // One by one, so that typing the report's name, which changes the preferences, recomputes nothing.
  const deviceTypes = useApp((state) => state.logbook.deviceTypes);
  const zoneSettings = useApp((state) => state.logbook.zoneSettings);
  const placements = useApp((state) => state.logbook.placements);
  const calendar = useApp((state) => state.locale.calendar);
  const choice = useApp((state) => state.rangeChoice);
  const today = useApp(todayOf);
  return useMemo(
    () => summarize({ deviceTypes, zoneSettings, placements }, rangeOf(choice, today), calendar),
    [deviceTypes, zoneSettings, placements, choice, today, calendar],
  );
}
