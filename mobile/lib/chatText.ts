import type { Conversation, ZoneMode } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { dateWithYear, officeClock, rangeLabel } from './format';

/** With the year and the zone, since notices and chat go back a long way and are read abroad. */
export function stampLabel(t: TFunction, utc: string, mode: ZoneMode): string {
  const { date, time, zone } = officeClock(utc, mode);
  return t('time.dateAndTime', { date: dateWithYear(t, date), time, zone });
}

/** The time for today, and the date for any other day. */
export function briefStamp(t: TFunction, utc: string, mode: ZoneMode, now: string): string {
  const { date, time, zone } = officeClock(utc, mode);
  const today = officeClock(now, mode).date;
  return date === today ? `${time} ${zone}` : rangeLabel(t, date, date, today);
}

export function topicLabel(t: TFunction, { topic, topicRef, category }: Conversation, today: string): string | null {
  if (topic?.kind === 'change')
    return t('chat.aboutChange', { range: rangeLabel(t, topic.fromDate, topic.toDate, today) });
  return topic ? t('chat.aboutNotice', { title: topic.title }) : (category?.label ?? topicRef);
}
