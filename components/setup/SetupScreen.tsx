import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { detailsOf, startingDraft } from '@/components/settings/deviceDraft';
import { DeviceFields, SameSideToggle } from '@/components/settings/DeviceFields';
import { RestoreButton } from '@/components/settings/RestoreButton';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Card, SplitLine } from '@/components/ui/Card';
import { type Option, Options } from '@/components/ui/Options';
import { Screen } from '@/components/ui/Screen';
import { Coverable } from '@/components/ui/SheetHost';
import { shielded } from '@/components/ui/TapShield';
import { Hint, Text } from '@/components/ui/Text';
import { fieldsToast, useShowToast } from '@/components/ui/Toast';
import { Toggle } from '@/components/ui/Toggle';
import { useSaveOnce } from '@/components/ui/useSave';
import { ZonePicker } from '@/components/zones/ZonePicker';
import { claimInput } from '@/lib/platform/modalInput';
import { deviceErrors } from '@/lib/rules/logbook/devices';
import { firstError } from '@/lib/rules/logbook/fields';
import { DEVICE_KINDS, type DeviceKind, type Orientation } from '@/lib/rules/logbook/records';
import { type ChosenZones, firstZones } from '@/lib/rules/sites/firstZones';
import { actions } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { KIND_NOUNS } from '@/lib/wording/words';

import { WhereField } from './WhereField';

const WEARERS: Option<Orientation>[] = [
  { value: 'self', label: 'Me', style: { minWidth: 60 } },
  { value: 'caregiver', label: 'Someone I care for' },
];

export function SetupScreen(): ReactElement {
  const saveOnce = useSaveOnce();
  const showToast = useShowToast();
  const scroller = useRef<ScrollView>(null);
  const lastKey = useRef(0);
  const keyToReveal = useRef<number>(undefined);
  const [forms, setForms] = useState([{ key: 0, draft: startingDraft('infusion', []) }]);
  const [chosen, setChosen] = useState<ChosenZones>({});
  const [orientation, setOrientation] = useState<Orientation>('self');
  const [wantsSpots, setWantsSpots] = useState(true);
  const [wantsOneSide, setWantsOneSide] = useState(false);
  const [picking, setPicking] = useState<DeviceKind>();
  const [tried, setTried] = useState(false);

  const firstOf = (kind: DeviceKind): number => forms.findIndex(({ draft }) => draft.kind === kind);
  const kinds = DEVICE_KINDS.filter((kind) => firstOf(kind) >= 0);
  const hasBoth = kinds.length > 1;
  const devices = forms.map(({ draft }) => ({
    ...detailsOf(draft),
    sameSideAsSensor: hasBoth && wantsOneSide && draft.kind === 'infusion',
  }));
  const demands = devices.filter(({ wearDays, restDays }) => wearDays > 0 && restDays > 0);
  // Only in the picker can a kind be left with no zone.
  const decided = kinds.filter((kind) => kind === picking || chosen[kind]?.length);
  const { zoneSettings, zones, shortKind, crampedKind } = firstZones(
    demands,
    Object.fromEntries(decided.map((kind) => [kind, chosen[kind]])),
  );
  const prefs = { orientation, trackSpots: shortKind !== undefined && wantsSpots };

  useEffect(() => picking && claimInput(() => setPicking(undefined)), [picking]);

  function addAnother(): void {
    keyToReveal.current = lastKey.current += 1;
    const draft = startingDraft(kinds.includes('infusion') ? 'sensor' : 'infusion', devices);
    setForms([...forms, { key: lastKey.current, draft }]);
  }

  function openPicker(kind: DeviceKind): void {
    if (!decided.includes(kind)) setChosen({ ...chosen, [kind]: undefined });
    setPicking(kind);
  }

  function pick(kind: DeviceKind, choices: Record<string, boolean>): void {
    const on = zones.filter((each) => choices[each.zone.id] ?? each.kinds.includes(kind));
    setChosen({ ...chosen, [kind]: on.map(({ zone }) => zone.id) });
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
      place="alone"
      scrollRef={scroller}
      footer={
        <ButtonRow>
          <Button
            look="outlined"
            label="Add another"
            style={grow.minor}
            onPress={() => shielded(addAnother)()}
            testID="setup-add"
          />
          <Button label="Done" style={grow.major} onPress={done} testID="setup-done" />
        </ButtonRow>
      }
    >
      <View style={styles.welcome}>
        <SplitLine>
          <Text role="heading" kind="title" bold>
            Site Rotation
          </Text>
          <RestoreButton asLink />
        </SplitLine>
        <Hint>
          Skin needs a rest between sites. This app remembers where each one went and suggests the next, and
          it all stays on this phone.
        </Hint>
      </View>
      <SplitLine>
        <Text kind="small" bold>
          Who wears it?
        </Text>
        <Options
          label="Who wears it?"
          hideLabel
          compact
          options={WEARERS}
          value={orientation}
          onChange={setOrientation}
        />
      </SplitLine>
      {forms.map(({ key, draft }, index) => (
        <Card
          key={key}
          style={styles.card}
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
          {firstOf(draft.kind) === index && (
            <WhereField
              kind={draft.kind}
              chosen={chosen[draft.kind]}
              isCovered={picking !== undefined}
              onChange={(ids) => setChosen({ ...chosen, [draft.kind]: ids })}
              onPick={shielded(() => openPicker(draft.kind))}
            />
          )}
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
      {(shortKind || hasBoth) && (
        <Card style={styles.card}>
          {shortKind && (
            <Toggle
              label="Track spots"
              hint={
                crampedKind
                  ? `Even with spots, ${KIND_NOUNS[crampedKind]}s have too little skin to rest. Choose another area for them.`
                  : `With few zones for ${KIND_NOUNS[shortKind]}s, naming a spot in each lets the skin rest.`
              }
              on={wantsSpots}
              onChange={setWantsSpots}
            />
          )}
          {hasBoth && <SameSideToggle on={wantsOneSide} onChange={setWantsOneSide} />}
        </Card>
      )}
      <Hint>The numbers are only examples. This app is a logbook, not a medical device.</Hint>
    </Screen>
  );

  return (
    <>
      <Coverable covered={picking !== undefined}>{form}</Coverable>
      {picking && (
        <View style={StyleSheet.absoluteFill}>
          <ZonePicker
            kind={picking}
            devices={demands}
            zones={zones}
            prefs={prefs}
            isUnchosen={!chosen[picking]}
            onChoose={(choices) => pick(picking, choices)}
            onTrackSpots={() => setWantsSpots(true)}
            onDone={shielded(() => setPicking(undefined))}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: space.xs },
  card: { gap: space.sm, padding: space.md },
});
