import { type ReactElement, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { Labelled } from '@/components/ui/Labelled';
import { MomentPicker } from '@/components/ui/MomentPicker';
import { Options } from '@/components/ui/Options';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { sinceError, sinceLimits } from '@/lib/rules/entry/catchUp';
import type { Since } from '@/lib/rules/entry/missedSites';
import type { Placement } from '@/lib/rules/logbook/records';
import { sameTimeOn } from '@/lib/rules/time/calendar';
import { useApp } from '@/lib/state/store';
import { useWordingContext } from '@/lib/state/useWordingContext';
import { sinceText } from '@/lib/wording/catchUpText';
import { dateText } from '@/lib/wording/dates';

interface SinceFieldProps {
  original: Placement;
  /** Now, or from Quick Log the entry's start. */
  until: number;
  /** It has just been taken off, so it cannot be known to have gone on at that same instant. */
  isOff: boolean;
  /** The time that the app presumes, which may not have come yet. */
  presumed: number;
  since?: Since;
  error?: string;
  onChange(since: Since): void;
}

/** Older days are quicker to find in the picker. */
const MOST_DAYS = 14;

function OtherTimeSheet({ original, presumed, until, since, onChange }: SinceFieldProps): ReactElement {
  const locale = useApp((state) => state.locale);
  const { calendar } = locale;
  const { back } = useSheets();
  const [exact, setExact] = useState(since?.at ?? until);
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
        value={since?.estimated ? since.at : NaN}
        onChange={(at) => choose(at, true)}
      />
      <Labelled label="Or exactly" error={error}>
        <MomentPicker label="Placed at" mode="datetime" value={exact} onChange={setExact} />
      </Labelled>
    </Sheet>
  );
}

/** The likeliest day, "Just now", and the way to any other time. */
export function SinceField(props: SinceFieldProps): ReactElement {
  const { original, presumed, until, isOff, since, error, onChange } = props;
  const { locale, at: now } = useWordingContext();
  const { push } = useSheets();
  const dayBefore = sameTimeOn(locale.calendar.dayOf(until) - 1, until, locale.calendar);
  const likely = presumed < until ? presumed : Math.max(dayBefore, sinceLimits(original, until)[0]);
  const times = { likely: { at: likely, estimated: true }, now: { at: until, estimated: isOff } };
  const chosen = since && ((['now', 'likely'] as const).find((key) => shallow(times[key], since)) ?? 'other');
  const other = since && chosen === 'other' ? sinceText(since, locale, now) : undefined;
  return (
    <Labelled label="Since when?" error={error}>
      <Options<typeof chosen>
        label="Since when"
        hideLabel
        compact
        options={[
          { value: 'now', label: isOff ? 'A moment ago' : 'Just now', testID: 'catch-up-now' },
          { value: 'likely', label: sinceText(times.likely, locale, now) },
          { value: 'other', label: other ?? 'Other…', spoken: `Another time${other ? `: ${other}` : ''}` },
        ]}
        value={chosen}
        onChange={(choice) =>
          choice === 'other' ? push(<OtherTimeSheet {...props} />) : onChange(times[choice!])
        }
      />
    </Labelled>
  );
}
