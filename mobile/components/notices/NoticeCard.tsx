import { jstDate, type Notice } from '@crewsched/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { dateWithYear, joinFacts } from '@/lib/format';
import { corner, size, space, themedStyles } from '@/theme';

const useStyles = themedStyles((palette) => ({
  dot: { width: space.md, height: space.md, borderRadius: corner.pill, backgroundColor: palette.accent.ink },
}));

export function NoticeCard({ item: { id, title, senderName, publishedAt, attachments, read } }: { item: Notice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card testID={`notice-${id}`} onPress={() => router.push(routes.notice(id))} style={layout.tightStack}>
      <View style={layout.row}>
        <Text kind={read ? 'body' : 'subheading'} numberOfLines={3} style={layout.fill}>
          {title}
        </Text>
        {!read && <View accessible role="img" aria-label={t('notices.unread')} style={styles.dot} />}
      </View>
      <View style={layout.row}>
        {/* Always the JST date, which is the one that a search goes by. */}
        <Text kind="small" tone="muted">
          {joinFacts([senderName, dateWithYear(t, jstDate(publishedAt))])}
        </Text>
        {attachments.length > 0 && <Icon name="attach" size={size.iconSmall} label={t('notices.attachments')} />}
      </View>
    </Card>
  );
}
