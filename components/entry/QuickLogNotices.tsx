import type { ReactElement } from 'react';

import { Button, grow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSheets } from '@/components/ui/SheetHost';
import { outcomeOf, timeCorrection } from '@/lib/rules/entry/saving';
import type { Zone } from '@/lib/rules/logbook/zones';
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

function readyInstead({ logbook, device, entry, context }: EntryForm): Zone | undefined {
  if (entry.placedAt < context.at) return undefined;
  const at = session.now();
  const next = recommend(zoneStates(logbook, device, at), logbook, device, at);
  return next.kind === 'ready' && next.state.zone.id !== entry.zoneId ? next.state.zone : undefined;
}

interface QuickLogNoticesProps {
  form: EntryForm;
  onChooseZone(zoneId: string): void;
}

export function QuickLogNotices({ form, onChooseZone }: QuickLogNoticesProps): ReactElement {
  const { logbook, outcome, context, draft, device, entry, choices, concern } = form;
  const ready = concern && readyInstead(form);
  // Catching up can show that the card's site was the one just taken off.
  const wasCaughtUp = concern?.kind === 'occupied' && concern.occupant.startEstimated;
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
          {...explainCorrection(
            correction.original!,
            outcomeOf(logbook, correction, context.at, session.now()),
            context,
          )}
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
      {concern && (
        <EntryWarning
          form={form}
          alternative={ready && `${ready.label} is ready now.`}
          onRemove={(occupant) => sheets.open(<RemovalSheet placement={occupant} />)}
          action={
            ready &&
            wasCaughtUp && (
              <Button
                compact
                label={`Use ${ready.label}`}
                style={grow.minor}
                onPress={() => onChooseZone(ready.id)}
              />
            )
          }
        />
      )}
    </>
  );
}
