import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Empty, Failed, Loading, PageScroll, layout } from '@/components/ui';
import { hostOf } from '@/lib/links';
import { logError } from '@/lib/logError';
import { themedStyles } from '@/theme';
import { FileContent } from './FileContent';
import type { LinkBrowserProps } from './types';
import { useVettedBrowsing, type Visit } from './useVettedBrowsing';
import { ViewerFrame } from './ViewerFrame';
import { WebPage } from './WebPage';

const useStyles = themedStyles((palette) => ({ cover: { backgroundColor: palette.page } }));

function NotForTheApp({ url }: { url: string }) {
  const { t } = useTranslation();
  const [hasBrowser, setHasBrowser] = useState(true);
  function openOutside() {
    openURL(url).catch((error: unknown) => {
      logError(error);
      setHasBrowser(false);
    });
  }
  if (!hasBrowser) return <Empty urgent icon="warning" title={t('link.noBrowser')} hint={t('link.askStaff')} />;
  const action = { label: t('link.openOutside'), onPress: openOutside };
  return (
    <PageScroll>
      <Empty urgent icon="warning" title={t('link.cannotShow')} hint={t('link.cannotShowHint')} action={action} />
    </PageScroll>
  );
}

function Outcome({ visit: { url, outcome }, onRetry }: { visit: Visit; onRetry(): void }) {
  switch (outcome?.kind) {
    case 'pdf':
      return <FileContent file={outcome.file} name={hostOf(url)} mimeType="application/pdf" />;
    case 'other':
      return <NotForTheApp url={url} />;
    case 'failed':
      return <Failed error={outcome.error} onRetry={onRetry} />;
    default:
      return <Loading />;
  }
}

/** What the WebView cannot show covers it, so that Back finds the page as it was left. */
export function LinkBrowser({ url: firstUrl, onClose }: LinkBrowserProps) {
  const styles = useStyles();
  const { url, visit, webPage, retry, backToPage } = useVettedBrowsing(firstUrl);
  return (
    <ViewerFrame title={hostOf(url)} onBack={backToPage} onClose={onClose}>
      <View collapsable={false} aria-hidden={Boolean(visit)} style={layout.fill}>
        {webPage && <WebPage {...webPage} />}
      </View>
      {visit && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Outcome visit={visit} onRetry={retry} />
        </View>
      )}
    </ViewerFrame>
  );
}
