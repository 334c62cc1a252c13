import { lockScreenText, type Alert } from '@crewsched/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/icons/meanings';
import { Card, IconButton, IconTile, Text, Touchable, layout } from '@/components/ui';
import { routeOfAlert } from '@/constants/routes';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useChangeCount } from '@/hooks/useChangeCount';
import { useExpiry } from '@/hooks/useIsInSight';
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
  banner: {
    marginBottom: space.sm,
    paddingVertical: 0,
    paddingLeft: 0,
    paddingRight: space.xs,
    boxShadow: depth.floating,
  },
  opener: { paddingVertical: space.md, paddingLeft: space.md, gap: space.md },
});

interface Props {
  alert: Alert;
  onOpen?(): void;
}

function OneAlert({ alert, onOpen }: Props) {
  const { t } = useTranslation();
  const tints = useTints();
  const { alerts } = useSession();
  const dismiss = () => alerts.dismiss(alert);
  const { title, body } = lockScreenText(alert, languageOf(t));
  useAnnouncement(title, { detail: body });
  useExpiry(VISIBLE_MS, dismiss);

  function open() {
    dismiss();
    onOpen?.();
    router.navigate(routeOfAlert(alert));
  }

  return (
    <Card testID="alert-banner" style={[layout.column, layout.row, styles.banner, tints.fill]}>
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
      <IconButton bare icon="close" tone="fill" label={t('alerts.dismiss')} onPress={dismiss} />
    </Card>
  );
}

/** The same alert again is announced again, and gets its time again. */
export const AlertBanner = (props: Props) => <OneAlert key={useChangeCount(props.alert)} {...props} />;
