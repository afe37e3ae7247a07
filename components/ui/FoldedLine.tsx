import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { size, space } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { themedStyles } from './palette';
import { shielded } from './TapShield';
import { Text, useStackedLayout } from './Text';
import { Touch } from './Touch';

interface FoldedLineProps {
  icon: IconName;
  text: string;
  /** What the line is about, for screen readers. */
  name?: string;
  /** Words in place of the arrow. */
  action?: string;
  /** Without it the line only informs. */
  onUnfold?(): void;
  testID?: string;
}

/** One line that stands for a field until it is tapped. */
export function FoldedLine({ icon, text, name, action, onUnfold, testID }: FoldedLineProps): ReactElement {
  const styles = useStyles();
  const stacked = useStackedLayout();
  const content: ReactNode = (
    <>
      <Icon name={icon} tint="inkQuiet" points={20} />
      <View style={[styles.words, !stacked && styles.level]}>
        <Text kind={action ? 'small' : 'body'}>{text}</Text>
        {action && (
          <Text kind="small" bold tint="brand" style={styles.action}>
            {action}
          </Text>
        )}
      </View>
      {onUnfold && !action && <Icon name="chevron-down" tint="brand" points={20} />}
    </>
  );
  return onUnfold ? (
    <Touch
      role="button"
      aria-expanded={false}
      aria-label={[name, text, action].filter(Boolean).join(', ')}
      onPress={shielded(onUnfold)}
      style={styles.line}
      testID={testID}
    >
      {content}
    </Touch>
  ) : (
    <View style={styles.line} testID={testID}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(({ divider }) => ({
  line: {
    minHeight: size.compactControl + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: divider,
  },
  words: { flex: 1 },
  level: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  action: { flexShrink: 0 },
}));
