import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card, IconTile, SectionTitle, Text, layout } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { deviceQuery } from '@/services/queries/device';
import { SystemSettingsButton } from './SystemSettingsButton';

const LOOKS = {
  on: { icon: 'alerts', tone: 'accent' },
  unconfirmed: { icon: 'warning', tone: 'warning' },
  off: { icon: 'alertsOff', tone: 'warning' },
  unavailable: { icon: 'alertsOff', tone: 'muted' },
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
      <View style={[layout.row, layout.stack]}>
        <IconTile {...LOOKS[status]} />
        <View style={layout.fill}>
          <Text kind="strong">{t(`alerts.${status}`)}</Text>
          <Text kind="small" tone="muted">
            {t(`alerts.${status}Hint`)}
          </Text>
        </View>
      </View>
      {status === 'off' && <SystemSettingsButton />}
    </Card>
  );
}
