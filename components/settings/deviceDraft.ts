import { type DeviceDetails, freeName, STARTING_DETAILS } from '@/lib/rules/logbook/devices';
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

type Others = Pick<DeviceDetails, 'name' | 'kind'>[];

export function startingDraft(kind: DeviceKind, others: Others): DeviceDraft {
  return deviceDraftOf({ ...STARTING_DETAILS[kind], name: freeName(STARTING_DETAILS[kind].name, others) });
}

/** For a further device: the kind that is not there yet. */
export function nextDraft(others: Others): DeviceDraft {
  return startingDraft(others.some(({ kind }) => kind === 'infusion') ? 'sensor' : 'infusion', others);
}
