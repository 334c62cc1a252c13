// The words for one date, shared by its card, its calendar cell and what a screen reader says of them.
import {
  beginningOn,
  callsOf,
  headlinesFor,
  jstMidnight,
  travels,
  type DateFacts,
  type DutyDay,
  type Holiday,
  type Impact,
  type RosterContext,
  type ScheduleChange,
  type Step,
  type TripDay,
  type ZoneMode,
} from '@crewsched/core';
import type { TFunction } from 'i18next';
import { dayLabel, joinFacts, spokenDate, timeOnDate } from './format';
import { languageOf } from './i18n';
import { dateNamer, plainSentence } from './impactText';
import { stayLabel } from './placeText';
import { asSentences, spokenDuty, spokenTime } from './speech';
import { jobName, stepLabel, stepPhrase } from './stepText';

export interface DateDetails {
  date: string;
  days: DutyDay[];
  facts?: DateFacts;
  /** The pending change that would alter the date, and all that it means. */
  pendingChange?: ScheduleChange;
  pendingImpacts?: Impact[];
  /** Another date, where it is that date's duty that begins on this one and would alter. */
  pendingDate?: string;
  /** What has altered with no approval since the person last looked. */
  updates?: Impact[];
  holiday?: Holiday;
  context: RosterContext;
}

export function tripLabel(t: TFunction, trip: TripDay | undefined): string | undefined {
  const { day, length } = trip ?? {};
  if (!day) return undefined;
  return length ? t('duty.tripDayOf', { day, length }) : t('duty.tripDay', { day });
}

/** A date with a duty of its own shows that duty instead. */
export const idleStay = (facts: DateFacts | undefined) => (facts?.duties ? undefined : facts?.stay);

/** How an earlier date's duty ends on this one: with its last job, or only with its release. */
export function carriedStep(facts: DateFacts | undefined, date: string): Step | undefined {
  const lastJob = facts?.carriedOver?.steps.findLast(({ job }) => job);
  return lastJob && lastJob.epochMs > jstMidnight(date) ? lastJob : facts?.carriedOver?.end;
}

/** The parts of other dates' duties that fall on this one. */
export function spillLabels(
  t: TFunction,
  facts: DateFacts | undefined,
  mode: ZoneMode,
  date: string,
  time = timeOnDate,
) {
  const carried = carriedStep(facts, date);
  const early = beginningOn(facts, mode);
  const ending =
    carried?.job && travels(carried.job)
      ? t('duty.arrivesAt', {
          name: jobName(carried.job),
          airport: carried.airport,
          time: time(t, carried, mode, date),
        })
      : carried && stepLabel(t, carried, time(t, carried, mode, date));
  const beginning =
    early &&
    t('duty.beginsEarly', {
      day: dayLabel(t, early.day.date),
      step: callsOf(early)
        .map((call, index) => (index ? stepPhrase : stepLabel)(t, call, time(t, call, mode, date)))
        .join(t('common.comma')),
    });
  return { ending, beginning };
}

export function markerLabels(t: TFunction, details: DateDetails, mode: ZoneMode, now: number) {
  const { date, pendingChange, pendingDate, pendingImpacts = [], updates, context } = details;
  function label(marker: string, impacts: Impact[], nameDate: (date: string) => string) {
    const sentences = impacts.map((impact) => plainSentence(t, impact, { mode, context, now, nameDate }));
    return joinFacts([marker, sentences.join(`${t('speech.separator').trim()}\n`)]);
  }
  return {
    pending:
      pendingChange &&
      label(t('pending.marker'), headlinesFor(pendingDate ?? date, pendingImpacts, now), dateNamer(t, pendingChange)),
    updated: updates && label(t('updated.marker'), updates, (named) => dayLabel(t, named)),
  };
}

interface Occasion {
  mode: ZoneMode;
  now: number;
  isToday: boolean;
  blankText?: string;
}

export function dateSentence(t: TFunction, details: DateDetails, { mode, now, isToday, blankText }: Occasion) {
  const { date, days, facts, context } = details;
  const { ending, beginning } = spillLabels(t, facts, mode, date, spokenTime);
  const { pending, updated } = markerLabels(t, details, mode, now);
  const stay = idleStay(facts);
  const duties = days.flatMap((day) => {
    const stayAfter = facts?.duties?.[day.id]?.stayAfter;
    return [
      spokenDuty(t, day, mode, context),
      stayAfter && stayLabel(t, stayAfter, context),
      day.stay?.hotel,
      day.note,
    ];
  });
  return asSentences(t, [
    spokenDate(t, date),
    isToday && t('schedule.today'),
    details.holiday?.[languageOf(t)],
    tripLabel(t, facts?.trip),
    ending,
    stay && stayLabel(t, stay, context),
    days.length > 1 && t('duty.count', { value: days.length }),
    ...duties,
    blankText,
    beginning,
    updated,
    pending,
  ]);
}
