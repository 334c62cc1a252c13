import { lockScreenText, type Alert } from '@crewsched/core';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '@/components/icons/meanings';
import { Icon, IconButton, Text, Touchable, layout } from '@/components/ui';
import { useMessaging } from '@/hooks/useMessaging';
import { useLanguage, useText } from '@/hooks/useText';
import { openAlert } from '@/services/alerts';
import { dismissBanner, useAlerts } from '@/stores/alerts';
import { corner, depth, size, space, themedSheet } from '@/theme';

const VISIBLE_MS = 6000;

const ICONS: Record<Alert['type'], IconName> = {
  schedule_change: 'change',
  flight_memo: 'memo',
  chat: 'chat',
  notice: 'notices',
};

const useSheet = themedSheet((palette) => ({
  anchor: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  banner: {
    paddingRight: space.xs,
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
    backgroundColor: palette.accent.tint,
    boxShadow: depth.floating,
  },
  opener: { padding: space.lg, gap: space.md },
}));

function AlertBanner({ alert }: { alert: Alert }) {
  const t = useText();
  const sheet = useSheet();
  const { top } = useSafeAreaInsets();
  const { title, body } = lockScreenText(alert, useLanguage());
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const timer = setTimeout(dismissBanner, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [alert, title]);
  return (
    <View testID="alert-banner" style={[layout.column, layout.row, sheet.banner, { paddingTop: top }]}>
      <Touchable onPress={() => openAlert(alert)} style={[layout.fill, layout.row, sheet.opener]}>
        <Icon name={ICONS[alert.type]} tone="accent" size={size.iconLarge} />
        <View style={layout.fill}>
          <Text kind="strong">{title}</Text>
          <Text kind="small" tone="muted">
            {body}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" label={t('alerts.dismiss')} onPress={dismissBanner} />
    </View>
  );
}

/** Runs messaging, and shows a banner over any screen when an alert comes. */
export function AlertHost() {
  useMessaging();
  const alert = useAlerts(({ banner }) => banner);
  return (
    <View role="log" style={useSheet().anchor}>
      {alert && <AlertBanner alert={alert} />}
    </View>
  );
}
