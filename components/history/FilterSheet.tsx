import { type ReactElement, useState } from 'react';

import { ZoneChooser } from '@/components/entry/ZoneChooser';
import { DayRangeFields } from '@/components/ui/DayRangeFields';
import { Labelled } from '@/components/ui/Labelled';
import { Options } from '@/components/ui/Options';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { fieldsToast, useShowToast } from '@/components/ui/Toast';
import { Toggle } from '@/components/ui/Toggle';
import { firstError } from '@/lib/rules/logbook/fields';
import { daysEndingOn } from '@/lib/rules/time/calendar';
import { rangeErrors, upToToday } from '@/lib/rules/time/ranges';
import { todayOf } from '@/lib/state/snapshot';
import { useApp } from '@/lib/state/store';
import { useAvailability } from '@/lib/state/useAvailability';
import type { Filters } from '@/lib/wording/search';

interface FilterSheetProps {
  initial: Filters;
  onApply(filters: Filters): void;
}

export function FilterSheet({ initial, onApply }: FilterSheetProps): ReactElement {
  const { deviceTypes, placements } = useApp((state) => state.logbook);
  const showToast = useShowToast();
  const today = useApp(todayOf);
  const { close } = useSheets();
  const [filters, setFilters] = useState(initial);
  const update = (patch: Filters): void => setFilters({ ...filters, ...patch });

  const zones = useAvailability()
    .filter(({ zone, leftOut }) => !leftOut || placements.some(({ zoneId }) => zoneId === zone.id))
    .map(({ zone }) => zone);

  function apply(): void {
    const { range } = filters;
    const error = range && firstError(rangeErrors(range, today));
    if (error) return showToast({ ...fieldsToast(), message: error });

    onApply({ ...filters, range: range && upToToday(range, today) });
    close();
  }

  return (
    <Sheet
      title="Filter"
      holdsInput={() => filters !== initial}
      footer={<SheetButtons label="Show placements" onPress={apply} />}
    >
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
        hint="By the day on which it was placed."
        on={Boolean(filters.range)}
        onChange={(on) => update({ range: on ? daysEndingOn(today, 30) : undefined })}
      />
      {filters.range && <DayRangeFields range={filters.range} onChange={(range) => update({ range })} />}
      <Labelled label="Zone" hint="Tap the chosen zone again for any zone.">
        <ZoneChooser
          label="Zone"
          zones={zones}
          zoneId={filters.zoneId}
          onChoose={(zoneId) => update({ zoneId: zoneId === filters.zoneId ? undefined : zoneId })}
        />
      </Labelled>
    </Sheet>
  );
}
