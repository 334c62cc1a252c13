import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, layout } from '@/components/ui';
import { space } from '@/theme';

const styles = StyleSheet.create({ room: { paddingVertical: space.xs } });

export function UnreadBanner({ count, onPress }: { count: number; onPress(): void }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View style={[layout.gutter, styles.room]}>
      <Banner
        pinned
        urgent
        tone="accent"
        icon="chat"
        text={t('chat.unseen')}
        actionLabel={t('chat.showUnseen', { value: count })}
        onPress={onPress}
      />
    </View>
  );
}
