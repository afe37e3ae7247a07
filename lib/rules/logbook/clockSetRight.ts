import { type Clock, type Iso, toIso } from '@/lib/rules/time/instants';

import type { Logbook } from './collections';

/** What the app stamped while the clock was ahead has happened by now. The user's own entries are theirs to correct. */
export function withClockSetRight(logbook: Logbook, clock: Clock): Logbook {
  const at = toIso(clock);
  const byNow = (stamp: Iso): Iso => (stamp > at ? at : stamp);
  const { earlierZones, prefs } = logbook;
  const { lastExportAt, backupPutOffAt, reportQuestion, sharedPlan } = prefs;
  const ahead = earlierZones.findIndex(({ until }) => until >= at);
  return {
    ...logbook,
    earlierZones:
      ahead < 0 ? earlierZones : [...earlierZones.slice(0, ahead), { ...earlierZones[ahead], until: at }],
    prefs: {
      ...prefs,
      ...(lastExportAt && { lastExportAt: byNow(lastExportAt) }),
      ...(backupPutOffAt && { backupPutOffAt: byNow(backupPutOffAt) }),
      ...(reportQuestion && {
        reportQuestion: { ...reportQuestion, typedAt: byNow(reportQuestion.typedAt) },
      }),
      ...(sharedPlan && { sharedPlan: { ...sharedPlan, sharedAt: byNow(sharedPlan.sharedAt) } }),
    },
  };
}
