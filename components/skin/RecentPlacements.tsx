import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Panel } from '@/components/ui/Card';
import { Hint, Overline, Text } from '@/components/ui/Text';
import { deviceById } from '@/lib/rules/logbook/devices';
import { useApp } from '@/lib/state/store';
import { timeWornText } from '@/lib/wording/entryText';
import { linesOf, problemsText, spotName } from '@/lib/wording/words';

import { useDayWriter } from './useDayWriter';

const MOST_SHOWN = 4;

export function RecentPlacements({ zoneId }: { zoneId: string }): ReactElement | null {
  const placements = useApp(({ logbook }) => logbook.placements);
  const deviceTypes = useApp(({ logbook }) => logbook.deviceTypes);
  const dayOf = useDayWriter();
  const recent = placements
    .filter((placement) => placement.zoneId === zoneId)
    .slice(-MOST_SHOWN)
    .reverse();
  if (recent.length === 0) return null;
  return (
    <Panel testID="zone-placements">
      <Overline>Latest here</Overline>
      {recent.map((placement) => {
        const { id, placedAt, deviceTypeId, spot, problems, note } = placement;
        const facts = [
          `${placement.startEstimated ? 'About ' : ''}${dayOf(Date.parse(placedAt))}`,
          deviceById(deviceTypes, deviceTypeId).name,
          spot && spotName(spot),
          timeWornText(placement),
        ];
        return (
          <View key={id} accessible>
            <Text kind="small">{facts.filter(Boolean).join(' · ')}</Text>
            {problems.length > 0 && (
              <Hint bold tint="caution">
                {problemsText(problems)}
              </Hint>
            )}
            {note !== '' && <Hint numberOfLines={1}>{linesOf(note)[0]}</Hint>}
          </View>
        );
      })}
    </Panel>
  );
}
