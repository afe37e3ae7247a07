import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, corner, size, space } from '@/lib/theme';

import { Icon } from './Icon';
import { Hint, Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface LabelledProps {
  ref?: Ref<View>;
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its name above, and its error or hint below. */
export function Labelled({ ref, label, hint, error, children }: LabelledProps): ReactElement {
  useAnnouncement(error);
  return (
    <View ref={ref} style={styles.field}>
      {label !== undefined && <Text bold>{label}</Text>}
      {children}
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" tint={color.alert} points={19} />
          <Hint tint={color.alert}>{error}</Hint>
        </View>
      ) : (
        hint !== undefined && <Hint>{hint}</Hint>
      )}
    </View>
  );
}

/** The box of anything that takes input. */
export const inputBox = {
  minHeight: size.control,
  paddingLeft: space.lg,
  paddingRight: space.lg,
  borderRadius: corner.field,
  borderWidth: 1,
  borderStyle: 'solid',
  borderColor: color.outline,
  backgroundColor: color.card,
} as const;

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: space.xs },
});
