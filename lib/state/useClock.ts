import { useState } from 'react';

import { session, useApp } from './store';

/** The clock for a form: read as it opens, where the store's can be a minute old, and then at each tick. */
export function useClock(): number {
  const ticked = useApp((state) => state.now);
  const [opened] = useState(() => ({ ticked, now: session.clock() }));
  return ticked === opened.ticked ? opened.now : ticked;
}
