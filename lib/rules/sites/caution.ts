import type { Logbook } from '@/lib/rules/logbook/collections';
import { deviceById } from '@/lib/rules/logbook/devices';
import { placementsInDoubt } from '@/lib/rules/logbook/doubt';
import { firstStartingFrom } from '@/lib/rules/logbook/placements';
import type { DeviceKind, DeviceType } from '@/lib/rules/logbook/records';
import { type Place, touchesSpot } from '@/lib/rules/logbook/zones';
import { lumpsLeftOpen } from '@/lib/rules/skin/lumps';
import { groupMarks, type MarkGroup } from '@/lib/rules/skin/markGroups';
import { DAY, type Now, toIso } from '@/lib/rules/time/instants';

import { presumedChanges } from './presumedChanges';

/** Something to know about a place. It changes no ranking. */
export type Caution =
  | { kind: 'planned'; device: DeviceType; at: number }
  | { kind: 'lump'; group: MarkGroup }
  | { kind: 'problems'; withProblem: number; placements: number };

const PROBLEM_MEMORY = 180 * DAY;
const LATEST_PLACEMENTS = 3;

/** The shared plan put a change in this zone, and that change may have been made and not logged. */
function plannedUses(logbook: Logbook, zoneId: string, now: Now): Caution[] {
  return placementsInDoubt(logbook, now).flatMap((doubtful) => {
    const change = presumedChanges(logbook, doubtful, now).findLast(
      ({ planned }) => planned?.zoneId === zoneId,
    );
    const device = deviceById(logbook.deviceTypes, doubtful.deviceTypeId);
    return change ? { kind: 'planned', device, at: change.at } : [];
  });
}

function uncheckedLump({ skinMarks }: Logbook, { zoneId, spot }: Place, now: Now): Caution | undefined {
  const here = skinMarks.filter(
    (mark) => mark.zoneId === zoneId && (spot === null || touchesSpot(mark, spot)),
  );
  const group = lumpsLeftOpen(groupMarks(here), now).at(-1);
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

export function cautionsAbout(logbook: Logbook, device: DeviceType, place: Place, now: Now): Caution[] {
  return [
    ...plannedUses(logbook, place.zoneId, now),
    uncheckedLump(logbook, place, now),
    repeatedProblems(logbook, device.kind, place.zoneId, now),
  ].filter((caution) => caution !== undefined);
}
