import type { Day as Weekday, Month } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';

import { type Calendar, type Day, type DayRange, daysIn } from '@/lib/rules/time/calendar';
import { DAY, MINUTE, toIso } from '@/lib/rules/time/instants';

/** The phone's settings that decide how times and numbers read. */
export interface Locale {
  calendar: Calendar;
  hour12: boolean;
  region: string | null;
  /** Whether one and a half is written 1,5. */
  decimalComma?: boolean;
}

const SHORT = { width: 'abbreviated' } as const;

// Months are always named: 05/08 is a different day on each side of the Atlantic.
const MONTHS = Array.from({ length: 12 }, (_, month) => enUS.localize.month(month as Month, SHORT));

export function yearOf(day: Day): number {
  return new Date(day * DAY).getUTCFullYear();
}

/** "6 Jan 2027" or "6 Jan" */
export function dayText(day: Day, withYear = true, space = ' '): string {
  const date = new Date(day * DAY);
  const text = `${date.getUTCDate()}${space}${MONTHS[date.getUTCMonth()]}`;
  return withYear ? `${text} ${date.getUTCFullYear()}` : text;
}

/** "Jan 2027" */
export function monthText(day: Day): string {
  return `${MONTHS[new Date(day * DAY).getUTCMonth()]} ${yearOf(day)}`;
}

export function weekdayText(day: Day): string {
  return enUS.localize.day(new Date(day * DAY).getUTCDay() as Weekday, SHORT);
}

/** "Wed 6 Jan", with the year unless it is this one. */
export function dateText(instant: number, { calendar }: Locale, now: number): string {
  const day = calendar.dayOf(instant);
  return `${weekdayText(day)} ${dayText(day, yearOf(day) !== yearOf(calendar.dayOf(now)))}`;
}

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

/** "7:42 am" or "07:42", from a `Calendar`'s wall time. */
export function clockText(wallTime: number, hour12: boolean): string {
  const minutes = Math.floor((wallTime - Math.floor(wallTime / DAY) * DAY) / MINUTE);
  const hour = Math.floor(minutes / 60);
  const minute = twoDigits(minutes % 60);
  if (!hour12) return `${twoDigits(hour)}:${minute}`;
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'am' : 'pm'}`;
}

export function timeText(instant: number, { calendar, hour12 }: Locale): string {
  return clockText(calendar.wallTime(instant), hour12);
}

/** "Wed 6 Jan, 7:42 am" */
export function momentText(instant: number, locale: Locale, now: number): string {
  return `${dateText(instant, locale, now)}, ${timeText(instant, locale)}`;
}

export function calendarDaysTo(instant: number, { calendar }: Locale, from: number): number {
  return calendar.dayOf(instant) - calendar.dayOf(from);
}

const NEAR_DAYS: Record<number, string | undefined> = { [-1]: 'yesterday ', 0: '', 1: 'tomorrow ' };

/** "9:40 pm" or "tomorrow 12:30 am". `lead` stands before the time of day. */
export function nearTimeText(instant: number, locale: Locale, from: number, lead = ''): string {
  const day = NEAR_DAYS[calendarDaysTo(instant, locale, from)] ?? `${dateText(instant, locale, from)} `;
  return `${day}${lead}${timeText(instant, locale)}`;
}

/** Writes an instant's day. */
export type DayWriter = (instant: number) => string;

// In a longer span the same month can come twice.
const LONGEST_SPAN_WITHOUT_YEARS = 330;

/** Writes "30 Dec", with the year unless the range settles it. */
export function rangeDayWriter(range: DayRange, { calendar }: Locale, space = ' '): DayWriter {
  return (instant) => {
    const day = calendar.dayOf(instant);
    return dayText(
      day,
      day < range.from || day > range.to || daysIn(range) > LONGEST_SPAN_WITHOUT_YEARS,
      space,
    );
  };
}

/** Writes "30 Dec", with the year unless it is within some months of today. An end within a day has its time. */
export function shortDayWriter(locale: Locale, now: number): DayWriter {
  const today = locale.calendar.dayOf(now);
  const dayOf = rangeDayWriter({ from: today - 200, to: today + 100 }, locale);
  return (instant) =>
    instant > now && instant < now + DAY ? `${dayOf(instant)}, ${timeText(instant, locale)}` : dayOf(instant);
}

/** "9 Oct 2026 – 6 Jan 2027" */
export function rangeText({ from, to }: DayRange): string {
  return from === to ? dayText(to) : `${dayText(from)} – ${dayText(to)}`;
}

/** "2027-01-06", for file names, where it sorts by date. */
export function sortableDay(day: Day): string {
  return toIso(day * DAY).slice(0, 10);
}
