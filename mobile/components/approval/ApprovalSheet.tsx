import type { ScheduleChange } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { Unbroken } from '@/components/changes/Unbroken';
import { useReview } from '@/components/changes/useChange';
import { Sheet, Spotlight, Text } from '@/components/ui';
import { rangeLabel } from '@/lib/format';
import { plainSentence } from '@/lib/impactText';
import { isEnding } from '@/stores/attempts';
import { useToday } from '@/stores/clock';
import { NextCallLines } from './NextCallLines';
import { OnwardButton } from './OnwardButton';
import { PasswordForm } from './PasswordForm';
import { useVerdict } from './useVerdict';
import { VerdictCard } from './VerdictCard';

function WhatIsApproved({ change }: { change: ScheduleChange }) {
  const { t } = useTranslation();
  const { summary, reader } = useReview(change);
  return (
    <Spotlight>
      <Text kind="subheading" tone="accent">
        <Unbroken text={plainSentence(t, summary.lead, reader)} />
      </Text>
      <NextCallLines change={change} />
    </Spotlight>
  );
}

/** If staff end the change first, the sheet stays and says so, since one that closes looks like success. */
export function ApprovalSheet({ change, onClose }: { change: ScheduleChange; onClose(): void }) {
  const { t } = useTranslation();
  const { state, verdict } = useVerdict(change);
  const range = rangeLabel(t, change.fromDate, change.toDate, useToday());
  return isEnding(state) ? (
    <Sheet title={t('approval.notApproved')} onClose={onClose}>
      {verdict && <VerdictCard verdict={verdict} />}
      <OnwardButton change={change} ending={state} />
    </Sheet>
  ) : (
    <Sheet title={t('approval.title', { range })} onClose={onClose}>
      <PasswordForm change={change} summary={<WhatIsApproved change={change} />} onClose={onClose} />
    </Sheet>
  );
}
