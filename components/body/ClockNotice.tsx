import { type ReactElement, useMemo } from 'react';

import { MarkSheet } from '@/components/skin/MarkSheet';
import { PauseSheet } from '@/components/skin/PauseSheet';
import { Button, grow } from '@/components/ui/Button';
import { goTo } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { useSheets } from '@/components/ui/SheetHost';
import { shielded } from '@/components/ui/TapShield';
import { useSave } from '@/components/ui/useSave';
import { datedInFuture } from '@/lib/rules/logbook/placements';
import type { Pause, Placement, SkinMark } from '@/lib/rules/logbook/records';
import { clockLooksWrong, latestAllowed, toIso } from '@/lib/rules/time/instants';
import { actions, session, useApp } from '@/lib/state/store';
import { momentText } from '@/lib/wording/dates';
import { pauseName } from '@/lib/wording/skinText';
import { counted, listed, MARK_NAMES, placeText } from '@/lib/wording/words';

const reviewFutureEntries = (): void => goTo({ pathname: '/history', params: { only: 'future' } });

/** Asks about a clock that has gone back, and then leads to what was logged while it was ahead. */
export function ClockQuestion(): ReactElement {
  const { logbook, clock, now, locale } = useApp((state) => state);
  const save = useSave();

  async function trustClock(): Promise<void> {
    if ((await save(session.trustClock)) && datedInFuture(logbook.placements, clock).length > 0)
      reviewFutureEntries();
  }

  return (
    <Notice
      icon="time-outline"
      title="Is the clock right?"
      detail={`It says ${momentText(clock, locale, now)}, but the app has already seen ${momentText(now, locale, clock)}.`}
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

interface FutureRecords {
  placements: Placement[];
  marks: SkinMark[];
  pauses: Pause[];
}

/** What was recorded while the clock was ahead. By a clock that is known to be behind, true entries would seem so too. */
export function useFutureRecords(): FutureRecords | undefined {
  const { placements, skinMarks, pauses } = useApp((state) => state.logbook);
  const limit = useApp(({ clock, now }) => (clockLooksWrong(clock, now) ? undefined : clock));
  return useMemo(() => {
    if (limit === undefined) return undefined;
    const latest = toIso(latestAllowed(limit));
    const found = {
      placements: datedInFuture(placements, limit),
      marks: skinMarks.filter(({ notedAt }) => notedAt > latest),
      pauses: pauses.filter(({ from }) => from > latest),
    };
    return Object.values(found).some(({ length }) => length > 0) ? found : undefined;
  }, [placements, skinMarks, pauses, limit]);
}

export function FutureNotice({ placements, marks, pauses }: FutureRecords): ReactElement {
  const { open, close } = useSheets();
  const counts = [
    placements.length > 0 && counted(placements.length, 'placement'),
    marks.length > 0 && counted(marks.length, 'skin mark'),
    pauses.length > 0 && counted(pauses.length, 'pause'),
  ];
  return (
    <Notice
      icon="time-outline"
      title={`${listed(counts.filter((count) => count !== false))} dated in the future`}
      testID="future-notice"
    >
      {placements.length > 0 && (
        <Button compact look="outlined" label="Correct or delete" onPress={reviewFutureEntries} />
      )}
      {pauses.map((pause) => (
        <Button
          key={pause.id}
          compact
          look="outlined"
          label={pauseName(pause)}
          onPress={() => open(<PauseSheet pause={pause} onDone={close} />)}
        />
      ))}
      {marks.map((mark) => (
        <Button
          key={mark.id}
          compact
          look="outlined"
          label={`${MARK_NAMES[mark.kind]}: ${placeText(mark)}`}
          onPress={() => open(<MarkSheet original={mark} />)}
          testID="future-mark"
        />
      ))}
    </Notice>
  );
}
