import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '@/lib/format/dates';
import { createCalendar } from '@/lib/rules/calendar';

/** Gives `current` back while the phone's settings are unchanged, so that nothing is recomputed. */
export function readLocale(current?: Locale): Locale {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const zone = timeZone ?? 'UTC';
  // Browsers leave `uses24hourClock` null.
  const hour12 =
    typeof uses24hourClock === 'boolean'
      ? !uses24hourClock
      : Boolean(new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12);
  const region = getLocales()[0].regionCode;
  const unchanged =
    current?.calendar.timeZone === zone && current.hour12 === hour12 && current.region === region;
  return unchanged ? current : { calendar: createCalendar(zone), hour12, region };
}
