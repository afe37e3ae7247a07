import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { KIND_ICONS } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/LinkRow';
import { Hint, Text, useLargeText } from '@/components/ui/Text';
import { momentText } from '@/lib/format/dates';
import { firstLine, SIDE_NAMES, wearText } from '@/lib/format/words';
import type { Placement } from '@/lib/rules/logbook';
import { ZONE_BY_ID } from '@/lib/rules/zones';
import { useApp } from '@/lib/state/store';
import { color, softShadow, space } from '@/lib/theme';

export const HistoryRow = memo(function HistoryRow({ placement }: { placement: Placement }): ReactElement {
  const { id, zoneId, deviceTypeId, placedAt, removedAt, note } = placement;
  const device = useApp((state) => state.logbook.deviceTypes.find((type) => type.id === deviceTypeId));
  const when = useApp(({ locale, now }) => momentText(Date.parse(placedAt), locale, now));
  const largeText = useLargeText();
  const zone = ZONE_BY_ID[zoneId];
  const wear = removedAt ? wearText(Date.parse(removedAt) - Date.parse(placedAt)) : 'still on';
  return (
    <LinkRow
      icon={device && !largeText ? KIND_ICONS[device.kind] : undefined}
      title={zone.label}
      detail={when}
      onPress={() => router.navigate({ pathname: '/placement/[id]', params: { id } })}
      style={styles.row}
      testID="history-row"
    >
      <Hint>{`${device?.name} · ${SIDE_NAMES[zone.side]} side · ${wear}`}</Hint>
      {note !== '' && (
        <Text kind="small" numberOfLines={1}>
          {firstLine(note)}
        </Text>
      )}
    </LinkRow>
  );
});

const styles = StyleSheet.create({
  row: { marginTop: space.sm, padding: space.md, backgroundColor: color.card, boxShadow: softShadow },
});
