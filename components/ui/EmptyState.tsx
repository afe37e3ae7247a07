import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { corner, space } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { themedStyles } from './palette';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Icon name={icon} tint="brand" points={32} />
      </View>
      <Text role="heading" aria-level={2} kind="lead" bold style={styles.centered}>
        {title}
      </Text>
      <Text tint="inkQuiet" style={styles.centered}>
        {detail}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  empty: { gap: space.md, paddingVertical: space.xl },
  badge: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: corner.pill,
    backgroundColor: color.brandTint,
  },
  centered: { textAlign: 'center' },
}));
