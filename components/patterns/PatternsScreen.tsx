import { type ReactElement, useMemo } from 'react';

import { CheckSheet } from '@/components/skin/CheckSheet';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { goTo } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { useSheets } from '@/components/ui/SheetHost';
import { digestOf } from '@/lib/report/digest';
import type { Fact } from '@/lib/rules/stats/facts';
import type { Summary } from '@/lib/rules/stats/summary';
import { useApp } from '@/lib/state/store';
import { useSummary } from '@/lib/state/useSummary';

import { type FactAction, FindingList } from './FindingList';
import { Heatmaps } from './Heatmaps';
import { RangePicker } from './RangePicker';
import { ScoreBlock } from './ScoreBlock';
import { SummaryList } from './SummaryList';
import { TrendChart } from './TrendChart';
import { ZoneTable } from './ZoneTable';

function Patterns({ summary }: { summary: Summary }): ReactElement {
  const sheets = useSheets();
  const locale = useApp((state) => state.locale);
  const orientation = useApp((state) => state.logbook.prefs.orientation);
  const digest = useMemo(() => digestOf(summary, locale, orientation), [summary, locale, orientation]);

  function actionFor(fact: Fact): FactAction | undefined {
    if ('area' in fact) {
      const { zoneIds } = fact.area;
      const label = zoneIds.length > 1 ? 'Pause these zones' : 'Pause this zone';
      return { label, onPress: () => goTo(`/pause?zones=${zoneIds.join()}`) };
    }
    if ('mark' in fact && fact.mark.hold.kind === 'lump') {
      const [{ id }] = fact.mark.hold.marks;
      return { label: 'Check this lump', onPress: () => sheets.open(<CheckSheet markId={id} />) };
    }
  }

  const findings = (
    <Card>
      <FindingList
        texts={digest.findingTexts}
        closing={digest.closing}
        actionFor={actionFor}
        testID="findings"
      />
    </Card>
  );
  if (summary.score.value === null) {
    return (
      <>
        {digest.facts.length > 0 && findings}
        <EmptyState
          icon="analytics-outline"
          title="Not enough data in this range"
          detail="Patterns need at least 2 placements. Log more, or choose a longer range."
        />
      </>
    );
  }
  return (
    <>
      {findings}
      <Card>
        <ScoreBlock summary={summary} testID="score" />
      </Card>
      <Card>
        <SummaryList digest={digest} testID="summary" />
      </Card>
      <Section title="Heatmap">
        <Heatmaps heatmap={digest.heatmap} />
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
