import { expect, test } from 'vitest';

import { caseJson, caseLog } from '@/test/support/logs';

import { holdOfMark, holdOfPause, usedWhileHeld } from './holds';

test.each(Object.entries(caseJson('expected-plans').cases))('%s: use of held skin', (name, expected) => {
  const { placements, skinMarks, pauses } = caseLog(name);
  const counts = (hold) => {
    const { used, maybe } = usedWhileHeld(placements, hold);
    return { used: used.length, maybe: maybe.length };
  };
  expect(
    Object.fromEntries([
      ...skinMarks.map((mark) => [mark.id, counts(holdOfMark(mark))]),
      ...pauses.map((pause) => [pause.id, counts(holdOfPause(pause))]),
    ]),
  ).toEqual(expected.usedWhileHeld);
});
