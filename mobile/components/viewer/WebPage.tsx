import type { Ref } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';
import { ApiError } from '@/lib/apiError';

interface Props extends WebViewProps {
  ref?: Ref<WebView>;
  mayLoad(url: string): boolean;
  onFailure(error: ApiError): void;
}

/** Somebody else's site. It starts with no cookies, and is never given the session's token. */
export function WebPage({ mayLoad, onFailure, ...view }: Props) {
  const fail = () => onFailure(new ApiError('unreachable'));
  return (
    <WebView
      incognito
      // What the whitelist refuses is handed to other apps, so it lets all through to our own check.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => mayLoad(url)}
      setSupportMultipleWindows={false}
      mediaCapturePermissionGrantType="deny"
      onError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
      {...view}
    />
  );
}
