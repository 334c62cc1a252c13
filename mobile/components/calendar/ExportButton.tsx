import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner, Button } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useRoster } from '@/hooks/useRoster';
import { useSession } from '@/hooks/useSession';
import { logError } from '@/lib/logError';
import { vibrateFor } from '@/services/haptics';
import { usePreferences } from '@/stores/preferences';
import { showToast } from '@/stores/toast';
import { exportMonth } from './exportMonth';

export function ExportButton({ month }: { month: string }) {
  const { t } = useTranslation();
  const roster = useRoster();
  const { userId } = useSession();
  const [failed, setFailed] = useState(false);
  // A phone's share sheet may not offer its calendar app.
  const offersCalendar = usePreferences(({ phoneCalendar }) => Platform.OS !== 'web' && !phoneCalendar);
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
      {offersCalendar && (
        <Button
          kind="quiet"
          icon="schedule"
          label={t('phoneCalendar.switch')}
          onPress={() => router.push(routes.settings)}
        />
      )}
      <Button kind="quiet" icon="share" label={t('export.button')} onPress={share} />
      {failed && <Banner urgent tone="danger" icon="warning" text={t('export.failed')} />}
    </>
  );
}
