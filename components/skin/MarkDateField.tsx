import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Foldable } from '@/components/ui/Foldable';
import { Labelled } from '@/components/ui/Labelled';
import { MomentPicker } from '@/components/ui/MomentPicker';
import { latestAllowed } from '@/lib/rules/time/instants';
import { useApp } from '@/lib/state/store';
import { momentText } from '@/lib/wording/dates';

interface MarkDateFieldProps {
  value: number;
  now: number;
  error?: string;
  /** Whether a new date parts the mark from the entry that left it. */
  isTied: boolean;
  onChange(instant: number): void;
}

/** One line until it is tapped, or wrong. */
export function MarkDateField({ value, now, error, isTied, onChange }: MarkDateFieldProps): ReactElement {
  const locale = useApp((state) => state.locale);
  // Putting a wrong date right must not fold it away.
  const [startedWrong] = useState(error !== undefined);
  return (
    <Foldable
      icon="calendar-outline"
      text={`Noted ${error ? '' : momentText(value, locale, now)}`}
      action="Change"
      open={startedWrong || error !== undefined}
      testID="mark-date"
    >
      <Labelled
        label="Noted"
        error={error}
        hint={isTied ? 'With another date or place, it no longer follows the entry that left it.' : undefined}
      >
        <MomentPicker label="Noted" mode="datetime" value={value} onChange={onChange} />
      </Labelled>
      {value > latestAllowed(now) && (
        <Button compact look="outlined" label="Set it to now" onPress={() => onChange(now)} />
      )}
    </Foldable>
  );
}
