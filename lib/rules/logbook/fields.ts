import * as v from 'valibot';

import { EARLIEST_INSTANT, HOUR, type Iso, MINUTE, toIso } from '@/lib/rules/time/instants';

/** The rules for single values, shared by the forms, stored data and backups. */

export const NOTE_LENGTH = 500;

function textUpTo(limit: number): v.GenericSchema<string> {
  // An emoji is one character to the user and two units of `length`.
  const fits = (text: string): boolean =>
    text.length <= limit || (text.length <= 2 * limit && [...text].length <= limit);
  return v.custom<string>(
    (text) => typeof text === 'string' && fits(text),
    `must be text of at most ${limit} characters`,
  );
}

function wholeNumber(least: number, most: number): v.GenericSchema<number> {
  return v.custom<number>(
    (value) => typeof value === 'number' && value >= least && value <= most && value % 1 === 0,
    `must be a whole number from ${least} to ${most}`,
  );
}

export const DEVICE_NAME_LENGTH = 30;

export const deviceName = v.pipe(
  textUpTo(DEVICE_NAME_LENGTH),
  v.check((name) => name.trim() !== '', 'must not be empty'),
);
export const wearDays = wholeNumber(1, 30);
export const restDays = wholeNumber(1, 90);
export const sizeMm = wholeNumber(1, 200);
export const note = textUpTo(NOTE_LENGTH);
export const reportLine = textUpTo(60);
export const reportQuestion = textUpTo(200);

/** From 1900 to 9998, as instants are. */
export const day = wholeNumber(-25_568, 2_932_532);

const WITH_OFFSET =
  /^(\d{4}-(?:0[1-9]|1[0-2])-(\d\d))[T ]((?:[01]\d|2[0-3]):[0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)?(?:Z|([+-])([01]\d|2[0-3])(?::?([0-5]\d))?)$/;
const LATEST_INSTANT = Date.UTC(9999, 0, 1);

/** The same instant in UTC, or '' for text that names none. */
function inUtc(text: string): Iso {
  const parts = WITH_OFFSET.exec(text);
  if (!parts) return '';
  const {
    1: date,
    2: dayOfMonth,
    3: time,
    4: seconds = '00',
    5: fraction = '',
    6: sign,
    7: hours = 0,
    8: minutes = 0,
  } = parts;
  const wallTime = `${date}T${time}:${seconds}.${`${fraction}000`.slice(0, 3)}Z`;
  const wall = new Date(wallTime);
  const offset = (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
  const parsed = wall.getTime() - offset;
  // `Date` rolls 30 February over into March.
  if (wall.getUTCDate() !== Number(dayOfMonth) || parsed < EARLIEST_INSTANT || parsed >= LATEST_INSTANT)
    return '';
  return offset === 0 ? wallTime : toIso(parsed);
}

const INSTANT_RULE = 'must be a real date and time with its offset, such as 2027-01-06T17:00:00Z';
const anyInstant = v.pipe(v.string(INSTANT_RULE), v.transform(inUtc), v.nonEmpty(INSTANT_RULE));
const asItStands = v.string();

/** As the app writes them, on a day that every year has. Parsing each of those took half of a launch's reading. */
const NEEDS_NO_PARSING =
  /^(?:20|19)\d\d-(?!02-29|02-30|0[2469]-31|11-31)(?:0[1-9]|1[0-2])-(?:[12]\d|0[1-9]|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d\d\dZ$/;

export const instant = v.lazy((text) =>
  typeof text === 'string' && NEEDS_NO_PARSING.test(text) ? asItStands : anyInstant,
);

const ID_CHARACTERS = /^[\w-]+$/;
export const id = v.custom<string>(
  (text) => typeof text === 'string' && text.length <= 64 && ID_CHARACTERS.test(text),
  'must be an id of up to 64 letters, digits and dashes',
);
export const flag = v.boolean('must be true or false');

export const oneOf = <const T extends readonly string[]>(options: T): v.PicklistSchema<T, string> =>
  v.picklist(options, `must be ${options.map((option) => `"${option}"`).join(' or ')}`);
export const list = <T extends v.GenericSchema>(item: T): v.ArraySchema<T, string> =>
  v.array(item, 'must be a list');
export const record = <T extends v.ObjectEntries>(entries: T): v.ObjectSchema<T, string> =>
  v.object(entries, 'must be a record');

/** "Wear must be a whole number from 1 to 30", or nothing when the value is good. */
export function fieldError(label: string, schema: v.GenericSchema, value: unknown): string | undefined {
  const issue = v.safeParse(schema, value).issues?.[0];
  return issue && `${label} ${issue.message}`;
}

export function firstError(errors: Record<string, string | undefined>): string | undefined {
  return Object.values(errors).find(Boolean);
}
