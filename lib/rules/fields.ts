import * as v from 'valibot';

/** The rules for what users type, shared by the forms, stored data and backups. */

export const NOTE_LENGTH = 500;

function textUpTo(limit: number, message: string): v.GenericSchema<string> {
  // An emoji is one character to the user and two units of `length`.
  const fits = (text: string): boolean =>
    text.length <= limit || (text.length <= 2 * limit && [...text].length <= limit);
  return v.custom<string>((text) => typeof text === 'string' && fits(text), message);
}

function daysUpTo(limit: number): v.GenericSchema<number> {
  const message = `must be a whole number from 1 to ${limit}`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(1, message), v.maxValue(limit, message));
}

export const deviceName = v.pipe(
  textUpTo(30, 'must be text of at most 30 characters'),
  v.check((name) => name.trim() !== '', 'must not be empty'),
);
export const wearDays = daysUpTo(30);
export const restDays = daysUpTo(90);
export const note = textUpTo(NOTE_LENGTH, `must be text of at most ${NOTE_LENGTH} characters`);
export const reportName = textUpTo(60, 'must be text of at most 60 characters');

/** "Wear must be a whole number from 1 to 30", or nothing when the value is good. */
export function fieldError(label: string, schema: v.GenericSchema, value: unknown): string | undefined {
  const issue = v.safeParse(schema, value).issues?.[0];
  return issue && `${label} ${issue.message}`;
}

export function firstError(errors: Record<string, string | undefined>): string | undefined {
  return Object.values(errors).find(Boolean);
}
