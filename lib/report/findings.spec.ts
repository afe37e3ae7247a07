import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { ZONES } from '@/lib/rules/logbook/zones';
import { boundsOf, daysEndingOn } from '@/lib/rules/time/calendar';
import { DAY, toIso } from '@/lib/rules/time/instants';
import { upgrade } from '@/lib/storage/upgrade';
import { placeText } from '@/lib/wording/words';
import { ABDOMEN, isoAgo, logOf, newYork, pump, sensor, TODAY } from '@/test/support/logs';
import { randomLogs } from '@/test/support/randomLog';
import {
  findingsFor,
  findingsIn,
  pageOf,
  reportOf,
  summaryFor,
  summaryIn,
  TABLES,
  textOf,
  visitRowsIn,
} from '@/test/support/reports';

import { reportHtml } from './document';
import { reportText } from './plainText';
import { spreadsheetCsv } from './spreadsheet';

const blocked = { problems: ['blocked'] };

/** A set every three days up to now, on these places in turn. */
const inTurn = (places, fieldsOf = () => ({})) =>
  places.map((place, turn) => [pump, place, 3 * (places.length - turn) - 1, null, fieldsOf(turn, place)]);
const zoneIds = (count) => ZONES.slice(0, count).map(({ id }) => id);
const check = (days, change, sizeMm = null) => ({ at: isoAgo(days), change, sizeMm });
const lumpOn = (place, sizeMm, ...checks) => ['lump', place, 80, null, { sizeMm, checks }];
const firstFinding = (marks, placements = []) => findingsFor(logOf(placements, { marks }))[0];
const UNUSED = 'No use logged since it was noted.';

