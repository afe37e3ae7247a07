import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { color, corner, size, space } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LOOKS = {
  filled: { fill: color.brand, pressed: color.brandPressed, edge: color.brand, ink: color.onBrand },
  outlined: { fill: color.card, pressed: color.brandTint, edge: color.outline, ink: color.ink },
  plain: { fill: 'transparent', pressed: color.brandTint, edge: 'transparent', ink: color.brand },
  destructive: { fill: color.alert, pressed: color.alertPressed, edge: color.alert, ink: color.onBrand },
  wary: { fill: color.card, pressed: color.alertTint, edge: color.alert, ink: color.alert },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers. It should contain the label. */
  spoken?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, look = 'filled', icon, compact, busy, disabled, spoken, style, testID } = props;
  const { fill, pressed: pressedFill, edge, ink } = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        { backgroundColor: pressed ? pressedFill : fill, borderColor: edge },
        disabled && !busy && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} tint={ink} points={20} />
      )}
      <Text bold kind={compact ? 'small' : 'body'} tint={ink} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Buttons share a line while they fit, and stack when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export const grow = StyleSheet.create({ minor: { flexGrow: 1 }, major: { flexGrow: 4 } });

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: size.control / 2,
    borderWidth: 1,
  },
  compact: {
    minHeight: size.compactControl,
    paddingHorizontal: space.md,
    gap: space.xs,
    borderRadius: corner.card,
  },
  disabled: { opacity: 0.5 },
  label: { textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
