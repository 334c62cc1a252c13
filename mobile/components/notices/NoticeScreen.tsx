import type { Notice } from '@crewsched/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AskButton } from '@/components/chat/AskButton';
import {
  BackHeader,
  Banner,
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
import { LinkedText } from '@/components/viewer/LinkedText';
import { routes } from '@/constants/routes';
import { stampLabel } from '@/lib/chatText';
import { useZoneMode } from '@/stores/preferences';
import { useNotice } from './useNotice';

function Article({ notice }: { notice: Notice }) {
  const { id, title, senderName, publishedAt, editedAt, body, attachments } = notice;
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
        {editedAt && (
          <Banner tone="warning" icon="info" text={t('notices.editedAt', { when: stampLabel(t, editedAt, mode) })} />
        )}
        {body ? (
          <Card>
            <LinkedText>{body}</LinkedText>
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
  const { notice, isGone, error, retry } = useNotice(id);
  if (isGone) return <Redirect href={routes.notices} />;
  return (
    <Page>
      <BackHeader title={t('notices.one')} parent={routes.notices} />
      {notice ? (
        <Article key={notice.revision} notice={notice} />
      ) : error ? (
        <Failed error={error} onRetry={retry} />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
