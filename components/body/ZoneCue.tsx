import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, KIND_ICONS } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { daysLeft } from '@/lib/format/words';
import { deviceById } from '@/lib/rules/devices';
import { isOverdue } from '@/lib/rules/placements';
import type { ZoneState } from '@/lib/rules/status';
import { useApp } from '@/lib/state/store';
import { color } from '@/lib/theme';

interface ZoneCueProps {
  state: ZoneState;
  starred: boolean;
  narrow: boolean;
  scale: number;
  ink: string;
}

/** What tells a zone's status without its colour. It grows with the figure. */
export function ZoneCue({ state, starred, narrow, scale, ink }: ZoneCueProps): ReactElement | null {
  const deviceTypes = useApp((app) => app.logbook.deviceTypes);
  const now = useApp((app) => app.latestSeen);
  const points = scale * (narrow || state.occupants.length > 1 ? 7 : 9);
  const fontSize = Math.max(scale * 5.4, narrow ? 12 : 14);
  const words = (text: string, tint = ink): ReactElement => (
    <Text fixed bold tint={tint} style={{ fontSize, lineHeight: fontSize * 1.1, textAlign: 'center' }}>
      {text}
    </Text>
  );

  if (starred) return <Icon name="star" tint={ink} points={points} />;
  if (state.status === 'ready') return null;
  if (state.status === 'resting') return words(`${daysLeft(state.readyAt, now)}${narrow ? '\n' : ' '}d`);

  const worn = state.occupants.map((placement) => ({
    placement,
    device: deviceById(deviceTypes, placement.deviceTypeId),
  }));
  const marks = [...new Set(worn.map(({ device }) => KIND_ICONS[device.kind]))];
  return (
    <>
      <View style={{ flexDirection: narrow ? 'column' : 'row', alignItems: 'center' }}>
        {marks.map((name) => (
          <Icon key={name} name={name} tint={ink} points={points} />
        ))}
        {worn.some(({ placement, device }) => isOverdue(placement, device, now)) && words('!', color.alert)}
      </View>
      {state.status === 'disabled' && words('off')}
    </>
  );
}
