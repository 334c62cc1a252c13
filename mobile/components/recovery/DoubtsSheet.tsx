import { asDuty, callsOf, type DutyDay } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, SectionTitle, Sheet, Text } from '@/components/ui';
import { useUncheckedDoubts } from '@/hooks/useRecovery';
import { useRoster } from '@/hooks/useRoster';
import { useSession } from '@/hooks/useSession';
import { fullDate, joinFacts, routeLabel } from '@/lib/format';
import { selectContext } from '@/lib/rosterViews';
import { callsPhrase, jobName, timePhrase } from '@/lib/stepText';
import { alterRecovery } from '@/services/queries/recovery';
import { useZoneMode } from '@/stores/preferences';

function Version({ label, days }: { label: string; days: DutyDay[] | null }) {
  const { t } = useTranslation();
  const mode = useZoneMode();
  const context = selectContext(useRoster());
  return (
    <View>
      <Text kind="label" tone="muted">
        {label}
      </Text>
      {!days?.length && <Text kind="smallStrong">{t(days ? 'blank.ready' : 'blank.unpublished')}</Text>}
      {days?.map((day) => {
        const duty = asDuty(day, context);
        const style = { mode, date: day.date };
        return (
          <View key={day.id}>
            <Text kind="smallStrong">{joinFacts([day.dutyCode, duty && callsPhrase(t, callsOf(duty), style)])}</Text>
            {duty?.steps.map(
              ({ job, ...step }) =>
                job &&
                step.kind === 'jobStart' && (
                  <Text key={job.id} kind="small">
                    {joinFacts([`${jobName(job)} ${routeLabel(job)}`, timePhrase(t, step, style)])}
                  </Text>
                ),
            )}
          </View>
        );
      })}
    </View>
  );
}

/** The one place left where the person can read what the phone had before a restore. */
export function DoubtsSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const doubts = useUncheckedDoubts();
  function markChecked() {
    alterRecovery(session, { areDoubtsChecked: true });
    onClose();
  }
  return (
    <Sheet title={t('restored.doubtsTitle')} onClose={onClose}>
      <Text>{t('restored.doubtsIntro')}</Text>
      {doubts.map(({ date, asked, restored }) => (
        <Card key={date} testID={`doubt-${date}`}>
          <SectionTitle>{fullDate(t, date)}</SectionTitle>
          <Version label={t('restored.had')} days={asked} />
          <Version label={t('restored.has')} days={restored} />
        </Card>
      ))}
      <Button kind="secondary" label={t('restored.checked')} onPress={markChecked} />
    </Sheet>
  );
}
