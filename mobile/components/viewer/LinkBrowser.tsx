import { useState } from 'react';
import { Failed, Loading } from '@/components/ui';
import { hostOf, isSecureLink } from '@/lib/links';
import type { LinkBrowserProps } from './types';
import { ViewerFrame } from './ViewerFrame';
import { WebPage } from './WebPage';

/** iOS draws PDFs itself, and saves nothing. */
export function LinkBrowser({ url, onClose }: LinkBrowserProps) {
  const [shownUrl, setShownUrl] = useState(url);
  const [error, setError] = useState<unknown>();
  return (
    <ViewerFrame title={hostOf(shownUrl)} onClose={onClose}>
      {error ? (
        <Failed error={error} onRetry={() => setError(undefined)} />
      ) : (
        <WebPage
          source={{ uri: url }}
          startInLoadingState
          renderLoading={() => <Loading />}
          mayLoad={isSecureLink}
          onNavigationStateChange={(page) => isSecureLink(page.url) && setShownUrl(page.url)}
          onFailure={setError}
        />
      )}
    </ViewerFrame>
  );
}
