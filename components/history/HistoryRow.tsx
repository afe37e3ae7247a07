import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { KIND_ICONS } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/LinkRow';
import { goTo } from '@/components/ui/navigation';
import { Hint, Text, useStackedLayout } from '@/components/ui/Text';
import type { Placement, SkinMark } from '@/lib/rules/logbook/records';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { useApp } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { startText, troublesText, timeWornText } from '@/lib/wording/entryText';
import { capitalized, SIDE_NAMES, spotName } from '@/lib/wording/words';

interface HistoryRowProps {
  placement: Placement;
  /** Those that it left. */
  marks?: SkinMark[];
  noteLine?: string;
}

export const HistoryRow = memo(function HistoryRow({
  placement,
  marks = [],
  noteLine,
}: HistoryRowProps): ReactElement {
  const { id, zoneId, deviceTypeId, spot, problems } = placement;
  const device = useApp((state) => state.logbook.deviceTypes.find((type) => type.id === deviceTypeId));
  const when = useApp(({ locale, clock }) => capitalized(startText(placement, { locale, at: clock })));
  const stacked = useStackedLayout();
  const zone = ZONE_BY_ID[zoneId];
  const where = `${SIDE_NAMES[zone.side]} side${spot ? `, ${spotName(spot)}` : ''}`;
  return (
    <LinkRow
      raised
      icon={device && !stacked ? KIND_ICONS[device.kind] : undefined}
      title={zone.label}
      detail={when}
      onPress={() => goTo({ pathname: '/placement/[id]', params: { id } })}
      style={styles.row}
      testID="history-row"
    >
      <Hint>{`${device?.name} · ${where} · ${timeWornText(placement)}`}</Hint>
      {problems.length + marks.length > 0 && (
        <Hint bold tint="caution">
          {troublesText(problems, marks)}
        </Hint>
      )}
      {noteLine !== undefined && (
        <Text kind="small" numberOfLines={1}>
          {noteLine}
        </Text>
      )}
    </LinkRow>
  );
});

const styles = StyleSheet.create({ row: { marginTop: space.sm, paddingVertical: space.md } });
