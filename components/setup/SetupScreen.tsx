import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Image, type ScrollView, StyleSheet, View } from 'react-native';

import { detailsOf, type DeviceDraft, nextDraft } from '@/components/settings/deviceDraft';
import { DeviceFields } from '@/components/settings/DeviceFields';
import { RestoreButton } from '@/components/settings/RestoreButton';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { type Option, Options } from '@/components/ui/Options';
import { usePalette } from '@/components/ui/palette';
import { Screen } from '@/components/ui/Screen';
import { Coverable } from '@/components/ui/SheetHost';
import { shielded } from '@/components/ui/TapShield';
import { Hint, Text } from '@/components/ui/Text';
import { fieldsToast, useShowToast } from '@/components/ui/Toast';
import { useSaveOnce } from '@/components/ui/useSave';
import { ZonePicker } from '@/components/zones/ZonePicker';
import { ZonesLink } from '@/components/zones/ZonesLink';
import { claimInput } from '@/lib/platform/modalInput';
import { EMPTY_LOGBOOK } from '@/lib/rules/logbook/collections';
import { type DeviceDetails, deviceErrors } from '@/lib/rules/logbook/devices';
import { firstError } from '@/lib/rules/logbook/fields';
import type { DeviceKind, Orientation } from '@/lib/rules/logbook/records';
import { withZonesChosen } from '@/lib/rules/logbook/zoneSettings';
import { availabilityAt } from '@/lib/rules/skin/availability';
import { actions, useApp } from '@/lib/state/store';
import { space } from '@/lib/theme';

interface Form {
  key: number;
  draft: DeviceDraft;
}

const WEARERS: Option<Orientation>[] = [
  { value: 'self', label: 'Me' },
  { value: 'caregiver', label: 'Someone I care for' },
];

const hasPlan = ({ wearDays, restDays }: DeviceDetails): boolean => wearDays > 0 && restDays > 0;

export function SetupScreen(): ReactElement {
  const saveOnce = useSaveOnce();
  const showToast = useShowToast();
  const { brand } = usePalette();
  const scroller = useRef<ScrollView>(null);
  const [forms, setForms] = useState<Form[]>([{ key: 0, draft: nextDraft([]) }]);
  const [zoneSettings, setZoneSettings] = useState(EMPTY_LOGBOOK.zoneSettings);
  const [prefs, setPrefs] = useState(EMPTY_LOGBOOK.prefs);
  const [picking, setPicking] = useState<DeviceKind>();
  const [tried, setTried] = useState(false);
  const devices = forms.map(({ draft }) => detailsOf(draft));
  const zones = availabilityAt(
    { ...EMPTY_LOGBOOK, zoneSettings },
    useApp((state) => state.now),
  );
  const lastKey = useRef(0);
  const keyToReveal = useRef<number>(undefined);

  useEffect(() => picking && claimInput(() => setPicking(undefined)), [picking]);

  function addAnother(): void {
    keyToReveal.current = lastKey.current += 1;
    setForms([...forms, { key: lastKey.current, draft: nextDraft(devices) }]);
  }

  function done(): void {
    setTried(true);
    if (devices.some((device, index) => firstError(deviceErrors(device, devices.slice(0, index)))))
      showToast(fieldsToast());
    else saveOnce(() => actions.setUp({ devices, zoneSettings, prefs }));
  }

  function revealIfNew(key: number, top: number): void {
    if (key !== keyToReveal.current) return;
    keyToReveal.current = undefined;
    scroller.current?.scrollTo({ y: top - space.xl, animated: false });
  }

  const form = (
    <Screen
      title="Site Rotation"
      aside={
        <Image source={require('@/assets/splash.png')} tintColor={brand} style={styles.mark} aria-hidden />
      }
      place="alone"
      scrollRef={scroller}
      footer={
        <ButtonRow>
          <Button
            look="outlined"
            icon="add"
            label="Add another"
            style={grow.minor}
            onPress={() => shielded(addAnother)()}
          />
          <Button label="Done" style={grow.major} onPress={done} testID="setup-done" />
        </ButtonRow>
      }
    >
      <Text tint="inkQuiet">
        Add the pump set or sensor. There is no account, and the log stays on this phone.
      </Text>
      <Options
        label="Who wears it?"
        options={WEARERS}
        value={prefs.orientation}
        onChange={(orientation) => setPrefs({ ...prefs, orientation })}
      />
      {forms.map(({ key, draft }, index) => (
        <Card
          key={key}
          onLayout={({ nativeEvent }) => revealIfNew(key, nativeEvent.layout.y)}
          testID="setup-device"
        >
          <DeviceFields
            isNew
            draft={draft}
            others={devices.slice(0, index)}
            showErrors={tried}
            onChange={(changed) =>
              setForms(forms.map((each) => (each.key === key ? { key, draft: changed } : each)))
            }
          />
          <ZonesLink
            kind={draft.kind}
            zones={zones}
            onOpen={shielded(setPicking)}
            hasHandle={devices.findIndex(({ kind }) => kind === draft.kind) === index}
          />
          {forms.length > 1 && (
            <Button
              compact
              look="plain"
              label="Remove this device"
              onPress={shielded(() => setForms(forms.filter((each) => each.key !== key)))}
            />
          )}
        </Card>
      ))}
      <RestoreButton />
      <Hint>
        The starting values are only examples, and can be changed later. This app is a logbook, not a medical
        device.
      </Hint>
    </Screen>
  );

  return (
    <>
      <Coverable covered={picking !== undefined}>{form}</Coverable>
      {picking && (
        <View style={StyleSheet.absoluteFill}>
          <ZonePicker
            kind={picking}
            devices={devices.filter(hasPlan)}
            zones={zones}
            prefs={prefs}
            onChoose={(choices) => setZoneSettings((before) => withZonesChosen(before, picking, choices))}
            onTrackSpots={() => setPrefs({ ...prefs, trackSpots: true })}
            onDone={shielded(() => setPicking(undefined))}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ mark: { width: 64, height: 64, marginVertical: -space.sm } });
