import { type DeviceDetails, STARTING_DETAILS } from '@/lib/rules/devices';
import type { DeviceKind } from '@/lib/rules/logbook';

/** A device type as its form holds it, with the numbers as typed. */
export interface DeviceDraft {
  name: string;
  kind: DeviceKind;
  wearDays: string;
  restDays: string;
}

export function draftOf({ name, kind, wearDays, restDays }: DeviceDetails): DeviceDraft {
  return { name, kind, wearDays: String(wearDays), restDays: String(restDays) };
}

export function daysFrom(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

export function detailsOf({ name, kind, wearDays, restDays }: DeviceDraft): DeviceDetails {
  return { name: name.trim(), kind, wearDays: daysFrom(wearDays), restDays: daysFrom(restDays) };
}

/** For a further device: the kind that is not there yet. */
export function nextDraft(existing: { kind: DeviceKind }[]): DeviceDraft {
  return draftOf(STARTING_DETAILS[existing.some(({ kind }) => kind === 'infusion') ? 'sensor' : 'infusion']);
}
