import { type ReactElement, useRef, useState } from 'react';
import { Image, type ScrollView, StyleSheet } from 'react-native';

import { detailsOf, type DeviceDraft, nextDraft } from '@/components/settings/deviceDraft';
import { DeviceFields } from '@/components/settings/DeviceFields';
import { RestoreButton } from '@/components/settings/RestoreButton';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Hint, Text } from '@/components/ui/Text';
import { CHECK_FIELDS, useShowToast } from '@/components/ui/Toast';
import { useSaveOnce } from '@/components/ui/useSave';
import { deviceErrors } from '@/lib/rules/devices';
import { firstError } from '@/lib/rules/fields';
import { actions } from '@/lib/state/store';
import { color, space } from '@/lib/theme';

interface Form {
  key: number;
  draft: DeviceDraft;
}

export function SetupScreen(): ReactElement {
  const saveOnce = useSaveOnce();
  const showToast = useShowToast();
  const scroller = useRef<ScrollView>(null);
  const [forms, setForms] = useState<Form[]>([{ key: 0, draft: nextDraft([]) }]);
  const [tried, setTried] = useState(false);
  const drafts = forms.map(({ draft }) => draft);
  const lastKey = useRef(0);
  const keyToReveal = useRef<number>(undefined);

  function addAnother(): void {
    keyToReveal.current = lastKey.current += 1;
    setForms([...forms, { key: lastKey.current, draft: nextDraft(drafts) }]);
  }

  function done(): void {
    const details = drafts.map(detailsOf);
    setTried(true);
    if (details.some((device) => firstError(deviceErrors(device)))) showToast(CHECK_FIELDS);
    else saveOnce(() => actions.addDevices(details));
  }

  function revealIfNew(key: number, top: number): void {
    if (key !== keyToReveal.current) return;
    keyToReveal.current = undefined;
    scroller.current?.scrollTo({ y: top - space.xl, animated: false });
  }

  return (
    <Screen
      title="Site Rotation"
      aside={<Image source={require('@/assets/splash.png')} style={styles.mark} aria-hidden />}
      place="alone"
      scrollRef={scroller}
      footer={
        <ButtonRow>
          <Button look="outlined" icon="add" label="Add another" style={grow.minor} onPress={addAnother} />
          <Button label="Done" style={grow.major} onPress={done} testID="setup-done" />
        </ButtonRow>
      }
    >
      <Text tint={color.inkQuiet}>
        Add the pump set or sensor that you wear. There is no account, and the log stays on this phone.
      </Text>
      {forms.map(({ key, draft }) => (
        <Card
          key={key}
          onLayout={({ nativeEvent }) => revealIfNew(key, nativeEvent.layout.y)}
          testID="setup-device"
        >
          <DeviceFields
            isNew
            draft={draft}
            showErrors={tried}
            onChange={(changed) =>
              setForms(forms.map((form) => (form.key === key ? { key, draft: changed } : form)))
            }
          />
          {forms.length > 1 && (
            <Button
              compact
              look="plain"
              label="Remove this device"
              onPress={() => setForms(forms.filter((form) => form.key !== key))}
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
}

const styles = StyleSheet.create({ mark: { width: 64, height: 64, marginVertical: -space.sm } });
