import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorValue } from 'react-native';

import type { DeviceKind } from '@/lib/rules/logbook';
import { color, size } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const KIND_ICONS: Record<DeviceKind, IconName> = { infusion: 'water', sensor: 'radio-outline' };

export const iconFont: typeof Ionicons.font = Ionicons.font;

interface IconProps {
  name: IconName;
  tint?: ColorValue;
  points?: number;
}

/** Always beside words or inside a named control, so screen readers skip it. */
export function Icon({ name, tint = color.ink, points = size.icon }: IconProps): ReactElement {
  return <Ionicons name={name} size={points} color={tint} aria-hidden />;
}
