import { lockScreenText, type Alert } from '@crewsched/core';
import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { IconName } from '@/components/icons/meanings';
import { Icon, IconButton, Text, Touchable, layout } from '@/components/ui';
import { routeOfAlert } from '@/constants/routes';
import { useSession } from '@/hooks/useSession';
import { languageOf } from '@/lib/i18n';
import { corner, depth, size, space, themedStyles } from '@/theme';

const VISIBLE_MS = 6000;

const ICONS: Record<Alert['type'], IconName> = {
  schedule_change: 'change',
  flight_memo: 'memo',
  flight_status: 'warning',
  chat: 'chat',
  notice: 'notices',
};

const useStyles = themedStyles((palette) => ({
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
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { alerts } = useSession();
  const dismissBanner = useCallback(() => alerts.setState({ banner: null }), [alerts]);
  const { title, body } = lockScreenText(alert, languageOf(t));
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const timer = setTimeout(dismissBanner, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [alert, title, dismissBanner]);

  function open() {
    dismissBanner();
    router.navigate(routeOfAlert(alert));
  }

  return (
    <View testID="alert-banner" style={[layout.column, layout.row, styles.banner, { paddingTop: top }]}>
      <Touchable onPress={open} style={[layout.fill, layout.row, styles.opener]}>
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

/** Shows a banner over any screen when an alert comes. */
export function AlertHost() {
  const alert = useStore(useSession().alerts, ({ banner }) => banner);
  return (
    <View role="log" style={useStyles().anchor}>
      {alert && <AlertBanner alert={alert} />}
    </View>
  );
}
