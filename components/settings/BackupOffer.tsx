import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExportFailure } from '@/components/export/ExportFailure';
import { useExportJob } from '@/components/export/useExportJob';
import { Button } from '@/components/ui/Button';
import { shielded } from '@/components/ui/TapShield';
import { Hint, useStackedLayout } from '@/components/ui/Text';
import { useSave } from '@/components/ui/useSave';
import { offersBackup } from '@/lib/rules/logbook/backups';
import { toIso } from '@/lib/rules/time/instants';
import { actions, session, useApp } from '@/lib/state/store';

import { useBackup, useLastExport } from './useBackup';

const OfferLine = memo(function OfferLine(): ReactElement {
  const { date, backupAt } = useLastExport();
  const job = useExportJob({ backup: useBackup() });
  const save = useSave();
  const stacked = useStackedLayout();
  const putOff = shielded(() => save(() => actions.updatePrefs({ backupPutOffAt: toIso(session.clock()) })));
  const unconfirmed = date ? 'No known backup' : 'No backup yet';
  return (
    <View testID="backup-offer">
      <View style={styles.line}>
        <Hint style={stacked ? styles.ownLine : styles.words}>
          {backupAt ? `Last backup ${date}` : unconfirmed}
        </Hint>
        <Button
          compact
          look="plain"
          label="Back up"
          busy={Boolean(job.running)}
          onPress={() => job.run('backup')}
          testID="backup-now"
        />
        <Button
          compact
          look="plain"
          label="Later"
          spoken="Later: ask about a backup in 30 days"
          onPress={putOff}
          testID="backup-later"
        />
      </View>
      <ExportFailure job={job} />
    </View>
  );
});

/** One slim line, or nothing. */
export function BackupOffer(): ReactElement | null {
  const { backupAt } = useLastExport();
  const isOffered = useApp(({ logbook, now }) => offersBackup(logbook, backupAt, now));
  return isOffered ? <OfferLine /> : null;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  words: { flex: 1 },
  ownLine: { width: '100%' },
});
