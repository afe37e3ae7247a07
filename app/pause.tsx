import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PauseScreen } from '@/components/skin/PauseScreen';

export default function PauseRoute(): ReactElement {
  const { id, zones } = useLocalSearchParams<{ id?: string; zones?: string }>();
  return <PauseScreen key={id ?? zones} pauseId={id} startWith={zones?.toString().split(',')} />;
}
