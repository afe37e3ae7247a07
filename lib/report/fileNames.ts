import type { Day, DayRange } from '@/lib/rules/time/calendar';
import { sortableDay } from '@/lib/wording/dates';

// Nothing that the user typed goes into a file name.

export function reportFileName({ from, to }: DayRange, extension: 'pdf' | 'png' | 'csv'): string {
  return `site-rotation-${sortableDay(from)}-to-${sortableDay(to)}.${extension}`;
}

export function dataFileName(content: 'backup' | 'raw-data', today: Day): string {
  return `site-rotation-${content}-${sortableDay(today)}.json`;
}
