import type { ZoneMode } from '@crewsched/core';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Banner, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { markerLabels } from '@/lib/dateText';
import { t } from '@/lib/i18n';
import { markUpdateSeen } from '@/services/rosterSync';
import type { DateView } from '@/stores/rosterViews';
import { space } from '@/theme';

const styles = StyleSheet.create({ markers: { paddingBottom: space.sm, paddingTop: space.xs } });

export function DateMarkers({ view, mode, now }: { view: DateView; mode: ZoneMode; now: number }) {
  const { pendingChange, date } = view;
  const { pending, updated } = markerLabels(view, mode, now);
  if (!pending && !updated) return null;
  return (
    <View style={[layout.tightStack, styles.markers]}>
      {updated ? (
        <Banner
          tone="info"
          icon="info"
          text={updated}
          actionLabel={t('updated.seen')}
          onPress={() => markUpdateSeen(date)}
        />
      ) : null}
      {pendingChange && pending ? (
        <Banner
          tone="warning"
          icon="change"
          text={pending}
          onPress={() => router.push(routes.change(pendingChange.id))}
        />
      ) : null}
    </View>
  );
}
