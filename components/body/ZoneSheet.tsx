import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RemovalSheet } from '@/components/log/RemovalSheet';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useSave } from '@/components/ui/useSave';
import { dateText } from '@/lib/format/dates';
import { statusPhrase } from '@/lib/format/statusText';
import { counted, deviceInSentence, firstLine } from '@/lib/format/words';
import { deviceById } from '@/lib/rules/devices';
import type { DeviceType } from '@/lib/rules/logbook';
import { stateOfZone, zoneStates } from '@/lib/rules/status';
import { actions, useApp } from '@/lib/state/store';
import { color, space } from '@/lib/theme';

interface ZoneSheetProps {
  zoneId: string;
  device: DeviceType;
  onLog(zoneId: string): void;
}

function Fact({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Text tint={color.inkQuiet}>{name}</Text>
      <Text bold numberOfLines={3}>
        {value}
      </Text>
    </View>
  );
}

export function ZoneSheet({ zoneId, device, onLog }: ZoneSheetProps): ReactElement {
  const { logbook, latestSeen: now, locale } = useApp((state) => state);
  const sheets = useSheets();
  const save = useSave();
  const state = stateOfZone(zoneStates(logbook, device, now), zoneId);
  const { zone, latest } = state;
  const status = statusPhrase(state, device, logbook.deviceTypes, now);
  const deviceOf = (id: string): DeviceType => deviceById(logbook.deviceTypes, id);

  return (
    <Sheet
      title={zone.label}
      footer={<SheetButtons cancelLabel="Close" label="Log here" onPress={() => onLog(zoneId)} />}
    >
      <Fact name="Status" value={status[0].toUpperCase() + status.slice(1)} />
      <Fact
        name="Last used"
        value={
          latest
            ? `${dateText(Date.parse(latest.placedAt), locale, now)}, ${deviceOf(latest.deviceTypeId).name}`
            : 'Never'
        }
      />
      <Fact name="Last 90 days" value={counted(state.recentCount, 'placement')} />
      {!!latest?.note && <Fact name="Last note" value={firstLine(latest.note)} />}
      <Toggle
        label="Use this zone"
        hint="Turn it off for a bruise or a lump. It is then never recommended."
        on={state.setting.enabled}
        onChange={(enabled) => save(() => actions.updateZone(zoneId, { enabled }))}
      />
      {state.occupants.map((placement) => (
        <Button
          key={placement.id}
          look="outlined"
          label={`Mark the ${deviceInSentence(deviceOf(placement.deviceTypeId))} removed`}
          onPress={() => sheets.open(<RemovalSheet placement={placement} />)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
