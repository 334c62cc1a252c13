import { asDuty, jobEnd, jobStart, type DutyDay, type Proposal, type RosterContext } from '@crewsched/core';
import ical from 'ical-generator';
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

/** One event for each date, whose id is the person and the date: importing again updates it, whatever the duty became. */
export function calendarFile(
  days: DutyDay[],
  proposals: Map<string, Proposal>,
  context: RosterContext,
  now: number,
): string {
  const calendar = ical({ prodId: { company: 'crewsched', product: 'Crew Schedule' } });
  for (const day of days) {
    const duty = asDuty(day, context);
    calendar.createEvent({
      id: `${day.date}-${encodeURIComponent(day.userId)}@crewsched`,
      sequence: day.version,
      stamp: new Date(now),
      summary: joinFacts(
        [day.dutyCode, itinerary(day), proposals.get(day.date)?.differs && `(${t('pending.marker')})`],
        ' ',
      ),
      description: details(day) || null,
      location: duty?.start.airport,
      ...(duty
        ? { start: new Date(duty.start.utc), end: new Date(duty.end.utc) }
        : { start: new Date(day.date), allDay: true }),
    });
  }
  return calendar.toString();
}
