import { type ReactElement, useContext, useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { SheetScrollContext } from '@/components/ui/Sheet';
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
  const sheetScroller = useContext(SheetScrollContext);
  const [focused, setFocused] = useState(false);
  const length = [...note].length;

  // The note is a sheet's last field, and the keyboard can leave it behind the buttons.
  useEffect(() => {
    if (!focused) return;
    const shown = Keyboard.addListener('keyboardDidShow', () => sheetScroller?.current?.scrollToEnd());
    return () => shown.remove();
  }, [focused, sheetScroller]);

  return (
    <TextField
      label="Note (optional)"
      hideLabel={sheetScroller !== null}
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
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({ note: { maxHeight: 160, textAlignVertical: 'top' } });
