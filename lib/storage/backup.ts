import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import * as v from 'valibot';

import type { Backup } from '@/lib/rules/logbook/backups';
import {
  COLLECTIONS,
  limitPassed,
  limitText,
  LIST_NAMES,
  type Logbook,
} from '@/lib/rules/logbook/collections';
import { instant } from '@/lib/rules/logbook/fields';
import { withoutOldQuestion } from '@/lib/rules/logbook/question';
import { ZONES } from '@/lib/rules/logbook/zones';
import { Refusal } from '@/lib/rules/refusal';
import { type Clock, toIso } from '@/lib/rules/time/instants';

import { FORMAT_VERSION } from './format';
import { BETWEEN_RECORDS } from './pages';
import { assembleLogbook, parseRecords } from './parseLogbook';

export interface BackupFile {
  /** iOS may not know it. */
  size: number | null;
  bytes(): Promise<Uint8Array>;
}

const FORMAT = 'site-rotation-backup';

/** It holds a log that is full in every list, with every note at its longest. */
const MAX_MEGABYTES = 80;
export const MAX_BACKUP_BYTES = MAX_MEGABYTES * 2 ** 20;

/** Brackets and commas: nearly twice those of the largest backup. Parsing far more would run out of memory. */
const MAX_VALUES = 1_000_000;

/** With one record on each line. */
export function writeBackup(logbook: Logbook, clock: Clock): string {
  const backup = {
    format: FORMAT,
    version: FORMAT_VERSION,
    exportedAt: toIso(clock),
    ...logbook,
    prefs: withoutOldQuestion(logbook.prefs, clock),
    zones: ZONES,
  };
  return JSON.stringify(backup).replace(BETWEEN_RECORDS, ',\n');
}

function refuseTooLarge(size: number | null): void {
  if ((size ?? 0) > MAX_BACKUP_BYTES)
    throw new Refusal(`The file is larger than the limit of ${MAX_MEGABYTES} MB.`);
}

function decode(bytes: Uint8Array): string {
  refuseTooLarge(bytes.length);
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(
      'This is not a Site Rotation backup, or it was cut off or saved in an encoding other than UTF-8.',
    );
  }
}

function refuseTooManyValues(text: string): void {
  // Plain strings are skipped whole. The rest go an escape at a time, since a repeated group can overflow the stack.
  const outside = /"[^"\\]*"|["[{,]/g;
  const inside = /\\.|"/g;
  let values = 0;
  for (let token = outside.exec(text); token; token = outside.exec(text)) {
    if (token[0] === '"') {
      inside.lastIndex = outside.lastIndex;
      while (inside.exec(text)?.[0].length === 2);
      outside.lastIndex = inside.lastIndex || text.length;
    }
    if (token[0][0] !== '"' && (values += 1) > MAX_VALUES) {
      throw new Refusal(`The file holds far more records than the limit of ${limitText('placements')}.`);
    }
  }
}

function parseJson(text: string): Record<string, unknown> {
  if (text.trim() === '') throw new Refusal('The file is empty.');
  refuseTooManyValues(text);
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

function refusePast(limit: string | undefined): void {
  if (limit) throw new Refusal(`The backup holds more than the limit of ${limit}.`);
}

/** Checks the whole file, and gives what it holds or a `Refusal` that names the cause. */
export async function openBackup(file: BackupFile): Promise<Backup> {
  refuseTooLarge(file.size);
  const backup = parseJson(decode(await file.bytes()));
  const { format, version } = backup;

  if (format !== FORMAT) throw new Refusal('This is not a Site Rotation backup.');
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    throw new Refusal(`The backup's version must be a whole number from 1 to ${FORMAT_VERSION}.`);
  }
  if (version > FORMAT_VERSION) {
    throw new Refusal('This backup was made by a newer version of the app. Update the app, then restore it.');
  }
  // Before the records are read, which for far too many would take long.
  const overfull = LIST_NAMES.find(
    (name) => Array.isArray(backup[name]) && backup[name].length > COLLECTIONS[name].limit,
  );
  refusePast(overfull && limitText(overfull));

  const logbook = assembleLogbook(parseRecords(backup), version);
  refusePast(limitPassed(logbook));
  if ([logbook.deviceTypes, logbook.skinMarks, logbook.pauses].every(({ length }) => length === 0))
    throw new Refusal('The backup holds no device type and no placement.');
  const exportedAt = v.safeParse(instant, backup.exportedAt);
  return { logbook, exportedAt: exportedAt.success ? exportedAt.output : undefined };
}
