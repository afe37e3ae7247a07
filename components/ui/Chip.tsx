import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';

import { BUTTON_LOOKS, size, space } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { themedStyles } from './palette';
import { Text } from './Text';
import { Touch } from './Touch';

export interface ChipProps {
  label: string;
  /** In place of a label that is cut short. */
  spoken?: string;
  detail?: string;
  /** Shown in place of the tick while not chosen. */
  icon?: IconName;
  /** `mixed` is for a chip that stands for several things, of which some are chosen. */
  chosen: boolean | 'mixed';
  onPress(): void;
  /** Amber with an alert, chosen or not. A thick edge then shows the choice. */
  urgent?: boolean;
  /** Tinted when chosen, where there is nothing else to choose. */
  quiet?: boolean;
  role?: 'radio' | 'checkbox';
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const URGENT = { ink: 'caution', pressed: 'page' } as const;

/** A choice shows by a tick as well as a fill. */
export function Chip(props: ChipProps): ReactElement {
  const {
    label,
    spoken = label,
    detail,
    icon,
    chosen,
    urgent,
    quiet,
    onPress,
    compact,
    style,
    testID,
  } = props;
  const styles = useStyles();
  const isTinted = quiet || chosen === 'mixed';
  const { ink, pressed } = urgent
    ? URGENT
    : BUTTON_LOOKS[isTinted ? 'tinted' : chosen ? 'filled' : 'outlined'];
  const mark = urgent ? 'alert-circle' : chosen === 'mixed' ? 'remove' : chosen ? 'checkmark' : icon;
  return (
    <Touch
      role={props.role ?? 'radio'}
      aria-checked={chosen}
      aria-label={detail ? `${spoken}, ${detail}` : spoken}
      onPress={onPress}
      testID={testID}
      pressedFill={pressed}
      style={[
        styles.chip,
        compact && styles.compact,
        urgent
          ? [styles.urgent, chosen && styles.urgentChosen]
          : chosen && (isTinted ? styles.tinted : styles.chosen),
        compact && mark && styles.marked,
        style,
      ]}
    >
      {mark && <Icon name={mark} tint={ink} points={compact ? 14 : 20} />}
      <View style={[styles.words, compact && styles.centered]}>
        <Text bold kind={compact ? 'small' : 'body'} tint={ink} style={compact && styles.centered}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text kind="small" tint={ink}>
            {detail}
          </Text>
        )}
      </View>
    </Touch>
  );
}

export function ChipRow(props: ViewProps): ReactElement {
  return <View style={useStyles().row} {...props} />;
}

/** The list with the item added, or taken out if it is there. */
export function toggled<T>(list: T[], item: T): T[] {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}

const useStyles = themedStyles(({ outline, card, brand, brandTint, cautionTint, zone: { resting } }) => ({
  chip: {
    minHeight: size.control - 4,
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: size.control / 2,
    borderWidth: 1,
    borderColor: outline,
    backgroundColor: card,
  },
  compact: {
    minHeight: size.compactControl,
    minWidth: size.compactControl,
    paddingHorizontal: space.md,
    gap: 2,
  },
  // As wide with its tick as without, so that choosing one moves no other under the finger.
  marked: { paddingHorizontal: space.xs },
  chosen: { backgroundColor: brand, borderColor: brand },
  tinted: { backgroundColor: brandTint, borderColor: brand },
  urgent: { backgroundColor: cautionTint, borderColor: resting.stroke },
  urgentChosen: { backgroundColor: resting.fill, boxShadow: `inset 0 0 0 2px ${resting.stroke}` },
  words: { flexShrink: 1 },
  centered: { alignItems: 'center', textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
