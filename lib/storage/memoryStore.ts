import type { KeyValueStore } from './keyValueStore';

export interface MemoryStore extends KeyValueStore {
  values: Map<string, string>;
  /** Lets `after` writes through, then fails `count` of them. Infinity is a power cut. */
  failWrites(faults?: { after?: number; count?: number }): void;
  failedWrites: number;
}

/** AsyncStorage's in-memory twin, with a switch that makes writes fail. */
export function createMemoryStore(initial: Iterable<[string, string]> = []): MemoryStore {
  const values = new Map(initial);
  let goodWritesLeft = 0;
  let failuresLeft = 0;

  async function write(change: () => void): Promise<void> {
    goodWritesLeft -= 1;
    if (goodWritesLeft >= 0 || failuresLeft === 0) return change();
    failuresLeft -= 1;
    store.failedWrites += 1;
    throw new Error('The write failed');
  }

  const store: MemoryStore = {
    values,
    failedWrites: 0,
    failWrites({ after = 0, count = 1 } = {}) {
      goodWritesLeft = after;
      failuresLeft = count;
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => write(() => void values.set(key, value)),
    removeItem: (key) => write(() => void values.delete(key)),
  };
  return store;
}
