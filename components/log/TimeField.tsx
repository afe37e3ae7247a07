import type { ReactElement } from 'react';

import { Labelled } from '@/components/ui/Labelled';
import { MomentPicker } from '@/components/ui/MomentPicker';
import { Options } from '@/components/ui/Options';
import { changeTimesOf } from '@/lib/rules/placements';
import { DAY, HOUR, keepKnownInstant } from '@/lib/rules/time';
import { useApp } from '@/lib/state/store';

/** A quick choice moves with the clock, so "Now" is the moment of saving however long the form was open. */
export type When = { ago: number } | { at: number };

export const NOW: When = { ago: 0 };

export function instantOf(when: When, now: number): number {
  return 'at' in when ? when.at : now - when.ago;
}

const QUICK_CHOICES = [
  { label: 'Now', value: 0 },
  { label: '1 h ago', value: HOUR },
  { label: '3 h ago', value: 3 * HOUR },
  { label: 'Yesterday', value: DAY },
];

interface ExactTimeProps {
  label: string;
  hideLabel?: boolean;
  deviceTypeId: string;
  /** The instant that the log holds for this field, if any. */
  stored?: number | null;
  value: number;
  error?: string;
  onChange(instant: number): void;
}

export function ExactTimeField(props: ExactTimeProps): ReactElement {
  const { label, hideLabel, deviceTypeId, stored, value, error, onChange } = props;
  const placements = useApp((state) => state.logbook.placements);
  const pick = (picked: number): void =>
    onChange(keepKnownInstant(picked, [stored ?? NaN, value, ...changeTimesOf(placements, deviceTypeId)]));
  return (
    <Labelled label={hideLabel ? undefined : label} error={error}>
      <MomentPicker label={label} mode="datetime" value={value} onChange={pick} />
    </Labelled>
  );
}

interface RecentTimeProps extends Pick<ExactTimeProps, 'label' | 'deviceTypeId' | 'error'> {
  when: When;
  onChange(when: When): void;
}

export function RecentTimeField({ when, onChange, ...field }: RecentTimeProps): ReactElement {
  const now = useApp((state) => state.now);
  return (
    <>
      <Options
        label={`${field.label}, quick choices`}
        hideLabel
        compact
        options={QUICK_CHOICES}
        value={'ago' in when ? when.ago : NaN}
        onChange={(ago) => onChange({ ago })}
      />
      <ExactTimeField {...field} hideLabel value={instantOf(when, now)} onChange={(at) => onChange({ at })} />
    </>
  );
}
