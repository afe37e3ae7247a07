import type { ReactElement, ReactNode } from 'react';

import { Button, grow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { deviceById } from '@/lib/rules/logbook/devices';
import type { Placement } from '@/lib/rules/logbook/records';
import { explainConcern } from '@/lib/wording/concernText';
import { deviceInSentence } from '@/lib/wording/words';

import { useHoldsInput } from './entryDraft';
import type { EntryForm } from './useEntryForm';

interface EntryWarningProps {
  form: EntryForm;
  /** A sentence that follows the warning. */
  alternative?: string;
  /** Offered when a device is on the zone now, unless it would lose what has been entered. */
  onRemove?(occupant: Placement): void;
  /** Offered in place of that. */
  action?: ReactNode;
}

export function EntryWarning({
  form,
  alternative = '',
  onRemove,
  action,
}: EntryWarningProps): ReactElement | null {
  const { concern, outcome, site, context, logbook } = form;
  const holdsInput = useHoldsInput(form.draft);
  if (!concern) return null;
  const { title, detail } = explainConcern(concern, outcome.saved, site, context);
  const occupantId = concern.kind === 'occupied' && concern.occupant.id;
  const occupant = logbook.placements.findLast(
    ({ id, removedAt }) => id === occupantId && removedAt === null,
  );
  return (
    <Notice
      icon={concern.kind === 'resting' ? 'hourglass-outline' : undefined}
      title={title}
      detail={`${detail} ${alternative}`.trim()}
      testID="log-warning"
    >
      {action}
      {!action && occupant && onRemove && !holdsInput && (
        <Button
          compact
          look="outlined"
          label={`Mark the ${deviceInSentence(deviceById(logbook.deviceTypes, occupant.deviceTypeId))} removed instead`}
          style={grow.minor}
          onPress={() => onRemove(occupant)}
        />
      )}
    </Notice>
  );
}
