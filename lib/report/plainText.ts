import { rangeText } from '@/lib/wording/dates';
import { type FactText, FINDINGS_TITLE } from '@/lib/wording/findingsText';
import { SCORE_TITLE } from '@/lib/wording/scoreText';
import { asPlainText } from '@/lib/wording/sentences';
import { describeSummary, SUMMARY_TITLE } from '@/lib/wording/summaryText';
import { counted } from '@/lib/wording/words';

import { type Report, REPORT_TITLE } from './report';

/** A clinic's message box takes little more. */
const MOST_CHARACTERS = 1000;

/** The report as a message. It has no letters, since it has no figure, and no notes. */
export function reportText({ summary, options, facts, findingTexts, closing, dayOf }: Report): string {
  const summaryLines = describeSummary(summary, dayOf).map(
    ({ label, said }) => `${label}: ${asPlainText(said)}`,
  );
  const told = findingTexts
    .flatMap((finding) => finding.facts)
    .sort((a, b) => facts.indexOf(a.fact) - facts.indexOf(b.fact));
  const text = (): string =>
    [
      `${REPORT_TITLE} (self-reported)`,
      rangeText(summary.range),
      options.name,
      options.reference,
      options.question && `Question: ${options.question}`,
      told.length > 0 ? `${FINDINGS_TITLE}:` : closing,
      ...told.map(({ said }) => asPlainText(said)),
      told.length < facts.length && `And ${counted(facts.length - told.length, 'more finding')} in the PDF.`,
      told.length > 0 && summaryLines.length > 0 && `${SUMMARY_TITLE}:`,
      ...summaryLines,
      `${SCORE_TITLE}: ${summary.score.value === null ? 'too few placements' : `${summary.score.value} of 100`}.`,
    ]
      .filter(Boolean)
      .join('\n');
  const isTooLong = (): boolean => text().length > MOST_CHARACTERS;
  const mayGo = ({ fact }: FactText, index: number): boolean => index > 0 && fact.what !== 'missing';

  while (isTooLong() && summaryLines.length > 0) summaryLines.pop();
  while (isTooLong() && told.some(mayGo)) told.splice(told.findLastIndex(mayGo), 1);
  while (isTooLong() && told[0]?.said.length > 1) told[0] = { ...told[0], said: told[0].said.slice(0, -1) };
  // Some message boxes garble a no-break space.
  return text().replaceAll('\u00a0', ' ');
}
