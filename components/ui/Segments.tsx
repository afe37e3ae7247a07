import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, size } from '@/lib/theme';

import { Icon } from './Icon';
import type { Option } from './Options';
import { themedStyles } from './palette';
import { Text } from './Text';
import { Touch } from './Touch';

interface SegmentsProps<T> {
  label: string;
  options: Option<T>[];
  value: T;
  upright?: boolean;
  /** Outlines the one on show, where a fill would outshine the screen's main button. */
  quiet?: boolean;
  onChange(value: T): void;
}

/** Switches between views of one thing. The one on show is filled. */
export function Segments<T>({
  label,
  options,
  value,
  upright,
  quiet,
  onChange,
}: SegmentsProps<T>): ReactElement {
  const styles = useStyles();
  const isFilled = (option: Option<T>): boolean => option.value === value && !quiet;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !upright && styles.level]}>
      {options.map((option) => (
        <Touch
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          aria-label={option.spoken ?? option.label}
          onPress={() => onChange(option.value)}
          testID={option.testID}
          pressedFill={isFilled(option) ? 'brand' : 'page'}
          style={[
            styles.segment,
            !upright && styles.grow,
            option.value === value && (quiet ? styles.outlined : styles.chosen),
          ]}
        >
          {option.icon && <Icon name={option.icon} tint="brand" points={14} />}
          <Text bold kind="small" tint={isFilled(option) ? 'onBrand' : 'brand'}>
            {option.label}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ brandTint, brand, card }) => ({
  track: { padding: 2, borderRadius: corner.field + 2, backgroundColor: brandTint },
  level: { flexDirection: 'row' },
  segment: {
    minWidth: 56,
    minHeight: size.compactControl + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.field,
  },
  grow: { flex: 1 },
  outlined: { backgroundColor: card, borderWidth: 1.5, borderColor: brand },
  chosen: { backgroundColor: brand },
}));
