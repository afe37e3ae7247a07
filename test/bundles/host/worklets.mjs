import { lenient } from './lenient.mjs';
import { createSerializables } from './serializables.mjs';

/** The native modules of Worklets and Reanimated, which run animations in `ui`, a second runtime. */
export function workletModules({ app, ui, clock, views }) {
  const { factories, build, readSynchronized } = createSerializables(ui);

  function runOnUi(worklets) {
    for (const worklet of worklets) worklet();
    ui.__callMicrotasks();
  }

  const proxyFor = (runtime) =>
    lenient({
      ...factories,
      loadUnpackers(...codeLocationsAndMaps) {
        for (const code of codeLocationsAndMaps.filter((_, at) => at % 3 === 0)) ui.eval(`(${code})()`);
      },
      scheduleOnUI: (worklets) => clock.setTimeout(() => runOnUi(build(worklets, ui))),
      scheduleOnRuntimeWithId: (id, worklet) => clock.setTimeout(() => runOnUi([build(worklet, ui)])),
      runOnUISync: (worklet) => build(build(worklet, ui)(), runtime),
      runOnRuntimeSyncWithId: (id, worklet) => build(build(worklet, ui)(), runtime),
      scheduleOnRN: (callback, args) =>
        clock.setTimeout(() => build(callback, app)(...(args ? build(args, app) : []))),
      handlePromise: (settle, value) => clock.setTimeout(() => build(settle, app)(build(value, app))),
      synchronizableGetDirty: (reference) => readSynchronized(reference, runtime),
      synchronizableGetBlocking: (reference) => readSynchronized(reference, runtime),
    });

  const now = clock.performance.now;
  Object.assign(ui, Object.fromEntries(Object.entries(factories).map(([name, make]) => [`_${name}`, make])), {
    __DEV__: false,
    __RUNTIME_KIND: 2,
    __RUNTIME_NAME: 'UI',
    _WORKLET: true,
    __workletsModuleProxy: proxyFor(ui),
    __nativeRequestAnimationFrame: (callback) => clock.requestAnimationFrame(() => callback(now())),
    performance: { now },
    _getAnimationTimestamp: now,
    _maybeFlushUIUpdatesQueue() {},
    _updateProps(operations) {
      for (const { shadowNodeWrapper, updates } of operations) views.animate(shadowNodeWrapper.tag, updates);
    },
  });

  const installing = (globals) => ({ installTurboModule: () => Boolean(Object.assign(app, globals)) });
  return {
    WorkletsModule: installing({ __workletsModuleProxy: proxyFor(app) }),
    ReanimatedModule: installing({ __reanimatedModuleProxy: lenient({ getSettledUpdates: () => [] }) }),
  };
}
