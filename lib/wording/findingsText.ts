import { wearIsConfirmed } from '@/lib/rules/logbook/doubt';
import type { Fact, Habit } from '@/lib/rules/stats/facts';
import type { FailingArea } from '@/lib/rules/stats/failingAreas';
import type { Finding } from '@/lib/rules/stats/findings';
import type { Summary } from '@/lib/rules/stats/summary';
import type { Wear } from '@/lib/rules/stats/wears';

import { daysMissing } from './coverText';
import type { DayWriter } from './dates';
import { type Sentence, sentences, strong } from './sentences';
import { areaPhrase, describeMark, describeRepeats, describeUsedPause } from './skinText';
import { capitalized, counted, KIND_NOUNS, listed } from './words';
import { longWearsText, problemNames } from './wornText';

export interface FactText {
  fact: Fact;
  /** The first sentence is the verdict and the place, and can stand alone. None is the user's own text. */
  said: Sentence[];
}

export interface FindingText {
  letter?: string;
  facts: FactText[];
}

export const FINDINGS_TITLE = 'Worth a look';

function failedText(wears: Wear[]): string {
  const names = problemNames(wears);
  return names === '' ? 'came off early' : `had a problem (${names}) or came off early`;
}

function describeArea(
  { kind, zoneIds, span, here, elsewhere, failures }: FailingArea,
  isPast: boolean,
): Sentence[] {
  const year = isPast ? "the year to this range's end" : 'the last year';
  return sentences(
    strong(`${capitalized(KIND_NOUNS[kind])}s do worse in the ${areaPhrase(zoneIds, Infinity)}.`),
    `In ${span === 'year' ? year : 'this range'}, ${here.failed} of ${here.placements} there ${failedText(failures)}, against ${elsewhere.failed} of ${elsewhere.placements} elsewhere.`,
  );
}

function describeHabit({ habit, kind, wears, outOf }: Habit): Sentence[] {
  const [devices, share] = [`${capitalized(KIND_NOUNS[kind])}s`, `${wears.length} of ${outOf}`];
  if (habit === 'long') {
    return sentences(
      strong(`${devices} are often logged as worn longer than planned.`),
      `${share} went over by more than a day (${longWearsText(wears)}).`,
      wears.some(({ placement }) => !wearIsConfirmed(placement)) &&
        'An unconfirmed one may hide a change that was not logged.',
    );
  }
  const where = areaPhrase([...new Set(wears.map(({ placement }) => placement.zoneId))]);
  return habit === 'failed'
    ? sentences(strong(`${devices} often have trouble: ${where}.`), `${share} ${failedText(wears)}.`)
    : sentences(
        strong(`${devices} often go on unrested skin: ${where}.`),
        `${share} went on before the planned rest was over.`,
      );
}

function describeFact(fact: Fact, summary: Summary, dayOf: DayWriter): Sentence[] {
  switch (fact.what) {
    case 'pauseUsed':
      return describeUsedPause(fact.pause, summary, dayOf);
    case 'failingArea':
      return describeArea(fact.area, summary.isPast);
    case 'repeatedMarks':
      return describeRepeats(fact.marks, fact.places, summary);
    case 'habit':
      return describeHabit(fact);
    case 'crowding':
      return sentences(
        strong(`Sets crowd into the ${listed(fact.zones.map(({ zone }) => zone.label.toLowerCase()))}.`),
        `${fact.sets} of ${fact.outOf} went there.`,
      );
    case 'missing': {
      const { kind, days } = fact.cover;
      const missing = daysMissing(fact.cover, summary);
      return sentences(
        strong(
          `Much is missing from the log of ${KIND_NOUNS[kind]}s: ${missing === days ? 'all' : `${missing} of`} ${days} days.`,
        ),
      );
    }
    default:
      return describeMark(fact, summary, dayOf);
  }
}

/** Plain facts. None is a diagnosis or advice. */
export function describeFindings(findings: Finding[], summary: Summary, dayOf: DayWriter): FindingText[] {
  return findings.map(({ letter, facts }) => ({
    letter,
    facts: facts.map((fact) => ({ fact, said: describeFact(fact, summary, dayOf) })),
  }));
}

/** What stands after the findings, or in their place. */
export function closingText(findings: Finding[], untold: number, { wears }: Summary): string | undefined {
  if (untold > 0) return `And ${counted(untold, 'more finding')}, under “Marks and pauses” in the PDF.`;
  if (findings.length > 0) return undefined;
  return wears.length > 0 ? 'Nothing stands out in the log.' : 'No placement was logged in this range.';
}
