import { type ReactElement, useState } from 'react';

import { Labelled } from '@/components/ui/Labelled';
import { MomentPicker } from '@/components/ui/MomentPicker';
import { Options } from '@/components/ui/Options';
import { shieldFromSecondTap } from '@/components/ui/TapShield';
import { type Since, sinceError, sinceLimits } from '@/lib/rules/entry/catchUp';
import type { Placement } from '@/lib/rules/logbook/records';
import { sameTimeOn } from '@/lib/rules/time/calendar';
import { useApp } from '@/lib/state/store';
import { dateText } from '@/lib/wording/dates';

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

export function SinceField({
  original,
  presumed,
  until,
  offersNow,
  since,
  onChange,
}: SinceFieldProps): ReactElement {
  const locale = useApp((state) => state.locale);
  const { calendar } = locale;
  const [isOther, setOther] = useState(false);
  const [earliest, latest] = sinceLimits(original, until);
  const dayText = (at: number): string => dateText(at, locale, at);

  const lastDay = calendar.dayOf(latest);
  const days = Array.from(
    { length: Math.min(lastDay - calendar.dayOf(earliest) + 1, MOST_DAYS) },
    (_, back) => Math.min(Math.max(sameTimeOn(lastDay - back, presumed, calendar), earliest), latest),
  );
  const quick = [
    { value: presumed, label: `About ${dayText(presumed)}` },
    ...(offersNow ? [{ value: until, label: 'Just now' }] : []),
    { value: undefined, label: 'Other…', spoken: 'Another time' },
  ];

  function choose(at: number | undefined): void {
    setOther(at === undefined);
    if (at === undefined) shieldFromSecondTap();
    else onChange({ at, estimated: at === presumed });
  }

  const error = sinceError(original, until, since.at);
  const isQuick = since.at === (since.estimated ? presumed : offersNow && until);
  return (
    <>
      <Options
        label="Since when"
        compact
        options={quick}
        value={isOther || !isQuick ? undefined : since.at}
        onChange={choose}
      />
      {(isOther || !isQuick) && (
        <>
          <Options
            label="The day"
            hideLabel
            compact
            options={days.map((at) => ({ value: at, label: dayText(at) }))}
            value={since.estimated ? since.at : NaN}
            onChange={(at) => onChange({ at, estimated: true })}
          />
          <Labelled label="Or exactly" error={error}>
            <MomentPicker
              label="Placed at"
              mode="datetime"
              value={since.at}
              onChange={(at) => onChange({ at, estimated: false })}
            />
          </Labelled>
        </>
      )}
    </>
  );
}
