import type { Conversation, ZoneMode } from '@crewsched/core';
import { dateWithYear, officeClock, rangeLabel } from './format';
import { t } from './i18n';

/** With the year and the zone, since notices and chat go back a long way and are read abroad. */
export function stampLabel(utc: string, mode: ZoneMode): string {
  const { date, time, zone } = officeClock(utc, mode);
  return t('time.dateAndTime', { date: dateWithYear(date), time, zone });
}

/** The time for today, and the date for any other day. */
export function briefStamp(utc: string, mode: ZoneMode, now: string): string {
  const [{ date, time, zone }, today] = [officeClock(utc, mode), officeClock(now, mode).date];
  return date === today ? `${time} ${zone}` : rangeLabel(date, date, today);
}

export function topicLabel({ topic, topicRef }: Conversation, today: string): string | null {
  if (topic?.kind === 'change')
    return t('chat.aboutChange', { range: rangeLabel(topic.fromDate, topic.toDate, today) });
  return topic ? t('chat.aboutNotice', { title: topic.title }) : topicRef;
}
