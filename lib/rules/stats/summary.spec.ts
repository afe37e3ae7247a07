import { describe, expect, test } from 'vitest';

import { editDevice } from '@/lib/rules/entry/editDevice';
import { ZONES } from '@/lib/rules/logbook/zones';
import { createCalendar, daysEndingOn } from '@/lib/rules/time/calendar';
import { DAY } from '@/lib/rules/time/instants';
import {
  ABDOMEN,
  caseLog,
  daysAgo,
  isoAgo,
  logOf,
  newYork,
  NOW,
  pump,
  sensor,
  TODAY,
} from '@/test/support/logs';

import { summarize } from './summary';
import { reportTrend, weeklyTrend } from './trend';
import { zonesByUse } from './zoneSummary';

const lastDays = (log, days, calendar = newYork) =>
  summarize(log, daysEndingOn(calendar.dayOf(NOW), days), calendar, NOW);
const armIn = ({ zones }) => zones.find(({ zone }) => zone.id === 'arm-left');
const lastWear = (placements) => lastDays(logOf(placements), 90).wears.at(-1);

/** A set every three days, round the 16 zones, begun so many days ago. */
const steadyTurns = (days) =>
  Array.from({ length: Math.ceil(days / 3) }, (_, index) => [pump, ZONES[index % 16].id, days - 3 * index]);
const steady = (days) => logOf(steadyTurns(days), { devices: [pump] });

test('fewer than 2 placements have no score', () => {
  expect(lastDays(logOf([[pump, 'arm-left', 1]]), 30).score.value).toBeNull();
});

test('evenness is 0 with one enabled zone, or when those that are enabled hold nothing', () => {
  const evenness = (only) =>
    lastDays(
      logOf(
        [
          [pump, 'arm-left', 5],
          [pump, 'arm-right', 2],
        ],
        { only },
      ),
      30,
    ).score.evenness;
  expect([evenness(['arm-left']), evenness(['chest-left', 'chest-right'])]).toEqual([0, 0]);
});

test('the score never beats the best possible, even with a placement in a zone that is off', () => {
  const placements = [...ABDOMEN, 'chest-left'].map((zoneId, turn) => [pump, zoneId, 15 - 3 * turn]);
  expect(lastDays(logOf(placements, { only: ABDOMEN }), 30)).toMatchObject({
    score: { value: 100 },
    bestPossible: 100,
  });
});

