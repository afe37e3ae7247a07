import type { ReactElement } from 'react';

import { KIND_ICONS } from '@/components/ui/Icon';
import { Options } from '@/components/ui/Options';

import type { EntryForm } from './useEntryForm';

export function DeviceOptions({ form, hideLabel }: { form: EntryForm; hideLabel?: boolean }): ReactElement {
  const options = form.logbook.deviceTypes
    .filter(({ archived }) => !archived || form.draft.original)
    .map(({ id, name, kind, archived }) => ({
      value: id,
      label: name,
      detail: archived ? 'Archived' : undefined,
      icon: KIND_ICONS[kind],
    }));
  return (
    <Options
      label="Device"
      hideLabel={hideLabel}
      options={options}
      value={form.device.id}
      onChange={(deviceTypeId) => form.update({ deviceTypeId })}
    />
  );
}
