import type { ReactElement } from 'react';

import { DataExportButton } from '@/components/export/DataExportButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { Text } from '@/components/ui/Text';
import type { Logbook } from '@/lib/rules/logbook/collections';
import { prepareBackupFile } from '@/lib/state/dataFiles';
import type { Snapshot } from '@/lib/state/snapshot';
import { missingFrom } from '@/lib/storage/backup';
import { describeLogbook } from '@/lib/wording/logbookText';
import { counted } from '@/lib/wording/words';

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
  const { placements, skinMarks } = missingFrom(backup, logbook);
  const missing = [
    placements > 0 && counted(placements, 'placement'),
    skinMarks > 0 && counted(skinMarks, 'skin mark'),
  ].filter(Boolean);
  const here = phase === 'ready' ? describeLogbook(logbook, locale.calendar) : "data that can't be read";
  return (
    <Sheet
      title="Replace the log?"
      footer={<SheetButtons label="Replace" look="destructive" onPress={onReplace} testID="backup-confirm" />}
    >
      {missing.length > 0 && (
        <Notice
          title={`${missing.join(' and ')} here ${placements + skinMarks === 1 ? 'is' : 'are'} not in the file`}
          detail="Replacing the log drops what the file lacks."
          testID="backup-missing"
        />
      )}
      <Text>{`The backup holds ${describeLogbook(backup, locale.calendar)}.`}</Text>
      <Text>{`It replaces all that is here now: ${here}, with the settings. This can't be undone.`}</Text>
      {phase === 'ready' && (
        <DataExportButton
          label="Export this log first"
          prepare={prepareBackupFile}
          testID="backup-export-first"
        />
      )}
    </Sheet>
  );
}
