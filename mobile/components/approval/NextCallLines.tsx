import { readClock, type ScheduleChange, type Upcoming, type ZoneMode } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Unbroken } from '@/components/changes/Unbroken';
import { Text } from '@/components/ui';
import { useNextCall } from '@/hooks/useOutlook';
import { joinFacts } from '@/lib/format';
import { callsPhrase, timeAndPlace } from '@/lib/stepText';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';

function callText(t: TFunction, upcoming: Upcoming | undefined, mode: ZoneMode, now: number): string {
  if (!upcoming) return t('approval.noNext');
  const { step, laterCalls } = upcoming;
  const first =
    step.kind === 'pickup' || step.kind === 'report'
      ? t(`approval.next.${step.kind}`, { time: timeAndPlace(t, step, { mode }) })
      : t('approval.next.duty', { time: callsPhrase(t, [step], { mode }) });
  const later = callsPhrase(t, laterCalls, { mode, date: readClock(step, mode).date });
  return joinFacts(
    [first, step.epochMs <= now && t('impact.hasPassed'), later && t('approval.then', { calls: later })],
    '',
  );
}

/** When the person must next turn up once the change is approved, whether or not the change is what sets it. */
export function NextCallLines({ change }: { change: ScheduleChange }) {
  const { t } = useTranslation();
  const now = useNow();
  const mode = useZoneMode();
  const next = useNextCall(change);
  if (!next) return null;
  const alone = callText(t, next.alone, mode, now);
  const withOthers = callText(t, next.withOthers, mode, now);
  return (
    <>
      <Text testID="next-call">
        <Unbroken text={alone} />
      </Text>
      {withOthers !== alone && (
        <Text tone="warning">
          <Unbroken text={t('approval.withOthers', { next: withOthers })} />
        </Text>
      )}
    </>
  );
}
