import type { Day, DayRange } from '@/lib/rules/time/calendar';
import { sortableDay } from '@/lib/wording/dates';

// Nothing that the user typed goes into a file name.

const span = ({ from, to }: DayRange): string => `${sortableDay(from)}-to-${sortableDay(to)}`;

export function planFileName(range: DayRange): string {
  return `site-plan-${span(range)}.pdf`;
}

export function reportFileName(range: DayRange, extension: 'pdf' | 'png' | 'csv'): string {
  return `site-rotation-${span(range)}.${extension}`;
}

export function dataFileName(content: 'backup' | 'raw-data', today: Day): string {
  return `site-rotation-${content}-${sortableDay(today)}.json`;
}
