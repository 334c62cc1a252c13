import type { Lodging } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Facts, Icon, Text, Touchable, layout } from '@/components/ui';
import { logError } from '@/lib/logError';
import { dialLink } from '@/lib/phoneNumber';
import { showToast } from '@/stores/toast';

export function Hotel({ lodging: { hotel, phone, address } }: { lodging: Lodging }) {
  const { t } = useTranslation();
  const link = phone && dialLink(phone);
  const call = (url: string) =>
    Linking.openURL(url).catch((error: unknown) => {
      logError(error);
      showToast(t('stay.cannotCall'));
    });
  return (
    <View style={layout.row}>
      <Icon name="rest" tone="plain" />
      <View style={layout.fill}>
        <Text selectable>{hotel}</Text>
        <Facts selectable facts={[phone, address]} kind="small" tone="muted" />
      </View>
      {link ? (
        <Touchable aria-label={t('stay.callHotel', { hotel })} onPress={() => void call(link)} style={layout.target}>
          <Icon name="call" tone="accent" />
          <Text kind="tag" tone="accent">
            {t('stay.call')}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}
