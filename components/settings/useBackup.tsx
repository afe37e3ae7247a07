import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { Text } from '@/components/ui/Text';
import { useSaveOnce } from '@/components/ui/useSave';
import type { Delivery } from '@/lib/platform/delivery';
import { backedUp, lastBackupAt } from '@/lib/rules/logbook/backups';
import { type Iso, toIso } from '@/lib/rules/time/instants';
import { DELIVERY_SAVES, prepareBackupFile } from '@/lib/state/dataFiles';
import { actions, session, useApp } from '@/lib/state/store';
import { dayText } from '@/lib/wording/dates';

function SavedQuestion({ at }: { at: Iso }): ReactElement {
  const { back } = useSheets();
  const saveOnce = useSaveOnce();

  async function confirm(): Promise<void> {
    if (await saveOnce(() => actions.apply(backedUp, at), { message: 'Backed up' })) back();
  }

  return (
    <Sheet
      title="Did you save the backup?"
      footer={<SheetButtons label="Yes" cancelLabel="No" onPress={confirm} testID="backup-saved" />}
    >
      <Text>The app can&apos;t tell. Say yes if the file is now somewhere other than this phone.</Text>
    </Sheet>
  );
}

/** Gives the job that makes a backup, and that counts it once it is known to be saved. */
export function useBackup(): () => Promise<Delivery> {
  const { push } = useSheets();
  return async () => {
    const clock = session.clock();
    const deliver = await prepareBackupFile(clock);
    return async () => {
      await deliver();
      if (!DELIVERY_SAVES) return push(<SavedQuestion at={toIso(clock)} />);
      // The download has worked even if storage is too full to remember it.
      await actions.apply(backedUp, toIso(clock)).catch(() => {});
    };
  };
}

/** The date of the last export, and its instant if it counts as a backup. */
export function useLastExport(): { date?: string; backupAt?: Iso } {
  const prefs = useApp((state) => state.logbook.prefs);
  const date = useApp(
    ({ locale }) => prefs.lastExportAt && dayText(locale.calendar.dayOf(Date.parse(prefs.lastExportAt))),
  );
  return { date, backupAt: lastBackupAt(prefs, DELIVERY_SAVES) };
}
