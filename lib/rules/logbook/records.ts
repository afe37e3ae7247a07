import * as v from 'valibot';

import { RANGE_PRESETS } from '@/lib/rules/time/ranges';

import * as field from './fields';
import { BODY_VIEWS, spotFitsZone, ZONES } from './zones';

/** Each stored record is declared once, here: its type, its checks and its defaults all come from its schema. */

export const DEVICE_KINDS = ['infusion', 'sensor'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

export const PROBLEMS = ['highGlucose', 'blocked', 'badReadings', 'fellOff', 'painful', 'bled'] as const;
export type Problem = (typeof PROBLEMS)[number];

export const MARK_KINDS = ['lump', 'bruise', 'rash', 'scar', 'other'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

export const CHANGES = ['better', 'same', 'worse', 'gone'] as const;
export type Change = (typeof CHANGES)[number];

export const ORIENTATIONS = ['self', 'mirror', 'caregiver'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];

const zoneId = v.picklist(
  ZONES.map((zone) => zone.id),
  `must be one of the ${ZONES.length} zones`,
);
const SPOT_RULE = "must be one of its zone's spots, or null";
const spot = v.nullish(v.string(SPOT_RULE), null);

const sizeMm = v.nullish(field.sizeMm, null);

export const deviceTypeSchema = field.record({
  id: field.id,
  name: field.deviceName,
  kind: field.oneOf(DEVICE_KINDS),
  wearDays: field.wearDays,
  restDays: field.restDays,
  archived: field.flag,
  createdAt: field.instant,
  sameSideAsSensor: v.optional(field.flag, false),
});
export type DeviceType = v.InferOutput<typeof deviceTypeSchema>;

export const zoneSettingSchema = field.record({
  zoneId,
  enabled: field.flag,
  restDaysOverride: v.nullable(field.restDays),
  allowedKinds: field.list(field.oneOf(DEVICE_KINDS)),
});
export type ZoneSetting = v.InferOutput<typeof zoneSettingSchema>;

export const placementSchema = field.record({
  id: field.id,
  deviceTypeId: field.id,
  zoneId,
  spot,
  placedAt: field.instant,
  removedAt: v.nullable(field.instant),
  /** The app filled the time in, or the user gave only its day. */
  startEstimated: v.optional(field.flag, false),
  endEstimated: v.optional(field.flag, false),
  /** The latest time at which the user said that it was on. */
  stillOnAt: v.nullish(field.instant, null),
  // Data without lengths gets today's as it is read.
  wearDays: v.optional(field.wearDays),
  restDays: v.optional(field.restDays),
  problems: v.optional(field.list(field.oneOf(PROBLEMS)), []),
  note: field.note,
  createdAt: field.instant,
  updatedAt: field.instant,
});

/** The lengths that held when a placement was saved, and by which it is judged ever after. */
export type Lengths = Pick<DeviceType, 'wearDays' | 'restDays'>;

/**
 * One device on one site, as the log stores it. An `Entry` is a placement while a form holds it, and a
 * `Wear` is one judged against those before it. Neither of those is stored.
 */
export type Placement = v.InferOutput<typeof placementSchema> & Lengths;

const checkSchema = field.record({ at: field.instant, change: field.oneOf(CHANGES), sizeMm });
export type Check = v.InferOutput<typeof checkSchema>;

export const skinMarkSchema = field.record({
  id: field.id,
  zoneId,
  spot,
  kind: field.oneOf(MARK_KINDS),
  notedAt: field.instant,
  /** Its width when it was noted. */
  sizeMm,
  /** Null is until it has gone. */
  avoidUntil: v.nullish(field.instant, null),
  note: v.optional(field.note, ''),
  checks: v.optional(field.list(checkSchema), []),
  /** The placement that left it, and to which it is tied. */
  placementId: v.nullish(field.id),
  createdAt: field.instant,
  updatedAt: field.instant,
});
export type SkinMark = v.InferOutput<typeof skinMarkSchema>;

export const pauseSchema = field.record({
  id: field.id,
  zoneIds: v.pipe(field.list(zoneId), v.nonEmpty('must name at least one zone')),
  from: field.instant,
  /** Null is until it is ended. */
  until: v.nullish(field.instant, null),
  note: v.optional(field.note, ''),
  createdAt: field.instant,
  updatedAt: field.instant,
});
export type Pause = v.InferOutput<typeof pauseSchema>;

/** The zones that were on for each kind until an instant. */
export const earlierZonesSchema = field.record({
  until: field.instant,
  infusion: field.list(zoneId),
  sensor: field.list(zoneId),
});
export type EarlierZones = v.InferOutput<typeof earlierZonesSchema>;

const stepSchema = v.pipe(
  field.record({ deviceTypeId: field.id, at: field.instant, zoneId, spot }),
  v.forward(
    v.check((step) => spotFitsZone(step), SPOT_RULE),
    ['spot'],
  ),
);

const sharedPlanSchema = field.record({ sharedAt: field.instant, steps: field.list(stepSchema) });
export type SharedPlan = v.InferOutput<typeof sharedPlanSchema>;

export const prefsSchema = field.record({
  orientation: field.oneOf(ORIENTATIONS),
  defaultView: field.oneOf(BODY_VIEWS),
  onboarded: field.flag,
  trackSpots: v.optional(field.flag, false),
  rangePreset: v.optional(field.oneOf(RANGE_PRESETS)),
  customRange: v.optional(field.record({ from: field.day, to: field.day })),
  reportName: v.optional(field.reportLine),
  /** A date of birth or a record number. */
  reportReference: v.optional(field.reportLine),
  reportQuestion: v.optional(field.record({ text: field.reportQuestion, typedAt: field.instant })),
  reportNotes: v.optional(field.flag),
  reportPaper: v.optional(field.oneOf(PAPERS)),
  pdfTimes: v.optional(field.list(field.instant)),
  lastExportAt: v.optional(field.instant),
  /** That file is known to have been saved. Format 2 also stamped a share that was cancelled. */
  lastExportSaved: v.optional(field.flag),
  backupPutOffAt: v.optional(field.instant),
  sharedPlan: v.optional(sharedPlanSchema),
});
export type Prefs = v.InferOutput<typeof prefsSchema>;
