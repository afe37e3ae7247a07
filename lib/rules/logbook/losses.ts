import { compareText } from '@/lib/rules/order';
import type { Iso } from '@/lib/rules/time/instants';

import { EMPTY_LOGBOOK, type Logbook } from './collections';
import type { DeviceType, MarkKind, Pause, Placement, Prefs, SkinMark } from './records';

/** A record, or a part of one, that a restore would take away. */
export interface LostEntry {
  of: 'placement' | 'pause' | MarkKind;
  part: 'whole' | 'note' | 'check' | 'removal' | 'edit';
  at: Iso;
  zoneIds: string[];
}

/** The app's own stamps, which the user never entered. */
const STAMPS = [
  'createdAt',
  'updatedAt',
  'onboarded',
  'lastExportAt',
  'lastExportSaved',
  'backupPutOffAt',
] as const;

export type Setting = Exclude<keyof Prefs, (typeof STAMPS)[number]> | 'zoneSettings' | 'earlierZones';

export interface Losses {
  /** The latest is first. */
  entries: LostEntry[];
  devices: DeviceType[];
  settings: Setting[];
}

/** By content, whatever the order of the keys. A key that is left out is the same as null. */
function differ(a: unknown = null, b: unknown = null): boolean {
  if (!a || !b || typeof a !== 'object') return a !== b;
  return Object.keys({ ...a, ...b }).some((key) => differ(a[key as never], b[key as never]));
}

const isBlank = (value: unknown): boolean => (Array.isArray(value) ? value.length === 0 : !value);

function differingKeys<T extends object>(here: T, other: Partial<T> = {}): (keyof T)[] {
  const keys = Object.keys(here) as (keyof T & string)[];
  return keys.filter(
    (key) =>
      here[key] !== other[key] && differ(here[key], other[key]) && !STAMPS.some((stamp) => stamp === key),
  );
}

/** Gives each record that differs to `compare`, with the file's of the same id. */
function paired<T extends { id: string }, Lost>(
  here: T[],
  file: T[],
  compare: (here: T, filed?: T) => Lost[],
): Lost[] {
  const filed = new Map(file.map((record) => [record.id, record]));
  return here
    .filter((record) => differingKeys(record, filed.get(record.id)).length > 0)
    .flatMap((record) => compare(record, filed.get(record.id)));
}

function lostParts<T extends Placement | SkinMark | Pause>(here: T, filed?: T): LostEntry['part'][] {
  if (!filed) return ['whole'];
  const parts = differingKeys(here, filed)
    // A later version that only fills in what is blank here, such as an end, takes nothing away.
    .filter((key) => key !== 'checks' && !(filed.updatedAt > here.updatedAt && isBlank(here[key])))
    .map((key) => (key === 'note' ? 'note' : key === 'removedAt' && !filed[key] ? 'removal' : 'edit'));
  return parts.filter((part, index) => parts.indexOf(part) === index);
}

function lostOfPlacement(here: Placement, filed?: Placement): LostEntry[] {
  return lostParts(here, filed).map((part) => ({
    of: 'placement',
    part,
    at: part === 'removal' ? here.removedAt! : here.placedAt,
    zoneIds: [here.zoneId],
  }));
}

function lostOfMark(here: SkinMark, filed?: SkinMark): LostEntry[] {
  const mark = { of: here.kind, zoneIds: [here.zoneId] };
  return [
    ...lostParts(here, filed).map((part) => ({ ...mark, part, at: here.notedAt })),
    ...here.checks
      .filter((check) => !filed || filed.checks.every((other) => differingKeys(check, other).length > 0))
      .map(({ at }) => ({ ...mark, part: 'check' as const, at })),
  ];
}

function lostOfPause(here: Pause, filed?: Pause): LostEntry[] {
  const { from: at, zoneIds } = here;
  return lostParts(here, filed).map((part) => ({ of: 'pause', part, at, zoneIds }));
}

function settingsOf({ zoneSettings, earlierZones, prefs }: Logbook): Partial<Record<Setting, unknown>> {
  return { zoneSettings, earlierZones: earlierZones.length > 0 ? earlierZones : undefined, ...prefs };
}

/** All that the log holds and the file lacks, or holds otherwise. */
export function lossesByRestoring(file: Logbook, here: Logbook): Losses {
  const settings = settingsOf(here);
  // Before set-up, a starting value is nobody's choice.
  const chosen = differingKeys(settings, here.deviceTypes.length > 0 ? {} : settingsOf(EMPTY_LOGBOOK));
  return {
    entries: [
      ...paired(here.skinMarks, file.skinMarks, lostOfMark),
      ...paired(here.pauses, file.pauses, lostOfPause),
      ...paired(here.placements, file.placements, lostOfPlacement),
    ].sort((a, b) => compareText(b.at, a.at)),
    devices: paired(here.deviceTypes, file.deviceTypes, (device) => [device]),
    settings: differingKeys(settings, settingsOf(file)).filter((key) => chosen.includes(key)),
  };
}
