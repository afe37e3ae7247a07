import type { Delivery } from '@/lib/platform/delivery';
import { clearExports, prepareFile } from '@/lib/platform/exportFiles';
import { withPickedFile } from '@/lib/platform/pickFile';
import { dataFileName } from '@/lib/report/fileNames';
import type { Logbook } from '@/lib/rules/logbook';
import { readBackup, writeBackup } from '@/lib/storage/backup';

import { todayOf } from './appState';
import { session } from './store';

function prepareJson(kind: 'backup' | 'raw-data', content: string): Promise<Delivery> {
  const name = dataFileName(kind, todayOf(session.store.getState()));
  return prepareFile({ name, content, mimeType: 'application/json', encoding: 'utf8' });
}

export function prepareBackupFile(): Promise<Delivery> {
  return prepareJson('backup', writeBackup(session.store.getState().logbook, session.clock()));
}

export async function prepareRawDataFile(): Promise<Delivery> {
  return prepareJson('raw-data', JSON.stringify(await session.readRaw(), null, 2));
}

export function pickBackup(): Promise<Logbook | null> {
  return withPickedFile(readBackup);
}

/** The files go first: if they cannot, the user is told that the erase failed, and the log is still there. */
export async function eraseEverything(): Promise<void> {
  clearExports();
  await session.replace(null);
}
