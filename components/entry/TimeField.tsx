import type { ReactElement } from 'react';

import { Labelled } from '@/components/ui/Labelled';
import { MomentPicker } from '@/components/ui/MomentPicker';
import { Options } from '@/components/ui/Options';
import { entryOf, likelyEnd } from '@/lib/rules/entry/entry';
import { changeTimesOf, latestOfType } from '@/lib/rules/logbook/placements';
import { sameTimeOn } from '@/lib/rules/time/calendar';
import { keepKnownInstant } from '@/lib/rules/time/instants';
import { dateText } from '@/lib/wording/dates';

import type { EntryFields } from './entryDraft';
import type { EntryForm } from './useEntryForm';
import { QUICK_TIMES } from './when';

interface TimeFieldProps {
  form: EntryForm;
  time: 'placedAt' | 'removedAt';
  hideLabel?: boolean;
}

const LABELS = { placedAt: 'Placed at', removedAt: 'Removed at' };
const DAYS_BACK = [2, 3, 4, 5, 6, 7];

export function ExactTimeField({ form, time, hideLabel }: TimeFieldProps): ReactElement {
  const { entry, outcome, logbook, draft, errors } = form;
  // An end that the app fills in is shown as it will be saved.
  const isFilledIn = time === 'removedAt' && (entry.removedAt === null || entry.endEstimated);
  const value = (isFilledIn ? entryOf(outcome.saved).removedAt : entry[time]) ?? NaN;
  const isEstimate = time === 'placedAt' ? entry.startEstimated : isFilledIn && outcome.saved.endEstimated;

  function pick(picked: number): void {
    const stored = draft.original && entryOf(draft.original)[time];
    const known = [stored ?? NaN, value, ...changeTimesOf(logbook.placements, entry.deviceTypeId)];
    form.update({ [time]: keepKnownInstant(picked, known) });
  }

  return (
    <Labelled
      label={hideLabel ? undefined : LABELS[time]}
      error={errors[time]}
      hint={isEstimate ? 'An estimate: about then. Set it if you know.' : undefined}
    >
      <MomentPicker label={LABELS[time]} mode="datetime" value={value} onChange={pick} />
    </Labelled>
  );
}

/** By label, what each quick choice puts in the form. A start that is picked as a day is an estimate. */
function quickChoices({
  draft: { original },
  logbook,
  entry,
  context,
}: EntryForm): [string, Partial<EntryFields>][] {
  const { at: clock, locale } = context;
  const recent = Object.keys(QUICK_TIMES) as (keyof typeof QUICK_TIMES)[];
  if (original) {
    const due = likelyEnd(original, clock);
    const choices = recent.map((removedAt): [string, Partial<EntryFields>] => [removedAt, { removedAt }]);
    return due.endEstimated ? [...choices, ['When due', due]] : choices;
  }
  const lastStart =
    Date.parse(latestOfType(logbook.placements, entry.deviceTypeId)?.placedAt ?? '') || -Infinity;
  const days = DAYS_BACK.map((back) =>
    sameTimeOn(locale.calendar.dayOf(clock) - back, clock, locale.calendar),
  );
  return [...recent, ...days.filter((at) => at > lastStart)].map((placedAt) => [
    typeof placedAt === 'number' ? dateText(placedAt, locale, placedAt) : placedAt,
    { placedAt, startEstimated: typeof placedAt === 'number' || placedAt === 'Yesterday' },
  ]);
}

/** The start of a new entry, or the removal of one that is on. */
export function RecentTimeField({ form }: { form: EntryForm }): ReactElement {
  const { fields, draft, context } = form;
  const time = draft.original ? 'removedAt' : 'placedAt';
  const choices = new Map(quickChoices(form));
  const when = fields[time];
  const day = fields.startEstimated && typeof when === 'number' && dateText(when, context.locale, when);
  return (
    <>
      <Options
        label={`${LABELS[time]}, quick choices`}
        hideLabel
        compact
        options={[...choices.keys()].map((label) => ({ label, value: label }))}
        value={draft.original ? (fields.endEstimated ? 'When due' : String(when)) : day || String(when)}
        onChange={(label) => form.update(choices.get(label)!)}
      />
      <ExactTimeField form={form} time={time} hideLabel />
    </>
  );
}
