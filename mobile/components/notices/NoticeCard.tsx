import { jstDate, type Notice } from '@crewsched/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, CardFooter, Icon, Tag, Text, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useReceipts } from '@/hooks/useUnread';
import { dateWithYear } from '@/lib/format';
import { hasReceipt } from '@/lib/receipts';
import { PINNED_TEXT_SCALE, corner, size, space, themedStyles } from '@/theme';

const useStyles = themedStyles((palette) => ({
  unread: {
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    gap: space.xs,
    borderRadius: corner.pill,
    backgroundColor: palette.fill.tint,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: corner.pill, backgroundColor: palette.fill.ink },
}));

export function NoticeCard({ item: notice }: { item: Notice }) {
  const { id, title, senderName, publishedAt, editedAt, attachments } = notice;
  const read = hasReceipt(useReceipts(), notice) || notice.read;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card testID={`notice-${id}`} onPress={() => router.push(routes.notice(id))}>
      <Text kind={read ? 'strong' : 'subheading'} numberOfLines={3}>
        {title}
      </Text>
      <CardFooter>
        {!read && (
          <View accessible role="img" aria-label={t('notices.unread')} style={[layout.row, styles.unread]}>
            <View style={styles.dot} />
            <Text kind="tag" tone="fill" maxScale={PINNED_TEXT_SCALE}>
              {t('notices.unread')}
            </Text>
          </View>
        )}
        {editedAt && <Tag tone="warning" label={t('notices.edited')} maxScale={PINNED_TEXT_SCALE} />}
        <Text kind="small" tone="muted" numberOfLines={2} style={layout.grow}>
          {senderName}
        </Text>
        <View style={layout.row}>
          {attachments.length > 0 && <Icon name="attach" size={size.iconSmall} label={t('notices.attachments')} />}
          {/* Always the JST date, which is the one that a search goes by. */}
          <Text kind="code" tone="muted">
            {dateWithYear(t, jstDate(publishedAt))}
          </Text>
        </View>
      </CardFooter>
    </Card>
  );
}
