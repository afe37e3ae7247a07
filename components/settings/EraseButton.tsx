import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useSaveOnce } from '@/components/ui/useSave';
import { eraseEverything } from '@/lib/state/dataFiles';

const CONFIRMATION = 'ERASE';

function EraseSheet(): ReactElement {
  const { close } = useSheets();
  const saveOnce = useSaveOnce();
  const [typed, setTyped] = useState('');

  async function erase(): Promise<void> {
    if (await saveOnce(eraseEverything, { message: 'All data erased' })) close();
  }

  return (
    <Sheet
      title="Erase all data?"
      footer={
        <SheetButtons
          label="Erase"
          look="destructive"
          disabled={typed.trim().toUpperCase() !== CONFIRMATION}
          onPress={erase}
          testID="erase-confirm"
        />
      }
    >
      <Text>
        Every placement, skin mark, pause, device and setting goes, and only a backup can bring them back.
      </Text>
      <TextField
        label={`Type ${CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Sheet>
  );
}

export function EraseButton(): ReactElement {
  const sheets = useSheets();
  return (
    <Button
      look="wary"
      icon="trash-outline"
      label="Erase all data"
      onPress={() => sheets.open(<EraseSheet />)}
    />
  );
}
