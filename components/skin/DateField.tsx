import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Foldable } from '@/components/ui/Foldable';
import { Labelled } from '@/components/ui/Labelled';
import { MomentPicker } from '@/components/ui/MomentPicker';
import { type Clock, latestAllowed } from '@/lib/rules/time/instants';
import { useApp } from '@/lib/state/store';
import { momentText } from '@/lib/wording/dates';

interface DateFieldProps {
  label: 'Noted' | 'Checked';
  value: number;
  clock: Clock;
  error?: string;
  hint?: string;
  testID: string;
  onChange(instant: number): void;
}

/** One line until it is tapped, or wrong. */
export function DateField({
  label,
  value,
  clock,
  error,
  hint,
  testID,
  onChange,
}: DateFieldProps): ReactElement {
  const locale = useApp((state) => state.locale);
  // Putting a wrong date right must not fold it away.
  const [startedWrong] = useState(error !== undefined);
  return (
    <Foldable
      icon="calendar-outline"
      text={`${label} ${error ? '' : momentText(value, locale, clock)}`}
      action="Change"
      open={startedWrong || error !== undefined}
      testID={testID}
    >
      <Labelled label={label} error={error} hint={hint}>
        <MomentPicker label={label} mode="datetime" value={value} onChange={onChange} />
      </Labelled>
      {error !== undefined && value > latestAllowed(clock) && (
        <Button compact look="outlined" label="Set it to now" onPress={() => onChange(clock)} />
      )}
    </Foldable>
  );
}
