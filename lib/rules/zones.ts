import { type BodyView, DEVICE_KINDS, type DeviceKind, type DeviceType, type ZoneSetting } from './logbook';
import zones from './zones.json';

export interface Zone {
  id: string;
  label: string;
  region: 'abdomen' | 'arm' | 'thigh' | 'buttock' | 'lowerBack' | 'chest';
  side: 'left' | 'right';
  view: BodyView;
  /** In a 100×200 box, with the wearer's left on the left. */
  path: string;
  centroid: { x: number; y: number };
}

export const ZONES = zones as Zone[];

export const ZONE_BY_ID: Record<string, Zone> = Object.fromEntries(ZONES.map((zone) => [zone.id, zone]));

/** The same area on the other side of the body. */
export function oppositeZone(zone: Zone): Zone {
  return ZONE_BY_ID[zone.id.replace(zone.side, zone.side === 'left' ? 'right' : 'left')];
}

export function settingOf(settings: ZoneSetting[], zoneId: string): ZoneSetting {
  return (
    settings.find((setting) => setting.zoneId === zoneId) ?? {
      zoneId,
      enabled: true,
      restDaysOverride: null,
      allowedKinds: [...DEVICE_KINDS],
    }
  );
}

/** One setting for each zone, in the figure's order; a zone without one is on for both kinds. */
export function completeSettings(settings: ZoneSetting[]): ZoneSetting[] {
  return ZONES.map((zone) => settingOf(settings, zone.id));
}

export function allows(setting: ZoneSetting, kind: DeviceKind): boolean {
  return setting.enabled && setting.allowedKinds.includes(kind);
}

export function restDaysFor(setting: ZoneSetting, device: DeviceType): number {
  return setting.restDaysOverride ?? device.restDays;
}