describe('a lump', () => {
  test.each([
    [
      'checked worse, worse, then the same',
      [lumpOn('arm-left', null, check(60, 'worse'), check(40, 'worse'), check(20, 'same'))],
      'worse',
      'Noted 18 Oct; worse on 7 Nov; worse on 27 Nov; the same on 17 Dec.',
    ],
    [
      'checked worse, then marked again',
      [lumpOn('arm-left', null, check(60, 'worse')), ['lump', 'arm-left', 20]],
      'worse',
      'Noted 18 Oct; worse on 7 Nov; noted again 17 Dec.',
    ],
    [
      'of 10, 30 and 20 mm',
      [lumpOn('arm-left', 10, check(60, 'worse', 30), check(20, 'better', 20))],
      'better',
      'Noted 18 Oct, 10 mm; worse on 7 Nov, 30 mm; better on 17 Dec, 20 mm.',
    ],
    [
      'called the same, but wider',
      [lumpOn('arm-left', 10, check(20, 'same', 30))],
      'worse',
      'Noted 18 Oct, 10 mm; the same on 17 Dec, 30 mm.',
    ],
    [
      'called better, but wider',
      [lumpOn('arm-left', 10, check(20, 'better', 12))],
      'better',
      'Noted 18 Oct, 10 mm; better on 17 Dec, 12 mm.',
    ],
    [
      'whose greatest width is before its last three checks',
      [
        lumpOn(
          'arm-left',
          10,
          check(70, 'worse', 40),
          ...[60, 40, 30, 20].map((days) => check(days, 'same')),
        ),
      ],
      'worse',
      'Noted 18 Oct, 10 mm; worse on 28 Oct, 40 mm; the same on 27 Nov; the same on 7 Dec; the same on 17 Dec.',
    ],
  ])('%s', (_, marks, verdict, course) => {
    expect(firstFinding(marks)).toBe(`A Lump, ${verdict}: back of left arm. ${course} ${UNUSED}`);
  });

  test('that tripled is A among four that are better, and each has a row for the visit', () => {
    const marks = [
      lumpOn('thigh-outer-right', 10, check(30, 'worse', 30)),
      ...ABDOMEN.map((zoneId) => lumpOn(zoneId, null, check(10, 'better'))),
    ];
    const page = pageOf(logOf([], { marks }));
    expect(findingsIn(page)[0]).toBe(
      `A Lump, worse: right outer thigh. Noted 18 Oct, 10 mm; worse on 7 Dec, 30 mm. ${UNUSED}`,
    );
    expect(
      findingsIn(page)
        .map(([bullet]) => bullet)
        .join(''),
    ).toBe('ABCD••');
    expect([visitRowsIn(page)[0], visitRowsIn(page)[4]]).toEqual([
      'A Lump: right outer thigh',
      'Lump: abdomen upper-left',
    ]);
  });

  test.each([
    [[60, 30], true],
    [[394, 364], true],
    [[396, 366], false],
    [[60, 30, { checks: [check(5, 'gone')] }], false],
  ])('avoided for %j days ago is not found gone: %j', (times, isOpen) => {
    const page = pageOf(logOf([], { marks: [['lump', 'arm-left', ...times]] }));
    expect(findingsIn(page)[0].startsWith('A Lump, not found gone: back of left arm.')).toBe(isOpen);
    expect(visitRowsIn(page)).toEqual(isOpen ? ['A Lump: back of left arm'] : []);
  });

  test('that was checked worse, ran out and was marked again keeps what was known of it', () => {
    const marks = [
      ['lump', 'arm-left', 80, 40, { checks: [check(60, 'worse', 30)] }],
      ['lump', 'arm-left', 20],
    ];
    expect(findingsFor(logOf([], { marks }))).toEqual([
      'A Lump, not rechecked: back of left arm. Noted 17 Dec. No use logged since. An earlier lump here was never found gone: noted 18 Oct; worse on 7 Nov, 30 mm.',
    ]);
  });

  test('that was used, and then ran out, is told once and still has its row', () => {
    const page = pageOf(
      logOf(
        [3, 0.5].map((days) => [pump, 'arm-left', days]),
        { marks: [['lump', 'arm-left', 9, 1]] },
      ),
    );
    expect(findingsIn(page)).toEqual([
      expect.stringMatching(/^A Lump, used while marked.*no check says that it has gone\. 2 sets went on it/),
    ]);
    expect(visitRowsIn(page)).toHaveLength(1);
  });

  test('from a format 1 note, in a zone that was used again, is not found gone and was used since', () => {
    const page = pageOf(
      upgrade(
        logOf([
          [pump, 'arm-left', 60, 57, 'Lump'],
          [pump, 'arm-left', 20, 17],
        ]),
        1,
      ),
    );
    expect(findingsIn(page)[0]).toMatch(
      /^A Lump, not found gone: .*Found after a set came off\..*Used since it was noted\. 1 set went on it in this range, on 17 Dec\.$/,
    );
    expect(TABLES.marks(page)[1]).toMatch(/not found gone\|once afterwards$/);
  });

  test.each([
    [[120, 100], '2 sets went on it before this range, last on 28 Sep 2026. No use logged in this range.'],
    [
      [100, 20],
      '1 set went on it in this range, on 17 Dec. 1 set went on it before this range, on 28 Sep 2026.',
    ],
  ])('used %j days ago has its use in the range and before it told apart', (days, use) => {
    const placements = days.map((placed) => [pump, 'arm-left', placed, placed - 3]);
    expect(firstFinding([['lump', 'arm-left', 130]], placements)).toBe(
      `A Lump, not rechecked: back of left arm. Noted 29 Aug 2026. ${use}`,
    );
  });

  test('with 60 days of no log after it has no use logged, and is nowhere "not used"', () => {
    const page = pageOf(logOf([[pump, 'arm-right', 63, 60]], { marks: [['lump', 'arm-left', 60]] }));
    expect(findingsIn(page)[0]).toMatch(/No use logged since\.$/);
    expect(textOf(page)).not.toMatch(/not used/i);
  });

  test.each([
    [2, true],
    [5, false],
  ])('under a set placed %i days ago has one on it now: %j', (days, isOn) => {
    expect(
      firstFinding([['lump', 'arm-left', 9]], [[pump, 'arm-left', days]]).endsWith('One is on it now.'),
    ).toBe(isOn);
  });

  test('on a spot may have been used by a placement that has none', () => {
    expect(firstFinding([['lump', 'arm-left/upper', 80]], [[pump, 'arm-left', 2]])).toMatch(
      /Oct\. 1 set with no spot logged may have gone on it\.$/,
    );
  });

  test('past the twelfth is counted, and has its row overleaf', () => {
    const page = pageOf(logOf([], { marks: zoneIds(14).map((id) => ['lump', id, 100]) }));
    expect(findingsIn(page).at(-1)).toMatch(/^And 2 more findings/);
    expect(page.split('class="list"').map((part) => visitRowsIn(part).length)).toEqual([12, 2]);
  });
});

