// Stands in for the native modules behind files, written from their types. Uploads reach the real server.

jest.mock('expo-file-system', () => {
  const disk = new Map<string, Buffer>();
  const join = (parts: any[]) => parts.map((part) => part.uri ?? part).join('/');
  class File {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = join(parts);
    }
    get exists() {
      return disk.has(this.uri);
    }
    get size() {
      return disk.get(this.uri)?.length ?? 0;
    }
    create() {
      disk.set(this.uri, Buffer.alloc(0));
    }
    write(content: Uint8Array) {
      disk.set(this.uri, Buffer.from(content));
    }
    open() {
      return {
        readBytes: (length: number) => new Uint8Array(disk.get(this.uri)!.subarray(0, length)),
        close: jest.fn(),
      };
    }
    async base64() {
      return disk.get(this.uri)!.toString('base64');
    }
    /** As the real one, it names the part after the cache file, and resolves whatever the status. */
    async upload(url: string, { fieldName, parameters, headers, signal, onProgress }: any) {
      const part = (disposition: string) => `--x\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
      const fields = Object.entries(parameters).map(([name, value]) => `${part(`name="${name}"`)}${value}\r\n`);
      const head = fields.join('') + part(`name="${fieldName}"; filename="${this.uri.split('/').at(-1)}"`);
      const body = Buffer.concat([Buffer.from(head), disk.get(this.uri)!, Buffer.from('\r\n--x--\r\n')]);
      onProgress({ bytesSent: body.length, totalBytes: body.length });
      const type = { 'Content-Type': 'multipart/form-data; boundary=x' };
      const reply = await fetch(url, { method: 'POST', headers: { ...headers, ...type }, body, signal });
      return { status: reply.status, body: await reply.text() };
    }
  }
  class Directory {
    uri: string;
    inside: string[];
    constructor(...parts: string[]) {
      this.uri = join(parts);
      this.inside = [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.inside.length > 0;
    }
    delete() {
      this.inside.forEach((uri) => disk.delete(uri));
    }
  }
  return {
    disk,
    File,
    Directory,
    Paths: { cache: 'file:///cache' },
    UploadType: { MULTIPART: 1 },
    FileMode: { ReadOnly: 'r' },
  };
});

jest.mock('expo-image', () => ({
  Image: Object.assign((props: object) => require('react').createElement('ExpoImage', props), {
    clearDiskCache: jest.fn(),
    clearMemoryCache: jest.fn(),
  }),
}));

jest.mock('expo-image-manipulator', () => {
  const { disk } = require('expo-file-system');
  const codec = {
    decode: jest.fn(async () => undefined),
    encode: jest.fn(() => Buffer.from('ffd8ffe000104a46494600ffd9', 'hex')),
  };
  const release = jest.fn();
  async function saveAsync({ format }: { format: string }) {
    const uri = `file:///cache/ImageManipulator/${disk.size}.${format}`;
    disk.set(uri, codec.encode());
    return { uri };
  }
  const renderAsync = () => codec.decode().then(() => ({ saveAsync, release }));
  return {
    codec,
    release,
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ renderAsync, release }) },
  };
});

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

// The preset mocks every native module, Expo Go's own among them. These tests are of a real build.
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));
