import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { pushGateway } from '@/services/push/gateway';

export function SystemSettingsButton() {
  const { t } = useTranslation();
  return (
    <Button
      compact
      kind="secondary"
      label={t('alerts.openSettings')}
      onPress={() => void pushGateway.openSystemSettings()}
    />
  );
}
