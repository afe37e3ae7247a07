import { Platform } from 'react-native';

import type { Delivery } from '@/lib/platform/delivery';
import { clearExports, prepareFile } from '@/lib/platform/exportFiles';
import { withPickedFile } from '@/lib/platform/pickFile';
import { dataFileName } from '@/lib/report/fileNames';
import { backedUp, restoredLog } from '@/lib/rules/logbook/backups';
import type { Logbook } from '@/lib/rules/logbook/collections';
import { type Clock, toIso } from '@/lib/rules/time/instants';
import { openBackup, writeBackup } from '@/lib/storage/backup';
import { salvage, type Salvage } from '@/lib/storage/salvage';

import { todayOf } from './snapshot';
import { session } from './store';

function prepareJson(kind: 'backup' | 'raw-data', content: string): Promise<Delivery> {
  const name = dataFileName(kind, todayOf(session.store.getState()));
  return prepareFile({ name, content, mimeType: 'application/json', encoding: 'utf8' });
}

/** A download is saved. A phone's share sheet closes alike whether or not its file was. */
export const DELIVERY_SAVES = Platform.OS === 'web';

/** The file counts itself as a backup, since it can only be restored if it was saved. */
export function prepareBackupFile(clock: Clock): Promise<Delivery> {
  return prepareJson('backup', writeBackup(backedUp(session.store.getState().logbook, toIso(clock)), clock));
}

export async function prepareRawDataFile(): Promise<Delivery> {
  return prepareJson('raw-data', JSON.stringify(await session.readRaw(), null, 2));
}

/** The log that the picked file would put in place of this one. */
export async function pickBackup(): Promise<Logbook | null> {
  const backup = await withPickedFile(openBackup);
  return backup && restoredLog(backup, session.store.getState().logbook, session.clock());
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
