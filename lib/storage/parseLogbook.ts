import * as v from 'valibot';

import {
  COLLECTIONS,
  forEachList,
  type ListName,
  type Logbook,
  type ParsedLogbook,
} from '@/lib/rules/logbook/collections';
import { list, record } from '@/lib/rules/logbook/fields';
import { prefsSchema } from '@/lib/rules/logbook/records';
import { Refusal } from '@/lib/rules/refusal';

import { findContradictions } from './contradictions';
import { FORMAT_1 } from './format';
import { inOrder } from './inOrder';
import { nameRecord, quoted } from './recordNames';
import { upgrade } from './upgrade';

const logbookSchema = record({
  ...forEachList((name) => {
    const records = list(COLLECTIONS[name].schema);
    return FORMAT_1.lists.includes(name) ? records : v.optional(records, []);
  }),
  prefs: prefsSchema,
});

function describeIssue({ path, message }: v.BaseIssue<unknown>, skipped: number): string {
  const [collection, item] = path!;
  const inRecord = typeof item?.key === 'number';
  const field = path!.slice(inRecord ? 2 : 0).map(({ key }) => key);
  const found = path!.at(-1)!.value;
  const fault = found === undefined ? 'is missing' : `${message}, but is ${quoted(found)}`;
  const owner = inRecord
    ? `${nameRecord(collection.key as ListName, skipped + (item.key as number), item.value)}: `
    : '';
  return `${owner}${field.join('.') || 'it'} ${fault}.`;
}

function parse(schema: v.GenericSchema, data: object, skipped = 0): ParsedLogbook {
  const parsed = v.safeParse(schema, data, { abortEarly: true });
  if (!parsed.success) throw new Refusal(describeIssue(parsed.issues[0], skipped));
  return parsed.output as ParsedLogbook;
}

/** Checks each record's form, and keeps the records in the order given. */
export function parseRecords(data: object): ParsedLogbook {
  return parse(logbookSchema, data);
}

/** The same for one page of a list, which follows `skipped` records. */
export function parsePage(name: ListName, page: unknown[], skipped: number): unknown[] {
  return parse(v.pick(logbookSchema, [name]), { [name]: page }, skipped)[name];
}

/** Checks that the records agree with each other, and makes of them the log that the rules expect. */
export function assembleLogbook(records: ParsedLogbook, version: number): Logbook {
  const ordered = inOrder(records);
  findContradictions(records, ordered, (_, explain) => {
    throw new Refusal(explain());
  });
  return upgrade(ordered, version);
}
