import { type ReactElement, useState } from 'react';

import { Labelled } from '@/components/ui/Labelled';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { likelyEnd } from '@/lib/rules/entry/entry';
import type { DeviceEdit } from '@/lib/rules/logbook/devices';
import { firstError } from '@/lib/rules/logbook/fields';
import type { Placement } from '@/lib/rules/logbook/records';
import { actions, session } from '@/lib/state/store';
import { startText } from '@/lib/wording/entryText';
import { deviceInSentence, placeText } from '@/lib/wording/words';

import { editDraft } from './entryDraft';
import { NoteField } from './NoteField';
import { SiteQuestions } from './SiteQuestions';
import { RecentTimeField } from './TimeField';
import { useEntryForm } from './useEntryForm';

interface RemovalSheetProps {
  placement: Placement;
  /** Archives the placement's device type by this edit, in the same write. */
  archiving?: DeviceEdit;
}

export function RemovalSheet({ placement, archiving }: RemovalSheetProps): ReactElement {
  const { close } = useSheets();
  const [draft] = useState(() => {
    const clock = session.clock();
    const likely = likelyEnd(placement, clock);
    const isNow = likely.endEstimated ? !archiving : likely.removedAt === clock;
    return editDraft(placement, isNow ? { removedAt: 'Now', endEstimated: false } : likely);
  });
  const form = useEntryForm(draft, {
    confirmation: (entry, { name }) =>
      archiving ? `${archiving.patch.name ?? name} archived` : `${name} removed: ${placeText(entry)}`,
    write: archiving && ((request) => actions.editDevice(archiving, request)),
    onSaved: close,
  });
  const { device, outcome, choices, errors, context } = form;

  return (
    <Sheet
      title={`When did the ${deviceInSentence(device)} come off?`}
      subtitle={`${placeText(placement)}, placed ${startText(placement, context)}`}
      holdsInput={form.holdsInput}
      footer={
        <SheetButtons
          label={archiving ? 'Archive' : 'Mark removed'}
          disabled={firstError(errors) !== undefined}
          onPress={form.save}
          testID="removal-save"
        />
      }
    >
      {errors.placedAt && (
        <Notice title="This entry is dated in the future" detail="Correct it in History first." />
      )}
      <RecentTimeField form={form} />
      <Labelled label="Any problem?">
        <SiteQuestions
          site={outcome.saved}
          answers={choices.answers}
          context={context}
          onAnswer={(answers) => form.choose({ answers })}
        />
      </Labelled>
      <NoteField values={draft.values} testID="removal-note" />
    </Sheet>
  );
}
