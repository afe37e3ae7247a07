import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkRow } from '@/components/ui/LinkRow';
import { useSheets } from '@/components/ui/SheetHost';
import { Toggle } from '@/components/ui/Toggle';
import { useSave } from '@/components/ui/useSave';
import type { ZoneSetting } from '@/lib/rules/logbook/records';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { ofZone } from '@/lib/rules/skin/availability';
import { actions, useApp } from '@/lib/state/store';
import { useAvailability } from '@/lib/state/useAvailability';
import { space } from '@/lib/theme';
import { KIND_NAMES } from '@/lib/wording/words';

import { ZoneSettingSheet } from './ZoneSettingSheet';

function describe({ enabled, allowedKinds, restDaysOverride }: ZoneSetting): string {
  if (!enabled) return 'Off';
  const kinds = allowedKinds.map((kind) => KIND_NAMES[kind]).join(', ') || 'No kind allowed';
  return restDaysOverride === null ? kinds : `${kinds} · rest ${restDaysOverride} d`;
}

export function ZoneRows(): ReactElement {
  const settings = useApp((state) => state.logbook.zoneSettings);
  const zones = useAvailability();
  const sheets = useSheets();
  const save = useSave();
  return (
    <View>
      {settings
        .filter(({ zoneId }) => !ofZone(zones, zoneId).leftOut)
        .map((setting) => {
          const { id, label } = ZONE_BY_ID[setting.zoneId];
          return (
            <View key={id} style={styles.row}>
              <Toggle
                hideLabel
                label={label}
                on={setting.enabled}
                onChange={(enabled) => save(() => actions.updateZone(id, { enabled }))}
              />
              <LinkRow
                title={label}
                detail={describe(setting)}
                style={styles.link}
                onPress={() => sheets.open(<ZoneSettingSheet setting={setting} />)}
              />
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  link: { flex: 1 },
});
