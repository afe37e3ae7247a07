import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Options } from '@/components/ui/Options';
import { useStackedLayout } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { type DeviceDetails, deviceErrors } from '@/lib/rules/logbook/devices';
import { DEVICE_KINDS, type DeviceKind } from '@/lib/rules/logbook/records';
import { space } from '@/lib/theme';
import { KIND_LABELS } from '@/lib/wording/words';

import { detailsOf, type DeviceDraft, startingDraft } from './deviceDraft';

interface DeviceFieldsProps {
  draft: DeviceDraft;
  /** The devices whose names it may not take. */
  others: DeviceDetails[];
  isNew: boolean;
  showErrors: boolean;
  onChange(draft: DeviceDraft): void;
  /** Under the kind. */
  children?: ReactNode;
}

const KINDS = DEVICE_KINDS.map((value) => ({ value, label: KIND_LABELS[value] }));

export function KindOptions({
  kind,
  onChange,
}: {
  kind?: DeviceKind;
  onChange(kind: DeviceKind): void;
}): ReactElement {
  return (
    <Options
      label="Kind"
      hideLabel
      compact={Boolean(kind)}
      options={KINDS}
      value={kind}
      onChange={onChange}
    />
  );
}

export function SameSideToggle(props: { on: boolean; onChange(on: boolean): void }): ReactElement {
  return (
    <Toggle
      label="Same side as the sensor"
      hint="Suggests sets on the sensor's side while a zone is ready there."
      {...props}
    />
  );
}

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

  const change = (kind: DeviceKind, texts: Partial<DeviceDraft>): void =>
    onChange(
      isNew
        ? {
            ...startingDraft(kind, others, texts),
            sameSideAsSensor: kind === draft.kind && draft.sameSideAsSensor,
          }
        : { ...draft, kind, ...texts },
    );

  const field = (key: 'name' | 'wearDays' | 'restDays', label: string): ReactElement => (
    <View style={key !== 'name' && !stacked && styles.half}>
      <TextField
        compact
        label={label}
        inputMode={key === 'name' ? 'text' : 'numeric'}
        selectTextOnFocus
        value={draft[key]}
        error={errors[key]}
        onChangeText={(text) => {
          setTyped({ ...typed, [key]: text });
          change(draft.kind, { ...typed, [key]: text });
        }}
      />
    </View>
  );

  return (
    <>
      <KindOptions kind={draft.kind} onChange={(kind) => change(kind, typed)} />
      {children}
      {field('name', 'Name')}
      <View style={[styles.pair, !stacked && styles.sideBySide]}>
        {field('wearDays', 'Stays on (days)')}
        {field('restDays', 'Skin rests (days)')}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
