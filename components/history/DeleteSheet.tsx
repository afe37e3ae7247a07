import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Toggle } from '@/components/ui/Toggle';
import { momentText } from '@/lib/format/dates';
import { explainReopen } from '@/lib/format/entryText';
import { deviceById } from '@/lib/rules/devices';
import type { Placement } from '@/lib/rules/logbook';
import { reopenCandidate } from '@/lib/rules/logging';
import { ZONE_BY_ID } from '@/lib/rules/zones';
import { useApp } from '@/lib/state/store';

interface DeleteSheetProps {
  placement: Placement;
  onDelete(reopenPrevious: boolean): void;
}

export function DeleteSheet({ placement, onDelete }: DeleteSheetProps): ReactElement {
  const { logbook, now, locale } = useApp((state) => state);
  const [previous] = useState(() => reopenCandidate(logbook.placements, placement));
  const [reopen, setReopen] = useState(false);
  const device = deviceById(logbook.deviceTypes, placement.deviceTypeId);
  return (
    <Sheet
      title="Delete this placement?"
      subtitle={`${device.name}, ${ZONE_BY_ID[placement.zoneId].label}, ${momentText(Date.parse(placement.placedAt), locale, now)}`}
      footer={
        <SheetButtons
          label="Delete"
          look="destructive"
          onPress={() => onDelete(reopen)}
          testID="delete-confirm"
        />
      }
    >
      {previous && (
        <Toggle
          label={explainReopen(previous, device)}
          hint="This placement ended it. Reopen it if it is still on."
          on={reopen}
          onChange={setReopen}
        />
      )}
    </Sheet>
  );
}
