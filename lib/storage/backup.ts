import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { type Logbook, MAX_PLACEMENTS } from '@/lib/rules/logbook';
import { Refusal } from '@/lib/rules/refusal';
import { toIso } from '@/lib/rules/time';
import { ZONES } from '@/lib/rules/zones';

import { assembleLogbook, parseRecords } from './parseLogbook';

export interface BackupFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}

const FORMAT = 'site-rotation-backup';
const VERSION = 1;
export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

export function writeBackup(logbook: Logbook, now: number): string {
  const backup = { format: FORMAT, version: VERSION, exportedAt: toIso(now), ...logbook, zones: ZONES };
  return JSON.stringify(backup, null, 2);
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(
      'This is not a Site Rotation backup, or it was cut off or saved in an encoding other than UTF-8.',
    );
  }
}

function parseJson(text: string): Record<string, unknown> {
  if (text.trim() === '') throw new Refusal('The file is empty.');
  try {
    return Object(JSON.parse(text));
  } catch {
    throw new Refusal(
      text.trimStart().startsWith('{')
        ? 'The file is cut off or damaged: it is not valid JSON.'
        : 'This is not a Site Rotation backup: it is not JSON.',
    );
  }
}

/** Checks the whole file, and gives its logbook or a `Refusal` that names the cause. */
export async function readBackup(file: BackupFile): Promise<Logbook> {
  if (file.size > MAX_BACKUP_BYTES) throw new Refusal('The file is larger than the limit of 50 MB.');
  const backup = parseJson(decode(await file.bytes()));

  if (backup.format !== FORMAT) throw new Refusal('This is not a Site Rotation backup.');
  if (typeof backup.version === 'number' && backup.version > VERSION) {
    throw new Refusal('This backup was made by a newer version of the app. Update the app, then restore it.');
  }
  if (backup.version !== VERSION) throw new Refusal(`The backup's version must be the number ${VERSION}.`);
  if (Array.isArray(backup.placements) && backup.placements.length > MAX_PLACEMENTS) {
    throw new Refusal('The backup holds more than the limit of 20,000 placements.');
  }

  const logbook = assembleLogbook(parseRecords(backup));
  if (logbook.deviceTypes.length === 0)
    throw new Refusal('The backup holds no device type and no placement.');
  return logbook;
}
