import type { Outcome } from '@/lib/rules/entry/saving';
import { deviceById } from '@/lib/rules/logbook/devices';
import { endOf } from '@/lib/rules/logbook/placements';
import type { Placement, SkinMark } from '@/lib/rules/logbook/records';
import { touchesSpot } from '@/lib/rules/logbook/zones';
import { availabilityAt, ofZone } from '@/lib/rules/skin/availability';
import type { Clock } from '@/lib/rules/time/instants';

import { noteEnd } from './rest';
import { unusedZone, type ZoneState, zoneState } from './status';

/** Why a site was not free for an entry. */
export type Concern =
  | { kind: 'barred' }
  | { kind: 'marked'; marks: SkinMark[] }
  | { kind: 'occupied'; occupant: Placement }
  | { kind: 'resting'; readyAt: number; bySpot: boolean };

/** The entry's zone as it stood at the entry's start, without the entry, and by the entry's own rest length. */
export function siteBefore({ logbook, saved, handover }: Outcome, clock: Clock): ZoneState {
  const { id, zoneId, placedAt, restDays } = saved;
  const use = unusedZone();
  for (const other of logbook.placements) {
    if (other.placedAt > placedAt) break;
    if (other.zoneId !== zoneId || other.id === id) continue;
    // The device that the entry replaces is still on at that instant.
    const isReplaced = other.id === handover?.after.id && other.removedAt === placedAt;
    if (endOf(other) > placedAt || isReplaced) use.occupants.push(other);
    else noteEnd(use.ends, other, other.removedAt!);
  }
  const start = Date.parse(placedAt);
  const skinMarks = logbook.skinMarks.filter(({ placementId }) => placementId !== id);
  const availability = ofZone(availabilityAt({ ...logbook, skinMarks }, start, clock), zoneId);
  const { kind } = deviceById(logbook.deviceTypes, saved.deviceTypeId);
  return zoneState(availability, use, { kind, restDays }, start);
}

export function concernWith({ logbook, saved, addsZone }: Outcome, site: ZoneState): Concern | undefined {
  if (site.bar === 'marked') return { kind: 'marked', marks: site.marks };
  if (site.pause || (site.bar && !addsZone)) return { kind: 'barred' };

  const spot = site.spots.find(({ id }) => id === saved.spot);
  if (spot && spot.marks.length > 0) return { kind: 'marked', marks: spot.marks };

  const isInTheWay = (other: Placement): boolean =>
    other.deviceTypeId !== saved.deviceTypeId || !spot || touchesSpot(other, spot.id);
  const cameDuring = (other: Placement): boolean =>
    other.zoneId === saved.zoneId && other.placedAt > saved.placedAt && other.placedAt < endOf(saved);
  const occupant = site.occupants.find(isInTheWay) ?? logbook.placements.findLast(cameDuring);
  if (occupant) return { kind: 'occupied', occupant };

  const { status, readyAt } = spot ?? site;
  return status === 'resting' ? { kind: 'resting', readyAt, bySpot: spot !== undefined } : undefined;
}
