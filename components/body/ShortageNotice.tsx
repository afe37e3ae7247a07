import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/components/ui/palette';
import { shielded } from '@/components/ui/TapShield';
import { Hint, useStackedLayout } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useSave } from '@/components/ui/useSave';
import { openZonePicker } from '@/components/zones/ZonesLink';
import { devicesInUse } from '@/lib/rules/logbook/devices';
import type { DeviceKind } from '@/lib/rules/logbook/records';
import { type Capacity, capacityFor, fallsShort, suffices } from '@/lib/rules/sites/capacity';
import { actions, useApp } from '@/lib/state/store';
import { useAvailability } from '@/lib/state/useAvailability';
import { corner, size, space } from '@/lib/theme';
import { explainShortage } from '@/lib/wording/statusText';

const TRACKING = { message: 'Tracking spots. The card now names one.', undoable: true };

/** Nothing while the zones can give the kind its rest. */
export function useShortage(kind: DeviceKind): Capacity | undefined {
  const { deviceTypes, prefs } = useApp((state) => state.logbook);
  const capacity = capacityFor(kind, devicesInUse(deviceTypes), useAvailability());
  return fallsShort(capacity, prefs.trackSpots) ? capacity : undefined;
}

/** Says that the zones cannot give the rest, and leads to the two ways out: more zones, or spots. */
export function ShortageNotice({ kind, capacity }: { kind: DeviceKind; capacity: Capacity }): ReactElement {
  const styles = useStyles();
  const stacked = useStackedLayout();
  const save = useSave();
  const text = explainShortage(capacity.zones, kind);
  return (
    <View style={[styles.notice, !stacked && styles.row]}>
      <Touch
        role="link"
        aria-label={`${text} Choose zones`}
        onPress={() => openZonePicker(kind)}
        pressedFill="page"
        style={[styles.link, styles.row, !stacked && styles.grow]}
        testID="zone-shortage"
      >
        <Hint tint="caution" style={styles.grow}>
          {text}
        </Hint>
        <Icon name="chevron-forward" tint="caution" points={16} />
      </Touch>
      {suffices(capacity.spots) && (
        <Button
          compact
          look="outlined"
          label="Track spots"
          onPress={shielded(() => save(() => actions.updatePrefs({ trackSpots: true }), TRACKING))}
          style={styles.button}
          testID="track-spots"
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ cautionTint }) => ({
  notice: {
    marginLeft: -space.xs,
    marginBottom: 6,
    borderRadius: corner.field,
    backgroundColor: cautionTint,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  link: {
    minHeight: size.compactControl,
    paddingLeft: space.sm,
    paddingVertical: 2,
    borderRadius: corner.field,
  },
  button: { paddingHorizontal: space.sm, borderRadius: corner.field },
}));
