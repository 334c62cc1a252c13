import type { ZoneMode } from '@crewsched/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useIsUnconfirmed } from '@/hooks/useIsUnconfirmed';
import { useSession } from '@/hooks/useSession';
import { markerLabels } from '@/lib/dateText';
import type { DateView } from '@/lib/rosterViews';
import { markUpdatesSeen } from '@/services/queries/changes';
import { space } from '@/theme';

const styles = StyleSheet.create({ markers: { paddingBottom: space.sm, paddingTop: space.xs } });

export function DateMarkers({ view, mode, now }: { view: DateView; mode: ZoneMode; now: number }) {
  const { t } = useTranslation();
  const session = useSession();
  const { pendingChange, date } = view;
  const isUnconfirmed = useIsUnconfirmed(pendingChange);
  const { pending, updated } = markerLabels(t, view, mode, now);
  return (
    <View style={[layout.tightStack, styles.markers]}>
      {updated ? (
        <Banner
          tone="info"
          icon="info"
          text={updated}
          actionLabel={t('updated.seen')}
          onPress={() => markUpdatesSeen(session, [date])}
        />
      ) : null}
      {pendingChange && pending ? (
        <Banner
          tone="warning"
          icon="change"
          text={pending}
          hint={isUnconfirmed ? t('pending.unconfirmed') : undefined}
          onPress={() => router.push(routes.change(pendingChange.id))}
        />
      ) : null}
    </View>
  );
}
