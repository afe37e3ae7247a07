import type { Outcome } from '@/lib/rules/entry/saving';
import { deviceById } from '@/lib/rules/logbook/devices';
import { endOf } from '@/lib/rules/logbook/placements';
import type { Placement, SkinMark } from '@/lib/rules/logbook/records';
import { touchesSpot } from '@/lib/rules/logbook/zones';
import { allows, settingOf } from '@/lib/rules/logbook/zoneSettings';

import { stateOfZone, type ZoneState, zoneStates } from './status';

/** Why a site was not free for an entry. */
export type Concern =
  | { kind: 'off' }
  | { kind: 'marked'; marks: SkinMark[] }
  | { kind: 'occupied'; occupant: Placement }
  | { kind: 'resting'; readyAt: number; bySpot: boolean };

/** The entry's zone as it stood at the entry's start, without the entry, and by the entry's own rest length. */
export function siteBefore({ logbook, saved, handover }: Outcome): ZoneState {
  const { id, zoneId, placedAt, restDays } = saved;
  // The device that the entry replaces is still on at that instant.
  const wasOn = (other: Placement): boolean =>
    endOf(other) > placedAt || (other.id === handover?.after.id && other.removedAt === placedAt);
  const then = {
    deviceTypes: logbook.deviceTypes,
    zoneSettings: logbook.zoneSettings.map((setting) => ({ ...setting, restDaysOverride: restDays })),
    placements: logbook.placements
      .filter((other) => other.zoneId === zoneId && other.id !== id && other.placedAt <= placedAt)
      .map((other) => (wasOn(other) ? { ...other, removedAt: null } : other)),
    skinMarks: logbook.skinMarks.filter(({ placementId }) => placementId !== id),
  };
  const device = deviceById(logbook.deviceTypes, saved.deviceTypeId);
  return stateOfZone(zoneStates(then, device, Date.parse(placedAt)), zoneId);
}

export function concernWith({ logbook, saved }: Outcome, site: ZoneState): Concern | undefined {
  const { kind } = deviceById(logbook.deviceTypes, saved.deviceTypeId);
  if (!allows(settingOf(logbook.zoneSettings, saved.zoneId), kind)) return { kind: 'off' };

  const spot = site.spots.find(({ id }) => id === saved.spot);
  const marks = site.closedByMarks ? site.marks : (spot?.marks ?? []);
  if (marks.length > 0) return { kind: 'marked', marks };

  const isInTheWay = (other: Placement): boolean =>
    other.deviceTypeId !== saved.deviceTypeId || !spot || touchesSpot(other, spot.id);
  const cameDuring = (other: Placement): boolean =>
    other.zoneId === saved.zoneId && other.placedAt > saved.placedAt && other.placedAt < endOf(saved);
  const occupant = site.occupants.find(isInTheWay) ?? logbook.placements.findLast(cameDuring);
  if (occupant) return { kind: 'occupied', occupant };

  const { status, readyAt } = spot ?? site;
  return status === 'resting' ? { kind: 'resting', readyAt, bySpot: spot !== undefined } : undefined;
}
