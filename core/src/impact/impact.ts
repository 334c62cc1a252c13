// What a change can mean for the person. Each kind is one sentence of the summary.
import type { DateRange, DutyDay, HourLimit, Job } from '../contract';
import { DAY_MS, jstMidnight } from '../dates';
import type { Duty, Step } from '../duty';
import type { LimitLevel } from '../limits';
import type { Sides } from '../pairing';
import type { Stay } from '../whereabouts';

/** When a difference bears on the person. */
interface Timing {
  /** The roster's dates that it concerns. A sentence about one date names the first. */
  dates: string[];
  fromMs: number;
  untilMs: number;
}

/** `ordinal` counts from 1, where the duty's date holds more than one. */
export interface NumberedDuty {
  duty: Duty;
  ordinal?: number;
}

interface Shift extends Sides<Step>, NumberedDuty {
  kind: 'shift';
  edge: 'start' | 'end';
  /** Negative for earlier. */
  minutes: number;
  /** Work on the duty's date now begins earlier, even if the duty itself slipped there from the day before. */
  advancesDate: boolean;
}

type Difference =
  | ({ kind: 'callOut'; calls: Step[]; standby: Duty } & NumberedDuty)
  | Shift
  | ({ kind: 'newCall' | 'pickupRemoved' | 'reportRemoved' | 'intoDayOff'; step: Step } & NumberedDuty)
  | ({ kind: 'startPlace' | 'endPlace'; step: Step } & Sides<string> & NumberedDuty)
  | ({ kind: 'dutyAdded'; replaces?: 'OFF' | 'LEAVE'; earlierByMin?: number } & NumberedDuty)
  | { kind: 'dutyRemoved' | 'dutyMerged'; duty: Duty }
  | { kind: 'dayOffLost' | 'leaveLost' | 'dayOffGained' | 'leaveGained' | 'passportNeeded' | 'details' }
  | ({ kind: 'code' } & Sides<string>)
  | { kind: 'stayAdded'; stay: Stay; former?: Stay }
  | { kind: 'stayAltered'; stay: Stay; former: Stay }
  | { kind: 'stayRemoved'; stay: Stay }
  | { kind: 'jobsRemoved' | 'jobsAdded'; jobs: Job[] }
  | ({ kind: 'rerouted' | 'deadhead' | 'replaced' | 'retimed' | 'venue' | 'clock' } & Sides<Job>)
  | { kind: 'hotel' | 'note' | 'hotelRemoved' | 'noteRemoved'; day: DutyDay }
  | ({ kind: 'rest'; before?: number; after: number } & NumberedDuty)
  | ({ kind: 'hours'; limit: HourLimit; range: DateRange; level: LimitLevel; isWhole: boolean } & Sides<number>)
  | ({ kind: 'flightTime' } & Sides<number>)
  | { kind: 'nightsAway'; more: number };

export type Impact = Difference &
  Timing & {
    /** It holds only if the person's other pending changes are approved too. */
    needsOthers?: boolean;
    /** There is just one of those, so a sentence may say "both". */
    hasOneOther?: boolean;
  };

/** A time that moves by less than this is a small shift. */
export const SMALL_SHIFT_MIN = 15;

export const numbered = (duty: Duty, dutiesOfDate: Duty[]): NumberedDuty => ({
  duty,
  ordinal: dutiesOfDate.length > 1 ? dutiesOfDate.indexOf(duty) + 1 : undefined,
});

export const between = (dates: string[], ...epochs: number[]): Timing => ({
  dates: [...new Set(dates)],
  fromMs: Math.min(...epochs),
  untilMs: Math.max(...epochs),
});

export const during = ({ day, ready, end }: Duty) => between([day.date], ready.epochMs, end.epochMs);

export const throughout = (dates: string[]) =>
  between(dates, ...dates.flatMap((date) => [jstMidnight(date), jstMidnight(date) + DAY_MS]));
