// Crew systems export a free day as if it were a job from midnight to midnight.
import {
  DAY_MS,
  HOUR_MS,
  JST_OFFSET_MIN,
  MINUTE_MS,
  dateAt,
  hasFreeCode,
  normalizeIdentifier,
  rosterContext,
  type CodeDefinition,
} from '@crewsched/core';
import { localOffset, resolveTime, type FileClock } from './instants';
import { LineRefusal } from './problems';
import { statedAirport } from './timetable';
import type { TimeCell, WrittenDuty, WrittenJob } from './written-duty';

const USUAL_FREE_CODES = /^(OFF|DAY ?OFF|D\/?O|A\/?L|LEAVE|LVE|VAC|休み?|休日|公休|休暇|年休|有休|有給)$/;

export type FreeCodeTest = (code: string) => boolean;

/** The company's own definition decides. A code with none is free only if it can hardly mean anything else. */
export function freeCodeTest(codes: CodeDefinition[]): FreeCodeTest {
  const context = rosterContext(codes);
  return (dutyCode) =>
    context.definitionOf('DUTY', dutyCode)
      ? hasFreeCode({ dutyCode }, context)
      : USUAL_FREE_CODES.test(normalizeIdentifier(dutyCode));
}

/** The date that two times span whole: where they are, in Japan, or on the file's clock. */
function dateSpanned(opens: TimeCell, closes: TimeCell, duty: WrittenDuty, clock: FileClock): string | undefined {
  const airport = statedAirport(duty) ?? clock.base;
  const startMs = resolveTime(opens, airport, clock, duty.rowDate).epochMs;
  const endMs = resolveTime(closes, airport, clock, duty.rowDate, startMs + HOUR_MS).epochMs;
  for (const offsetMin of [undefined, JST_OFFSET_MIN, clock.fixedOffsetMin]) {
    const wall = (epochMs: number) => epochMs + (offsetMin ?? localOffset(airport, epochMs, clock)) * MINUTE_MS;
    const shortfall = wall(startMs) + DAY_MS - wall(endMs);
    if (wall(startMs) % DAY_MS === 0 && [0, MINUTE_MS].includes(shortfall)) return dateAt(wall(startMs), 0);
  }
  return undefined;
}

const staysPut = ({ flightNo, deadhead, from, to }: WrittenJob) =>
  !flightNo && !deadhead && (!from || !to || from === to);

/** The date of a free day whose times say only that it lasts all day. Undefined for anything else. */
export function wholeFreeDate(duty: WrittenDuty, clock: FileClock, isFreeCode: FreeCodeTest): string | undefined {
  const { dutyCode, pickup, report, release, jobs } = duty;
  const [job] = jobs;
  if (pickup || jobs.length > 1 || !isFreeCode(dutyCode)) return undefined;
  if (job && !(staysPut(job) && isFreeCode(job.jobCode))) return undefined;

  const spanned = (opens?: TimeCell, closes?: TimeCell) => opens && closes && dateSpanned(opens, closes, duty, clock);
  const date = spanned(report ?? job?.start, release ?? job?.end);
  if (!date || (job && spanned(job.start, job.end) !== date)) return undefined;
  if (job?.place) throw new LineRefusal(job.line, `"place" is for a job, and ${dutyCode} is a free day. Use "note"`);
  return date;
}
