import { describe, expect, test } from 'vitest';

import { daysEndingOn } from '@/lib/rules/time/calendar';
import { caseJson, caseLog, newYork, NOW, TODAY } from '@/test/support/logs';
import { NOVEMBER, statisticsOf } from '@/test/support/reports';

import { findingsOf } from './findings';
import { summarize } from './summary';

const { cases } = caseJson('expected-plans');

describe.each(Object.entries(cases))('%s', (name, expected) => {
  test.each([
    ['last90Days', daysEndingOn(TODAY, 90)],
    ['november2026', NOVEMBER],
  ])('%s', (key, range) => {
    const summary = summarize(caseLog(name), range, newYork, NOW);
    const { longConfirmed } = findingsOf(summary, NOW);
    expect({ ...statisticsOf(summary), longConfirmed }).toEqual(expected[key]);
  });
});
