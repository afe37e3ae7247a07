import type { Logbook, Records } from '@/lib/rules/logbook/collections';
import { deviceById } from '@/lib/rules/logbook/devices';
import type { DeviceType, Placement, SkinMark } from '@/lib/rules/logbook/records';
import { type Place, touchesSpot, ZONES } from '@/lib/rules/logbook/zones';
import { restDaysFor } from '@/lib/rules/logbook/zoneSettings';
import { compareText } from '@/lib/rules/order';
import {
  availabilityAt,
  type Bar,
  barTo,
  ofZone,
  type ZoneAvailability,
} from '@/lib/rules/skin/availability';
import { DAY, type Iso, type Now, toIso } from '@/lib/rules/time/instants';

import { lastEndOn, noteEnd, restedAt, restsFrom, type ZoneEnds } from './rest';

export type ZoneStatus = 'active' | 'resting' | 'ready' | 'disabled';

/** How a patch of skin stands: a zone, or a spot. A spot is disabled only by a mark. */
export interface SkinState {
  status: ZoneStatus;
  /** The open placements here, of any device type. */
  occupants: Placement[];
  /** Those in force. */
  marks: SkinMark[];
  /** -Infinity where nothing has come off, which has rested for ever. */
  lastEnd: number;
  readyAt: number;
}

export interface SpotState extends SkinState {
  id: string;
}

/** What has been on a zone. */
export interface ZoneUse {
  ends: ZoneEnds;
  occupants: Placement[];
  latest?: Placement;
  /** Placements made here in the last 90 × 24 hours. */
  recentCount: number;
}

export interface ZoneState extends SkinState, ZoneAvailability, Omit<ZoneUse, 'ends'> {
  /** Why it is disabled. */
  bar?: Bar;
  restDays: number;
  spots: SpotState[];
  suggestedSpot?: SpotState;
}

export const RECENT_SPAN = 90 * DAY;

export const unusedZone = (): ZoneUse => ({ ends: { bySpot: {} }, occupants: [], recentCount: 0 });

function usesByZone(placements: Placement[], at: Now): Record<string, ZoneUse> {
  const uses: Record<string, ZoneUse> = {};
  for (const { id } of ZONES) uses[id] = unusedZone();
  const recentFrom = toIso(at - RECENT_SPAN);
  // Newest first, so that few ends are the latest so far.
  for (let index = placements.length - 1; index >= 0; index -= 1) {
    const placement = placements[index];
    const use = uses[placement.zoneId];
    use.latest ??= placement;
    if (placement.placedAt >= recentFrom) use.recentCount += 1;
    if (placement.removedAt === null) use.occupants.unshift(placement);
    else noteEnd(use.ends, placement, placement.removedAt);
  }
  return uses;
}

export function zoneState(
  availability: ZoneAvailability,
  { ends, occupants, latest, recentCount }: ZoneUse,
  { kind, restDays }: Pick<DeviceType, 'kind' | 'restDays'>,
  at: Now,
): ZoneState {
  const { zone, marks } = availability;
  const bar = barTo(availability, kind);

  function skinState(spot: string | null): SkinState {
    const on = <T extends Place>(things: T[]): T[] =>
      spot === null || things.length === 0 ? things : things.filter((thing) => touchesSpot(thing, spot));
    const end = lastEndOn(ends, spot);
    const skin = {
      occupants: on(occupants),
      marks: on(marks),
      lastEnd: restsFrom(end),
      readyAt: restedAt(end, restDays),
    };
    const isBarred = spot === null ? bar !== undefined : skin.marks.length > 0;
    const freeStatus = at < skin.readyAt ? 'resting' : 'ready';
    return { status: isBarred ? 'disabled' : skin.occupants.length > 0 ? 'active' : freeStatus, ...skin };
  }

  const spots = zone.spots.map(({ id }) => ({ id, ...skinState(id) }));
  const ownEnd = ({ id }: SpotState): Iso => ends.bySpot[id]?.at ?? '';
  const [suggestedSpot] = spots
    .filter((spot) => spot.marks.length + spot.occupants.length === 0)
    .sort((a, b) => compareText(ownEnd(a), ownEnd(b)));
  return { ...availability, ...skinState(null), bar, restDays, latest, recentCount, spots, suggestedSpot };
}

/**
 * Every zone's state for one device type at the instant `at`. Tissue rests alike from any device, so all
 * placements count.
 */
export function zoneStates(logbook: Records, device: DeviceType, at: Now): ZoneState[] {
  const uses = usesByZone(logbook.placements, at);
  return availabilityAt(logbook, at).map((each) =>
    zoneState(each, uses[each.zone.id], { kind: device.kind, restDays: restDaysFor(each, device) }, at),
  );
}

/** With Track spots on, a zone comes with its suggested spot. */
export function withSuggestedSpot(
  { zoneId, spot }: Place,
  logbook: Logbook,
  deviceTypeId: string,
  now: Now,
): Place {
  if (spot !== null || !logbook.prefs.trackSpots) return { zoneId, spot };
  const states = zoneStates(logbook, deviceById(logbook.deviceTypes, deviceTypeId), now);
  return { zoneId, spot: ofZone(states, zoneId).suggestedSpot?.id ?? null };
}
