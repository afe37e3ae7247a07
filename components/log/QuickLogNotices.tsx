import type { ReactElement } from 'react';

import { Button, grow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSheets } from '@/components/ui/SheetHost';
import { explainCorrection } from '@/lib/format/entryText';
import { outcomeOf, timeCorrection } from '@/lib/rules/log/logging';
import { recommend } from '@/lib/rules/sites/recommendation';
import { zoneStates } from '@/lib/rules/sites/status';
import { session } from '@/lib/state/store';

import { EntryWarning } from './EntryWarning';
import { RemovalSheet } from './RemovalSheet';
import type { EntryForm } from './useEntryForm';

/** Whether Save goes ahead against a notice. */
export function isWarned({ concern, outcome }: EntryForm): boolean {
  return concern !== undefined || timeCorrection(outcome, '') !== undefined;
}

function readyInstead({ logbook, device, entry, viewing }: EntryForm): string {
  if (entry.placedAt < viewing.at) return '';
  const at = Math.max(session.store.getState().latestSeen, viewing.at);
  const next = recommend(zoneStates(logbook, device, at), logbook, device, at);
  return next.kind === 'ready' && next.state.zone.id !== entry.zoneId
    ? `${next.state.zone.label} is ready now.`
    : '';
}

export function QuickLogNotices({ form }: { form: EntryForm }): ReactElement {
  const { logbook, outcome, viewing, draft } = form;
  const sheets = useSheets();
  const correction = timeCorrection(outcome, '');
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
          {...explainCorrection(correction.original!, outcomeOf(logbook, correction, viewing.at), viewing)}
          testID="log-correction"
        >
          <Button compact label="Correct its time" style={grow.minor} onPress={correct} />
        </Notice>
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
