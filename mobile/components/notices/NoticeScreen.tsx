import type { Notice } from '@crewsched/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AskButton } from '@/components/chat/AskButton';
import {
  BackHeader,
  Card,
  Failed,
  Loading,
  Page,
  PageFooter,
  PageScroll,
  SectionTitle,
  Spotlight,
  Text,
} from '@/components/ui';
import { AttachmentButton } from '@/components/viewer/AttachmentButton';
import { routes } from '@/constants/routes';
import { hasStatus } from '@/lib/apiError';
import { stampLabel } from '@/lib/chatText';
import { useZoneMode } from '@/stores/preferences';
import { useNotice } from './useNotice';

function Article({ notice: { id, title, senderName, publishedAt, body, attachments } }: { notice: Notice }) {
  const { t } = useTranslation();
  const mode = useZoneMode();
  return (
    <>
      <PageScroll>
        <Spotlight>
          <Text kind="label" tone="muted">
            {stampLabel(t, publishedAt, mode)}
          </Text>
          <Text kind="heading" tone="accent" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text kind="small">{senderName}</Text>
        </Spotlight>
        {body ? (
          <Card>
            <Text selectable>{body}</Text>
          </Card>
        ) : null}
        {attachments.length > 0 && (
          <Card>
            <SectionTitle>{t('notices.attachments')}</SectionTitle>
            {attachments.map((attachment) => (
              <AttachmentButton key={attachment.id} attachment={attachment} />
            ))}
          </Card>
        )}
      </PageScroll>
      <PageFooter>
        <AskButton kind="primary" label={t('notices.inquire')} desk={senderName} topicRef={id} />
      </PageFooter>
    </>
  );
}

export function NoticeScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { notice, error, retry } = useNotice(id);
  if (hasStatus(error, 404)) return <Redirect href={routes.notices} />;
  return (
    <Page>
      <BackHeader title={t('notices.one')} parent={routes.notices} />
      {notice ? <Article notice={notice} /> : error ? <Failed error={error} onRetry={retry} /> : <Loading />}
    </Page>
  );
}