describe('much is missing', () => {
  test('under a set dated "Yesterday" and replaced 45 days later', () => {
    const page = pageOf(
      logOf([
        [pump, 'arm-left', 46, null, { startEstimated: true }],
        [pump, 'arm-right', 1],
      ]),
    );
    expect(findingsIn(page)).toEqual(['• Much is missing from the log of sets: 42 of 47 days.']);
    expect(summaryIn(page).Log).toMatch(/Longest gap: 24 Nov to 5 Jan\. 1 logged time is an estimate\.$/);
    expect(TABLES.placements(page)[1]).toMatch(/May hide changes that were not logged\.$/);
  });

  test('with sensors, but no set since three weeks before the range', () => {
    const sensors = zoneIds(10).map((id, turn) => [sensor, id, 95 - 10 * turn]);
    expect(findingsFor(logOf([[pump, 'arm-left', 114, 111], ...sensors]))).toEqual([
      '• Much is missing from the log of sets: all 90 days.',
    ]);
  });

  test('in a 60-day gap, beside which three old bruises are no finding', () => {
    const marks = zoneIds(3).map((id) => ['bruise', id, 80, 70]);
    const log = logOf(
      [
        [pump, 'arm-left', 65, 62],
        [pump, 'arm-right', 2],
      ],
      { marks },
    );
    expect(findingsFor(log)).toEqual(['• Much is missing from the log of sets: 60 of 66 days.']);
    expect(summaryFor(log).Skin).toBe('3 bruises, no longer marked.');
  });

  test.each([
    [7, 7, true],
    [7, 6.9, false],
    [8, 7, false],
  ])('after %i sets and %d days of none: %j', (sets, days, isMuch) => {
    const placements = zoneIds(sets).map((id, turn) => [
      pump,
      id,
      days + 3 * (sets - turn),
      days + 3 * (sets - turn - 1),
    ]);
    expect(findingsFor(logOf(placements))[0].includes('Much is missing')).toBe(isMuch);
  });
});

test('nothing stands out in eight sets of a new log, a scar, a bruise and a pause that was kept', () => {
  const holds = {
    marks: [
      ['scar', 'arm-left', 9],
      ['bruise', 'arm-right', 3, -11],
    ],
    pauses: [[['buttock-left'], 20]],
  };
  const page = pageOf(logOf(inTurn(zoneIds(8)), holds));
  expect(findingsIn(page)).toEqual(['Nothing stands out in the log.']);
  expect(summaryIn(page).Skin).toBe(
    '1 bruise. 1 scar. Left upper buttock paused since 17 Dec: no use logged.',
  );
});

test("the findings come in order, and a zone's marks share a letter", () => {
  const marks = [
    ['lump', 'buttock-left', 200, 100],
    ['rash', 'arm-right', 9],
    ['other', 'arm-left/lower', 9],
    ['bruise', 'chest-right', 9],
    ['lump', 'arm-left/upper', 9],
  ];
  const log = logOf(inTurn(zoneIds(2)), { marks, pauses: [[['chest-left'], 20]] });
  expect(
    reportOf(log).findingTexts.map(({ letter, facts }) => [letter, ...facts.map(({ said }) => said[0].text)]),
  ).toEqual([
    ['A', 'Lump, not rechecked: back of left arm, upper spot.', 'Other mark: back of left arm, lower spot.'],
    ['B', 'Bruise, used while marked: right upper chest.'],
    ['C', 'Used while paused: left upper chest.'],
    ['D', 'Rash: back of right arm.'],
    [undefined, 'Lump, not found gone: left upper buttock.'],
  ]);
});

