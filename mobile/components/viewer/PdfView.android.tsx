import { useEffect, useRef, useState } from 'react';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import type { PdfPageStatus } from '@/pdf-viewer/protocol';
import { pdfPageUri, postDocument } from '@/services/files/pdfPage';
import type { PdfViewProps } from './types';

/** Android's WebView cannot draw a PDF, and would save it to the public Downloads folder. It runs pdf.js instead. */
export function PdfView({ file, label, password, onLocked, onFailure }: PdfViewProps) {
  const view = useRef<WebView>(null);
  const [pageUri, setPageUri] = useState<string>();

  useEffect(() => void pdfPageUri().then(setPageUri, onFailure), [onFailure]);

  function onMessage({ nativeEvent }: WebViewMessageEvent) {
    const status = nativeEvent.data as PdfPageStatus;
    if (status === 'failed') onFailure();
    if (status === 'locked') onLocked();
    if (status === 'ready') {
      postDocument(file, password, (command) => view.current?.postMessage(JSON.stringify(command))).catch(onFailure);
    }
  }

  if (!pageUri) return null;
  return (
    <WebView
      ref={view}
      accessibilityLabel={label}
      source={{ uri: pageUri }}
      allowFileAccess
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === pageUri}
      onMessage={onMessage}
      onError={onFailure}
      onRenderProcessGone={onFailure}
    />
  );
}
