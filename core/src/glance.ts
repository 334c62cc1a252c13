// One date of a change as two bars on one time axis.
import { readClock, type ClockReading, type Moment, type ZoneMode } from './clock';
import { SIDES, onBothSides, type DateComparison, type JobRow, type Side } from './comparison';
import { isStandbyJob, type RosterContext } from './context';
import type { Job } from './contract';
import { HOUR_MS, MINUTE_MS, jstMidnight, toInstant } from './dates';
import { asDuty } from './duty';
import { LONGEST_REST_TOLD_MIN } from './impact/stays';
import { travels } from './jobs';
import type { DatedJob, Sides } from './pairing';

export interface Interval {
  fromMs: number;
  untilMs: number;
}

export interface GlanceBlock extends Interval {
  job: Job;
  work: 'leg' | 'deadhead' | 'standby' | 'ground';
  verdict: JobRow['kind'];
}

export interface GlanceBar {
  /** From be-ready to end. That includes what an earlier date's duty takes of this one. */
  duties: Interval[];
  /** Longest first, so that a job inside a standby is drawn over it. */
  blocks: GlanceBlock[];
}

export interface GlanceAxis extends Interval {
  /** Evenly spaced whole hours, from one end to the other. */
  ticks: ClockReading[];
  /** An axis can follow only one clock. In LCL, that is the one where the date's work begins. */
  clock: Moment;
}

export interface Glance extends Sides<GlanceBar> {
  /** Absent when neither side has a duty. */
  axis?: GlanceAxis;
  /** The minutes before the date's first duty, where they differ and no day off lies in them. */
  rest?: Sides<number>;
}

/** More would not fit a 320 px screen. */
const MOST_TICKS = 5;

const HOURS_BETWEEN_TICKS = [1, 2, 3, 4, 5, 6, 8, 12, 24, 48];

function workOf({ job, day }: DatedJob, context: RosterContext): GlanceBlock['work'] {
  if (job.deadhead) return 'deadhead';
  if (travels(job)) return 'leg';
  return isStandbyJob(job, day, context) ? 'standby' : 'ground';
}

const blocksOf = ({ duties }: DateComparison, side: Side, context: RosterContext) =>
  duties
    .flatMap((duty) =>
      duty.rows.flatMap((row): GlanceBlock[] => {
        const item = row[side];
        if (!item || item.day !== duty[side]) return [];
        const { job, startMs } = item;
        return [
          { job, work: workOf(item, context), verdict: row.kind, fromMs: startMs, untilMs: Date.parse(job.endUtc) },
        ];
      }),
    )
    .sort((a, b) => b.untilMs - b.fromMs - (a.untilMs - a.fromMs));

function axisOver(intervals: Interval[], clock: Moment, mode: ZoneMode, date: string): GlanceAxis {
  const readAt = (epochMs: number) => readClock({ ...clock, utc: toInstant(epochMs) }, mode, date);
  const firstMs = Math.min(...intervals.map(({ fromMs }) => fromMs));
  // A whole hour on this clock, which in some zones is not one in UTC.
  const fromMs = (Math.floor(firstMs / MINUTE_MS) - Number(readAt(firstMs).time.slice(3))) * MINUTE_MS;
  const hours = Math.max(...intervals.map(({ untilMs }) => (untilMs - fromMs) / HOUR_MS), 1);
  const leastStep = Math.ceil(hours / (MOST_TICKS - 1));
  const step = HOURS_BETWEEN_TICKS.find((candidate) => candidate >= leastStep) ?? leastStep;
  const steps = Math.ceil(hours / step);
  const ticks = Array.from({ length: steps + 1 }, (_, index) => readAt(fromMs + index * step * HOUR_MS));
  return { fromMs, untilMs: fromMs + steps * step * HOUR_MS, ticks, clock };
}

export function glanceAt(compared: DateComparison, mode: ZoneMode, context: RosterContext): Glance {
  const { date, facts } = compared;
  const own = onBothSides((side) => compared.duties.flatMap((duty) => asDuty(duty[side], context) ?? []));
  const bars = onBothSides((side): GlanceBar => {
    const carried = facts[side]?.carriedOver;
    return {
      duties: [
        ...(carried ? [{ fromMs: jstMidnight(date), untilMs: carried.end.epochMs }] : []),
        ...own[side].map(({ ready, end }) => ({ fromMs: ready.epochMs, untilMs: end.epochMs })),
      ],
      blocks: blocksOf(compared, side, context),
    };
  });
  const clock = (own.after[0] ?? own.before[0])?.ready ?? (facts.after?.carriedOver ?? facts.before?.carriedOver)?.end;
  const intervals = SIDES.flatMap((side) => bars[side].duties);
  const rest = onBothSides((side) => compared.rest[side] ?? Infinity);
  const isRestTold =
    rest.before !== rest.after && SIDES.every((side) => rest[side] >= 0 && rest[side] < LONGEST_REST_TOLD_MIN);
  return { ...bars, axis: clock && axisOver(intervals, clock, mode, date), rest: isRestTold ? rest : undefined };
}
