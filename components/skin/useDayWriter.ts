import { useWordingContext } from '@/lib/state/useWordingContext';
import { shortDayWriter } from '@/lib/wording/dates';
import type { DayWriter } from '@/lib/wording/markText';

export function useDayWriter(): DayWriter {
  const { locale, at } = useWordingContext();
  return shortDayWriter(locale, at);
}
