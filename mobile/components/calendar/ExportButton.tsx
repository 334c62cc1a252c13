import { useState } from 'react';
import { Banner, Button } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { exportMonth } from '@/services/calendarExport';

export function ExportButton({ month }: { month: string }) {
  const t = useText();
  const [failed, setFailed] = useState(false);
  function share() {
    setFailed(false);
    exportMonth(month).catch(() => setFailed(true));
  }
  return (
    <>
      <Button kind="quiet" icon="share" label={t('export.button')} onPress={share} />
      {failed && <Banner urgent tone="danger" icon="warning" text={t('export.failed')} />}
    </>
  );
}
