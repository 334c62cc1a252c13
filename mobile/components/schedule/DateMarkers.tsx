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
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { space } from '@/theme';

const styles = StyleSheet.create({ markers: { paddingBottom: space.sm, paddingTop: space.xs } });

export function DateMarkers({ view }: { view: DateView }) {
  const { t } = useTranslation();
  const session = useSession();
  const { pendingChange, date } = view;
  const isUnconfirmed = useIsUnconfirmed(pendingChange);
  const { pending, updated } = markerLabels(t, view, useZoneMode(), useNow());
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
