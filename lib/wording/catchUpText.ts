import type { MissedRow, Since } from '@/lib/rules/entry/missedSites';
import type { DeviceType } from '@/lib/rules/logbook/records';
import type { Place } from '@/lib/rules/logbook/zones';
import type { Now } from '@/lib/rules/time/instants';

import { calendarDaysTo, dateText, type Locale, momentText } from './dates';
import { placeText } from './words';

/** "Yesterday", "About Sun 3 Jan", or with the time of day if it is no estimate. */
export function sinceText({ at, estimated }: Since, locale: Locale, now: Now): string {
  if (!estimated) return momentText(at, locale, at);
  return (
    ['Earlier today', 'Yesterday'][calendarDaysTo(now, locale, at)] ?? `About ${dateText(at, locale, at)}`
  );
}

/** Why a row of the plan was not filled in. */
export function heldRowText({ planned, heldBy, place }: MissedRow): string | undefined {
  if (!planned || !heldBy || place) return undefined;
  return `The plan had ${placeText(planned)}, which was ${'zoneIds' in heldBy ? 'paused' : 'marked'}.`;
}

/** For the toast. `old` is where the device was last logged. */
export function caughtUpText({ name }: DeviceType, old: Place, sites: Place[]): string {
  if (sites.length > 1) return `${name}: ${sites.length} sites logged`;
  return sites.length === 1 ? `${name} logged: ${placeText(sites[0])}` : `${name} removed: ${placeText(old)}`;
}
