import { type ReactElement, useState } from 'react';

import { ZoneChooser } from '@/components/log/ZoneChooser';
import { DayRangeFields } from '@/components/ui/DayRangeFields';
import { Labelled } from '@/components/ui/Labelled';
import { Options } from '@/components/ui/Options';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { Toggle } from '@/components/ui/Toggle';
import { daysEndingOn } from '@/lib/rules/calendar';
import type { Filters } from '@/lib/rules/search';
import { todayOf } from '@/lib/state/appState';
import { useApp } from '@/lib/state/store';

interface FilterSheetProps {
  initial: Filters;
  onApply(filters: Filters): void;
}

export function FilterSheet({ initial, onApply }: FilterSheetProps): ReactElement {
  const deviceTypes = useApp((state) => state.logbook.deviceTypes);
  const today = useApp(todayOf);
  const { close } = useSheets();
  const [filters, setFilters] = useState(initial);
  const update = (patch: Filters): void => setFilters({ ...filters, ...patch });

  function apply(): void {
    onApply(filters);
    close();
  }

  return (
    <Sheet title="Filter" footer={<SheetButtons label="Show placements" onPress={apply} />}>
      <Options
        label="Device"
        compact
        options={[
          { label: 'Any device', value: undefined },
          ...deviceTypes.map(({ id, name }) => ({ label: name, value: id })),
        ]}
        value={filters.deviceTypeId}
        onChange={(deviceTypeId) => update({ deviceTypeId })}
      />
      <Toggle label="Has a note" on={Boolean(filters.hasNote)} onChange={(hasNote) => update({ hasNote })} />
      <Toggle
        label="Between dates"
        on={Boolean(filters.range)}
        onChange={(on) => update({ range: on ? daysEndingOn(today, 30) : undefined })}
      />
      {filters.range && <DayRangeFields range={filters.range} onChange={(range) => update({ range })} />}
      <Labelled label="Zone" hint="Tap the chosen zone again for any zone.">
        <ZoneChooser
          zoneId={filters.zoneId}
          onChoose={(zoneId) => update({ zoneId: zoneId === filters.zoneId ? undefined : zoneId })}
        />
      </Labelled>
    </Sheet>
  );
}