describe('a placement', () => {
  test('is rested at exactly its planned rest, by spot and by zone', () => {
    const restedAfter = (days) =>
      lastWear([
        [pump, 'arm-left', 30, 2 + days],
        [pump, 'arm-left', 2],
      ]);
    expect(restedAfter(14)).toMatchObject({ rested: true, restedByZone: true });
    expect(restedAfter(14 - 1 / DAY)).toMatchObject({ rested: false, restedByZone: false });
  });

  test('is judged against those before the range', () => {
    const { score } = lastDays(
      logOf([
        [pump, 'arm-left', 95, 20.5],
        [pump, 'arm-left', 20, 17],
        [pump, 'arm-right', 2],
      ]),
      21,
    );
    expect([score.placements, score.rested]).toEqual([2, 1]);
  });

  test.each([
    ['/upper', '/lower', null],
    ['/upper', '/upper', 3],
    ['', '/upper', 3],
    ['/upper', '', 3],
  ])('on "%2$s" after one on "%1$s" has a rest of %3$j', (before, own, days) => {
    expect(
      lastWear([
        [pump, `arm-left${before}`, 8, 5],
        [pump, `arm-left${own}`, 2],
      ]),
    ).toMatchObject({
      restBefore: days && days * DAY,
      zoneRest: 3 * DAY,
      rested: days === null,
    });
  });

  test("on a spot rests from the later of that spot's and the unspotted", () => {
    const placements = [
      [pump, 'arm-left/upper', 60, 57],
      [pump, 'arm-left', 40, 37],
      [pump, 'arm-left/lower', 8, 5],
      [pump, 'arm-left/upper', 2],
    ];
    expect(lastWear(placements).restBefore).toBe(35 * DAY);
  });

  test.each([
    [[sensor, 'arm-left', 40], 'neverClosed', 28],
    [[sensor, 'arm-left', 12], 'removal', 0],
    [[sensor, 'arm-left', 40, 30, { endEstimated: true }], 'estimate', 28],
    [[sensor, 'arm-left', 40, 30], 'removal', 28],
  ])('after %j has a rest from a %s', (before, restFrom, days) => {
    expect(lastWear([before, [pump, 'arm-left', 2]])).toMatchObject({ restFrom, restBefore: days * DAY });
  });

  test('says that an earlier one was never closed, whatever came after it', () => {
    const second = { ...sensor, id: 'second', name: 'Second' };
    const log = logOf(
      [
        [sensor, 'arm-left', 60],
        [pump, 'arm-left', 30, 27],
        [second, 'arm-left', 5],
        [pump, 'arm-left', 2],
      ],
      { devices: [pump, sensor, second] },
    );
    expect(lastDays(log, 90).wears.at(-1).restFrom).toBe('neverClosed');
  });

  test.each([
    [1.99, 'early'],
    [2, undefined],
    [4, undefined],
    [4.01, 'long'],
    [6, 'long'],
    [6.01, 'overlong'],
  ])('of a 3-day set worn %d days is %s', (days, length) => {
    expect(lastWear([[pump, 'arm-left', 10, 10 - days]]).length).toBe(length);
  });

  test.each([
    [{ stillOnAt: isoAgo(3) }, 'long'],
    [{ stillOnAt: isoAgo(7) }, 'overlong'],
    [{ startEstimated: true }, undefined],
  ])('of a 3-day set worn 8 days, with %j, is %s', (fields, length) => {
    expect(lastWear([[pump, 'arm-left', 10, 2, fields]]).length).toBe(length);
  });

  test.each([
    ['arm-left/upper', { marks: [['lump', 'arm-left/upper', 5]] }, 'yes'],
    ['arm-left/upper', { marks: [['lump', 'arm-left/lower', 5]] }, 'no'],
    ['arm-left', { marks: [['lump', 'arm-left/lower', 5]] }, 'maybe'],
    ['arm-left', { marks: [['lump', 'arm-left/lower', 5]], pauses: [[['arm-left'], 200]] }, 'yes'],
    ['arm-left', { marks: [['rash', 'arm-left', 5, 2]], pauses: [[['arm-left'], 1]] }, 'no'],
    ['arm-left', { marks: [['rash', 'arm-left', 2, null, { placementId: 'p0' }]] }, 'no'],
  ])('on %s with %j is on held skin: %s', (place, holds, answer) => {
    expect(lastDays(logOf([[pump, place, 2]], holds), 30).wears[0].onHeldSkin).toBe(answer);
  });

  test('whose end is estimated is neither early nor long, and is left out of the median', () => {
    const log = logOf([
      [pump, 'arm-left', 40, 37, { endEstimated: true }],
      [pump, 'arm-left', 20, 19],
      [pump, 'arm-left', 19, 15],
      [pump, 'arm-left', 15],
    ]);
    const corrected = editDevice(log, { id: pump.id, patch: { wearDays: 5 }, correctEarlier: true }, NOW);
    expect(lastDays(corrected, 90).devices).toMatchObject([
      { medianWear: 2.5 * DAY, early: { length: 1 } },
      { medianWear: null },
    ]);
  });
});

test('a range holds local days, so a change of time zone moves its edge', () => {
  // 11 pm in New York on the day before the range, which is already the first day in London.
  const log = logOf([[pump, 'arm-left', 29 + 13 / 24, 27]]);
  expect(lastDays(log, 30).wears).toHaveLength(0);
  expect(lastDays(log, 30, createCalendar('Europe/London')).wears).toHaveLength(1);
});

