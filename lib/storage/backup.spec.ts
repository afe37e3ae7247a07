import * as fc from 'fast-check';
import * as v from 'valibot';
import { expect, test, vi } from 'vitest';

import { simulateLog } from '@/bench/simulate';
import { withSkinHistory } from '@/bench/skinHistory';
import { LIST_NAMES } from '@/lib/rules/logbook/collections';
import { instant } from '@/lib/rules/logbook/fields';
import { ZONE_BY_ID, ZONES } from '@/lib/rules/logbook/zones';
import { Refusal } from '@/lib/rules/refusal';
import { zoneStates } from '@/lib/rules/sites/status';
import { summarize } from '@/lib/rules/stats/summary';
import { daysEndingOn } from '@/lib/rules/time/calendar';
import { DAY, HOUR, toIso } from '@/lib/rules/time/instants';
import { describeLogbook } from '@/lib/wording/logbookText';
import { caseJson, caseLog, fileOf, logOf, newYork, NOW, sensor, TODAY } from '@/test/support/logs';

import { MAX_BACKUP_BYTES, openBackup, writeBackup } from './backup';

const log = caseLog('failing-sites');
log.placements[0].note = 'irritée 痛 😀\nmoved [{"a": \\"},{"';
log.placements[1].endEstimated = true;
const hour = (count) => toIso(Date.parse(log.skinMarks[0].notedAt) + count * HOUR);
log.skinMarks[0].checks = [
  { at: hour(1), change: 'worse', sizeMm: 20 },
  { at: hour(2), change: 'better', sizeMm: null },
  { at: hour(2), change: 'better', sizeMm: 9 },
  { at: hour(2), change: 'gone', sizeMm: null },
];
log.pauses = logOf([], {
  pauses: [
    [['arm-left'], 9, 2],
    [['arm-left', 'arm-right'], 1],
  ],
}).pauses;
log.earlierZones = [1, 50].map((count) => ({ until: hour(count), infusion: ['arm-left'], sensor: [] }));
log.deviceTypes.push({ ...sensor, id: 'spare', name: 'Spare sensor', createdAt: toIso(NOW) });
log.prefs.sharedPlan = {
  sharedAt: hour(0),
  steps: [
    ['a-deleted-device', 1],
    ['spare', 2],
    [log.deviceTypes[0].id, 2],
    [log.deviceTypes[0].id, 74],
  ].map(([deviceTypeId, count]) => ({ deviceTypeId, at: hour(count), zoneId: 'arm-left', spot: 'upper' })),
};
const clean = writeBackup(log, NOW);
const read = async (content) => (await openBackup(fileOf(content))).logbook;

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
    'as UTF-16, big-endian': Buffer.from(`\ufeff${clean}`, 'utf16le').swap16(),
    'with escapes for all but ASCII': clean.replace(
      /[^\0-~]/g,
      (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    ),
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

const [mark] = logOf([], { marks: [['lump', 'arm-left', 1]] }).skinMarks;
const withMarks = (...patches) =>
  changed((backup) => (backup.skinMarks = patches.map((patch) => ({ ...mark, ...patch }))));

const withPause = (patch) => changed((backup) => (backup.pauses = [{ ...log.pauses[0], ...patch }]));
const withStep = (patch) =>
  changed(
    ({ prefs }) =>
      (prefs.sharedPlan = { sharedAt: hour(0), steps: [{ ...log.prefs.sharedPlan.steps[0], ...patch }] }),
  );
const check = { at: mark.notedAt, change: 'same' };

test('a backup is version 3, with the zones for whoever reads it', () => {
  expect(JSON.parse(clean)).toMatchObject({
    format: 'site-rotation-backup',
    version: 3,
    exportedAt: toIso(NOW),
    zones: ZONES,
  });
  expect(clean.split('\n').length).toBeGreaterThan(log.placements.length);
});

test.each([
  ['2026-01-02 03:04Z', '2026-01-02T03:04:00.000Z'],
  ['2026-01-02T03:04:05,25+01', '2026-01-02T02:04:05.250Z'],
  ['2026-01-02T03:04:05.123456-23:30', '2026-01-03T02:34:05.123Z'],
  ['1900-01-01T00:00Z', '1900-01-01T00:00:00.000Z'],
])('the instant %s is %s', async (text, iso) => {
  expect((await read(changed((_, p) => (p.createdAt = text)))).placements[1].createdAt).toBe(iso);
});

test('each key that version 2 added is optional', async () => {
  const { spot, note, avoidUntil, ...bare } = mark;
  const restored = await read(
    changed((backup, second) => {
      Object.assign(backup, {
        version: 2,
        skinMarks: [bare, { ...mark, id: 'm1', avoidUntil: mark.notedAt }],
      });
      backup.zoneSettings[3].restDaysOverride = 9;
      second.wearDays = 2;
      backup.placements[2].restDays = 5;
    }),
  );
  expect(restored.placements).toMatchObject(
    [
      [3, 14],
      [2, 9],
      [3, 5],
      [3, 14],
    ].map(([wearDays, restDays]) => ({ wearDays, restDays, spot: null, problems: [], endEstimated: false })),
  );
  expect([
    restored.skinMarks[0],
    restored.prefs.trackSpots,
    restored.deviceTypes[0].sameSideAsSensor,
  ]).toEqual([mark, false, false]);
  expect(
    restored.zoneSettings.filter(({ zoneId }) => ZONE_BY_ID[zoneId].extra).map(({ enabled }) => enabled),
  ).toEqual(Array(10).fill(false));
});

test('each key that version 3 added is optional', async () => {
  const { sizeMm, checks, ...bare } = mark;
  const restored = await read(changed((backup) => Object.assign(backup, { version: 3, skinMarks: [bare] })));
  expect(restored).toMatchObject({ skinMarks: [mark], pauses: [], earlierZones: [] });
  expect(restored.placements[0]).toMatchObject({ startEstimated: false, stillOnAt: null });
  expect(restored.prefs).not.toHaveProperty('sharedPlan');
});

test('a "still on" outside its placement is read as a correction would leave it', async () => {
  const { placements } = await read(
    changed(({ placements: [first, second, third] }) => {
      first.stillOnAt = '2020-01-01T00:00Z';
      second.stillOnAt = '2040-01-01T00:00Z';
      third.stillOnAt = third.placedAt;
    }),
  );
  expect(placements.slice(0, 3).map(({ stillOnAt }) => stillOnAt)).toEqual([
    null,
    placements[1].removedAt,
    placements[2].placedAt,
  ]);
});

test.each([
  ['2026-01-15T10:00:00+01:00', '2026-01-15T09:00:00.000Z'],
  ['January', undefined],
  [undefined, undefined],
])('a file that says it was written at %j was written at %j', async (exportedAt, expected) => {
  const content = changed((backup) => Object.assign(backup, { exportedAt }));
  expect((await openBackup(fileOf(content))).exportedAt).toBe(expected);
});

test('the backup of a log whose only device was deleted restores its marks and pauses', async () => {
  const skinOnly = logOf([], { devices: [], marks: [['lump', 'arm-left', 1]], pauses: [[['arm-right'], 1]] });
  expect(await read(writeBackup(skinOnly, NOW))).toEqual(skinOnly);
  expect(describeLogbook(skinOnly, newYork)).toBe('1 skin mark and 1 pause');
});

test('a log is described by what it holds', () => {
  expect(describeLogbook(log, newYork)).toMatch(
    /^\d+ placements up to .+, 2 skin marks, 2 pauses and \d device types$/,
  );
});

test.each(['[', '{},', '[],', '0,', '"\\"",'])(
  'a file of %s over and over is refused before it is parsed',
  async (piece) => {
    const parse = vi.spyOn(JSON, 'parse');
    await expect(read(`{"a":[${piece.repeat(1_000_001)}`)).rejects.toThrow(
      'far more records than the limit of 20,000 placements',
    );
    expect(parse).not.toHaveBeenCalled();
    parse.mockRestore();
  },
);

test('brackets in text do not count, and text that never ends is found to be cut off', async () => {
  const padded = (text) => JSON.stringify({ ...JSON.parse(clean), unknown: text });
  for (const text of ['[,'.repeat(600_000), '"[,'.repeat(600_000)])
    expect(await read(padded(text))).toEqual(log);
  await expect(read(`{"a":"\\n${'['.repeat(1_000_001)}`)).rejects.toThrow('cut off');
});

const SECOND = 'Placement 2 ("00000000-0000-4000-8000-000000000002")';

test.each(
  [
    [' \n', 'The file is empty.'],
    [clean.slice(0, 900), 'cut off'],
    ['date,zone\n', 'not a Site Rotation backup'],
    ['{"readings":[]}', 'not a Site Rotation backup'],
    ['null', 'not a Site Rotation backup'],
    [Buffer.from(clean.replace(/痛 😀/, ''), 'latin1'), 'encoding other than UTF-8'],
    [changed((b) => (b.version = 4)), 'made by a newer version of the app'],
    ...['2', 0, 1.5].map((version) => [changed((b) => (b.version = version)), 'a whole number from 1 to 3']),
    [' \n{"format":', 'cut off'],
    [changed((b) => Object.assign(b, { deviceTypes: [], placements: [] })), 'holds no device type'],
    [changed((b) => (b.placements[0] = 7)), 'Placement 1: it must be a record, but is 7.'],
    [changed((b) => (b.placements = {})), 'placements must be a list, but is a record.'],
    [changed((_, p) => (p.note = [])), 'note must be text of at most 500 characters, but is a list.'],
    [changed((_, p) => (p.note = 'x'.repeat(501))), `but is "${'x'.repeat(40)}…".`],
    ...['a b', 'x'.repeat(65), 7].map((id) => [
      changed((_, p) => (p.id = id)),
      'id must be an id of up to 64',
    ]),
    ...[
      '1899-12-31T23:59Z',
      '9999-01-01T00:00Z',
      '2026-12-30T17:00+24:00',
      '2026-12-30T17:00Z or so',
      '20261230T1700Z',
    ].map((text) => [changed((_, p) => (p.createdAt = text)), 'createdAt must be a real date']),
    [changed((_, p) => (p.spot = 'middle')), `${SECOND} has a spot that its zone lacks, "middle".`],
    [changed((_, p) => (p.problems = ['itchy'])), 'problems.0 must be "highGlucose" or "blocked"'],
    [changed((_, p) => (p.wearDays = 31)), 'wearDays must be a whole number from 1 to 30'],
    [changed((_, p) => (p.endEstimated = 'yes')), 'endEstimated must be true or false'],
    [withMarks({ kind: 'wart' }), 'Skin mark 1 ("m0"): kind must be "lump"'],
    [withMarks({ spot: 'upper-outer' }), 'Skin mark 1 ("m0") has a spot that its zone lacks'],
    [withMarks({ avoidUntil: '2020-01-01T00:00Z' }), 'Skin mark 1 ("m0") ends before it was noted.'],
    [withMarks({}, {}), 'Skin mark 2 ("m0") repeats the id of number 1.'],
    [
      withMarks({ checks: [check, { ...check, at: '2020-01-01T00:00Z' }] }),
      'Skin mark 1 ("m0") was checked before it was noted.',
    ],
    [withMarks({ checks: [{ ...check, change: 'bigger' }] }), 'checks.0.change must be "better" or "same"'],
    [
      withMarks({ checks: [{ ...check, sizeMm: 201 }] }),
      'checks.0.sizeMm must be a whole number from 1 to 200',
    ],
    [withMarks({ sizeMm: 2.5 }), 'sizeMm must be a whole number from 1 to 200, but is 2.5'],
    [withMarks({ checks: Array(5000).fill(check) }, { id: 'm1', checks: [check] }), 'limit of 5,000 checks'],
    [withPause({ until: '2020-01-01T00:00Z' }), 'Pause 1 ("z0") ends before it starts.'],
    [withPause({ zoneIds: [] }), 'Pause 1 ("z0"): zoneIds must name at least one zone'],
    [withPause({ zoneIds: ['nose'] }), 'zoneIds.0 must be one of the 26 zones'],
    [changed((b) => (b.pauses = Array(501).fill(0))), 'limit of 500 pauses'],
    [changed((b) => (b.earlierZones = [log.earlierZones[0], log.earlierZones[0]])), 'Earlier zone list 2'],
    [withStep({ spot: 'upper-outer' }), `prefs.sharedPlan.steps.0.spot must be one of its zone's spots`],
    [withStep({ zoneId: 'nose' }), 'prefs.sharedPlan.steps.0.zoneId must be one of the 26 zones'],
    [changed((_, p) => (p.stillOnAt = 'today')), `${SECOND}: stillOnAt must be a real date`],
    [changed((b) => (b.skinMarks = Array(2001).fill(0))), 'limit of 2,000 skin marks'],
    [changed((b) => (b.deviceTypes = Array(201).fill(0))), 'limit of 200 device types'],
    [changed((b) => (b.deviceTypes = Array(200).fill(0))), 'Device type 1: it must be a record'],
    [changed((b) => delete b.placements), 'placements is missing'],
    [changed((_, p) => (p.placedAt = '2026-02-30T17:00:00.000Z')), `${SECOND}: placedAt must be a real date`],
    [changed((_, p) => (p.placedAt = '2026-12-30T17:00:00')), 'but is "2026-12-30T17:00:00"'],
    [changed((_, p) => (p.zoneId = 'nose')), `${SECOND}: zoneId must be one of the 26 zones, but is "nose"`],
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

test('a file past 80 MB is refused unread', async () => {
  const bytes = () => Promise.reject(new Error('It was read'));
  await expect(openBackup({ size: MAX_BACKUP_BYTES + 1, bytes })).rejects.toThrow('limit of 80 MB');
  await expect(openBackup({ size: 80 * 2 ** 20, bytes })).rejects.toThrow('It was read');
});

test('one whose size is not known is refused once it is read', async () => {
  const bytes = async () => new Uint8Array(MAX_BACKUP_BYTES + 1);
  await expect(openBackup({ size: null, bytes })).rejects.toThrow('limit of 80 MB');
});

test('the backup of a log that is full in every list, with ten years of daily changes of zones, restores', async () => {
  // JSON takes six bytes for each of these.
  const note = '\u0001'.repeat(500);
  const { skinMarks, pauses, ...lists } = withSkinHistory(
    simulateLog({ count: 20_000, seed: 1, now: NOW, note }),
    1,
    NOW,
  );
  const everyZone = ZONES.map(({ id }) => id);
  const full = {
    ...lists,
    skinMarks: skinMarks.map((each) => ({ ...each, note })),
    pauses: pauses.map((each) => ({ ...each, note, zoneIds: everyZone })),
    earlierZones: Array.from({ length: 3650 }, (_, day) => ({
      until: toIso(day * DAY),
      infusion: everyZone,
      sensor: everyZone,
    })),
  };
  const restored = await read(writeBackup(full, NOW));
  expect(LIST_NAMES.map((name) => restored[name].length)).toEqual([2, 26, 20_000, 2000, 500, 3650]);
});

test('an instant as the app writes it is taken on just the days that exist', () => {
  for (const year of [2026, 2028]) {
    for (let month = 0; month <= 13; month += 1) {
      for (let day = 0; day <= 32; day += 1) {
        const text = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}T23:59:59.999Z`;
        expect(v.is(instant, text), text).toBe(new Date(text).toJSON() === text);
      }
    }
  }
  for (const time of ['24:00:00', '23:60:00', '23:59:60'])
    expect(v.is(instant, `2026-01-01T${time}.000Z`)).toBe(false);
});

test('a mutated backup is restored whole or refused', async () => {
  const good = {
    ...JSON.parse(
      writeBackup(
        {
          ...caseLog('overdue-and-shared'),
          skinMarks: [log.skinMarks[0]],
          pauses: log.pauses,
          earlierZones: log.earlierZones,
          prefs: log.prefs,
        },
        NOW,
      ),
    ),
    zones: 0,
  };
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
        expect(zoneStates(result, result.deviceTypes[0], NOW)).toHaveLength(26);
        expect(summarize(result, daysEndingOn(TODAY, 90), newYork, NOW).zones.length).toBeGreaterThanOrEqual(
          16,
        );
      },
    ),
    { seed: 7, numRuns: 600 },
  );
  expect(outcomes).toEqual(new Set(['refused', 'restored']));
});

test.each([
  ['id', 'has a space', /id of up to 64/],
  ['id', 'x'.repeat(65), /id of up to 64/],
  ['id', 7, /id of up to 64/],
  ['endEstimated', 'yes', /must be true or false/],
  ['problems', 'bled', /must be a list/],
  ['problems', ['itch'], /must be "highGlucose" or "blocked"/],
  ['zoneId', 'nose', /must be one of the 26 zones/],
  ...['on 2026-05-01T10:00Z', '2026-05-01T10:00Z!', '2026-04-31T10:00Z', '1899-05-01T10:00Z'].map((time) => [
    'createdAt',
    time,
    /must be a real date and time/,
  ]),
])('a placement whose %s is %j is refused, with the cause', async (key, value, cause) => {
  const backup = JSON.parse(clean);
  backup.placements[0][key] = value;
  await expect(read(JSON.stringify(backup))).rejects.toThrow(new RegExp(`^Placement 1\\b.*${cause.source}`));
});

test('a placement that came off as it went on is restored', async () => {
  const backup = JSON.parse(clean);
  const [first] = backup.placements;
  first.removedAt = first.placedAt;
  expect((await read(JSON.stringify(backup))).placements[0]).toEqual(first);
});
