import { router, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, Card, IconTile, Page, PageScroll, Text } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useScheme } from '@/hooks/useScheme';
import { failureText } from '@/lib/apiError';
import { syncFromScratch } from '@/services/queries/sync';
import { useAccount } from '@/services/session/account';
import type { Session } from '@/services/session/session';
import { PaletteProvider, size, space } from '@/theme';

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: space.lg },
  card: { alignItems: 'flex-start' },
  // It may stand in for a tab, under the floating bar.
  cause: { marginBottom: size.tabBar },
});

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
        <PageScroll contentContainerStyle={styles.content}>
          <Card style={styles.card}>
            <IconTile icon="warning" tone="warning" />
            <Text kind="heading" role="heading">
              {t('fault.title')}
            </Text>
            <Text tone="muted">{t('fault.hint')}</Text>
          </Card>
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
          <Text selectable style={styles.cause} kind="small" tone="muted">
            {t('fault.cause', { cause: error.message })}
          </Text>
        </PageScroll>
      </Page>
    </PaletteProvider>
  );
}
