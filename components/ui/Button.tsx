import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { BUTTON_LOOKS, type ButtonLook, corner, size, space } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { usePalette } from './palette';
import { Text } from './Text';
import { Touch } from './Touch';

interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof BUTTON_LOOKS;
  icon?: IconName | ReactElement;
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
  const { fill, pressed, edge, ink }: ButtonLook = BUTTON_LOOKS[look];
  const palette = usePalette();
  return (
    <Touch
      role="button"
      aria-label={spoken}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      pressedFill={pressed}
      style={[
        styles.button,
        compact && styles.compact,
        fill && edge ? { backgroundColor: palette[fill], borderColor: palette[edge] } : styles.bare,
        disabled && !busy && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={palette[ink]} aria-hidden />
      ) : typeof icon === 'string' ? (
        <Icon name={icon} tint={ink} points={20} />
      ) : (
        icon
      )}
      <Text bold kind={compact ? 'small' : 'body'} tint={ink} style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

/** Words that act, in a line of text. Its padding reaches past the line, so that it still takes a thumb. */
export function TextButton({ style, ...props }: ButtonProps): ReactElement {
  return <Button compact look="plain" style={[styles.inLine, style]} {...props} />;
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
  bare: { borderWidth: 0 },
  inLine: { paddingHorizontal: space.sm, marginHorizontal: -space.sm },
  disabled: { opacity: 0.5 },
  label: { textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
