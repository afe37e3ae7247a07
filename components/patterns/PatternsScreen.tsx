import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { goTo } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { marksInForce } from '@/lib/rules/skin/marks';
import type { Summary } from '@/lib/rules/stats/summary';
import { useApp } from '@/lib/state/store';
import { useSummary } from '@/lib/state/useSummary';

import { Heatmaps } from './Heatmaps';
import { RangePicker } from './RangePicker';
import { ScoreBlock } from './ScoreBlock';
import { TrendChart } from './TrendChart';
import { ZoneTable } from './ZoneTable';

function Patterns({ summary }: { summary: Summary }): ReactElement {
  const orientation = useApp((state) => state.logbook.prefs.orientation);
  const marks = useApp(useShallow(({ logbook, latestSeen }) => marksInForce(logbook.skinMarks, latestSeen)));
  if (summary.score.value === null) {
    return (
      <EmptyState
        icon="analytics-outline"
        title="Not enough data in this range"
        detail="Patterns need at least 2 placements. Log more, or choose a longer range."
      />
    );
  }
  return (
    <>
      <Card>
        <ScoreBlock summary={summary} testID="score" />
      </Card>
      <Section title="Heatmap">
        <Heatmaps heatmap={{ summary, orientation, marks, lettered: [] }} />
      </Section>
      <Section title="Weekly score">
        <TrendChart summary={summary} />
      </Section>
      <Section title="Zones">
        <ZoneTable summary={summary} />
      </Section>
    </>
  );
}

export function PatternsScreen(): ReactElement {
  const summary = useSummary();
  return (
    <Screen
      title="Patterns"
      aside={
        <Button
          compact
          icon="share-outline"
          label="Export"
          disabled={!summary}
          onPress={() => goTo('/export')}
          testID="export-open"
        />
      }
    >
      <RangePicker />
      {summary && <Patterns summary={summary} />}
    </Screen>
  );
}
