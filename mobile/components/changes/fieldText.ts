// How each field of a day reads in a cell. A field that can differ does not compile until it has words here.
import { boundsOf, stepOf, type DayField, type DayStepKind, type DutyDay, type ZoneMode } from '@crewsched/core';
import { joinFacts, timeOnDate } from '@/lib/format';
import { t } from '@/lib/i18n';
import { stepLabel } from '@/lib/stepText';

/** The duty's code is a chip. */
export type TextField = Exclude<DayField, 'dutyCode'>;

type FieldText = (day: DutyDay, mode: ZoneMode, former?: DutyDay) => string | false | null | undefined;

const timeText =
  (kind: DayStepKind): FieldText =>
  (day, mode) => {
    const step = stepOf(day, kind);
    return step && stepLabel(step, timeOnDate(step, mode, day.date));
  };

/** It goes without saying that a day off has no meal. */
const lacking = (day: DutyDay, key: 'noPassport' | 'noMeal' | 'noTrip') => boundsOf(day) && t(`compare.${key}`);

export const FIELD_TEXT: Record<TextField, FieldText> = {
  pickupUtc: timeText('pickup'),
  reportUtc: timeText('report'),
  releaseUtc: timeText('release'),
  passportRequired: (day) => (day.passportRequired ? t('duty.passport') : lacking(day, 'noPassport')),
  mealProvided: (day) => (day.mealProvided ? t('duty.meal') : lacking(day, 'noMeal')),
  tripId: (day, _mode, former) =>
    day.tripId ? t(former?.tripId ? 'compare.otherTrip' : 'compare.trip') : lacking(day, 'noTrip'),
  stay: ({ stay }) => stay && joinFacts(Object.values(stay), '\n'),
  note: ({ note }) => note,
};
