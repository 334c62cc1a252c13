import { useEffect, useRef } from 'react';
import type { PdfPageCommand, PdfPageStatus } from '@/pdf-viewer/protocol';
import type { PdfViewProps } from './types';

/** Phone browsers have no viewer to embed, so the web app shows the page that Android does. */
export function PdfView({ file: { blob }, label, password, onLocked, onFailure }: PdfViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function onMessage({ source, data }: MessageEvent<PdfPageStatus>) {
      const page = frame.current?.contentWindow;
      if (!page || source !== page) return;
      if (data === 'failed') onFailure();
      if (data === 'locked') onLocked();
      if (data === 'ready' && blob) {
        const commands: PdfPageCommand[] = [
          { type: 'part', data: blob },
          { type: 'show', password },
        ];
        commands.forEach((command) => page.postMessage(command, location.origin));
      }
    }
    addEventListener('message', onMessage);
    return () => removeEventListener('message', onMessage);
  }, [blob, password, onLocked, onFailure]);

  return <iframe ref={frame} title={label} src="/pdf-viewer/index.html" style={{ flex: 1, border: 'none' }} />;
}
