import type { ReactElement } from 'react';

import { CloseUp } from '@/components/figure/CloseUp';
import { Hint, Text } from '@/components/ui/Text';
import type { SkinMark } from '@/lib/rules/logbook/records';
import type { ZoneState } from '@/lib/rules/sites/status';
import { shortDayWriter } from '@/lib/wording/dates';
import { marksSentence } from '@/lib/wording/skinText';
import { explainSpot, type WordingContext } from '@/lib/wording/statusText';

import type { EntryForm } from './useEntryForm';

interface SpotChoiceProps {
  /** The zone as it stood when the device went on, which is also the context's time. */
  site: ZoneState;
  context: WordingContext;
  spot: string | null;
  suggests: boolean;
  /** Marks that a warning has already named. */
  warnedOf?: SkinMark[];
  onChoose(spot: string | null): void;
}

export function SpotChoice({
  site,
  context,
  spot,
  suggests,
  warnedOf = [],
  onChoose,
}: SpotChoiceProps): ReactElement {
  const { title, detail } = explainSpot(site, spot, context);
  const marks = site.marks.filter((mark) => !warnedOf.includes(mark));
  return (
    <CloseUp state={site} context={context} chosen={spot} suggests={suggests} onChoose={onChoose}>
      <Text bold>{title}</Text>
      <Hint>{detail}</Hint>
      {marks.length > 0 && (
        <Hint tint="skin" testID="log-marks">
          {marksSentence(marks, shortDayWriter(context.locale, context.at))}
        </Hint>
      )}
    </CloseUp>
  );
}

export function SpotField({ form }: { form: EntryForm }): ReactElement {
  const { site, entry, outcome, context, draft, concern } = form;
  return (
    <SpotChoice
      site={site}
      context={{ ...context, at: Date.parse(outcome.saved.placedAt) }}
      spot={entry.spot}
      suggests={!draft.original}
      warnedOf={concern?.kind === 'marked' && !draft.original ? concern.marks : undefined}
      onChoose={(spot) => form.update({ spot })}
    />
  );
}
