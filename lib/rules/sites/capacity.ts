import type { Records } from '@/lib/rules/logbook/collections';
import { devicesInUse } from '@/lib/rules/logbook/devices';
import { openOfType } from '@/lib/rules/logbook/placements';
import type { DeviceKind, Lengths } from '@/lib/rules/logbook/records';
import { touchesSpot } from '@/lib/rules/logbook/zones';
import { restDaysFor } from '@/lib/rules/logbook/zoneSettings';
import { barTo, type ZoneAvailability } from '@/lib/rules/skin/availability';
import { sumOf } from '@/lib/rules/sumOf';

/** A device, as far as it calls for skin. */
export interface Demand extends Lengths {
  kind: DeviceKind;
  isOn?: boolean;
}

export interface PlaceCount {
  /** About how many places it takes to give every device its rest. */
  needed: number;
  /** The places that allow the kind and are neither paused nor marked. */
  available: number;
}

export type Capacity = Record<'zones' | 'spots', PlaceCount>;

/** Changes come a little early. */
const SHARE_WORN = 0.9;

export function demandsOf({ deviceTypes, placements }: Records): Demand[] {
  return devicesInUse(deviceTypes).map((device) => ({
    ...device,
    isOn: openOfType(placements, device.id) !== undefined,
  }));
}

const freeSpots = ({ zone, marks }: ZoneAvailability): number =>
  zone.spots.filter(({ id }) => !marks.some((mark) => touchesSpot(mark, id))).length;

/** Whether the zones that are on can give one kind its rest, beside the other kind. */
export function capacityFor(kind: DeviceKind, devices: Demand[], zones: ZoneAvailability[]): Capacity {
  const otherKind = kind === 'sensor' ? 'infusion' : 'sensor';
  const [own, others] = ([kind, otherKind] as const).map((each) =>
    zones.filter((zone) => !barTo(zone, each)),
  );

  function count(placesIn: (zone: ZoneAvailability) => number): PlaceCount {
    const total = (zones: ZoneAvailability[], share: (zone: ZoneAvailability) => number = () => 1): number =>
      sumOf(zones, (zone) => placesIn(zone) * share(zone));

    function need(of: DeviceKind, zones: ZoneAvailability[]): number {
      // 1 + rest/worn, averaged over zones whose rests differ by how often each can be used.
      const placesFor = (device: Demand): number =>
        total(zones) /
        total(zones, (zone) => 1 / (1 + restDaysFor(zone, device) / (SHARE_WORN * device.wearDays)));
      const ofKind = devices.filter((device) => device.kind === of && zones.length > 0);
      const ofThoseOn = sumOf(ofKind, (device) => (device.isOn ? placesFor(device) : 0));
      return ofThoseOn || Math.max(0, ...ofKind.map(placesFor));
    }

    const shared = total(own.filter((zone) => others.includes(zone)));
    const takenByOthers = shared && shared * Math.min(need(otherKind, others) / total(others), 1);
    return { needed: Math.max(0, Math.ceil(need(kind, own) + takenByOthers - 1e-9)), available: total(own) };
  }

  return { zones: count(() => 1), spots: count(freeSpots) };
}

export const suffices = ({ needed, available }: PlaceCount): boolean => needed <= available;

export function fallsShort({ zones, spots }: Capacity, trackSpots: boolean): boolean {
  return !suffices(zones) && !(trackSpots && suffices(spots));
}
