import type { ScheduleChange } from '@crewsched/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Segmented, TabHeader, Tag, Touchable, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { usePresent } from '@/hooks/usePresent';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRoster } from '@/hooks/useRoster';
import { selectPending } from '@/lib/rosterViews';
import { usePreferences } from '@/stores/preferences';
import { PINNED_TEXT_SCALE, space, textScale } from '@/theme';
import { MonthPicker } from './MonthPicker';
import { MonthTitle } from './MonthTitle';
import { SyncBanners } from './SyncBanners';
import { ZoneSelector } from './ZoneSelector';

const VIEWS = ['LIST', 'CALENDAR'] as const;

/** On a narrower screen the badge gives only its number, so that the header stays one line. */
const ROOM_FOR_WORDS = 410;

const styles = StyleSheet.create({
  // On a small screen or with large text the header scrolls, and so leaves room for the days.
  header: { maxHeight: '60%' },
  controls: { gap: space.sm, paddingBottom: space.xs, paddingTop: space.sm },
  selectors: { rowGap: space.sm, columnGap: 0 },
});

function PendingButton({ pending }: { pending: ScheduleChange[] }) {
  const { t } = useTranslation();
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

interface Props {
  month: string;
  onShowDate(date: string): void;
  children: ReactNode;
}

export function ScheduleHeader({ month, onShowDate, children }: Props) {
  const { t } = useTranslation();
  const opening = usePresent((present) => present.opening);
  const pending = selectPending(useRoster());
  const view = usePreferences((preferences) => preferences.view);
  const [picking, setPicking] = useState(false);
  return (
    <View style={styles.header}>
      {/* The list's top is years away, so the header can be pulled too. */}
      <ScrollView style={layout.grow} refreshControl={<RefreshControl {...usePullToRefresh()} />}>
        <TabHeader
          title={<MonthTitle month={month} isBesideBadge={pending.length > 0} onPress={() => setPicking(true)} />}
        >
          <PendingButton pending={pending} />
          <Touchable onPress={() => onShowDate(opening)} style={layout.target}>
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
          {children}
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
