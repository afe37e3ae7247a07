import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { color, corner, size, space } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Hint, Text } from './Text';

interface LinkRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  onPress(): void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A row that opens something. */
export function LinkRow({
  title,
  detail,
  icon,
  onPress,
  children,
  style,
  testID,
}: LinkRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
    >
      {icon && (
        <View style={styles.tile}>
          <Icon name={icon} tint={color.brand} />
        </View>
      )}
      <View style={styles.words}>
        <Text bold>{title}</Text>
        {detail !== undefined && <Hint>{detail}</Hint>}
        {children}
      </View>
      <Icon name="chevron-forward" tint={color.inkQuiet} points={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: corner.field,
  },
  pressed: { backgroundColor: color.brandTint },
  tile: { padding: 11, borderRadius: corner.field, backgroundColor: color.brandTint },
  words: { flex: 1 },
});
