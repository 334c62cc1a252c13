import { MINUTE_MS, jobEnd, jobStart, type Moment, type Upcoming, type ZoneMode } from '@crewsched/core';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Banner, IconButton, Text, Touchable, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useOutlook } from '@/hooks/useOutlook';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useText } from '@/hooks/useText';
import { waitLabel, joinFacts, momentLabel, routeLabel } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { useRoster, useSync } from '@/stores/roster';
import { PINNED_TEXT_SCALE, corner, space, themedSheet } from '@/theme';

const useSheet = themedSheet((palette) => ({
  panel: { borderRadius: corner.card, backgroundColor: palette.accent.tint },
  top: { paddingLeft: space.md, paddingRight: space.xs, gap: 0 },
  summary: { flex: 1, paddingVertical: space.sm, justifyContent: 'center' },
  proposed: { paddingHorizontal: space.sm, paddingBottom: space.sm },
}));

/** The one thing that happens next: a report, a job's start or end, or the release. */
function nextStep(
  { onDuty, job, day, start, end }: Upcoming,
  now: number,
): { name: string; at: Moment; place: string | null } {
  if (!onDuty) return { name: t(day.reportUtc ? 'next.report' : 'next.start'), at: start, place: start.airport };
  if (!job) return { name: t('next.release'), at: end, place: end.airport };
  const started = Date.parse(job.startUtc) <= now;
  const name = t(started ? 'next.jobEnds' : 'next.jobStarts', { name: job.flightNo ?? job.jobCode });
  return { name, at: started ? jobEnd(job) : jobStart(job), place: routeLabel(job) };
}

function proposedText(
  upcoming: Upcoming | undefined,
  now: number,
  mode: ZoneMode,
  approvedOnDuty: boolean,
  base: string,
) {
  if (!upcoming) return joinFacts([t('pending.marker'), t('pending.wouldGo')]);
  // A proposed report that has already passed is still the time to show to someone who has not reported.
  const { name, at, place } = nextStep({ ...upcoming, onDuty: upcoming.onDuty && approvedOnDuty }, now);
  return t('next.ifApproved', { name, time: momentLabel(at, mode), place: place ?? base });
}

export function NextReport({ onShowDate }: { onShowDate(date: string): void }) {
  useText();
  const sheet = useSheet();
  const [now, mode, outlook] = [useNow(), useZoneMode(), useOutlook()];
  const base = useRoster((state) => state.me?.data.baseAirport ?? '');
  const failed = useSync((sync) => sync.failure !== null);
  const { refreshing, onRefresh } = usePullToRefresh();
  const { approved, proposed } = outlook ?? {};
  const step = approved && nextStep(approved, now);
  const countdown = step && t('next.in', { length: waitLabel(Math.ceil((Date.parse(step.at.utc) - now) / MINUTE_MS)) });
  return (
    <View testID="next-report" style={sheet.panel}>
      <View style={[layout.row, sheet.top]}>
        {approved && step ? (
          <Touchable onPress={() => onShowDate(approved.day.date)} style={sheet.summary}>
            <Text kind="tag" maxScale={PINNED_TEXT_SCALE} tone="accent">
              {joinFacts([approved.onDuty && t('next.onDuty'), step.name, countdown])}
            </Text>
            <View style={[layout.wrap, layout.spread]}>
              <Text kind="subheading" maxScale={PINNED_TEXT_SCALE}>
                {momentLabel(step.at, mode)}
              </Text>
              <Text kind="strong" maxScale={PINNED_TEXT_SCALE}>
                {step.place ?? base}
              </Text>
            </View>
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
            text={proposedText(proposed.upcoming, now, mode, approved?.onDuty ?? false, base)}
            onPress={() => router.push(routes.change(proposed.changeId))}
          />
        </View>
      )}
    </View>
  );
}
