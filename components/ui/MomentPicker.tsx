import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { dateText, timeText } from '@/lib/wording/dates';

import { Icon } from './Icon';
import { inputBox } from './Labelled';
import { usePalette } from './palette';
import type { MomentPickerProps } from './pickerProps';
import { Text } from './Text';
import { useShowToast } from './Toast';
import { Touch } from './Touch';

/** Android has one dialog for the date and another for the time. */
export function MomentPicker({ label, mode, value, onChange }: MomentPickerProps): ReactElement {
  const locale = useApp((state) => state.locale);
  const clock = useApp((state) => state.clock);
  const palette = usePalette();
  const showToast = useShowToast();

  const button = (part: 'date' | 'time', text: string): ReactElement => (
    <Touch
      role="button"
      aria-label={`${label}, ${part}: ${text}`}
      style={[inputBox(palette), styles.button]}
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
      <Icon name={part === 'date' ? 'calendar-outline' : 'time-outline'} tint="brand" points={20} />
      <Text>{text}</Text>
    </Touch>
  );

  return (
    <View style={styles.row}>
      {button('date', dateText(value, locale, clock))}
      {mode === 'datetime' && button('time', timeText(value, locale))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
});
