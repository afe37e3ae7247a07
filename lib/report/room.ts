import { sumOf } from '@/lib/rules/stats/sumOf';
import { hasFacts } from '@/lib/rules/stats/zoneSummary';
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
