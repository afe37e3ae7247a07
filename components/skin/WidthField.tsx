import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import { widthError } from '@/lib/rules/skin/marks';
import { wholeNumberFrom } from '@/lib/wording/digits';

/** Null while the field is empty, and NaN unless it holds digits. */
export function widthFrom(text: string): number | null {
  return text.trim() === '' ? null : wholeNumberFrom(text);
}

export function WidthField({ text, onChange }: { text: string; onChange(text: string): void }): ReactElement {
  return (
    <TextField
      label="Width in mm (optional)"
      hideLabel
      inputMode="numeric"
      value={text}
      onChangeText={onChange}
      hint={text === '' ? undefined : 'Width in mm'}
      error={widthError(widthFrom(text))}
      testID="mark-width"
    />
  );
}
