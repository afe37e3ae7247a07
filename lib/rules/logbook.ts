export const DEVICE_KINDS = ['infusion', 'sensor'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

export const BODY_VIEWS = ['front', 'back'] as const;
export type BodyView = (typeof BODY_VIEWS)[number];

export type Orientation = 'self' | 'mirror';
export type Paper = 'a4' | 'letter';

/** An instant as `toISOString` writes it, so that comparing the text compares the times. */
export type Iso = string;

export interface DeviceType {
  id: string;
  name: string;
  kind: DeviceKind;
  wearDays: number;
  restDays: number;
  archived: boolean;
  createdAt: Iso;
}

export interface ZoneSetting {
  zoneId: string;
  enabled: boolean;
  restDaysOverride: number | null;
  allowedKinds: DeviceKind[];
}

export interface Placement {
  id: string;
  deviceTypeId: string;
  zoneId: string;
  placedAt: Iso;
  removedAt: Iso | null;
  note: string;
  createdAt: Iso;
  updatedAt: Iso;
}

export interface Prefs {
  orientation: Orientation;
  defaultView: BodyView;
  onboarded: boolean;
  reportName?: string;
  reportNotes?: boolean;
  reportPaper?: Paper;
}

/** All that the user has entered. `placements` is always in the order of `comparePlacements`. */
export interface Logbook {
  deviceTypes: DeviceType[];
  zoneSettings: ZoneSetting[];
  placements: Placement[];
  prefs: Prefs;
}

/** What the score and the statistics depend on. */
export type Records = Omit<Logbook, 'prefs'>;

export const MAX_PLACEMENTS = 20_000;
