import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { KIND_ICONS } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/LinkRow';
import { type Option, Options } from '@/components/ui/Options';
import { Screen } from '@/components/ui/Screen';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useSave } from '@/components/ui/useSave';
import { ZonesLink } from '@/components/zones/ZonesLink';
import { DEVICE_KINDS, type Orientation } from '@/lib/rules/logbook/records';
import { BODY_VIEWS } from '@/lib/rules/logbook/zones';
import { actions, useApp } from '@/lib/state/store';
import { useAvailability } from '@/lib/state/useAvailability';
import { VIEW_NAMES } from '@/lib/wording/words';

import { BackupRow } from './BackupRow';
import { DeviceSheet, NewDeviceSheet } from './DeviceSheet';
import { EraseButton } from './EraseButton';
import { RestoreButton } from './RestoreButton';
import { ZoneRows } from './ZoneRows';

const ORIENTATIONS: Option<Orientation>[] = [
  {
    value: 'self',
    label: 'As I see myself',
    detail: "Left is on the screen's left, from the front and from behind",
  },
  {
    value: 'mirror',
    label: 'Facing me',
    detail: "Left is on the screen's right, from the front and from behind",
  },
  {
    value: 'caregiver',
    label: 'Someone I care for',
    detail: "Their left is on the screen's right from the front, and on its left from behind",
  },
];

const VIEWS = BODY_VIEWS.map((value) => ({ value, label: VIEW_NAMES[value] }));

export function SettingsScreen(): ReactElement {
  const deviceTypes = useApp((state) => state.logbook.deviceTypes);
  const zones = useAvailability();
  const prefs = useApp((state) => state.logbook.prefs);
  const sheets = useSheets();
  const save = useSave();
  return (
    <Screen title="Settings">
      <Section title="Device types">
        {deviceTypes.map((device) => (
          <LinkRow
            key={device.id}
            icon={device.archived ? 'archive-outline' : KIND_ICONS[device.kind]}
            title={device.name}
            detail={
              device.archived ? 'Archived' : `Stays on ${device.wearDays} d · skin rests ${device.restDays} d`
            }
            onPress={() => sheets.open(<DeviceSheet device={device} kind={device.kind} />)}
          />
        ))}
        <Button
          look="outlined"
          icon="add"
          label="Add a device"
          onPress={() => sheets.open(<NewDeviceSheet />)}
        />
      </Section>
      <Section title="Zones">
        {DEVICE_KINDS.map((kind) => (
          <ZonesLink key={kind} kind={kind} zones={zones} />
        ))}
        <Toggle
          label="Track spots"
          hint="Each zone has three or four spots. The card names one, and rest goes by spot."
          on={prefs.trackSpots}
          onChange={(trackSpots) => save(() => actions.updatePrefs({ trackSpots }))}
        />
        <ZoneRows />
      </Section>
      <Section title="Your data">
        <BackupRow />
        <RestoreButton />
        <EraseButton />
      </Section>
      <Section title="Diagram">
        <Options
          label="Orientation"
          listed
          options={ORIENTATIONS}
          value={prefs.orientation}
          onChange={(orientation) => save(() => actions.updatePrefs({ orientation }))}
        />
        <Options
          label="Default view"
          options={VIEWS}
          value={prefs.defaultView}
          onChange={(defaultView) => save(() => actions.updatePrefs({ defaultView }))}
        />
      </Section>
      <Hint>
        {`Site Rotation ${Constants.expoConfig?.version}. This is a logbook, not a medical device, and it gives no medical advice.`}
      </Hint>
    </Screen>
  );
}
