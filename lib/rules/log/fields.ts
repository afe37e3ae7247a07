import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { EARLIEST_INSTANT, type Iso, toIso } from '@/lib/rules/time/instants';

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
    (value) => Number.isInteger(value) && Number(value) >= least && Number(value) <= most,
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
export const note = textUpTo(NOTE_LENGTH);
export const reportLine = textUpTo(60);
export const reportQuestion = textUpTo(200);

/** From 1900 to 9998, as instants are. */
export const day = wholeNumber(-25_568, 2_932_532);

const WITH_OFFSET = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d([.,]\d+)?)?(Z|[+-]([01]\d|2[0-3])(:?\d\d)?)$/;
const LATEST_INSTANT = Date.UTC(9999, 0, 1);

/** The same instant in UTC, or '' for text that names none. */
function inUtc(text: string): Iso {
  const parsed = WITH_OFFSET.test(text) ? parseISO(text).getTime() : NaN;
  return parsed >= EARLIEST_INSTANT && parsed < LATEST_INSTANT ? toIso(parsed) : '';
}

const INSTANT_RULE = 'must be a real date and time with its offset, such as 2027-01-06T17:00:00Z';
export const instant = v.pipe(v.string(INSTANT_RULE), v.transform(inUtc), v.nonEmpty(INSTANT_RULE));

export const id = v.custom<string>(
  (text) => typeof text === 'string' && /^[\w-]{1,64}$/.test(text),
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
