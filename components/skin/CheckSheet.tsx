import { type ReactElement, useState } from 'react';

import { MarkCloseUp } from '@/components/figure/CloseUp';
import { Button } from '@/components/ui/Button';
import { Labelled } from '@/components/ui/Labelled';
import { Options } from '@/components/ui/Options';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint, Text } from '@/components/ui/Text';
import { fieldsToast, useShowToast } from '@/components/ui/Toast';
import { useSaveOnce } from '@/components/ui/useSave';
import type { SkinMark } from '@/lib/rules/logbook/records';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import {
  type Answer,
  answersFor,
  checkDate,
  checkDateError,
  endAfterCheck,
  saveCheck,
} from '@/lib/rules/skin/checks';
import { isInFuture } from '@/lib/rules/skin/holds';
import { courseOf, groupOf } from '@/lib/rules/skin/markGroups';
import { lengthStart, widthError } from '@/lib/rules/skin/marks';
import { keepKnownInstant } from '@/lib/rules/time/instants';
import type { Undo } from '@/lib/state/session';
import { actions, newId, session } from '@/lib/state/store';
import { useFormView } from '@/lib/state/useFormView';
import { avoidedAfterCheck, markNoun, spotTitle } from '@/lib/wording/skinText';
import { capitalized, placeText } from '@/lib/wording/words';

import { CourseLines, CourseSheet } from './Course';
import { DateField } from './DateField';
import { MarkSheet } from './MarkSheet';
import { useDayWriter } from './useDayWriter';
import { WidthField, widthFrom } from './WidthField';

interface CheckSheetProps {
  /** Any mark of its group. */
  markId: string;
  /** After a save, in place of going back. */
  onDone?(): void;
}

const ANSWER_NAMES: Record<Answer, string> = {
  better: 'Better',
  same: 'Same',
  worse: 'Worse',
  gone: 'Gone',
  stillThere: 'Still there: keep off it again',
};

/** Asks how a mark is, and leads to correcting it and its checks. */
export function CheckSheet({ markId, onDone }: CheckSheetProps): ReactElement {
  const { push, back } = useSheets();
  const saveOnce = useSaveOnce();
  const showToast = useShowToast();
  const dayOf = useDayWriter();
  const { logbook, clock, now, holdFor } = useFormView();
  const [opened] = useState(() => groupOf(logbook.skinMarks, markId)!);
  const markIds = opened.marks.map(({ id }) => id);
  // The sheet is still in sight for a moment after its mark is deleted.
  const group = groupOf(logbook.skinMarks, ...markIds) ?? opened;
  const [chosen, setChosen] = useState<Answer>();
  const [width, setWidth] = useState('');
  const [at, setAt] = useState<number>();
  const [isAsked, setIsAsked] = useState(false);
  const holdsInput = chosen !== undefined || width !== '' || at !== undefined;
  const leave = onDone ?? back;
  if (isInFuture(opened, now)) return <MarkSheet original={opened.marks[0]} onDone={onDone} />;

  const noun = group.kind === 'other' ? 'mark' : markNoun(group.kind);
  const date = at ?? checkDate(group, clock, now);
  const dateFault = checkDateError(group, date, now);
  const from = dateFault ? now : lengthStart(date, clock, now);
  const answers = answersFor(group, from);
  const answer = answers.find((each) => each === chosen);
  const takesWidth = group.kind === 'lump' && (answer ? answer !== 'gone' : !answers.includes('stillThere'));
  const sizeMm = takesWidth ? widthFrom(width) : null;

  async function check(): Promise<void> {
    setIsAsked(true);
    if (!answer || dateFault || widthError(sizeMm)) return showToast(fieldsToast());
    const write = (): Promise<Undo> =>
      holdFor(() =>
        actions.apply(saveCheck, { markId: group.marks[0].id, answer, sizeMm, at, renewalId: newId() }),
      );
    const done = answer === 'stillThere' ? 'marked again' : answer === 'gone' ? 'gone' : 'checked';
    if (
      await saveOnce(write, { message: `${capitalized(noun)} ${done}: ${placeText(group)}`, undoable: true })
    )
      leave();
  }

  /** A check that was begun is still there after a correction. `stepsAbove` were opened from this one. */
  function corrected(stepsAbove: number): void {
    for (let step = 0; step < stepsAbove; step += 1) back();
    if (!holdsInput || !groupOf(session.store.getState().logbook.skinMarks, ...markIds)) leave();
  }

  const edit = (mark: SkinMark, stepsAbove: number): void =>
    push(<MarkSheet original={mark} onDone={() => corrected(stepsAbove)} />);

  const correct = (): void =>
    push(
      <CourseSheet
        title={`Correct the ${noun}`}
        group={group}
        onEdit={(mark) => edit(mark, 2)}
        onDeleted={() => corrected(1)}
      />,
    );

  const question = `How is the ${noun}?`;
  return (
    <Sheet
      title={question}
      subtitle={ZONE_BY_ID[group.zoneId].label}
      aside={
        <Button
          compact
          look="plain"
          label="Edit"
          spoken={`Edit or delete the ${noun}`}
          onPress={() => (group.marks.length > 1 ? correct() : edit(group.marks[0], 1))}
          testID="mark-edit"
        />
      }
      holdsInput={() => holdsInput}
      footer={<SheetButtons label="Save" onPress={check} testID="check-save" />}
    >
      <MarkCloseUp place={group}>
        <Text bold>{spotTitle(group.spot)}</Text>
        <CourseLines group={group} onShowAll={correct} />
      </MarkCloseUp>
      {group.marks.map(({ id, note }) => note !== '' && <Hint key={id}>{note}</Hint>)}
      <Labelled
        error={isAsked && !answer ? 'Choose how it is' : undefined}
        hint={avoidedAfterCheck(group, endAfterCheck(group.until, answer, from), now, dayOf)}
      >
        <Options
          label={question}
          hideLabel
          compact
          options={answers.map((value) => ({
            value,
            label: ANSWER_NAMES[value],
            testID: `check-${value}`,
          }))}
          value={answer}
          onChange={setChosen}
        />
      </Labelled>
      {takesWidth && <WidthField text={width} onChange={setWidth} />}
      <DateField
        label="Checked"
        value={date}
        clock={clock}
        error={dateFault}
        onChange={(picked) =>
          setAt(
            keepKnownInstant(
              picked,
              courseOf(group)
                .map((each) => Date.parse(each.at))
                .reverse(),
            ),
          )
        }
        testID="check-date"
      />
    </Sheet>
  );
}
