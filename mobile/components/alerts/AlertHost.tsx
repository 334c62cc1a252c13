import { lockScreenText, type Alert } from '@crewsched/core';
import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { IconName } from '@/components/icons/meanings';
import { Card, IconButton, IconTile, Text, Touchable, layout } from '@/components/ui';
import { routeOfAlert } from '@/constants/routes';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useChangeCount } from '@/hooks/useChangeCount';
import { useSession } from '@/hooks/useSession';
import { languageOf } from '@/lib/i18n';
import { PINNED_TEXT_SCALE, depth, space, useTints } from '@/theme';

const VISIBLE_MS = 6000;

const ICONS: Record<Alert['type'], IconName> = {
  schedule_change: 'change',
  flight_memo: 'memo',
  flight_status: 'warning',
  chat: 'chat',
  notice: 'notices',
};

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm, pointerEvents: 'box-none' },
  banner: { paddingVertical: 0, paddingLeft: 0, paddingRight: space.xs, boxShadow: depth.floating },
  opener: { paddingVertical: space.md, paddingLeft: space.md, gap: space.md },
});

function AlertBanner({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const tints = useTints();
  const { top } = useSafeAreaInsets();
  const { alerts } = useSession();
  const dismissBanner = useCallback(() => alerts.setState({ banner: null }), [alerts]);
  const { title, body } = lockScreenText(alert, languageOf(t));
  useAnnouncement(title, { detail: body });
  useEffect(() => {
    const timer = setTimeout(dismissBanner, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [dismissBanner]);

  function open() {
    dismissBanner();
    router.navigate(routeOfAlert(alert));
  }

  return (
    <Card testID="alert-banner" style={[layout.column, layout.row, styles.banner, tints.fill, { marginTop: top }]}>
      <Touchable onPress={open} style={[layout.fill, layout.row, styles.opener]}>
        <IconTile icon={ICONS[alert.type]} tone="plain" />
        <View style={layout.fill}>
          <Text kind="subheading" tone="fill" maxScale={PINNED_TEXT_SCALE}>
            {title}
          </Text>
          <Text kind="small" tone="fill" maxScale={PINNED_TEXT_SCALE}>
            {body}
          </Text>
        </View>
      </Touchable>
      <IconButton bare icon="close" tone="fill" label={t('alerts.dismiss')} onPress={dismissBanner} />
    </Card>
  );
}

/** Shows a banner over any screen when an alert comes. */
export function AlertHost() {
  const alert = useStore(useSession().alerts, ({ banner }) => banner);
  const count = useChangeCount(alert);
  return (
    <View role="log" style={styles.anchor}>
      {alert && <AlertBanner key={count} alert={alert} />}
    </View>
  );
}
