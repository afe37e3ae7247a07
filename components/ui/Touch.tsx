import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/lib/theme';

import { usePalette } from './palette';

interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedFill?: ColorName;
}

/** Anything that can be tapped. It changes its fill while pressed, and ripples on Android. */
export function Touch({ style, pressedFill = 'brandTint', ...props }: TouchProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      android_ripple={{ color: palette.ripple, foreground: true }}
      style={({ pressed }) => [styles.clipped, style, pressed && { backgroundColor: palette[pressedFill] }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
