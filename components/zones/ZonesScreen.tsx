import type { ReactElement } from 'react';

import { goBack } from '@/components/ui/navigation';
import { useSave } from '@/components/ui/useSave';
import type { DeviceKind } from '@/lib/rules/logbook/records';
import { demandsOf } from '@/lib/rules/sites/capacity';
import { actions, useApp } from '@/lib/state/store';
import { useAvailability } from '@/lib/state/useAvailability';

import { ZonePicker } from './ZonePicker';

/** The picker on the stored settings. Each tap is saved, as in the list in Settings. */
export function ZonesScreen({ kind }: { kind: DeviceKind }): ReactElement {
  const logbook = useApp((state) => state.logbook);
  const zones = useAvailability();
  const save = useSave();
  return (
    <ZonePicker
      kind={kind}
      devices={demandsOf(logbook)}
      zones={zones}
      prefs={logbook.prefs}
      onChoose={(choices) => save(() => actions.chooseZones(kind, choices))}
      onTrackSpots={() => save(() => actions.updatePrefs({ trackSpots: true }))}
      onDone={goBack}
    />
  );
}
