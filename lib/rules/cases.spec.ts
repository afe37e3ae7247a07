import { describe, expect, test } from 'vitest';

import { recommend } from '@/lib/rules/sites/recommendation';
import { zoneStates } from '@/lib/rules/sites/status';
import { summarize } from '@/lib/rules/stats/summary';
import { tally } from '@/lib/rules/stats/wears';
import { createCalendar, daysEndingOn } from '@/lib/rules/time/calendar';
import { DAY, toIso } from '@/lib/rules/time/instants';
import { caseJson, caseLog } from '@/test/support/logs';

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
      const { kind, state, spot } = recommend(states, log, device, now);
      const notReady = states
        .filter(({ status, leftOut }) => status !== 'ready' && !leftOut)
        .map(({ zone, status }) => [zone.id, status]);
      const recommendation = {
        zoneId: state.zone.id,
        readyAt: kind === 'ready' ? null : toIso(state.readyAt),
        spot: spot?.id ?? null,
      };
      return [device.name, { recommendation, notReady: Object.fromEntries(notReady) }];
    });
    expect(Object.fromEntries(found)).toEqual(expected.devices);
  });

  test.each([30, 90])('the last %i days', (days) => {
    const { score, bestPossible, zones, wears } = summaryOf(days);
    const { early, long, withProblem } = tally(wears);
    const used = zones
      .filter(({ placements }) => placements > 0)
      .map(({ zone, placements, heatStep, averageRest }) => [
        zone.id,
        { count: placements, step: heatStep, averageRestDays: averageRest && rounded(averageRest / DAY, 3) },
      ]);
    expect({
      placements: score.placements,
      rested: score.rested,
      enabledZones: score.enabledZones.size,
      evenness: rounded(score.evenness, 6),
      score: score.value,
      bestPossibleScore: bestPossible,
      early,
      long,
      withProblem,
      zones: Object.fromEntries(used),
    }).toEqual(expected[`last${days}Days`]);
  });

  test('weekly scores', () => {
    const scores = summaryOf(90)
      .windows(7)
      .map(({ score }) => score.value);
    expect(scores.slice(-4)).toEqual(expected.lastFourWeeklyScores);
  });
});
