// How each field of a day reads in a cell. A field that can differ does not compile until it has words here.
import { boundsOf, stepOf, type DayField, type DayStepKind, type DutyDay, type ZoneMode } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { joinFacts, timeOnDate } from '@/lib/format';
import { stepLabel } from '@/lib/stepText';

/** The duty's code is a chip. */
export type TextField = Exclude<DayField, 'dutyCode'>;

type FieldText = (t: TFunction, day: DutyDay, mode: ZoneMode, former?: DutyDay) => string | false | null | undefined;

const timeText =
  (kind: DayStepKind): FieldText =>
  (t, day, mode) => {
    const step = stepOf(day, kind);
    return step && stepLabel(t, step, timeOnDate(t, step, mode, day.date));
  };

/** It goes without saying that a day off has no meal. */
const lacking = (t: TFunction, day: DutyDay, key: 'noPassport' | 'noMeal' | 'noTrip') =>
  boundsOf(day) && t(`compare.${key}`);

export const FIELD_TEXT: Record<TextField, FieldText> = {
  pickupUtc: timeText('pickup'),
  reportUtc: timeText('report'),
  releaseUtc: timeText('release'),
  passportRequired: (t, day) => (day.passportRequired ? t('duty.passport') : lacking(t, day, 'noPassport')),
  mealProvided: (t, day) => (day.mealProvided ? t('duty.meal') : lacking(t, day, 'noMeal')),
  tripId: (t, day, _mode, former) =>
    day.tripId ? t(former?.tripId ? 'compare.otherTrip' : 'compare.trip') : lacking(t, day, 'noTrip'),
  stay: (_t, { stay }) => stay && joinFacts(Object.values(stay), '\n'),
  note: (_t, { note }) => note,
};
