import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ZoneChoiceSheet } from '@/components/entry/ZoneChoiceSheet';
import { TextButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/components/ui/palette';
import { useSheets } from '@/components/ui/SheetHost';
import { shielded } from '@/components/ui/TapShield';
import { Hint, Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { Account, MissedRow } from '@/lib/rules/entry/missedSites';
import { newId, useApp } from '@/lib/state/store';
import { size, space } from '@/lib/theme';
import { heldRowText } from '@/lib/wording/catchUpText';
import { dateText, shortDayWriter } from '@/lib/wording/dates';
import type { Explanation } from '@/lib/wording/statusText';
import { placeText } from '@/lib/wording/words';

interface EarlierRowsProps {
  rows: MissedRow[];
  account: Account;
  warningFor(key: string): Explanation | undefined;
  onChange(patch: Partial<Account>): void;
}

/** The changes before the last, each with the place that will be stored for it. */
export function EarlierRows({ rows, account, warningFor, onChange }: EarlierRowsProps): ReactElement {
  const { chosen, added = [], until } = account;
  const locale = useApp((state) => state.locale);
  const plan = useApp((state) => state.logbook.prefs.sharedPlan);
  const { push, back } = useSheets();
  const styles = useStyles();

  function ask({ key, place, planned }: MissedRow, day: string): void {
    const canRemove = !place && added.includes(key);
    function clear(): void {
      onChange(
        canRemove
          ? { added: added.filter((other) => other !== key) }
          : { chosen: { ...chosen, [key]: null } },
      );
      back();
    }
    push(
      <ZoneChoiceSheet
        title={day}
        aside={<TextButton label={canRemove ? 'Remove' : 'Not known'} onPress={clear} />}
        zoneId={place?.zoneId}
        onChoose={(zoneId) =>
          onChange({
            chosen: { ...chosen, [key]: zoneId === planned?.zoneId ? planned : { zoneId, spot: null } },
          })
        }
      />,
    );
  }

  function line(row: MissedRow): ReactElement {
    const day = `About ${dateText(row.at, locale, row.at)}`;
    const remark = heldRowText(row) ?? warningFor(row.key)?.title;
    return (
      <Touch
        key={row.key}
        role="button"
        onPress={() => ask(row, day)}
        style={styles.row}
        testID="catch-up-row"
      >
        <View style={styles.words}>
          <Hint>{day}</Hint>
          {row.place ? <Text bold>{placeText(row.place)}</Text> : <Text tint="inkQuiet">Not known</Text>}
          {remark !== undefined && <Hint tint={row.place ? 'caution' : 'inkQuiet'}>{remark}</Hint>}
        </View>
        <Icon name="chevron-forward" tint="brand" points={20} />
      </Touch>
    );
  }

  return (
    <>
      {rows.length > 0 && (
        <Text bold style={styles.heading}>
          {plan && rows.some(({ planned }) => planned)
            ? `Before that, by the plan of ${shortDayWriter(locale, until)(Date.parse(plan.sharedAt))}`
            : 'Before that, if you know'}
        </Text>
      )}
      {rows.map(line)}
      <TextButton
        icon="add"
        label={rows.length > 0 ? 'Add a site' : 'Add a site before it'}
        onPress={shielded(() => onChange({ added: [...added, newId()] }))}
        style={styles.add}
        testID="catch-up-add"
      />
    </>
  );
}

const useStyles = themedStyles(({ divider }) => ({
  heading: { paddingTop: space.xs },
  row: {
    minHeight: size.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: divider,
  },
  words: { flex: 1 },
  add: { alignSelf: 'flex-start', gap: space.sm },
}));