test.each([
  [
    ['arm-left', 'arm-right', 'arm-left/upper'],
    '• Repeated rashes: back of arms. Noted on 3 places in this range, after 3 sensors.',
  ],
  [['arm-left', 'arm-right', 'arm-left'], undefined],
])('rashes left by sensors on %j', (places, line) => {
  const placements = places.map((place, turn) => [sensor, place, 85 - 30 * turn, 75 - 30 * turn]);
  const marks = places.map((place, turn) => [
    'rash',
    place,
    75 - 30 * turn,
    61 - 30 * turn,
    { placementId: `p${turn}` },
  ]);
  expect(findingsFor(logOf(placements, { marks })).find((text) => text.includes('Repeated'))).toBe(line);
});

describe('the findings say no more and no less than is true of', () => {
  test.each([
    [
      15,
      '• Sets often have trouble: 15 zones. 15 of 16 had a problem (blocked or leaking) or came off early.',
    ],
    [5, expect.stringContaining('5 of 16 had a problem')],
    [4, 'Nothing stands out in the log.'],
  ])('%i of 16 sets blocked, each in another zone', (count, line) => {
    const placements = inTurn(zoneIds(16), (turn) => ((5 * turn + 4) % 16 < count ? blocked : {}));
    expect(findingsFor(logOf(placements))).toEqual([line]);
  });

  test('four zones a little short of rest, and a thigh where 3 of 3 sets failed', () => {
    const places = Array(3)
      .fill(['thigh-front-left', ...ABDOMEN, ...ABDOMEN])
      .flat();
    const log = logOf(
      inTurn(places, (_, place) => (ABDOMEN.includes(place) ? {} : blocked)),
      { only: places },
    );
    expect(findingsFor(log)).toEqual([
      'A Sets do worse in the left front thigh. In this range, 3 of 3 there had a problem (blocked or leaking) or came off early, against 0 of 23 elsewhere.',
      '• Sets often go on unrested skin: abdomen. 20 of 27 went on before the planned rest was over.',
    ]);
  });

  test.each([
    [0, 'none confirmed). An unconfirmed one may hide a change that was not logged.'],
    [1, '1 confirmed). An unconfirmed one may hide a change that was not logged.'],
    [3, 'all confirmed).'],
  ])('three sets logged for six days each, with %i confirmed', (confirmed, trust) => {
    const placements = [18, 12, 6].map((days, turn) => [
      pump,
      ZONES[turn].id,
      days,
      days - 6,
      { stillOnAt: turn < confirmed ? isoAgo(days - 6) : null },
    ]);
    expect(findingsFor(logOf(placements))).toEqual([
      `• Sets are often logged as worn longer than planned. 3 of 3 went over by more than a day (longest 6.0 d, ${trust}`,
    ]);
  });

  test.each([
    [32, 27, '• Sets crowd into the abdomen upper-left and abdomen upper-right. 27 of 32 went there.'],
    [8, 6, '• Sets crowd into the abdomen upper-left and abdomen upper-right. 6 of 8 went there.'],
    [9, 6, undefined],
    [7, 7, undefined],
  ])('%i sets, of which %i are in two zones', (count, crowded, line) => {
    const placements = Array.from({ length: count }, (_, turn) => {
      const { id, spots } = ZONES[turn < crowded ? 2 + (turn % 2) : 4 + (turn - crowded)];
      return [pump, `${id}/${spots[(turn >> 1) % spots.length].id}`, 2.75 * (count - turn)];
    });
    expect(findingsFor(logOf(placements)).find((text) => text.includes('crowd'))).toBe(line);
  });

  test.each([
    [pump, 2 - 1000 / DAY, '1.9 d', 'early'],
    [pump, 2.01, '2.0 d', undefined],
    [pump, 3.99, '4.0 d', undefined],
    [pump, 4.01, '4.1 d', 'long'],
    [sensor, 6.66, '6.6 d', 'early'],
    [sensor, 6.67, '6.7 d', undefined],
  ])('a wear near a limit: %#', (device, days, text, length) => {
    const log = logOf([[device, 'arm-left', 20, 20 - days]], { devices: [device] });
    expect([
      TABLES.placements(pageOf(log))[1].split('|')[2],
      summaryFor(log)[device.name].match(/worn (.*?) planned/)[1],
      reportOf(log).summary.wears[0].length,
    ]).toEqual([text, `${text} of ${device.wearDays}`, length]);
  });
});

