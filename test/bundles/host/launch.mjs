import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Script } from 'node:vm';
import { createClock } from '@sinonjs/fake-timers';

import { expoGlobal } from './expo.mjs';
import { sharingModules } from './files.mjs';
import { createGestures } from './gestures.mjs';
import { allLenient } from './lenient.mjs';
import { reactNativeModules } from './reactNativeModules.mjs';
import { createRuntime, schedulerOn, timersOn } from './runtime.mjs';
import { storageModule } from './storage.mjs';
import { createViews } from './views.mjs';
import { workletModules } from './worklets.mjs';

const WARNING = 2;

/** What outlives a launch. `folder` holds what `npm run build:phones` exports. */
export function createPhone({ folder, platform, now, fileToPick, stored = new Map() }) {
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  const filename = join(folder, fileMetadata[platform].bundle);
  return {
    bundle: new Script(readFileSync(filename, 'utf8'), { filename }),
    platform,
    stored,
    clock: createClock(now),
    fileToPick,
    /** What the share sheet was given. */
    shared: [],
  };
}

/** Readies fresh runtimes for the app. The timers of an earlier launch never run again. */
export function prepareLaunch(phone) {
  const { platform, stored } = phone;
  const clock = (phone.clock = createClock(phone.clock.now));
  const [app, ui] = [createRuntime(clock), createRuntime(clock)];
  const emit = (name, event) => app.__rctDeviceEventEmitter.emit(name, event);
  const [views, gestures] = [createViews(app), createGestures(emit)];
  const problems = [];
  const report = (problem) => problems.push(problem?.stack ?? problem);

  Object.assign(app, timersOn(clock), {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    // React Native would otherwise put in a Promise of its own, whose unhandled rejections vanish.
    HermesInternal: { hasPromise: () => true },
    nativeLoggingHook: (message, level) => level >= WARNING && report(message),
    nativeRuntimeScheduler: schedulerOn(clock),
    nativeFabricUIManager: views.uiManager,
    nativeModuleProxy: allLenient({
      ...reactNativeModules({ app, platform, clock, report }),
      ...workletModules({ app, ui, clock, views }),
      ...sharingModules(phone),
      RNCAsyncStorage: storageModule(stored, clock),
      RNGestureHandlerModule: gestures.module,
    }),
    expo: expoGlobal(phone, app),
  });

  function start() {
    phone.bundle.runInContext(app);
    app.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  }

  return { start, emit, clock, views, gestures, problems };
}
