import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSave } from '@/components/ui/useSave';
import { dateText } from '@/lib/format/dates';
import { counted } from '@/lib/format/words';
import { datedInFuture } from '@/lib/rules/placements';
import { clockLooksWrong } from '@/lib/rules/time';
import { session, useApp } from '@/lib/state/store';

const reviewFutureEntries = (): void => router.navigate({ pathname: '/history', params: { only: 'future' } });

/** Asks about a clock that has gone back, and then leads to what was logged while it was ahead. */
export function ClockNotice(): ReactElement | null {
  const { logbook, now, latestSeen, locale } = useApp((state) => state);
  const save = useSave();
  const futureCount = datedInFuture(logbook.placements, now).length;

  async function trustClock(): Promise<void> {
    if ((await save(session.trustClock)) && futureCount > 0) reviewFutureEntries();
  }

  if (clockLooksWrong(now, latestSeen)) {
    return (
      <Notice
        icon="time-outline"
        title="Is the clock right?"
        detail={`It says ${dateText(now, locale, latestSeen)}, but the app has already seen ${dateText(latestSeen, locale, now)}. If it is wrong, set it in the phone's settings.`}
        testID="clock-notice"
      >
        <Button compact look="outlined" label="Yes, the clock is right" onPress={trustClock} />
      </Notice>
    );
  }
  if (futureCount === 0) return null;
  return (
    <Notice
      icon="time-outline"
      title={`${counted(futureCount, 'placement')} dated in the future`}
      testID="future-notice"
    >
      <Button compact look="outlined" label="Correct or delete" onPress={reviewFutureEntries} />
    </Notice>
  );
}
