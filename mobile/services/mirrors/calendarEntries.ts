// An entry is one of the roster's events as the phone's calendar stores it.
import { DAY_MS, HOUR_MS, MINUTE_MS, dateAt, toInstant, zoneOffsetMin } from '@crewsched/core';
import { Availability, type ExpoCalendar, type ExpoCalendarEvent } from 'expo-calendar';
import { getCalendars as getDateSettings } from 'expo-localization';
import type { TFunction } from 'i18next';
import { Platform } from 'react-native';
import { dateOfEvent, type RosterEvent } from '@/lib/calendarEvents';
import { joinFacts } from '@/lib/format';
import { trueNow } from '@/stores/clock';

/** iOS searches four years at most. */
const SEARCH_EACH_WAY_MS = 2 * 365 * DAY_MS;

const HALF_DAY_MS = 12 * HOUR_MS;

export const listEntries = (calendar: ExpoCalendar) =>
  calendar.listEvents(new Date(trueNow() - SEARCH_EACH_WAY_MS), new Date(trueNow() + SEARCH_EACH_WAY_MS));

/** Android has no field for an app's own id, so it ends the notes. */
const tagOf = (key: string) => `[crewsched ${key}]`;

/** Undefined for an entry that the person made. The last tag counts, since the office's note could quote one. */
export const keyOfEntry = ({ notes }: ExpoCalendarEvent) =>
  [...(notes ?? '').matchAll(/\[crewsched (\d{4}-\d\d-\d\d[.\w]*)\]/g)].at(-1)?.[1];

/** Android keeps a whole day in UTC, and iOS in the phone's zone. The system is asked: Hermes keeps the zone that it started in. */
export const wholeDayOffsetMin = () =>
  Platform.OS === 'android' ? 0 : zoneOffsetMin(toInstant(trueNow()), getDateSettings()[0].timeZone ?? 'UTC');

function wholeDay(date: string, offsetMin: number) {
  const midnight = Date.parse(date) - offsetMin * MINUTE_MS;
  if (Platform.OS === 'android') {
    return { startDate: new Date(midnight), endDate: new Date(midnight + DAY_MS), timeZone: 'UTC', endTimeZone: 'UTC' };
  }
  // iOS takes the days that hold these instants. Noon stays in its day when the clocks change.
  const noon = new Date(midnight + HALF_DAY_MS);
  return { startDate: noon, endDate: noon };
}

export const entryFor = (
  t: TFunction,
  { key, title, notes, location, isFree, times }: RosterEvent,
  offsetMin: number,
) => ({
  title,
  location,
  notes: joinFacts([notes, `${t('phoneCalendar.footer')}\n${tagOf(key)}`], '\n\n'),
  availability: isFree ? Availability.FREE : Availability.BUSY,
  allDay: !times,
  ...(times
    ? { startDate: new Date(times.startMs), endDate: new Date(times.endMs) }
    : wholeDay(dateOfEvent(key), offsetMin)),
});

type Entry = ReturnType<typeof entryFor>;

function spanOf({ allDay, startDate, endDate }: Entry | ExpoCalendarEvent, offsetMin: number): string {
  const startMs = new Date(startDate).getTime();
  const endMs = new Date(endDate).getTime();
  if (!allDay) return `${startMs} ${endMs}`;
  const days = Math.max(Math.round((endMs - startMs) / DAY_MS), 1);
  return `${dateAt((startMs + endMs) / 2, offsetMin)} ${days}`;
}

export const isUpToDate = (held: ExpoCalendarEvent, wanted: Entry, offsetMin: number) =>
  (['title', 'location', 'notes'] as const).every((field) => (held[field] ?? '') === wanted[field]) &&
  [wanted.availability, Availability.NOT_SUPPORTED].includes(held.availability) &&
  spanOf(held, offsetMin) === spanOf(wanted, offsetMin);
