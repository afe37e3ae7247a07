import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { DOUBLE_TAP_TIME, shieldFromSecondTap } from '@/components/ui/TapShield';
import type { Delivery } from '@/lib/platform/delivery';
import { reasonFor } from '@/lib/rules/refusal';

export interface ExportJob<Name extends string> {
  running?: Name;
  isBlocked: boolean;
  failure?: { name: Name; reason: string };
  run(name: Name): Promise<void>;
}

// By then the system's sheet covers the app. Its promise settles only when it closes, and never if iOS can't present it.
const HANDOVER_TIME = 1500;

/** Makes a file and hands it to the system, one job at a time. */
export function useExportJob<Name extends string>(
  jobs: Record<Name, () => Promise<Delivery>>,
  isBlocked = false,
): ExportJob<Name> {
  const [running, setRunning] = useState<Name>();
  const [failure, setFailure] = useState<ExportJob<Name>['failure']>();
  const taken = useRef(false);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  async function run(name: Name): Promise<void> {
    if (taken.current || isBlocked) return;
    taken.current = true;
    // Retry and the backup offer go away once they are tapped.
    shieldFromSecondTap();
    setRunning(name);
    setFailure(undefined);
    const fail = (step: string) => (error: unknown) =>
      setFailure({ name, reason: reasonFor(error, `${step}: ${Object(error).message ?? error}`) });

    // Waiting first lets the busy state be drawn before the work holds up the thread.
    const deliver = await pause(0).then(jobs[name]).catch(fail("The file couldn't be made"));
    if (deliver && mounted.current) {
      const delivered = deliver().catch(fail("The system couldn't take the file"));
      // A browser's download is over before the second half of a double tap.
      await Promise.all([Promise.race([delivered, pause(HANDOVER_TIME)]), pause(DOUBLE_TAP_TIME)]);
    }
    taken.current = false;
    setRunning(undefined);
  }

  return { running, isBlocked, failure, run };
}

/** For the button that runs one of a screen's jobs. */
export function controlsOf<Name extends string>(
  job: ExportJob<Name>,
  name: Name,
  screen = 'export',
): { busy: boolean; disabled: boolean; testID: string; onPress(): void } {
  return {
    busy: job.running === name,
    disabled: job.running !== undefined || job.isBlocked,
    testID: `${screen}-${name}`,
    onPress(): void {
      Keyboard.dismiss();
      job.run(name);
    },
  };
}

function pause(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}
