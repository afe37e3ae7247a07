import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { color, corner, size, space } from '@/lib/theme';

import { Icon } from './Icon';
import { Hint, Text } from './Text';

interface ToggleProps {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch. A native `Switch` inside it would be a second control. */
export function Toggle({ label, hideLabel, hint, on, onChange }: ToggleProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={on}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!on)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {!hideLabel && (
        <View style={styles.words}>
          <Text bold>{label}</Text>
          {hint !== undefined && <Hint>{hint}</Hint>}
        </View>
      )}
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.thumb, !on && styles.thumbOff]}>
          {on && <Icon name="checkmark" tint={color.brand} points={18} />}
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.control, flexDirection: 'row', alignItems: 'center', gap: space.md },
  pressed: { opacity: 0.6 },
  words: { flex: 1 },
  track: { width: 52, padding: 2, borderRadius: corner.pill, borderWidth: 1, borderColor: color.outline },
  trackOn: { backgroundColor: color.brand, borderColor: color.brand, alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: corner.pill,
    backgroundColor: color.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbOff: { backgroundColor: color.outline, transform: [{ scale: 0.7 }] },
});
