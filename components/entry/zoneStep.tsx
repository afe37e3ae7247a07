import { Button } from '@/components/ui/Button';
import { Labelled } from '@/components/ui/Labelled';
import type { SheetProps } from '@/components/ui/Sheet';
import { ZONES } from '@/lib/rules/logbook/zones';
import { isLeftOut } from '@/lib/rules/logbook/zoneSettings';

import type { EntryForm } from './useEntryForm';
import { ZoneChooser } from './ZoneChooser';

/** What a sheet shows to pick the entry's zone. Choosing one and going back both end in `onDone`. */
export function zoneStep(
  form: EntryForm,
  onDone: () => void,
  describe?: (zoneId: string) => string,
): SheetProps {
  const leftOut = ZONES.filter((zone) => isLeftOut(zone, form.logbook.zoneSettings));
  const chooser = {
    zoneId: form.entry.zoneId,
    onChoose(zoneId: string): void {
      form.update({ zoneId });
      onDone();
    },
  };
  return {
    title: 'Choose a zone',
    onBack: onDone,
    children: (
      <>
        <ZoneChooser
          label="Zone"
          zones={ZONES.filter((zone) => !leftOut.includes(zone))}
          describe={describe}
          {...chooser}
        />
        {leftOut.length > 0 && (
          <Labelled label="Add a zone">
            <ZoneChooser label="Add a zone" zones={leftOut} {...chooser} />
          </Labelled>
        )}
      </>
    ),
    footer: <Button label="Go back" look="outlined" onPress={onDone} />,
  };
}
