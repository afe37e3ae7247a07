import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, KIND_ICONS } from '@/components/ui/Icon';
import { usePalette } from '@/components/ui/palette';
import { Text } from '@/components/ui/Text';
import { deviceById } from '@/lib/rules/logbook/devices';
import { isOverdue } from '@/lib/rules/logbook/placements';
import type { ZoneState } from '@/lib/rules/sites/status';
import { restLeft, type WordingContext } from '@/lib/wording/statusText';

interface ZoneCueProps {
  state: ZoneState;
  starred: boolean;
  /** The zone is slim, or shares its room with a mark. */
  cramped: boolean;
  scale: number;
  ink: string;
  context: WordingContext;
}

/** What tells, without its colour, that a zone is recommended or not ready. It grows with the figure. */
export function ZoneCue({ state, starred, cramped, scale, ink, context }: ZoneCueProps): ReactElement {
  const { alert } = usePalette();
  const { status, occupants, bar, pause } = state;
  const points = scale * (cramped || occupants.length > 1 ? 7 : 9);
  const fontSize = Math.max(scale * 5.4, cramped ? 12 : 14);
  const words = (text: string, color = ink, bold = true): ReactElement => (
    <Text fixed bold={bold} style={{ color, fontSize, lineHeight: fontSize * 1.1, textAlign: 'center' }}>
      {text}
    </Text>
  );

  if (starred) return <Icon name="star" ink={ink} points={points} />;

  if (status === 'resting') {
    const [left, unit] = restLeft(state.readyAt, context);
    return words(cramped ? `${left}${unit === 'h' ? '\nh' : ''}` : `${left} ${unit}`);
  }

  const icons = new Set(
    occupants.map(({ deviceTypeId }) => KIND_ICONS[deviceById(context.deviceTypes, deviceTypeId).kind]),
  );
  return (
    <>
      <View style={{ flexDirection: cramped ? 'column' : 'row', alignItems: 'center' }}>
        {[...icons].map((name) => (
          <Icon key={name} name={name} ink={ink} points={points} />
        ))}
        {occupants.some((placement) => isOverdue(placement, context.at)) && words('!', alert)}
      </View>
      {pause ? (
        <Icon name="pause" ink={ink} points={scale * 7} />
      ) : (
        // Beside a device's sign it would read as if that had come off.
        bar && bar !== 'marked' && icons.size === 0 && words('off', ink, false)
      )}
    </>
  );
}
