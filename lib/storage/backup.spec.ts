import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { simulateLog } from '@/bench/simulate';
import { daysEndingOn } from '@/lib/rules/calendar';
import { Refusal } from '@/lib/rules/refusal';
import { zoneStates } from '@/lib/rules/status';
import { summarize } from '@/lib/rules/summary';
import { caseJson, caseLog, fileOf, newYork, NOW, TODAY } from '@/test/support/logs';

import { MAX_BACKUP_BYTES, readBackup, writeBackup } from './backup';

const log = caseLog('two-devices');
log.placements[0].note = 'irritée 痛 😀\nmoved';
const clean = writeBackup(log, NOW);
const read = (content) => readBackup(fileOf(content));

const reversed = (value) =>
  Array.isArray(value) && typeof value[0] === 'object'
    ? value.map(reversed).reverse()
    : value?.constructor === Object
      ? Object.fromEntries(
          Object.entries(value)
            .reverse()
            .map(([key, inner]) => [key, reversed(inner)]),
        )
      : value;

const inOffset = (hours, suffix) =>
  clean.replace(
    /"(\d{4}-[^"]+Z)"/g,
    (_, iso) => `"${new Date(Date.parse(iso) + hours * 36e5).toISOString().slice(0, 19)}${suffix}"`,
  );

test.each(
  Object.entries({
    'as written': clean,
    'with a byte-order mark': `\ufeff${clean}`,
    'as UTF-16': Buffer.from(`\ufeff${clean}`, 'utf16le'),
    'with CRLF': `${clean.replaceAll('\n', '\r\n')}\r\n`,
    're-indented': JSON.stringify(JSON.parse(clean), null, '\t'),
    reordered: JSON.stringify(reversed(JSON.parse(clean))),
    'in +05:30': inOffset(5.5, '+05:30'),
    'in -0800': inOffset(-8, '-0800'),
    'with keys that it does not know': JSON.stringify({ ...JSON.parse(clean), zones: 7, extra: true }),
  }),
)('a backup %s restores whole', async (_, content) => {
  expect(await read(content)).toEqual(log);
});

function changed(edit) {
  const backup = caseJson('four-even');
  edit(backup, backup.placements[1]);
  return JSON.stringify(backup);
}

const SECOND = 'Placement 2 ("00000000-0000-4000-8000-000000000002")';

test.each(
  [
    [' \n', 'The file is empty.'],
    [clean.slice(0, 900), 'cut off'],
    ['date,zone\n', 'not a Site Rotation backup'],
    ['{"readings":[]}', 'not a Site Rotation backup'],
    ['null', 'not a Site Rotation backup'],
    [Buffer.from(clean.replace(/痛 😀/, ''), 'latin1'), 'encoding other than UTF-8'],
    [changed((b) => (b.version = 2)), 'made by a newer version of the app'],
    [changed((b) => delete b.placements), 'placements is missing'],
    [changed((_, p) => (p.placedAt = '2026-02-30T17:00:00.000Z')), `${SECOND}: placedAt must be a real date`],
    [changed((_, p) => (p.placedAt = '2026-12-30T17:00:00')), 'but is "2026-12-30T17:00:00"'],
    [changed((_, p) => (p.zoneId = 'nose')), `${SECOND}: zoneId must be one of the 16 zones, but is "nose"`],
    [changed((_, p) => (p.deviceTypeId = 'gone')), `${SECOND} has an unknown device type, "gone"`],
    [changed((_, p) => delete p.note), `${SECOND}: note is missing`],
    [changed((_, p) => (p.removedAt = '2020-01-01T00:00:00Z')), `${SECOND} was removed before it was placed`],
    [changed((_, p) => (p.removedAt = null)), `${SECOND} overlaps Placement 3`],
    [changed((b, p) => (b.placements[3].id = p.id)), 'repeats the id of number 2'],
    [changed((b) => b.zoneSettings.push(b.zoneSettings[0])), 'Zone setting 17 ("chest-left") repeats'],
    [
      changed((b) => (b.deviceTypes[0].wearDays = 0)),
      'wearDays must be a whole number from 1 to 30, but is 0',
    ],
    [changed((b) => (b.prefs.orientation = 'up')), 'prefs.orientation must be "self" or "mirror"'],
    [changed((b) => (b.placements = Array(20_001).fill(0))), 'limit of 20,000 placements'],
  ].map(([content, cause]) => ({ content, cause })),
)('is refused with: $cause', async ({ content, cause }) => {
  const error = await read(content).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Refusal);
  expect(error.message).toContain(cause);
});

test('a file past 50 MB is refused unread', async () => {
  const bytes = () => Promise.reject(new Error('It was read'));
  await expect(readBackup({ size: MAX_BACKUP_BYTES + 1, bytes })).rejects.toThrow('limit of 50 MB');
});

test('the backup of a full log with full notes is within the limit', () => {
  const full = simulateLog({ count: 20_000, seed: 1, now: NOW, note: '😀'.repeat(500) });
  expect(Buffer.byteLength(writeBackup(full, NOW))).toBeLessThan(MAX_BACKUP_BYTES);
});

test('a mutated backup is restored whole or refused', async () => {
  const good = caseJson('overdue-and-shared');
  const slots = (value, path = []) =>
    value && typeof value === 'object'
      ? Object.keys(value).flatMap((key) => [[...path, key], ...slots(value[key], [...path, key])])
      : [];
  const lookalikes = fc.constantFrom(
    undefined,
    null,
    '__proto__',
    'arm-left',
    '0000-01-01T00:00:00Z',
    ...good.placements.flatMap(Object.values),
  );
  const edits = fc.array(
    fc.tuple(fc.constantFrom(...slots(good)), fc.oneof(lookalikes, fc.jsonValue({ maxDepth: 1 }))),
    { minLength: 1, maxLength: 2 },
  );
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(
      edits,
      fc.option(fc.tuple(fc.nat(), fc.nat(255)), { freq: 2 }),
      async (changes, flip) => {
        const backup = structuredClone(good);
        for (const [path, value] of changes) {
          const owner = path.slice(0, -1).reduce((inner, key) => inner?.[key], backup);
          Reflect.set(Object(owner), path.at(-1), structuredClone(value));
        }
        const bytes = Buffer.from(JSON.stringify(backup));
        if (flip) bytes[flip[0] % bytes.length] = flip[1];

        const result = await read(bytes).catch((error) => error);
        outcomes.add(result instanceof Error ? 'refused' : 'restored');
        if (result instanceof Error) return void expect(result).toBeInstanceOf(Refusal);
        expect(result.placements).toHaveLength(JSON.parse(bytes).placements.length);
        expect(await read(writeBackup(result, NOW))).toEqual(result);
        expect(zoneStates(result, result.deviceTypes[0], NOW)).toHaveLength(16);
        expect(summarize(result, daysEndingOn(TODAY, 90), newYork).zones).toHaveLength(16);
      },
    ),
    { seed: 7, numRuns: 1500 },
  );
  expect(outcomes).toEqual(new Set(['refused', 'restored']));
});
