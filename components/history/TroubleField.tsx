import type { ReactElement } from 'react';

import { answersAbout, MarkChips, ProblemChips, withMarkToggled } from '@/components/entry/SiteQuestions';
import type { EntryForm } from '@/components/entry/useEntryForm';
import { toggled } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { Hint } from '@/components/ui/Text';
import { marksTiedTo } from '@/lib/rules/entry/tiedMarks';
import type { MarkKind, Placement } from '@/lib/rules/logbook/records';
import { explainTiedMark } from '@/lib/wording/entryText';

/** A placement's problems and the marks that it left, with where each mark will be. */
export function TroubleField({ form, original }: { form: EntryForm; original: Placement }): ReactElement {
  const { device, entry, choices, outcome, logbook, context } = form;
  const kindsIn = (marks: { kind: MarkKind }[]): MarkKind[] => marks.map(({ kind }) => kind);
  const stored = marksTiedTo(logbook.skinMarks, original.id);
  const { dropMarks = [] } = choices;
  const answers = answersAbout(original, choices.answers);
  const shown = outcome.logbook.skinMarks.filter(
    ({ id, placementId }) => placementId === original.id || stored.some((mark) => mark.id === id),
  );

  const toggle = (kind: MarkKind): void =>
    form.choose(
      kindsIn(stored).includes(kind)
        ? { dropMarks: toggled(dropMarks, kind) }
        : { answers: withMarkToggled(answers, kind) },
    );

  return (
    <Labelled label="Problems">
      <ProblemChips
        kind={device.kind}
        problems={entry.problems}
        onChange={(problems) => form.update({ problems })}
      >
        {entry.removedAt !== null && (
          <MarkChips
            chosen={kindsIn([...stored, ...answers.marks]).filter((kind) => !dropMarks.includes(kind))}
            onToggle={toggle}
          />
        )}
      </ProblemChips>
      {shown.length > 0 && (
        <Hint tint="skin" aria-live="polite" testID="marks-left">
          {shown
            .map(
              (mark) =>
                `${explainTiedMark(mark, context)}${mark.placementId ? '' : ' It stays, as a mark of its own.'}`,
            )
            .join('\n')}
        </Hint>
      )}
    </Labelled>
  );
}
