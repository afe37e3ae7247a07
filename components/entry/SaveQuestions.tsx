import type { ReactElement } from 'react';

import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Text } from '@/components/ui/Text';
import type { SkinMark } from '@/lib/rules/logbook/records';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { marksInSentence } from '@/lib/wording/entryText';
import type { Explanation } from '@/lib/wording/statusText';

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

interface OtherOffSheetProps extends Explanation {
  onAnswer(cameOff: boolean): void;
}

/** Asks whether the new device took the place of another. Either answer saves. */
export function OtherOffSheet({ title, detail, onAnswer }: OtherOffSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      footer={
        <ButtonRow>
          <Button
            look="outlined"
            label="No, both are on"
            style={grow.minor}
            onPress={() => onAnswer(false)}
            testID="other-off-no"
          />
          <Button
            label="Yes, it's off"
            style={grow.major}
            onPress={() => onAnswer(true)}
            testID="other-off-yes"
          />
        </ButtonRow>
      }
    >
      <Text>{detail}</Text>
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
