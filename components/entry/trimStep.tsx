import type { SheetProps } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Text } from '@/components/ui/Text';

import type { EntryForm } from './useEntryForm';

/** What a sheet shows to ask before a placement is cut short. Going back saves nothing. */
export function trimStep({ question, accept, decline }: NonNullable<EntryForm['trim']>): SheetProps {
  return {
    title: 'Two placements overlap',
    onBack: decline,
    children: <Text>{question}</Text>,
    footer: (
      <SheetButtons
        cancelLabel="Go back"
        onCancel={decline}
        label="Trim and save"
        onPress={accept}
        testID="trim-save"
      />
    ),
  };
}
