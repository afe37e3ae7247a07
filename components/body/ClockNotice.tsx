import type { ReactElement } from 'react';

import { Button, grow } from '@/components/ui/Button';
import { goTo } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { shielded } from '@/components/ui/TapShield';
import { useSave } from '@/components/ui/useSave';
import { datedInFuture } from '@/lib/rules/logbook/placements';
import { clockLooksWrong } from '@/lib/rules/time/instants';
import { actions, session, useApp } from '@/lib/state/store';
import { momentText } from '@/lib/wording/dates';
import { counted } from '@/lib/wording/words';

const reviewFutureEntries = (): void => goTo({ pathname: '/history', params: { only: 'future' } });

/** Asks about a clock that has gone back, and then leads to what was logged while it was ahead. */
export function ClockQuestion(): ReactElement {
  const { logbook, now, latestSeen, locale } = useApp((state) => state);
  const save = useSave();

  async function trustClock(): Promise<void> {
    if ((await save(session.trustClock)) && datedInFuture(logbook.placements, now).length > 0)
      reviewFutureEntries();
  }

  return (
    <Notice
      icon="time-outline"
      title="Is the clock right?"
      detail={`It says ${momentText(now, locale, latestSeen)}, but the app has already seen ${momentText(latestSeen, locale, now)}.`}
      testID="clock-notice"
    >
      <Button
        compact
        look="outlined"
        label="Yes, the clock is right"
        style={grow.minor}
        onPress={shielded(trustClock)}
      />
      <Button
        compact
        look="outlined"
        label="The clock is wrong"
        style={grow.minor}
        onPress={shielded(actions.sayClockIsWrong)}
      />
    </Notice>
  );
}

export function FutureNotice(): ReactElement | null {
  // By a clock that is known to be behind, true entries would seem to be in the future.
  const count = useApp(({ logbook, now, latestSeen }) =>
    clockLooksWrong(now, latestSeen) ? 0 : datedInFuture(logbook.placements, now).length,
  );
  if (count === 0) return null;
  return (
    <Notice
      icon="time-outline"
      title={`${counted(count, 'placement')} dated in the future`}
      testID="future-notice"
    >
      <Button compact look="outlined" label="Correct or delete" onPress={reviewFutureEntries} />
    </Notice>
  );
}
