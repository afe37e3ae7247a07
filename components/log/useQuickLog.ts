import { useState } from 'react';

import { useSheets } from '@/components/ui/SheetHost';
import { useSaveOnce } from '@/components/ui/useSave';
import { explainSideEffects, explainTrim } from '@/lib/format/entryText';
import { lightTap } from '@/lib/platform/haptics';
import { deviceById } from '@/lib/rules/devices';
import { firstError } from '@/lib/rules/fields';
import type { DeviceType } from '@/lib/rules/logbook';
import {
  type Entry,
  type EntryErrors,
  entryErrors,
  findClashes,
  needsTrimConsent,
} from '@/lib/rules/logging';
import { ZONE_BY_ID } from '@/lib/rules/zones';
import { actions, newId, session, useApp } from '@/lib/state/store';

import { instantOf, NOW, type When } from './TimeField';

export interface LogTarget {
  zoneId: string;
  deviceTypeId: string;
}

interface Draft extends LogTarget {
  when: When;
  note: string;
}

export interface QuickLog {
  draft: Draft;
  update(patch: Partial<Draft>): void;
  device: DeviceType;
  placedAt: number;
  errors: EntryErrors;
  sideEffects: string;
  /** Set while the user is being asked whether to trim. */
  trimQuestion?: string;
  declineTrim(): void;
  save(): void;
}

export function useQuickLog(target: LogTarget, onLogged: (target: LogTarget) => void): QuickLog {
  const { logbook, now, locale } = useApp((state) => state);
  const { close } = useSheets();
  const saveOnce = useSaveOnce();
  const [id] = useState(newId);
  const [draft, setDraft] = useState<Draft>({ ...target, when: NOW, note: '' });
  const [trim, setTrim] = useState<{ question: string; entry: Entry }>();

  const { when, ...fields } = draft;
  const device = deviceById(logbook.deviceTypes, draft.deviceTypeId);
  const entryAt = (clock: number): Entry => ({
    ...fields,
    id,
    placedAt: instantOf(when, clock),
    removedAt: null,
  });
  const shown = entryAt(now);
  const errors = entryErrors(shown, now);

  async function save(): Promise<void> {
    if (firstError(errors)) return;
    const entry = trim?.entry ?? entryAt(session.clock());
    const clashes = findClashes(logbook.placements, entry);
    if (!trim && needsTrimConsent(clashes, true)) {
      return setTrim({
        entry,
        question: explainTrim({ earlier: clashes.earlier }, entry, device, locale, now),
      });
    }
    const message = `${device.name} logged: ${ZONE_BY_ID[entry.zoneId].label}`;
    if (await saveOnce(() => actions.saveEntry(entry, trim !== undefined), { message, undoable: true })) {
      lightTap();
      close();
      onLogged(entry);
    }
  }

  return {
    draft,
    update: (patch) => setDraft((before) => ({ ...before, ...patch })),
    device,
    placedAt: shown.placedAt,
    errors,
    sideEffects: errors.placedAt
      ? ''
      : explainSideEffects(findClashes(logbook.placements, shown), device, locale, now),
    trimQuestion: trim?.question,
    declineTrim: () => setTrim(undefined),
    save,
  };
}
