import type { Logbook } from '@/lib/rules/logbook/collections';
import { calendarWith } from '@/lib/rules/time/calendar';

import { type Forecast, forecastOf } from './forecast';

export { asShared } from './forecast';

const utc = calendarWith('UTC', () => 0);

export const comingUp = (log: Logbook, days: number, now: number): Forecast =>
  forecastOf(log, days, now, utc);
