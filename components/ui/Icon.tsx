import type { ReactElement } from 'react';
import { type ColorValue, StyleSheet, Text } from 'react-native';

import glyphs from '@/assets/icons.json';
import type { DeviceKind } from '@/lib/rules/logbook/records';
import { type ColorName, size, typeface } from '@/lib/theme';

import { usePalette } from './palette';

/** The font holds only these Ionicons. */
export type IconName = keyof typeof glyphs;

export const KIND_ICONS: Record<DeviceKind, IconName> = { infusion: 'water', sensor: 'radio-outline' };

interface IconProps {
  name: IconName;
  tint?: ColorName;
  /** In place of `tint`, for a colour that is not one of the palette's named ones. */
  ink?: ColorValue;
  points?: number;
}

/** Always beside words or inside a named control, so screen readers skip it. */
export function Icon({ name, tint = 'ink', ink, points = size.icon }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.icon, { fontSize: points, color: ink ?? palette[tint] }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: typeface.icons } });
