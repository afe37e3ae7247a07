import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlacementScreen } from '@/components/history/PlacementScreen';

export default function PlacementRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlacementScreen key={id} id={id} />;
}
