jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's testing library swaps in this mock, under which the bottom sheet hangs.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Views have no native handle under Jest, which the sheet warns of at each opening.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@/lib/storage/memoryStore').createMemoryStore(),
);
jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('./fakes').datePicker);
jest.mock('expo-crypto', () => jest.requireActual('./fakes').crypto);
jest.mock('expo-document-picker', () => jest.requireActual('./fakes').documentPicker);
jest.mock('expo-file-system', () => jest.requireActual('./fakes').fileSystem);
jest.mock('expo-haptics', () => jest.requireActual('./fakes').haptics);
jest.mock('expo-localization', () => jest.requireActual('./fakes').localization);
jest.mock(
  '../../node_modules/expo-navigation-bar/src/ExpoNavigationBar',
  () => jest.requireActual('./fakes').navigationBar,
);
jest.mock('expo-system-ui', () => jest.requireActual('./fakes').systemUi);
jest.mock('react-native-webview', () => jest.requireActual('./fakes').webView);
jest.mock('expo-print', () => jest.requireActual('./fakes').print);
jest.mock('expo-sharing', () => jest.requireActual('./fakes').sharing);
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: jest.requireActual('./fakes').actionSheetManager,
}));
jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  __esModule: true,
  default: jest.requireActual('./fakes').shareModule,
}));
jest.mock('react-native-view-shot', () => jest.requireActual('./fakes').viewShot);

// Seeing Node's Buffer, the decoder would take Expo's UTF-8-only TextDecoder for Node's. A phone has no Buffer.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
