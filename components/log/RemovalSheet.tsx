import { type ReactElement, useState } from 'react';

import { ButtonRow } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { useSaveOnce } from '@/components/ui/useSave';
import { momentText } from '@/lib/format/dates';
import { togglePhrase } from '@/lib/format/entryText';
import { deviceInSentence } from '@/lib/format/words';
import { lightTap } from '@/lib/platform/haptics';
import { deviceById } from '@/lib/rules/devices';
import { firstError } from '@/lib/rules/fields';
import type { Placement } from '@/lib/rules/logbook';
import { type Entry, entryErrors, entryOf, likelyRemoval } from '@/lib/rules/logging';
import { ZONE_BY_ID } from '@/lib/rules/zones';
import { actions, session, useApp } from '@/lib/state/store';

import { NoteField } from './NoteField';
import { instantOf, NOW, RecentTimeField, type When } from './TimeField';

const PHRASES = ['Fell off', 'Bled', 'Lump', 'Sore', 'Itchy'];

interface RemovalSheetProps {
  placement: Placement;
  /** Also archives the placement's device type. */
  archiving?: boolean;
}

export function RemovalSheet({ placement, archiving }: RemovalSheetProps): ReactElement {
  const { logbook, now, locale } = useApp((state) => state);
  const { close } = useSheets();
  const saveOnce = useSaveOnce();
  const device = deviceById(logbook.deviceTypes, placement.deviceTypeId);
  const stored = entryOf(placement);
  const [note, setNote] = useState(placement.note);
  const [when, setWhen] = useState<When>(() => {
    const at = archiving ? likelyRemoval(placement, device, now) : Math.max(now, stored.placedAt);
    return at === now ? NOW : { at };
  });

  const entryAt = (clock: number): Entry => ({ ...stored, note, removedAt: instantOf(when, clock) });
  const errors = entryErrors(entryAt(now), now);
  const { label } = ZONE_BY_ID[placement.zoneId];

  async function save(): Promise<void> {
    const entry = entryAt(session.clock());
    const write = () =>
      archiving ? actions.deleteDevice(device.id, entry) : actions.saveEntry(entry, false);
    const message = archiving ? `${device.name} archived` : `${device.name} removed: ${label}`;
    if (await saveOnce(write, { message, undoable: true })) {
      lightTap();
      close();
    }
  }

  return (
    <Sheet
      title={`When did the ${deviceInSentence(device)} come off?`}
      subtitle={`${label}, placed ${momentText(stored.placedAt, locale, now)}`}
      holdsInput={note !== placement.note}
      footer={
        <SheetButtons
          label={archiving ? 'Archive' : 'Mark removed'}
          disabled={Boolean(firstError(errors))}
          onPress={save}
          testID="removal-save"
        />
      }
    >
      <RecentTimeField
        label="Removed at"
        deviceTypeId={device.id}
        when={when}
        error={
          errors.placedAt
            ? 'This entry is dated in the future. Correct it in History first.'
            : errors.removedAt
        }
        onChange={setWhen}
      />
      <Labelled label="Add to the note">
        <ButtonRow>
          {PHRASES.map((phrase) => (
            <Chip
              key={phrase}
              compact
              role="checkbox"
              label={phrase}
              chosen={note.split('\n').includes(phrase)}
              onPress={() => setNote(togglePhrase(note, phrase))}
            />
          ))}
        </ButtonRow>
      </Labelled>
      <NoteField note={note} error={errors.note} onChange={setNote} testID="removal-note" />
    </Sheet>
  );
}
