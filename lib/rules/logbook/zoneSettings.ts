import { DEVICE_KINDS, type DeviceKind, type DeviceType, type Lengths, type ZoneSetting } from './records';
import { ZONES } from './zones';

export function settingOf(settings: ZoneSetting[], zoneId: string): ZoneSetting {
  return settings.find((setting) => setting.zoneId === zoneId)!;
}

/** One setting for each zone, in the figure's order. A zone without one allows both kinds, and is on unless extra. */
export function completeSettings(settings: ZoneSetting[]): ZoneSetting[] {
  return ZONES.map(
    ({ id, extra }) =>
      settingOf(settings, id) ?? {
        zoneId: id,
        enabled: !extra,
        restDaysOverride: null,
        allowedKinds: [...DEVICE_KINDS],
      },
  );
}

export function kindsOn({ enabled, allowedKinds }: ZoneSetting): DeviceKind[] {
  return enabled ? allowedKinds : [];
}

/** `zone` is its setting, or what is known of it at some time. */
export function restDaysFor(zone: Pick<ZoneSetting, 'restDaysOverride'>, device: Lengths): number {
  return zone.restDaysOverride ?? device.restDays;
}

export function todaysLengths(settings: ZoneSetting[], device: DeviceType, zoneId: string): Lengths {
  return { wearDays: device.wearDays, restDays: restDaysFor(settingOf(settings, zoneId), device) };
}

/** Turns a zone on or off for one kind, and leaves it as it was for the other. */
function withKind(setting: ZoneSetting, kind: DeviceKind, on: boolean): ZoneSetting {
  if (kindsOn(setting).includes(kind) === on) return setting;
  const kinds = DEVICE_KINDS.filter((other) => (other === kind ? on : kindsOn(setting).includes(other)));
  // One that is left with no kind goes off, with kinds for its switch in Settings to bring back.
  return kinds.length > 0
    ? { ...setting, enabled: true, allowedKinds: kinds }
    : { ...setting, enabled: false };
}

/** `choices` says, by zone id, whether the kind goes there. Zones that it leaves out stay as they are. */
export function withZonesChosen(
  settings: ZoneSetting[],
  kind: DeviceKind,
  choices: Record<string, boolean>,
): ZoneSetting[] {
  return settings.map((setting) =>
    setting.zoneId in choices ? withKind(setting, kind, choices[setting.zoneId]) : setting,
  );
}
