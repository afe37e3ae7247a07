import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/components/ui/Toast';
import { dayText } from '@/lib/format/dates';
import { counted } from '@/lib/format/words';
import type { Calendar } from '@/lib/rules/calendar';
import type { Logbook } from '@/lib/rules/logbook';
import { reasonFor } from '@/lib/rules/refusal';
import { pickBackup } from '@/lib/state/dataFiles';
import { actions, session } from '@/lib/state/store';

function describe({ placements, deviceTypes }: Logbook, calendar: Calendar): string {
  const latest = placements.at(-1);
  const upTo = latest ? ` up to ${dayText(calendar.dayOf(Date.parse(latest.placedAt)))}` : '';
  return `${counted(placements.length, 'placement')}${upTo}, and ${counted(deviceTypes.length, 'device type')}`;
}

export function RestoreButton(): ReactElement {
  const sheets = useSheets();
  const showToast = useShowToast();
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  async function attempt(work: () => Promise<void>, otherFailure: string): Promise<void> {
    setBusy(true);
    setRefusal(undefined);
    await work().catch((error) => setRefusal(reasonFor(error, otherFailure)));
    setBusy(false);
  }

  const restore = (backup: Logbook): Promise<void> =>
    attempt(async () => {
      sheets.close();
      await actions.restore(backup);
      showToast({ message: `Restored ${counted(backup.placements.length, 'placement')}` });
    }, "Couldn't save, try again.");

  async function pick(): Promise<void> {
    const backup = await pickBackup();
    if (!backup) return;
    const { phase, logbook, locale } = session.store.getState();
    if (phase === 'ready' && logbook.deviceTypes.length === 0) return restore(backup);
    const current = phase === 'ready' ? describe(logbook, locale.calendar) : "data that can't be read";
    sheets.open(
      <Sheet
        title="Replace the log?"
        footer={
          <SheetButtons
            label="Replace"
            look="destructive"
            onPress={() => restore(backup)}
            testID="backup-confirm"
          />
        }
      >
        <Text>{`The backup holds ${describe(backup, locale.calendar)}.`}</Text>
        <Text>{`It replaces all that is here now: ${current}, with the settings. This can't be undone.`}</Text>
      </Sheet>,
    );
  }

  return (
    <>
      <Button
        look="outlined"
        icon="folder-open-outline"
        label="Restore from backup"
        busy={busy}
        onPress={() => attempt(pick, "The file couldn't be opened.")}
        testID="backup-restore"
      />
      {refusal !== undefined && (
        <Notice tone="error" title="Nothing was changed" detail={refusal} testID="backup-error" />
      )}
    </>
  );
}
