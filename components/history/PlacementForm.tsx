import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { DeviceOptions } from '@/components/log/DeviceOptions';
import { NoteField } from '@/components/log/NoteField';
import { ExactTimeField } from '@/components/log/TimeField';
import { trimOffer } from '@/components/log/trimOffer';
import { zoneChoice } from '@/components/log/zoneChoice';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { inputBox, Labelled } from '@/components/ui/Labelled';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useSheets } from '@/components/ui/SheetHost';
import { CHECK_FIELDS, useShowToast } from '@/components/ui/Toast';
import { Toggle } from '@/components/ui/Toggle';
import { useSaveOnce } from '@/components/ui/useSave';
import { explainTrim } from '@/lib/format/entryText';
import { deviceById } from '@/lib/rules/devices';
import { firstError } from '@/lib/rules/fields';
import type { Placement } from '@/lib/rules/logbook';
import {
  type Entry,
  entryErrors,
  entryOf,
  findClashes,
  likelyRemoval,
  needsTrimConsent,
} from '@/lib/rules/logging';
import { ZONE_BY_ID } from '@/lib/rules/zones';
import type { Undo } from '@/lib/state/session';
import { actions, useApp } from '@/lib/state/store';

import { DeleteSheet } from './DeleteSheet';
import { useLeaveGuard } from './useLeaveGuard';

export function PlacementForm({ placement }: { placement: Placement }): ReactElement {
  const { logbook, now, locale } = useApp((state) => state);
  const sheets = useSheets();
  const showToast = useShowToast();
  const saveOnce = useSaveOnce();
  const stored = entryOf(placement);
  const [entry, setEntry] = useState(stored);
  const leave = useLeaveGuard(JSON.stringify(entry) !== JSON.stringify(stored), () =>
    router.dismissTo('/history'),
  );

  const update = (patch: Partial<Entry>): void => setEntry((before) => ({ ...before, ...patch }));
  const device = deviceById(logbook.deviceTypes, entry.deviceTypeId);
  const errors = entryErrors(entry, now);

  async function finish(write: () => Promise<Undo>, message: string): Promise<void> {
    if (!(await saveOnce(write, { message, undoable: true }))) return;
    sheets.close();
    leave();
  }

  function save(): void {
    if (firstError(errors)) return showToast(CHECK_FIELDS);
    const write = (mayTrim: boolean): void =>
      void finish(() => actions.saveEntry(entry, mayTrim), 'Placement saved');
    const clashes = findClashes(logbook.placements, entry);
    if (!needsTrimConsent(clashes, false)) return write(false);
    sheets.open(
      <Sheet {...trimOffer(explainTrim(clashes, entry, device, locale, now), () => write(true))} />,
    );
  }

  const askToDelete = (): void =>
    sheets.open(
      <DeleteSheet
        placement={placement}
        onDelete={(reopen) =>
          finish(() => actions.deletePlacement(placement.id, reopen), 'Placement deleted')
        }
      />,
    );

  const chooseZone = (): void =>
    sheets.open(
      <Sheet
        {...zoneChoice({ zoneId: entry.zoneId, onChoose: (zoneId) => update({ zoneId }) }, sheets.close)}
      />,
    );

  return (
    <Screen
      title="Placement"
      place="pushed"
      footer={
        <ButtonRow>
          <Button
            label="Delete"
            look="wary"
            style={grow.minor}
            onPress={askToDelete}
            testID="detail-delete"
          />
          <Button label="Save" style={grow.major} onPress={save} testID="detail-save" />
        </ButtonRow>
      }
    >
      <Card>
        <Labelled label="Zone">
          <LinkRow
            title={ZONE_BY_ID[entry.zoneId].label}
            onPress={chooseZone}
            style={inputBox}
            testID="detail-zone"
          />
        </Labelled>
        <DeviceOptions
          devices={logbook.deviceTypes.filter(
            ({ id, archived }) => !archived || id === placement.deviceTypeId,
          )}
          deviceTypeId={device.id}
          onChange={(deviceTypeId) => update({ deviceTypeId })}
        />
        <ExactTimeField
          label="Placed at"
          deviceTypeId={device.id}
          stored={stored.placedAt}
          value={entry.placedAt}
          error={errors.placedAt}
          onChange={(placedAt) => update({ placedAt })}
        />
        <Toggle
          label="Still on"
          on={entry.removedAt === null}
          onChange={(on) =>
            update({ removedAt: on ? null : (stored.removedAt ?? likelyRemoval(placement, device, now)) })
          }
        />
        {entry.removedAt !== null && (
          <ExactTimeField
            label="Removed at"
            deviceTypeId={device.id}
            stored={stored.removedAt}
            value={entry.removedAt}
            error={errors.removedAt}
            onChange={(removedAt) => update({ removedAt })}
          />
        )}
        <NoteField
          note={entry.note}
          error={errors.note}
          onChange={(note) => update({ note })}
          testID="detail-note"
        />
      </Card>
    </Screen>
  );
}
