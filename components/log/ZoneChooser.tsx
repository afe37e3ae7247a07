import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useLargeText } from '@/components/ui/Text';
import { oppositeZone, ZONES } from '@/lib/rules/zones';
import { useApp } from '@/lib/state/store';
import { space } from '@/lib/theme';

interface ZoneChooserProps {
  zoneId?: string;
  /** A second line for each zone, such as its status. */
  describe?(zoneId: string): string;
  onChoose(zoneId: string): void;
}

/** The zones in pairs, with each side where the figure has it. */
export function ZoneChooser({ zoneId, describe, onChoose }: ZoneChooserProps): ReactElement {
  const firstSide = useApp((state) => state.logbook.prefs.orientation) === 'self' ? 'left' : 'right';
  const largeText = useLargeText();
  const zones = ZONES.filter(({ side }) => side === firstSide).flatMap((zone) => [zone, oppositeZone(zone)]);
  return (
    <View role="radiogroup" aria-label="Zone" style={styles.grid}>
      {zones.map(({ id, label }) => (
        <Chip
          key={id}
          compact
          label={label}
          detail={describe?.(id)}
          chosen={id === zoneId}
          onPress={() => onChoose(id)}
          style={{ flexBasis: largeText ? '100%' : '45%' }}
          testID={`choose-${id}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
