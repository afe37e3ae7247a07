import type { Logbook } from '@/lib/rules/logbook/collections';
import { devicesInUse } from '@/lib/rules/logbook/devices';
import { dueAt, openOfType, withPlacements } from '@/lib/rules/logbook/placements';
import type { DeviceType, Placement, SharedPlan } from '@/lib/rules/logbook/records';
import { type Place, ZONES } from '@/lib/rules/logbook/zones';
import { availabilityAt, type ZoneAvailability } from '@/lib/rules/skin/availability';
import { markEnd } from '@/lib/rules/skin/marks';
import type { Calendar, DayRange } from '@/lib/rules/time/calendar';
import { DAY, type Iso, NO_END, type Now, toIso } from '@/lib/rules/time/instants';

import { wasReplaced } from './likelyDevice';
import { isRested, placeOf, recommend } from './recommendation';
import { RECENT_SPAN, zoneStates } from './status';

/** A device, and its placement that is on. */
export interface Worn {
  device: DeviceType;
  placement: Placement;
}

interface Change {
  device: DeviceType;
  at: number;
  /** The device's last, which falls after the range and is there in case one comes off early. */
  spare: boolean;
}

export interface Step extends Change {
  /** From 1. */
  number: number;
  /** Absent if no zone will be available. */
  place?: Place;
  rested: boolean;
}

/** The next sites of every device that is on. */
export interface Forecast {
  now: Now;
  /** The dates that it covers, to the end of the last. */
  range: DayRange;
  worn: Worn[];
  /** The devices that are not on, but for those that another has replaced. */
  leftOut: DeviceType[];
  steps: Step[];
  /** As they stand now. */
  zones: ZoneAvailability[];
}

function changesOf({ device, placement }: Worn, now: Now, end: number): Change[] {
  const changes: Change[] = [];
  for (let at = Math.max(dueAt(placement), now); !changes.at(-1)?.spare; at += device.wearDays * DAY)
    changes.push({ device, at, spare: at >= end });
  return changes;
}

/** The log without what can no longer sway the card, so that each step is as quick in the tenth year as in the first. */
function whatStillCounts(logbook: Logbook, now: Now): Logbook {
  const [at, recentFrom] = [toIso(now), toIso(now - RECENT_SPAN)];
  const lastEnds = Object.fromEntries(ZONES.map(({ id }): [string, Record<string, Iso>] => [id, {}]));
  const placements = logbook.placements.toReversed().filter(({ zoneId, spot, placedAt, removedAt }) => {
    const ends = lastEnds[zoneId];
    if (removedAt === null) return true;
    if (removedAt <= (ends[spot ?? ''] ?? '')) return placedAt >= recentFrom;
    ends[spot ?? ''] = removedAt;
    return true;
  });
  return {
    ...logbook,
    placements: placements.reverse(),
    zoneSettings: logbook.zoneSettings.filter(
      ({ enabled, zoneId }) => enabled || placements.some((placement) => placement.zoneId === zoneId),
    ),
    skinMarks: logbook.skinMarks.filter((mark) => markEnd(mark) > at),
    pauses: logbook.pauses.filter(({ until }) => (until ?? NO_END) > at),
  };
}

/** Each change goes where the card would send it at its time, with the earlier ones in the log. */
export function forecastOf(logbook: Logbook, days: number, now: Now, calendar: Calendar): Forecast {
  const range = { from: calendar.dayOf(now), to: calendar.dayOf(now) + days };
  const log = whatStillCounts(logbook, now);
  const worn: Worn[] = [];
  const leftOut: DeviceType[] = [];
  for (const device of devicesInUse(log.deviceTypes)) {
    const placement = openOfType(logbook.placements, device.id);
    if (placement) worn.push({ device, placement });
    else if (!wasReplaced(logbook, device)) leftOut.push(device);
  }

  // A set that keeps to the sensor's side must know where the new sensor is.
  const isSet = ({ device }: Change): number => Number(device.kind !== 'sensor');
  const steps = worn
    .flatMap((each) => changesOf(each, now, calendar.startOf(range.to + 1)))
    .sort((a, b) => a.at - b.at || isSet(a) - isSet(b))
    .map((change, index): Step => {
      const { device, at } = change;
      const card = recommend(zoneStates(log, device, at), log, device, at);
      const place = placeOf(card);
      const time = toIso(at);
      const old = openOfType(log.placements, device.id);
      const first = worn.find((each) => each.device === device)!.placement;
      log.placements = withPlacements(log.placements, [
        ...(old ? [{ ...old, removedAt: time }] : []),
        ...(place ? [{ ...first, ...place, id: `step ${index}`, placedAt: time, createdAt: time }] : []),
      ]);
      return { ...change, number: index + 1, place, rested: isRested(card) };
    });
  return { now, range, worn, leftOut, steps, zones: availabilityAt(logbook, now) };
}

/** What is kept of a plan that was handed over, for catching up afterwards. */
export function asShared({ now, steps }: Forecast): SharedPlan {
  return {
    sharedAt: toIso(now),
    steps: steps.flatMap(({ device, at, place }) =>
      place ? { deviceTypeId: device.id, at: toIso(at), ...place } : [],
    ),
  };
}
