import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { readLocale } from '@/lib/platform/locale';
import { createRepository } from '@/lib/storage/repository';

import { type Actions, createActions } from './actions';
import { createSession, type Session } from './session';
import type { Snapshot } from './snapshot';

export const newId: () => string = randomUUID;

export const session: Session = createSession({
  repository: createRepository(AsyncStorage),
  clock: () => Date.now(),
  readLocale,
});

export const actions: Actions = createActions(session, newId);

export function useApp<T>(select: (state: Snapshot) => T): T {
  return useStore(session.store, select);
}
