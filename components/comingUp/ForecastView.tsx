import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DrawingView } from '@/components/ui/DrawingView';
import { usePalette } from '@/components/ui/palette';
import { Hint } from '@/components/ui/Text';
import { forecastFigure } from '@/lib/drawing/forecastFigure';
import { BODY_VIEWS } from '@/lib/rules/logbook/zones';
import type { Forecast } from '@/lib/rules/sites/forecast';
import { useApp } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { keepOffs } from '@/lib/wording/forecastText';
import { placeText, VIEW_NAMES } from '@/lib/wording/words';

import { StepRow } from './StepRow';

/** The figures are hidden from screen readers, as the words under them say all that they show. */
export function ForecastView({ forecast }: { forecast: Forecast }): ReactElement {
  const palette = usePalette();
  const orientation = useApp(({ logbook }) => logbook.prefs.orientation);
  const held = keepOffs(
    forecast,
    useApp((state) => state.locale),
  );
  const on = forecast.worn.map(
    ({ device, placement }) => `${device.name}, ${placeText(placement).toLowerCase()}.`,
  );
  return (
    <>
      {forecast.leftOut.length > 0 && (
        <Hint testID="plan-left-out">{`Not on, so left out: ${forecast.leftOut.map(({ name }) => name).join(', ')}.`}</Hint>
      )}
      <View style={styles.figures} aria-hidden>
        {BODY_VIEWS.map((view) => (
          <View key={view} style={styles.figure}>
            <Hint bold>{VIEW_NAMES[view]}</Hint>
            <DrawingView drawing={forecastFigure(forecast, view, orientation, palette)} />
          </View>
        ))}
      </View>
      <Card role="list" style={styles.list}>
        {forecast.steps.map((step) => (
          <StepRow key={step.number} forecast={forecast} step={step} />
        ))}
      </Card>
      <Hint>{`On now: ${on.join(' ')}`}</Hint>
      {held.length > 0 && <Hint>{`Keep off: ${held.map(({ text }) => `${text}.`).join(' ')}`}</Hint>}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'center', gap: space.sm, marginTop: -space.xs },
  figure: { flex: 1, maxWidth: 220, alignItems: 'center' },
  list: { gap: 0, paddingVertical: space.xs },
});
