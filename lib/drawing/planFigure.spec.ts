import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { BODY_VIEWS } from '@/lib/rules/logbook/zones';
import { comingUp } from '@/lib/rules/sites/comingUp';
import { LIGHT } from '@/lib/theme';
import { logOf, NOW, pump } from '@/test/support/logs';
import { crowdedLogs } from '@/test/support/plans';

import { planFigure, shownBy } from './planFigure';

const numbersIn = (plan, view, orientation = 'self') =>
  planFigure(plan, view, orientation, LIGHT).labels.filter(({ text }) => Number(text) > 0);

test('no two numbers overlap, and each step is drawn or refers to an earlier one at its place', () => {
  fc.assert(
    fc.property(crowdedLogs, (log) => {
      const plan = comingUp(log, 28, NOW);
      const views = BODY_VIEWS.map((view) => numbersIn(plan, view));
      const gaps = views.flatMap((all) =>
        all.flatMap((a, index) => all.slice(index + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y))),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(8.5);

      const drawn = views.flat().map(({ text }) => Number(text));
      for (const step of plan.steps.filter(({ place }) => place)) {
        const other = shownBy(plan, step);
        expect([drawn.includes(step.number), drawn.includes(other)]).toEqual([!other, !!other]);
        if (other)
          expect(plan.steps[other - 1].place).toMatchObject(
            step.place.spot ? step.place : { zoneId: step.place.zoneId },
          );
      }
    }),
    { seed: 16, numRuns: 40 },
  );
});

test("a number stands on the wearer's own side in each orientation", () => {
  const plan = comingUp(logOf([[pump, 'arm-left', 1]], { only: ['thigh-front-left'] }), 7, NOW);
  const isAtLeft = (orientation) => numbersIn(plan, 'front', orientation)[0].x < 50;
  expect(['self', 'mirror', 'caregiver'].map(isAtLeft)).toEqual([true, false, false]);
});
