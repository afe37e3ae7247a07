import type { Delivery } from '@/lib/platform/delivery';
import { clearExports, prepareFile } from '@/lib/platform/exportFiles';
import { withPickedFile } from '@/lib/platform/pickFile';
import { dataFileName } from '@/lib/report/fileNames';
import type { Logbook } from '@/lib/rules/logbook/collections';
import { toIso } from '@/lib/rules/time/instants';
import { readBackup, writeBackup } from '@/lib/storage/backup';
import { salvage, type Salvage } from '@/lib/storage/salvage';

import { todayOf } from './snapshot';
import { actions, session } from './store';

function prepareJson(kind: 'backup' | 'raw-data', content: string): Promise<Delivery> {
  const name = dataFileName(kind, todayOf(session.store.getState()));
  return prepareFile({ name, content, mimeType: 'application/json', encoding: 'utf8' });
}

export async function prepareBackupFile(): Promise<Delivery> {
  const { logbook } = session.store.getState();
  const now = session.clock();
  const exported = { lastExportAt: toIso(now) };
  const deliver = await prepareJson(
    'backup',
    writeBackup({ ...logbook, prefs: { ...logbook.prefs, ...exported } }, now),
  );
  return async () => {
    await deliver();
    // The export has worked even if storage is too full to remember it.
    await actions.updatePrefs(exported).catch(() => {});
  };
}

export async function prepareRawDataFile(): Promise<Delivery> {
  return prepareJson('raw-data', JSON.stringify(await session.readRaw(), null, 2));
}

export function pickBackup(): Promise<Logbook | null> {
  return withPickedFile(readBackup);
}

export async function readSalvage(): Promise<Salvage> {
  const raw = Object.entries(await session.readRaw());
  return salvage(new Map(raw.map(([key, value]) => [key, value ?? ''])));
}

/** The files go first: if they cannot, the user is told that the erase failed, and the log is still there. */
export async function eraseEverything(): Promise<void> {
  clearExports();
  await session.replace(null);
}
