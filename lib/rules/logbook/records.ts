import * as v from 'valibot';

import { RANGE_PRESETS } from '@/lib/rules/time/ranges';

import * as field from './fields';
import { BODY_VIEWS, ZONES } from './zones';

/** Each stored record is declared once, here: its type, its checks and its defaults all come from its schema. */

export const DEVICE_KINDS = ['infusion', 'sensor'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

export const PROBLEMS = ['highGlucose', 'blocked', 'badReadings', 'fellOff', 'painful', 'bled'] as const;
export type Problem = (typeof PROBLEMS)[number];

export const MARK_KINDS = ['lump', 'bruise', 'rash', 'scar', 'other'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

export const ORIENTATIONS = ['self', 'mirror', 'caregiver'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];

const zoneId = v.picklist(
  ZONES.map((zone) => zone.id),
  `must be one of the ${ZONES.length} zones`,
);
const spot = v.optional(v.nullable(v.string("must be one of its zone's spots, or null")), null);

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
  /** The end is the due time, which the app filled in. */
  endEstimated: v.optional(field.flag, false),
  // Data without a plan gets today's as it is read.
  wearDays: v.optional(field.wearDays),
  restDays: v.optional(field.restDays),
  problems: v.optional(field.list(field.oneOf(PROBLEMS)), []),
  note: field.note,
  createdAt: field.instant,
  updatedAt: field.instant,
});

/** The lengths that held when a placement was saved, and by which it is judged ever after. */
export type Plan = Pick<DeviceType, 'wearDays' | 'restDays'>;

/**
 * One device on one site, as the log stores it. An `Entry` is a placement while a form holds it, and a
 * `Wear` is one judged against those before it. Neither of those is stored.
 */
export type Placement = v.InferOutput<typeof placementSchema> & Plan;

export const skinMarkSchema = field.record({
  id: field.id,
  zoneId,
  spot,
  kind: field.oneOf(MARK_KINDS),
  notedAt: field.instant,
  /** Null is until it is cleared. */
  avoidUntil: v.optional(v.nullable(field.instant), null),
  note: v.optional(field.note, ''),
  /** The placement that left it. */
  placementId: v.nullish(field.id),
  createdAt: field.instant,
  updatedAt: field.instant,
});
export type SkinMark = v.InferOutput<typeof skinMarkSchema>;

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
});
export type Prefs = v.InferOutput<typeof prefsSchema>;
