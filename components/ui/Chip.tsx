import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { color, size, space } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  detail?: string;
  /** Shown in place of the tick while not chosen. */
  icon?: IconName;
  chosen: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A choice shows by a tick as well as a fill. */
export function Chip(props: ChipProps): ReactElement {
  const { label, detail, icon, chosen, onPress, role = 'radio', compact, style, testID } = props;
  const ink = chosen ? color.onBrand : color.ink;
  const mark = chosen ? 'checkmark' : icon;
  return (
    <Pressable
      role={role}
      aria-checked={chosen}
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [
        styles.chip,
        compact && styles.compact,
        chosen && styles.chosen,
        pressed && { backgroundColor: chosen ? color.brandPressed : color.brandTint },
        style,
      ]}
    >
      {mark && <Icon name={mark} tint={ink} points={compact ? 16 : 20} />}
      <View style={[styles.words, compact && styles.centered]}>
        <Text bold kind={compact ? 'small' : 'body'} tint={ink} style={compact && styles.centered}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text kind="small" tint={ink}>
            {detail}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.control,
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: size.control / 2,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.card,
  },
  compact: { minHeight: size.compactControl, paddingHorizontal: space.sm, gap: 2 },
  chosen: { backgroundColor: color.brand, borderColor: color.brand },
  words: { flexShrink: 1 },
  centered: { alignItems: 'center', textAlign: 'center' },
});
