import { type Clock, DAY } from '@/lib/rules/time/instants';

import type { Prefs } from './records';

/** A question is for one visit, and must not turn up on the next. */
const QUESTION_LIFE = 7 * DAY;

/** The same object while there is nothing to delete. */
export function withoutOldQuestion(prefs: Prefs, clock: Clock): Prefs {
  const { reportQuestion, ...others } = prefs;
  return reportQuestion && clock - Date.parse(reportQuestion.typedAt) >= QUESTION_LIFE ? others : prefs;
}
