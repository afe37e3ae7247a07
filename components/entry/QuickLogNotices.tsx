import type { ReactElement } from 'react';

import { Button, grow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSheets } from '@/components/ui/SheetHost';
import { outcomeOf, timeCorrection } from '@/lib/rules/entry/saving';
import { plannedUse } from '@/lib/rules/sites/caution';
import { recommend } from '@/lib/rules/sites/recommendation';
import { zoneStates } from '@/lib/rules/sites/status';
import { session } from '@/lib/state/store';
import { cautionText } from '@/lib/wording/concernText';
import { explainCorrection } from '@/lib/wording/entryText';

import { EntryWarning } from './EntryWarning';
import { RemovalSheet } from './RemovalSheet';
import type { EntryForm } from './useEntryForm';

/** Whether Save goes ahead against a notice. */
export function isWarned({ concern, outcome }: EntryForm): boolean {
  return concern !== undefined || timeCorrection(outcome, '') !== undefined;
}

function readyInstead({ logbook, device, entry, context }: EntryForm): string {
  if (entry.placedAt < context.at) return '';
  const at = Math.max(session.store.getState().latestSeen, context.at);
  const next = recommend(zoneStates(logbook, device, at), logbook, device, at);
  return next.kind === 'ready' && next.state.zone.id !== entry.zoneId
    ? `${next.state.zone.label} is ready now.`
    : '';
}

export function QuickLogNotices({ form }: { form: EntryForm }): ReactElement {
  const { logbook, outcome, context, draft, device, entry, choices } = form;
  const sheets = useSheets();
  const correction = timeCorrection(outcome, '');
  const planned =
    !choices.wasStillOn && plannedUse(logbook, device, entry.zoneId, entry.placedAt || context.at);
  const correct = (): void =>
    form.saveInstead(
      { ...timeCorrection(outcome, draft.values.getState().note)!, mayTrim: true },
      'Time corrected',
    );
  return (
    <>
      {correction && (
        <Notice
          icon="time-outline"
          {...explainCorrection(correction.original!, outcomeOf(logbook, correction, context.at), context)}
          testID="log-correction"
        >
          <Button compact label="Correct its time" style={grow.minor} onPress={correct} />
        </Notice>
      )}
      {planned && (
        <Notice
          title={cautionText(planned, device.kind, context)}
          detail="That change is not in the log."
          testID="log-planned"
        />
      )}
      {form.concern && (
        <EntryWarning
          form={form}
          alternative={readyInstead(form)}
          onRemove={(occupant) => sheets.open(<RemovalSheet placement={occupant} />)}
        />
      )}
    </>
  );
}
