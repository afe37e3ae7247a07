import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { themedStyles } from '@/components/ui/palette';
import { Hint, Text, useStackedLayout, useTextScale } from '@/components/ui/Text';
import type { Summary } from '@/lib/rules/stats/summary';
import { isInPlay, zonesByUse, type ZoneSummary } from '@/lib/rules/stats/zoneSummary';
import { useApp } from '@/lib/state/store';
import { space } from '@/lib/theme';
import { shortDayWriter } from '@/lib/wording/dates';
import { averageRestText, zoneRowName } from '@/lib/wording/scoreText';
import { NO_VALUE, percent } from '@/lib/wording/words';

const COLUMNS = [
  { name: 'Count', width: 44 },
  { name: 'Share', width: 46 },
  { name: 'Avg. rest', width: 52 },
  { name: 'Last used', width: 56 },
];

/** On a narrower screen a zone's name has a line to itself, above its columns. */
const ONE_LINE_WIDTH = 380;

export function ZoneTable({ summary }: { summary: Summary }): ReactElement {
  const dayOf = shortDayWriter(
    useApp((state) => state.locale),
    useApp((state) => state.now),
  );
  const stacked = useStackedLayout();
  const textScale = useTextScale();
  const styles = useStyles();
  const name = useWindowDimensions().width < ONE_LINE_WIDTH * textScale ? styles.nameAbove : styles.name;

  function cellsOf(usage: ZoneSummary): string[] {
    const { wears, share, lastUsed } = usage;
    const last = lastUsed === null ? NO_VALUE : dayOf(lastUsed);
    return [String(wears.length), percent(share), averageRestText(usage), last];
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
      {!stacked && (
        <View aria-hidden style={styles.columns}>
          <Text kind="small" bold style={name}>
            Zone
          </Text>
          {inColumns(
            COLUMNS.map(({ name }) => name),
            true,
          )}
        </View>
      )}
      {zonesByUse(summary)
        .filter(isInPlay)
        .map((usage) => {
          const label = zoneRowName(usage);
          const cells = cellsOf(usage);
          const inWords = cells.map((cell, index) => `${COLUMNS[index].name} ${cell}`).join(', ');
          return (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${inWords}`}
              style={[styles.row, !stacked && styles.columns]}
            >
              <Text kind="small" bold={stacked} style={!stacked && name}>
                {label}
              </Text>
              {stacked ? <Hint>{inWords}</Hint> : inColumns(cells)}
            </View>
          );
        })}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  row: { borderTopWidth: 1, borderColor: color.divider, paddingVertical: 6 },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: space.xs,
    paddingVertical: 6,
  },
  name: { flex: 1 },
  nameAbove: { width: '100%' },
  cell: { flexShrink: 0, textAlign: 'right' },
}));
