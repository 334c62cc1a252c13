import { uuid } from 'expo-modules-core';
import type { TFunction } from 'i18next';
import ical, { ICalEventStatus, ICalEventTransparency } from 'ical-generator';
import { dateOfEvent, isStayKey, type RosterEvent } from '@/lib/calendarEvents';

// ical-generator calls crypto.randomUUID even for an event that has an id, and Hermes has no crypto.
globalThis.crypto ??= { randomUUID: uuid.v4 } as Crypto;

/** Calendars keep the event with the highest sequence. It counts seconds from here, and must fit 31 bits. */
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0);

export const sequenceAt = (now: number) => Math.floor((now - SEQUENCE_EPOCH_MS) / 1000);

/** An event's id is its key and then this, so importing again updates it. */
export const idSuffixFor = (userId: string) => `-${encodeURIComponent(userId)}@crewsched`;

interface Contents {
  userId: string;
  events: RosterEvent[];
  /** Events that a calendar may hold from an earlier file. */
  cancelledKeys: string[];
  /** Not the day's version, which starts again when a blank date is filled. */
  sequence: number;
}

/** Some calendars show a cancelled event, so it says what is true. */
function cancelledTitle(t: TFunction, key: string, events: RosterEvent[]): string {
  if (isStayKey(key)) return t('export.stayRemoved');
  return t(events.some((event) => event.key === dateOfEvent(key)) ? 'export.oneDutyFewer' : 'blank.ready');
}

export function calendarFile(t: TFunction, { userId, events, cancelledKeys, sequence }: Contents, now: number): string {
  const calendar = ical({ prodId: { company: 'crewsched', product: 'Crew Schedule' } });
  const revisionOf = (key: string) => ({ id: key + idSuffixFor(userId), sequence, stamp: new Date(now) });
  const allDay = (key: string) => ({ start: new Date(dateOfEvent(key)), allDay: true });
  for (const key of cancelledKeys) {
    calendar.createEvent({
      ...revisionOf(key),
      ...allDay(key),
      summary: cancelledTitle(t, key, events),
      status: ICalEventStatus.CANCELLED,
      transparency: ICalEventTransparency.TRANSPARENT,
    });
  }
  for (const { key, title, notes, location, isFree, times } of events) {
    calendar.createEvent({
      ...revisionOf(key),
      ...(times ? { start: new Date(times.startMs), end: new Date(times.endMs) } : allDay(key)),
      summary: title,
      description: notes || null,
      location: location || null,
      transparency: isFree ? ICalEventTransparency.TRANSPARENT : ICalEventTransparency.OPAQUE,
    });
  }
  return calendar.toString();
}
