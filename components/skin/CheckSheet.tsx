import { type ReactElement, useState } from 'react';

import { MarkCloseUp } from '@/components/figure/CloseUp';
import { Button } from '@/components/ui/Button';
import { Labelled } from '@/components/ui/Labelled';
import { Options } from '@/components/ui/Options';
import { Sheet } from '@/components/ui/Sheet';
import { BackButton, SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint, Text } from '@/components/ui/Text';
import { fieldsToast, useShowToast } from '@/components/ui/Toast';
import { useSaveOnce } from '@/components/ui/useSave';
import type { SkinMark } from '@/lib/rules/logbook/records';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { type Answer, answersFor, deleteCheck, saveCheck } from '@/lib/rules/skin/checks';
import { isInFuture } from '@/lib/rules/skin/holds';
import { groupOf } from '@/lib/rules/skin/markGroups';
import { widthError } from '@/lib/rules/skin/marks';
import { NO_END, toIso } from '@/lib/rules/time/instants';
import type { Undo } from '@/lib/state/session';
import { actions, newId, session } from '@/lib/state/store';
import { markNoun } from '@/lib/wording/markText';
import { spotTitle } from '@/lib/wording/skinText';
import { capitalized, placeText } from '@/lib/wording/words';

import { CourseLines, CourseRows } from './Course';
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
  // As it was found, since the sheet is still in sight for a moment after its mark has changed or gone.
  const [group] = useState(() => groupOf(session.store.getState().logbook.skinMarks, markId)!);
  const [now] = useState(session.clock);
  const [answer, setAnswer] = useState<Answer>();
  const [width, setWidth] = useState('');
  const [isAsked, setIsAsked] = useState(false);

  /** `stepsAbove` are those that were opened from this one. */
  function leave(stepsAbove = 0): void {
    for (let step = 0; step < stepsAbove; step += 1) back();
    (onDone ?? back)();
  }
  if (isInFuture(group, now)) return <MarkSheet original={group.marks[0]} onDone={onDone} />;

  const noun = group.kind === 'other' ? 'mark' : markNoun(group.kind);
  const hasEnded = group.until <= toIso(now);
  const takesWidth = group.kind === 'lump' && (hasEnded ? answer === 'stillThere' : answer !== 'gone');
  const sizeMm = takesWidth ? widthFrom(width) : null;

  async function finish(write: () => Promise<Undo>, done: string, stepsAbove = 0): Promise<void> {
    if (await saveOnce(write, { message: `${done}: ${placeText(group)}`, undoable: true })) leave(stepsAbove);
  }

  function save(): void {
    setIsAsked(true);
    if (!answer || widthError(sizeMm)) return showToast(fieldsToast());
    void finish(
      () => actions.apply(saveCheck, { markId, answer, sizeMm, renewalId: newId() }),
      `${capitalized(noun)} ${answer === 'stillThere' ? 'marked again' : answer === 'gone' ? 'gone' : 'checked'}`,
    );
  }

  const edit = (mark: SkinMark, stepsAbove: number): void =>
    push(<MarkSheet original={mark} onDone={() => leave(stepsAbove)} />);

  const correct = (): void =>
    push(
      <Sheet title={`Correct the ${noun}`} subtitle={placeText(group)} footer={<BackButton />}>
        <CourseRows
          group={group}
          onEdit={(mark) => edit(mark, 2)}
          onDelete={(check) =>
            finish(() => actions.apply(deleteCheck, { markId, check }), 'Check deleted', 1)
          }
        />
      </Sheet>,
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
      holdsInput={() => answer !== undefined || width !== ''}
      footer={<SheetButtons label="Save" onPress={save} testID="check-save" />}
    >
      <MarkCloseUp place={group}>
        <Text bold>{spotTitle(group.spot)}</Text>
        <CourseLines group={group} onShowAll={correct} />
      </MarkCloseUp>
      {group.marks.map(({ id, note }) => note !== '' && <Hint key={id}>{note}</Hint>)}
      <Labelled
        error={isAsked && !answer ? 'Choose how it is' : undefined}
        hint={
          group.until === NO_END
            ? undefined
            : `${hasEnded ? 'Was avoided' : 'Avoided'} until ${dayOf(Date.parse(group.until))}.`
        }
      >
        <Options<Answer | undefined>
          label={question}
          hideLabel
          compact
          options={answersFor(group, now).map((value) => ({
            value,
            label: ANSWER_NAMES[value],
            testID: `check-${value}`,
          }))}
          value={answer}
          onChange={setAnswer}
        />
      </Labelled>
      {takesWidth && <WidthField text={width} onChange={setWidth} />}
    </Sheet>
  );
}
