// What a screen reader says. Markers such as "−1" and arrows become words.
import {
  jobEnd,
  jobStart,
  newsOf,
  readClock,
  stepsOf,
  type DutyDay,
  type Job,
  type Moment,
  type RosterContext,
  type ZoneMode,
} from '@crewsched/core';
import type { TFunction } from 'i18next';
import { joinFacts, zoneLabel } from './format';
import { newsFacts } from './newsText';
import { jobName, stepLabel } from './stepText';

export function spokenTime(t: TFunction, moment: Moment, mode: ZoneMode, dutyDate: string): string {
  const { time, dayShift } = readClock(moment, mode, dutyDate);
  const shift =
    dayShift !== 0 && t(dayShift < 0 ? 'time.daysEarlier' : 'time.daysLater', { count: Math.abs(dayShift) });
  return joinFacts([time, zoneLabel(t, moment, mode), shift], ' ');
}

export const spokenJob = (t: TFunction, job: Job, mode: ZoneMode, dutyDate: string) =>
  t(job.depAirport === job.arrAirport ? 'speech.groundJob' : 'speech.flight', {
    name: joinFacts([jobName(job), job.deadhead && t('duty.deadhead'), job.place], ' '),
    from: job.depAirport,
    to: job.arrAirport,
    start: spokenTime(t, jobStart(job), mode, dutyDate),
    end: spokenTime(t, jobEnd(job), mode, dutyDate),
  });

export function spokenDuty(t: TFunction, day: DutyDay, mode: ZoneMode, context: RosterContext): string {
  const timeText = (moment: Moment) => spokenTime(t, moment, mode, day.date);
  const steps = stepsOf(day).filter(({ kind }) => kind !== 'jobEnd');
  return asSentences(t, [
    day.dutyCode,
    ...steps.flatMap((step) => {
      if (!step.job) return stepLabel(t, step, timeText(step));
      const news = newsOf(step.job);
      return [spokenJob(t, step.job, mode, day.date), ...(news ? newsFacts(t, news, timeText, context) : [])];
    }),
    day.passportRequired && t('duty.passport'),
    day.mealProvided && t('duty.meal'),
    day.hasMemo && t('duty.memo'),
  ]);
}

export const asSentences = (t: TFunction, parts: Parameters<typeof joinFacts>[0]) =>
  joinFacts(parts, t('speech.separator'));
