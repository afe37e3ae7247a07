import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Labelled } from '@/components/ui/Labelled';
import { MomentPicker } from '@/components/ui/MomentPicker';
import { Options } from '@/components/ui/Options';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import type { Pause } from '@/lib/rules/logbook/records';
import { avoidEnd } from '@/lib/rules/skin/marks';
import { untilError } from '@/lib/rules/skin/pauses';
import { type Now, toIso } from '@/lib/rules/time/instants';
import { useApp } from '@/lib/state/store';
import { useFormView } from '@/lib/state/useFormView';

/** So many days from the moment of saving, or an end. */
export type Length = number | Pause['until'];

export function endOfLength(length: Length, now: Now): Pause['until'] {
  return typeof length === 'number' ? avoidEnd(now, length) : length;
}

interface PauseLengthProps {
  length: Length;
  onChange(length: Length): void;
}

function UntilSheet({ length, onChange }: PauseLengthProps): ReactElement {
  const { back } = useSheets();
  const { now } = useFormView();
  const { calendar } = useApp((state) => state.locale);
  const [picked, setPicked] = useState(() => Date.parse(endOfLength(length ?? 30, now)!));
  const until = Number.isNaN(picked) ? NaN : calendar.startOf(calendar.dayOf(picked));
  const error = untilError(until, now);

  function choose(chosen: Length): void {
    onChange(chosen);
    back();
  }

  return (
    <Sheet
      title="Pause until"
      footer={
        <SheetButtons
          label="Use this date"
          disabled={error !== undefined}
          onPress={() => choose(toIso(until))}
          testID="pause-date"
        />
      }
    >
      <Labelled label="Back in use on" error={error}>
        <MomentPicker label="Back in use on" mode="date" value={picked} onChange={setPicked} />
      </Labelled>
      <Button
        compact
        look="outlined"
        label="No date: until I end it"
        onPress={() => choose(null)}
        testID="pause-open-ended"
      />
    </Sheet>
  );
}

const OTHER = 0;

export function PauseLength({ length, onChange }: PauseLengthProps): ReactElement {
  const { open } = useSheets();
  const options = [
    { value: 7, label: '1 wk', spoken: '1 week' },
    { value: 30, label: '1 month' },
    { value: 90, label: '3 months' },
    { value: OTHER, label: 'Until…', testID: 'pause-until' },
  ];
  return (
    <Options
      label="For how long"
      hideLabel
      compact
      options={options}
      value={typeof length === 'number' ? length : OTHER}
      onChange={(days) =>
        days === OTHER ? open(<UntilSheet length={length} onChange={onChange} />) : onChange(days)
      }
    />
  );
}