test('a range starts at midnight and ends before the next', () => {
  const log = logOf([
    [pump, 'arm-left', 5.5, 3.5],
    [pump, 'arm-left', 3.5],
    [pump, 'arm-left', 0.5],
  ]);
  const arm = armIn(summarize(log, { from: TODAY - 3, to: TODAY - 1 }, newYork, NOW));
  expect([arm.wears.map(({ placement }) => placement.id), arm.carriedOver, arm.lastUsed]).toEqual([
    ['p1'],
    [],
    daysAgo(3.5),
  ]);
});

describe('a zone', () => {
  test('of an archived device is enabled only where that was used, and is not called off', () => {
    const log = logOf(
      [
        [sensor, 'arm-left', 60, 50],
        [pump, 'chest-left', 5],
      ],
      {
        devices: [pump, { ...sensor, archived: true }],
        only: ['arm-left', 'chest-left', 'chest-right'],
        zones: { 'arm-left': { allowedKinds: ['sensor'] } },
      },
    );
    expect([30, 90].map((days) => armIn(lastDays(log, days)).standing)).toEqual(['otherKind', 'on']);
    expect(lastDays(log, 90).score.enabledZones.size).toBe(3);
  });

  test.each([
    [[['lump', 'arm-left', 14.5]], 'on'],
    [[['lump', 'arm-left', 14.8]], 'marked'],
    [
      [
        ['lump', 'arm-left', 200, 14.4],
        ['lump', 'arm-left', 1],
      ],
      'marked',
    ],
    [
      [
        ['lump', 'arm-left', 28, 16],
        ['rash', 'arm-left', 12],
      ],
      'marked',
    ],
    [[['lump', 'arm-left/upper', 40]], 'on'],
  ])('with the marks %j stands as "%s" for 30 days', (marks, standing) => {
    expect(armIn(lastDays(logOf([], { marks }), 30)).standing).toBe(standing);
  });

  test('that was paused for most of the range is left out, unless it was used meanwhile or too few would be left', () => {
    const standing = (placed, only) =>
      armIn(lastDays(logOf([[pump, 'arm-left', placed]], { only, pauses: [[['arm-left'], 20]] }), 30))
        .standing;
    expect([standing(25), standing(10), standing(25, ['arm-left', 'arm-right'])]).toEqual([
      'paused',
      'on',
      'on',
    ]);
  });

  test('whose pause was split by a change of its zones is left out as if it were one', () => {
    const pauses = (second) => [
      [['arm-left', 'arm-right'], 24, 12],
      [['arm-left'], second],
    ];
    const standing = (second) =>
      armIn(lastDays(logOf([[pump, 'chest-left', 5]], { pauses: pauses(second) }), 30)).standing;
    expect([standing(12), standing(2)]).toEqual(['paused', 'on']);
  });

  test('counts for a kind whose only placement ran into the range, and for no kind that was not worn', () => {
    const zones = { 'arm-left': { allowedKinds: ['sensor'] } };
    const standing = (removed) =>
      armIn(
        lastDays(
          logOf(
            [
              [sensor, 'arm-right', 38, removed],
              [pump, 'chest-left', 5],
            ],
            { zones },
          ),
          30,
        ),
      ).standing;
    expect([standing(28), standing(31)]).toEqual(['on', 'otherKind']);
  });

  test('is closed only in the weeks that its marks cover, in whatever order they were made', () => {
    const log = logOf([], {
      marks: [
        ['rash', 'arm-right', 5],
        ['lump', 'arm-left', 20, 8],
      ],
    });
    expect(
      lastDays(log, 28)
        .windows(7)
        .map(({ score }) => score.enabledZones.size),
    ).toEqual([16, 15, 15, 15]);
    expect(lastDays(log, 28).windows(7)[3].score.enabledZones.has('arm-left')).toBe(true);
  });

  test('that is off keeps its count and shade', () => {
    const { zones } = lastDays(logOf([[pump, 'chest-left', 5]], { only: ['arm-left'] }), 30);
    expect(zones[0]).toMatchObject({ zone: { id: 'chest-left' }, standing: 'off', heatStep: 5, share: 1 });
  });

  test('that is extra and off is there only where a placement or a mark refers to it', () => {
    const log = logOf(
      [
        [sensor, 'calf-right', 35, 25],
        [pump, 'forearm-left', 5],
      ],
      { marks: [['lump', 'flank-left', 1]] },
    );
    expect(
      lastDays(log, 30)
        .zones.slice(16)
        .map(({ zone }) => zone.id),
    ).toEqual(['forearm-left', 'flank-left', 'calf-right']);
  });

  test('was last used before the range, but not past its end', () => {
    const log = logOf([
      [pump, 'chest-left', 100, 97],
      [pump, 'chest-left', 2],
    ]);
    expect(summarize(log, daysEndingOn(TODAY - 10, 30), newYork, NOW).zones[0].lastUsed).toBe(daysAgo(100));
  });

  test('is listed by use: counted, carried over, unused, off', () => {
    const log = logOf(
      [
        [sensor, 'arm-right', 35, 25],
        [pump, 'buttock-left', 5],
      ],
      { only: ['arm-left', 'arm-right'] },
    );
    expect(
      zonesByUse(lastDays(log, 30))
        .slice(0, 4)
        .map(({ zone }) => zone.id),
    ).toEqual(['buttock-left', 'arm-right', 'arm-left', 'chest-left']);
  });
});

