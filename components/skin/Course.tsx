import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, TextButton } from '@/components/ui/Button';
import { Hint, Text } from '@/components/ui/Text';
import type { SkinMark } from '@/lib/rules/logbook/records';
import { courseOf, isCheck, type MarkGroup, type Sighting } from '@/lib/rules/skin/markGroups';
import { space } from '@/lib/theme';
import { courseLine } from '@/lib/wording/skinText';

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

interface CourseRowsProps {
  group: MarkGroup;
  onEdit(mark: SkinMark): void;
  onDelete(check: Sighting): void;
}

/** All of it, with a way to edit each mark and to delete each check. */
export function CourseRows({ group, onEdit, onDelete }: CourseRowsProps): ReactElement {
  const dayOf = useDayWriter();
  const course = courseOf(group);
  const notings = course.filter((sighting) => !isCheck(sighting));
  return (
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
              onPress={() => (mark ? onEdit(mark) : onDelete(sighting))}
              testID={mark ? 'course-edit' : 'check-delete'}
            />
          </View>
        );
      })}
    </View>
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
