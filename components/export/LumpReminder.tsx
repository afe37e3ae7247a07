import { type ReactElement, useMemo } from 'react';

import { CheckSheet } from '@/components/skin/CheckSheet';
import { LinkRow } from '@/components/ui/LinkRow';
import { useSheets } from '@/components/ui/SheetHost';
import { lumpsToCheck } from '@/lib/rules/skin/lumps';
import { useApp } from '@/lib/state/store';
import { counted, placeText } from '@/lib/wording/words';

/** Leads to each lump that is due a check in turn, so that the report can say how it is today. */
export function LumpReminder(): ReactElement | null {
  const sheets = useSheets();
  const skinMarks = useApp(({ logbook }) => logbook.skinMarks);
  const now = useApp((state) => state.now);
  const due = useMemo(() => lumpsToCheck(skinMarks, now), [skinMarks, now]);
  if (due.length === 0) return null;
  return (
    <LinkRow
      raised
      icon="bandage-outline"
      title={`${due.length === 1 ? 'A lump is' : `${counted(due.length, 'lump')} are`} due a check`}
      detail={`${due.length === 1 ? '' : 'First: '}${placeText(due[0])}`}
      onPress={() => sheets.open(<CheckSheet markId={due[0].marks[0].id} />)}
      testID="export-check"
    />
  );
}
