import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { EXPORTS, type DeviceFiles } from './types';

const DOWNLOADS = 'attachments';
/** Where the two pickers and the HEIC converter leave their copies, and iOS the bodies of uploads. */
const COPIES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'uploads'];

export const deviceFiles: DeviceFiles = {
  sizeOf: ({ uri }) => new File(uri).size,

  upload: (url, { uri, name, mimeType }, { headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType,
      // The part itself is named after the cache file.
      parameters: { name },
      // A background session waits for a connection without end, where the person should see a failure.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  find(name, sizeBytes) {
    const file = new File(Paths.cache, DOWNLOADS, name);
    return file.exists && file.size === sizeBytes ? { uri: file.uri } : null;
  },

  store(name, bytes) {
    const file = new File(Paths.cache, DOWNLOADS, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return { uri: file.uri };
  },

  async clear() {
    for (const name of [DOWNLOADS, EXPORTS, ...COPIES]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
