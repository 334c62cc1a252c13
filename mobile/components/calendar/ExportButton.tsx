import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { useSession } from '@/hooks/useSession';
import { logError } from '@/lib/logError';
import { vibrateFor } from '@/services/haptics';
import { showToast } from '@/stores/toast';
import { exportMonth } from './exportMonth';

export function ExportButton({ month }: { month: string }) {
  const { t } = useTranslation();
  const roster = useRoster();
  const { userId } = useSession();
  const [failed, setFailed] = useState(false);
  function share() {
    setFailed(false);
    exportMonth(t, roster, userId, month).then(
      (outcome) => (outcome === 'shared' ? vibrateFor('success') : showToast(t('export.empty'))),
      (error: unknown) => {
        logError(error);
        vibrateFor('failure');
        setFailed(true);
      },
    );
  }
  return (
    <>
      <Button kind="quiet" icon="share" label={t('export.button')} onPress={share} />
      {failed && <Banner urgent tone="danger" icon="warning" text={t('export.failed')} />}
    </>
  );
}
