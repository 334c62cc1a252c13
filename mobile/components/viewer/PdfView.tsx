import { WebView } from 'react-native-webview';
import type { PdfViewProps } from './types';

/** iOS draws PDFs itself. The view may read this one file, run no script and follow no link. */
export function PdfView({ file, label, onFailure }: PdfViewProps) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri: file.uri }}
      allowingReadAccessToURL={file.uri}
      // A URL outside this list would be handed to the system, so all are let through to the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === file.uri}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      incognito
      onError={onFailure}
      onContentProcessDidTerminate={onFailure}
    />
  );
}
