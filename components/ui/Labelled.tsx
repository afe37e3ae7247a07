import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, type Palette, size, space } from '@/lib/theme';

import { Icon } from './Icon';
import { useRevealWhenRefused } from './RevealArea';
import { Hint, Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface LabelledProps {
  ref?: RefObject<View | null>;
  label?: string;
  hint?: string;
  error?: string;
  compact?: boolean;
  children: ReactNode;
}

function ErrorLine({ error, field }: { error: string; field: RefObject<View | null> }): ReactElement {
  useAnnouncement(error);
  useRevealWhenRefused(field);
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" tint="alert" points={19} />
      <Hint tint="alert">{error}</Hint>
    </View>
  );
}

/** A control with its name above, and its error or hint below. */
export function Labelled({ ref, label, hint, error, compact, children }: LabelledProps): ReactElement {
  const ownRef = useRef<View>(null);
  const field = ref ?? ownRef;
  return (
    <View ref={field} style={styles.field}>
      {label !== undefined && (
        <Text bold kind={compact ? 'small' : 'body'}>
          {label}
        </Text>
      )}
      {children}
      {error ? <ErrorLine error={error} field={field} /> : hint !== undefined && <Hint>{hint}</Hint>}
    </View>
  );
}

const INPUT_SHAPE = {
  minHeight: size.control,
  paddingLeft: space.lg,
  paddingRight: space.lg,
  borderRadius: corner.field,
  borderWidth: 1,
  borderStyle: 'solid',
} as const;

/** The box of anything that takes input. */
export function inputBox({
  outline,
  card,
}: Palette): typeof INPUT_SHAPE & Record<'borderColor' | 'backgroundColor', string> {
  return { ...INPUT_SHAPE, borderColor: outline, backgroundColor: card };
}

const styles = StyleSheet.create({
  field: { maxWidth: '100%', gap: 6 },
  error: { flexDirection: 'row', gap: space.xs },
});
