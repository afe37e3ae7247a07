import { deviceById, type DeviceDetails, withDevice, withoutDevice } from '@/lib/rules/devices';
import type { DeviceType, Logbook, Prefs, ZoneSetting } from '@/lib/rules/logbook';
import { deletePlacement, type Entry, saveEntry } from '@/lib/rules/logging';
import { Refusal } from '@/lib/rules/refusal';
import { toIso } from '@/lib/rules/time';

import type { RangeChoice } from './appState';
import type { Session, Undo } from './session';

/** All that the user can do to the log. Each rejects if it stored nothing. */
export interface Actions {
  addDevices(details: DeviceDetails[]): Promise<Undo>;
  updateDevice(id: string, patch: Partial<DeviceDetails & Pick<DeviceType, 'archived'>>): Promise<Undo>;
  /** `removal` ends the device's open placement in the same write. */
  deleteDevice(id: string, removal?: Entry): Promise<Undo>;
  saveEntry(entry: Entry, mayTrim: boolean): Promise<Undo>;
  deletePlacement(id: string, reopenPrevious: boolean): Promise<Undo>;
  updateZone(zoneId: string, patch: Partial<Omit<ZoneSetting, 'zoneId'>>): Promise<Undo>;
  updatePrefs(patch: Partial<Prefs>): Promise<Undo>;
  restore(logbook: Logbook): Promise<void>;
  chooseRange(choice: RangeChoice): void;
}

export function createActions({ change, replace, store }: Session, newId: () => string): Actions {
  return {
    addDevices: (details) =>
      change(({ deviceTypes, prefs }, now) => ({
        deviceTypes: details
          // A millisecond apart, so that they keep the order in which they were entered.
          .map((device, index) => ({
            id: newId(),
            ...device,
            archived: false,
            createdAt: toIso(now + index),
          }))
          .reduce(withDevice, deviceTypes),
        prefs: { ...prefs, onboarded: true },
      })),

    updateDevice: (id, patch) =>
      change(({ deviceTypes }) => ({
        deviceTypes: withDevice(deviceTypes, { ...deviceById(deviceTypes, id), ...patch }),
      })),

    deleteDevice: (id, removal) =>
      change((logbook, now) => ({
        deviceTypes: withoutDevice(logbook, id),
        placements: removal ? saveEntry(logbook, removal, now, false) : logbook.placements,
      })),

    saveEntry: (entry, mayTrim) =>
      change((logbook, now) => ({ placements: saveEntry(logbook, entry, now, mayTrim) })),

    deletePlacement: (id, reopenPrevious) =>
      change(({ placements }, now) => ({ placements: deletePlacement(placements, id, reopenPrevious, now) })),

    updateZone: (zoneId, patch) =>
      change(({ zoneSettings }) => ({
        zoneSettings: zoneSettings.map((setting) =>
          setting.zoneId === zoneId ? { ...setting, ...patch } : setting,
        ),
      })),

    updatePrefs: (patch) => change(({ prefs }) => ({ prefs: { ...prefs, ...patch } })),

    restore: (logbook) =>
      replace(logbook).catch((error: Error) => {
        if (error.name !== 'QuotaExceededError') throw error;
        throw new Refusal('This backup does not fit: a browser stores about 5 MB. Restore it on a phone.');
      }),

    chooseRange: (rangeChoice) => store.setState({ rangeChoice }),
  };
}
