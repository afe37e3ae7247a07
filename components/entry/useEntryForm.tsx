import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSheets } from '@/components/ui/SheetHost';
import { fieldsToast, useShowToast } from '@/components/ui/Toast';
import { useSaveOnce } from '@/components/ui/useSave';
import { lightTap } from '@/lib/platform/haptics';
import { type Entry, type EntryErrors, entryErrors, entryOf } from '@/lib/rules/entry/entry';
import { archivedError, type EntryRequest, type Outcome, outcomeOf } from '@/lib/rules/entry/saving';
import type { Logbook } from '@/lib/rules/logbook/collections';
import { deviceById } from '@/lib/rules/logbook/devices';
import { firstError } from '@/lib/rules/logbook/fields';
import type { DeviceType } from '@/lib/rules/logbook/records';
import { type Concern, concernWith, siteBefore } from '@/lib/rules/sites/concern';
import type { ZoneState } from '@/lib/rules/sites/status';
import type { Clock } from '@/lib/rules/time/instants';
import type { Undo } from '@/lib/state/session';
import { actions, session, useApp } from '@/lib/state/store';
import { useFormView } from '@/lib/state/useFormView';
import { explainOtherEnding, explainOverrun, explainTrim } from '@/lib/wording/entryText';
import type { WordingContext } from '@/lib/wording/statusText';

import {
  type EntryChoices,
  type EntryDraft,
  type EntryFields,
  holdsInput,
  requestAt,
  updated,
} from './entryDraft';
import { OtherOffSheet, TrimSheet, WidenSheet } from './SaveQuestions';

interface Judgement {
  entry: Entry;
  device: DeviceType;
  errors: EntryErrors;
  /** While a time is wrong, it is for the stored times, or for now. */
  outcome: Outcome;
}

/** The one form behind Quick Log, Mark removed and Placement Detail. */
export interface EntryForm extends Judgement {
  site: ZoneState;
  concern?: Concern;
  draft: EntryDraft;
  fields: EntryFields;
  choices: EntryChoices;
  logbook: Logbook;
  context: WordingContext<Clock>;
  holdsInput(): boolean;
  update(patch: Partial<EntryFields>): void;
  choose(patch: EntryChoices): void;
  save(): void;
  /** Writes another request in place of the form's own. */
  saveInstead(request: EntryRequest, message: string): void;
}

interface Ending {
  /** For the toast. */
  confirmation(entry: Entry, device: DeviceType): string;
  write?(request: EntryRequest): Promise<Undo>;
  onSaved(entry: Entry): void;
}

function judge(logbook: Logbook, request: EntryRequest, context: WordingContext): Judgement {
  const { entry, original } = request;
  const clock = context.at;
  const errors = entryErrors(entry, clock);
  const timesAreWhole = !errors.placedAt && !errors.removedAt;
  const { placedAt, removedAt } = original
    ? entryOf(original)
    : { placedAt: errors.placedAt ? clock : entry.placedAt, removedAt: null };
  const outcome = outcomeOf(
    logbook,
    timesAreWhole ? request : { ...request, entry: { ...entry, placedAt, removedAt } },
    clock,
    session.now(),
  );

  errors.removedAt ??= archivedError(logbook, outcome, original);
  // A trim is offered only where it would keep some of the change.
  if (outcome.overrunsNext && (!original || original.removedAt === outcome.saved.removedAt))
    errors.removedAt ??= explainOverrun(outcome.next!, context);
  return { entry, device: deviceById(logbook.deviceTypes, entry.deviceTypeId), errors, outcome };
}

export function useEntryForm(
  draft: EntryDraft,
  { confirmation, write = actions.saveEntry, onSaved }: Ending,
): EntryForm {
  const { original, values } = draft;
  const saveOnce = useSaveOnce();
  const showToast = useShowToast();
  const { logbook, clock, holdFor } = useFormView();
  const locale = useApp((state) => state.locale);
  const fields = useStore(values, (state) => state.fields);
  const choices = useStore(values, (state) => state.choices);
  const sheets = useSheets();

  const context = useMemo(
    () => ({ at: clock, locale, deviceTypes: logbook.deviceTypes }),
    [clock, locale, logbook],
  );
  const judgement = useMemo(() => {
    const judged = judge(
      logbook,
      requestAt(original, { fields, choices, note: '' }, clock, locale.calendar),
      context,
    );
    const site = siteBefore(judged.outcome, clock);
    return {
      ...judged,
      site,
      concern: judged.errors.placedAt ? undefined : concernWith(judged.outcome, site),
    };
  }, [logbook, original, fields, choices, clock, locale, context]);

  async function commit(request: EntryRequest, message: string): Promise<void> {
    if (!(await saveOnce(() => holdFor(() => write(request)), { message, undoable: true }))) return;
    lightTap();
    onSaved(request.entry);
  }

  /** Each question that is still open comes back here with its answer. */
  function save(answered: EntryChoices): void {
    const atSave = { ...context, at: session.clock() };
    const request = { ...requestAt(original, values.getState(), atSave.at, locale.calendar), ...answered };
    const { errors, outcome, device } = judge(logbook, request, atSave);
    const { widened, needsConsent, otherEnding } = outcome;
    const answer = (more: EntryChoices): void => save({ ...answered, ...more });
    if (firstError(errors)) return showToast(fieldsToast());
    if (widened.length > 0 && !request.mayWiden)
      return sheets.push(
        <WidenSheet
          marks={widened}
          zoneId={request.entry.zoneId}
          onWiden={() => answer({ mayWiden: true })}
        />,
      );
    if (needsConsent && !request.mayTrim)
      return sheets.push(
        <TrimSheet question={explainTrim(outcome, atSave)} onTrim={() => answer({ mayTrim: true })} />,
      );
    if (otherEnding && request.otherCameOff === undefined)
      return sheets.push(
        <OtherOffSheet
          {...explainOtherEnding(otherEnding.after, atSave)}
          onAnswer={(otherCameOff) => answer({ otherCameOff })}
        />,
      );
    commit(request, confirmation(request.entry, device));
  }

  return {
    ...judgement,
    draft,
    fields,
    choices,
    logbook,
    context,
    holdsInput: () => holdsInput(draft),
    update: (patch) => values.setState((state) => updated(state, patch, !original)),
    choose: (patch) => values.setState((state) => ({ choices: { ...state.choices, ...patch } })),
    save: () => save({}),
    saveInstead: commit,
  };
}
