import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, TextButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goTo } from '@/components/ui/navigation';
import { Hint, Overline, Text, useStackedLayout } from '@/components/ui/Text';
import { openZonePicker } from '@/components/zones/ZonesLink';
import type { DeviceType } from '@/lib/rules/logbook/records';
import { type BodyView, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { placeOf, type Recommendation } from '@/lib/rules/sites/recommendation';
import { useWordingContext } from '@/lib/state/useWordingContext';
import { space } from '@/lib/theme';
import { explainRecommendation } from '@/lib/wording/statusText';
import { KIND_NOUNS, placeText } from '@/lib/wording/words';

import { CardLine, CautionLine } from './CardLines';

interface RecommendationCardProps {
  device: DeviceType;
  recommendation: Recommendation;
  view: BodyView;
  /** Zones have been passed over to reach this one. */
  isAnother: boolean;
  onLog(zoneId: string, spot: string | null): void;
  /** Absent when there is no other rested place. */
  onAnother?(): void;
  /** Further lines. */
  children: ReactNode;
}

// Below this the longest zone name and the button do not share a line at the larger size.
const ROOMY_WIDTH = 385;

export function RecommendationCard(props: RecommendationCardProps): ReactElement {
  const { device, recommendation, view, isAnother, onLog, onAnother, children } = props;
  const roomy = useWindowDimensions().width >= ROOMY_WIDTH;
  const stacked = useStackedLayout();
  const { title, detail } = explainRecommendation(recommendation, useWordingContext());
  const place = placeOf(recommendation);
  const placeView = place ? ZONE_BY_ID[place.zoneId].view : view;
  const otherView = placeView === view ? '' : ` · On the ${placeView}`;
  const isHeld = recommendation.kind === 'none' && !['off', 'occupied'].includes(recommendation.cause);
  const chooseZones = (): void => openZonePicker(device.kind);

  const reason = <Hint style={!stacked && styles.reason}>{detail}</Hint>;

  return (
    <Card style={styles.card}>
      <View style={stacked ? styles.stack : styles.row} testID="recommendation">
        <View style={!stacked && styles.words}>
          <Overline>{recommendation.kind === 'waiting' ? 'No zone is ready' : `Next${otherView}`}</Overline>
          <Text role="heading" aria-live="polite" kind={roomy ? 'lead' : 'body'} bold>
            {title}
          </Text>
          {!stacked && reason}
        </View>
        <View style={[stacked ? styles.stack : styles.actions, !onAnother && styles.closed]}>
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
              label={isHeld ? 'Open Skin' : 'Choose zones'}
              onPress={isHeld ? () => goTo('/skin') : chooseZones}
            />
          )}
          {/* In large text it comes after the button, which must stay in sight. */}
          {stacked && reason}
          {onAnother && (
            <Button
              compact
              look="plain"
              label="Somewhere else"
              style={styles.another}
              onPress={onAnother}
              testID="recommendation-another"
            />
          )}
        </View>
      </View>
      {place && <CautionLine device={device} place={place} />}
      {isAnother && (
        <CardLine>
          <Hint>{`Never put ${KIND_NOUNS[device.kind]}s there?`}</Hint>
          <TextButton label="Choose zones" onPress={chooseZones} />
        </CardLine>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.sm, paddingBottom: 0, paddingRight: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  stack: { gap: space.sm },
  words: { flex: 1, paddingBottom: space.sm },
  reason: { marginTop: 2 },
  actions: { alignSelf: 'flex-start' },
  closed: { alignSelf: 'auto', paddingBottom: space.sm },
  another: { paddingHorizontal: 0 },
  button: { paddingHorizontal: 14 },
});
