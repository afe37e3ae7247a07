import { type ReactElement, useDeferredValue } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { goTo } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { type Findings, findingsOf } from '@/lib/rules/stats/findings';
import type { Summary } from '@/lib/rules/stats/summary';
import { useApp } from '@/lib/state/store';
import { useSummary } from '@/lib/state/useSummary';
import { rangeDayWriter } from '@/lib/wording/dates';
import { describeFindings } from '@/lib/wording/findingsText';

import { FindingList } from './FindingList';
import { Heatmaps } from './Heatmaps';
import { RangePicker } from './RangePicker';
import { ScoreBlock } from './ScoreBlock';
import { TrendChart } from './TrendChart';
import { ZoneTable } from './ZoneTable';

interface PatternsProps {
  summary: Summary;
  findings: Findings;
}

function Charts({ summary, findings }: PatternsProps): ReactElement {
  const orientation = useApp((state) => state.logbook.prefs.orientation);
  return (
    <>
      <Section title="Heatmap">
        <Heatmaps heatmap={{ summary, orientation, lettered: findings.zones }} />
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

function Patterns({ summary, findings }: PatternsProps): ReactElement {
  const locale = useApp((state) => state.locale);
  // The charts are most of the work and start below the words, so they follow once those are on screen.
  const wordsAreShown = useDeferredValue(true, false);
  const texts = describeFindings(findings, rangeDayWriter(summary.range, locale));
  const hasScore = summary.score.value !== null;
  return (
    <>
      {(hasScore || texts.some(({ isSlight }) => !isSlight)) && (
        <Card>
          <FindingList texts={texts} testID="findings" />
        </Card>
      )}
      {hasScore ? (
        <Card>
          <ScoreBlock summary={summary} testID="score" />
        </Card>
      ) : (
        <EmptyState
          icon="analytics-outline"
          title="Not enough data in this range"
          detail="Patterns need at least 2 placements. Log more, or choose a longer range."
        />
      )}
      {hasScore && wordsAreShown && <Charts summary={summary} findings={findings} />}
    </>
  );
}

export function PatternsScreen(): ReactElement {
  const summary = useSummary();
  const findings = summary && findingsOf(summary, summary.asOf);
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
      {summary && findings && <Patterns summary={summary} findings={findings} />}
    </Screen>
  );
}
