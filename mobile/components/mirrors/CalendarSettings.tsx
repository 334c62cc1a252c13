import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { SystemSettingsButton } from '@/components/alerts/SystemSettingsButton';
import { Banner, Button } from '@/components/ui';
import { forgetCalendar, phoneCalendar } from '@/services/mirrors/phoneCalendar';
import { usePreferences } from '@/stores/preferences';
import { usePalette } from '@/theme';
import { MirrorCard } from './MirrorCard';

function Trouble({ kind, title }: { kind: 'refused' | 'failed' | 'hidden' | 'leftBehind'; title?: string }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="warning"
        icon="warning"
        text={t(`phoneCalendar.${kind}`)}
        hint={t(`phoneCalendar.${kind}Hint`, { title })}
      />
      {(kind === 'refused' || kind === 'leftBehind') && <SystemSettingsButton />}
      {kind === 'leftBehind' && (
        <Button kind="quiet" label={t('phoneCalendar.deletedByHand')} onPress={forgetCalendar} />
      )}
    </>
  );
}

function AccountQuestion({ id = null, name: account }: { id?: string | null; name: string }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        urgent
        tone="warning"
        icon="info"
        text={t('phoneCalendar.needsAccount', { account })}
        hint={t('phoneCalendar.needsAccountHint')}
      />
      <Button
        compact
        label={t('phoneCalendar.useAccount', { account })}
        onPress={() => usePreferences.setState({ calendarAccountId: id })}
      />
    </>
  );
}

function CalendarStanding() {
  const { t } = useTranslation();
  const palette = usePalette();
  const isOn = usePreferences((preferences) => preferences.phoneCalendar);
  const ownTitle = usePreferences(({ ownCalendar }) => ownCalendar?.title);
  const status = useStore(phoneCalendar.status);
  if (!isOn) return status?.kind === 'failed' && <Trouble kind="leftBehind" title={ownTitle} />;
  if (!status) return <ActivityIndicator aria-label={t('common.loading')} color={palette.muted.ink} />;
  if (status.kind === 'needsAccount') return <AccountQuestion {...status.account} />;
  if (status.kind !== 'stored') return <Trouble {...status} />;
  const { title, account } = status;
  const where =
    account === undefined ? t('phoneCalendar.onPhone', { title }) : t('phoneCalendar.inAccount', { title, account });
  return <Banner tone="accent" icon="done" text={where} hint={t('phoneCalendar.readers')} />;
}

export const CalendarSettings = () => (
  <MirrorCard name="phoneCalendar">
    <CalendarStanding />
  </MirrorCard>
);
