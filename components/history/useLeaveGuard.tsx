import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';

/** Asks before unsaved changes are left behind. The function that it gives leaves without asking. */
export function useLeaveGuard(unsaved: boolean, leave: () => void): () => void {
  const navigation = useNavigation();
  const sheets = useSheets();
  const [finished, setFinished] = useState(false);

  usePreventRemove(unsaved && !finished, ({ data }) => {
    function discard(): void {
      sheets.close();
      navigation.dispatch(data.action);
    }
    sheets.open(
      <Sheet
        title="Discard your changes?"
        footer={
          <SheetButtons cancelLabel="Keep editing" label="Discard" look="destructive" onPress={discard} />
        }
      />,
    );
  });

  // Leaves only after a render in which the guard is down.
  const onFinished = useEffectEvent(leave);
  useEffect(() => {
    if (finished) onFinished();
  }, [finished]);

  return () => setFinished(true);
}
