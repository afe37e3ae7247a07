import type { ReactElement } from 'react';

import { DataExportButton } from '@/components/export/DataExportButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Text } from '@/components/ui/Text';
import type { Logbook } from '@/lib/rules/logbook/collections';
import type { Snapshot } from '@/lib/state/snapshot';
import { describeLogbook } from '@/lib/wording/logbookText';

import { useBackup } from './useBackup';

interface ReplaceSheetProps {
  backup: Logbook;
  current: Snapshot;
  /** What would be lost, a line each. */
  losses: string[];
  onReplace(): void;
}

export function ReplaceSheet({
  backup,
  current: { phase, logbook, locale },
  losses,
  onReplace,
}: ReplaceSheetProps): ReactElement {
  const backupFile = useBackup();
  const here = phase === 'ready' ? describeLogbook(logbook, locale.calendar) : "data that can't be read";
  return (
    <Sheet
      title="Replace the log?"
      footer={<SheetButtons label="Replace" look="destructive" onPress={onReplace} testID="backup-confirm" />}
    >
      {losses.length > 0 && (
        <Notice
          title="You would lose"
          detail={losses.map((line) => `• ${line}`).join('\n')}
          testID="backup-missing"
        />
      )}
      <Text>{`The backup holds ${describeLogbook(backup, locale.calendar)}.`}</Text>
      <Text>{`It replaces all that is here now: ${here}, with the settings. This can't be undone.`}</Text>
      {phase === 'ready' && (
        <DataExportButton label="Back up this log first" prepare={backupFile} testID="backup-export-first" />
      )}
    </Sheet>
  );
}
