import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ZonesScreen } from '@/components/zones/ZonesScreen';

export default function ZonesRoute(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  return <ZonesScreen kind={kind === 'sensor' ? 'sensor' : 'infusion'} />;
}
