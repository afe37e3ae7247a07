import { describe, expect, test } from 'vitest';

import { caseJson, caseLog } from '@/test/support/logs';

import { createCalendar, daysEndingOn } from './calendar';
import { recommend } from './recommendation';
import { zoneStates } from './status';
import { summarize } from './summary';
import { DAY, toIso } from './time';

const { cases, timeZone, now: nowText } = caseJson('expected');
const now = Date.parse(nowText);
const calendar = createCalendar(timeZone);
const rounded = (value, digits) => Number(value.toFixed(digits));

describe.each(Object.entries(cases))('%s', (name, expected) => {
  const log = caseLog(name);
  const summaryOf = (days) => summarize(log, daysEndingOn(calendar.dayOf(now), days), calendar);

  test('statuses and recommendations', () => {
    const found = log.deviceTypes.map((device) => {
      const states = zoneStates(log, device, now);
      const { kind, state } = recommend(states, log.placements, device, now);
      const notReady = states
        .filter(({ status }) => status !== 'ready')
        .map(({ zone, status }) => [zone.id, status]);
      const recommendation = {
        zoneId: state.zone.id,
        readyAt: kind === 'ready' ? null : toIso(state.readyAt),
      };
      return [device.name, { recommendation, notReady: Object.fromEntries(notReady) }];
    });
    expect(Object.fromEntries(found)).toEqual(expected.devices);
  });

  test.each([30, 90])('the last %i days', (days) => {
    const { score, bestPossible, zones } = summaryOf(days);
    const used = zones
      .filter(({ wears }) => wears.length > 0)
      .map(({ zone, wears, heatStep, averageRest }) => [
        zone.id,
        {
          count: wears.length,
          step: heatStep,
          averageRestDays: averageRest && rounded(averageRest / DAY, 3),
        },
      ]);
    expect({
      placements: score.placements,
      rested: score.rested,
      enabledZones: score.enabledZones.size,
      evenness: rounded(score.evenness, 6),
      score: score.value,
      bestPossibleScore: bestPossible,
      zones: Object.fromEntries(used),
    }).toEqual(expected[`last${days}Days`]);
  });

  test('weekly scores', () => {
    const scores = summaryOf(90)
      .trend(7)
      .points.map(({ score }) => score);
    expect(scores.slice(-4)).toEqual(expected.lastFourWeeklyScores);
  });
});
