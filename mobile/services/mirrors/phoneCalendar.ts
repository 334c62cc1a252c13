// Keeps the app's own calendar on the phone equal to the roster.
import { addMonths, inRange, jstDate, monthOf } from '@crewsched/core';
import {
  getCalendarPermissions,
  requestCalendarPermissions,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  type Source,
} from 'expo-calendar';
import { dateOfEvent, rosterEvents, type RosterEvent } from '@/lib/calendarEvents';
import { firstRecentMonth } from '@/lib/roster';
import { trueNow } from '@/stores/clock';
import { usePreferences } from '@/stores/preferences';
import { entryFor, isUpToDate, keyOfEntry, listEntries, wholeDayOffsetMin } from './calendarEntries';
import { createMirror, type MirrorSource } from './mirror';
import {
  calendarTitleFor,
  createOwnCalendar,
  findOwnCalendar,
  homeForCalendar,
  isOnPhone,
  removeOwnCalendar,
} from './ownCalendar';

type CalendarStatus =
  | { kind: 'stored'; title: string; account?: string }
  | { kind: 'needsAccount'; account: Source }
  | { kind: 'hidden'; title: string }
  | { kind: 'refused' };

const MONTHS_AHEAD = 12;

async function fill(calendar: ExpoCalendar, { t, roster, overtaken }: MirrorSource) {
  const today = jstDate(trueNow());
  const months = { from: firstRecentMonth(today), to: addMonths(monthOf(today), MONTHS_AHEAD) };
  const { events, isKnown } = rosterEvents(t, roster, months);
  const eventsByKey = new Map(events.map((event) => [event.key, event]));

  const kept = new Map<string, ExpoCalendarEvent>();
  for (const entry of await listEntries(calendar)) {
    const key = keyOfEntry(entry);
    if (!key) continue;
    const event = eventsByKey.get(key);
    // A whole day and a timed entry keep their zones differently, so neither is turned into the other.
    const isWanted = event ? entry.allDay === !event.times : inRange(monthOf(key), months) && !isKnown(key);
    if (isWanted && !kept.has(key)) kept.set(key, entry);
    else await entry.delete();
  }

  const offsetMin = wholeDayOffsetMin();
  const isPast = ({ key }: RosterEvent) => Number(dateOfEvent(key) < today);
  // The days ahead come first, in case the app is closed meanwhile.
  for (const event of events.sort((a, b) => isPast(a) - isPast(b))) {
    if (overtaken.aborted) return;
    const held = kept.get(event.key);
    const wanted = entryFor(t, event, offsetMin);
    if (!held) await calendar.createEvent(wanted);
    else if (!isUpToDate(held, wanted, offsetMin)) await held.update(wanted);
  }
}

async function write(source: MirrorSource): Promise<CalendarStatus> {
  if (!(await getCalendarPermissions()).granted) return { kind: 'refused' };
  const title = calendarTitleFor(source.userId);
  let calendar = await findOwnCalendar(title);
  if (!calendar) {
    const home = await homeForCalendar();
    const isAgreed = isOnPhone(home) || home.id === usePreferences.getState().calendarAccountId;
    if (!isAgreed) return { kind: 'needsAccount', account: home };
    calendar = await createOwnCalendar(title, home);
  }
  // Android lists nothing in a calendar that the person has hidden, so every run would add all its events again.
  if (calendar.isVisible === false || calendar.isSynced === false) return { kind: 'hidden', title: calendar.title };
  await fill(calendar, source);
  return {
    kind: 'stored',
    title: calendar.title,
    account: isOnPhone(calendar.source) ? undefined : calendar.source.name,
  };
}

export const phoneCalendar = createMirror({
  name: 'phoneCalendar',
  choices: ['calendarAccountId'],
  askPermission: () => requestCalendarPermissions(),
  write,
  erase: removeOwnCalendar,
});

/** With no permission, the app can only take the person's word that the calendar has gone. */
export function forgetCalendar(): void {
  usePreferences.setState({ ownCalendar: undefined });
  void phoneCalendar.erase();
}
