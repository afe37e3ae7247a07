import type { ReactElement, ReactNode } from 'react';

import { Button, grow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint } from '@/components/ui/Text';
import { outcomeOf, timeCorrection } from '@/lib/rules/entry/saving';
import { type Place, samePlace } from '@/lib/rules/logbook/zones';
import { cautionsAbout } from '@/lib/rules/sites/caution';
import { isRested, placeOf, recommend } from '@/lib/rules/sites/recommendation';
import { zoneStates } from '@/lib/rules/sites/status';
import { session } from '@/lib/state/store';
import { cautionText } from '@/lib/wording/concernText';
import { explainCorrection } from '@/lib/wording/entryText';
import { placeText } from '@/lib/wording/words';

import { EntryWarning } from './EntryWarning';
import { RemovalSheet } from './RemovalSheet';
import type { EntryForm } from './useEntryForm';

/** Whether Save goes ahead against a notice. */
export function isWarned({ concern, outcome }: EntryForm): boolean {
  return concern !== undefined || timeCorrection(outcome, '') !== undefined;
}

/** The card's place, if that is rested and the entry is for now. */
function restedInstead({ logbook, device, entry, context }: EntryForm): Place | undefined {
  if (entry.placedAt < context.at) return undefined;
  const now = session.now();
  const card = recommend(zoneStates(logbook, device, now), logbook, device, now);
  const place = placeOf(card);
  return place && isRested(card) && !samePlace(place, entry) ? place : undefined;
}

/** All that the card would say of the entry's place. None of it stands in the way of Save. */
function Cautions({ form }: { form: EntryForm }): ReactNode {
  const { logbook, device, entry, choices, context, outcome } = form;
  return cautionsAbout(logbook, device, entry, Date.parse(outcome.saved.placedAt)).map((caution, index) => {
    const text = cautionText(caution, device.kind, context);
    if (caution.kind !== 'planned')
      return (
        <Hint key={index} tint="skin" testID="log-caution">
          {text}
        </Hint>
      );
    if (choices.wasStillOn && caution.device.id === device.id) return null;
    return <Notice key={index} title={text} detail="That change is not in the log." testID="log-planned" />;
  });
}

interface QuickLogNoticesProps {
  form: EntryForm;
  /** Catching up can show that the entry's place was used meanwhile, so another is then one tap away. */
  wasCaughtUp: boolean;
}

export function QuickLogNotices({ form, wasCaughtUp }: QuickLogNoticesProps): ReactElement {
  const { logbook, outcome, context, draft, concern } = form;
  const rested = concern && restedInstead(form);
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
      {concern && (
        <EntryWarning
          form={form}
          alternative={rested && `${placeText(rested)}${rested.spot ? ',' : ''} is ready now.`}
          onRemove={(occupant) => sheets.open(<RemovalSheet placement={occupant} />)}
          action={
            rested &&
            wasCaughtUp && (
              <Button
                compact
                label={`Use ${placeText(rested)}`}
                style={grow.minor}
                onPress={() => form.update(rested)}
              />
            )
          }
        />
      )}
      <Cautions form={form} />
    </>
  );
}
