import type { ReactElement } from 'react';

import { CloseUp } from '@/components/figure/CloseUp';
import { Hint, Text } from '@/components/ui/Text';
import { shortDayWriter } from '@/lib/wording/dates';
import { marksSentence } from '@/lib/wording/markText';
import { explainSpot } from '@/lib/wording/statusText';

import type { EntryForm } from './useEntryForm';

/** The entry's zone as it stood when the device went on. */
export function SpotField({ form }: { form: EntryForm }): ReactElement {
  const { site, entry, outcome, context, draft } = form;
  const then = { ...context, at: Date.parse(outcome.saved.placedAt) };
  const { title, detail } = explainSpot(site, entry.spot, then);
  return (
    <CloseUp
      state={site}
      context={then}
      chosen={entry.spot}
      suggests={!draft.original}
      onChoose={(spot) => form.update({ spot })}
    >
      <Text bold>{title}</Text>
      <Hint>{detail}</Hint>
      {site.marks.length > 0 && (
        <Hint tint="skin" testID="log-marks">
          {marksSentence(site.marks, shortDayWriter(context.locale, context.at))}
        </Hint>
      )}
    </CloseUp>
  );
}
