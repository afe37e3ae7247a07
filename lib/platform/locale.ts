import { getCalendars, getLocales } from 'expo-localization';

import { type Calendar, calendarWith, createCalendar } from '@/lib/rules/time/calendar';
import { MINUTE } from '@/lib/rules/time/instants';
import { clockText, type Locale } from '@/lib/wording/dates';

/** The device's present offset, for a time zone that Intl refuses, such as "GMT+05:30" or "Etc/Unknown". */
function fixedCalendar(): Calendar {
  const offset = -new Date().getTimezoneOffset() * MINUTE;
  return calendarWith(`UTC${offset < 0 ? '-' : '+'}${clockText(Math.abs(offset), false)}`, () => offset);
}

function attempt<T>(read: () => T): T | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

/**
 * Never throws, as it runs at import and after each save. It gives `current` back while the phone's settings are
 * unchanged, so that nothing is recomputed.
 */
export function readLocale(current?: Locale): Locale {
  const { timeZone, uses24hourClock } = attempt(() => getCalendars()[0]) ?? {};
  const { regionCode: region = null, decimalSeparator } = attempt(() => getLocales()[0]) ?? {};
  const decimalComma = decimalSeparator === ',';
  // Browsers leave `uses24hourClock` null.
  const hour12 =
    typeof uses24hourClock === 'boolean'
      ? !uses24hourClock
      : (current?.hour12 ??
        Boolean(
          attempt(() => new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12),
        ));
  const calendar =
    current && current.calendar.timeZone === timeZone
      ? current.calendar
      : ((timeZone ? attempt(() => createCalendar(timeZone)) : undefined) ?? fixedCalendar());
  const unchanged =
    current?.calendar.timeZone === calendar.timeZone &&
    current.hour12 === hour12 &&
    current.region === region &&
    current.decimalComma === decimalComma;
  return unchanged ? current : { calendar, hour12, region, decimalComma };
}
