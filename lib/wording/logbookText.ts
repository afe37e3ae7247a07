import type { Logbook } from '@/lib/rules/logbook/collections';
import type { Calendar } from '@/lib/rules/time/calendar';

import { dayText } from './dates';
import { counted } from './words';

/** "96 placements up to 4 Jan 2027, 2 skin marks, and 2 device types" */
export function describeLogbook({ placements, deviceTypes, skinMarks }: Logbook, calendar: Calendar): string {
  const latest = placements.at(-1);
  const upTo = latest ? ` up to ${dayText(calendar.dayOf(Date.parse(latest.placedAt)))}` : '';
  const marks = skinMarks.length > 0 ? `${counted(skinMarks.length, 'skin mark')}, ` : '';
  return `${counted(placements.length, 'placement')}${upTo}, ${marks}and ${counted(deviceTypes.length, 'device type')}`;
}
