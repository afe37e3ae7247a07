import { fieldError, reportLine, reportQuestion } from '@/lib/rules/logbook/fields';
import { withoutOldQuestion } from '@/lib/rules/logbook/question';
import type { Paper, Prefs } from '@/lib/rules/logbook/records';
import type { Summary } from '@/lib/rules/stats/summary';
import { type Clock, toIso } from '@/lib/rules/time/instants';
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

/** Only what was changed, so that the paper still follows the region and an untouched question gets no younger. */
export function changedPrefs(before: ReportOptions, after: ReportOptions, clock: Clock): Partial<Prefs> {
  const { name, reference, question, notes, paper } = after;
  return {
    ...(name !== before.name && { reportName: name }),
    ...(reference !== before.reference && { reportReference: reference }),
    ...(question !== before.question && {
      reportQuestion: question ? { text: question, typedAt: toIso(clock) } : undefined,
    }),
    ...(notes !== before.notes && { reportNotes: notes }),
    ...(paper !== before.paper && { reportPaper: paper }),
  };
}

const countNotes = (records: { note: string }[]): number =>
  records.filter(({ note }) => note.trim() !== '').length;

/** The spreadsheet has the notes of the range's placements. The PDF adds those of marks, pauses and what was already on. */
function notesText({ wears, carriedOver, marks, pauses }: Summary): string {
  const inBoth = countNotes(wears.map(({ placement }) => placement));
  const inPdf = inBoth + countNotes([...carriedOver.map(({ placement }) => placement), ...marks, ...pauses]);
  const notes = counted(inPdf, 'note');
  if (inPdf === inBoth) return notes;
  return inBoth > 0 ? `${notes} in the PDF, ${inBoth} in the spreadsheet` : `${notes}, only in the PDF`;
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
