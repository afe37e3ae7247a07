import { DAY } from './time';

/** A local calendar day, counted from 1 January 1970. */
export type Day = number;

/** Includes both ends. */
export interface DayRange {
  from: Day;
  to: Day;
}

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
  const spanOffsets: Record<number, number> = {};

  function lookUpOffset(instant: number): number {
    const [month, date, year, hour, minute, second] = clock.format(instant).split(/\D+/).map(Number);
    return Date.UTC(year, month - 1, date, hour % 24, minute, second) - Math.floor(instant / 1000) * 1000;
  }

  function offsetAtSpanStart(span: number): number {
    return (spanOffsets[span] ??= lookUpOffset(span * STEADY_SPAN));
  }

  function offsetAt(instant: number): number {
    const span = Math.floor(instant / STEADY_SPAN);
    const offset = offsetAtSpanStart(span);
    return offset === offsetAtSpanStart(span + 1) ? offset : lookUpOffset(instant);
  }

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

export function daysIn(range: DayRange): number {
  return range.to - range.from + 1;
}

export function daysEndingOn(to: Day, days: number): DayRange {
  return { from: to - days + 1, to };
}

/** The instants `[start, end)` that a range covers. */
export function boundsOf(range: DayRange, calendar: Calendar): [start: number, end: number] {
  return [calendar.startOf(range.from), calendar.startOf(range.to + 1)];
}
