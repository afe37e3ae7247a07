import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Labelled } from '@/components/ui/Labelled';
import { Sheet } from '@/components/ui/Sheet';
import { BackButton } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { useAvailability } from '@/lib/state/useAvailability';

import { ZoneChooser } from './ZoneChooser';

interface ZoneChoiceSheetProps extends Pick<
  ComponentProps<typeof ZoneChooser>,
  'zoneId' | 'describe' | 'onChoose'
> {
  title?: string;
  /** Beside the title. */
  aside?: ReactNode;
}

export function ZoneChoiceSheet({
  title = 'Choose a zone',
  aside,
  zoneId,
  describe,
  onChoose,
}: ZoneChoiceSheetProps): ReactElement {
  const { back } = useSheets();
  const availability = useAvailability();
  const [added, notAdded] = [false, true].map((isLeftOut) =>
    availability.filter(({ leftOut }) => leftOut === isLeftOut).map(({ zone }) => zone),
  );
  function choose(chosen: string): void {
    // First, as the choice may open a further step.
    back();
    onChoose(chosen);
  }
  return (
    <Sheet title={title} aside={aside} footer={<BackButton />}>
      <ZoneChooser label="Zone" zones={added} zoneId={zoneId} describe={describe} onChoose={choose} />
      {notAdded.length > 0 && (
        <Labelled label="Add a zone">
          <ZoneChooser label="Add a zone" zones={notAdded} zoneId={zoneId} onChoose={choose} />
        </Labelled>
      )}
    </Sheet>
  );
}
