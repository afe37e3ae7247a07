import { createStore, type StoreApi, useStore } from 'zustand';

import { type Entry, entryOf } from '@/lib/rules/entry/entry';
import type { EntryRequest } from '@/lib/rules/entry/saving';
import type { Placement } from '@/lib/rules/logbook/records';
import type { Calendar } from '@/lib/rules/time/calendar';
import type { Clock } from '@/lib/rules/time/instants';

import { instantOf, type When } from './when';

export type EntryFields = Omit<Entry, 'placedAt' | 'removedAt' | 'note'> & {
  placedAt: When;
  removedAt: When | null;
};

export type EntryChoices = Omit<EntryRequest, 'entry' | 'original'>;

export interface DraftValues {
  fields: EntryFields;
  choices: EntryChoices;
  /** Apart from the fields, so that typing it draws nothing but the note. */
  note: string;
}

/** What the user has put in the entry form. It outlives the sheet or screen that shows it, for as long as it is held. */
export interface EntryDraft {
  original?: Placement;
  values: StoreApi<DraftValues>;
}

export function entryDraftOf(
  { note, ...fields }: EntryFields & Pick<Entry, 'note'>,
  original?: Placement,
): EntryDraft {
  return { original, values: createStore(() => ({ fields, note, choices: {} })) };
}

export function editDraft(original: Placement, startWith?: Partial<EntryFields>): EntryDraft {
  return entryDraftOf({ ...entryOf(original), ...startWith }, original);
}

/** The draft with some fields changed. What was said about other times or another device does not carry over. */
export function updated(
  { fields, choices }: DraftValues,
  patch: Partial<EntryFields>,
  isNew: boolean,
): Partial<DraftValues> {
  const changes = (key: keyof EntryFields): boolean => key in patch && patch[key] !== fields[key];
  const endsAnew = isNew && (changes('placedAt') || changes('deviceTypeId'));
  return {
    fields: {
      ...fields,
      ...('placedAt' in patch && { startEstimated: false }),
      ...('removedAt' in patch && { endEstimated: false }),
      ...(endsAnew && { removedAt: null }),
      ...patch,
    },
    choices: {
      ...choices,
      // A time that the app offers comes with its flag.
      ...('removedAt' in patch && {
        removalPicked: (patch.removedAt !== null && !('endEstimated' in patch)) || undefined,
      }),
      ...(changes('deviceTypeId') && { wasStillOn: undefined }),
    },
  };
}

export function requestAt(
  original: Placement | undefined,
  { fields, choices, note }: DraftValues,
  clock: Clock,
  calendar: Calendar,
): EntryRequest {
  const placedAt = instantOf(fields.placedAt, clock, calendar);
  const removedAt = fields.removedAt === null ? null : instantOf(fields.removedAt, clock, calendar);
  return { ...choices, original, entry: { ...fields, placedAt, removedAt, note } };
}

export function holdsInput({ values }: EntryDraft): boolean {
  return JSON.stringify(values.getState()) !== JSON.stringify(values.getInitialState());
}

export function useHoldsInput(draft: EntryDraft): boolean {
  return useStore(draft.values, () => holdsInput(draft));
}
