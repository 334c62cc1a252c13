import type { ScheduleChange } from '@crewsched/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AskButton } from '@/components/chat/AskButton';
import { Banner, Button, PageFooter, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useSession } from '@/hooks/useSession';
import { useSyncFailure } from '@/hooks/useSync';
import { syncNow } from '@/services/queries/sync';
import { ApprovalSheet } from './ApprovalSheet';

export function ChangeActions({ change }: { change: ScheduleChange }) {
  const { t } = useTranslation();
  const session = useSession();
  const offline = useSyncFailure() === 'unreachable';
  const [pressed, setPressed] = useState<'online' | 'offline'>();
  const { status, supersededBy } = change;

  function beginApproval() {
    setPressed(offline ? 'offline' : 'online');
    if (offline) void syncNow(session);
  }

  return (
    <PageFooter>
      {pressed === 'offline' && offline && (
        <Banner urgent tone="danger" icon="offline" text={t('failure.unreachable')} />
      )}
      <View style={[layout.wrap, layout.stack]}>
        <AskButton label={t('chat.askStaff')} desk={change.desk ?? change.issuedBy} topicRef={change.id} />
        {status === 'PENDING' && <Button label={t('approval.approve')} onPress={beginApproval} style={layout.grow} />}
        {status === 'APPROVED' && (
          <Button
            label={t('changes.viewSchedule')}
            onPress={() => router.dismissTo(routes.scheduleAt(change.fromDate))}
            style={layout.grow}
          />
        )}
        {supersededBy ? (
          <Button
            label={t('changes.viewNewer')}
            onPress={() => router.replace(routes.change(supersededBy))}
            style={layout.grow}
          />
        ) : null}
      </View>
      {/* The sheet goes the moment that the change is no longer pending, whoever settled it. */}
      {pressed === 'online' && status === 'PENDING' && (
        <ApprovalSheet change={change} onClose={() => setPressed(undefined)} />
      )}
    </PageFooter>
  );
}
