import { describe, expect, test } from 'vitest';

import { wearIsConfirmed } from '@/lib/rules/logbook/doubt';
import { progressOf } from '@/lib/rules/skin/lumps';
import { daysEndingOn } from '@/lib/rules/time/calendar';
import { DAY } from '@/lib/rules/time/instants';
import { caseJson, caseLog, newYork, NOW, TODAY } from '@/test/support/logs';
import { NOVEMBER, statisticsOf } from '@/test/support/reports';

import { factsOf } from './facts';
import { summarize } from './summary';

const { cases } = caseJson('expected-plans');

describe.each(Object.entries(cases))('%s', (name, expected) => {
  test.each([
    ['last90Days', daysEndingOn(TODAY, 90)],
    ['november2026', NOVEMBER],
  ])('%s', (key, range) => {
    const summary = summarize(caseLog(name), range, newYork, NOW);
    const longConfirmed = summary.devices
      .flatMap(({ long }) => long)
      .filter(({ placement }) => wearIsConfirmed(placement)).length;
    expect({ ...statisticsOf(summary), longConfirmed }).toEqual(expected[key]);
  });
});

function asExpected({ what, mark, area, cover, kind, places }) {
  if (cover) return { what, kind: cover.kind, days: Math.round(cover.missing / DAY) };
  if (area) {
    const [here, elsewhere] = [area.here, area.elsewhere].map(({ failed, placements }) => [
      failed,
      placements,
    ]);
    return { what, kind: area.kind, zoneIds: area.zoneIds, span: area.span, here, elsewhere };
  }
  if (!mark) return { what, kind, places };
  const { hold, usedInRange } = mark;
  return {
    what: what === 'markInForce' ? hold.kind : what,
    zoneId: hold.zoneId,
    spot: hold.spot,
    ...(what === 'lump' && { worse: progressOf(hold) === 'worse', used: usedInRange }),
  };
}

test.each(Object.entries(caseJson('expected-findings').cases))(
  '%s: the score, the days missing and what is worth a look',
  (name, { last90Days }) => {
    const summary = summarize(caseLog(name), daysEndingOn(TODAY, 90), newYork, NOW);
    expect({
      ...statisticsOf(summary),
      zones: undefined,
      daysMissing: Object.fromEntries(
        summary.covers.map(({ kind, missing }) => [kind, Number((missing / DAY).toFixed(2))]),
      ),
      worthALook: factsOf(summary).map(asExpected),
    }).toEqual(last90Days);
  },
);
