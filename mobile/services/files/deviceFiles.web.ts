import type { LocalFile } from '@/lib/files';
import type { DeviceFiles } from './types';

const downloads = new Map<string, LocalFile>();

export const deviceFiles: DeviceFiles = {
  sizeOf: ({ blob }) => blob?.size ?? 0,

  // fetch reports no upload progress.
  upload: (url, { blob, name }, { headers, signal, onProgress }) =>
    new Promise((resolve, reject) => {
      const form = new FormData();
      form.append('name', name);
      if (blob) form.append('file', blob);

      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [header, value] of Object.entries(headers)) request.setRequestHeader(header, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error('The upload got no reply'));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    }),

  find: (name) => downloads.get(name) ?? null,

  store(name, bytes, mimeType) {
    const blob = new Blob([bytes], { type: mimeType });
    const file = { uri: URL.createObjectURL(blob), blob };
    downloads.set(name, file);
    return file;
  },

  async clear() {
    downloads.forEach(({ uri }) => URL.revokeObjectURL(uri));
    downloads.clear();
  },
};
