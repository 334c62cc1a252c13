import { router, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Empty, Page, PageScroll, Text } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useScheme } from '@/hooks/useScheme';
import { failureText } from '@/lib/apiError';
import { syncFromScratch } from '@/services/queries/sync';
import { useAccount } from '@/services/session/account';
import type { Session } from '@/services/session/session';
import { PaletteProvider } from '@/theme';

/** Stands in for a screen that could not be drawn. React has logged the cause. */
export function FaultScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const session = useAccount((account) => account.session);
  const [download, setDownload] = useState<{ isBusy?: boolean; failure?: unknown }>({});
  useEffect(() => SplashScreen.hide(), []);

  function goBack() {
    if (session) router[router.canDismiss() ? 'dismissTo' : 'navigate'](routes.schedule);
    void retry();
  }

  function downloadAgain(signedIn: Session) {
    setDownload({ isBusy: true });
    syncFromScratch(signedIn).then(retry, (failure: unknown) => setDownload({ failure }));
  }

  return (
    <PaletteProvider scheme={useScheme()}>
      <Page>
        <PageScroll>
          <Empty icon="warning" title={t('fault.title')} hint={t('fault.hint')} />
          <Button label={t(session ? 'fault.back' : 'common.retry')} onPress={goBack} />
          {session && (
            <Button
              kind="secondary"
              label={t('fault.download')}
              busy={download.isBusy}
              onPress={() => downloadAgain(session)}
            />
          )}
          {download.failure ? (
            <Banner urgent tone="danger" icon="offline" text={failureText(t, download.failure)} />
          ) : null}
          <Text selectable kind="small" tone="muted">
            {t('fault.cause', { cause: error.message })}
          </Text>
        </PageScroll>
      </Page>
    </PaletteProvider>
  );
}
