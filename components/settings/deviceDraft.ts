import { type DeviceDetails, freeName, sensorRestFor, STARTING_DETAILS } from '@/lib/rules/logbook/devices';
import type { DeviceKind, Lengths } from '@/lib/rules/logbook/records';
import { wholeNumberFrom } from '@/lib/wording/digits';

/** A device type as its form holds it, with the numbers as typed. */
export type DeviceDraft = Omit<DeviceDetails, keyof Lengths> & Record<keyof Lengths, string>;

export function deviceDraftOf({
  name,
  kind,
  sameSideAsSensor,
  wearDays,
  restDays,
}: DeviceDetails): DeviceDraft {
  return { name, kind, sameSideAsSensor, wearDays: String(wearDays), restDays: String(restDays) };
}

export function detailsOf(draft: DeviceDraft): DeviceDetails {
  return {
    ...draft,
    name: draft.name.trim(),
    wearDays: wholeNumberFrom(draft.wearDays),
    restDays: wholeNumberFrom(draft.restDays),
  };
}

/** A new device has its kind's starting values in each field that the user has not typed in. */
export function startingDraft(
  kind: DeviceKind,
  others: { name: string }[],
  typed?: Partial<DeviceDraft>,
): DeviceDraft {
  const starting = STARTING_DETAILS[kind];
  const wearDays = wholeNumberFrom(typed?.wearDays ?? '') || starting.wearDays;
  const restDays = kind === 'sensor' ? sensorRestFor(wearDays) : starting.restDays;
  return { ...deviceDraftOf({ ...starting, name: freeName(starting.name, others), restDays }), ...typed };
}
