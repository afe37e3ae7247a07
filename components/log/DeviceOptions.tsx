import type { ReactElement } from 'react';

import { KIND_ICONS } from '@/components/ui/Icon';
import { Options } from '@/components/ui/Options';
import type { DeviceType } from '@/lib/rules/logbook';

interface DeviceOptionsProps {
  devices: DeviceType[];
  deviceTypeId: string;
  hideLabel?: boolean;
  onChange(deviceTypeId: string): void;
}

export function DeviceOptions({ devices, deviceTypeId, ...props }: DeviceOptionsProps): ReactElement {
  const options = devices.map(({ id, name, kind, archived }) => ({
    value: id,
    label: name,
    detail: archived ? 'Archived' : undefined,
    icon: KIND_ICONS[kind],
  }));
  return <Options label="Device" options={options} value={deviceTypeId} {...props} />;
}
