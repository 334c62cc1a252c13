import { View } from 'react-native';
import { Button, Card, Icon, SectionTitle, Text, layout } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { pushGateway } from '@/services/push/gateway';
import { useAlerts } from '@/stores/alerts';

const LOOKS = {
  on: { name: 'alerts', tone: 'good' },
  unconfirmed: { name: 'warning', tone: 'warning' },
  off: { name: 'alertsOff', tone: 'warning' },
  unavailable: { name: 'alertsOff', tone: 'muted' },
} as const;

export function AlertSettings() {
  const t = useText();
  const status = useAlerts(({ pushStatus, isRegistered }) =>
    pushStatus === 'on' && !isRegistered ? 'unconfirmed' : pushStatus,
  );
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
