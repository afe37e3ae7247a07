import type { ComponentProps } from 'react';

import { Button } from '@/components/ui/Button';
import type { Sheet } from '@/components/ui/Sheet';

import { ZoneChooser } from './ZoneChooser';

/** What a sheet shows to pick a zone. Choosing one and going back both end in `onDone`. */
export function zoneChoice(
  { onChoose, ...chooser }: ComponentProps<typeof ZoneChooser>,
  onDone: () => void,
): ComponentProps<typeof Sheet> {
  function choose(zoneId: string): void {
    onChoose(zoneId);
    onDone();
  }
  return {
    title: 'Choose a zone',
    children: <ZoneChooser {...chooser} onChoose={choose} />,
    footer: <Button label="Go back" look="outlined" onPress={onDone} />,
  };
}
