import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSheets } from '@/components/ui/SheetHost';
import { useShowToast } from '@/components/ui/Toast';
import type { Logbook } from '@/lib/rules/logbook/collections';
import { lossesByRestoring } from '@/lib/rules/logbook/losses';
import { reasonFor } from '@/lib/rules/refusal';
import { pickBackup } from '@/lib/state/dataFiles';
import { actions, session } from '@/lib/state/store';
import { shortDayWriter } from '@/lib/wording/dates';
import { lossLines } from '@/lib/wording/logbookText';
import { counted } from '@/lib/wording/words';

import { ReplaceSheet } from './ReplaceSheet';

const AS_BUTTON = { look: 'outlined', icon: 'folder-open-outline' } as const;
const AS_LINK = { look: 'plain', compact: true, style: { paddingHorizontal: 0 } } as const;

export function RestoreButton({ asLink }: { asLink?: boolean }): ReactElement {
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
      const { length } = backup.placements;
      showToast({ message: `Restored ${length > 0 ? counted(length, 'placement') : 'the backup'}` });
    }, "Couldn't save, try again.");

  async function pick(): Promise<void> {
    const backup = await pickBackup();
    if (!backup) return;
    const current = session.store.getState();
    const { phase, logbook, locale, now } = current;
    const losses = lossLines(lossesByRestoring(backup, logbook), shortDayWriter(locale, now));
    if (phase === 'ready' && logbook.deviceTypes.length + losses.length === 0) return restore(backup);
    sheets.open(
      <ReplaceSheet backup={backup} current={current} losses={losses} onReplace={() => restore(backup)} />,
    );
  }

  return (
    <>
      <Button
        {...(asLink ? AS_LINK : AS_BUTTON)}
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
