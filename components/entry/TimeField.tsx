import type { ReactElement } from 'react';

import { Labelled } from '@/components/ui/Labelled';
import { MomentPicker } from '@/components/ui/MomentPicker';
import { Options } from '@/components/ui/Options';
import { entryOf, likelyEnd } from '@/lib/rules/entry/entry';
import { changeTimesOf } from '@/lib/rules/logbook/placements';
import { keepKnownInstant } from '@/lib/rules/time/instants';

import type { EntryForm } from './useEntryForm';
import { QUICK_TIMES, type When } from './when';

interface TimeFieldProps {
  form: EntryForm;
  time: 'placedAt' | 'removedAt';
  hideLabel?: boolean;
}

const LABELS = { placedAt: 'Placed at', removedAt: 'Removed at' };
const WHEN_DUE = 'When due';

export function ExactTimeField({ form, time, hideLabel }: TimeFieldProps): ReactElement {
  const { entry, outcome, logbook, draft, errors } = form;
  // An end that the app fills in is shown as it will be saved.
  const isFilledIn = time === 'removedAt' && (entry.removedAt === null || entry.endEstimated);
  const value = (isFilledIn ? entryOf(outcome.saved).removedAt : entry[time]) ?? NaN;

  function pick(picked: number): void {
    const stored = draft.original && entryOf(draft.original)[time];
    const known = [stored ?? NaN, value, ...changeTimesOf(logbook.placements, entry.deviceTypeId)];
    form.update({ [time]: keepKnownInstant(picked, known) });
  }

  return (
    <Labelled
      label={hideLabel ? undefined : LABELS[time]}
      error={errors[time]}
      hint={
        isFilledIn && outcome.saved.endEstimated
          ? 'An estimate: about when it was due. Set it if you know.'
          : undefined
      }
    >
      <MomentPicker label={LABELS[time]} mode="datetime" value={value} onChange={pick} />
    </Labelled>
  );
}

export function RecentTimeField({ form, time }: TimeFieldProps): ReactElement {
  const { fields, draft, context } = form;
  const due = time === 'removedAt' && draft.original ? likelyEnd(draft.original, context.at) : undefined;
  const choices = [...Object.keys(QUICK_TIMES), ...(due?.endEstimated ? [WHEN_DUE] : [])];
  return (
    <>
      <Options
        label={`${LABELS[time]}, quick choices`}
        hideLabel
        compact
        options={choices.map((label) => ({ label, value: label }))}
        value={due && fields.endEstimated ? WHEN_DUE : String(fields[time])}
        onChange={(choice) => form.update(choice === WHEN_DUE ? due! : { [time]: choice as When })}
      />
      <ExactTimeField form={form} time={time} hideLabel />
    </>
  );
}
