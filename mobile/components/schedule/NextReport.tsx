import { MINUTE_MS, monthOf, readClock, type Upcoming, type ZoneMode } from '@crewsched/core';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, IconButton, Text, Touchable, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useOutlook } from '@/hooks/useOutlook';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRoster } from '@/hooks/useRoster';
import { useSyncFailure } from '@/hooks/useSync';
import { waitLabel, joinFacts, momentLabel, routeLabel } from '@/lib/format';
import { type Roster } from '@/lib/roster';
import { selectContext, selectTimeline } from '@/lib/rosterViews';
import { callsPhrase, jobName } from '@/lib/stepText';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { PINNED_TEXT_SCALE, corner, space, themedStyles } from '@/theme';

const useStyles = themedStyles((palette) => ({
  panel: { borderRadius: corner.card, backgroundColor: palette.accent.tint },
  top: { paddingLeft: space.md, paddingRight: space.xs, gap: 0 },
  summary: { flex: 1, paddingVertical: space.sm, justifyContent: 'center' },
  proposed: { paddingHorizontal: space.sm, paddingBottom: space.sm },
}));

function stepName(t: TFunction, { duty, step }: Upcoming): string {
  if (step.kind === 'pickup' || step.kind === 'report' || step.kind === 'release') return t(`next.${step.kind}`);
  const name = step.job && jobName(step.job);
  if (step === duty.ready) return joinFacts([t('next.start'), name]);
  return t(step.kind === 'jobEnd' ? 'next.jobEnds' : 'next.jobStarts', { name });
}

/** A pick-up is from the hotel. A duty with no jobs is wherever the person then is. */
function selectPlace(roster: Roster, upcoming: Upcoming | undefined): string {
  if (!upcoming) return '';
  const { step, duty } = upcoming;
  const { id, date } = duty.day;
  if (step.job) return routeLabel(step.job);
  if (step.airport && step.kind !== 'pickup') return step.airport;
  const stay = selectTimeline(roster, monthOf(date)).get(date)?.duties?.[id]?.stayBefore;
  if (step.kind === 'pickup') return stay?.arrival.day.stay?.hotel ?? '';
  return stay?.airport ?? selectContext(roster).baseOn(date);
}

const laterCallsText = (t: TFunction, { step, laterCalls }: Upcoming, mode: ZoneMode) =>
  laterCalls.length > 0 &&
  t('next.then', { calls: callsPhrase(t, laterCalls, { mode, date: readClock(step, mode).date }) });

function proposedText(t: TFunction, upcoming: Upcoming | undefined, mode: ZoneMode): string {
  if (!upcoming) return joinFacts([t('pending.marker'), t('pending.wouldGo')]);
  const { step } = upcoming;
  const place = step.job ? routeLabel(step.job) : step.kind !== 'pickup' && step.airport;
  const next = joinFacts([stepName(t, upcoming), momentLabel(t, step, mode), place], ' ');
  return joinFacts([t('next.ifApproved'), next, laterCallsText(t, upcoming, mode)]);
}

export function NextReport({ onShowDate }: { onShowDate(date: string): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const mode = useZoneMode();
  const outlook = useOutlook();
  const failed = useSyncFailure() !== null;
  const { refreshing, onRefresh } = usePullToRefresh();
  const { approved, proposed } = outlook ?? {};
  const step = approved?.step;
  const place = selectPlace(useRoster(), approved);
  const later = approved && laterCallsText(t, approved, mode);
  const countdown = step && t('next.in', { length: waitLabel(t, Math.ceil((step.epochMs - now) / MINUTE_MS)) });
  return (
    <View testID="next-report" style={styles.panel}>
      <View style={[layout.row, styles.top]}>
        {approved && step ? (
          <Touchable onPress={() => onShowDate(approved.duty.day.date)} style={styles.summary}>
            <Text kind="tag" maxScale={PINNED_TEXT_SCALE} tone="accent">
              {joinFacts([approved.onDuty && t('next.onDuty'), stepName(t, approved), countdown])}
            </Text>
            <View style={[layout.wrap, layout.spread]}>
              <Text kind="subheading" maxScale={PINNED_TEXT_SCALE}>
                {momentLabel(t, step, mode)}
              </Text>
              <Text kind="strong" maxScale={PINNED_TEXT_SCALE}>
                {place}
              </Text>
            </View>
            {later ? (
              <Text kind="small" maxScale={PINNED_TEXT_SCALE}>
                {later}
              </Text>
            ) : null}
          </Touchable>
        ) : (
          <View style={styles.summary}>
            <Text kind="tag" maxScale={PINNED_TEXT_SCALE} tone="accent">
              {t('next.report')}
            </Text>
            <Text kind="subheading" maxScale={PINNED_TEXT_SCALE}>
              {t(outlook ? 'next.none' : failed ? 'next.unknown' : 'common.loading')}
            </Text>
          </View>
        )}
        <IconButton
          icon="refresh"
          tone="accent"
          label={t('schedule.refresh')}
          busy={refreshing || (!outlook && !failed)}
          onPress={onRefresh}
        />
      </View>
      {proposed && (
        <View style={styles.proposed}>
          <Banner
            tone="warning"
            icon="change"
            text={proposedText(t, proposed.upcoming, mode)}
            onPress={() => router.push(routes.change(proposed.changeId))}
          />
        </View>
      )}
    </View>
  );
}
