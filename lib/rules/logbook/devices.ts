import { compareCreation } from '@/lib/rules/order';
import { Refusal } from '@/lib/rules/refusal';

import type { Logbook } from './collections';
import * as fields from './fields';
import { latestOfType } from './placements';
import type { DeviceKind, DeviceType } from './records';

export type DeviceDetails = Omit<DeviceType, 'id' | 'archived' | 'createdAt'>;

export type DeviceErrors = Partial<Record<keyof DeviceDetails, string>>;

export interface DeviceEdit {
  id: string;
  patch: Partial<DeviceDetails & Pick<DeviceType, 'archived'>>;
  /** Gives all of the device's placements today's lengths. */
  correctEarlier?: boolean;
}

/** A new sensor's rest, which is short enough for two arms to take turns. */
export const sensorRestFor = (wearDays: number): number => Math.min(Math.max(wearDays - 2, 1), 7);

export const STARTING_DETAILS: Record<DeviceKind, DeviceDetails> = {
  infusion: { name: 'Pump set', kind: 'infusion', wearDays: 3, restDays: 14, sameSideAsSensor: false },
  sensor: {
    name: 'Sensor',
    kind: 'sensor',
    wearDays: 10,
    restDays: sensorRestFor(10),
    sameSideAsSensor: false,
  },
};

/** Names that read alike count as one. */
const nameKey = (name: string): string => name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

function isTaken(name: string, others: { name: string }[]): boolean {
  return others.some((other) => nameKey(other.name) === nameKey(name));
}

/** "Sensor", or "Sensor 2" if that is taken. */
export function freeName(name: string, others: { name: string }[]): string {
  let free = name;
  for (let number = 2; isTaken(free, others); number += 1) {
    const suffix = ` ${number}`;
    free = [...name.trim()].slice(0, fields.DEVICE_NAME_LENGTH - suffix.length).join('') + suffix;
  }
  return free;
}

/** Numbers each device type that has the name of an older one. */
export function withDistinctNames(deviceTypes: DeviceType[]): DeviceType[] {
  const named: DeviceType[] = [];
  for (const device of deviceTypes) {
    const repeats = isTaken(device.name, named);
    named.push(repeats ? { ...device, name: freeName(device.name, [...named, ...deviceTypes]) } : device);
  }
  return named;
}

export function deviceErrors(
  { name, wearDays, restDays }: DeviceDetails,
  others: { name: string }[],
): DeviceErrors {
  return {
    name:
      fields.fieldError('Name', fields.deviceName, name) ??
      (isTaken(name, others) ? 'Another device already has this name' : undefined),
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
  const others = deviceTypes.filter(({ id }) => id !== device.id);
  const problem = fields.firstError(deviceErrors(device, others));
  if (problem) throw new Refusal(problem);
  return [...others, device].sort(compareCreation);
}

export function deleteOrArchiveDevice({ deviceTypes, placements }: Logbook, id: string): DeviceType[] {
  return latestOfType(placements, id)
    ? withDevice(deviceTypes, { ...deviceById(deviceTypes, id), archived: true })
    : deviceTypes.filter((device) => device.id !== id);
}
