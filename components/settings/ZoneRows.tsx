import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Foldable } from '@/components/ui/Foldable';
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
import { capitalized, KIND_NOUNS, listed } from '@/lib/wording/words';

import { ZoneSettingSheet } from './ZoneSettingSheet';

function describe({ enabled, allowedKinds, restDaysOverride }: ZoneSetting): string {
  if (!enabled) return 'Off';
  const kinds =
    capitalized(listed(allowedKinds.map((kind) => `${KIND_NOUNS[kind]}s`))) || 'Nothing goes here';
  return restDaysOverride === null ? kinds : `${kinds} · rest ${restDaysOverride} d`;
}

export function ZoneRows(): ReactElement {
  const settings = useApp((state) => state.logbook.zoneSettings);
  const zones = useAvailability();
  const sheets = useSheets();
  const save = useSave();
  return (
    <Foldable icon="list-outline" text="Settings for each zone" testID="zone-rows">
      {settings
        .filter(({ zoneId }) => !ofZone(zones, zoneId).leftOut)
        .map((setting) => {
          const { id, label, extra } = ZONE_BY_ID[setting.zoneId];
          // An extra zone's row goes when it is turned off.
          const confirmation = extra ? { message: `${label} turned off`, undoable: true } : undefined;
          return (
            <View key={id} style={styles.row}>
              <Toggle
                hideLabel
                label={label}
                on={setting.enabled}
                onChange={(enabled) => save(() => actions.updateZone(id, { enabled }), confirmation)}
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
    </Foldable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  link: { flex: 1 },
});
