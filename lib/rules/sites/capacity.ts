import type { DeviceDetails } from '@/lib/rules/logbook/devices';
import type { DeviceKind } from '@/lib/rules/logbook/records';
import { touchesSpot } from '@/lib/rules/logbook/zones';
import { restDaysFor } from '@/lib/rules/logbook/zoneSettings';
import { barTo, type ZoneAvailability } from '@/lib/rules/skin/availability';

export interface Capacity {
  /** About how many of the zones that allow the kind it takes to give every device its rest. */
  needed: number;
  /** The zones that allow the kind and are neither paused nor closed by marks. */
  available: number;
  /** Counting unmarked spots in place of zones. */
  spotsSuffice: boolean;
}

/** Whether the zones that are on can give one kind its rest, alone and beside the other kind. */
export function capacityFor(kind: DeviceKind, devices: DeviceDetails[], zones: ZoneAvailability[]): Capacity {
  const freeSpots = ({ zone, marks }: ZoneAvailability): number =>
    zone.spots.filter(({ id }) => !marks.some((mark) => touchesSpot(mark, id))).length;
  const otherKind = kind === 'sensor' ? 'infusion' : 'sensor';
  const [own, others] = ([kind, otherKind] as const).map((each) =>
    zones.filter((zone) => !barTo(zone, each)),
  );

  function count(placesIn: (zone: ZoneAvailability) => number): Pick<Capacity, 'needed' | 'available'> {
    const total = (zones: ZoneAvailability[], share: (zone: ZoneAvailability) => number = () => 1): number =>
      zones.reduce((sum, zone) => sum + placesIn(zone) * share(zone), 0);
    // Each device needs 1 + rest/wear places, averaged over zones whose rests differ by how often each can be used.
    const demand = (of: DeviceKind, zones: ZoneAvailability[]): number =>
      devices
        .filter((device) => device.kind === of && zones.length > 0)
        .map((device) =>
          total(zones, (zone) => device.wearDays / (device.wearDays + restDaysFor(zone, device))),
        )
        .reduce((sum, inUse) => sum + total(zones) / inUse, 0);
    // The other kind takes shared places only once its own are full, and no more than it may use.
    const othersAlone = total(others.filter((zone) => !own.includes(zone)));
    const spillover = Math.max(0, Math.min(demand(otherKind, others), total(others)) - othersAlone);
    return { needed: Math.max(0, Math.ceil(demand(kind, own) + spillover - 1e-9)), available: total(own) };
  }

  const bySpot = count(freeSpots);
  return { ...count(() => 1), spotsSuffice: bySpot.needed <= bySpot.available };
}

export function fallsShort({ needed, available, spotsSuffice }: Capacity, trackSpots: boolean): boolean {
  return needed > available && !(trackSpots && spotsSuffice);
}
