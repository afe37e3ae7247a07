import { type ReactElement, useState } from 'react';

import { useSheets } from '@/components/ui/SheetHost';
import type { Placement } from '@/lib/rules/logbook/records';
import { session } from '@/lib/state/store';

import { SitesStep } from './SitesStep';
import { WhereStep } from './WhereStep';

interface CatchUpSheetProps {
  /** The placement in doubt. */
  original: Placement;
  /** From Quick Log: the start of its entry, which then stands for now. */
  entryStart?: number;
  onSaved?(): void;
}

/** Records the changes that were made and not logged: first where the device is, and then what follows from that. */
export function CatchUpSheet({ original, entryStart, onSaved }: CatchUpSheetProps): ReactElement {
  const { push, back } = useSheets();
  const [lapse] = useState(() => ({ original, until: entryStart ?? session.now() }));
  const subject = { lapse, isOff: entryStart !== undefined };

  function leaveBothSteps(): void {
    back();
    back();
  }

  return (
    <WhereStep
      {...subject}
      onAnswer={(place) =>
        push(<SitesStep {...subject} place={place} onLeave={leaveBothSteps} onSaved={onSaved} />)
      }
    />
  );
}
