/** AsyncStorage's native module, over a map that outlives a launch. It answers later, as a phone's does. */
export function storageModule(values, clock) {
  const answer = (callback, result) => clock.setTimeout(() => callback(null, result));
  return {
    getAllKeys: (callback) => answer(callback, [...values.keys()]),
    multiGet: (keys, callback) =>
      answer(
        callback,
        keys.map((key) => [key, values.get(key) ?? null]),
      ),
    multiSet(pairs, callback) {
      for (const [key, value] of pairs) values.set(key, value);
      answer(callback);
    },
    multiRemove(keys, callback) {
      for (const key of keys) values.delete(key);
      answer(callback);
    },
  };
}
