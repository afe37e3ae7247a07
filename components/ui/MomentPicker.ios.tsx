import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { color } from '@/lib/theme';

import { Icon } from './Icon';
import { inputBox } from './Labelled';
import type { MomentPickerProps } from './pickerProps';

export function MomentPicker({ label, mode, value, onChange }: MomentPickerProps): ReactElement {
  return (
    <View style={styles.box}>
      <Icon name="calendar-outline" tint={color.brand} points={20} />
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        display="compact"
        themeVariant="light"
        accentColor={color.brand}
        value={new Date(value)}
        onValueChange={(_, picked) => onChange(picked.getTime())}
      />
    </View>
  );
}

const styles = StyleSheet.create({ box: { ...inputBox, flexDirection: 'row', alignItems: 'center' } });
