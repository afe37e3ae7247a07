import { EMPTY_LOGBOOK } from '@/lib/rules/logbook/collections';
import { DEVICE_KINDS, type DeviceKind, type ZoneSetting } from '@/lib/rules/logbook/records';
import { availabilityAt, type ZoneAvailability } from '@/lib/rules/skin/availability';

import { type Capacity, capacityFor, type Demand, suffices } from './capacity';

/** The ids of the zones chosen in set-up. A kind without a choice has the usual zones. */
export type ChosenZones = Partial<Record<DeviceKind, string[]>>;

interface FirstZones {
  zoneSettings: ZoneSetting[];
  zones: ZoneAvailability[];
  /** A kind that has too few zones, and so calls for spots. */
  shortKind?: DeviceKind;
  /** One that has too few spots as well. */
  crampedKind?: DeviceKind;
}

export function firstZones(devices: Demand[], chosen: ChosenZones): FirstZones {
  const zoneSettings = EMPTY_LOGBOOK.zoneSettings.map((setting) => {
    const kinds = DEVICE_KINDS.filter((kind) => chosen[kind]?.includes(setting.zoneId) ?? setting.enabled);
    return kinds.length > 0
      ? { ...setting, enabled: true, allowedKinds: kinds }
      : { ...setting, enabled: false };
  });
  // With no marks or pauses yet, any time will do.
  const zones = availabilityAt({ ...EMPTY_LOGBOOK, zoneSettings }, 0);
  const shortOf = (places: keyof Capacity): DeviceKind | undefined =>
    devices.find(({ kind }) => !suffices(capacityFor(kind, devices, zones)[places]))?.kind;
  return { zoneSettings, zones, shortKind: shortOf('zones'), crampedKind: shortOf('spots') };
}
