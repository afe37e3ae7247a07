import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

const CACHE = 'file:///cache/';

/** Expo's modules that make, pick and hand over files. A "PDF" holds the HTML that it was printed from. */
export function fileModules(phone, app) {
  const files = new Map();

  class Entry {
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {}
  }

  class FileSystemDirectory extends Entry {
    get exists() {
      return [...files.keys()].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    delete() {
      for (const uri of files.keys()) if (uri.startsWith(this.uri)) files.delete(uri);
    }
  }

  class FileSystemFile extends Entry {
    get exists() {
      return files.has(this.uri);
    }
    get size() {
      return files.get(this.uri).length;
    }
    async bytes() {
      return new app.Uint8Array(files.get(this.uri));
    }
    write(content, options) {
      files.set(this.uri, Buffer.from(content, options?.encoding));
    }
    async move(target) {
      files.set(target.uri, files.get(this.uri));
      this.delete();
      this.uri = target.uri;
    }
    delete() {
      files.delete(this.uri);
    }
  }

  function putIn(folder, content) {
    const uri = `${CACHE}${folder}/${randomUUID()}`;
    files.set(uri, Buffer.from(content));
    return { uri };
  }

  return {
    FileSystem: { cacheDirectory: CACHE, FileSystemDirectory, FileSystemFile },
    ExpoPrint: { printToFileAsync: async ({ html }) => putIn('Print', html) },
    ExpoDocumentPicker: {
      getDocumentAsync: async () => ({
        canceled: false,
        assets: [putIn('DocumentPicker', phone.fileToPick)],
      }),
    },
    ExpoSharing: {
      isAvailableAsync: async () => true,
      async shareAsync(uri) {
        phone.shared.push({
          name: decodeURIComponent(uri.split('/').pop()),
          text: files.get(uri).toString(),
        });
      },
    },
  };
}

/** React Native's modules that share text and capture a view. */
export const sharingModules = (phone) => ({
  ShareModule: { share: async ({ message }) => void phone.shared.push({ text: message }) },
  ActionSheetManager: {
    showShareActionSheetWithOptions({ message }, onFailure, onSuccess) {
      phone.shared.push({ text: message });
      onSuccess(true);
    },
  },
  RNViewShot: { captureRef: async () => btoa('an image') },
});
