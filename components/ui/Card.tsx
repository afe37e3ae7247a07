import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { color, corner, softShadow, space } from '@/lib/theme';

import { Text } from './Text';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...props} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} kind="lead" bold>
        {title}
      </Text>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.card,
    backgroundColor: color.card,
    boxShadow: softShadow,
  },
  section: { gap: space.sm, marginTop: space.xs },
});
