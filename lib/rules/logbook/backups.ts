import { type Clock, DAY, type Iso, type Now, toIso } from '@/lib/rules/time/instants';

import type { Logbook } from './collections';
import { devicesInUse } from './devices';
import { isDueSoon, openOfType } from './placements';
import type { Placement, Prefs } from './records';

const PLACEMENTS_WORTH_SAVING = 30;
const LONGEST_UNSAVED = 45 * DAY;
const PUT_OFF_FOR = 30 * DAY;

export interface Backup {
  logbook: Logbook;
  /** A file that was made by hand may not say. */
  exportedAt?: Iso;
}

export function backedUp(logbook: Logbook, at: Iso): Logbook {
  return { ...logbook, prefs: { ...logbook.prefs, lastExportAt: at, lastExportSaved: true } };
}

/** The log that restoring would put in place of `here`. The file counts as a backup of the day when it was written. */
export function restoredLog({ logbook, exportedAt }: Backup, here: Logbook, clock: Clock): Logbook {
  // The point of view belongs to whoever holds this phone.
  const { orientation } = (here.deviceTypes.length > 0 ? here : logbook).prefs;
  const restored = { ...logbook, prefs: { ...logbook.prefs, orientation } };
  return exportedAt ? backedUp(restored, toIso(Math.min(Date.parse(exportedAt), clock))) : restored;
}

/** `deliverySaves` is for where every export has ended in a saved file, asked about or not. */
export function lastBackupAt(prefs: Prefs, deliverySaves: boolean): Iso | undefined {
  return deliverySaves || prefs.lastExportSaved ? prefs.lastExportAt : undefined;
}

function backupIsDue(
  { placements, skinMarks, pauses }: Logbook,
  lastBackup: Iso | undefined,
  now: Now,
): boolean {
  // The newest are last, so a long log that is worth saving is not read through.
  let added = 0;
  const isEnough = ({ createdAt }: Placement): boolean =>
    createdAt > (lastBackup ?? '') && (added += 1) >= PLACEMENTS_WORTH_SAVING;
  if (placements.findLast(isEnough)) return true;

  const since = lastBackup ?? placements.map(({ createdAt }) => createdAt).sort()[0];
  if (!since || now < Date.parse(since) + LONGEST_UNSAVED) return false;
  return [placements, skinMarks, pauses].some((list) => list.findLast(({ updatedAt }) => updatedAt > since));
}

/** Never while a change is near or overdue, so that the offer is not in its way. */
export function offersBackup(logbook: Logbook, lastBackup: Iso | undefined, now: Now): boolean {
  const { deviceTypes, placements, prefs } = logbook;
  if (prefs.backupPutOffAt && now < Date.parse(prefs.backupPutOffAt) + PUT_OFF_FOR) return false;
  const changeIsNear = devicesInUse(deviceTypes).some(({ id }) => {
    const open = openOfType(placements, id);
    return open && isDueSoon(open, now);
  });
  return !changeIsNear && backupIsDue(logbook, lastBackup, now);
}
