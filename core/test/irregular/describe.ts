import type { DutyDay } from '../../src';
import { instantAt, minuteOf, offsetOf } from './world';

const inJapan = (utc: string) => instantAt(minuteOf(utc) + offsetOf('HND')).slice(8, 16);

/** A line for each day, in JST, so that a failure can be read. */
export const describeDays = (days: DutyDay[]) =>
  days
    .map((day) =>
      [
        `${day.date} ${day.id} ${day.dutyCode}`,
        day.pickupUtc && `pick-up ${inJapan(day.pickupUtc)}`,
        day.reportUtc && `report ${inJapan(day.reportUtc)}`,
        ...day.jobs.map(
          (job) =>
            `${job.flightNo ?? job.jobCode} ${job.depAirport} ${inJapan(job.startUtc)} ${job.arrAirport} ${inJapan(job.endUtc)}`,
        ),
        day.releaseUtc && `release ${inJapan(day.releaseUtc)}`,
      ]
        .filter(Boolean)
        .join(', '),
    )
    .join('\n');
