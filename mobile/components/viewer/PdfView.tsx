import { WebView } from 'react-native-webview';
import type { PdfViewProps } from './types';

/** iOS draws PDFs itself. The view may read this one file, run no script and follow no link. */
export function PdfView({ file, label, onFailure }: PdfViewProps) {
  // iOS may report the folder by another of its paths.
  const fileName = file.uri.slice(file.uri.lastIndexOf('/'));
  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri: file.uri }}
      allowingReadAccessToURL={file.uri}
      // A URL outside this list would be handed to the system, so all are let through to the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:///') && url.endsWith(fileName)}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      incognito
      onError={onFailure}
      onContentProcessDidTerminate={onFailure}
    />
  );
}
