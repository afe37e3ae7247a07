import type { ReactElement } from 'react';

import type { DayRange } from '@/lib/rules/time/calendar';
import { HOUR } from '@/lib/rules/time/instants';
import { rangeErrors } from '@/lib/rules/time/ranges';
import { todayOf } from '@/lib/state/snapshot';
import { useApp } from '@/lib/state/store';

import { Labelled } from './Labelled';
import { MomentPicker } from './MomentPicker';

interface DayRangeFieldsProps {
  range: DayRange;
  /** Called with whatever the fields show, wrong or not. */
  onChange(range: DayRange): void;
}

export function DayRangeFields({ range, onChange }: DayRangeFieldsProps): ReactElement {
  const calendar = useApp((state) => state.locale.calendar);
  const today = useApp(todayOf);
  const errors = rangeErrors(range, today);

  const field = (end: keyof DayRange, label: string): ReactElement => (
    <Labelled
      label={label}
      error={errors[end]}
      hint={range[end] > today ? 'That is after today, so the range ends today.' : undefined}
    >
      <MomentPicker
        label={label}
        mode="date"
        value={Number.isNaN(range[end]) ? NaN : calendar.startOf(range[end]) + 12 * HOUR}
        onChange={(instant) =>
          onChange({ ...range, [end]: Number.isNaN(instant) ? NaN : calendar.dayOf(instant) })
        }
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
