import type { Logbook } from '@/lib/rules/logbook/collections';
import { deviceById } from '@/lib/rules/logbook/devices';
import { placementInDoubt } from '@/lib/rules/logbook/doubt';
import { firstStartingFrom } from '@/lib/rules/logbook/placements';
import type { DeviceKind, DeviceType } from '@/lib/rules/logbook/records';
import { type Place, touchesSpot } from '@/lib/rules/logbook/zones';
import { lumpsLeftOpen } from '@/lib/rules/skin/holdList';
import { groupMarks, type MarkGroup } from '@/lib/rules/skin/markGroups';
import { DAY, type Now, toIso } from '@/lib/rules/time/instants';

import { presumedChanges } from './presumedChanges';

/** Something to know about the place that the card names. It changes no ranking. */
export type Caution =
  | { kind: 'planned'; at: number }
  | { kind: 'lump'; group: MarkGroup }
  | { kind: 'problems'; withProblem: number; placements: number };

const LUMP_MEMORY = 365 * DAY;
const PROBLEM_MEMORY = 180 * DAY;
const LATEST_PLACEMENTS = 3;

/** The shared plan put a change in this zone, and that change may have been made and not logged. */
export function plannedUse(
  { placements, prefs }: Logbook,
  device: DeviceType,
  zoneId: string,
  now: Now,
): Caution | undefined {
  const doubtful = placementInDoubt(placements, device.id, now);
  const change =
    doubtful && presumedChanges(prefs, doubtful, now).findLast(({ planned }) => planned?.zoneId === zoneId);
  return change && { kind: 'planned', at: change.at };
}

function uncheckedLump({ skinMarks }: Logbook, { zoneId, spot }: Place, now: Now): Caution | undefined {
  const here = skinMarks.filter(
    (mark) => mark.zoneId === zoneId && (spot === null || touchesSpot(mark, spot)),
  );
  const group = lumpsLeftOpen(groupMarks(here), now).findLast(
    ({ until }) => until > toIso(now - LUMP_MEMORY),
  );
  return group && { kind: 'lump', group };
}

function repeatedProblems(
  { placements, deviceTypes }: Logbook,
  kind: DeviceKind,
  zoneId: string,
  now: Now,
): Caution | undefined {
  const latest = placements
    .slice(firstStartingFrom(placements, toIso(now - PROBLEM_MEMORY)))
    .filter(
      (placement) =>
        placement.zoneId === zoneId && deviceById(deviceTypes, placement.deviceTypeId).kind === kind,
    )
    .slice(-LATEST_PLACEMENTS);
  const withProblem = latest.filter(({ problems }) => problems.length > 0).length;
  return withProblem >= 2 ? { kind: 'problems', withProblem, placements: latest.length } : undefined;
}

export function cautionAbout(
  logbook: Logbook,
  device: DeviceType,
  place: Place,
  now: Now,
): Caution | undefined {
  return (
    plannedUse(logbook, device, place.zoneId, now) ??
    uncheckedLump(logbook, place, now) ??
    repeatedProblems(logbook, device.kind, place.zoneId, now)
  );
}
