import { type ReactElement, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { InSheet } from '@/components/ui/SheetFrame';
import { TextField } from '@/components/ui/TextField';
import { fieldError, note as noteSchema, NOTE_LENGTH } from '@/lib/rules/logbook/fields';

interface NoteFieldProps<Values> {
  label?: string;
  /** The field alone follows its note, so that a keystroke draws nothing else. */
  values: StoreApi<Values>;
  testID?: string;
}

const COUNT_FROM = 400;
const MOST_ROWS = 4;

/** It has no `maxLength`, which would silently cut a pasted note short. */
export function NoteField<Values extends { note: string }>(props: NoteFieldProps<Values>): ReactElement {
  const { label = 'Note (optional)', values, testID } = props;
  const inSheet = useContext(InSheet);
  const note = useStore(values, (state) => state.note);
  const error = fieldError('Note', noteSchema, note);
  const length = [...note].length;

  return (
    <TextField
      label={label}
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
      onChangeText={(typed) => values.setState((state) => ({ ...state, note: typed }))}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({ note: { maxHeight: 160, textAlignVertical: 'top' } });
