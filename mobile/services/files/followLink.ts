import { MAX_ATTACHMENT_BYTES } from '@crewsched/core';
import type { LocalFile } from '@/lib/files';
import { isSecureLink } from '@/lib/links';
import { createApi } from '../api';
import { deviceFiles } from './deviceFiles';
import { STALL_MS } from './transfers';

/** `other` is what the app cannot show: another kind of file, too large a PDF, or an address that is not secure. */
export type LinkTarget = { kind: 'page'; url: string } | { kind: 'pdf'; file: LocalFile } | { kind: 'other' };

/** What Android's WebView draws. Anything else it would download. */
const PAGE_TYPE =
  /^(text\/(html|plain|xml)|application\/(json|xhtml\+xml|xml)|image\/(avif|bmp|gif|jpeg|png|svg\+xml|webp)|audio\/mpeg|video\/(mp4|webm))\s*(;|$)/i;

/** A PDF's mark may come anywhere in this many bytes. */
const HEAD_BYTES = 1024;

function isPage({ ok, headers }: Response, head: string): boolean {
  // The WebView shows a site's refusal, and never saves one.
  if (!ok) return true;
  if (head.startsWith('%PDF-') || /^\s*attachment/i.test(headers.get('Content-Disposition') ?? '')) return false;
  const type = headers.get('Content-Type');
  return type ? PAGE_TYPE.test(type) : head.trimStart().startsWith('<');
}

async function savePdf(
  firstPart: Uint8Array,
  reader: ReadableStreamDefaultReader<Uint8Array>,
  moved: () => void,
): Promise<LinkTarget> {
  // A site need not say how long the file is.
  const bytes = new Uint8Array(MAX_ATTACHMENT_BYTES);
  let received = 0;
  for (let part: Uint8Array | undefined = firstPart; part; part = (await reader.read()).value) {
    if (received + part.length > bytes.length) return { kind: 'other' };
    bytes.set(part, received);
    received += part.length;
    moved();
  }
  return { kind: 'pdf', file: deviceFiles.store('related link.pdf', bytes.slice(0, received), 'application/pdf') };
}

async function readTarget(url: string, signal: AbortSignal, moved: () => void): Promise<LinkTarget> {
  const response = await fetch(url, { signal, credentials: 'include', headers: { Accept: 'text/html,*/*;q=0.8' } });
  if (!isSecureLink(response.url)) return { kind: 'other' };

  const reader = response.body?.getReader();
  const firstPart = (await reader?.read())?.value ?? new Uint8Array();
  const head = String.fromCharCode(...firstPart.subarray(0, HEAD_BYTES));
  if (isPage(response, head)) {
    // The redirects are not gone through again, since a sign-in's may work only once.
    const end = new URL(response.url);
    end.hash ||= new URL(url).hash;
    return { kind: 'page', url: end.href };
  }
  const isPdf = head.includes('%PDF-') || response.headers.get('Content-Type') === 'application/pdf';
  return reader && isPdf ? savePdf(firstPart, reader, moved) : { kind: 'other' };
}

/**
 * Finds what an address leads to, and keeps a PDF in the app's own cache. The request has no session token. On Android
 * it shares the WebView's cookies, so a site's own sign-in holds.
 */
export function followLink(url: string, cancelled: AbortSignal): Promise<LinkTarget> {
  return createApi().exchange(
    STALL_MS,
    ({ signal, moved }) => {
      const request = new AbortController();
      signal.addEventListener('abort', () => request.abort());
      // What was left unread would otherwise go on downloading.
      return readTarget(url, request.signal, moved).finally(() => request.abort());
    },
    cancelled,
  );
}
