import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Iso } from './logbook';

export const MINUTE = millisecondsInMinute;
export const HOUR = millisecondsInHour;
export const DAY = millisecondsInDay;

/** Earlier times are typing slips, and four-digit years keep `Iso` text in time order. */
export const EARLIEST_INSTANT = Date.UTC(1900, 0, 1);

export function toIso(instant: number): Iso {
  return new Date(instant).toISOString();
}

/** The latest time that an entry may carry. */
export function latestAllowed(now: number): number {
  return now + 5 * MINUTE;
}

export function clockLooksWrong(now: number, latestSeen: number): boolean {
  return latestSeen - now > DAY;
}

/**
 * Pickers work in minutes while the log holds milliseconds. A pick in the same minute as a known
 * instant means that instant; otherwise two times that read the same could overlap.
 */
export function keepKnownInstant(picked: number, known: number[]): number {
  const minute = Math.floor(picked / MINUTE);
  return known.find((instant) => Math.floor(instant / MINUTE) === minute) ?? picked;
}
