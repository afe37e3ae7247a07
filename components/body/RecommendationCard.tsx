import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, TextButton } from '@/components/ui/Button';
import { Card, SplitLine } from '@/components/ui/Card';
import { goTo } from '@/components/ui/navigation';
import { Hint } from '@/components/ui/Text';
import { openZonePicker } from '@/components/zones/ZonesLink';
import { isDueSoon, latestOfType } from '@/lib/rules/logbook/placements';
import type { DeviceType } from '@/lib/rules/logbook/records';
import { type BodyView, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import type { Capacity } from '@/lib/rules/sites/capacity';
import { isRestedWhenDue, placeOf, type Recommendation } from '@/lib/rules/sites/recommendation';
import { useApp } from '@/lib/state/store';
import { useWordingContext } from '@/lib/state/useWordingContext';
import { space } from '@/lib/theme';
import { explainRecommendation } from '@/lib/wording/statusText';
import { KIND_NOUNS, placeText } from '@/lib/wording/words';

import { CautionLine, OnNow } from './CardLines';
import { CardRow } from './CardRow';
import { ShortageNotice } from './ShortageNotice';

interface RecommendationCardProps {
  device: DeviceType;
  recommendation: Recommendation;
  shortage?: Capacity;
  view: BodyView;
  /** A question above the card then stands for what is on. */
  isInDoubt: boolean;
  /** Zones have been passed over to reach this one. */
  isAnother: boolean;
  onLog(zoneId: string, spot: string | null): void;
  /** Absent when there is no other rested place. */
  onAnother?(): void;
}

/** What is on, and where the next one goes. */
export function RecommendationCard(props: RecommendationCardProps): ReactElement {
  const { device, recommendation, shortage, view, isInDoubt, isAnother, onLog, onAnother } = props;
  const context = useWordingContext();
  const latest = useApp(({ logbook }) => latestOfType(logbook.placements, device.id));
  const isDue = latest?.removedAt !== null || isDueSoon(latest, context.at);
  const place = placeOf(recommendation);
  const placeView = place ? ZONE_BY_ID[place.zoneId].view : view;
  const isLate = place && !isRestedWhenDue(recommendation);
  const isHeld = recommendation.kind === 'none' && !['off', 'occupied'].includes(recommendation.cause);
  const chooseZones = (): void => openZonePicker(device.kind);

  return (
    <Card style={styles.card}>
      {!isInDoubt && <OnNow latest={latest} hasWeight={!isDue} />}
      <CardRow
        overline={isLate ? 'No zone is ready' : 'Next'}
        aside={isLate || placeView === view ? undefined : `On the ${placeView}`}
        {...explainRecommendation(recommendation, context)}
        hasWeight={isDue}
        testID="recommendation"
      >
        <View style={onAnother ? styles.actions : styles.loneAction}>
          {place ? (
            <Button
              look={isDue ? 'filled' : 'outlined'}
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
              label={isHeld ? 'Open Skin' : 'Choose zones'}
              onPress={isHeld ? () => goTo('/skin') : chooseZones}
            />
          )}
          {onAnother && (
            <Button
              compact
              look="plain"
              style={styles.another}
              label="Somewhere else"
              onPress={onAnother}
              testID="recommendation-another"
            />
          )}
        </View>
      </CardRow>
      {place && <CautionLine device={device} place={place} />}
      {isAnother && (
        <SplitLine>
          <Hint>{`Never put ${KIND_NOUNS[device.kind]}s there?`}</Hint>
          <TextButton label="Choose zones" onPress={chooseZones} />
        </SplitLine>
      )}
      {place && shortage && <ShortageNotice kind={device.kind} capacity={shortage} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 2, paddingBottom: 0, paddingRight: space.md },
  actions: { paddingTop: space.sm },
  loneAction: { paddingLeft: space.xs, paddingVertical: space.md },
  another: { paddingHorizontal: 0 },
  button: { minHeight: 48 },
});
