import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

import { Chip, type ChipProps } from './Chip';
import { Labelled } from './Labelled';

export interface Option<T> extends Pick<ChipProps, 'label' | 'detail' | 'icon' | 'testID'> {
  value: T;
}

interface OptionsProps<T> {
  label: string;
  hideLabel?: boolean;
  options: Option<T>[];
  value: T;
  onChange(value: T): void;
  compact?: boolean;
}

/** One choice out of a few. */
export function Options<T>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  compact,
}: OptionsProps<T>): ReactElement {
  return (
    <Labelled label={hideLabel ? undefined : label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={String(option)}
            {...chip}
            compact={compact}
            chosen={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
