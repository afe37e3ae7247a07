import { type ReactElement, useState } from 'react';

import { Labelled } from '@/components/ui/Labelled';
import { MomentPicker } from '@/components/ui/MomentPicker';
import { Options } from '@/components/ui/Options';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { type Since, sinceError, sinceLimits } from '@/lib/rules/entry/catchUp';
import type { Placement } from '@/lib/rules/logbook/records';
import { sameTimeOn } from '@/lib/rules/time/calendar';
import { useApp } from '@/lib/state/store';
import { dateText, timeText } from '@/lib/wording/dates';

interface SinceFieldProps {
  original: Placement;
  /** The time that the app presumes. */
  presumed: number;
  /** Now, or from Quick Log the entry's start, when "Just now" would be the entry itself. */
  until: number;
  offersNow: boolean;
  since: Since;
  onChange(since: Since): void;
}

/** Older days are quicker to find in the picker. */
const MOST_DAYS = 14;

function OtherTimeSheet({ original, presumed, until, since, onChange }: SinceFieldProps): ReactElement {
  const locale = useApp((state) => state.locale);
  const { calendar } = locale;
  const { back } = useSheets();
  const [exact, setExact] = useState(since.at);
  const [earliest, latest] = sinceLimits(original, until);
  const error = sinceError(original, until, exact);
  const lastDay = calendar.dayOf(latest);
  const days = Array.from(
    { length: Math.min(lastDay - calendar.dayOf(earliest) + 1, MOST_DAYS) },
    (_, daysBack) => Math.min(Math.max(sameTimeOn(lastDay - daysBack, presumed, calendar), earliest), latest),
  );

  function choose(at: number, estimated: boolean): void {
    onChange({ at, estimated });
    back();
  }

  return (
    <Sheet
      title="Since when?"
      footer={
        <SheetButtons
          cancelLabel="Go back"
          label="Use this time"
          disabled={error !== undefined}
          onPress={() => choose(exact, false)}
          testID="since-exact"
        />
      }
    >
      <Options
        label="On about"
        compact
        options={days.map((at) => ({ value: at, label: dateText(at, locale, at) }))}
        value={since.estimated ? since.at : NaN}
        onChange={(at) => choose(at, true)}
      />
      <Labelled label="Or exactly" error={error}>
        <MomentPicker label="Placed at" mode="datetime" value={exact} onChange={setExact} />
      </Labelled>
    </Sheet>
  );
}

/** The presumed day, "Just now", and the way to any other time. */
export function SinceField(props: SinceFieldProps): ReactElement {
  const { presumed, until, offersNow, since, onChange } = props;
  const locale = useApp((state) => state.locale);
  const { push } = useSheets();
  const dayOf = (at: number): string => dateText(at, locale, at);
  const isPresumed = since.estimated && since.at === presumed;
  const chosen = isPresumed
    ? 'presumed'
    : offersNow && !since.estimated && since.at === until
      ? 'now'
      : 'other';
  const other = since.estimated ? dayOf(since.at) : `${dayOf(since.at)}, ${timeText(since.at, locale)}`;
  return (
    <Options
      label="Since when"
      compact
      options={[
        { value: 'presumed', label: `About ${dayOf(presumed)}` },
        ...(offersNow ? [{ value: 'now', label: 'Just now' }] : []),
        {
          value: 'other',
          label: chosen === 'other' ? other : 'Other…',
          spoken: chosen === 'other' ? `Another time: ${other}` : 'Another time',
        },
      ]}
      value={chosen}
      onChange={(choice) =>
        choice === 'other'
          ? push(<OtherTimeSheet {...props} />)
          : onChange(choice === 'now' ? { at: until, estimated: false } : { at: presumed, estimated: true })
      }
    />
  );
}
