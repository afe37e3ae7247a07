import type { Day as Weekday, Month } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';

import type { Calendar, Day, DayRange } from '@/lib/rules/calendar';
import { DAY, MINUTE, toIso } from '@/lib/rules/time';

/** The phone's settings that decide how times read. */
export interface Locale {
  calendar: Calendar;
  hour12: boolean;
  region: string | null;
}

const SHORT = { width: 'abbreviated' } as const;

// Months are always named: 05/08 is a different day on each side of the Atlantic.
const MONTHS = Array.from({ length: 12 }, (_, month) => enUS.localize.month(month as Month, SHORT));

export function yearOf(day: Day): number {
  return new Date(day * DAY).getUTCFullYear();
}

/** "6 Jan 2027" or "6 Jan" */
export function dayText(day: Day, withYear = true): string {
  const date = new Date(day * DAY);
  const text = `${date.getUTCDate()} ${MONTHS[date.getUTCMonth()]}`;
  return withYear ? `${text} ${date.getUTCFullYear()}` : text;
}

/** "Jan 2027" */
export function monthText(day: Day): string {
  return `${MONTHS[new Date(day * DAY).getUTCMonth()]} ${yearOf(day)}`;
}

/** "Wed 6 Jan", with the year unless it is this one. */
export function dateText(instant: number, { calendar }: Locale, now: number): string {
  const day = calendar.dayOf(instant);
  const weekday = enUS.localize.day(new Date(day * DAY).getUTCDay() as Weekday, SHORT);
  return `${weekday} ${dayText(day, yearOf(day) !== yearOf(calendar.dayOf(now)))}`;
}

/** "7:42 am" or "07:42", from a `Calendar`'s wall time. */
export function clockText(wallTime: number, hour12: boolean): string {
  const minutes = Math.floor((wallTime - Math.floor(wallTime / DAY) * DAY) / MINUTE);
  const hour = Math.floor(minutes / 60);
  const minute = String(minutes % 60).padStart(2, '0');
  if (!hour12) return `${String(hour).padStart(2, '0')}:${minute}`;
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'am' : 'pm'}`;
}

export function timeText(instant: number, { calendar, hour12 }: Locale): string {
  return clockText(calendar.wallTime(instant), hour12);
}

/** "Wed 6 Jan, 7:42 am" */
export function momentText(instant: number, locale: Locale, now: number): string {
  return `${dateText(instant, locale, now)}, ${timeText(instant, locale)}`;
}

/** "9 Oct 2026 – 6 Jan 2027" */
export function rangeText({ from, to }: DayRange): string {
  return from === to ? dayText(to) : `${dayText(from)} – ${dayText(to)}`;
}

/** "2027-01-06", for file names, where it sorts by date. */
export function sortableDay(day: Day): string {
  return toIso(day * DAY).slice(0, 10);
}
