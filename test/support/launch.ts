import { createActions } from '@/lib/state/actions';
import { createSession } from '@/lib/state/session';
import { createMemoryStore } from '@/lib/storage/memoryStore';
import { createRepository } from '@/lib/storage/repository';

import { locale, NOW } from './logs';

/** Starts the app's state and storage without a screen. */
export async function launch(storage = createMemoryStore(), clock = () => NOW) {
  let ids = 0;
  const session = createSession({ repository: createRepository(storage), clock, readLocale: () => locale });
  const actions = createActions(session, () => `id-${(ids += 1)}`);
  const idle = () => session.readRaw();
  await session.load();
  await idle();
  return { storage, session, actions, idle, state: session.store.getState };
}

export async function launchWith(logbook, clock) {
  const app = await launch(undefined, clock);
  await app.actions.restore(logbook);
  await app.idle();
  return app;
}

/** A new process that finds what is on disk. */
export const relaunch = ({ storage }, clock) => launch(createMemoryStore(storage.values), clock);
