import { asDuty, jobEnd, jobStart, type DutyDay, type Proposal, type RosterContext } from '@crewsched/core';
import ical, { ICalEventStatus } from 'ical-generator';
import { joinFacts, momentLabel, routeLabel } from './format';
import { t } from './i18n';

const itinerary = ({ jobs }: DutyDay) =>
  jobs
    .flatMap((job) => [job.depAirport, job.arrAirport])
    .filter((airport, index, all) => airport !== all[index - 1])
    .join('–');

const details = (day: DutyDay) =>
  joinFacts(
    [
      ...day.jobs.map((job) =>
        joinFacts([
          job.flightNo ?? job.jobCode,
          routeLabel(job),
          job.deadhead && t('duty.deadhead'),
          `${momentLabel(jobStart(job), 'LCL')} – ${momentLabel(jobEnd(job), 'LCL')}`,
        ]),
      ),
      day.passportRequired && t('duty.passport'),
    ],
    '\n',
  );

/** Calendars keep the event with the highest sequence. It counts seconds from here, and must fit 31 bits. */
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0);

interface Contents {
  days: DutyDay[];
  /** What each date held that a change has left blank. */
  removed: DutyDay[];
  proposals: Map<string, Proposal>;
}

/** One event for each date, whose id is the person and the date: importing again updates it, whatever the duty became. */
export function calendarFile({ days, removed, proposals }: Contents, context: RosterContext, now: number): string {
  const calendar = ical({ prodId: { company: 'crewsched', product: 'Crew Schedule' } });
  const identity = ({ date, userId }: DutyDay) => ({
    id: `${date}-${encodeURIComponent(userId)}@crewsched`,
    // Not the day's version, which starts again when a blank date is filled.
    sequence: Math.floor((now - SEQUENCE_EPOCH_MS) / 1000),
    stamp: new Date(now),
  });
  const allDay = ({ date }: DutyDay) => ({ start: new Date(date), allDay: true });
  for (const day of removed) {
    // Some calendars show a cancelled event, so it says what is true.
    const status = ICalEventStatus.CANCELLED;
    calendar.createEvent({ ...identity(day), ...allDay(day), status, summary: t('blank.ready') });
  }
  for (const day of days) {
    const duty = asDuty(day, context);
    calendar.createEvent({
      ...identity(day),
      summary: joinFacts(
        [day.dutyCode, itinerary(day), proposals.get(day.date)?.differs && `(${t('pending.marker')})`],
        ' ',
      ),
      description: details(day) || null,
      location: duty?.start.airport,
      ...(duty ? { start: new Date(duty.start.utc), end: new Date(duty.end.utc) } : allDay(day)),
    });
  }
  return calendar.toString();
}
