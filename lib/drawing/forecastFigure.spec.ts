import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { BODY_VIEWS } from '@/lib/rules/logbook/zones';
import { forecastOf } from '@/lib/rules/sites/forecast';
import { LIGHT } from '@/lib/theme';
import { logOf, newYork, NOW, pump } from '@/test/support/logs';
import { crowdedLogs } from '@/test/support/plans';

import { forecastFigure, shownBy } from './forecastFigure';

const numbersIn = (forecast, view, orientation = 'self') =>
  forecastFigure(forecast, view, orientation, LIGHT).labels.filter(({ text }) => Number(text) > 0);

test('no two numbers overlap, and each step is drawn or refers to an earlier one at its place', () => {
  fc.assert(
    fc.property(crowdedLogs, (log) => {
      const forecast = forecastOf(log, 28, NOW, newYork);
      const views = BODY_VIEWS.map((view) => numbersIn(forecast, view));
      const gaps = views.flatMap((all) =>
        all.flatMap((a, index) => all.slice(index + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y))),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(8.5);

      const drawn = views.flat().map(({ text }) => Number(text));
      for (const step of forecast.steps.filter(({ place }) => place)) {
        const other = shownBy(forecast, step);
        expect([drawn.includes(step.number), drawn.includes(other)]).toEqual([!other, !!other]);
        if (other)
          expect(forecast.steps[other - 1].place).toMatchObject(
            step.place.spot ? step.place : { zoneId: step.place.zoneId },
          );
      }
    }),
    { seed: 16, numRuns: 40 },
  );
});

test("a number stands on the wearer's own side in each orientation", () => {
  const forecast = forecastOf(
    logOf([[pump, 'arm-left', 1]], { only: ['thigh-front-left'] }),
    7,
    NOW,
    newYork,
  );
  const isAtLeft = (orientation) => numbersIn(forecast, 'front', orientation)[0].x < 50;
  expect(['self', 'mirror', 'caregiver'].map(isAtLeft)).toEqual([true, false, false]);
});
