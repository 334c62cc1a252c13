import { nameForType, type Attachment, type AttachmentType } from '@crewsched/core';
import { ApiError } from '@/lib/apiError';
import { apiUrl } from '@/lib/apiUrl';
import type { LocalFile, PickedFile } from '@/lib/files';
import { jsonOf, type Api } from '../api';
import { deviceFiles } from './deviceFiles';

/** 20 MB can take minutes on a hotel's line, so a transfer fails only once nothing has moved for this long. */
export const STALL_MS = 30_000;

export const uploadAttachment = (
  api: Api,
  file: PickedFile,
  onProgress: (fraction: number) => void,
  cancelled?: AbortSignal,
) =>
  api.exchange(
    STALL_MS,
    async ({ headers, signal, moved, refusal }) => {
      const { status, body } = await deviceFiles.upload(apiUrl('/attachments'), file, {
        headers,
        signal,
        onProgress(fraction) {
          moved();
          onProgress(fraction);
        },
      });
      if (status >= 400) throw refusal(status, body.startsWith('{') && JSON.parse(body));
      return JSON.parse(body) as Attachment;
    },
    cancelled,
  );

const download = (api: Api, { id, mimeType, sizeBytes }: Attachment) =>
  api.exchange(STALL_MS, async ({ headers, signal, moved, refusal }) => {
    const response = await fetch(apiUrl(`/attachments/${encodeURIComponent(id)}`), {
      headers,
      signal,
      redirect: 'error',
    });
    if (!response.ok) throw refusal(response.status, await jsonOf(response));
    if (!response.body || response.headers.get('Content-Type') !== mimeType) throw new ApiError('unreachable');

    const bytes = new Uint8Array(sizeBytes);
    const reader = response.body.getReader();
    let received = 0;
    for (let part = await reader.read(); !part.done; part = await reader.read()) {
      bytes.set(part.value, received);
      received += part.value.length;
      moved();
    }
    if (received !== sizeBytes) throw new ApiError('unreachable');
    return bytes;
  });

/** Viewers get a local copy, so the token never enters a WebView or an image cache. */
export async function localCopyOf(api: Api, attachment: Attachment): Promise<LocalFile> {
  // iOS tells a PDF by its extension.
  const name = nameForType(encodeURIComponent(attachment.id), attachment.mimeType as AttachmentType);
  return (
    deviceFiles.find(name, attachment.sizeBytes) ??
    deviceFiles.store(name, await download(api, attachment), attachment.mimeType)
  );
}
