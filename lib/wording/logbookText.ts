import { COLLECTIONS, type ListName, type Logbook } from '@/lib/rules/logbook/collections';
import type { Calendar } from '@/lib/rules/time/calendar';

import { dayText } from './dates';
import { counted, listed } from './words';

export function countedRecords(name: ListName, count: number): string {
  return counted(count, COLLECTIONS[name].noun.toLowerCase());
}

/** "96 placements up to 4 Jan 2027, 2 skin marks, 1 pause and 2 device types" */
export function describeLogbook(logbook: Logbook, calendar: Calendar): string {
  const all = (name: ListName): string => countedRecords(name, logbook[name].length);
  const latest = logbook.placements.at(-1);
  const upTo = latest ? ` up to ${dayText(calendar.dayOf(Date.parse(latest.placedAt)))}` : '';
  const holds = (['skinMarks', 'pauses'] as const).filter((name) => logbook[name].length > 0);
  return listed([all('placements') + upTo, ...holds.map(all), all('deviceTypes')]);
}
