import { type ReactElement, useEffect, useState } from 'react';

import { RawExportButton } from '@/components/export/DataExportButton';
import { EraseButton } from '@/components/settings/EraseButton';
import { RestoreButton } from '@/components/settings/RestoreButton';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { shielded } from '@/components/ui/TapShield';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/components/ui/Toast';
import { useSaveOnce } from '@/components/ui/useSave';
import { readSalvage } from '@/lib/state/dataFiles';
import { actions, session, useApp } from '@/lib/state/store';
import type { Salvage } from '@/lib/storage/salvage';
import { describeLogbook } from '@/lib/wording/logbookText';

function KeepOffer({ salvage: { logbook, losses } }: { salvage: Salvage }): ReactElement {
  const calendar = useApp((state) => state.locale.calendar);
  const saveOnce = useSaveOnce();
  return (
    <>
      <Text testID="salvage-kept">{`These can be read: ${describeLogbook(logbook, calendar)}.`}</Text>
      <Text testID="salvage-lost">
        {losses.length > 0
          ? `Keeping them loses:${losses.map((loss) => `\n• ${loss}`).join('')}`
          : 'Keeping them loses nothing.'}
      </Text>
      <Button
        label="Keep what can be read"
        onPress={() => saveOnce(() => actions.restore(logbook), { message: 'Kept what could be read' })}
        testID="salvage-keep"
      />
    </>
  );
}

export function DamageScreen(): ReactElement {
  const damage = useApp((state) => state.damage);
  const showToast = useShowToast();
  const [retries, setRetries] = useState(0);
  const [salvage, setSalvage] = useState<Salvage>();
  // Storage that does not answer at all leaves nothing to offer.
  useEffect(() => void readSalvage().then(setSalvage, () => setSalvage(undefined)), [retries]);

  async function retry(): Promise<void> {
    await session.load();
    const failed = session.store.getState().phase === 'damaged';
    showToast(failed ? { message: "It still can't be read", failed } : null);
    setRetries(retries + 1);
  }

  return (
    <Screen title="Couldn't read your log" place="alone">
      <Notice tone="error" title="Nothing has been overwritten" detail={damage} testID="load-error" />
      <Button look="outlined" label="Retry" icon="refresh" onPress={shielded(retry)} />
      <Section title="If it keeps failing">
        <Text>First export what is stored, so that it can still be repaired by hand.</Text>
        <RawExportButton />
        {salvage && salvage.logbook.deviceTypes.length > 0 && <KeepOffer salvage={salvage} />}
        <RestoreButton />
        <EraseButton />
      </Section>
    </Screen>
  );
}

export function NewerLogScreen(): ReactElement {
  const reason = useApp((state) => state.damage);
  return (
    <Screen title="Update the app" place="alone">
      <Notice title="Your log has been left untouched" detail={reason} testID="load-error" />
      <RawExportButton />
    </Screen>
  );
}
