import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, useContext, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { color, textStyle } from '@/lib/theme';

import { inputBox, Labelled } from './Labelled';
import { useRevealWhile } from './RevealArea';
import { InSheet } from './Sheet';
import { fontFor } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label then stands in the empty field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function TextField({ label, hideLabel, hint, error, style, ...props }: TextFieldProps): ReactElement {
  const inSheet = useContext(InSheet);
  const [focused, setFocused] = useState(false);
  const field = useRevealWhile(focused);
  // A sheet rises with the keyboard only for its own input, which throws on blur in a browser.
  const Input = inSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  return (
    <Labelled ref={field} label={hideLabel ? undefined : label} hint={hint} error={error}>
      <Input
        aria-label={label}
        placeholder={hideLabel ? label : undefined}
        placeholderTextColor={color.inkQuiet}
        maxFontSizeMultiplier={textStyle.body.maxScale}
        autoComplete="off"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, focused && styles.focused, error !== undefined && styles.invalid, style]}
        {...props}
      />
    </Labelled>
  );
}

const { fontFamily, fontSize } = fontFor('body');

const styles = StyleSheet.create({
  input: { ...inputBox, fontFamily, fontSize, color: color.ink, paddingTop: 16, paddingBottom: 16 },
  focused: { borderColor: color.brand, boxShadow: `0 0 0 1px ${color.brand}` },
  invalid: { borderColor: color.alert },
});
