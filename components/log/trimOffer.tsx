import type { ComponentProps } from 'react';

import type { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Text } from '@/components/ui/Text';

/** What a sheet shows to ask before a placement is cut short. Going back saves nothing. */
export function trimOffer(
  question: string,
  onTrim: () => void,
  onDecline?: () => void,
): ComponentProps<typeof Sheet> {
  return {
    title: 'Two placements overlap',
    children: <Text>{question}</Text>,
    footer: (
      <SheetButtons
        cancelLabel="Go back"
        onCancel={onDecline}
        label="Trim and save"
        onPress={onTrim}
        testID="trim-save"
      />
    ),
  };
}
