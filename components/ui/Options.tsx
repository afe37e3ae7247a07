import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner, space } from '@/lib/theme';

import { Chip, type ChipProps, ChipRow } from './Chip';
import { Labelled } from './Labelled';

export interface Option<T> extends Pick<
  ChipProps,
  'label' | 'spoken' | 'detail' | 'icon' | 'style' | 'testID'
> {
  value: T;
}

interface OptionsProps<T> {
  label: string;
  hideLabel?: boolean;
  options: Option<T>[];
  value?: T;
  onChange(value: T): void;
  compact?: boolean;
  /** One to a line, for options that are explained. */
  listed?: boolean;
}

/** One choice out of a few. */
export function Options<T>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  compact,
  listed,
}: OptionsProps<T>): ReactElement {
  return (
    <Labelled label={hideLabel ? undefined : label}>
      <ChipRow role="radiogroup" aria-label={label}>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={String(option)}
            {...chip}
            compact={compact}
            style={[listed && styles.listed, chip.style]}
            chosen={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  listed: {
    width: '100%',
    justifyContent: 'flex-start',
    paddingVertical: space.sm,
    borderRadius: corner.field,
  },
});
