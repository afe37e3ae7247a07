import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { shielded } from '@/components/ui/TapShield';
import type { BodyView, Zone } from '@/lib/rules/logbook/zones';
import { REGION_NAMES } from '@/lib/wording/words';

interface RegionChipsProps {
  offered: Zone[];
  chosen: string[];
  /** `view` is where most of the region is. */
  onChange(chosen: string[], view: BodyView): void;
}

const FIRST_SHOWN = 3;

/** Each takes or drops all the zones of a region. */
export function RegionChips({ offered, chosen, onChange }: RegionChipsProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const chips = Object.entries(REGION_NAMES).flatMap(([region, label]) => {
    const zones = offered.filter((zone) => zone.region === region);
    if (zones.length === 0) return [];
    const ids = zones.map(({ id }) => id);
    const isChosen = ids.every((id) => chosen.includes(id));
    const others = chosen.filter((id) => !ids.includes(id));
    return (
      <Chip
        key={region}
        compact
        role="checkbox"
        label={label}
        chosen={isChosen}
        onPress={() => onChange(isChosen ? others : [...others, ...ids], zones[0].view)}
        testID={`region-${region}`}
      />
    );
  });
  return (
    <ChipRow role="group" aria-label="Regions">
      {showsAll ? chips : chips.slice(0, FIRST_SHOWN)}
      {!showsAll && (
        <Button
          compact
          look="outlined"
          label="More"
          spoken="More regions"
          onPress={shielded(() => setShowsAll(true))}
        />
      )}
    </ChipRow>
  );
}
