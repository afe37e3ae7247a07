import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, toggled } from '@/components/ui/Chip';
import { Hint } from '@/components/ui/Text';
import type { SiteAnswers } from '@/lib/rules/entry/saving';
import { REMOVAL_MARKS } from '@/lib/rules/entry/tiedMarks';
import { problemsOffered } from '@/lib/rules/logbook/placements';
import type { DeviceKind, MarkKind, Placement, Problem } from '@/lib/rules/logbook/records';
import { newId } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { explainMarksLeft } from '@/lib/wording/entryText';
import { MARK_NAMES, PROBLEM_NAMES } from '@/lib/wording/words';

import type { EntryForm } from './useEntryForm';

interface ProblemChipsProps {
  kind: DeviceKind;
  problems: Problem[];
  onChange(problems: Problem[]): void;
  /** Further chips. */
  children?: ReactNode;
}

export function ProblemChips({ kind, problems, onChange, children }: ProblemChipsProps): ReactElement {
  return (
    <ChipRow>
      {problemsOffered(kind, problems).map((problem) => (
        <Chip
          key={problem}
          compact
          role="checkbox"
          label={PROBLEM_NAMES[problem]}
          chosen={problems.includes(problem)}
          onPress={() => onChange(toggled(problems, problem))}
          testID={`problem-${problem}`}
        />
      ))}
      {children}
    </ChipRow>
  );
}

/** What was wrong with a site that is coming off. The answers go to that placement and its skin. */
export function SiteQuestions({ form, site }: { form: EntryForm; site: Placement }): ReactElement {
  const given = form.choices.answers;
  const answers: SiteAnswers =
    given?.placementId === site.id
      ? given
      : { placementId: site.id, problems: site.problems, marks: [], wholeZone: false };
  const answer = (patch: Partial<SiteAnswers>): void => form.choose({ answers: { ...answers, ...patch } });
  const markOf = (kind: MarkKind): SiteAnswers['marks'][number] | undefined =>
    answers.marks.find((mark) => mark.kind === kind);
  const { marksLeft } = form.outcome;

  return (
    <>
      <ProblemChips
        kind={form.device.kind}
        problems={answers.problems}
        onChange={(problems) => answer({ problems })}
      >
        {REMOVAL_MARKS.map((kind) => (
          <Chip
            key={kind}
            compact
            role="checkbox"
            label={MARK_NAMES[kind]}
            chosen={markOf(kind) !== undefined}
            onPress={() => answer({ marks: toggled(answers.marks, markOf(kind) ?? { id: newId(), kind }) })}
            testID={`skin-${kind}`}
          />
        ))}
      </ProblemChips>
      {marksLeft.length > 0 && (
        <View style={styles.marksLeft}>
          <Hint aria-live="polite" style={styles.words} testID="marks-left">
            {explainMarksLeft(marksLeft, form.context)}
          </Hint>
          {site.spot !== null && (
            <Chip
              compact
              role="checkbox"
              label="Whole zone"
              chosen={answers.wholeZone}
              onPress={() => answer({ wholeZone: !answers.wholeZone })}
              style={styles.widen}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marksLeft: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexBasis: 160 },
  widen: { flexGrow: 0, paddingHorizontal: space.md },
});
