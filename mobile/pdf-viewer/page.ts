// The script of the PDF page, which Android shows in a WebView and the web app in a frame. It reaches no network:
// the host posts the document to it, and the character maps and decoders are built in.
import { PasswordException, getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import type { PdfPageCommand, PdfPageStatus } from './protocol';

/** Base64 by file name, filled in by build.js. */
declare const RESOURCES: Record<string, string>;
declare const ReactNativeWebView: { postMessage(message: string): void } | undefined;

/** Sharp enough to pinch into, and small enough for a phone's memory. */
const MAX_CANVAS_PIXELS = 5_000_000;
const ZOOM_RESERVE = 2;

const fromBase64 = (text: string) => Uint8Array.from(atob(text), (char) => char.charCodeAt(0));

class BuiltInResources {
  async fetch({ filename }: { filename: string }) {
    const resource = RESOURCES[filename];
    if (!resource) throw new Error(`${filename} is not built in`);
    return fromBase64(resource);
  }
}

function report(status: PdfPageStatus) {
  if (typeof ReactNativeWebView === 'undefined') parent.postMessage(status, location.origin);
  else ReactNativeWebView.postMessage(status);
}

async function paint(page: PDFPageProxy, frame: HTMLElement, canvas: HTMLCanvasElement) {
  const { width, height } = page.getViewport({ scale: 1 });
  const wanted = (frame.clientWidth * devicePixelRatio * ZOOM_RESERVE) / width;
  const viewport = page.getViewport({ scale: Math.min(wanted, Math.sqrt(MAX_CANVAS_PIXELS / (width * height))) });
  frame.style.aspectRatio = `${width} / ${height}`;
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;

  // What a canvas holds is its text for screen readers.
  const { items } = await page.getTextContent();
  canvas.textContent = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
  page.cleanup();
}

async function show(data: ArrayBuffer, password?: string) {
  const pdf = await getDocument({ data, password, BinaryDataFactory: BuiltInResources, useWorkerFetch: false }).promise;
  const firstPage = (await pdf.getPage(1)).getViewport({ scale: 1 });

  // Only pages near the screen hold a canvas, so a long manual costs no more memory than a short one.
  const observer = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        const frame = target as HTMLElement;
        if (!isIntersecting) {
          frame.replaceChildren();
          continue;
        }
        const canvas = document.createElement('canvas');
        frame.replaceChildren(canvas);
        pdf
          .getPage(Number(frame.dataset.page))
          .then((page) => paint(page, frame, canvas))
          .catch(reportFailure);
      }
    },
    { root: document, rootMargin: '100% 0px' },
  );
  for (let number = 1; number <= pdf.numPages; number++) {
    const frame = document.body.appendChild(document.createElement('div'));
    frame.dataset.page = String(number);
    frame.style.aspectRatio = `${firstPage.width} / ${firstPage.height}`;
    observer.observe(frame);
  }
}

function reportFailure(error: unknown) {
  if (error instanceof PasswordException) return report('locked');
  console.error(error);
  report('failed');
}

const parts: BlobPart[] = [];

function runCommand(command: PdfPageCommand) {
  if (command.type === 'part') parts.push(typeof command.data === 'string' ? fromBase64(command.data) : command.data);
  else
    new Blob(parts.splice(0))
      .arrayBuffer()
      .then((data) => show(data, command.password))
      .catch(reportFailure);
}

// Android's WebView delivers the app's messages to the document, and as text.
document.addEventListener('message', (event) => runCommand(JSON.parse((event as MessageEvent<string>).data)));
addEventListener('message', (event) => event.origin === location.origin && runCommand(event.data));
report('ready');
