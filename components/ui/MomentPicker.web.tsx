import { type ReactElement, useState } from 'react';

import { EARLIEST_INSTANT, toIso } from '@/lib/rules/time/instants';
import { useApp } from '@/lib/state/store';
import { textStyle, typeface } from '@/lib/theme';

import { inputBox } from './Labelled';
import { usePalette } from './palette';
import type { MomentPickerProps } from './pickerProps';
import { useTextScale } from './Text';

// The browser's field cannot wrap, and past this it no longer fits a phone.
const LARGEST_SCALE = 1.2;

export function MomentPicker({ label, mode, value, onChange }: MomentPickerProps): ReactElement {
  const palette = usePalette();
  const calendar = useApp((state) => state.locale.calendar);
  const fontSize = textStyle.body.size * Math.min(useTextScale(), LARGEST_SCALE);
  // Kept so that a year is not wiped while its digits are being typed.
  const [typed, setTyped] = useState('');
  const hasTime = mode === 'datetime';

  function onType(text: string): void {
    const wallTime = Date.parse(hasTime ? `${text}Z` : `${text}T12:00Z`);
    setTyped(text);
    onChange(text !== '' && wallTime >= EARLIEST_INSTANT ? calendar.instantAt(wallTime) : NaN);
  }

  return (
    <input
      type={hasTime ? 'datetime-local' : 'date'}
      aria-label={label}
      max={hasTime ? '9998-12-31T00:00' : '9998-12-31'}
      value={Number.isNaN(value) ? typed : toIso(calendar.wallTime(value)).slice(0, hasTime ? 16 : 10)}
      onChange={(event) => onType(event.target.value)}
      style={{
        ...inputBox(palette),
        boxSizing: 'border-box',
        width: '100%',
        fontFamily: typeface.regular,
        fontSize,
        color: palette.ink,
      }}
    />
  );
}
