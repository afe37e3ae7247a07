import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { shielded } from '@/components/ui/TapShield';
import { type BodyView, type Zone, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { REGION_NAMES } from '@/lib/wording/words';

interface RegionChipsProps {
  /** The zones that the chips stand for. */
  offered: Zone[];
  chosen: string[];
  /** The others wait behind More. */
  firstShown?: number;
  /** `view` is where most of the region is. */
  onChange(chosen: string[], view: BodyView): void;
  /** What each chip's handle starts with. */
  handle?: string;
}

const THREE_TO_A_LINE = { minWidth: '26%' } as const;

/** Each takes the offered zones of its region, or drops the whole region. */
export function RegionChips({
  offered,
  chosen,
  firstShown,
  onChange,
  handle,
}: RegionChipsProps): ReactElement {
  const [shown, setShown] = useState(firstShown);
  const chips = Object.entries(REGION_NAMES).flatMap(([region, label]) => {
    const zones = offered.filter((zone) => zone.region === region);
    if (zones.length === 0) return [];
    const missing = zones.map(({ id }) => id).filter((id) => !chosen.includes(id));
    const elsewhere = chosen.filter((id) => ZONE_BY_ID[id].region !== region);
    return (
      <Chip
        key={region}
        compact
        role="checkbox"
        label={label}
        chosen={missing.length === 0 || (elsewhere.length < chosen.length && 'mixed')}
        onPress={() => onChange(missing.length === 0 ? elsewhere : [...chosen, ...missing], zones[0].view)}
        style={shown === undefined && THREE_TO_A_LINE}
        testID={handle && `${handle}-${region}`}
      />
    );
  });
  return (
    <ChipRow role="group" aria-label="Regions">
      {chips.slice(0, shown)}
      {shown !== undefined && (
        <Button
          compact
          look="outlined"
          label="More"
          spoken="More regions"
          onPress={shielded(() => setShown(undefined))}
        />
      )}
    </ChipRow>
  );
}
