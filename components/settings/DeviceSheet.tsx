import { type ReactElement, useState } from 'react';

import { RemovalSheet } from '@/components/entry/RemovalSheet';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { BackButton, SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { shielded } from '@/components/ui/TapShield';
import { fieldsToast, useShowToast } from '@/components/ui/Toast';
import { Toggle } from '@/components/ui/Toggle';
import { useSaveOnce } from '@/components/ui/useSave';
import { deviceErrors, devicesInUse } from '@/lib/rules/logbook/devices';
import { firstError } from '@/lib/rules/logbook/fields';
import { latestOfType } from '@/lib/rules/logbook/placements';
import type { DeviceKind, DeviceType } from '@/lib/rules/logbook/records';
import type { Undo } from '@/lib/state/session';
import { actions, session } from '@/lib/state/store';
import { counted, KIND_NOUNS } from '@/lib/wording/words';

import { detailsOf, deviceDraftOf, startingDraft } from './deviceDraft';
import { DeviceFields, KindOptions, SameSideToggle } from './DeviceFields';

/** The kind comes first, since the name and the starting values follow from it. */
export function NewDeviceSheet(): ReactElement {
  const [kind, setKind] = useState<DeviceKind>();
  if (kind) return <DeviceSheet kind={kind} />;
  return (
    <Sheet title="Add a device" subtitle="Which kind is it?" footer={<BackButton />}>
      <KindOptions onChange={shielded(setKind)} />
    </Sheet>
  );
}

/** Edits `device`, or adds one of the kind. */
export function DeviceSheet({ device, kind }: { device?: DeviceType; kind: DeviceKind }): ReactElement {
  // As the log was when it opened, so that a new device does not meet its own name while the sheet slides away.
  const [{ deviceTypes, placements }] = useState(() => session.store.getState().logbook);
  const sheets = useSheets();
  const showToast = useShowToast();
  const saveOnce = useSaveOnce();
  const [initial] = useState(() => (device ? deviceDraftOf(device) : startingDraft(kind, deviceTypes)));
  const [draft, setDraft] = useState(initial);
  const [correctEarlier, setCorrectEarlier] = useState(false);
  const [tried, setTried] = useState(false);

  const others = deviceTypes.filter(({ id }) => id !== device?.id);
  const latest = device && latestOfType(placements, device.id);
  const timesUsed = placements.filter(({ deviceTypeId }) => deviceTypeId === device?.id).length;
  const details = detailsOf(draft);

  async function finish(write: () => Promise<Undo>, message: string): Promise<void> {
    if (await saveOnce(write, { message, undoable: device !== undefined })) sheets.close();
  }

  /** Archiving and bringing back keep what has been typed, as saving does. */
  function save(archived?: boolean): void {
    setTried(true);
    if (firstError(deviceErrors(details, others))) return showToast(fieldsToast());
    if (!device) return void finish(() => actions.addDevice(details), `${details.name} saved`);

    const changed = Object.entries({ ...details, archived: archived ?? device.archived }).filter(
      ([key, value]) => value !== device[key as keyof DeviceType],
    );
    const edit = { id: device.id, patch: Object.fromEntries(changed), correctEarlier };
    if (archived && latest?.removedAt === null)
      return sheets.push(<RemovalSheet archiving={edit} placement={latest} />);
    finish(
      () => actions.editDevice(edit),
      `${details.name} ${archived === undefined ? 'saved' : archived ? 'archived' : 'is back'}`,
    );
  }

  const remove = ({ id, name }: DeviceType): void =>
    latest ? save(true) : void finish(() => actions.deleteOrArchiveDevice(id), `${name} deleted`);

  return (
    <Sheet
      title={device ? 'Edit device' : 'Add a device'}
      subtitle={latest && 'It has placements, so deleting it only archives it.'}
      holdsInput={() => draft !== initial || correctEarlier}
      footer={<SheetButtons label="Save" onPress={save} testID="save-device" />}
    >
      <DeviceFields draft={draft} others={others} isNew={!device} showErrors={tried} onChange={setDraft}>
        {latest && draft.kind !== device.kind && (
          <Notice
            title={`This also changes ${counted(timesUsed, 'past placement')}`}
            detail={`Every report will count them as ${KIND_NOUNS[draft.kind]}s. For a different device, add one instead.`}
            testID="kind-change"
          />
        )}
      </DeviceFields>
      {latest && (
        <Toggle
          label="Also correct earlier placements"
          hint="They are otherwise judged by the wear and rest that they had."
          on={correctEarlier}
          onChange={setCorrectEarlier}
        />
      )}
      {draft.kind === 'infusion' && devicesInUse(others).some(({ kind }) => kind === 'sensor') && (
        <SameSideToggle
          on={draft.sameSideAsSensor}
          onChange={(sameSideAsSensor) => setDraft({ ...draft, sameSideAsSensor })}
        />
      )}
      {device && (
        <ButtonRow>
          <Button
            compact
            look="outlined"
            label={device.archived ? 'Bring back' : 'Archive'}
            style={grow.minor}
            onPress={() => save(!device.archived)}
          />
          {!(latest && device.archived) && (
            <Button compact look="wary" label="Delete" style={grow.minor} onPress={() => remove(device)} />
          )}
        </ButtonRow>
      )}
    </Sheet>
  );
}
