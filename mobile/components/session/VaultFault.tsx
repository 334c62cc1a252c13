import type { ErrorBoundaryProps } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '@/components/ui';
import { logError } from '@/lib/logError';
import { abandonVault } from '@/services/vault';
import { FaultPage } from './FaultPage';

/** Signing in again costs the roster and a new code, so only the person may choose it. */
export function VaultFault({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const [isConfirming, setConfirming] = useState(false);
  const cancel = () => setConfirming(false);
  return (
    <FaultPage title={t('vault.title')} hint={t('vault.hint')} error={error}>
      <Button label={t('common.retry')} onPress={() => void retry()} />
      <Button kind="secondary" label={t('vault.startAgain')} onPress={() => setConfirming(true)} />
      {isConfirming && (
        <Sheet title={t('vault.startAgain')} onClose={cancel}>
          <Text>{t('vault.warning')}</Text>
          <Button label={t('vault.confirm')} onPress={() => void abandonVault().catch(logError).then(retry)} />
          <Button kind="secondary" label={t('common.cancel')} onPress={cancel} />
        </Sheet>
      )}
    </FaultPage>
  );
}
