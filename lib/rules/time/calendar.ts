import { DAY } from './instants';

/** A local calendar day, counted from 1 January 1970. */
export type Day = number;

/** Includes both ends. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** The instants `[start, end)`. */
export type Bounds = [start: number, end: number];

/**
 * Converts between instants and one time zone's wall clock. A wall time is a number whose UTC
 * fields read as the local date and time. `Date`'s local fields are not used, because Hermes keeps
 * the zone that it started in.
 */
export interface Calendar {
  timeZone: string;
  wallTime(instant: number): number;
  instantAt(wallTime: number): number;
  dayOf(instant: number): Day;
  startOf(day: Day): number;
}

// Intl is slow on phones. No zone changes its offset and changes back within this span,
// so a span whose ends agree needs no further look-up.
const STEADY_SPAN = 16 * DAY;

/** `offsetAt` gives how far the wall clock is ahead of UTC. */
export function calendarWith(timeZone: string, offsetAt: (instant: number) => number): Calendar {
  const wallTime = (instant: number): number => instant + offsetAt(instant);

  /** A repeated wall time means its first occurrence; a skipped one moves forward. */
  function instantAt(wall: number): number {
    const early = wall - offsetAt(wall - DAY);
    const late = wall - offsetAt(wall + DAY);
    return early !== late && wallTime(early) !== wall && wallTime(late) === wall ? late : early;
  }

  return {
    timeZone,
    wallTime,
    instantAt,
    dayOf: (instant) => Math.floor(wallTime(instant) / DAY),
    startOf: (day) => instantAt(day * DAY),
  };
}

/** Throws for a zone that Intl does not know. */
export function createCalendar(timeZone: string): Calendar {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    // Hermes then writes midnight as 24.
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
  const knownOffsets: Record<Day, number> = {};

  function lookUpOffset(instant: number): number {
    const [month, date, year, hour, minute, second] = clock.format(instant).split(/\D+/).map(Number);
    return Date.UTC(year, month - 1, date, hour % 24, minute, second) - Math.floor(instant / 1000) * 1000;
  }

  /** Halves a span that holds a change of offset, so that the instants in it share their look-ups. */
  function offsetWithin(span: number, instant: number): number {
    const start = Math.floor(instant / span) * span;
    const atStart = (knownOffsets[start / DAY] ??= lookUpOffset(start));
    if (atStart === (knownOffsets[(start + span) / DAY] ??= lookUpOffset(start + span))) return atStart;
    return span > DAY ? offsetWithin(span / 2, instant) : lookUpOffset(instant);
  }

  return calendarWith(timeZone, (instant) => offsetWithin(STEADY_SPAN, instant));
}

/** The same time on the clock on another day, also where the clocks have changed in between. */
export function sameTimeOn(day: Day, instant: number, calendar: Calendar): number {
  return calendar.instantAt(calendar.wallTime(instant) + (day - calendar.dayOf(instant)) * DAY);
}

export function daysIn(range: DayRange): number {
  return range.to - range.from + 1;
}

export function daysEndingOn(to: Day, days: number): DayRange {
  return { from: to - days + 1, to };
}

export function boundsOf(range: DayRange, calendar: Calendar): Bounds {
  return [calendar.startOf(range.from), calendar.startOf(range.to + 1)];
}
