import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, useContext, useState } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { size, textStyle } from '@/lib/theme';

import { inputBox, Labelled } from './Labelled';
import { themedStyles, usePalette } from './palette';
import { useRevealWhile } from './RevealArea';
import { InSheet } from './SheetFrame';
import { fontFor } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label then stands in the empty field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  compact?: boolean;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  compact,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const inSheet = useContext(InSheet);
  const palette = usePalette();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const field = useRevealWhile(focused);
  // A sheet rises with the keyboard only for its own input, which throws on blur in a browser.
  const Input = inSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  return (
    <Labelled ref={field} label={hideLabel ? undefined : label} hint={hint} error={error} compact={compact}>
      <Input
        aria-label={label}
        placeholder={hideLabel ? label : undefined}
        placeholderTextColor={palette.inkQuiet}
        maxFontSizeMultiplier={textStyle.body.maxScale}
        autoComplete="off"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          compact && styles.compact,
          focused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...props}
      />
    </Labelled>
  );
}

const { fontFamily, fontSize } = fontFor('body');

const useStyles = themedStyles((palette) => ({
  input: {
    ...inputBox(palette),
    fontFamily,
    fontSize,
    color: palette.ink,
    paddingTop: 16,
    paddingBottom: 16,
  },
  compact: { minHeight: size.compactControl, paddingTop: 10, paddingBottom: 10 },
  focused: { borderColor: palette.brand, boxShadow: `0 0 0 1px ${palette.brand}` },
  invalid: { borderColor: palette.alert },
}));
