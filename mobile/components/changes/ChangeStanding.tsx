import { isOverdue, type ScheduleChange } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, Text, layout } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { joinFacts, officeTimeLabel } from '@/lib/format';
import { selectContext } from '@/lib/rosterViews';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';

const TONES = { pending: 'warning', approved: 'accent', replaced: 'muted', withdrawn: 'muted' } as const;

function standingOf({ status, supersededBy }: ScheduleChange): keyof typeof TONES {
  if (status === 'SUPERSEDED') return supersededBy ? 'replaced' : 'withdrawn';
  return status === 'PENDING' ? 'pending' : 'approved';
}

/** A change's status, with the time that goes with it and who issued it. */
export function ChangeStanding({ change }: { change: ScheduleChange }) {
  const { t } = useTranslation();
  const now = useNow();
  const mode = useZoneMode();
  const context = selectContext(useRoster());
  const standing = standingOf(change);
  const when = change.approvedAt
    ? officeTimeLabel(t, change.approvedAt, mode)
    : standing === 'pending' &&
      change.respondBy &&
      t('changes.answerBy', { time: officeTimeLabel(t, change.respondBy, mode) });
  return (
    <View style={layout.tightStack}>
      <View style={layout.wrap}>
        <Tag
          label={t(`changes.${standing}`)}
          tone={TONES[standing]}
          icon={standing === 'approved' ? 'done' : undefined}
        />
        {isOverdue(change, now, context) && <Tag label={t('changes.overdue')} tone="danger" icon="warning" />}
        {when ? <Text kind="small">{when}</Text> : null}
      </View>
      <View style={layout.wrap}>
        <Text kind="small" tone="muted">
          {joinFacts([change.issuedBy, change.desk !== change.issuedBy && change.desk])}
        </Text>
        <Text kind="small" tone="muted">
          {t('changes.issued', { time: officeTimeLabel(t, change.issuedAt, mode) })}
        </Text>
      </View>
    </View>
  );
}
