import { type ReactElement, useState } from 'react';

import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint } from '@/components/ui/Text';
import { PickerStage, type ZonePick } from '@/components/zones/PickerStage';
import type { Zone } from '@/lib/rules/logbook/zones';
import { ofZone } from '@/lib/rules/skin/availability';
import { useApp } from '@/lib/state/store';
import { useAvailability } from '@/lib/state/useAvailability';
import { markPhrase } from '@/lib/wording/skinText';

import { MarkSheet } from './MarkSheet';

/** The first step of adding a mark from Skin. */
export function MarkZoneScreen(): ReactElement {
  const { orientation, defaultView } = useApp(({ logbook }) => logbook.prefs);
  const zones = useAvailability();
  const sheets = useSheets();
  const [view, setView] = useState(defaultView);

  function pickOf({ id }: Zone): ZonePick | undefined {
    const { leftOut, kinds, marks } = ofZone(zones, id);
    if (leftOut && marks.length === 0) return undefined;
    return {
      look: kinds.length > 0 ? 'ready' : 'disabled',
      marks,
      detail: [...new Set(marks.map(markPhrase))].join(', '),
    };
  }

  function leave(): void {
    sheets.close();
    goBack();
  }

  return (
    <Screen title="Where is it?" place="pushed" scrollsItself>
      <PickerStage
        view={view}
        orientation={orientation}
        pickOf={pickOf}
        onChangeView={setView}
        onPick={(zoneId) => sheets.open(<MarkSheet place={{ zoneId, spot: null }} onDone={leave} />)}
      >
        <Hint>Tap the zone that has the lump, bruise, rash or scar.</Hint>
      </PickerStage>
    </Screen>
  );
}
