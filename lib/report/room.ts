import { hasFacts } from '@/lib/rules/stats/zoneSummary';
import { sumOf } from '@/lib/rules/sumOf';
import type { FindingText } from '@/lib/wording/findingsText';
import { asPlainText, type Sentence } from '@/lib/wording/sentences';

import { contentSize } from './paper';
import type { Report } from './report';

/** In CSS pixels. The figures grow and shrink with the type. */
const LARGER_SIZES = [12, 11.5, 11, 10.5, 10];
const SMALLEST_SIZE = 9.5;

export const PICTURE_WIDTH = 28;

/** About what each part takes, in ems. A print engine runs no script that could measure them. */
const HEIGHTS = {
  headAndFoot: 10,
  question: 3,
  picture: 40,
  headings: 11,
  line: 1.25,
  gap: 0.4,
  lump: 3,
  zone: 1.5,
};
const WIDTHS = { letter: 0.5, indent: 5 };

/** About how many characters page one holds in the smallest type, and how many a line or a lump's row displaces. */
const CHARACTERS = { page: 3400, line: 40, lump: 110 };

/** In characters, beside the Summary's lines and the rows for the visit. */
export function roomForFindings(lines: Sentence[][], lumps: number): number {
  return (
    CHARACTERS.page -
    CHARACTERS.lump * lumps -
    sumOf(lines, (said) => CHARACTERS.line + asPlainText(said).length)
  );
}

/**
 * When the room is used up, the facts that remain give only their verdict and place, and those without a letter share
 * a line. A letter's first fact, and what is missing from the log, are always told in full.
 */
export function fittedFindings(texts: FindingText[], characters: number): FindingText[] {
  let room = characters - sumOf(texts, ({ facts }) => sumOf(facts, ({ said }) => said[0].text.length));
  const fitted: FindingText[] = [];
  const verdicts: Sentence[] = [];
  for (const { letter, facts } of texts) {
    const isSpared = letter !== undefined || facts[0].fact.what === 'missing';
    const told = facts.map(({ fact, said }, index) => {
      room -= asPlainText(said.slice(1)).length;
      return { fact, said: room >= 0 || (isSpared && index === 0) ? said : [said[0]] };
    });
    if (isSpared || told[0].said.length > 1) fitted.push({ letter, facts: told });
    else {
      if (verdicts.length === 0) fitted.push({ facts: [{ ...told[0], said: verdicts }] });
      verdicts.push(...told.flatMap(({ said }) => said));
    }
  }
  return fitted;
}

/** The largest type in which all of the overview is likely to fit one page. */
export function typeSizeFor({ summary, options }: Report, paragraphs: Sentence[][], lumps: number): number {
  const { width, height } = contentSize(options.paper);
  const { headAndFoot, question, picture, headings, line, gap, lump, zone } = HEIGHTS;
  const lengths = paragraphs.map((said) => asPlainText(said).length * WIDTHS.letter);
  const around =
    headAndFoot + (options.question ? question : 0) + zone * summary.zones.filter(hasFacts).length;
  function fits(size: number): boolean {
    const column = width / size - PICTURE_WIDTH - WIDTHS.indent;
    const text =
      headings + lump * lumps + sumOf(lengths, (length) => gap + line * Math.ceil(length / column));
    return around + Math.max(picture, text) <= height / size;
  }
  return LARGER_SIZES.find(fits) ?? SMALLEST_SIZE;
}
