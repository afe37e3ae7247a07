import * as fields from './fields';
import type { DeviceKind, DeviceType, Logbook, Placement } from './logbook';
import { compareCreation, dueAt, latestOfType } from './placements';
import { Refusal } from './refusal';
import { DAY } from './time';

export type DeviceDetails = Pick<DeviceType, 'name' | 'kind' | 'wearDays' | 'restDays'>;

export type DeviceErrors = Partial<Record<keyof DeviceDetails, string>>;

export const STARTING_DETAILS: Record<DeviceKind, DeviceDetails> = {
  infusion: { name: 'Pump set', kind: 'infusion', wearDays: 3, restDays: 14 },
  sensor: { name: 'Sensor', kind: 'sensor', wearDays: 10, restDays: 14 },
};

export function deviceErrors({ name, wearDays, restDays }: DeviceDetails): DeviceErrors {
  return {
    name: fields.fieldError('Name', fields.deviceName, name),
    wearDays: fields.fieldError('Wear', fields.wearDays, wearDays),
    restDays: fields.fieldError('Rest', fields.restDays, restDays),
  };
}

export function devicesInUse(deviceTypes: DeviceType[]): DeviceType[] {
  return deviceTypes.filter(({ archived }) => !archived);
}

export function deviceById(deviceTypes: DeviceType[], id: string): DeviceType {
  const device = deviceTypes.find((candidate) => candidate.id === id);
  if (!device) throw new Refusal('That device was deleted');
  return device;
}

/** Adds a device type, or replaces the one with its id. */
export function withDevice(deviceTypes: DeviceType[], device: DeviceType): DeviceType[] {
  const problem = fields.firstError(deviceErrors(device));
  if (problem) throw new Refusal(problem);
  return [...deviceTypes.filter(({ id }) => id !== device.id), device].sort(compareCreation);
}

/** Deletes a device type, or archives it if the log refers to it. */
export function withoutDevice({ deviceTypes, placements }: Logbook, id: string): DeviceType[] {
  return latestOfType(placements, id)
    ? withDevice(deviceTypes, { ...deviceById(deviceTypes, id), archived: true })
    : deviceTypes.filter((device) => device.id !== id);
}

/** The device that the user most likely opened the app for: one just taken off, or else the one due nearest. */
export function likelyDevice({ deviceTypes, placements }: Logbook, now: number): DeviceType | undefined {
  function distance(device: DeviceType, latest?: Placement): number {
    if (!latest) return Number.MAX_SAFE_INTEGER;
    if (latest.removedAt === null) return Math.abs(dueAt(latest, device) - now);
    const timeOff = now - Date.parse(latest.removedAt);
    return timeOff < DAY ? timeOff - DAY : Number.MAX_SAFE_INTEGER;
  }
  return devicesInUse(deviceTypes)
    .map((device) => ({ device, distance: distance(device, latestOfType(placements, device.id)) }))
    .sort((a, b) => a.distance - b.distance)[0]?.device;
}
