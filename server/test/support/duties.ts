import type { DayInput, JobInput } from '@crewsched/core';
import { jst } from './rosters';

export const feb = (day: number) => `2027-02-${String(day).padStart(2, '0')}`;

/**
 * From a line such as "DOM, HSB HND 06:00 HND 08:30, report 10:00, CS251 HND 11:00 FUK 13:00, release 13:30".
 * Times are JST, and hours past 23 run into the next day.
 */
export function dutyOn(date: string, line: string, fields: Partial<DayInput> = {}): DayInput {
  const [dutyCode = '', ...parts] = line.split(', ');
  const at = (time = '') => jst(date, '00:00', Number(time.slice(0, -3)) * 60 + Number(time.slice(-2)));
  const day: DayInput = { date, dutyCode, jobs: [] };
  for (const [name = '', ...words] of parts.map((part) => part.split(' '))) {
    const [depAirport = '', start, arrAirport, end, jobCode = 'FLT'] = words;
    if (name === 'pickup' || name === 'report' || name === 'release') day[`${name}Utc`] = at(words[0]);
    else {
      const what: Pick<JobInput, 'jobCode' | 'flightNo'> = /\d/.test(name)
        ? { jobCode, flightNo: name }
        : { jobCode: name };
      day.jobs.push({ ...what, depAirport, arrAirport, startUtc: at(start), endUtc: at(end) });
    }
  }
  return { ...day, ...fields };
}
