import { nameForType, type Attachment, type AttachmentType } from '@crewsched/core';
import { ApiError } from '@/lib/apiError';
import { apiUrl } from '@/lib/apiUrl';
import type { LocalFile, PickedFile } from '@/lib/files';
import { currentSession } from '@/stores/session';
import { refusal } from '../api';
import { deviceFiles } from './deviceFiles';

/** 20 MB can take minutes on a hotel's line, so a transfer fails only once nothing has moved for this long. */
const STALL_MS = 30_000;

interface Line {
  headers: Record<string, string>;
  signal: AbortSignal;
  moved(): void;
  refused(status: number, body: string): ApiError;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function transfer<Result>(run: (line: Line) => Promise<Result>): Promise<Result> {
  const session = currentSession();
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function moved() {
    clearTimeout(timer);
    if (currentSession() !== session) controller.abort();
    else timer = setTimeout(() => controller.abort(), STALL_MS);
  }

  moved();
  try {
    const result = await run({
      headers: { Authorization: `Bearer ${session?.token}` },
      signal: controller.signal,
      moved,
      refused: (status, body) => refusal(status, parseJson(body), session?.token),
    });
    // What arrives after sign-out must not be kept.
    if (currentSession() !== session) throw new ApiError('unreachable');
    return result;
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}

export const uploadAttachment = (file: PickedFile, onProgress: (fraction: number) => void) =>
  transfer(async ({ headers, signal, moved, refused }) => {
    const { status, body } = await deviceFiles.upload(apiUrl('/attachments'), file, {
      headers,
      signal,
      onProgress(fraction) {
        moved();
        onProgress(fraction);
      },
    });
    if (status >= 400) throw refused(status, body);
    return JSON.parse(body) as Attachment;
  });

const download = ({ id, mimeType, sizeBytes }: Attachment) =>
  transfer(async ({ headers, signal, moved, refused }) => {
    const response = await fetch(apiUrl(`/attachments/${encodeURIComponent(id)}`), {
      headers,
      signal,
      redirect: 'error',
    });
    if (!response.ok) throw refused(response.status, await response.text());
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
export async function localCopyOf(attachment: Attachment): Promise<LocalFile> {
  // iOS tells a PDF by its extension.
  const name = nameForType(encodeURIComponent(attachment.id), attachment.mimeType as AttachmentType);
  return (
    deviceFiles.find(name, attachment.sizeBytes) ??
    deviceFiles.store(name, await download(attachment), attachment.mimeType)
  );
}
