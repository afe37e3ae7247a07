import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { dateText, timeText } from '@/lib/format/dates';
import { useApp } from '@/lib/state/store';
import { color, space } from '@/lib/theme';

import { Icon } from './Icon';
import { inputBox } from './Labelled';
import type { MomentPickerProps } from './pickerProps';
import { Text } from './Text';
import { useShowToast } from './Toast';

/** Android has one dialog for the date and another for the time. */
export function MomentPicker({ label, mode, value, onChange }: MomentPickerProps): ReactElement {
  const locale = useApp((state) => state.locale);
  const now = useApp((state) => state.now);
  const showToast = useShowToast();

  const button = (part: 'date' | 'time', text: string): ReactElement => (
    <Pressable
      role="button"
      aria-label={`${label}, ${part}: ${text}`}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={() =>
        DateTimePickerAndroid.open({
          mode: part,
          value: new Date(value),
          is24Hour: !locale.hour12,
          onValueChange: (_, picked) => onChange(picked.getTime()),
          onError: () => showToast({ message: "Couldn't open the picker, try again", failed: true }),
        })
      }
    >
      <Icon name={part === 'date' ? 'calendar-outline' : 'time-outline'} tint={color.brand} points={20} />
      <Text>{text}</Text>
    </Pressable>
  );

  return (
    <View style={styles.row}>
      {button('date', dateText(value, locale, now))}
      {mode === 'datetime' && button('time', timeText(value, locale))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: {
    ...inputBox,
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  pressed: { backgroundColor: color.brandTint },
});
