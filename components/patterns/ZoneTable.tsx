import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hint, Text, useLargeText, useTextScale } from '@/components/ui/Text';
import { dayText, yearOf } from '@/lib/format/dates';
import { averageRestText, NO_VALUE, percent } from '@/lib/format/words';
import { type Summary, zonesByUse, type ZoneSummary } from '@/lib/rules/summary';
import { todayOf } from '@/lib/state/appState';
import { useApp } from '@/lib/state/store';
import { color, space } from '@/lib/theme';

const COLUMNS = [
  { name: 'Count', width: 44 },
  { name: 'Share', width: 46 },
  { name: 'Avg. rest', width: 44 },
  { name: 'Last used', width: 56 },
];

export function ZoneTable({ summary }: { summary: Summary }): ReactElement {
  const calendar = useApp((state) => state.locale.calendar);
  const thisYear = yearOf(useApp(todayOf));
  const largeText = useLargeText();
  const textScale = useTextScale();

  function cellsOf({ wears, share, averageRest, lastUsed }: ZoneSummary): string[] {
    const day = lastUsed === null ? null : calendar.dayOf(lastUsed);
    const last = day === null ? NO_VALUE : dayText(day, yearOf(day) !== thisYear);
    return [String(wears.length), percent(share), averageRestText(averageRest), last];
  }

  const inColumns = (cells: string[], bold = false): ReactElement[] =>
    cells.map((cell, index) => (
      <Text
        key={index}
        kind="small"
        bold={bold}
        style={[styles.cell, { width: COLUMNS[index].width * textScale }]}
      >
        {cell}
      </Text>
    ));

  return (
    <View testID="zone-table">
      {!largeText && (
        <View aria-hidden style={styles.columns}>
          <Text kind="small" bold style={styles.name}>
            Zone
          </Text>
          {inColumns(
            COLUMNS.map(({ name }) => name),
            true,
          )}
        </View>
      )}
      {zonesByUse(summary).map((usage) => {
        const name = `${usage.zone.label}${usage.off ? ' (off)' : ''}`;
        const cells = cellsOf(usage);
        const inWords = cells.map((cell, index) => `${COLUMNS[index].name} ${cell}`).join(', ');
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${name}: ${inWords}`}
            style={[styles.row, !largeText && styles.columns]}
          >
            <Text kind="small" bold={largeText} style={!largeText && styles.name}>
              {name}
            </Text>
            {largeText ? <Hint>{inWords}</Hint> : inColumns(cells)}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderColor: color.divider, paddingVertical: 6 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: 6 },
  name: { flex: 1 },
  cell: { flexShrink: 0, textAlign: 'right' },
});
