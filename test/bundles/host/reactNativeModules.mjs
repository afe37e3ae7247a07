import { INSETS, SCREEN } from './views.mjs';

// Worklets copy only plain objects of the app's own runtime.
const withConstants = (app, constants) => ({ getConstants: () => app.JSON.parse(JSON.stringify(constants)) });
const answersNo = (callback) => callback(false);

const DISPLAY = { width: SCREEN.width, height: SCREEN.height, scale: 3, fontScale: 1 };
const LINKING = { getInitialURL: async () => null };

const OF_PLATFORM = {
  android: {
    IntentAndroid: LINKING,
    AccessibilityInfo: { isReduceMotionEnabled: answersNo, isTouchExplorationEnabled: answersNo },
    NativeAnimatedModule: {},
    DeviceEventManager: {},
    SoundManager: {},
  },
  ios: {
    LinkingManager: LINKING,
    AccessibilityManager: { getCurrentReduceMotionState: answersNo, getCurrentVoiceOverState: answersNo },
    NativeAnimatedTurboModule: {},
    KeyboardObserver: {},
  },
};

/** The native modules of React Native and its community, as far as the app reaches them. */
export const reactNativeModules = ({ app, platform, clock, report }) => ({
  ...OF_PLATFORM[platform],
  NativeMicrotasksCxx: { queueMicrotask: (task) => void Promise.resolve().then(task).catch(report) },
  NativeIdleCallbacksCxx: { requestIdleCallback: clock.requestIdleCallback },
  NativeReactNativeFeatureFlagsCxx: {},
  NativeDOMCxx: { linkRootNode: () => ({}), getBoundingClientRect: () => Object.values(SCREEN) },
  ExceptionsManager: { reportException: ({ message }) => report(message) },
  PlatformConstants: withConstants(app, {
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    ...(platform === 'android' ? { Version: 35 } : { osVersion: '18.0', interfaceIdiom: 'phone' }),
  }),
  DeviceInfo: withConstants(app, { Dimensions: { window: DISPLAY, screen: DISPLAY } }),
  SourceCode: withConstants(app, { scriptURL: 'file:///app/main.jsbundle' }),
  AppState: withConstants(app, { initialAppState: 'active' }),
  Appearance: { getColorScheme: () => 'light' },
  StatusBarManager: withConstants(app, { HEIGHT: INSETS.top, DEFAULT_BACKGROUND_COLOR: 0 }),
  ImageLoader: {},
  RNCSafeAreaContext: withConstants(app, { initialWindowMetrics: { insets: INSETS, frame: SCREEN } }),
  RNCWebViewModule: {},
  RNSModule: {},
});
