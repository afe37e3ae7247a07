import { type ReactElement, useState } from 'react';

import { RemovalSheet } from '@/components/log/RemovalSheet';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { useSaveOnce } from '@/components/ui/useSave';
import { deviceErrors } from '@/lib/rules/devices';
import { firstError } from '@/lib/rules/fields';
import type { DeviceType } from '@/lib/rules/logbook';
import { latestOfType } from '@/lib/rules/placements';
import type { Undo } from '@/lib/state/session';
import { actions, useApp } from '@/lib/state/store';

import { detailsOf, draftOf, nextDraft } from './deviceDraft';
import { DeviceFields } from './DeviceFields';

/** Edits `device`, or adds one. */
export function DeviceSheet({ device }: { device?: DeviceType }): ReactElement {
  const { deviceTypes, placements } = useApp((state) => state.logbook);
  const sheets = useSheets();
  const saveOnce = useSaveOnce();
  const [initial] = useState(() => (device ? draftOf(device) : nextDraft(deviceTypes)));
  const [draft, setDraft] = useState(initial);
  const [tried, setTried] = useState(false);
  const latest = device && latestOfType(placements, device.id);

  async function finish(write: () => Promise<Undo>, message: string): Promise<void> {
    if (await saveOnce(write, { message, undoable: device !== undefined })) sheets.close();
  }

  function save(): void {
    const details = detailsOf(draft);
    setTried(true);
    if (firstError(deviceErrors(details))) return;
    finish(
      () => (device ? actions.updateDevice(device.id, details) : actions.addDevices([details])),
      `${details.name} saved`,
    );
  }

  /** Deleting a device that has placements archives it, so both first ask when an open one came off. */
  function retire({ id, name }: DeviceType, deleting: boolean): void {
    if (latest?.removedAt === null) {
      return sheets.open(<RemovalSheet archiving placement={latest} />);
    }
    const write = () => (deleting ? actions.deleteDevice(id) : actions.updateDevice(id, { archived: true }));
    finish(write, `${name} ${deleting && !latest ? 'deleted' : 'archived'}`);
  }

  const bringBack = ({ id, name }: DeviceType): void =>
    void finish(() => actions.updateDevice(id, { archived: false }), `${name} is back`);

  return (
    <Sheet
      title={device ? 'Edit device' : 'Add a device'}
      subtitle={latest && 'It has placements, so deleting it only archives it.'}
      holdsInput={draft !== initial}
      footer={<SheetButtons label="Save" onPress={save} testID="save-device" />}
    >
      <DeviceFields draft={draft} isNew={!device} showErrors={tried} onChange={setDraft} />
      {device && (
        <ButtonRow>
          <Button
            compact
            look="outlined"
            label={device.archived ? 'Bring back' : 'Archive'}
            style={grow.minor}
            onPress={() => (device.archived ? bringBack(device) : retire(device, false))}
          />
          {!(latest && device.archived) && (
            <Button
              compact
              look="wary"
              label="Delete"
              style={grow.minor}
              onPress={() => retire(device, true)}
            />
          )}
        </ButtonRow>
      )}
    </Sheet>
  );
}
