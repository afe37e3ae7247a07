import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, useContext } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { color, textStyle } from '@/lib/theme';

import { inputBox, Labelled } from './Labelled';
import { SheetScrollContext } from './Sheet';
import { fontFor } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label then stands in the empty field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function TextField({ label, hideLabel, hint, error, style, ...props }: TextFieldProps): ReactElement {
  const inSheet = useContext(SheetScrollContext) !== null;
  // A sheet rises with the keyboard only for its own input, which throws on blur in a browser.
  const Input = inSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  return (
    <Labelled label={hideLabel ? undefined : label} hint={hint} error={error}>
      <Input
        aria-label={label}
        placeholder={hideLabel ? label : undefined}
        placeholderTextColor={color.inkQuiet}
        maxFontSizeMultiplier={textStyle.body.maxScale}
        autoComplete="off"
        style={[styles.input, error !== undefined && styles.invalid, style]}
        {...props}
      />
    </Labelled>
  );
}

const { fontFamily, fontSize } = fontFor('body');

const styles = StyleSheet.create({
  input: { ...inputBox, fontFamily, fontSize, color: color.ink, paddingTop: 16, paddingBottom: 16 },
  invalid: { borderColor: color.alert },
});
