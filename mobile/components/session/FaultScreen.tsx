import { router, type ErrorBoundaryProps } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import { routes } from '@/constants/routes';
import { failureText } from '@/lib/apiError';
import { VaultError } from '@/lib/vaultError';
import { syncFromScratch } from '@/services/queries/sync';
import { useAccount } from '@/services/session/account';
import type { Session } from '@/services/session/session';
import { FaultPage } from './FaultPage';
import { VaultFault } from './VaultFault';

function DrawingFault({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const session = useAccount((account) => account.session);
  const [download, setDownload] = useState<{ isBusy?: boolean; failure?: unknown }>({});

  function goBack() {
    if (session) router[router.canDismiss() ? 'dismissTo' : 'navigate'](routes.schedule);
    void retry();
  }

  function downloadAgain(signedIn: Session) {
    setDownload({ isBusy: true });
    syncFromScratch(signedIn).then(retry, (failure: unknown) => setDownload({ failure }));
  }

  return (
    <FaultPage title={t('fault.title')} hint={t('fault.hint')} error={error}>
      <Button label={t(session ? 'fault.back' : 'common.retry')} onPress={goBack} />
      {session && (
        <Button
          kind="secondary"
          label={t('fault.download')}
          busy={download.isBusy}
          onPress={() => downloadAgain(session)}
        />
      )}
      {download.failure ? <Banner tone="danger" icon="offline" text={failureText(t, download.failure)} /> : null}
    </FaultPage>
  );
}

/** Stands in for a screen that could not be drawn, or a launch that failed. React has logged the cause. */
export const FaultScreen = (fault: ErrorBoundaryProps) =>
  fault.error instanceof VaultError ? <VaultFault {...fault} /> : <DrawingFault {...fault} />;
