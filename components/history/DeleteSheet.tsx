import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Toggle } from '@/components/ui/Toggle';
import { useSaveOnce } from '@/components/ui/useSave';
import { runOnOffer } from '@/lib/rules/entry/runOn';
import { marksOfPlacement } from '@/lib/rules/entry/tiedMarks';
import { deviceById } from '@/lib/rules/logbook/devices';
import type { Placement } from '@/lib/rules/logbook/records';
import { actions, session } from '@/lib/state/store';
import { momentText } from '@/lib/wording/dates';
import { explainRunOn, marksInSentence } from '@/lib/wording/entryText';
import { placeText } from '@/lib/wording/words';

interface DeleteSheetProps {
  placement: Placement;
  onDeleted(): void;
}

export function DeleteSheet({ placement, onDeleted }: DeleteSheetProps): ReactElement {
  // As the log was when it opened, so that the sheet does not change while it slides away.
  const [{ logbook, locale, now }] = useState(() => ({ ...session.store.getState(), now: session.clock() }));
  const saveOnce = useSaveOnce();
  const offer = runOnOffer(logbook, placement, undefined, now);
  const marks = marksOfPlacement(logbook.skinMarks, placement.id);
  const [runOn, setRunOn] = useState(offer?.likely ?? false);
  const [withMarks, setWithMarks] = useState(false);
  const { deviceTypes } = logbook;
  const runOnText = offer && explainRunOn(offer.placement, { at: now, locale, deviceTypes });

  async function remove(): Promise<void> {
    const write = () => actions.deletePlacement({ original: placement, runOn, withMarks });
    if (await saveOnce(write, { message: 'Placement deleted', undoable: true })) onDeleted();
  }

  return (
    <Sheet
      title="Delete this placement?"
      subtitle={`${deviceById(deviceTypes, placement.deviceTypeId).name}, ${placeText(placement)}, ${momentText(Date.parse(placement.placedAt), locale, now)}`}
      footer={<SheetButtons label="Delete" look="destructive" onPress={remove} testID="delete-confirm" />}
    >
      {runOnText && <Toggle label={runOnText.title} hint={runOnText.detail} on={runOn} onChange={setRunOn} />}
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
