// The Swift and Kotlin halves of Expo's modules, as their source behaves. `tsc` holds this file to their types.
import { Buffer } from 'node:buffer';
import type * as Clipboard from 'expo-clipboard';
import type * as Picker from 'expo-document-picker';
import type { File } from 'expo-file-system';
import type * as Print from 'expo-print';
import type * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { device, type Content } from './device';

const CACHE = 'file:///cache/project/';
/** In Expo Go on Android, the picker and the printer write outside the folder that a project may read. */
const modulesCache = () => (Platform.OS === 'android' ? 'file:///cache/' : CACHE);

const nativeError = (code: string) =>
  Object.assign(new Error('Call to function has been rejected.'), { code });

function mayRefuse(name: string) {
  const code = device.refusals[name];
  if (code) throw nativeError(code);
}

function contentAt(uri: string) {
  const content = device.files.get(uri);
  if (content === undefined) throw nativeError('ERR_FILE_NOT_FOUND');
  return content;
}

function permitted(uri: string) {
  if (!uri.startsWith(CACHE) && !uri.startsWith('content://')) throw nativeError('ERR_INVALID_PERMISSION');
  return uri;
}

class FileSystemPath {
  uri: string;
  constructor(uri: string) {
    this.uri = uri;
  }
  validatePath() {}
}

class FileSystemFile extends FileSystemPath implements Pick<File, 'size' | 'create' | 'write' | 'bytes'> {
  get size() {
    return Buffer.byteLength(contentAt(this.uri));
  }
  create({ overwrite = false } = {}) {
    if (device.files.has(this.uri) && !overwrite) throw nativeError('ERR_UNABLE_TO_CREATE');
    device.files.set(permitted(this.uri), '');
  }
  write(content: Content) {
    mayRefuse('write');
    device.files.set(permitted(this.uri), content);
  }
  async bytes() {
    return Uint8Array.from(Buffer.from(contentAt(permitted(this.uri))));
  }
}

/** Both phones resolve with nothing, whether the user sent the file or closed the sheet. */
const ExpoSharing: Pick<typeof Sharing, 'shareAsync'> = {
  async shareAsync(uri, options) {
    mayRefuse('shareAsync');
    const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    device.shared.push({ name, content: contentAt(permitted(uri)), mimeType: options?.mimeType });
  },
};

const ExpoDocumentPicker: Pick<typeof Picker, 'getDocumentAsync'> = {
  async getDocumentAsync({ multiple, copyToCacheDirectory } = {}) {
    mayRefuse('getDocumentAsync');
    const original =
      Platform.OS === 'android' ? 'content://documents/document/primary%3ADownload%2F' : 'file:///tmp/Inbox/';
    const folder = copyToCacheDirectory ? `${modulesCache()}DocumentPicker/` : original;
    const picked = device.toPick.splice(0).slice(0, multiple ? undefined : 1);
    const assets = picked.map(({ name, content, lastModified = Date.now() }) => {
      const uri = folder + encodeURIComponent(name);
      device.files.set(uri, content);
      return { name, uri, size: Buffer.byteLength(content), lastModified };
    });
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
};

const ExpoPrint: Pick<typeof Print, 'printToFileAsync'> & { print: typeof Print.printAsync } = {
  async printToFileAsync(options = {}) {
    mayRefuse('printToFileAsync');
    const { html = '', base64 } = options;
    const uri = `${modulesCache()}Print/${device.rendered.push(options)}.pdf`;
    device.files.set(uri, html);
    const numberOfPages = html.split('<svg ').length - 1;
    return { uri, numberOfPages, base64: base64 ? Buffer.from(html).toString('base64') : undefined };
  },
  async print({ uri = '' }) {
    mayRefuse('print');
    device.printed.push(contentAt(uri));
  },
};

const ExpoClipboard: Pick<typeof Clipboard, 'getStringAsync' | 'setStringAsync'> = {
  async getStringAsync() {
    mayRefuse('getStringAsync');
    return device.clipboard;
  },
  async setStringAsync(text) {
    mayRefuse('setStringAsync');
    device.clipboard = text;
    return true;
  },
};

export const NATIVE_MODULES: Record<string, object> = {
  FileSystem: { FileSystemFile, FileSystemDirectory: FileSystemPath, cacheDirectory: CACHE },
  ExpoClipboard,
  ExpoDocumentPicker,
  ExpoPrint,
  ExpoSharing,
};
