import * as v from 'valibot';

import { deletePlacement, type DeleteRequest } from '@/lib/rules/entry/deleting';
import { editDevice } from '@/lib/rules/entry/editDevice';
import { type EntryRequest, saveEntry } from '@/lib/rules/entry/saving';
import type { Logbook } from '@/lib/rules/logbook/collections';
import {
  deleteOrArchiveDevice,
  type DeviceDetails,
  type DeviceEdit,
  withDevice,
} from '@/lib/rules/logbook/devices';
import { type DeviceKind, type Prefs, prefsSchema, type ZoneSetting } from '@/lib/rules/logbook/records';
import { withZonesChosen } from '@/lib/rules/logbook/zoneSettings';
import { Refusal } from '@/lib/rules/refusal';
import { type Clock, type Now, toIso } from '@/lib/rules/time/instants';

import type { Edit, Session, Undo } from './session';

/** All that Setup asks for. */
export interface FirstChoices {
  devices: DeviceDetails[];
  zoneSettings: ZoneSetting[];
  prefs: Partial<Prefs>;
}

type Rule<Request> = (logbook: Logbook, request: Request, clock: Clock, now: Now) => Partial<Logbook>;

/** All that the user can do to the log. Each rejects if it stored nothing. */
export interface Actions {
  /** Applies a rule to the latest log. */
  apply<Request>(rule: Rule<Request>, request: Request): Promise<Undo>;
  setUp(choices: FirstChoices): Promise<Undo>;
  addDevice(details: DeviceDetails): Promise<Undo>;
  /** `removal` ends the device's open placement in the same write. */
  editDevice(edit: DeviceEdit, removal?: EntryRequest): Promise<Undo>;
  deleteOrArchiveDevice(id: string): Promise<Undo>;
  saveEntry(request: EntryRequest): Promise<Undo>;
  deletePlacement(request: DeleteRequest): Promise<Undo>;
  updateZone(zoneId: string, patch: Partial<Omit<ZoneSetting, 'zoneId'>>): Promise<Undo>;
  chooseZones(kind: DeviceKind, choices: Record<string, boolean>): Promise<Undo>;
  updatePrefs(patch: Partial<Prefs>): Promise<Undo>;
  /** Takes effect at once. What is valid of it is remembered. */
  choosePrefs(patch: Partial<Prefs>): Promise<void>;
  restore(logbook: Logbook): Promise<void>;
  sayClockIsWrong(): void;
}

export function createActions({ change, replace, store }: Session, newId: () => string): Actions {
  const adding =
    (devices: DeviceDetails[]): Edit =>
    ({ deviceTypes }, clock) => ({
      deviceTypes: devices
        // A millisecond apart, so that they keep the order in which they were entered.
        .map((device, index) => ({
          id: newId(),
          ...device,
          archived: false,
          createdAt: toIso(clock + index),
        }))
        .reduce(withDevice, deviceTypes),
    });

  const updatePrefs: Actions['updatePrefs'] = (patch) =>
    change(({ prefs }) => ({ prefs: { ...prefs, ...patch } }));

  return {
    apply: (rule, request) => change((logbook, clock, now) => rule(logbook, request, clock, now)),

    setUp: ({ devices, zoneSettings, prefs }) =>
      change((logbook, ...times) => ({
        ...adding(devices)(logbook, ...times),
        zoneSettings,
        prefs: { ...logbook.prefs, ...prefs, onboarded: true },
      })),

    addDevice: (details) => change(adding([details])),

    editDevice: (edit, removal) =>
      change((logbook, clock, now) =>
        editDevice(removal ? saveEntry(logbook, removal, clock, now) : logbook, edit, clock),
      ),

    deleteOrArchiveDevice: (id) => change((logbook) => ({ deviceTypes: deleteOrArchiveDevice(logbook, id) })),

    saveEntry: (request) => change((logbook, clock, now) => saveEntry(logbook, request, clock, now)),

    deletePlacement: (request) => change((logbook, clock) => deletePlacement(logbook, request, clock)),

    updateZone: (zoneId, patch) =>
      change(({ zoneSettings }) => ({
        zoneSettings: zoneSettings.map((setting) =>
          setting.zoneId === zoneId ? { ...setting, ...patch } : setting,
        ),
      })),

    chooseZones: (kind, choices) =>
      change(({ zoneSettings }) => ({ zoneSettings: withZonesChosen(zoneSettings, kind, choices) })),

    updatePrefs,

    async choosePrefs(patch) {
      const { logbook, chosenPrefs } = store.getState();
      store.setState({ chosenPrefs: { ...chosenPrefs, ...patch } });
      const valid = Object.entries(patch).filter(([key, value]) =>
        v.is(prefsSchema, { ...logbook.prefs, [key]: value }),
      );
      if (valid.length > 0) await updatePrefs(Object.fromEntries(valid));
    },

    restore: (logbook) =>
      replace(logbook).catch((error: Error) => {
        if (error.name !== 'QuotaExceededError') throw error;
        throw new Refusal('This backup does not fit: a browser stores about 5 MB. Restore it on a phone.');
      }),

    sayClockIsWrong: () => store.setState({ clockIsWrong: true }),
  };
}
