import type { ReactElement } from 'react';

import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { goTo } from '@/components/ui/navigation';
import { Sheet } from '@/components/ui/Sheet';
import { BackButton, SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { Hint, Text } from '@/components/ui/Text';
import { useSaveOnce } from '@/components/ui/useSave';
import type { Pause } from '@/lib/rules/logbook/records';
import { holdOfPause, holdsAt } from '@/lib/rules/skin/holds';
import { deletePause, endPause, pauseHasEnded } from '@/lib/rules/skin/pauses';
import { toIso } from '@/lib/rules/time/instants';
import type { Undo } from '@/lib/state/session';
import { actions } from '@/lib/state/store';
import { useFormView } from '@/lib/state/useFormView';
import { pauseHeading, spanText } from '@/lib/wording/skinText';

import { useDayWriter } from './useDayWriter';

/** What can be done with a pause. Without `onDone` it is a step of a form, which going to another screen would lose. */
export function PauseSheet({ pause, onDone }: { pause: Pause; onDone?(): void }): ReactElement {
  const { back, close } = useSheets();
  const { now } = useFormView();
  const dayOf = useDayWriter();
  const saveOnce = useSaveOnce();
  const [title, zones] = pauseHeading(pause);
  const hasEnded = pauseHasEnded(pause, now);

  async function finish(write: () => Promise<Undo>, message: string): Promise<void> {
    if (await saveOnce(write, { message, undoable: true })) (onDone ?? back)();
  }

  function change(): void {
    close();
    goTo({ pathname: '/pause', params: { id: pause.id } });
  }

  return (
    <Sheet
      title={title}
      subtitle={spanText(holdOfPause(pause), now, dayOf)}
      footer={
        onDone ? (
          <SheetButtons label={hasEnded ? 'Pause again' : 'Change'} onPress={change} testID="pause-change" />
        ) : (
          <BackButton />
        )
      }
    >
      {zones !== undefined && <Text bold>{zones}</Text>}
      {pause.note !== '' && <Text>{pause.note}</Text>}
      <ButtonRow>
        {holdsAt(holdOfPause(pause), toIso(now)) && (
          <Button
            compact
            look="outlined"
            label="End it now"
            style={grow.major}
            onPress={() => finish(() => actions.apply(endPause, pause), 'Pause ended')}
            testID="pause-end"
          />
        )}
        <Button
          compact
          look="wary"
          label="Delete"
          spoken="Delete this pause"
          style={grow.minor}
          onPress={() => finish(() => actions.apply(deletePause, pause.id), 'Pause deleted')}
          testID="pause-delete"
        />
      </ButtonRow>
      <Hint>A deleted pause is also taken out of reports on the time that it covered.</Hint>
    </Sheet>
  );
}
