import { type ReactElement, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { InSheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { NOTE_LENGTH } from '@/lib/rules/fields';

interface NoteFieldProps {
  note: string;
  error?: string;
  onChange(note: string): void;
  testID: string;
}

const COUNT_FROM = 400;
const MOST_ROWS = 4;

/** It has no `maxLength`, which would silently cut a pasted note short. */
export function NoteField({ note, error, onChange, testID }: NoteFieldProps): ReactElement {
  const inSheet = useContext(InSheet);
  const length = [...note].length;

  return (
    <TextField
      label="Note (optional)"
      hideLabel={inSheet}
      multiline
      // A phone's field grows by itself.
      numberOfLines={
        Platform.OS === 'web'
          ? Math.min(note.split('\n').length + Math.floor(length / 30), MOST_ROWS)
          : undefined
      }
      style={styles.note}
      value={note}
      hint={length >= COUNT_FROM ? `${length} of ${NOTE_LENGTH} characters` : undefined}
      error={error && `${error}, and has ${length}`}
      onChangeText={onChange}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({ note: { maxHeight: 160, textAlignVertical: 'top' } });
