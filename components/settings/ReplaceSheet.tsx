import type { ReactElement } from 'react';

import { DataExportButton } from '@/components/export/DataExportButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Text } from '@/components/ui/Text';
import type { ListName, Logbook } from '@/lib/rules/logbook/collections';
import type { Snapshot } from '@/lib/state/snapshot';
import { missingFrom } from '@/lib/storage/backup';
import { countedRecords, describeLogbook } from '@/lib/wording/logbookText';
import { listed } from '@/lib/wording/words';

import { useBackup } from './useBackup';

interface ReplaceSheetProps {
  backup: Logbook;
  current: Snapshot;
  onReplace(): void;
}

export function ReplaceSheet({
  backup,
  current: { phase, logbook, locale },
  onReplace,
}: ReplaceSheetProps): ReactElement {
  const backupFile = useBackup();
  const lacking = Object.entries(missingFrom(backup, logbook)).filter(([, count]) => count > 0);
  const missing = lacking.map(([name, count]) => countedRecords(name as ListName, count));
  const isOne = lacking.length === 1 && lacking[0][1] === 1;
  const here = phase === 'ready' ? describeLogbook(logbook, locale.calendar) : "data that can't be read";
  return (
    <Sheet
      title="Replace the log?"
      footer={<SheetButtons label="Replace" look="destructive" onPress={onReplace} testID="backup-confirm" />}
    >
      {missing.length > 0 && (
        <Notice
          title={`${listed(missing)} here ${isOne ? 'is' : 'are'} not in the file`}
          detail="Replacing the log drops what the file lacks."
          testID="backup-missing"
        />
      )}
      <Text>{`The backup holds ${describeLogbook(backup, locale.calendar)}.`}</Text>
      <Text>{`It replaces all that is here now: ${here}, with the settings. This can't be undone.`}</Text>
      {phase === 'ready' && (
        <DataExportButton label="Export this log first" prepare={backupFile} testID="backup-export-first" />
      )}
    </Sheet>
  );
}
