import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { themedStyles, usePalette } from '@/components/ui/palette';
import { Hint, useStackedLayout } from '@/components/ui/Text';
import { CLOSE_UP_SIZE, closeUpOf } from '@/lib/drawing/closeUp';
import type { ZoneState } from '@/lib/rules/sites/status';
import { useApp } from '@/lib/state/store';
import { corner, space } from '@/lib/theme';
import type { WordingContext } from '@/lib/wording/statusText';

import { SpotTarget } from './SpotTarget';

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

/** One zone and its spots, as the user's figure has them. */
export function CloseUp({
  state,
  context,
  chosen,
  suggests,
  onChoose,
  children,
}: CloseUpProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const stacked = useStackedLayout();
  const orientation = useApp(({ logbook }) => logbook.prefs.orientation);
  const { drawing, spots, sides } = closeUpOf(state.zone, orientation, palette.zone[state.status], palette);
  return (
    <View style={stacked ? styles.stack : styles.row} testID="close-up">
      <View style={styles.picture}>
        <View style={styles.frame}>
          <DrawingView drawing={drawing} />
        </View>
        {spots.map(({ id, ...at }) => (
          <SpotTarget
            key={id}
            spot={state.spots.find((spot) => spot.id === id)!}
            at={at}
            context={context}
            chosen={id === chosen}
            suggested={Boolean(suggests) && id === state.suggestedSpot?.id}
            onPress={() => onChoose(id === chosen ? null : id)}
          />
        ))}
        <View aria-hidden style={styles.sides}>
          <Hint fixed>{`‹ ${sides[0]}`}</Hint>
          <Hint fixed>{`${sides[1]} ›`}</Hint>
        </View>
      </View>
      <View style={[styles.words, !stacked && styles.beside]}>{children}</View>
    </View>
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
