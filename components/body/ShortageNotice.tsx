import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { themedStyles } from '@/components/ui/palette';
import { shielded } from '@/components/ui/TapShield';
import { Hint, useStackedLayout } from '@/components/ui/Text';
import { useSave } from '@/components/ui/useSave';
import { openZonePicker } from '@/components/zones/ZonesLink';
import type { DeviceKind } from '@/lib/rules/logbook/records';
import { type Capacity, suffices } from '@/lib/rules/sites/capacity';
import { actions } from '@/lib/state/store';
import { corner, space } from '@/lib/theme';
import { explainShortage } from '@/lib/wording/statusText';

const TRACKING = { message: 'Tracking spots. The card now names one.', undoable: true };

/** Says that the zones cannot give the rest, and offers what mends that: spots, or else more zones. */
export function ShortageNotice({ kind, capacity }: { kind: DeviceKind; capacity: Capacity }): ReactElement {
  const styles = useStyles();
  const save = useSave();
  const trackSpots = shielded(() => save(() => actions.updatePrefs({ trackSpots: true }), TRACKING));
  const remedy = suffices(capacity.spots)
    ? { label: 'Track spots', onPress: trackSpots, testID: 'track-spots' }
    : { label: 'Add zones', onPress: () => openZonePicker(kind) };
  return (
    <View style={[styles.notice, !useStackedLayout() && styles.row]} testID="zone-shortage">
      <Hint tint="caution" style={styles.words}>
        {explainShortage(capacity.zones, kind)}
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
