import { type ReactElement, useState } from 'react';

import type { EntryChoices } from '@/components/entry/entryDraft';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Toggle } from '@/components/ui/Toggle';
import { useSaveOnce } from '@/components/ui/useSave';
import { reopeningIn } from '@/lib/rules/entry/revisions';
import { runOnOffer } from '@/lib/rules/entry/runOn';
import { canTakeBack, marksTiedTo } from '@/lib/rules/entry/tiedMarks';
import { deviceById } from '@/lib/rules/logbook/devices';
import type { Placement } from '@/lib/rules/logbook/records';
import { actions, session } from '@/lib/state/store';
import { marksInSentence, startText } from '@/lib/wording/entryText';
import { placeText } from '@/lib/wording/words';

import { RunOnOffer, TakeBackOffer } from './ReopeningOffers';

interface DeleteSheetProps {
  placement: Placement;
  onDeleted(): void;
}

export function DeleteSheet({ placement, onDeleted }: DeleteSheetProps): ReactElement {
  // As the log was when it opened, so that the sheet does not change while it slides away.
  const [{ logbook, locale, clock }] = useState(() => ({
    ...session.store.getState(),
    clock: session.clock(),
  }));
  const saveOnce = useSaveOnce();
  const offer = runOnOffer(logbook, placement, undefined, clock);
  const marks = marksTiedTo(logbook.skinMarks, placement.id).filter(canTakeBack);
  const [choices, setChoices] = useState<EntryChoices>({ runOn: offer?.likely });
  const [withMarks, setWithMarks] = useState(false);
  const context = { at: clock, locale, deviceTypes: logbook.deviceTypes };
  const asked = { choices, onChoose: (patch: EntryChoices): void => setChoices({ ...choices, ...patch }) };

  async function remove(): Promise<void> {
    const write = () => actions.deletePlacement({ original: placement, ...choices, withMarks });
    if (await saveOnce(write, { message: 'Placement deleted', undoable: true })) onDeleted();
  }

  return (
    <Sheet
      title="Delete this placement?"
      subtitle={`${deviceById(logbook.deviceTypes, placement.deviceTypeId).name}, ${placeText(placement)}, ${startText(placement, context)}`}
      footer={<SheetButtons label="Delete" look="destructive" onPress={remove} testID="delete-confirm" />}
    >
      <RunOnOffer offer={offer} context={context} {...asked} />
      {offer && choices.runOn && (
        <TakeBackOffer reopening={reopeningIn([offer], logbook.skinMarks)} {...asked} />
      )}
      {marks.length > 0 && (
        <Toggle
          label={`Delete ${marksInSentence(marks)} that it left`}
          hint="Otherwise the skin stays marked."
          on={withMarks}
          onChange={setWithMarks}
        />
      )}
    </Sheet>
  );
}
