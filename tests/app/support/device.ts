// The phone, as the app meets it through Expo's modules.

const initial = () => ({
  online: true,
  /** The file system, by URI. */
  files: new Map<string, string | Uint8Array>(),
  /** What reached the share sheet. */
  shared: [] as { name: string; content: string | Uint8Array; mimeType?: string }[],
  /** What the file picker returns next. Empty means that the user cancels. */
  toPick: [] as { name: string; content: string | Uint8Array }[],
  /** Stands in for the bundled data. */
  data: undefined as undefined | ((name: string) => Promise<unknown>),
});

export const device = initial();
export const resetDevice = () => Object.assign(device, initial());

const bytesOf = (content) => (typeof content === 'string' ? Uint8Array.from(Buffer.from(content)) : content);

class File {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get exists() {
    return device.files.has(this.uri);
  }
  get size() {
    return bytesOf(device.files.get(this.uri)).length;
  }
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error('The file already exists');
    device.files.set(this.uri, '');
  }
  write(content) {
    device.files.set(this.uri, content);
  }
  async bytes() {
    return bytesOf(device.files.get(this.uri));
  }
}

export const fileSystem = { File, Paths: { cache: { uri: 'file:///cache' } } };

export const sharing = {
  async shareAsync(uri, options) {
    if (!device.files.has(uri)) throw new Error(`No file at ${uri}`);
    device.shared.push({
      name: uri.split('/').pop(),
      content: device.files.get(uri),
      mimeType: options?.mimeType,
    });
  },
};

export const documentPicker = {
  async getDocumentAsync() {
    const assets = device.toPick.splice(0).map(({ name, content }) => {
      device.files.set(`file:///picked/${name}`, content);
      return { name, uri: `file:///picked/${name}` };
    });
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
};
