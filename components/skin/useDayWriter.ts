import { useWordingContext } from '@/lib/state/useWordingContext';
import { type DayWriter, shortDayWriter } from '@/lib/wording/dates';

export function useDayWriter(): DayWriter {
  const { locale, at } = useWordingContext();
  return shortDayWriter(locale, at);
}
