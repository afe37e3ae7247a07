import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { ZONE_BY_ID, ZONES } from '@/lib/rules/logbook/zones';
import { boundsOf, daysEndingOn } from '@/lib/rules/time/calendar';
import { DAY, toIso } from '@/lib/rules/time/instants';
import { ABDOMEN, isoAgo, logOf, newYork, pump, sensor, TODAY } from '@/test/support/logs';
import { randomLogs } from '@/test/support/randomLog';
import {
  closeUpIn,
  findingsFor,
  findingsIn,
  pageOf,
  reportOf,
  TABLES,
  textOf,
  visitRowsIn,
} from '@/test/support/reports';

import { reportHtml } from './document';
import { spreadsheetCsv } from './spreadsheet';

const blocked = { problems: ['blocked'] };

/** A set every three days up to now, on these places in turn. */
const inTurn = (places, fieldsOf = () => ({})) =>
  places.map((place, turn) => [pump, place, 3 * (places.length - turn) - 1, null, fieldsOf(turn, place)]);
const zoneIds = (count) => ZONES.slice(0, count).map(({ id }) => id);
const lettersOf = (log) => reportOf(log).findings.zones.map(({ usage }) => usage.zone.id);

describe('the findings hide nothing, and say nothing untrue, about', () => {
  test('15 of 16 sets blocked, each in another zone', () => {
    const placements = inTurn(zoneIds(16), (turn) => (turn < 15 ? blocked : {}));
    expect(findingsFor(logOf(placements))).toEqual(['• 15 of 16 sets had a problem (blocked or leaking).']);
    expect(findingsFor(logOf(placements, { marks: [['bruise', 'chest-left', 80, 70]] }))).toEqual([
      '• 15 of 16 sets had a problem (blocked or leaking), 14 of them outside the lettered zones.',
      expect.stringMatching(/^A Left upper chest: bruise/),
    ]);
  });

  test('sets blocked everywhere, beside a zone where two came off early', () => {
    const early = [80, 60].map((days) => [pump, 'buttock-right', days, days - 1]);
    expect(findingsFor(logOf([...early, ...inTurn(zoneIds(15), () => blocked)])).slice(0, 2)).toEqual([
      '• 15 of 17 sets had a problem (blocked or leaking).',
      'A Right upper buttock: 2 of 2 came off early.',
    ]);
  });

  test.each([
    ['/upper', 'lump at the upper spot'],
    ['', 'lump'],
  ])('three sets put on a lump at arm-left%s', (spot, name) => {
    const placements = [60, 40, 20].map((days) => [pump, 'arm-left/upper', days, days - 3]);
    const page = pageOf(logOf(placements, { marks: [['lump', `arm-left${spot}`, 80]] }));
    expect(findingsIn(page)[0]).toBe(
      `A Back of left arm: ${name}, since 18 Oct. Used 3 times since, last on 17 Dec.`,
    );
    expect(TABLES.zones(page)[1]).toMatch(/^Back of left arm A\|3/);
    expect(textOf(page)).toContain('3 went on marked or paused skin. The score does not count this.');
  });

  test('a placement with no spot in a zone that has a marked one', () => {
    const page = pageOf(logOf([[pump, 'arm-left', 2]], { marks: [['lump', 'arm-left/upper', 80]] }));
    expect(findingsIn(page)[0]).toMatch(/May have been used since: 1 placement in this zone has no spot\.$/);
    expect(textOf(page)).toContain('1 may have gone on marked skin.');
  });

  test('four lumps cleared in October, and one found last week', () => {
    const marks = [...ABDOMEN.map((zoneId) => ['lump', zoneId, 100, 80]), ['lump', 'thigh-outer-right', 7]];
    const page = pageOf(logOf([], { marks }));
    expect([findingsIn(page)[0], findingsIn(page)[4], visitRowsIn(page)]).toEqual([
      'A Right outer thigh: lump, since 30 Dec. Not used since.',
      '• 1 more zone. Past lump, not used: abdomen upper-right.',
      ['A whole zone'],
    ]);
  });

  test('four zones a little short of rest, and a thigh where 3 of 3 sets failed', () => {
    const places = Array(3)
      .fill([...ABDOMEN, ...ABDOMEN, 'thigh-front-left'])
      .flat();
    const log = logOf(
      inTurn(places, (_, place) => (ABDOMEN.includes(place) ? {} : blocked)),
      { only: places },
    );
    expect(findingsFor(log)).toEqual([
      'A Left front thigh: 3 of 3 sets here had a problem (blocked or leaking), against 0 of 24 elsewhere.',
      '• 20 placements went into skin that had not finished resting: abdomen upper-left (5), abdomen upper-right (5), abdomen lower-left (5), abdomen lower-right (5).',
    ]);
  });

  test('an old bruise on one spot, and every failure on another', () => {
    const placements = [60, 30].map((days) => [pump, 'arm-left/lower', days, days - 3, blocked]);
    const log = logOf(placements, { marks: [['bruise', 'arm-left/upper', 85, 71]] });
    const page = pageOf(log);
    expect([findingsIn(page)[0], reportOf(log).findings.zones[0].spots, closeUpIn(page, 'A')]).toEqual([
      'A Back of left arm: 2 of 2 sets here had a problem (blocked or leaking), both at the lower spot. Bruise at the upper spot, 13 Oct to 27 Oct. Not used in that time.',
      ['lower'],
      ['upper 0*', 'lower 2', 'middle 0'],
    ]);
  });

  test.each([
    [[], 'None is confirmed, so they may hide changes that were not logged.'],
    [[0], 'The wearer confirmed 1; the rest may hide changes that were not logged.'],
    [[0, 1, 2, 3, 4, 5], 'The wearer confirmed each.'],
  ])('one change in five not logged, with %j confirmed', (confirmed, trust) => {
    const placements = Array.from({ length: 6 }, (_, round) =>
      [0, 6, 9, 12].map((day, turn) => {
        const placed = 89 - 15 * round - day;
        const stillOnAt = turn === 0 && confirmed.includes(round) ? isoAgo(placed - 6) : null;
        return [
          pump,
          ZONES[(4 * round + turn) % 16].id,
          placed,
          turn === 0 ? placed - 6 : null,
          { stillOnAt },
        ];
      }),
    ).flat();
    expect(findingsFor(logOf(placements))).toEqual([
      `• 6 sets are logged over a day past the plan, the longest 6.0 d against 3. ${trust}`,
    ]);
  });

  test.each([
    [32, 27, '• 27 of 32 sets went into two zones: abdomen upper-left (14), abdomen upper-right (13).'],
    [8, 6, '• 6 of 8 sets went into two zones: abdomen upper-left (3), abdomen upper-right (3).'],
    [9, 6, undefined],
    [7, 7, undefined],
  ])('%i sets, of which %i are in two zones', (count, crowded, line) => {
    const placements = Array.from({ length: count }, (_, turn) => {
      const { id, spots } = ZONES[turn < crowded ? 2 + (turn % 2) : 4 + (turn - crowded)];
      return [pump, `${id}/${spots[(turn >> 1) % spots.length].id}`, 2.75 * (count - turn)];
    });
    expect(findingsFor(logOf(placements)).find((text) => text.includes('two zones'))).toBe(line);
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
      TABLES.devices(pageOf(log))[1].split('|')[2],
      reportOf(log).summary.wears[0].length,
    ]).toEqual([text, `${text} of ${device.wearDays}`, length]);
  });

  test('several gaps', () => {
    const placements = [
      [pump, 'arm-left', 30, 27],
      [pump, 'arm-right', 25, 22],
      [pump, 'chest-left', 2],
    ];
    expect(findingsFor(logOf(placements))[0]).toBe(
      '• No set is logged for 22 d in 2 gaps, the longest 20 d from 15 Dec.',
    );
  });

  test('a lump that was noted again, and one that has gone', () => {
    const checks = [{ at: isoAgo(10), change: 'gone', sizeMm: null }];
    const marks = [
      ['lump', 'arm-left', 50],
      ['lump', 'arm-left', 20],
      ['lump', 'arm-right', 50, null, { sizeMm: 9, checks }],
    ];
    expect(findingsFor(logOf([], { marks })).slice(0, 2)).toEqual([
      'A Back of left arm: lump. Noted 17 Nov; again 17 Dec. Not used since.',
      'B Back of right arm: lump. Noted 17 Nov, 9 mm; gone on 27 Dec. Not used in that time.',
    ]);
  });

  test('a pause that was not kept, beside a bruise', () => {
    const log = logOf([[pump, 'arm-left', 2]], {
      only: ['arm-left'],
      marks: [['bruise', 'chest-left', 3, -11]],
      pauses: [
        [ABDOMEN, 60, 30],
        [['arm-left'], 10, -20],
      ],
    });
    expect(findingsFor(log)).toEqual([
      '• Back of left arm paused 27 Dec to 26 Jan 2027: used once so far, on 4 Jan.',
      'A Left upper chest: bruise, 3 Jan to 17 Jan 2027. Not used so far.',
      '• Abdomen paused 7 Nov to 7 Dec: not used in that time.',
    ]);
  });
});

