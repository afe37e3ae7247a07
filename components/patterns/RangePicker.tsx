import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { DayRangeFields } from '@/components/ui/DayRangeFields';
import { type Option, Options } from '@/components/ui/Options';
import { Hint } from '@/components/ui/Text';
import { useSave } from '@/components/ui/useSave';
import type { Prefs } from '@/lib/rules/logbook/records';
import { type RangePreset, upToToday } from '@/lib/rules/time/ranges';
import { prefOf, todayOf } from '@/lib/state/snapshot';
import { actions, useApp } from '@/lib/state/store';
import { useRangeChoice } from '@/lib/state/useSummary';
import { dayText, rangeText } from '@/lib/wording/dates';
import { counted } from '@/lib/wording/words';

const ENDED_A_WHILE_AGO = 2;

/** `quiet` leaves out the dates of a preset, where a preview shows them. */
export function RangePicker({ quiet }: { quiet?: boolean }): ReactElement {
  const { preset, dates, lastVisit, error } = useRangeChoice();
  const custom = useApp((state) => prefOf(state, 'customRange'));
  const today = useApp(todayOf);
  const save = useSave();
  // Patterns stays mounted under Export, and a handle must name one element.
  const inFront = useIsFocused();
  const choose = (patch: Partial<Prefs>): void => void save(() => actions.choosePrefs(patch));

  const days = (count: '30' | '90'): Option<RangePreset> => ({
    value: count,
    label: lastVisit === undefined ? `${count} days` : `${count} d`,
    spoken: `${count} days`,
  });
  const presets: Option<RangePreset>[] = [
    ...(lastVisit === undefined
      ? []
      : [{ value: 'since' as const, label: `Since ${dayText(lastVisit, today - lastVisit > 330)}` }]),
    days('30'),
    days('90'),
    { value: 'custom', label: 'Custom' },
  ];
  const daysSinceEnd = today - dates.to;

  return (
    <>
      <Options
        label="Range"
        hideLabel
        compact
        options={presets.map((option) => ({
          ...option,
          testID: inFront ? `range-${option.value}` : undefined,
        }))}
        value={preset}
        onChange={(rangePreset) =>
          choose(rangePreset === 'custom' && !custom ? { rangePreset, customRange: dates } : { rangePreset })
        }
      />
      {preset === 'custom' && inFront && (
        <DayRangeFields range={dates} onChange={(customRange) => choose({ customRange })} />
      )}
      {!error && daysSinceEnd >= ENDED_A_WHILE_AGO ? (
        <Hint bold tint="caution">{`This range ended ${counted(daysSinceEnd, 'day')} ago.`}</Hint>
      ) : (
        !error && !quiet && <Hint>{rangeText(upToToday(dates, today))}</Hint>
      )}
    </>
  );
}
