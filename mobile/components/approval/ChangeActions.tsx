import type { ScheduleChange } from '@crewsched/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AskButton } from '@/components/chat/AskButton';
import { Button, PageFooter, layout } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { dismissOutcome } from '@/services/approval';
import { isDoubt, isEnding, wasCancelledTooLate } from '@/stores/attempts';
import { ApprovalSheet } from './ApprovalSheet';
import { OnwardButton } from './OnwardButton';
import { useApproveButton } from './useApproveButton';
import { useVerdict } from './useVerdict';
import { VerdictCard } from './VerdictCard';
import { offlineVerdict } from './verdicts';

export function ChangeActions({ change }: { change: ScheduleChange }) {
  const { t } = useTranslation();
  const session = useSession();
  const { state, verdict } = useVerdict(change);
  const [wantsSheet, setWantsSheet] = useState(false);
  const approve = useApproveButton(() => setWantsSheet(true));
  const isPending = change.status === 'PENDING';
  // A change that was settled before it was opened says so at the top, where the screen begins.
  const [isEndingNews, setEndingNews] = useState(isPending);

  function dismiss() {
    dismissOutcome(session, change.id);
    setEndingNews(isPending);
  }

  function beginApproval() {
    if (state) dismiss();
    void approve.press();
  }

  const showsSheet = wantsSheet && state?.kind !== 'approved';
  // Without these, the screen would read as if the change simply waited.
  const mustStay = isDoubt(state) || (isPending && isEnding(state));

  function news() {
    if (showsSheet) return null;
    if (approve.needsConnection && isPending && !mustStay) {
      return <VerdictCard verdict={offlineVerdict(t)} />;
    }
    if (!verdict || !(isEndingNews || wasCancelledTooLate(state))) return null;
    return <VerdictCard verdict={verdict} onDismiss={mustStay ? undefined : dismiss} />;
  }

  return (
    <PageFooter>
      {news()}
      <View style={[layout.wrap, layout.stack]}>
        <AskButton label={t('chat.askStaff')} desk={change.desk ?? change.issuedBy} topicRef={change.id} />
        {isEnding(state) ? (
          !showsSheet && <OnwardButton change={change} ending={state} />
        ) : (
          <Button label={t('approval.approve')} busy={approve.isTrying} onPress={beginApproval} style={layout.grow} />
        )}
      </View>
      {showsSheet && <ApprovalSheet change={change} onClose={() => setWantsSheet(false)} />}
    </PageFooter>
  );
}
