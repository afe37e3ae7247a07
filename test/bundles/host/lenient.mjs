const doNothing = () => {};

/** A native module whose other methods do nothing. */
export function lenient(known = {}) {
  return new Proxy(known, {
    // `then` and names such as `__esModule` are questions about the object, and not methods.
    get: (target, name) =>
      name in target || typeof name === 'symbol' || /^(then$|__)/.test(name) ? target[name] : doNothing,
  });
}

/** Modules that are not among these stay absent, as on a phone that lacks them. */
export const allLenient = (modules) =>
  Object.fromEntries(Object.entries(modules).map(([name, module]) => [name, lenient(module)]));
