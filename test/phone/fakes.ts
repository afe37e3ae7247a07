import { createElement } from 'react';
import { Platform } from 'react-native';

/** Stand-ins for the native modules, with the quirks listed in docs/platforms.md. */

export const CACHE = 'file:///cache';

export const phone = {
  files: new Map(),
  folders: new Set(),
  shared: [],
  timeZone: 'America/New_York',
  uses24hourClock: false,
  regionCode: 'US',
  decimalSeparator: null,
  picked: null,
  /** While true, the system's share sheet or print dialog has not been closed. */
  keepsOpen: false,
  pending: new Map(),
};

const coded = (code, message) => Object.assign(new Error(message), { code });

/** Resolves when the system's sheet closes, with whether the user went through with it. */
const present = async (name) => !phone.keepsOpen || new Promise((close) => phone.pending.set(name, close));

function endSystemSheets(completed) {
  phone.keepsOpen = false;
  phone.pending.forEach((close) => close(completed));
  phone.pending.clear();
}

export const closeSystemSheets = () => endSystemSheets(true);
export const cancelSystemSheets = () => endSystemSheets(false);

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const folderOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

export function putFile(uri, content) {
  phone.folders.add(folderOf(uri));
  phone.files.set(uri, Buffer.from(content));
}

class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return phone.folders.has(this.uri);
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder exists');
    phone.folders.add(this.uri);
  }
  delete() {
    if (!phone.folders.delete(this.uri)) throw new Error('No such folder');
    for (const uri of phone.files.keys()) if (uri.startsWith(`${this.uri}/`)) phone.files.delete(uri);
  }
}

class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return Platform.OS === 'ios' ? null : phone.files.get(this.uri).length;
  }
  async bytes() {
    return new Uint8Array(phone.files.get(this.uri));
  }
  write(content, { encoding = 'utf8' } = {}) {
    if (!phone.folders.has(folderOf(this.uri))) throw new Error('No such folder');
    phone.files.set(this.uri, Buffer.from(content, encoding));
  }
  async move(target, { overwrite } = {}) {
    await new Promise((resolve) => setTimeout(resolve, 20));
    if (target.exists && !overwrite) throw new Error('The target exists');
    target.write(phone.files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
  delete() {
    if (!phone.files.delete(this.uri)) throw new Error('No such file');
  }
}

export const fileSystem = { File, Directory, Paths: { cache: new Directory(CACHE) } };

let serial = 0;

export const crypto = {
  randomUUID: () => `00000000-0000-4000-9000-${String((serial += 1)).padStart(12, '0')}`,
};

export const print = {
  printAsync: jest.fn(async () => {
    // Android answers as soon as its dialog opens, and never says what came of it.
    if (Platform.OS === 'android') return;
    if (phone.pending.has('print')) throw new Error('Another print request is already in progress');
    if (!(await present('print'))) throw coded('ERR_PRINT_INCOMPLETE', 'Printing did not complete');
  }),
  printToFileAsync: jest.fn(async ({ html }) => {
    const uri = `${CACHE}/Print/${crypto.randomUUID()}.pdf`;
    putFile(uri, `%PDF ${html}`);
    return { uri };
  }),
};

export const sharing = {
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async (uri, { mimeType }) => {
    if (!uri.startsWith(`${CACHE}/`)) throw new Error('Not allowed to read the file');
    if (Platform.OS === 'android' && phone.pending.has('share'))
      throw coded('ERR_SHARING_IN_PROGRESS', 'Another request is being processed');
    // The receiver reads the file once it has been chosen.
    await present('share');
    phone.shared.push({ name: uri.split('/').pop(), mimeType, content: phone.files.get(uri) });
  }),
};

/** React Native's own sharing of text. iOS answers when its sheet closes, and Android as soon as its chooser opens. */
export const sendText = jest.fn(async (message) => void phone.shared.push({ message }));

export const actionSheetManager = {
  showShareActionSheetWithOptions: ({ message }, failed, closed) =>
    void sendText(message)
      .then(() => present('text'))
      .then(closed, failed),
};

export const shareModule = {
  share: ({ message }) => sendText(message).then(() => ({ action: 'sharedAction' })),
};

export const PNG = Buffer.from([0x89, 0x50, 0x4e, 0x47]);

export const viewShot = {
  captureRef: jest.fn((view, { result }) => {
    if (!view) throw new Error('No view');
    return Promise.resolve(result === 'base64' ? PNG.toString('base64') : '/tmp/bare-path.png');
  }),
};

export const documentPicker = {
  async getDocumentAsync({ type }) {
    // Providers mislabel JSON, so a narrower filter greys out good files.
    if (phone.picked === null || type !== '*/*') return { canceled: true, assets: null };
    const uri = `${CACHE}/DocumentPicker/backup.json.txt`;
    putFile(uri, phone.picked);
    return { canceled: false, assets: [{ uri }] };
  },
};

export const localization = {
  getCalendars: () => [{ timeZone: phone.timeZone, uses24hourClock: phone.uses24hourClock }],
  getLocales: () => [{ regionCode: phone.regionCode, decimalSeparator: phone.decimalSeparator }],
};

export const haptics = {
  AndroidHaptics: { Virtual_Key: 'virtual-key' },
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => {
    if (Platform.OS === 'android') throw new Error('Needs the VIBRATE permission');
  }),
  performAndroidHapticsAsync: jest.fn(async () => {}),
};

export const navigationBar = {
  __esModule: true,
  default: { setStyle: jest.fn(async () => {}), setHidden: jest.fn(async () => {}) },
};

export const systemUi = { setBackgroundColorAsync: jest.fn(async () => {}) };

export const webView = { WebView: (props) => createElement('WebView', props) };

/** Whether a web view opens an address. One that is off its list goes to the system's browser instead. */
export function followLink({ props }, url) {
  if (!props.originWhitelist.includes('*')) return 'browser';
  return props.onShouldStartLoadWithRequest({ url }) ? 'here' : 'nowhere';
}

export const datePicker = {
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
};