test('page one accounts for every lump in force, every placement on held skin and every problem', () => {
  const [start, end] = boundsOf(daysEndingOn(TODAY, 90), newYork).map(toIso);
  const endOfMark = ({ avoidUntil, checks }) =>
    [avoidUntil ?? '~', ...checks.filter(({ change }) => change === 'gone').map(({ at }) => at)].sort()[0];
  const sum = (numbers) => numbers.reduce((total, number) => total + Number(number), 0);

  const property = fc.property(randomLogs(), (log) => {
    const page = pageOf(log);
    const lines = findingsIn(page);
    const inRange = log.placements.filter(({ placedAt }) => placedAt >= start);
    const lumps = log.skinMarks.filter((mark) => mark.kind === 'lump' && endOfMark(mark) >= end);
    for (const lump of lumps)
      expect(visitRowsIn(page).map((row) => row.split('Lump: ')[1])).toContain(placeText(lump).toLowerCase());
    if (lumps.length > 0) expect(lines[0]).toMatch(/^A Lump, /);

    const onMark = ({ zoneId, spot, placedAt }) =>
      log.skinMarks.some(
        (mark) =>
          mark.zoneId === zoneId &&
          [null, spot].includes(mark.spot) &&
          mark.notedAt <= placedAt &&
          placedAt < endOfMark(mark),
      );
    const inPause = ({ zoneId, placedAt }) =>
      log.pauses.some(
        ({ zoneIds, from, until }) =>
          zoneIds.includes(zoneId) && from <= placedAt && placedAt < (until ?? '~'),
      );
    const held = inRange.filter((placement) => onMark(placement) || inPause(placement));
    expect(Number(page.match(/<b>(\d+) went on [a-z ]+ skin/)?.[1] ?? 0)).toBe(held.length);
    const { facts } = reportOf(log);
    const told = facts.flatMap((fact) => (fact.mark ?? fact.pause)?.used ?? []);
    expect(held.filter((placement) => !told.includes(placement))).toEqual([]);

    const troubled = Object.values(summaryIn(page)).map(
      (line) => line.match(/(\d+) had a problem/)?.[1] ?? 0,
    );
    expect(sum(troubled)).toBe(inRange.filter(({ problems }) => problems.length > 0).length);
  });
  fc.assert(property, { seed: 1218, numRuns: 120 });
});

test('with notes off, no note of a placement, a mark or a pause is in any file', () => {
  const property = fc.property(randomLogs(), (log) => {
    const filesOf = (notes) => {
      const report = reportOf(log, { notes });
      return [reportHtml(report, 'stylesheet'), spreadsheetCsv(report, log.skinMarks), reportText(report)];
    };
    const { carriedOver, wears, marks, pauses } = reportOf(log).summary;
    expect(filesOf(true)[0].split('SECRET')).toHaveLength(
      [...carriedOver, ...wears, ...marks, ...pauses, ...pauses.slice(-4)].length + 1,
    );
    expect(filesOf(false).join()).not.toContain('SECRET');
  });
  fc.assert(property, { seed: 1218, numRuns: 30 });
});
