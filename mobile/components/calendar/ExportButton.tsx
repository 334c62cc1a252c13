import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useRoster } from '@/hooks/useRoster';
import { useSession } from '@/hooks/useSession';
import { usePreferences } from '@/stores/preferences';
import { exportMonth } from './exportMonth';
import { ShareButton } from './ShareButton';

export function ExportButton({ month }: { month: string }) {
  const { t } = useTranslation();
  const roster = useRoster();
  const { userId } = useSession();
  // A phone's share sheet may not offer its calendar app.
  const offersCalendar = usePreferences(({ phoneCalendar }) => Platform.OS !== 'web' && !phoneCalendar);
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
      <ShareButton label={t('export.button')} share={() => exportMonth(t, roster, userId, month)} />
    </>
  );
}
