import { newsOf, toInstant, type Moment, type Upcoming } from '@crewsched/core';
import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Facts, IconButton, Spotlight, Text, Touchable, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useIsUnconfirmed } from '@/hooks/useIsUnconfirmed';
import { useOutlook } from '@/hooks/useOutlook';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRoster } from '@/hooks/useRoster';
import { useSyncFailure } from '@/hooks/useSync';
import type { Roster } from '@/lib/roster';
import { selectContext, selectOwnClock, selectPending, selectPendingOn, selectStayBefore } from '@/lib/rosterViews';
import { useIsClockInDoubt, useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { PINNED_TEXT_SCALE, size, space } from '@/theme';
import { approvedText, nowAbroadText, panelText, type Setting } from './panelText';

const styles = StyleSheet.create({
  panel: { padding: 0, gap: 0 },
  body: { paddingHorizontal: space.lg, paddingVertical: space.md, minHeight: size.target },
  heading: { paddingRight: size.icon + space.sm },
  refresh: { position: 'absolute', top: 0, right: space.hair },
  waiting: { paddingHorizontal: space.sm, paddingTop: space.sm },
});

/** Nothing is drawn for a line that has no text. */
const Line = ({ kind = 'small', children, ...rest }: ComponentProps<typeof Text>) =>
  children ? (
    <Text kind={kind} maxScale={PINNED_TEXT_SCALE} {...rest}>
      {children}
    </Text>
  ) : null;

function Heading({ text, nowAbroad }: { text: string; nowAbroad?: string }) {
  return (
    <View style={[layout.wrap, layout.spread, styles.heading]}>
      <Line kind="label" tone="muted">
        {text}
      </Line>
      <Line kind="tag" tone="muted">
        {nowAbroad}
      </Line>
    </View>
  );
}

interface StepProps {
  upcoming: Upcoming;
  setting: Setting;
  /** What is approved, where the step is only what staff ask. */
  instead?: string;
}

function NextStep({ upcoming, setting, instead }: StepProps) {
  const { t } = useTranslation();
  const roster = useRoster();
  const isPending = selectPendingOn(roster, upcoming.duty.day.date) !== undefined;
  const stay = selectStayBefore(roster, upcoming.duty, instead !== undefined);
  const { heading, nowAbroad, time, date, localTime, detail, news } = panelText(t, upcoming, {
    ...setting,
    stay,
    isPending,
  });
  return (
    <>
      <Heading text={heading} nowAbroad={nowAbroad} />
      <View style={[layout.wrap, layout.baseline]}>
        <Line kind="hero" tone={instead ? 'warning' : 'accent'} maxScale={1}>
          {time}
        </Line>
        <Line kind="smallStrong">{date}</Line>
      </View>
      <Line kind="smallStrong" tone="accent">
        {localTime}
      </Line>
      <Facts facts={detail} kind="small" tone={instead ? 'warning' : 'muted'} maxScale={PINNED_TEXT_SCALE} />
      <Line>{instead}</Line>
      {news.map(({ facts, tone }, index) => (
        <Facts key={index} facts={facts} kind="smallStrong" tone={tone} maxScale={PINNED_TEXT_SCALE} />
      ))}
      <Line kind="smallStrong">{news.findLast(({ stands }) => stands)?.stands}</Line>
    </>
  );
}

/** On duty, the news knows better than the roster where the person is or is heading. */
function clockNow(roster: Roster, now: number, approved: Upcoming | undefined): Moment {
  if (!approved?.onDuty) return selectOwnClock(roster, now);
  const diversion = approved.duty.day.jobs.map(newsOf).findLast((news) => news?.divertedTo)?.arrival;
  return { ...(approved.live ?? diversion ?? approved.step), utc: toInstant(now) };
}

/** The next thing to do. Where a pending change alters that, it leads with what staff now ask. */
export function NextPanel({ onOpenDate }: { onOpenDate(date: string): void }) {
  const { t } = useTranslation();
  const now = useNow();
  const mode = useZoneMode();
  const roster = useRoster();
  const outlook = useOutlook();
  const failed = useSyncFailure() !== null;
  const { refreshing, onRefresh } = usePullToRefresh();
  const { approved, proposed } = outlook ?? {};
  const ownClock = useIsClockInDoubt() ? undefined : clockNow(roster, now, approved);
  const setting = { now, mode, context: selectContext(roster), ownClock };
  const isUnconfirmed = useIsUnconfirmed(selectPending(roster).find(({ id }) => id === proposed?.changeId));
  const upcoming = proposed ? proposed.upcoming : approved;
  const instead = proposed && approvedText(t, approved, mode);
  const nothingNext = proposed ? 'next.noneLeft' : outlook ? 'next.none' : failed ? 'next.unknown' : 'common.loading';
  return (
    <Spotlight testID="next-report" style={styles.panel}>
      {/* A small screen may cut off the panel's foot, and the time must never show without this. */}
      {proposed && (
        <View style={styles.waiting}>
          <Banner
            tone="warning"
            icon="change"
            text={t(isUnconfirmed ? 'pending.unconfirmed' : 'next.waiting')}
            onPress={() => router.push(routes.change(proposed.changeId))}
          />
        </View>
      )}
      <View>
        {upcoming ? (
          <Touchable onPress={() => onOpenDate(upcoming.duty.day.date)} style={styles.body}>
            <NextStep upcoming={upcoming} setting={setting} instead={instead} />
          </Touchable>
        ) : (
          <View style={styles.body}>
            <Heading text={t('next.report')} nowAbroad={nowAbroadText(t, setting)} />
            <Line kind="heading">{t(nothingNext)}</Line>
            <Line>{instead}</Line>
          </View>
        )}
        <View style={styles.refresh}>
          <IconButton
            bare
            icon="refresh"
            tone="muted"
            label={t('schedule.refresh')}
            busy={refreshing || (!outlook && !failed)}
            onPress={onRefresh}
          />
        </View>
      </View>
    </Spotlight>
  );
}
