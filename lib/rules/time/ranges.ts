import { type Calendar, type Day, type DayRange, daysEndingOn } from './calendar';
import { type Iso, type Now, toIso } from './instants';

export const RANGE_PRESETS = ['since', '30', '90', 'custom'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Clinic visits are about three months apart. */
export const DEFAULT_PRESET = '90';

/** A PDF made this recently was for the coming visit, not the last one. */
const DAYS_TO_COUNT_AS_PAST = 7;
const VISITS_KEPT = 5;

export type RangeErrors = Partial<Record<keyof DayRange, string>>;

/** A date that is half typed is NaN. An end after today is no error: it means today. */
export function rangeErrors({ from, to }: DayRange, today: Day): RangeErrors {
  if (Number.isNaN(from)) return { from: 'Enter a full start date' };
  if (Number.isNaN(to)) return { to: 'Enter a full end date' };
  if (from > today) return { from: "The start can't be after today" };
  return from > to ? { from: "The start can't be after the end" } : {};
}

export function upToToday({ from, to }: DayRange, today: Day): DayRange {
  return { from, to: Math.min(to, today) };
}

/** The days of earlier reports, from which a range can start. The latest is first, and "Since …" starts on it. */
export function visitDays(pdfTimes: Iso[], today: Day, calendar: Calendar): Day[] {
  return [...new Set(pdfTimes.map((made) => calendar.dayOf(Date.parse(made))))]
    .filter((day) => day <= today - DAYS_TO_COUNT_AS_PAST)
    .sort((a, b) => b - a)
    .slice(0, VISITS_KEPT);
}

/** Adds a PDF made now, and drops those on which no range can start any more. */
export function withPdfMade(pdfTimes: Iso[], now: Now, calendar: Calendar): Iso[] {
  const today = calendar.dayOf(now);
  const earliest = visitDays(pdfTimes, today, calendar).at(-1) ?? -Infinity;
  const stillUseful = (made: Iso): boolean => {
    const day = calendar.dayOf(Date.parse(made));
    return day >= earliest && day < today;
  };
  return [...pdfTimes.filter(stillUseful), toIso(now)];
}

export interface RangeChoice {
  preset: RangePreset;
  /** As chosen or typed, so it may have errors. */
  dates: DayRange;
}

/** A preset that has no dates to give falls back to the default. */
export function rangeChoice(
  preset: RangePreset,
  custom: DayRange | undefined,
  lastVisit: Day | undefined,
  today: Day,
): RangeChoice {
  const dates = {
    since: lastVisit === undefined ? undefined : { from: lastVisit, to: today },
    30: daysEndingOn(today, 30),
    90: daysEndingOn(today, 90),
    custom,
  };
  const offered = dates[preset] ? preset : DEFAULT_PRESET;
  return { preset: offered, dates: dates[offered]! };
}
