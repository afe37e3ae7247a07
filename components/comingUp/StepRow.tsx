import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { themedStyles, usePalette } from '@/components/ui/palette';
import { Hint, Text, useTextScale } from '@/components/ui/Text';
import { shownBy, signBadge } from '@/lib/drawing/planFigure';
import type { ComingUp, Step } from '@/lib/rules/sites/comingUp';
import { useApp } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { NO_PLACE, stepDay, stepRemarks } from '@/lib/wording/planText';
import { placeText } from '@/lib/wording/words';

export function StepRow({ plan, step }: { plan: ComingUp; step: Step }): ReactElement {
  const styles = useStyles();
  const locale = useApp((state) => state.locale);
  const where = step.place ? placeText(step.place) : NO_PLACE;
  const day = step.at > plan.now ? stepDay(step, locale, plan.now) : 'Now';
  const remarks = stepRemarks(step, shownBy(plan, step));
  return (
    <View
      accessible
      role="listitem"
      aria-label={[step.number, where, day, step.device.name, remarks].filter(Boolean).join(', ')}
      style={[styles.row, step.number > 1 && styles.divided]}
      testID="plan-step"
    >
      <View style={{ width: 20 + 10 * useTextScale() }}>
        <DrawingView drawing={signBadge(step, usePalette())} />
      </View>
      <View style={styles.words}>
        <Text bold tint={step.place ? 'ink' : 'caution'}>
          {where}
        </Text>
        <Hint>{`${day} · ${step.device.name}`}</Hint>
        {remarks !== '' && <Hint tint={step.rested ? 'inkQuiet' : 'caution'}>{remarks}</Hint>}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ divider }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 6 },
  divided: { borderTopWidth: 1, borderColor: divider },
  words: { flex: 1 },
}));
