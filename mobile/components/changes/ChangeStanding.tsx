import { answerDueMs, areDaysOver, isOverdue, toInstant, type ScheduleChange } from '@crewsched/core';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, layout } from '@/components/ui';
import { useIsUnconfirmed } from '@/hooks/useIsUnconfirmed';
import { useRoster } from '@/hooks/useRoster';
import { minutesUntil, waitLabel } from '@/lib/format';
import { selectContext } from '@/lib/rosterViews';
import { useNow } from '@/stores/clock';
import type { ToneName } from '@/theme';
import { standingOf } from './standing';
import { useStampText } from './useStampText';

const TONES = {
  pending: 'warning',
  approved: 'accent',
  recorded: 'info',
  replaced: 'muted',
  withdrawn: 'muted',
} as const;

/** "Pending · answer in 1 h 50 min" */
export function ChangeStanding({ change }: { change: ScheduleChange }) {
  const { t } = useTranslation();
  const now = useNow();
  const stamp = useStampText();
  const context = selectContext(useRoster());
  const standing = standingOf(change);
  const settledAt = change.approvedAt ?? change.recordedAt;
  const name = t(useIsUnconfirmed(change) ? 'approval.unconfirmed' : `changes.${standing}`);

  const facts: [string, ToneName][] = [[name, TONES[standing]]];
  if (settledAt) facts.push([stamp(settledAt), 'muted']);
  if (standing === 'pending') {
    const isLate = isOverdue(change, now, context);
    if (isLate) facts.push([t('changes.overdue'), 'danger']);
    if (areDaysOver(change, now, context)) facts.push([t('changes.daysOver'), 'muted']);
    else if (!isLate) {
      const length = waitLabel(t, minutesUntil(toInstant(answerDueMs(change, context)), now));
      facts.push([t('changes.answerIn', { length }), 'muted']);
    }
  }
  return (
    <View testID="standing" style={[layout.wrap, layout.shrink]}>
      {facts.map(([text, tone], index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text aria-hidden kind="label" tone="muted">
              ·
            </Text>
          )}
          <Text kind="label" tone={tone}>
            {text}
          </Text>
        </Fragment>
      ))}
    </View>
  );
}
