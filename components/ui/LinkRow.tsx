import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { corner, size, space } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { themedStyles } from './palette';
import { Hint, Text } from './Text';
import { Touch } from './Touch';

interface LinkRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** On a card of its own. */
  raised?: boolean;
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
  raised,
  onPress,
  children,
  style,
  testID,
}: LinkRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role="button"
      onPress={() => onPress()}
      testID={testID}
      style={[styles.row, raised && styles.raised, style]}
    >
      {icon && (
        <View style={styles.tile}>
          <Icon name={icon} tint="brand" />
        </View>
      )}
      <View style={styles.words}>
        <Text bold>{title}</Text>
        {detail !== undefined && <Hint>{detail}</Hint>}
        {children}
      </View>
      <Icon name="chevron-forward" tint="inkQuiet" points={20} />
    </Touch>
  );
}

const useStyles = themedStyles(({ brandTint, card, shadow }) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: corner.field,
  },
  raised: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: card,
    boxShadow: shadow,
  },
  tile: { padding: 11, borderRadius: corner.field, backgroundColor: brandTint },
  words: { flex: 1 },
}));