describe('the period before', () => {
  test('is scored alike', () => {
    expect(lastDays(caseLog('two-devices'), 90).previousScore).toBe(58);
  });

  // It starts 59.5 days ago.
  test.each([
    [52.5, true],
    [52.4, false],
  ])('for a log begun %d days ago is compared with 30 days: %j', (days, compared) => {
    expect(lastDays(steady(days), 30).previousScore !== null).toBe(compared);
  });

  test('is not compared for a flawless log begun 94 days ago', () => {
    expect(lastDays(steady(94), 90)).toMatchObject({ score: { value: 100 }, previousScore: null });
  });
});

describe('a trend', () => {
  test('has 30-day points for someone who wears only a sensor', () => {
    expect(weeklyTrend(lastDays(caseLog('sensor-on-arms'), 90)).windowDays).toBe(30);
    expect(weeklyTrend(lastDays(caseLog('four-even'), 90)).windowDays).toBe(7);
  });

  test('shows that a perfect week reached the best possible', () => {
    expect(weeklyTrend(lastDays(steady(12), 21)).points).toEqual([
      { day: TODAY - 14, score: null },
      { day: TODAY - 7, score: 70, best: 70 },
      { day: TODAY, score: 70, best: 70 },
    ]);
  });

  test('in the PDF leaves out windows that start before the log, and must move by 5 points', () => {
    const slipping = (days) =>
      logOf([...steadyTurns(days).slice(0, -2), [pump, ZONES[10].id, 3], [pump, ZONES[10].id, 1]], {
        devices: [pump],
      });
    expect(reportTrend(lastDays(slipping(36.5), 90)).points.map(({ day }) => day)).toEqual([
      TODAY - 7,
      TODAY,
    ]);
    expect(reportTrend(lastDays(slipping(36.4), 90))).toBeUndefined();
    expect(reportTrend(lastDays(steady(90), 90))).toBeUndefined();
  });

  test('is not in the PDF of a range that has no score', () => {
    const ended = logOf([80, 40, 37, 34].map((start) => [pump, 'arm-left', start, start - 3]));
    expect(reportTrend(lastDays(ended, 30))).toBeUndefined();
  });
});

