import type { ReactElement } from 'react';

import type { EntryChoices } from '@/components/entry/entryDraft';
import { Toggle } from '@/components/ui/Toggle';
import type { Reopening } from '@/lib/rules/entry/revisions';
import type { RunOn } from '@/lib/rules/entry/runOn';
import { explainRunOn, troublesText } from '@/lib/wording/entryText';
import type { WordingContext } from '@/lib/wording/statusText';

interface RunOnOfferProps {
  offer?: RunOn;
  context: WordingContext;
  choices: EntryChoices;
  onChoose(choices: EntryChoices): void;
}

export function RunOnOffer({ offer, context, choices, onChoose }: RunOnOfferProps): ReactElement | null {
  if (!offer) return null;
  const { title, detail } = explainRunOn(offer.after, context);
  return (
    <Toggle
      label={title}
      hint={detail}
      on={choices.runOn ?? offer.likely}
      onChange={(runOn) => onChoose({ runOn })}
    />
  );
}

export function TakeBackOffer({
  reopening,
  choices,
  onChoose,
}: Pick<RunOnOfferProps, 'choices' | 'onChoose'> & { reopening?: Reopening }): ReactElement | null {
  if (!reopening) return null;
  return (
    <Toggle
      label={`Take back: ${troublesText(reopening.problems, reopening.marks).toLowerCase()}`}
      hint="You noted this when it came off, and it is going back on."
      on={!choices.keepAnswers}
      onChange={(on) => onChoose({ keepAnswers: !on })}
    />
  );
}
