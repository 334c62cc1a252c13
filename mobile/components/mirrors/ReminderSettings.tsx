import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { SystemSettingsButton } from '@/components/alerts/SystemSettingsButton';
import { Banner, Segmented, Text } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { durationLabel, momentLabel } from '@/lib/format';
import { selectOwnClock } from '@/lib/rosterViews';
import { reminders } from '@/services/mirrors/reminders';
import { useNow } from '@/stores/clock';
import { usePreferences, useZoneMode } from '@/stores/preferences';
import { MirrorCard } from './MirrorCard';

const LEAD_MINUTES = ['30', '60', '120', '180', '240'];

function LeadSelector() {
  const { t } = useTranslation();
  return (
    <>
      <Text kind="smallStrong">{t('reminders.lead')}</Text>
      <Segmented
        label={t('reminders.lead')}
        options={LEAD_MINUTES}
        labelOf={(minutes) => durationLabel(t, Number(minutes))}
        value={usePreferences(({ reminderLeadMin }) => String(reminderLeadMin))}
        onChange={(minutes) => usePreferences.setState({ reminderLeadMin: Number(minutes) })}
      />
    </>
  );
}

function NextReminder({ dueTimes }: { dueTimes: number[] }) {
  const { t } = useTranslation();
  const roster = useRoster();
  const mode = useZoneMode();
  const now = useNow();
  const nextMs = dueTimes.find((dueMs) => dueMs > now);
  const time = nextMs && momentLabel(t, selectOwnClock(roster, nextMs), mode);
  return time ? (
    <Banner tone="accent" icon="alerts" text={t('reminders.next', { time })} hint={t('reminders.followsApp')} />
  ) : (
    <Banner tone="muted" icon="alertsOff" text={t('reminders.none')} hint={t('reminders.followsApp')} />
  );
}

export function ReminderSettings() {
  const { t } = useTranslation();
  const isOn = usePreferences((preferences) => preferences.reminders);
  const status = useStore(reminders.status);
  const mayBeLate = Platform.OS === 'android' && status?.kind === 'set';
  return (
    <MirrorCard name="reminders">
      <Banner tone="info" icon="time" text={t('reminders.notAlarm')} hint={t('reminders.notAlarmHint')} />
      {isOn && (
        <>
          <LeadSelector />
          {status?.kind === 'set' && <NextReminder dueTimes={status.dueTimes} />}
          {status && status.kind !== 'set' && (
            <Banner
              tone="warning"
              icon="warning"
              text={t(`reminders.${status.kind}`)}
              hint={t(`reminders.${status.kind}Hint`)}
            />
          )}
          {mayBeLate && (
            <Text kind="small" tone="muted">
              {t('reminders.exactHint')}
            </Text>
          )}
          {(mayBeLate || status?.kind === 'refused') && <SystemSettingsButton />}
        </>
      )}
    </MirrorCard>
  );
}
