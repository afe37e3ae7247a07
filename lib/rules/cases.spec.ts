import { describe, expect, test } from 'vitest';

import { placementInDoubt } from '@/lib/rules/logbook/doubt';
import { capacityFor, demandsOf } from '@/lib/rules/sites/capacity';
import { presumedChanges } from '@/lib/rules/sites/presumedChanges';
import { offerAfter, recommend } from '@/lib/rules/sites/recommendation';
import { zoneStates } from '@/lib/rules/sites/status';
import { availabilityAt } from '@/lib/rules/skin/availability';
import { summarize } from '@/lib/rules/stats/summary';
import { createCalendar, daysEndingOn } from '@/lib/rules/time/calendar';
import { toIso } from '@/lib/rules/time/instants';
import { caseJson, caseLog } from '@/test/support/logs';
import { statisticsOf } from '@/test/support/reports';

const { cases, timeZone, now: nowText } = caseJson('expected');
const now = Date.parse(nowText);
const calendar = createCalendar(timeZone);

function placeIn({ state, spot }) {
  return {
    zoneId: state.zone.id,
    readyAt: state.status === 'resting' ? toIso(state.readyAt) : null,
    spot: spot?.id ?? null,
  };
}

function cardFor(log, device) {
  const states = zoneStates(log, device, now);
  const notReady = states
    .filter(({ status, leftOut }) => status !== 'ready' && !leftOut)
    .map(({ zone, status }) => [zone.id, status]);
  return {
    recommendation: placeIn(recommend(states, log, device, now)),
    notReady: Object.fromEntries(notReady),
  };
}

const forEachDevice = (log, read) =>
  Object.fromEntries(log.deviceTypes.map((device) => [device.name, read(device)]));

test.each(Object.entries(caseJson('expected-plans').cases))(
  '%s: the card, its next two places and the question',
  (name, { devices }) => {
    const log = caseLog(name);
    const found = forEachDevice(log, (device) => {
      const offer = (passedOver) => offerAfter(passedOver, zoneStates(log, device, now), log, device, now);
      const second = offer(offer([]).another);
      const others = second.another.length > 0 ? [second, offer(second.another)] : [second];
      const doubtful = placementInDoubt(log.placements, device.id, now);
      return {
        ...cardFor(log, device),
        another: others.map(({ recommendation }) => placeIn(recommendation)),
        asksIfStillOn: doubtful !== undefined,
        presumedChanges:
          doubtful &&
          presumedChanges(log, doubtful, now).map(({ at, planned }) => ({
            at: toIso(at),
            zoneId: null,
            spot: null,
            ...planned,
          })),
      };
    });
    expect(found).toEqual(devices);
  },
);

test.each(Object.entries(caseJson('expected-findings').cases))(
  '%s: the card, and how many places each kind needs',
  (name, { recommendation, capacity }) => {
    const log = caseLog(name);
    const capacities = log.deviceTypes.map(({ kind }) => [
      kind,
      capacityFor(kind, demandsOf(log), availabilityAt(log, now)),
    ]);
    expect(Object.fromEntries(capacities)).toEqual(capacity);
    expect(forEachDevice(log, (device) => cardFor(log, device).recommendation)).toEqual(recommendation);
  },
);

describe.each(Object.entries(cases))('%s', (name, expected) => {
  const log = caseLog(name);
  const summaryOf = (days) => summarize(log, daysEndingOn(calendar.dayOf(now), days), calendar, now);

  test('statuses and recommendations', () => {
    expect(forEachDevice(log, (device) => cardFor(log, device))).toEqual(expected.devices);
  });

  test.each([30, 90])('the last %i days', (days) => {
    expect(statisticsOf(summaryOf(days))).toEqual(expected[`last${days}Days`]);
  });

  test('weekly scores', () => {
    const scores = summaryOf(90)
      .windows(7)
      .map(({ score }) => score.value);
    expect(scores.slice(-4)).toEqual(expected.lastFourWeeklyScores);
  });
});
