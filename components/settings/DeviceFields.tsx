import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { KIND_ICONS } from '@/components/ui/Icon';
import { Options } from '@/components/ui/Options';
import { Hint, useStackedLayout } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { type DeviceDetails, deviceErrors } from '@/lib/rules/logbook/devices';
import { DEVICE_KINDS, type DeviceKind } from '@/lib/rules/logbook/records';
import { space } from '@/lib/theme';
import { KIND_NAMES } from '@/lib/wording/words';

import { detailsOf, type DeviceDraft, startingDraft } from './deviceDraft';

interface DeviceFieldsProps {
  draft: DeviceDraft;
  /** The devices whose names it may not take. */
  others: DeviceDetails[];
  /** A new device takes its kind's starting values in each field that the user has not typed in. */
  isNew: boolean;
  showErrors: boolean;
  onChange(draft: DeviceDraft): void;
  /** Under the kind. */
  children?: ReactNode;
}

const KINDS = DEVICE_KINDS.map((value) => ({ value, label: KIND_NAMES[value], icon: KIND_ICONS[value] }));

export function DeviceFields({
  draft,
  others,
  isNew,
  showErrors,
  onChange,
  children,
}: DeviceFieldsProps): ReactElement {
  const [typed, setTyped] = useState<Partial<DeviceDraft>>({});
  const stacked = useStackedLayout();
  const errors = showErrors ? deviceErrors(detailsOf(draft), others) : {};

  const changeKind = (kind: DeviceKind): void =>
    onChange(isNew ? { ...startingDraft(kind, others), ...typed } : { ...draft, kind });

  const field = (key: 'name' | 'wearDays' | 'restDays', label: string): ReactElement => (
    <View style={key !== 'name' && !stacked && styles.half}>
      <TextField
        label={label}
        inputMode={key === 'name' ? 'text' : 'numeric'}
        selectTextOnFocus
        value={draft[key]}
        error={errors[key]}
        onChangeText={(text) => {
          setTyped({ ...typed, [key]: text });
          onChange({ ...draft, [key]: text });
        }}
      />
    </View>
  );

  return (
    <>
      <Options label="Kind" options={KINDS} value={draft.kind} onChange={changeKind} />
      {children}
      {field('name', 'Name')}
      <View style={[styles.pair, !stacked && styles.sideBySide]}>
        {field('wearDays', 'Wear (days)')}
        {field('restDays', 'Rest (days)')}
      </View>
      <Hint>Wear is how long one stays on. Rest is how long its zone is left alone afterwards.</Hint>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
