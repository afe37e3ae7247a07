import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

/** An instant as `toISOString` writes it, so that comparing the text compares the times. */
export type Iso = string;

/** What the phone's clock says. Entries, marks and pauses are dated by it. */
export type Clock = number & { readonly time?: 'clock' };

/**
 * The later of the clock and any time seen before. Statuses and all that is in force go by it, so a clock set back
 * undoes no rest. Any instant may stand for either time, but neither for the other.
 */
export type Now = number & { readonly time?: 'now' };

export const MINUTE = millisecondsInMinute;
export const HOUR = millisecondsInHour;
export const DAY = millisecondsInDay;

/** Earlier times are typing slips, and four-digit years keep `Iso` text in time order. */
export const EARLIEST_INSTANT = Date.UTC(1900, 0, 1);

/** Sorts after every instant, as an end that has not come does. */
export const NO_END: Iso = '~';

export function toIso(instant: number): Iso {
  return new Date(instant).toISOString();
}

/** The latest time that an entry may carry. */
export function latestAllowed(time: Clock | Now): number {
  return time + 5 * MINUTE;
}

export function clockLooksWrong(clock: Clock, now: Now): boolean {
  return now - clock > 15 * MINUTE;
}

/**
 * Pickers work in minutes while the log holds milliseconds. A pick in the same minute as a known
 * instant means that instant; otherwise two times that read the same could overlap.
 */
export function keepKnownInstant(picked: number, known: number[]): number {
  const minute = Math.floor(picked / MINUTE);
  return known.find((instant) => Math.floor(instant / MINUTE) === minute) ?? picked;
}
