import type { ReactElement } from 'react';

import { CatchUpSheet } from '@/components/catchUp/CatchUpSheet';
import { LinkRow } from '@/components/ui/LinkRow';
import { useSheets } from '@/components/ui/SheetHost';
import { deviceById } from '@/lib/rules/logbook/devices';
import { placementsInDoubt } from '@/lib/rules/logbook/doubt';
import { dueAt } from '@/lib/rules/logbook/placements';
import type { DayRange } from '@/lib/rules/time/calendar';
import { useApp } from '@/lib/state/store';
import { useRecords } from '@/lib/state/useSummary';
import { shortDayWriter } from '@/lib/wording/dates';

/** Leads in turn to each device that may have been changed, by the range's end, without being logged. */
export function BehindReminder({ range }: { range: DayRange }): ReactElement | null {
  const sheets = useSheets();
  const records = useRecords();
  const now = useApp((state) => state.now);
  const locale = useApp((state) => state.locale);
  const doubtful = placementsInDoubt(records, now).find(
    (open) => locale.calendar.dayOf(dueAt(open)) <= range.to,
  );
  if (!doubtful) return null;
  const { name } = deviceById(records.deviceTypes, doubtful.deviceTypeId);
  return (
    <LinkRow
      raised
      icon="time-outline"
      title="The log may be behind"
      detail={`${name} was due ${shortDayWriter(locale, now)(dueAt(doubtful))}. Tap to catch up.`}
      onPress={() => sheets.open(<CatchUpSheet original={doubtful} />)}
      testID="export-behind"
    />
  );
}
