import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PauseScreen } from '@/components/skin/PauseScreen';

export default function PauseRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <PauseScreen key={id} pauseId={id} />;
}
