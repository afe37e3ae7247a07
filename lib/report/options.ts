import { fieldError, reportLine, reportQuestion } from '@/lib/rules/logbook/fields';
import { withoutOldQuestion } from '@/lib/rules/logbook/question';
import type { Paper, Prefs } from '@/lib/rules/logbook/records';
import type { Summary } from '@/lib/rules/stats/summary';
import type { Clock } from '@/lib/rules/time/instants';
import { counted } from '@/lib/wording/words';

import { paperFor } from './paper';

export interface ReportOptions {
  name: string;
  /** A date of birth or a record number. */
  reference: string;
  question: string;
  notes: boolean;
  paper: Paper;
}

export type OptionErrors = Partial<Record<'name' | 'reference' | 'question', string>>;

export function reportOptionsFrom(prefs: Prefs, region: string | null, clock: Clock): ReportOptions {
  return {
    name: prefs.reportName ?? '',
    reference: prefs.reportReference ?? '',
    question: withoutOldQuestion(prefs, clock).reportQuestion?.text ?? '',
    notes: prefs.reportNotes ?? true,
    paper: prefs.reportPaper ?? paperFor(region),
  };
}

const countNotes = (records: { note: string }[]): number =>
  records.filter(({ note }) => note.trim() !== '').length;

/** The spreadsheet has the notes of placements, and the PDF those of marks and pauses too. */
function notesText({ wears, marks, pauses }: Summary): string {
  const inBoth = countNotes(wears.map(({ placement }) => placement));
  const inPdf = inBoth + countNotes([...marks, ...pauses]);
  const notes = counted(inPdf, 'note');
  return inPdf === inBoth ? notes : `${notes}, ${inBoth > 0 ? `${inPdf - inBoth} ` : ''}only in the PDF`;
}

/** "No name · 2 notes": what the files will hold about the person. */
export function describeOptions(
  { name, reference, question, notes }: ReportOptions,
  summary?: Summary,
): string {
  const included = summary ? notesText(summary) : 'With notes';
  return [
    name.trim() || 'No name',
    reference.trim(),
    question.trim() && 'A question',
    notes ? included : 'No notes',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function optionErrors({ name, reference, question }: ReportOptions): OptionErrors {
  return {
    name: fieldError('The name', reportLine, name),
    reference: fieldError('The date of birth or record number', reportLine, reference),
    question: fieldError('The question', reportQuestion, question),
  };
}
