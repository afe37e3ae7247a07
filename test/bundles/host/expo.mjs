import { randomUUID } from 'node:crypto';

import { fileModules } from './files.mjs';
import { allLenient } from './lenient.mjs';

const addListener = () => ({ remove() {} });
const succeed = async () => {};

class EventEmitter {
  addListener = addListener;
}

/** The global `expo`: the base classes of Expo's modules, and the modules that the app imports. */
export const expoGlobal = (phone, app) => ({
  EventEmitter,
  NativeModule: EventEmitter,
  SharedObject: EventEmitter,
  SharedRef: EventEmitter,
  uuidv4: randomUUID,
  getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  modules: allLenient({
    ...fileModules(phone, app),
    ExponentConstants: { manifest: { scheme: 'site-rotation' }, executionEnvironment: 'bare' },
    ExpoAsset: { downloadAsync: async (uri) => uri },
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: succeed },
    ExpoGlassEffect: { isLiquidGlassAvailable: false },
    ExpoHaptics: { impactAsync: succeed, performHapticsAsync: succeed },
    ExpoLinking: { getLinkingURL: () => null, addListener },
    ExpoLocalization: {
      getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: false }],
      getLocales: () => [{ regionCode: 'US', decimalSeparator: '.' }],
    },
    ExpoNavigationBar: { setStyle: succeed, setHidden: succeed },
    ExpoSplashScreen: { preventAutoHideAsync: succeed, internalPreventAutoHideAsync: succeed },
    ExpoSystemUI: { setBackgroundColorAsync: succeed },
  }),
});
