import { useEffect, useRef, useState, type ComponentProps } from 'react';
import type { WebView } from 'react-native-webview';
import { isSecureLink } from '@/lib/links';
import { logError } from '@/lib/logError';
import { followLink, type LinkTarget } from '@/services/files/followLink';
import type { WebPage } from './WebPage';

/** An address that the WebView is not showing. It has no outcome while the app is still asking what is there. */
export interface Visit {
  url: string;
  outcome?: LinkTarget | { kind: 'failed'; error: unknown };
}

const BLANK = { uri: 'about:blank' };

/**
 * Android's WebView saves what it cannot draw to the public Downloads folder, and the app can neither stop that nor hear
 * of it. So the WebView is sent only to addresses that the app has found to be pages.
 */
export function useVettedBrowsing(firstUrl: string) {
  const view = useRef<WebView>(null);
  // A new WebView clears the cookies of the last, and the app must not ask for anything before it has.
  const [viewState, setViewState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [pageUrl, setPageUrl] = useState<string>();
  const [visit, setVisit] = useState<Visit | undefined>({ url: firstUrl });
  // The WebView waits only 250 ms for an answer, so this cannot wait for a render.
  const isLoadingPage = useRef(false);

  useEffect(() => {
    if (viewState !== 'ready' || !visit || visit.outcome) return;
    const left = new AbortController();
    function settle(outcome: Required<Visit>['outcome']) {
      if (left.signal.aborted) return;
      setVisit((asked) => (asked === visit ? asked && { ...asked, outcome } : asked));
      if (outcome.kind === 'failed') logError(outcome.error);
      if (outcome.kind !== 'page') return;
      isLoadingPage.current = true;
      // A new `source` would be ignored if it were the last one again.
      view.current?.injectJavaScript(`location.assign(${JSON.stringify(outcome.url)})`);
    }
    followLink(visit.url, left.signal).then(settle, (error: unknown) => settle({ kind: 'failed', error }));
    return () => left.abort();
  }, [viewState, visit]);

  const url = visit?.url ?? pageUrl ?? firstUrl;

  const webPage: ComponentProps<typeof WebPage> = {
    ref: view,
    source: BLANK,
    onLoad: () => setViewState((state) => (state === 'starting' ? 'ready' : state)),
    mayLoad(wanted) {
      if (!isSecureLink(wanted)) return false;
      if (isLoadingPage.current) return true;
      // A page that refreshes itself must not close the PDF that covers it.
      setVisit((shown) => (shown?.outcome?.kind === 'pdf' ? shown : { url: wanted }));
      return false;
    },
    // On Android this comes once the redirects are over and the page has begun to arrive.
    onLoadStart({ nativeEvent: page }) {
      if (!isSecureLink(page.url)) return;
      if (isLoadingPage.current) setVisit(undefined);
      isLoadingPage.current = false;
      setPageUrl(page.url);
    },
    onFailure(error) {
      isLoadingPage.current = false;
      setViewState('failed');
      setPageUrl(undefined);
      setVisit({ url, outcome: { kind: 'failed', error } });
    },
  };

  function retry() {
    if (viewState === 'failed') setViewState('starting');
    setVisit({ url });
  }

  function backToPage() {
    if (isLoadingPage.current) view.current?.stopLoading();
    isLoadingPage.current = false;
    setVisit(undefined);
  }

  return {
    url,
    visit,
    webPage: viewState === 'failed' ? undefined : webPage,
    retry,
    backToPage: visit && pageUrl ? backToPage : undefined,
  };
}
