import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { themedStyles, usePalette } from '@/components/ui/palette';
import { Hint, useStackedLayout } from '@/components/ui/Text';
import { CLOSE_UP_SIZE, closeUpOf } from '@/lib/drawing/closeUp';
import { type Place, type Spot, touchesSpot, type Zone, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import type { ZoneState } from '@/lib/rules/sites/status';
import { useApp } from '@/lib/state/store';
import { corner, space, type ZoneLook } from '@/lib/theme';
import type { WordingContext } from '@/lib/wording/statusText';

import { SpotSign, SpotTarget } from './SpotTarget';

interface CloseUpProps {
  state: ZoneState;
  context: WordingContext;
  chosen: string | null;
  suggests?: boolean;
  /** A second tap on the chosen spot gives null. */
  onChoose(spot: string | null): void;
  /** Beside the drawing. */
  children: ReactNode;
}

interface FrameProps {
  zone: Zone;
  look: ZoneLook;
  renderSpot(spot: Spot): ReactNode;
  children: ReactNode;
}

/** One zone and its spots, as the user's figure has them. */
function Frame({ zone, look, renderSpot, children }: FrameProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const stacked = useStackedLayout();
  const orientation = useApp(({ logbook }) => logbook.prefs.orientation);
  const { drawing, spots, sides } = closeUpOf(zone, orientation, palette.zone[look], palette);
  return (
    <View style={stacked ? styles.stack : styles.row} testID="close-up">
      <View style={styles.picture}>
        <View style={styles.frame}>
          <DrawingView drawing={drawing} />
        </View>
        {spots.map(renderSpot)}
        <View aria-hidden style={styles.sides}>
          <Hint fixed>{`‹ ${sides[0]}`}</Hint>
          <Hint fixed>{`${sides[1]} ›`}</Hint>
        </View>
      </View>
      <View style={[styles.words, !stacked && styles.beside]}>{children}</View>
    </View>
  );
}

/** For choosing a spot. */
export function CloseUp({
  state,
  context,
  chosen,
  suggests,
  onChoose,
  children,
}: CloseUpProps): ReactElement {
  const target = ({ id, ...at }: Spot): ReactElement => (
    <SpotTarget
      key={id}
      spot={state.spots.find((spot) => spot.id === id)!}
      at={at}
      context={context}
      chosen={id === chosen}
      suggested={Boolean(suggests) && id === state.suggestedSpot?.id}
      onPress={() => onChoose(id === chosen ? null : id)}
    />
  );
  return (
    <Frame zone={state.zone} look={state.status} renderSpot={target}>
      {children}
    </Frame>
  );
}

/** Only shows where one mark is. */
export function MarkCloseUp({ place, children }: { place: Place; children: ReactNode }): ReactElement {
  return (
    <Frame
      zone={ZONE_BY_ID[place.zoneId]}
      look="disabled"
      renderSpot={({ id, ...at }) => <SpotSign key={id} at={at} marked={touchesSpot(place, id)} />}
    >
      {children}
    </Frame>
  );
}

const useStyles = themedStyles(({ page }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { gap: space.sm },
  picture: { width: CLOSE_UP_SIZE.width, alignSelf: 'center' },
  frame: { borderRadius: corner.field, overflow: 'hidden', backgroundColor: page },
  sides: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.xs },
  words: { gap: space.xs },
  beside: { flex: 1 },
}));
