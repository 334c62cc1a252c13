import { saysWhenToTurnUp, type Impact, type ScheduleChange } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { useNextCall } from '@/hooks/useOutlook';
import { joinFacts } from '@/lib/format';
import { callsPhrase } from '@/lib/stepText';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';

/** When to turn up once a pending change is approved. Left out if that is before its dates, or the lead says it. */
export function useNextCallText(change: ScheduleChange, lead: Impact | undefined): string | undefined {
  const { t } = useTranslation();
  const mode = useZoneMode();
  const now = useNow();
  const next = useNextCall(change)?.alone;
  if (change.status !== 'PENDING' || !next || next.duty.day.date < change.fromDate) return undefined;
  if (lead && saysWhenToTurnUp(lead) && 'duty' in lead && lead.duty.day === next.duty.day) return undefined;
  const calls = callsPhrase(t, [next.step, ...next.laterCalls], { mode });
  return joinFacts([t('changes.next', { calls }), next.step.epochMs <= now && t('impact.hasPassed')], '');
}
