import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { inputBox } from './Labelled';
import { usePalette } from './palette';
import type { MomentPickerProps } from './pickerProps';

export function MomentPicker({ label, mode, value, onChange }: MomentPickerProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[inputBox(palette), styles.box]}>
      <Icon name="calendar-outline" tint="brand" points={20} />
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        display="compact"
        themeVariant={palette.scheme}
        accentColor={palette.brand}
        value={new Date(value)}
        onValueChange={(_, picked) => onChange(picked.getTime())}
      />
    </View>
  );
}

const styles = StyleSheet.create({ box: { flexDirection: 'row', alignItems: 'center' } });