describe('a gap', () => {
  const pod = { ...pump, id: 'pod', name: 'Pod' };
  const gaps = (placements, { devices = [pump, pod, sensor], to = 0 } = {}) => {
    const summary = summarize(
      logOf(placements, { devices }),
      { from: TODAY - 30, to: TODAY - to },
      newYork,
      NOW,
    );
    return summary.covers.flatMap((cover) =>
      cover.gaps.map(([start, end]) => [cover.kind, (NOW - start) / DAY, (NOW - end) / DAY]),
    );
  };

  test('is more than a day with none of a kind on, cut to the range and to now, the longest first', () => {
    const placements = [
      [pump, 'arm-left', 200, 197],
      [pump, 'arm-left', 25, 19],
      [pump, 'arm-left', 18, 15],
      [pump, 'arm-left', 13.75, 8],
      [sensor, 'arm-right', 32, 22],
    ];
    expect(gaps(placements)).toEqual([
      ['infusion', 8, 0],
      ['infusion', 30.5, 25],
      ['infusion', 15, 13.75],
      ['sensor', 22, 0],
    ]);
  });

  test("is not left before a kind's first placement, or by two types of set worn in turn or one inside the other", () => {
    expect(
      gaps([
        [pump, 'arm-left', 12, 7],
        [pod, 'arm-right', 7, 2],
        [pump, 'arm-left', 2],
      ]),
    ).toEqual([]);
    expect(
      gaps([
        [pump, 'arm-left', 6, 0.5],
        [pod, 'arm-right', 5, 3],
      ]),
    ).toEqual([]);
  });

  test('counts for a kind that was worn in the range, or in the 90 days before unless it is archived', () => {
    const devices = [{ ...pump, archived: true }];
    expect(gaps([[pump, 'arm-left', 20, 17]], { devices })).toEqual([['infusion', 17, 0]]);
    expect(gaps([[pump, 'arm-left', 43, 40]], { devices })).toEqual([]);
    expect(gaps([[pump, 'arm-left', 123, 120]])).toEqual([['infusion', 30.5, 0]]);
    expect(gaps([[pump, 'arm-left', 124, 121]])).toEqual([]);
  });

  test.each([
    ['twice its wear', [6.5, 0.5], []],
    ['over twice its wear', [7, 0.5], [['infusion', 4, 0]]],
    ['long, and confirmed', [9, 0.5, { stillOnAt: isoAgo(0.5) }], []],
    ['long past its last "Yes"', [20, 0.5, { stillOnAt: isoAgo(15) }], [['infusion', 15, 0]]],
    ['a day overdue', [4], []],
    ['in doubt', [5], [['infusion', 2, 0]]],
  ])('under a placement that is %s', (_, times, expected) => {
    expect(gaps([[pump, 'arm-left', ...times]])).toEqual(expected);
  });

  test('is not made by what happened after the range', () => {
    const resumed = [pump, 'arm-left', 2];
    expect(gaps([[pump, 'arm-left', 43, 40], resumed], { to: 10 })).toEqual([]);
    expect(gaps([[pump, 'arm-left', 13, 10], resumed], { to: 10 })).toEqual([]);
  });
});

test('each point of a trend leaves a zone out only while a mark closed it', () => {
  const arms = Array.from({ length: 28 }, (_, turn) => [
    pump,
    turn % 2 ? 'arm-left' : 'arm-right',
    83 - 3 * turn,
  ]);
  const log = logOf(arms, {
    only: ['arm-left', 'arm-right', 'chest-left'],
    marks: [['rash', 'chest-left', 55, 28]],
  });
  const whole = (day) => summarize(log, daysEndingOn(day, 7), newYork, NOW).score.value;
  const { points } = weeklyTrend(lastDays(log, 84));
  expect(points.map(({ score }) => score)).toEqual(points.map(({ day }) => whole(day)));
  expect([1, 5, 10].map((week) => points[week].score > 35)).toEqual([false, true, false]);
});
