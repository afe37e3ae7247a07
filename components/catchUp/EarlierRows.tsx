import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ZoneChoiceSheet } from '@/components/entry/ZoneChoiceSheet';
import { TextButton } from '@/components/ui/Button';
import { LinkRow } from '@/components/ui/LinkRow';
import { themedStyles } from '@/components/ui/palette';
import { useSheets } from '@/components/ui/SheetHost';
import type { CatchUpRow } from '@/lib/rules/entry/catchUp';
import { type Place, ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import type { PresumedChange } from '@/lib/rules/sites/presumedChanges';
import { useApp } from '@/lib/state/store';
import { size } from '@/lib/theme';
import { dateText } from '@/lib/wording/dates';
import { spotName } from '@/lib/wording/words';

interface EarlierRowsProps {
  rows: CatchUpRow[];
  /** Null is not known. */
  onPlace(row: CatchUpRow, place: Place | null): void;
}

/** Tapping the plan's zone takes its spot too. */
export function placeIn(zoneId: string, change?: PresumedChange): Place {
  return change?.planned?.zoneId === zoneId ? change.planned : { zoneId, spot: null };
}

/** The changes before the last, each with the place that will be stored for it. */
export function EarlierRows({ rows, onPlace }: EarlierRowsProps): ReactElement {
  const locale = useApp((state) => state.locale);
  const { push, back } = useSheets();
  const styles = useStyles();

  function line(row: CatchUpRow): ReactElement {
    const day = dateText(row.at, locale, row.at);
    function forget(): void {
      onPlace(row, null);
      back();
    }
    const choose = (): void =>
      push(
        <ZoneChoiceSheet
          title={`About ${day}`}
          aside={<TextButton label="Not known" onPress={forget} />}
          zoneId={row.place?.zoneId}
          onChoose={(zoneId) => onPlace(row, placeIn(zoneId, row))}
        />,
      );
    return (
      <LinkRow
        key={row.at}
        title={row.place ? ZONE_BY_ID[row.place.zoneId].label : 'Not known'}
        detail={`About ${day}${row.place?.spot ? ` · ${spotName(row.place.spot)}` : ''}`}
        onPress={choose}
        style={styles.row}
        testID="catch-up-row"
      />
    );
  }

  return <View>{rows.map(line)}</View>;
}

const useStyles = themedStyles(({ divider }) => ({
  row: { minHeight: size.compactControl + 4, borderRadius: 0, borderBottomWidth: 1, borderColor: divider },
}));
