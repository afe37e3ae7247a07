import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, size, space } from '@/lib/theme';

import { Icon } from './Icon';
import { themedStyles } from './palette';
import { Hint, Text } from './Text';
import { Touch } from './Touch';

interface ToggleProps {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch. A native `Switch` inside it would be a second control. */
export function Toggle({ label, hideLabel, hint, on, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role="switch"
      aria-checked={on}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      {!hideLabel && (
        <View style={styles.words}>
          <Text bold>{label}</Text>
          {hint !== undefined && <Hint>{hint}</Hint>}
        </View>
      )}
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.thumb, !on && styles.thumbOff]}>
          {on && <Icon name="checkmark" tint="brand" points={18} />}
        </View>
      </View>
    </Touch>
  );
}

const useStyles = themedStyles(({ outline, brand, card }) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: space.xs,
  },
  words: { flex: 1 },
  track: { width: 52, padding: 2, borderRadius: corner.pill, borderWidth: 1, borderColor: outline },
  trackOn: { backgroundColor: brand, borderColor: brand, alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: corner.pill,
    backgroundColor: card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbOff: { backgroundColor: outline, transform: [{ scale: 0.7 }] },
}));
