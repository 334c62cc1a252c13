import { asDuty, daysByDate, jobEnd, stepsOf, type DutyDay, type RosterContext, type Step } from '@crewsched/core';
import { uuid } from 'expo-modules-core';
import type { TFunction } from 'i18next';
import ical, { ICalEventStatus } from 'ical-generator';
import { joinFacts, momentLabel, routeLabel } from '@/lib/format';
import { jobName, stepLabel } from '@/lib/stepText';

// ical-generator calls crypto.randomUUID even for an event that has an id, and Hermes has no crypto.
globalThis.crypto ??= { randomUUID: uuid.v4 } as Crypto;

const itinerary = ({ jobs }: DutyDay) =>
  jobs
    .flatMap((job) => [job.depAirport, job.arrAirport])
    .filter((airport, index, all) => airport !== all[index - 1])
    .join('–');

function stepLine(t: TFunction, step: Step): string {
  const { job } = step;
  const time = momentLabel(t, step, 'LCL');
  if (!job) return stepLabel(t, step, time);
  const times = `${time} – ${momentLabel(t, jobEnd(job), 'LCL')}`;
  return joinFacts([jobName(job), routeLabel(job), job.place, job.deadhead && t('duty.deadhead'), times]);
}

const details = (t: TFunction, day: DutyDay) =>
  joinFacts(
    [
      ...stepsOf(day)
        .filter(({ kind }) => kind !== 'jobEnd')
        .map((step) => stepLine(t, step)),
      day.passportRequired && t('duty.passport'),
      day.stay && t('duty.hotel', { hotel: joinFacts(Object.values(day.stay)) }),
      day.note,
    ],
    '\n',
  );

/** Calendars keep the event with the highest sequence. It counts seconds from here, and must fit 31 bits. */
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0);

export const sequenceAt = (now: number) => Math.floor((now - SEQUENCE_EPOCH_MS) / 1000);

interface Contents {
  days: DutyDay[];
  /** Every event that a calendar may hold for these dates. Those that `days` lack are cancelled. */
  eventIds: string[];
  /** Not the day's version, which starts again when a blank date is filled. */
  sequence: number;
  isPending(date: string): boolean;
}

/** An event's id is the person, the date and the duty's turn on it, so importing again updates it whatever it became. */
const byEventId = (days: DutyDay[]) =>
  [...daysByDate(days)].flatMap(([date, duties]) =>
    duties.map(
      (day, index) =>
        [`${date}${index ? `.${index + 1}` : ''}-${encodeURIComponent(day.userId)}@crewsched`, day] as const,
    ),
  );

export const eventIdsOf = (days: DutyDay[]) => byEventId(days).map(([id]) => id);

const dateOfEvent = (id: string) => id.slice(0, 'YYYY-MM-DD'.length);

/** One event for each duty or free day. */
export function calendarFile(
  t: TFunction,
  { days, eventIds, sequence, isPending }: Contents,
  context: RosterContext,
  now: number,
): string {
  const calendar = ical({ prodId: { company: 'crewsched', product: 'Crew Schedule' } });
  const revision = { sequence, stamp: new Date(now) };
  const allDay = (date: string) => ({ start: new Date(date), allDay: true });
  const current = new Map<string, DutyDay>(byEventId(days));
  for (const id of eventIds) {
    if (current.has(id)) continue;
    const date = dateOfEvent(id);
    // Some calendars show a cancelled event, so it says what is true.
    const summary = t(days.some((day) => day.date === date) ? 'export.oneDutyFewer' : 'blank.ready');
    calendar.createEvent({ id, ...revision, ...allDay(date), status: ICalEventStatus.CANCELLED, summary });
  }
  for (const [id, day] of current) {
    const duty = asDuty(day, context);
    calendar.createEvent({
      id,
      ...revision,
      summary: joinFacts([day.dutyCode, itinerary(day), isPending(day.date) && `(${t('pending.marker')})`], ' '),
      description: details(t, day) || null,
      location: (duty && joinFacts([duty.start.airport, day.jobs[0]?.place], ', ')) || null,
      ...(duty ? { start: new Date(duty.start.utc), end: new Date(duty.end.utc) } : allDay(day.date)),
    });
  }
  return calendar.toString();
}
