import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { logError } from '@/lib/logError';
import { exportMonth } from './exportMonth';

export function ExportButton({ month }: { month: string }) {
  const { t } = useTranslation();
  const roster = useRoster();
  const [failed, setFailed] = useState(false);
  function share() {
    setFailed(false);
    exportMonth(t, roster, month).catch((error: unknown) => {
      logError(error);
      setFailed(true);
    });
  }
  return (
    <>
      <Button kind="quiet" icon="share" label={t('export.button')} onPress={share} />
      {failed && <Banner urgent tone="danger" icon="warning" text={t('export.failed')} />}
    </>
  );
}