describe('a zone earns a letter', () => {
  test.each([
    [
      'for 2 problems',
      [
        [60, 57, blocked],
        [30, 27, blocked],
      ],
      true,
    ],
    [
      'for 2 early removals',
      [
        [60, 59],
        [30, 29],
      ],
      true,
    ],
    [
      'not for one of each',
      [
        [60, 57, blocked],
        [30, 29],
      ],
      false,
    ],
    ['not for rest that fell short', [[9], [6], [3]], false],
  ])('%s', (_, wears, earns) => {
    expect(lettersOf(logOf(wears.map((wear) => [pump, 'arm-left', ...wear])))).toEqual(
      earns ? ['arm-left'] : [],
    );
  });

  test('for a lump, marked skin that was used, failures, another mark or a past one, in that order', () => {
    const failing = ['thigh-front-right', 'thigh-front-left', 'thigh-outer-right'];
    const places = [...failing, ...failing, 'thigh-outer-right', 'buttock-left'];
    const log = logOf(
      inTurn(places, (turn) => (turn < 7 ? blocked : {})),
      {
        marks: [
          ['lump', 'arm-left', 80, 70],
          ['scar', 'arm-right', 9],
          ['rash', 'buttock-left', 9, 1],
          ['lump', 'buttock-right', 9],
        ],
      },
    );
    expect(lettersOf(log)).toEqual([
      'buttock-right',
      'buttock-left',
      'thigh-outer-right',
      'thigh-front-left',
    ]);
    expect(findingsFor(log)[4]).toBe(
      '• 3 more zones. Problems: right front thigh. Scar, not used: back of right arm. Past lump, not used: back of left arm.',
    );
  });

  test.each([
    [['/upper', '/upper'], [], ['upper']],
    [['/upper', '/lower'], [], ['upper', 'lower']],
    [['/upper', ''], [], []],
    [
      ['/upper', '/upper'],
      ['/middle', '/lower'],
      ['lower', 'middle'],
    ],
    [['/upper', '/upper'], ['/middle', ''], []],
  ])('that, with problems on %j and lumps on %j, points to %j', (failed, marked, spots) => {
    const placements = inTurn(
      failed.map((spot) => `arm-left${spot}`),
      () => blocked,
    );
    const log = logOf(placements, { marks: marked.map((spot) => ['lump', `arm-left${spot}`, 1]) });
    expect(reportOf(log).findings.zones[0].spots).toEqual(spots);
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
    const letterLine = ({ label }) =>
      lines.find((line) => /^[A-D] /.test(line) && line.slice(2).startsWith(`${label}:`));
    const namedUnder = (reason, { label, pair }) =>
      (lines.find((line) => /^• \d+ more zones?\./.test(line)) ?? '')
        .split('. ')
        .some(
          (part) =>
            reason.test(part) && (part.includes(label.toLowerCase()) || part.includes(`${pair} (both)`)),
        );

    const lumps = log.skinMarks.filter((mark) => mark.kind === 'lump' && endOfMark(mark) >= end);
    for (const { zoneId } of lumps) {
      const zone = ZONE_BY_ID[zoneId];
      expect(letterLine(zone)?.includes(': lump') ?? namedUnder(/^Lump/, zone)).toBe(true);
    }
    expect(visitRowsIn(page)).toHaveLength(new Set(lumps.map(({ zoneId, spot }) => zoneId + spot)).size);
    if (lumps.length > 0) expect(lines[0]).toMatch(/^A [^:]+: lump/);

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
    expect(Number(page.match(/<b>(\d+) went on marked or paused skin/)?.[1] ?? 0)).toBe(held.length);
    for (const { zoneId } of held.filter(onMark)) {
      const zone = ZONE_BY_ID[zoneId];
      const line = letterLine(zone);
      expect(
        line ? /used (once|twice|\d+ times)/i.test(line) : namedUnder(/^(Lump|Marked skin used)/, zone),
      ).toBe(true);
    }
    if (held.some(inPause)) expect(lines.join('\n')).toMatch(/paused .*: used /);

    const troubledIn = (line) =>
      sum(line.match(/(\d+ of \d+ [a-z ]*)+had a problem/)?.[0].match(/\d+(?= of)/g) ?? []);
    const total = lines.find((line) => /^• .*had a problem/.test(line));
    expect(total ? troubledIn(total) : sum(lines.map(troubledIn))).toBe(
      inRange.filter(({ problems }) => problems.length > 0).length,
    );
  });
  fc.assert(property, { seed: 1218, numRuns: 120 });
});

test('with notes off, no note of a placement, a mark or a pause is in any file', () => {
  const property = fc.property(randomLogs(), (log) => {
    const filesOf = (notes) => {
      const report = reportOf(log, { notes });
      return [reportHtml(report, 'stylesheet'), spreadsheetCsv(report, log.skinMarks)];
    };
    const { wears, marks, pauses } = reportOf(log).summary;
    expect(filesOf(true)[0].split('SECRET')).toHaveLength(wears.length + marks.length + pauses.length + 1);
    expect(filesOf(false).join()).not.toContain('SECRET');
  });
  fc.assert(property, { seed: 1218, numRuns: 30 });
});
