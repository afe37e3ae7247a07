import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Text } from '@/components/ui/Text';

/** Asks before a placement is cut short. Going back saves nothing. */
export function TrimSheet({ question, onTrim }: { question: string; onTrim(): void }): ReactElement {
  return (
    <Sheet
      title="Two placements overlap"
      footer={
        <SheetButtons cancelLabel="Go back" label="Trim and save" onPress={onTrim} testID="trim-save" />
      }
    >
      <Text>{question}</Text>
    </Sheet>
  );
}
