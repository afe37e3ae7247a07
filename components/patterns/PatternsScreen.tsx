import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useApp } from '@/lib/state/store';
import { useSummary } from '@/lib/state/useSummary';

import { Heatmaps } from './Heatmaps';
import { RangePicker } from './RangePicker';
import { ScoreBlock } from './ScoreBlock';
import { TrendChart } from './TrendChart';
import { ZoneTable } from './ZoneTable';

export function PatternsScreen(): ReactElement {
  const summary = useSummary();
  const orientation = useApp((state) => state.logbook.prefs.orientation);
  return (
    <Screen
      title="Patterns"
      aside={
        <Button
          compact
          icon="share-outline"
          label="Export"
          onPress={() => router.navigate('/export')}
          testID="export-open"
        />
      }
    >
      <RangePicker range={summary.range} />
      {summary.score.value === null ? (
        <EmptyState
          icon="analytics-outline"
          title="Not enough data in this range"
          detail="Patterns need at least 2 placements. Log more, or choose a longer range."
        />
      ) : (
        <>
          <Card>
            <ScoreBlock summary={summary} testID="score" />
          </Card>
          <Section title="Heatmap">
            <Heatmaps summary={summary} viewpoint={orientation} />
          </Section>
          <Section title="Weekly score">
            <TrendChart summary={summary} />
          </Section>
          <Section title="Zones">
            <ZoneTable summary={summary} />
          </Section>
        </>
      )}
    </Screen>
  );
}
