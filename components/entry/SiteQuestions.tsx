import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, toggled } from '@/components/ui/Chip';
import { Hint } from '@/components/ui/Text';
import { marksLeftBy, REMOVAL_MARKS, type SiteAnswers } from '@/lib/rules/entry/tiedMarks';
import { deviceById } from '@/lib/rules/logbook/devices';
import { problemsOffered } from '@/lib/rules/logbook/placements';
import type { DeviceKind, MarkKind, Placement, Problem } from '@/lib/rules/logbook/records';
import { newId, session } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { explainMarksLeft } from '@/lib/wording/entryText';
import type { WordingContext } from '@/lib/wording/statusText';
import { MARK_NAMES, PROBLEM_NAMES } from '@/lib/wording/words';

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

export function MarkChips({
  chosen,
  onToggle,
}: {
  chosen: MarkKind[];
  onToggle(kind: MarkKind): void;
}): ReactElement[] {
  return REMOVAL_MARKS.map((kind) => (
    <Chip
      key={kind}
      compact
      role="checkbox"
      label={MARK_NAMES[kind]}
      chosen={chosen.includes(kind)}
      onPress={() => onToggle(kind)}
      testID={`skin-${kind}`}
    />
  ));
}

/** Those given about the placement so far. */
export function answersAbout({ id }: Placement, given?: SiteAnswers): SiteAnswers {
  return given?.placementId === id ? given : { placementId: id, marks: [], wholeZone: false };
}

export function withMarkToggled(answers: SiteAnswers, kind: MarkKind): SiteAnswers {
  const mark = answers.marks.find((each) => each.kind === kind) ?? { id: newId(), kind };
  return { ...answers, marks: toggled(answers.marks, mark) };
}

interface SiteQuestionsProps {
  /** With the end that it is being given. */
  site: Placement;
  answers?: SiteAnswers;
  context: WordingContext;
  onAnswer(answers: SiteAnswers): void;
}

/** What was wrong with a site that is coming off. The answers go to that placement and its skin. */
export function SiteQuestions({ site, answers: given, context, onAnswer }: SiteQuestionsProps): ReactElement {
  const answers = answersAbout(site, given);
  const marksLeft = site.removedAt === null ? [] : marksLeftBy(site, answers, context.at, session.now());
  return (
    <>
      <ProblemChips
        kind={deviceById(context.deviceTypes, site.deviceTypeId).kind}
        problems={answers.problems ?? site.problems}
        onChange={(problems) => onAnswer({ ...answers, problems })}
      >
        <MarkChips
          chosen={answers.marks.map(({ kind }) => kind)}
          onToggle={(kind) => onAnswer(withMarkToggled(answers, kind))}
        />
      </ProblemChips>
      {marksLeft.length > 0 && (
        <View style={styles.marksLeft}>
          <Hint aria-live="polite" style={styles.words} testID="marks-left">
            {explainMarksLeft(marksLeft, context)}
          </Hint>
          {site.spot !== null && (
            <Chip
              compact
              role="checkbox"
              label="Whole zone"
              chosen={answers.wholeZone}
              onPress={() => onAnswer({ ...answers, wholeZone: !answers.wholeZone })}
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
