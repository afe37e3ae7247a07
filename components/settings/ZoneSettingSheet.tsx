import { type ReactElement, useState } from 'react';

import { ButtonRow } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { Sheet } from '@/components/ui/Sheet';
import { SheetButtons } from '@/components/ui/SheetButtons';
import { useSheets } from '@/components/ui/SheetHost';
import { TextField } from '@/components/ui/TextField';
import { useSaveOnce } from '@/components/ui/useSave';
import { fieldError, restDays } from '@/lib/rules/logbook/fields';
import { DEVICE_KINDS, type DeviceKind, type ZoneSetting } from '@/lib/rules/logbook/records';
import { ZONE_BY_ID } from '@/lib/rules/logbook/zones';
import { actions } from '@/lib/state/store';
import { wholeNumberFrom } from '@/lib/wording/digits';
import { KIND_LABELS } from '@/lib/wording/words';

export function ZoneSettingSheet({ setting }: { setting: ZoneSetting }): ReactElement {
  const { close } = useSheets();
  const saveOnce = useSaveOnce();
  const storedRest = String(setting.restDaysOverride ?? '');
  const [allowedKinds, setAllowedKinds] = useState(setting.allowedKinds);
  const [rest, setRest] = useState(storedRest);

  const { label } = ZONE_BY_ID[setting.zoneId];
  const restDaysOverride = rest.trim() === '' ? null : wholeNumberFrom(rest);
  const restError = restDaysOverride === null ? undefined : fieldError('Rest', restDays, restDaysOverride);

  const toggleKind = (toggled: DeviceKind): void =>
    setAllowedKinds(DEVICE_KINDS.filter((kind) => allowedKinds.includes(kind) !== (kind === toggled)));

  async function save(): Promise<void> {
    const write = () => actions.updateZone(setting.zoneId, { allowedKinds, restDaysOverride });
    if (await saveOnce(write, { message: `${label} saved`, undoable: true })) close();
  }

  return (
    <Sheet
      title={label}
      holdsInput={() => rest !== storedRest || allowedKinds !== setting.allowedKinds}
      footer={
        <SheetButtons label="Save" disabled={restError !== undefined} onPress={save} testID="save-zone" />
      }
    >
      <Labelled label="What goes here?">
        <ButtonRow>
          {DEVICE_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="checkbox"
              label={KIND_LABELS[kind]}
              chosen={allowedKinds.includes(kind)}
              onPress={() => toggleKind(kind)}
            />
          ))}
        </ButtonRow>
      </Labelled>
      <TextField
        label="Rest for this zone (days)"
        hint="Leave it empty to use each device's own rest."
        inputMode="numeric"
        value={rest}
        error={restError}
        onChangeText={setRest}
      />
    </Sheet>
  );
}
