import { type Calendar, sameTimeOn } from '@/lib/rules/time/calendar';
import { type Clock, HOUR } from '@/lib/rules/time/instants';

/** A quick choice moves with the clock, so "Now" is the moment of saving however long the form was open. */
export const QUICK_TIMES = {
  Now: (clock: Clock): number => clock,
  '1 h ago': (clock: Clock): number => clock - HOUR,
  '3 h ago': (clock: Clock): number => clock - 3 * HOUR,
  Yesterday: (clock: Clock, calendar: Calendar): number =>
    sameTimeOn(calendar.dayOf(clock) - 1, clock, calendar),
};

/** A quick choice, or an instant. */
export type When = keyof typeof QUICK_TIMES | number;

export function instantOf(when: When, clock: Clock, calendar: Calendar): number {
  return typeof when === 'number' ? when : QUICK_TIMES[when](clock, calendar);
}
