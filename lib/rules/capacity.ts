import { devicesInUse } from './devices';
import { DEVICE_KINDS, type DeviceKind, type DeviceType, type Logbook, type ZoneSetting } from './logbook';
import { allows, restDaysFor } from './zones';

export interface Shortage {
  needed: number;
  available: number;
}

/** 1 + rest/wear, averaged over zones whose rests differ by how often each can be used. */
function zonesNeeded(device: DeviceType, zones: ZoneSetting[]): number {
  const dutyOf = (zone: ZoneSetting): number =>
    device.wearDays / (device.wearDays + restDaysFor(zone, device));
  return zones.length / zones.reduce((total, zone) => total + dutyOf(zone), 0);
}

/** Whether the zones that are on can never give this device its rest, alone or beside the others. */
export function zoneShortage(
  { deviceTypes, zoneSettings }: Logbook,
  device: DeviceType,
): Shortage | undefined {
  function demandOf(kind: DeviceKind): Shortage {
    const zones = zoneSettings.filter((setting) => allows(setting, kind));
    const devices = zones.length > 0 ? devicesInUse(deviceTypes).filter((other) => other.kind === kind) : [];
    return {
      needed: devices.reduce((total, other) => total + zonesNeeded(other, zones), 0),
      available: zones.length,
    };
  }

  const own = demandOf(device.kind);
  const other = demandOf(device.kind === 'sensor' ? 'infusion' : 'sensor');
  const together = {
    // The other kind competes only for zones that it may use, however many it lacks.
    needed: own.needed + Math.min(other.needed, other.available),
    available: zoneSettings.filter((setting) => DEVICE_KINDS.some((kind) => allows(setting, kind))).length,
  };
  return [own, together]
    .map(({ needed, available }) => ({ needed: Math.ceil(needed - 1e-9), available }))
    .filter(({ needed, available }) => needed > available)
    .sort((a, b) => b.needed - b.available - (a.needed - a.available))[0];
}
