import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, TextButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { themedStyles } from '@/components/ui/palette';
import { Hint, Overline, Text, useStackedLayout } from '@/components/ui/Text';
import { openZonePicker } from '@/components/zones/ZonesLink';
import { latestOfType } from '@/lib/rules/logbook/placements';
import type { DeviceType, Placement } from '@/lib/rules/logbook/records';
import { type BodyView, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { placeOf, type Recommendation } from '@/lib/rules/sites/recommendation';
import { useApp } from '@/lib/state/store';
import { useWordingContext } from '@/lib/state/useWordingContext';
import { size, space } from '@/lib/theme';
import { explainRecommendation } from '@/lib/wording/statusText';
import { placeText } from '@/lib/wording/words';

import { ShortageNotice } from './ShortageNotice';

interface RecommendationCardProps {
  device: DeviceType;
  recommendation: Recommendation;
  view: BodyView;
  onLog(zoneId: string, spot: string | null): void;
  onRemove(placement: Placement): void;
}

// Below this the longest zone name and the button do not share a line at the larger size.
const ROOMY_WIDTH = 385;

function OnNow({ device, onRemove }: Pick<RecommendationCardProps, 'device' | 'onRemove'>): ReactElement {
  const latest = useApp(({ logbook }) => latestOfType(logbook.placements, device.id));
  const styles = useStyles();
  const stacked = useStackedLayout();
  return (
    <View style={[styles.onNow, stacked && styles.wrapped]} testID="on-now">
      {latest?.removedAt === null ? (
        <>
          <Text kind="small">
            On now:{' '}
            <Text kind="small" bold>
              {ZONE_BY_ID[latest.zoneId].label}
            </Text>
          </Text>
          <TextButton label="Mark removed" onPress={() => onRemove(latest)} testID="mark-removed" />
        </>
      ) : (
        <Hint>{latest ? 'None is on now.' : 'Wearing one already? Tap where it is now.'}</Hint>
      )}
    </View>
  );
}

export function RecommendationCard({
  device,
  recommendation,
  view,
  onLog,
  onRemove,
}: RecommendationCardProps): ReactElement {
  const styles = useStyles();
  const roomy = useWindowDimensions().width >= ROOMY_WIDTH;
  const stacked = useStackedLayout();
  const { title, detail } = explainRecommendation(recommendation, useWordingContext());
  const place = placeOf(recommendation);
  const placeView = place ? ZONE_BY_ID[place.zoneId].view : view;
  const otherView = placeView === view ? '' : ` · On the ${placeView}`;

  return (
    <Card style={styles.card}>
      <View style={stacked ? styles.stack : styles.row} testID="recommendation">
        <View style={!stacked && styles.grow}>
          <Overline>{recommendation.kind === 'waiting' ? 'No zone is ready' : `Next${otherView}`}</Overline>
          <Text role="heading" kind={roomy ? 'lead' : 'body'} bold>
            {title}
          </Text>
          <Hint>{detail}</Hint>
        </View>
        {place ? (
          <Button
            label="Log here"
            spoken={`Log here: ${device.name} on ${placeText(place)}`}
            onPress={() => onLog(place.zoneId, place.spot)}
            style={styles.button}
            testID="recommendation-log"
          />
        ) : (
          <Button
            compact
            look="outlined"
            label="Zones"
            spoken="Choose zones"
            onPress={() => openZonePicker(device.kind)}
          />
        )}
      </View>
      <ShortageNotice kind={device.kind} />
      <OnNow device={device} onRemove={onRemove} />
    </Card>
  );
}

const useStyles = themedStyles(({ divider }) => ({
  card: { gap: 6, paddingTop: 10, paddingBottom: 0, paddingRight: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stack: { gap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  button: { paddingHorizontal: 14 },
  onNow: {
    minHeight: size.compactControl + 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.sm,
    justifyContent: 'space-between',
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderColor: divider,
  },
}));
