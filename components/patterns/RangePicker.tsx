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
  const { preset, dates, visits, error } = useRangeChoice();
  const custom = useApp((state) => prefOf(state, 'customRange'));
  const today = useApp(todayOf);
  const save = useSave();
  // Patterns stays mounted under Export, and a handle must name one element.
  const inFront = useIsFocused();
  const choose = (patch: Partial<Prefs>): void => void save(() => actions.choosePrefs(patch));

  const [lastVisit, ...earlierVisits] = visits.map((day) => ({
    value: day,
    label: `Since ${dayText(day, today - day > 330)}`,
  }));
  const days = (count: '30' | '90'): Option<RangePreset> => ({
    value: count,
    label: lastVisit ? `${count} d` : `${count} days`,
    spoken: `${count} days`,
  });
  const presets: Option<RangePreset>[] = [
    ...(lastVisit ? [{ ...lastVisit, value: 'since' as const }] : []),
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
      {earlierVisits.length > 0 && (preset === 'since' || preset === 'custom') && (
        <Options
          label="Earlier reports"
          compact
          options={earlierVisits}
          value={dates.to >= today ? dates.from : NaN}
          onChange={(from) => choose({ rangePreset: 'custom', customRange: { from, to: today } })}
        />
      )}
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
