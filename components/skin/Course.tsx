import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, TextButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { BackButton } from '@/components/ui/SheetButtons';
import { Hint, Text } from '@/components/ui/Text';
import { useSaveOnce } from '@/components/ui/useSave';
import type { SkinMark } from '@/lib/rules/logbook/records';
import { deleteCheck } from '@/lib/rules/skin/checks';
import { courseOf, isCheck, type MarkGroup, type Sighting } from '@/lib/rules/skin/markGroups';
import { actions } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { courseLine } from '@/lib/wording/skinText';
import { placeText } from '@/lib/wording/words';

import { useDayWriter } from './useDayWriter';

const MOST_LINES = 4;

/** When a mark was first noted, and the latest that was recorded about it. */
export function CourseLines({ group, onShowAll }: { group: MarkGroup; onShowAll(): void }): ReactElement {
  const dayOf = useDayWriter();
  const course = courseOf(group);
  const shown = [course[0], ...course.slice(1).slice(1 - MOST_LINES)];
  return (
    <>
      <Hint testID="mark-course">{shown.map((sighting) => courseLine(sighting, dayOf)).join('\n')}</Hint>
      {course.length > group.marks.length && (
        <TextButton
          label={course.length > shown.length ? `See all ${course.length}` : 'Delete a check'}
          onPress={onShowAll}
          style={styles.link}
          testID="checks-all"
        />
      )}
    </>
  );
}

interface CourseSheetProps {
  title: string;
  group: MarkGroup;
  onEdit(mark: SkinMark): void;
  onDeleted(): void;
}

/** All of it, with a way to edit each mark and to delete each check. */
export function CourseSheet({ title, group, onEdit, onDeleted }: CourseSheetProps): ReactElement {
  const dayOf = useDayWriter();
  const course = courseOf(group);
  const notings = course.filter((sighting) => !isCheck(sighting));
  const saveOnce = useSaveOnce();

  async function remove(check: Sighting): Promise<void> {
    const toast = { message: `Check deleted: ${placeText(group)}`, undoable: true };
    if (await saveOnce(() => actions.apply(deleteCheck, { markId: group.marks[0].id, check }), toast))
      onDeleted();
  }

  return (
    <Sheet title={title} subtitle={placeText(group)} footer={<BackButton />}>
      <View>
        {course.map((sighting, index) => {
          const line = courseLine(sighting, dayOf);
          const mark = group.marks[notings.indexOf(sighting)];
          const label = mark ? 'Edit' : 'Delete';
          return (
            <View key={index} style={styles.row}>
              <Text kind="small">{line}</Text>
              <Button
                compact
                look="plain"
                label={label}
                spoken={`${label}, ${line}`}
                onPress={() => (mark ? onEdit(mark) : remove(sighting))}
                testID={mark ? 'course-edit' : 'check-delete'}
              />
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingVertical: 2,
  },
});
