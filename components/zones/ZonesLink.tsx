import type { ReactElement } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import { goTo } from '@/components/ui/navigation';
import type { DeviceKind } from '@/lib/rules/logbook/records';
import type { ZoneAvailability } from '@/lib/rules/skin/availability';
import { counted, KIND_NOUNS } from '@/lib/wording/words';

export function openZonePicker(kind: DeviceKind): void {
  goTo({ pathname: '/zones/[kind]', params: { kind } });
}

export const pickerTitle = (kind: DeviceKind): string => `Where do ${KIND_NOUNS[kind]}s go?`;

export function ZonesLink({ kind, zones }: { kind: DeviceKind; zones: ZoneAvailability[] }): ReactElement {
  return (
    <LinkRow
      icon="body-outline"
      title={pickerTitle(kind)}
      detail={counted(zones.filter(({ kinds }) => kinds.includes(kind)).length, 'zone')}
      onPress={() => openZonePicker(kind)}
      testID={`zones-${kind}`}
    />
  );
}
