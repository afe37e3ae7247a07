import { shallow } from 'zustand/shallow';
import { useShallow } from 'zustand/react/shallow';

import { forEachList, type Records } from '@/lib/rules/logbook/collections';
import { firstError } from '@/lib/rules/logbook/fields';
import { summarize, type Summary } from '@/lib/rules/stats/summary';
import type { Day } from '@/lib/rules/time/calendar';
import { MINUTE, type Now } from '@/lib/rules/time/instants';
import {
  DEFAULT_PRESET,
  type RangeChoice,
  rangeChoice,
  rangeErrors,
  upToToday,
  visitDays,
} from '@/lib/rules/time/ranges';

import { prefOf, todayOf } from './snapshot';
import { session, useApp } from './store';

/** Shared by Patterns and Export. */
export function useRangeChoice(): RangeChoice & { visits: Day[]; error?: string } {
  const preset = useApp((state) => prefOf(state, 'rangePreset') ?? DEFAULT_PRESET);
  const custom = useApp((state) => prefOf(state, 'customRange'));
  const today = useApp(todayOf);
  const visits = useApp(
    useShallow(({ logbook, locale }) => visitDays(logbook.prefs.pdfTimes ?? [], today, locale.calendar)),
  );
  const choice = rangeChoice(preset, custom, visits[0], today);
  return { ...choice, visits, error: firstError(rangeErrors(choice.dates, today)) };
}

/** The log without its preferences, so that changing one recomputes nothing. */
export function useRecords(): Records {
  return useApp(useShallow(({ logbook }) => forEachList((name) => logbook[name]) as Records));
}

/** Gives its last result again for like arguments, so that screens that are open together share the work. */
function sharing<Args extends unknown[], Result>(work: (...args: Args) => Result): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!last?.args.every((arg, index) => shallow(arg, args[index]))) last = { args, result: work(...args) };
    return last.result;
  };
}

const sharedSummary = sharing(summarize);
const nowFor = sharing((_records: Records, _minute: number) => session.store.getState().now);

/** Nothing while the dates are wrong, so that nothing acts on other dates than the fields show. */
export function useSummary(): Summary | undefined {
  const records = useRecords();
  const calendar = useApp((state) => state.locale.calendar);
  const { dates, error } = useRangeChoice();
  const range = upToToday(dates, useApp(todayOf));
  const now = useReportTime();
  return error ? undefined : sharedSummary(records, range, calendar, now);
}

/** Read again only when the log or the minute changes, so that remembering an option works nothing out again. */
export function useReportTime(): Now {
  return nowFor(
    useRecords(),
    useApp(({ now }) => Math.floor(now / MINUTE)),
  );
}
