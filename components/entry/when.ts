import { type Calendar, sameTimeOn } from '@/lib/rules/time/calendar';
import { HOUR } from '@/lib/rules/time/instants';

/** A quick choice moves with the clock, so "Now" is the moment of saving however long the form was open. */
export const QUICK_TIMES = {
  Now: (now: number): number => now,
  '1 h ago': (now: number): number => now - HOUR,
  '3 h ago': (now: number): number => now - 3 * HOUR,
  Yesterday: (now: number, calendar: Calendar): number => sameTimeOn(calendar.dayOf(now) - 1, now, calendar),
};

/** A quick choice, or an instant. */
export type When = keyof typeof QUICK_TIMES | number;

export function instantOf(when: When, now: number, calendar: Calendar): number {
  return typeof when === 'number' ? when : QUICK_TIMES[when](now, calendar);
}
