import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Segmented, TabHeader, Tag, Touchable, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRoster } from '@/hooks/useRoster';
import { selectPending } from '@/lib/rosterViews';
import { useToday } from '@/stores/clock';
import { usePreferences } from '@/stores/preferences';
import { PINNED_TEXT_SCALE, space, textScale } from '@/theme';
import { MonthPicker } from './MonthPicker';
import { MonthTitle } from './MonthTitle';
import { NextReport } from './NextReport';
import { SyncBanners } from './SyncBanners';
import { UpdatesBanner } from './UpdatesBanner';
import { ZoneSelector } from './ZoneSelector';

const VIEWS = ['LIST', 'CALENDAR'] as const;

/** On a narrower screen the badge gives only its number, so that the header stays one line. */
const ROOM_FOR_WORDS = 360;

const styles = StyleSheet.create({
  // With very large text the header scrolls, and so leaves room for the days.
  header: { maxHeight: '60%' },
  controls: { gap: space.sm, paddingBottom: space.sm, paddingTop: space.xs },
  selectors: { rowGap: space.sm, columnGap: 0 },
});

function PendingButton() {
  const { t } = useTranslation();
  const pending = selectPending(useRoster());
  const isNarrow = useWindowDimensions().width < ROOM_FOR_WORDS * textScale;
  const [first] = pending;
  if (!first) return null;
  const open = () => (pending.length === 1 ? router.push(routes.change(first.id)) : router.navigate(routes.changes));
  const label = t('schedule.changeCount', { count: pending.length });
  return (
    <Touchable testID="badge-header" aria-label={label} onPress={open} style={layout.target}>
      <Tag
        tone="warning"
        maxScale={PINNED_TEXT_SCALE}
        {...(isNarrow ? { icon: 'change', label: String(pending.length) } : { label })}
      />
    </Touchable>
  );
}

export function ScheduleHeader({ month, onShowDate }: { month: string; onShowDate(date: string): void }) {
  const { t } = useTranslation();
  const today = useToday();
  const view = usePreferences((preferences) => preferences.view);
  const [picking, setPicking] = useState(false);
  return (
    <View style={styles.header}>
      {/* The list's top is years away, so the header can be pulled too. */}
      <ScrollView style={layout.grow} refreshControl={<RefreshControl {...usePullToRefresh()} />}>
        <TabHeader title={<MonthTitle month={month} onPress={() => setPicking(true)} />}>
          <PendingButton />
          <Touchable onPress={() => onShowDate(today)} style={layout.target}>
            <Tag label={t('schedule.today')} maxScale={PINNED_TEXT_SCALE} />
          </Touchable>
        </TabHeader>
        <View style={[layout.gutter, styles.controls]}>
          <View style={[layout.wrap, layout.spread, styles.selectors]}>
            <Segmented
              label={t('schedule.view')}
              options={VIEWS}
              labelOf={(option) => t(`schedule.${option}`)}
              value={view}
              onChange={(chosen) => usePreferences.setState({ view: chosen })}
            />
            <ZoneSelector />
          </View>
          <SyncBanners />
          <NextReport onShowDate={onShowDate} />
          <UpdatesBanner onShowDate={onShowDate} />
        </View>
      </ScrollView>
      {picking && (
        <MonthPicker
          month={month}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            onShowDate(`${picked}-01`);
          }}
        />
      )}
    </View>
  );
}
