import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { goTo } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { column, Screen } from '@/components/ui/Screen';
import { useSheets } from '@/components/ui/SheetHost';
import { shielded } from '@/components/ui/TapShield';
import { Hint, useStackedLayout } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { marksByPlacement } from '@/lib/rules/entry/tiedMarks';
import { datedInFuture } from '@/lib/rules/logbook/placements';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { useApp } from '@/lib/state/store';
import { size, space } from '@/lib/theme';
import { rangeText } from '@/lib/wording/dates';
import { type Filters, findPlacements, matchingLine } from '@/lib/wording/search';
import { counted } from '@/lib/wording/words';

import { FilterSheet } from './FilterSheet';
import { HistoryRow } from './HistoryRow';

function History(): ReactElement {
  const { placements, deviceTypes, skinMarks } = useApp((state) => state.logbook);
  const calendar = useApp((state) => state.locale.calendar);
  const clock = useApp((state) => state.clock);
  const wantsFuture = useLocalSearchParams<{ only?: string }>().only === 'future';
  const sheets = useSheets();
  const stacked = useStackedLayout();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<Filters>({});

  const future = wantsFuture ? datedInFuture(placements, clock).reverse() : [];
  const matches = useMemo(
    () => findPlacements({ placements, deviceTypes, skinMarks }, query, filters, calendar),
    [placements, deviceTypes, skinMarks, query, filters, calendar],
  );
  const marksLeft = useMemo(() => marksByPlacement(skinMarks), [skinMarks]);
  const list = useRef<FlatList>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filters, wantsFuture]);
  const activeFilters = [
    filters.deviceTypeId &&
      (deviceTypes.find(({ id }) => id === filters.deviceTypeId)?.name ?? 'A deleted device'),
    filters.zoneId && ZONE_BY_ID[filters.zoneId].label,
    filters.range && `Placed ${rangeText(filters.range)}`,
    filters.hasNote && 'Has a note',
  ].filter(Boolean);

  const clear = shielded(() => {
    setQuery('');
    setFilters({});
  });

  if (placements.length === 0) {
    return (
      <Screen title="History">
        <EmptyState
          icon="list-outline"
          title="No placements yet"
          detail="Tap a zone on the figure to log the first one."
        >
          <Button label="Open Body" onPress={() => goTo('/')} />
        </EmptyState>
      </Screen>
    );
  }

  const header =
    future.length > 0 ? (
      <Notice title="Dated in the future" detail="Open each one to correct its time or delete it.">
        <Button
          compact
          look="outlined"
          label="Show all placements"
          onPress={shielded(() => router.setParams({ only: 'all' }))}
        />
      </Notice>
    ) : (
      <View style={styles.header}>
        <TextField
          hideLabel
          label="Search notes, zones and devices"
          placeholder={stacked ? 'Search' : 'Search notes, zones and devices'}
          returnKeyType="search"
          autoCorrect={false}
          autoCapitalize="none"
          clearButtonMode="while-editing"
          value={query}
          onChangeText={setQuery}
          testID="history-search"
        />
        <View style={styles.summary}>
          <Hint aria-live="polite">
            {[counted(matches.length, 'placement'), ...activeFilters].join(' · ')}
          </Hint>
          {activeFilters.length > 0 && <Button compact look="plain" label="Clear" onPress={clear} />}
        </View>
      </View>
    );

  return (
    <Screen
      title="History"
      scrollsItself
      aside={
        <Button
          compact
          look={activeFilters.length > 0 ? 'filled' : 'outlined'}
          icon="filter"
          label="Filter"
          onPress={() => sheets.open(<FilterSheet initial={filters} onApply={setFilters} />)}
          testID="history-filter"
        />
      }
    >
      <FlatList
        ref={list}
        data={future.length > 0 ? future : matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <HistoryRow
            placement={item}
            marks={marksLeft.get(item.id)}
            noteLine={matchingLine(item.note, query)}
          />
        )}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column.width, column.content, styles.list]}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="Nothing matches"
            detail="No placement fits this search and these filters."
          >
            <Button label="Clear search and filters" look="outlined" onPress={clear} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

/** Starts afresh after a restore, as its search and filters were about the old log. */
export function HistoryScreen(): ReactElement {
  return <History key={useApp((state) => state.replacements)} />;
}

const styles = StyleSheet.create({
  // A gap between rows would throw off the list's measure of the rows that it has not drawn.
  list: { gap: 0 },
  header: { gap: space.xs },
  summary: {
    minHeight: size.compactControl - space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
