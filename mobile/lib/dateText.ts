// The words for one date, shared by its card, its calendar cell and what a screen reader says of them.
import {
  asDuty,
  jobEnd,
  travels,
  type DateFacts,
  type Moment,
  type Proposal,
  type RosterContext,
  type DutyDay,
  type Holiday,
  type ZoneMode,
} from '@crewsched/core';
import { joinFacts, spokenDate, timeOnDate } from './format';
import { currentLanguage, t } from './i18n';
import { asSentences, spokenDuty, spokenTime } from './speech';

export interface DateDetails {
  day?: DutyDay;
  facts?: DateFacts;
  proposal?: Proposal;
  holiday?: Holiday;
  context: RosterContext;
}

type TimeText = (moment: Moment, mode: ZoneMode, date: string) => string;

export function tripLabel(facts: DateFacts | undefined): string | undefined {
  const { day, length } = facts?.trip ?? {};
  if (!day) return undefined;
  return length ? t('duty.tripDayOf', { day, length }) : t('duty.tripDay', { day });
}

/** The job of an earlier date's duty that ends on this one. */
export const carriedJob = (facts: DateFacts | undefined) => facts?.carriedOver?.jobs.at(-1);

export function arrivalLabel(facts: DateFacts | undefined, mode: ZoneMode, date: string, time: TimeText = timeOnDate) {
  const job = carriedJob(facts);
  if (!job) return undefined;
  const words = { name: job.flightNo ?? job.jobCode, airport: job.arrAirport, time: time(jobEnd(job), mode, date) };
  return t(travels(job) ? 'duty.arrivesAt' : 'duty.endsAt', words);
}

export function proposalLabel({ proposal, day, context }: DateDetails, mode: ZoneMode, time: TimeText = timeOnDate) {
  if (!proposal) return undefined;
  const { after } = proposal;
  const duty = asDuty(after, context);
  const isSameStart = duty?.start.utc === asDuty(day, context)?.start.utc;
  const effect = duty
    ? t(`pending.${duty.day.reportUtc ? 'report' : 'start'}${isSameStart ? 'Stays' : 'WouldBe'}`, {
        time: time(duty.start, mode, duty.day.date),
      })
    : after
      ? t('pending.wouldBe', { code: after.dutyCode })
      : t('pending.wouldGo');
  return joinFacts([t('pending.marker'), effect]);
}

export const dateSentence = (
  date: string,
  details: DateDetails,
  mode: ZoneMode,
  isToday: boolean,
  blankText?: string,
) =>
  asSentences([
    spokenDate(date),
    isToday && t('schedule.today'),
    details.holiday?.[currentLanguage()],
    tripLabel(details.facts),
    arrivalLabel(details.facts, mode, date, spokenTime),
    details.facts?.stayAt && t('duty.stayAt', { airport: details.facts.stayAt }),
    details.day ? spokenDuty(details.day, mode) : blankText,
    proposalLabel(details, mode, spokenTime),
  ]);
