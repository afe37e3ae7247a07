const RECIPE = Symbol('recipe');

/**
 * Values on their way between the app's runtime and the UI's. Each is a reference that stands for a recipe: a
 * function that builds the value again in the runtime that it is given.
 */
export function createSerializables(ui) {
  // A hole in an array has no reference.
  const build = (reference, runtime) => reference?.[RECIPE](runtime);
  const referenceTo = (recipe) => ({ __serializableRef: true, [RECIPE]: recipe });
  const referenceIn = (runtime, recipe) => Object.assign(new runtime.Object(), referenceTo(recipe));

  /** The UI's runtime keeps the first value that was built for it. */
  function retained(recipe) {
    let kept;
    return (runtime) => (runtime === ui ? (kept ??= recipe(ui)) : recipe(runtime));
  }

  const object = (properties) => (runtime) => {
    const built = new runtime.Object();
    for (const key in properties) built[key] = build(properties[key], runtime);
    return built;
  };
  const array = (items) => (runtime) => runtime.Array.from(items, (item) => build(item, runtime));
  const unchanged = (value) => referenceTo(() => value);
  const copied = (recipeFor) => (value, keep) =>
    referenceTo(keep === true ? retained(recipeFor(value)) : recipeFor(value));
  const unpacked = (properties) =>
    referenceTo(retained((runtime) => runtime.__valueUnpacker(object(properties)(runtime))));

  const synchronized = new WeakMap();
  const readSynchronized = (reference, runtime) => build(synchronized.get(reference[RECIPE]), runtime);

  const factories = {
    createSerializableString: unchanged,
    createSerializableNumber: unchanged,
    createSerializableBoolean: unchanged,
    createSerializableNull: () => unchanged(null),
    createSerializableUndefined: () => unchanged(undefined),
    createSerializableObject: copied(object),
    createSerializableLEGACY: copied(object),
    createSerializableArray: copied(array),
    createSerializableWorklet: unpacked,
    createSerializableInitializer: unpacked,
    createSerializableSet: (items) => referenceTo((runtime) => new runtime.Set(array(items)(runtime))),
    createSerializableMap: (keys, values) =>
      referenceTo(
        (runtime) =>
          new runtime.Map(keys.map((key, at) => [build(key, runtime), build(values[at], runtime)])),
      ),
    createSerializableRegExp: (pattern, flags) =>
      referenceTo((runtime) => new runtime.RegExp(pattern, flags)),
    createSerializableError: (name, message, stack) =>
      referenceTo((runtime) => Object.assign(new runtime.Error(message), { name, stack })),

    createSerializableNonWorkletFunction(original, name) {
      const recipe = (runtime) =>
        runtime === ui ? Object.assign(ui.__remoteFunctionUnpacker(name), { [RECIPE]: recipe }) : original;
      return referenceTo(recipe);
    },

    createShareable(hostId, initial, atOnce, decorateHost, decorateGuest) {
      const recipe = retained((runtime) =>
        runtime === ui
          ? ui.__shareableHostUnpacker(build(initial, ui), build(decorateHost, ui))
          : runtime.__shareableGuestUnpacker(
              hostId,
              referenceIn(runtime, recipe),
              build(decorateGuest, runtime),
            ),
      );
      if (atOnce) recipe(ui);
      return referenceTo(recipe);
    },

    createSynchronizable(initial) {
      const recipe = (runtime) => runtime.__synchronizableUnpacker(referenceIn(runtime, recipe));
      synchronized.set(recipe, initial);
      return referenceTo(recipe);
    },
    synchronizableSetBlocking: (reference, value) => synchronized.set(reference[RECIPE], value),
  };

  return { factories, build, readSynchronized };
}
