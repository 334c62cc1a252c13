// How each field of a day reads in a cell. A field that can differ does not compile until it has words here.
import {
  JST_OFFSET_MIN,
  boundsOf,
  stepOf,
  type DayField,
  type DayStepKind,
  type DutyDay,
  type Moment,
  type Sides,
  type ZoneMode,
} from '@crewsched/core';
import type { TFunction } from 'i18next';
import { joinFacts, markedTime, timeOnDate } from '@/lib/format';
import { stepLabel } from '@/lib/stepText';

/** The duty's code is a chip. */
export type TextField = Exclude<DayField, 'dutyCode'>;

type FieldText = (
  t: TFunction,
  day: DutyDay,
  mode: ZoneMode,
  sides: Partial<Sides<DutyDay>>,
) => string | false | null | undefined;

/** Only such a time needs its zone named in a cell. The selector above says it for any other. */
export const isForeignClock = ({ offsetMin }: Moment, mode: ZoneMode) => mode === 'LCL' && offsetMin !== JST_OFFSET_MIN;

/** The place is named where the other side's is another. A pick-up is from a hotel or home, and has none. */
const timeText =
  (kind: DayStepKind): FieldText =>
  (t, day, mode, sides) => {
    const step = stepOf(day, kind);
    if (!step) return undefined;
    if (isForeignClock(step, mode)) return stepLabel(t, step, timeOnDate(t, step, mode, day.date));
    const time = markedTime(step, mode, day.date);
    const other = day === sides.before ? sides.after : sides.before;
    const otherAirport = (other && stepOf(other, kind)?.airport) ?? step.airport;
    const isElsewhere = kind !== 'pickup' && step.airport && step.airport !== otherAirport;
    return stepLabel(t, step, isElsewhere ? t('time.atPlace', { time, airport: step.airport }) : time);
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
  tripId: (t, day, _mode, { before }) =>
    day.tripId ? t(day !== before && before?.tripId ? 'compare.otherTrip' : 'compare.trip') : lacking(t, day, 'noTrip'),
  stay: (_t, { stay }) => stay && joinFacts(Object.values(stay), '\n'),
  note: (_t, { note }) => note,
};
