import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Card, Icon, SectionTitle, Text, layout } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { pushGateway } from '@/services/push/gateway';
import { deviceQuery } from '@/services/queries/device';

const LOOKS = {
  on: { name: 'alerts', tone: 'accent' },
  unconfirmed: { name: 'warning', tone: 'warning' },
  off: { name: 'alertsOff', tone: 'warning' },
  unavailable: { name: 'alertsOff', tone: 'muted' },
} as const;

export function AlertSettings() {
  const { t } = useTranslation();
  const pushStatus = useStore(useSession().alerts, (alerts) => alerts.pushStatus);
  const { data: registered } = useQuery(deviceQuery);
  const status = pushStatus === 'on' && !registered?.token ? 'unconfirmed' : pushStatus;
  if (!status) return null;
  return (
    <Card>
      <SectionTitle>{t('alerts.title')}</SectionTitle>
      <View style={layout.row}>
        <Icon {...LOOKS[status]} />
        <Text kind="strong">{t(`alerts.${status}`)}</Text>
      </View>
      <Text kind="small" tone="muted">
        {t(`alerts.${status}Hint`)}
      </Text>
      {status === 'off' && (
        <Button
          kind="secondary"
          label={t('alerts.openSettings')}
          onPress={() => void pushGateway.openSystemSettings()}
        />
      )}
    </Card>
  );
}
