import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DrawingView } from '@/components/ui/DrawingView';
import { usePalette } from '@/components/ui/palette';
import { Hint } from '@/components/ui/Text';
import { planFigure } from '@/lib/drawing/planFigure';
import { BODY_VIEWS } from '@/lib/rules/logbook/zones';
import type { ComingUp } from '@/lib/rules/sites/comingUp';
import { useApp } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { keepOffs } from '@/lib/wording/planText';
import { placeText, VIEW_NAMES } from '@/lib/wording/words';

import { StepRow } from './StepRow';

/** The figures are hidden from screen readers, as the words under them say all that they show. */
export function PlanView({ plan }: { plan: ComingUp }): ReactElement {
  const palette = usePalette();
  const orientation = useApp(({ logbook }) => logbook.prefs.orientation);
  const held = keepOffs(
    plan,
    useApp((state) => state.locale),
  );
  const on = plan.worn.map(
    ({ device, placement }) => `${device.name}, ${placeText(placement).toLowerCase()}.`,
  );
  return (
    <>
      {plan.leftOut.length > 0 && (
        <Hint testID="plan-left-out">{`Not on, so left out: ${plan.leftOut.map(({ name }) => name).join(', ')}.`}</Hint>
      )}
      <View style={styles.figures} aria-hidden>
        {BODY_VIEWS.map((view) => (
          <View key={view} style={styles.figure}>
            <Hint bold>{VIEW_NAMES[view]}</Hint>
            <DrawingView drawing={planFigure(plan, view, orientation, palette)} />
          </View>
        ))}
      </View>
      <Card role="list" style={styles.list}>
        {plan.steps.map((step) => (
          <StepRow key={step.number} plan={plan} step={step} />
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
