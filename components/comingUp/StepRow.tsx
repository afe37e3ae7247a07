import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { themedStyles, usePalette } from '@/components/ui/palette';
import { Hint, Text, useTextScale } from '@/components/ui/Text';
import { shownBy, signBadge } from '@/lib/drawing/forecastFigure';
import type { Forecast, Step } from '@/lib/rules/sites/forecast';
import { useApp } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { NO_PLACE, stepDay, stepRemarks, stepZone } from '@/lib/wording/forecastText';
import { placeText, spotName } from '@/lib/wording/words';

export function StepRow({ forecast, step }: { forecast: Forecast; step: Step }): ReactElement {
  const styles = useStyles();
  const locale = useApp((state) => state.locale);
  const { number, place, device, rested } = step;
  const day = step.at > forecast.now ? stepDay(step, locale) : 'Now';
  const details = [day, device.name, ...(place?.spot ? [spotName(place.spot)] : [])];
  const remarks = stepRemarks(step, shownBy(forecast, step));
  return (
    <View
      accessible
      role="listitem"
      aria-label={[number, place ? placeText(place) : NO_PLACE, day, device.name, remarks]
        .filter(Boolean)
        .join(', ')}
      style={[styles.row, number > 1 && styles.divided]}
      testID="plan-step"
    >
      <View style={{ width: 20 + 10 * useTextScale() }}>
        <DrawingView drawing={signBadge(step, usePalette())} />
      </View>
      <View style={styles.words}>
        <Text bold tint={place ? 'ink' : 'caution'}>
          {stepZone(step)}
        </Text>
        <Hint>{details.join(' · ')}</Hint>
        {remarks !== '' && <Hint tint={rested ? 'inkQuiet' : 'caution'}>{remarks}</Hint>}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ divider }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 6 },
  divided: { borderTopWidth: 1, borderColor: divider },
  words: { flex: 1 },
}));
