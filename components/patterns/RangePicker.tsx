import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { DayRangeFields } from '@/components/ui/DayRangeFields';
import { Options } from '@/components/ui/Options';
import { Hint } from '@/components/ui/Text';
import { rangeText } from '@/lib/format/dates';
import type { DayRange } from '@/lib/rules/calendar';
import { actions, useApp } from '@/lib/state/store';

const PRESETS = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 'custom', label: 'Custom' },
] as const;

export function RangePicker({ range }: { range: DayRange }): ReactElement {
  const choice = useApp((state) => state.rangeChoice);
  // Patterns stays mounted under Export, and a handle must name one element.
  const inFront = useIsFocused();
  return (
    <>
      <Options<(typeof PRESETS)[number]['value']>
        label="Range"
        hideLabel
        compact
        options={PRESETS.map((preset) => ({
          ...preset,
          testID: inFront ? `range-${preset.value}` : undefined,
        }))}
        value={typeof choice === 'number' ? choice : 'custom'}
        onChange={(preset) => actions.chooseRange(preset === 'custom' ? range : preset)}
      />
      {typeof choice !== 'number' && <DayRangeFields range={choice} onChange={actions.chooseRange} />}
      <Hint>{rangeText(range)}</Hint>
    </>
  );
}
