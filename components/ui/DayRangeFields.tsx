import { type ReactElement, useState } from 'react';

import type { DayRange } from '@/lib/rules/calendar';
import { HOUR } from '@/lib/rules/time';
import { todayOf } from '@/lib/state/appState';
import { useApp } from '@/lib/state/store';

import { Labelled } from './Labelled';
import { MomentPicker } from './MomentPicker';

interface DayRangeFieldsProps {
  range: DayRange;
  /** Called with valid ranges only. */
  onChange(range: DayRange): void;
}

function errorsOf({ from, to }: DayRange, today: number): Partial<Record<keyof DayRange, string>> {
  if (Number.isNaN(from)) return { from: 'Enter a full date' };
  if (Number.isNaN(to)) return { to: 'Enter a full date' };
  if (to > today) return { to: "The end can't be after today" };
  return from > to ? { from: "The start can't be after the end" } : {};
}

export function DayRangeFields({ range, onChange }: DayRangeFieldsProps): ReactElement {
  const calendar = useApp((state) => state.locale.calendar);
  const today = useApp(todayOf);
  const [rejected, setRejected] = useState<{ draft: DayRange; instead: DayRange }>();
  const shown = rejected?.instead === range ? rejected.draft : range;
  const errors = errorsOf(shown, today);

  function pick(end: keyof DayRange, instant: number): void {
    const draft = { ...shown, [end]: Number.isNaN(instant) ? NaN : calendar.dayOf(instant) };
    if (Object.keys(errorsOf(draft, today)).length === 0) onChange(draft);
    else setRejected({ draft, instead: range });
  }

  const field = (end: keyof DayRange, label: string): ReactElement => (
    <Labelled label={label} error={errors[end]}>
      <MomentPicker
        label={label}
        mode="date"
        value={Number.isNaN(shown[end]) ? NaN : calendar.startOf(shown[end]) + 12 * HOUR}
        onChange={(instant) => pick(end, instant)}
      />
    </Labelled>
  );

  return (
    <>
      {field('from', 'Start date')}
      {field('to', 'End date')}
    </>
  );
}
