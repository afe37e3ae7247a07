import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import { widthError } from '@/lib/rules/skin/marks';
import { wholeNumberFrom } from '@/lib/wording/digits';

/** Null while the field is empty, and NaN unless it holds digits. */
export function widthFrom(text: string): number | null {
  return text.trim() === '' ? null : wholeNumberFrom(text);
}

interface WidthFieldProps {
  text: string;
  /** It corrects the first measurement, which must not be taken for a new one. */
  isFirst?: boolean;
  onChange(text: string): void;
}

export function WidthField({ text, isFirst, onChange }: WidthFieldProps): ReactElement {
  const unit = text === '' ? undefined : 'Width in mm';
  return (
    <TextField
      label={isFirst ? 'Width in mm when first noted' : 'Width in mm (optional)'}
      hideLabel={!isFirst}
      inputMode="numeric"
      value={text}
      onChangeText={onChange}
      hint={isFirst ? 'If it has grown or shrunk since, go back and save a check.' : unit}
      error={widthError(widthFrom(text))}
      testID="mark-width"
    />
  );
}
