import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { themedStyles } from '@/components/ui/palette';
import { shielded } from '@/components/ui/TapShield';
import { Hint, useStackedLayout } from '@/components/ui/Text';
import { useTrackSpots } from '@/components/zones/useTrackSpots';
import { openZonePicker } from '@/components/zones/ZonesLink';
import type { DeviceKind } from '@/lib/rules/logbook/records';
import { type Capacity, suffices } from '@/lib/rules/sites/capacity';
import { useApp } from '@/lib/state/store';
import { corner, space } from '@/lib/theme';
import { explainShortage } from '@/lib/wording/statusText';

/** Says that the zones cannot give the rest, and offers what mends that: spots, or else more zones. */
export function ShortageNotice({ kind, capacity }: { kind: DeviceKind; capacity: Capacity }): ReactElement {
  const styles = useStyles();
  const hasSpots = useApp(({ logbook }) => logbook.prefs.trackSpots);
  const trackSpots = shielded(useTrackSpots());
  const remedy = suffices(capacity.spots)
    ? { label: 'Track spots', onPress: trackSpots, testID: 'track-spots' }
    : { label: 'Add zones', onPress: () => openZonePicker(kind) };
  return (
    <View style={[styles.notice, !useStackedLayout() && styles.row]} testID="zone-shortage">
      <Hint tint="caution" style={styles.words}>
        {explainShortage(capacity, kind, hasSpots)}
      </Hint>
      <Button compact look="plain" {...remedy} />
    </View>
  );
}

const useStyles = themedStyles(({ cautionTint }) => ({
  notice: {
    marginHorizontal: -space.sm,
    marginBottom: space.sm,
    borderRadius: corner.field,
    backgroundColor: cautionTint,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  words: { paddingLeft: space.sm, paddingVertical: space.xs },
}));
