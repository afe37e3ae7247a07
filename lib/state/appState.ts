import type { Locale } from '@/lib/format/dates';
import { type Day, type DayRange, daysEndingOn } from '@/lib/rules/calendar';
import type { Logbook } from '@/lib/rules/logbook';
import { completeSettings } from '@/lib/rules/zones';

/** A number of days up to today, or set dates. */
export type RangeChoice = 30 | 90 | DayRange;

export interface AppState {
  phase: 'loading' | 'ready' | 'damaged';
  /** Why the log could not be read. */
  damage: string;
  logbook: Logbook;
  /** The clock, as of the last tick or action. */
  now: number;
  /** The later of the clock and any time seen before. Statuses use it, so a clock set back undoes no rest. */
  latestSeen: number;
  locale: Locale;
  /** Shared by Patterns and Export. */
  rangeChoice: RangeChoice;
}

export const EMPTY_LOGBOOK: Logbook = {
  deviceTypes: [],
  zoneSettings: completeSettings([]),
  placements: [],
  prefs: { orientation: 'self', defaultView: 'front', onboarded: false },
};

/** Clinic visits are about three months apart. */
export const DEFAULT_RANGE: RangeChoice = 90;

export function rangeOf(choice: RangeChoice, today: Day): DayRange {
  return typeof choice === 'number' ? daysEndingOn(today, choice) : choice;
}

export function todayOf({ locale, now }: AppState): Day {
  return locale.calendar.dayOf(now);
}
