import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import * as fields from '@/lib/rules/fields';
import { BODY_VIEWS, DEVICE_KINDS, type Iso, type Logbook } from '@/lib/rules/logbook';
import { EARLIEST_INSTANT, toIso } from '@/lib/rules/time';
import { ZONES } from '@/lib/rules/zones';

const WITH_OFFSET = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d([.,]\d+)?)?(Z|[+-]([01]\d|2[0-3])(:?\d\d)?)$/;
const LATEST_INSTANT = Date.UTC(9999, 0, 1);

/** The same instant in UTC, or '' for text that names none. */
function inUtc(text: string): Iso {
  const isPlausible = (instant: number): boolean => instant >= EARLIEST_INSTANT && instant < LATEST_INSTANT;
  // `Date` rolls 30 February over into March, so only a round trip proves the app's own form.
  const quick = Date.parse(text);
  if (isPlausible(quick) && toIso(quick) === text) return text;
  const parsed = WITH_OFFSET.test(text) ? parseISO(text).getTime() : NaN;
  return isPlausible(parsed) ? toIso(parsed) : '';
}

const INSTANT_RULE = 'must be a real date and time with its offset, such as 2027-01-06T17:00:00Z';
const instant = v.pipe(v.string(INSTANT_RULE), v.transform(inUtc), v.nonEmpty(INSTANT_RULE));

const id = v.custom<string>(
  (text) => typeof text === 'string' && /^[\w-]{1,64}$/.test(text),
  'must be an id of up to 64 letters, digits and dashes',
);
const zoneId = v.picklist(
  ZONES.map((zone) => zone.id),
  'must be one of the 16 zones',
);
const flag = v.boolean('must be true or false');
const oneOf = <const T extends readonly string[]>(options: T): v.PicklistSchema<T, string> =>
  v.picklist(options, `must be ${options.map((option) => `"${option}"`).join(' or ')}`);
const list = <T extends v.GenericSchema>(item: T): v.ArraySchema<T, string> =>
  v.array(item, 'must be a list');
const record = <T extends v.ObjectEntries>(entries: T): v.ObjectSchema<T, string> =>
  v.object(entries, 'must be a record');

export const logbookSchema: v.GenericSchema<unknown, Logbook> = record({
  deviceTypes: list(
    record({
      id,
      name: fields.deviceName,
      kind: oneOf(DEVICE_KINDS),
      wearDays: fields.wearDays,
      restDays: fields.restDays,
      archived: flag,
      createdAt: instant,
    }),
  ),
  zoneSettings: list(
    record({
      zoneId,
      enabled: flag,
      restDaysOverride: v.nullable(fields.restDays),
      allowedKinds: list(oneOf(DEVICE_KINDS)),
    }),
  ),
  placements: list(
    record({
      id,
      deviceTypeId: id,
      zoneId,
      placedAt: instant,
      removedAt: v.nullable(instant),
      note: fields.note,
      createdAt: instant,
      updatedAt: instant,
    }),
  ),
  prefs: record({
    orientation: oneOf(['self', 'mirror']),
    defaultView: oneOf(BODY_VIEWS),
    onboarded: flag,
    reportName: v.optional(fields.reportName),
    reportNotes: v.optional(flag),
    reportPaper: v.optional(oneOf(['a4', 'letter'])),
  }),
});
