import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { placeOf, recommend } from '@/lib/rules/sites/recommendation';
import { zoneStates } from '@/lib/rules/sites/status';
import { summarize } from '@/lib/rules/stats/summary';
import { daysEndingOn } from '@/lib/rules/time/calendar';
import { DAY, HOUR, NO_END, toIso } from '@/lib/rules/time/instants';
import {
  ABDOMEN,
  caseJson,
  caseLog,
  isoAgo,
  logOf,
  newYork,
  NOW,
  pump,
  sensor,
  TODAY,
} from '@/test/support/logs';
import { randomLogs } from '@/test/support/randomLog';

import { ofZone } from './availability';
import { markEnd } from './marks';

const summaryOf = (log, days = 30, now = NOW) => summarize(log, daysEndingOn(TODAY, days), newYork, now);
const ARM = ['arm-left'];
const abdomenInTurn = (holds) =>
  logOf(
    ABDOMEN.map((zoneId, index) => [pump, zoneId, 12 - 3 * index]),
    { only: [...ABDOMEN, ...ARM], ...holds },
  );

test.each([
  ['one mark', { marks: [['lump', 'arm-left', 40]] }, 'marked'],
  [
    'a lump on each spot',
    { marks: ['upper', 'middle', 'lower'].map((spot) => ['lump', `arm-left/${spot}`, 40]) },
    'marked',
  ],
  [
    'pauses that overlap',
    {
      pauses: [
        [ARM, 40, 18],
        [ARM, 20, 8],
        [ARM, 10, -1],
      ],
    },
    'paused',
  ],
  [
    'a pause after a bruise that has ended',
    { marks: [['bruise', 'arm-left', 40, 26]], pauses: [[ARM, 25]] },
    'paused',
  ],
])('a zone closed by %s costs no points', (_, holds, standing) => {
  const { score, zones } = summaryOf(abdomenInTurn(holds));
  expect([score.value, ofZone(zones, 'arm-left').standing]).toEqual([100, standing]);
});

test('zones closed in turn get their expected score', () => {
  const { score, enabledZones } = caseJson('expected-findings').cases['closed-in-turn'].last90Days;
  const found = summaryOf(caseLog('closed-in-turn'), 90).score;
  expect([found.value, found.enabledZones.size]).toEqual([score, enabledZones]);
});

test('a lump that runs out later today is in force until then', () => {
  const log = logOf([], { marks: [['lump', 'arm-left', 20, -5 / 24]] });
  expect([NOW, NOW + 5 * HOUR].map((now) => summaryOf(log, 30, now).markUses[0].inForce)).toEqual([
    true,
    false,
  ]);
});

test('a set beside an overdue sensor is not rested once that is said to be still on', () => {
  const rested = (stillOnAt) =>
    summaryOf(
      logOf([
        [sensor, 'arm-left', 28, null, { stillOnAt }],
        [pump, 'arm-left', 0],
      ]),
    ).wears[1].rested;
  expect([rested(null), rested(isoAgo(0.1))]).toEqual([true, false]);
});

/** The same span as two that meet or overlap. */
function inTwo(from, until, overlaps) {
  const start = Date.parse(from);
  const length = until === NO_END ? 30 * DAY : Date.parse(until) - start;
  const at = (share) => toIso(start + Math.floor(length * share));
  return [
    [from, at(overlaps ? 0.6 : 0.4)],
    [at(0.4), until === NO_END ? null : until],
  ];
}

function cutUp(log, overlaps) {
  const spotsOf = ({ zoneId, spot }) => (spot ? [spot] : ZONE_BY_ID[zoneId].spots.map(({ id }) => id));
  return {
    ...log,
    skinMarks: log.skinMarks.flatMap((mark) =>
      spotsOf(mark).flatMap((spot) =>
        inTwo(mark.notedAt, markEnd(mark), overlaps).map(([notedAt, avoidUntil]) => ({
          ...mark,
          spot,
          notedAt,
          avoidUntil,
          checks: [],
        })),
      ),
    ),
    pauses: log.pauses.flatMap((pause) =>
      pause.zoneIds.flatMap((zoneId) =>
        inTwo(pause.from, pause.until ?? NO_END, overlaps).map(([from, until]) => ({
          ...pause,
          zoneIds: [zoneId],
          from,
          until,
        })),
      ),
    ),
  };
}

test('however the same held skin is split or overlapped, statuses, the card and the scores stay', () => {
  function answers(log) {
    const summary = summaryOf(log, 90);
    return {
      scores: [summary, ...summary.windows(7)].map(({ score }) => [score.value, score.enabledZones.size]),
      standings: summary.zones.map(({ standing }) => standing),
      cards: [NOW, NOW + 9 * DAY].map((now) => {
        const states = zoneStates(log, pump, now);
        return [states.map(({ status, bar }) => [status, bar]), placeOf(recommend(states, log, pump, now))];
      }),
    };
  }
  fc.assert(
    fc.property(randomLogs(), fc.boolean(), (log, overlaps) => {
      expect(answers(cutUp(log, overlaps))).toEqual(answers(log));
    }),
    { seed: 22, numRuns: 120 },
  );
});
