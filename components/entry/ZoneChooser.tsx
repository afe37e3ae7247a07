import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { useStackedLayout } from '@/components/ui/Text';
import { isMirrored } from '@/lib/drawing/figure';
import { oppositeZone, type Zone, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { useApp } from '@/lib/state/store';
import { space } from '@/lib/theme';

interface ZoneChooserProps {
  label: string;
  zones: Zone[];
  zoneId?: string;
  starred?: string;
  /** A second line for each zone, such as its status. */
  describe?(zoneId: string): string | undefined;
  onChoose(zoneId: string): void;
}

/** The zones in pairs, with each side where the figure has it. The starred pair is first, so that it is in sight. */
export function ZoneChooser({
  label,
  zones,
  zoneId,
  starred,
  describe,
  onChoose,
}: ZoneChooserProps): ReactElement {
  const orientation = useApp((state) => state.logbook.prefs.orientation);
  const stacked = useStackedLayout();
  const isLater = ({ pair }: Zone): number => Number(!starred || pair !== ZONE_BY_ID[starred].pair);
  const inPairs = [...zones]
    .sort((a, b) => isLater(a) - isLater(b))
    .flatMap((zone) => {
      if (!zones.includes(oppositeZone(zone))) return [zone];
      const isDrawnAtLeft = (zone.side === 'left') !== isMirrored(zone.view, orientation);
      return isDrawnAtLeft ? [zone, oppositeZone(zone)] : [];
    });
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {inPairs.map((zone) => (
        <Chip
          key={zone.id}
          compact
          label={zone.label}
          spoken={zone.id === starred ? `${zone.label}, most likely` : undefined}
          icon={zone.id === starred ? 'star' : undefined}
          detail={describe?.(zone.id)}
          chosen={zone.id === zoneId}
          onPress={() => onChoose(zone.id)}
          style={{
            paddingHorizontal: space.xs,
            flexBasis: stacked || !zones.includes(oppositeZone(zone)) ? '100%' : '45%',
          }}
          testID={`choose-${zone.id}`}
        />
      ))}
    </ChipRow>
  );
}
