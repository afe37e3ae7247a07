import { DAY, HOUR, type Iso, type Now } from '@/lib/rules/time/instants';

import type { Logbook } from './collections';
import { devicesInUse } from './devices';
import { dueAt, openOfType } from './placements';
import type { Placement, Prefs } from './records';

const PLACEMENTS_WORTH_SAVING = 30;
const PUT_OFF_FOR = 30 * DAY;
const CHANGE_IS_NEAR = 12 * HOUR;

export function backedUp(logbook: Logbook, at: Iso): Logbook {
  return { ...logbook, prefs: { ...logbook.prefs, lastExportAt: at, lastExportSaved: true } };
}

/** `deliverySaves` is for where every export has ended in a saved file, asked about or not. */
export function lastBackupAt(prefs: Prefs, deliverySaves: boolean): Iso | undefined {
  return deliverySaves || prefs.lastExportSaved ? prefs.lastExportAt : undefined;
}

/** Never while a change is near or overdue, so that the offer is not in its way. */
export function offersBackup(logbook: Logbook, lastBackup: Iso | undefined, now: Now): boolean {
  const { deviceTypes, placements, prefs } = logbook;
  if (prefs.backupPutOffAt && now < Date.parse(prefs.backupPutOffAt) + PUT_OFF_FOR) return false;
  const changeIsNear = devicesInUse(deviceTypes).some(({ id }) => {
    const open = openOfType(placements, id);
    return open && dueAt(open) - now <= CHANGE_IS_NEAR;
  });
  // The newest are last, so a long log that is worth saving is not read through.
  let added = 0;
  const isEnough = ({ createdAt }: Placement): boolean =>
    createdAt > (lastBackup ?? '') && (added += 1) >= PLACEMENTS_WORTH_SAVING;
  return !changeIsNear && placements.findLast(isEnough) !== undefined;
}
