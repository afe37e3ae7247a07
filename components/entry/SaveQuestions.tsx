import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Text } from '@/components/ui/Text';
import type { SkinMark } from '@/lib/rules/logbook/records';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { marksInSentence } from '@/lib/wording/entryText';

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

/** Asks before marks on one spot close a whole zone. */
export function WidenSheet({
  marks,
  zoneId,
  onWiden,
}: {
  marks: SkinMark[];
  zoneId: string;
  onWiden(): void;
}): ReactElement {
  return (
    <Sheet
      title="One spot, or the whole zone?"
      footer={
        <SheetButtons cancelLabel="Choose a spot" label="Whole zone" onPress={onWiden} testID="widen-save" />
      }
    >
      <Text>{`This placement left ${marksInSentence(marks)} on one spot. With no spot chosen, all of ${ZONE_BY_ID[zoneId].label} is marked.`}</Text>
    </Sheet>
  );
}
