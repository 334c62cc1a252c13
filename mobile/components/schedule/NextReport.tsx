import { MINUTE_MS, monthOf, readClock, type Upcoming, type ZoneMode } from '@crewsched/core';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Banner, IconButton, Text, Touchable, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useOutlook } from '@/hooks/useOutlook';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useText } from '@/hooks/useText';
import { waitLabel, joinFacts, momentLabel, routeLabel } from '@/lib/format';
import { t } from '@/lib/i18n';
import { callsPhrase, jobName } from '@/lib/stepText';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { useRoster, useSync, type RosterState } from '@/stores/roster';
import { selectContext, selectTimeline } from '@/stores/rosterViews';
import { PINNED_TEXT_SCALE, corner, space, themedSheet } from '@/theme';

const useSheet = themedSheet((palette) => ({
  panel: { borderRadius: corner.card, backgroundColor: palette.accent.tint },
  top: { paddingLeft: space.md, paddingRight: space.xs, gap: 0 },
  summary: { flex: 1, paddingVertical: space.sm, justifyContent: 'center' },
  proposed: { paddingHorizontal: space.sm, paddingBottom: space.sm },
}));

function stepName({ duty, step }: Upcoming): string {
  if (step.kind === 'pickup' || step.kind === 'report' || step.kind === 'release') return t(`next.${step.kind}`);
  const name = step.job && jobName(step.job);
  if (step === duty.ready) return joinFacts([t('next.start'), name]);
  return t(step.kind === 'jobEnd' ? 'next.jobEnds' : 'next.jobStarts', { name });
}

/** A pick-up is from the hotel. A duty with no jobs is wherever the person then is. */
function selectPlace(state: RosterState, upcoming: Upcoming | undefined): string {
  if (!upcoming) return '';
  const { step, duty } = upcoming;
  const { id, date } = duty.day;
  if (step.job) return routeLabel(step.job);
  if (step.airport && step.kind !== 'pickup') return step.airport;
  const stay = selectTimeline(state, monthOf(date)).get(date)?.duties?.[id]?.stayBefore;
  if (step.kind === 'pickup') return stay?.arrival.day.stay?.hotel ?? '';
  return stay?.airport ?? selectContext(state).baseOn(date);
}

const laterCallsText = ({ step, laterCalls }: Upcoming, mode: ZoneMode) =>
  laterCalls.length > 0 &&
  t('next.then', { calls: callsPhrase(laterCalls, { mode, date: readClock(step, mode).date }) });

function proposedText(upcoming: Upcoming | undefined, mode: ZoneMode): string {
  if (!upcoming) return joinFacts([t('pending.marker'), t('pending.wouldGo')]);
  const { step } = upcoming;
  const place = step.job ? routeLabel(step.job) : step.kind !== 'pickup' && step.airport;
  const next = joinFacts([stepName(upcoming), momentLabel(step, mode), place], ' ');
  return joinFacts([t('next.ifApproved'), next, laterCallsText(upcoming, mode)]);
}

export function NextReport({ onShowDate }: { onShowDate(date: string): void }) {
  useText();
  const sheet = useSheet();
  const now = useNow();
  const mode = useZoneMode();
  const outlook = useOutlook();
  const failed = useSync((sync) => sync.failure !== null);
  const { refreshing, onRefresh } = usePullToRefresh();
  const { approved, proposed } = outlook ?? {};
  const step = approved?.step;
  const place = useRoster((state) => selectPlace(state, approved));
  const later = approved && laterCallsText(approved, mode);
  const countdown = step && t('next.in', { length: waitLabel(Math.ceil((step.epochMs - now) / MINUTE_MS)) });
  return (
    <View testID="next-report" style={sheet.panel}>
      <View style={[layout.row, sheet.top]}>
        {approved && step ? (
          <Touchable onPress={() => onShowDate(approved.duty.day.date)} style={sheet.summary}>
            <Text kind="tag" maxScale={PINNED_TEXT_SCALE} tone="accent">
              {joinFacts([approved.onDuty && t('next.onDuty'), stepName(approved), countdown])}
            </Text>
            <View style={[layout.wrap, layout.spread]}>
              <Text kind="subheading" maxScale={PINNED_TEXT_SCALE}>
                {momentLabel(step, mode)}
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
          <View style={sheet.summary}>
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
        <View style={sheet.proposed}>
          <Banner
            tone="warning"
            icon="change"
            text={proposedText(proposed.upcoming, mode)}
            onPress={() => router.push(routes.change(proposed.changeId))}
          />
        </View>
      )}
    </View>
  );
}
