// Stands in for expo-calendar, as its Swift and Kotlin source behaves. Tests play the phone through `system`.
import { Platform } from 'react-native';
import { nativeCall } from '../test/support/nativeCalls';

const isAndroid = Platform.OS === 'android';
const DAY_MS = 86_400_000;
const IOS_LONGEST_SEARCH_MS = 1461 * DAY_MS;

const ON_IPHONE = { id: 'source-local', type: 'local', name: 'Default' };
const ICLOUD = { id: 'source-icloud', type: 'caldav', name: 'iCloud' };
const GOOGLE = { id: 'me@example.com', type: 'com.google', name: 'me@example.com', isLocalAccount: false };

const system = {
  isGranted: false,
  /** What the person answers when asked. */
  grants: true,
  zone: 'Asia/Tokyo',
  usesICloud: false,
  /** The first is the person's own. Each holds its `events`, and a whole-day event holds its `dates`. */
  calendars: [] as any[],

  reset({ usesICloud = false } = {}) {
    const source = isAndroid ? GOOGLE : usesICloud ? ICLOUD : ON_IPHONE;
    const events = [{ title: 'Dentist', startMs: Date.now(), endMs: Date.now() + 1 }];
    const calendars = [{ id: '1', title: 'Crew Schedule', source, allowsModifications: true, events }];
    Object.assign(system, { isGranted: false, grants: true, zone: 'Asia/Tokyo', usesICloud, calendars });
  },
};
system.reset();

const guarded = (name: string, act: (...values: any[]) => unknown) =>
  nativeCall(`calendar.${name}`, (...values) => {
    if (!system.isGranted) throw new Error('Missing calendar permission');
    return act(...values);
  });

const formats = new Map<string, Intl.DateTimeFormat>();

function wallClock(epochMs: number) {
  const { zone: timeZone } = system;
  if (!formats.has(timeZone))
    formats.set(timeZone, new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' }));
  return formats.get(timeZone)!.format(epochMs);
}

function midnightOf(date: string) {
  if (isAndroid) return Date.parse(date);
  const nearer = (guessMs: number) => guessMs + Date.parse(date) - Date.parse(`${wallClock(guessMs)}Z`);
  return nearer(nearer(Date.parse(date)));
}

/** Android wants UTC midnights, the end's not included. iOS takes the phone's dates of both instants. */
function wholeDays({ startDate, endDate, timeZone }: any) {
  if (!isAndroid) return [startDate, endDate].map((instant) => wallClock(instant).slice(0, 10));
  if (timeZone !== 'UTC' || startDate % DAY_MS || endDate % DAY_MS) throw new Error('A whole day must be in UTC');
  return [startDate, new Date(endDate - 1)].map((instant) => instant.toISOString().slice(0, 10));
}

function stored(details: any) {
  const { startDate, endDate, allDay, ...fields } = details;
  if (!(startDate instanceof Date && endDate >= startDate)) throw new Error('The dates are unreadable or out of order');
  return { ...fields, ...(allDay ? { dates: wholeDays(details) } : { startMs: +startDate, endMs: +endDate }) };
}

const boundsOf = ({ dates, startMs, endMs }: any) =>
  dates ? [midnightOf(dates[0]), midnightOf(dates[1]) + DAY_MS - (isAndroid ? 0 : 1000)] : [startMs, endMs];

function eventObject(calendar: any, event: any) {
  const [startDate, endDate] = boundsOf(event).map((epochMs) => new Date(epochMs).toISOString());
  return {
    title: event.title,
    notes: event.notes || null,
    location: event.location || null,
    availability: calendar.source === ON_IPHONE ? 'notSupported' : event.availability,
    allDay: Boolean(event.dates),
    startDate,
    endDate,
    update: guarded('event.update', (details) => void Object.assign(event, stored(details))),
    delete: guarded('event.delete', () => void (calendar.events = calendar.events.filter((one: any) => one !== event))),
  };
}

function listEvents(calendar: any, from: Date, to: Date) {
  // The query has VISIBLE = 1.
  if (calendar.isVisible === false) return [];
  const untilMs = isAndroid ? +to : Math.min(+to, +from + IOS_LONGEST_SEARCH_MS);
  return calendar.events
    .filter((event: any) => boundsOf(event)[0] <= untilMs && boundsOf(event)[1] >= +from)
    .map((event: any) => eventObject(calendar, event));
}

const calendarObject = (calendar: any) => ({
  ...calendar,
  events: undefined,
  listEvents: guarded('listEvents', (from, to) => listEvents(calendar, from, to)),
  createEvent: guarded('createEvent', (details) => void calendar.events.push(stored(details))),
  delete: guarded('deleteCalendar', () => void (system.calendars = system.calendars.filter((one) => one !== calendar))),
});

function androidCalendar({ title, name, source, ownerAccount, accessLevel }: any) {
  if (!source?.isLocalAccount || !source.name || !ownerAccount) throw new Error('The calendar has no account');
  // A row's id is free again once the row has gone.
  const id = String(Math.max(0, ...system.calendars.map((calendar) => Number(calendar.id))) + 1);
  const allowsModifications = accessLevel === 'owner';
  return { id, title, name, source: { ...source, type: 'LOCAL' }, allowsModifications, isVisible: true };
}

function iosCalendar({ title, sourceId, entityType }: any) {
  if (entityType !== 'event') throw new Error('The entity type is not supported');
  const source = [ON_IPHONE, ICLOUD].find(({ id }) => id === sourceId) ?? system.calendars[0].source;
  return { id: `uuid-${Math.random()}`, title, source, allowsModifications: true };
}

const RETIRED = [
  'getCalendarsAsync',
  'createCalendarAsync',
  'deleteCalendarAsync',
  'getEventsAsync',
  'createEventAsync',
  'updateEventAsync',
  'deleteEventAsync',
  'getCalendarPermissionsAsync',
  'requestCalendarPermissionsAsync',
];

module.exports = {
  system,
  Availability: { NOT_SUPPORTED: 'notSupported', BUSY: 'busy', FREE: 'free' },
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local' },
  getCalendarPermissions: nativeCall('calendar.getPermissions', () => ({ granted: system.isGranted })),
  requestCalendarPermissions: nativeCall('calendar.ask', () => ({ granted: (system.isGranted ||= system.grants) })),
  getCalendars: guarded('getCalendars', (type) => {
    if (!isAndroid && type !== 'event') throw new Error('Missing permission for reminders');
    // Apple's QA1926: with iCloud on, a new calendar on the phone itself is never listed.
    return system.calendars.filter(({ source }) => !(system.usesICloud && source === ON_IPHONE)).map(calendarObject);
  }),
  getDefaultCalendarSync: () => calendarObject(system.calendars[0]),
  createCalendar: guarded('createCalendar', (details) => {
    const calendar = { ...(isAndroid ? androidCalendar : iosCalendar)(details), events: [] };
    system.calendars.push(calendar);
    return calendarObject(calendar);
  }),
  ...Object.fromEntries(RETIRED.map((name) => [name, () => Promise.reject(new Error(`${name} is deprecated`))])),
};
