import { HOUR_MS, type DayInput, type DutyDay } from '@crewsched/core';
import { expect } from 'vitest';
import type { startDemo } from '../../src/commands/demo/demo';
import { DEMO_PASSWORD } from '../../src/commands/demo/people';
import { createClient, crewClient, ok } from '../support';

export type Demo = Awaited<ReturnType<typeof startDemo>>;

export async function signIn({ url, accounts }: Demo, index = 0) {
  const { accountId, code } = accounts[index]!;
  const activation = { accountId, code, password: DEMO_PASSWORD };
  const { token } = await ok(createClient(`${url}/api`).post('/auth/activate', activation));
  return crewClient(url, accountId, token);
}

/** The person is always where the job starts, has time to turn round, and rests between duties, in a hotel if away. */
export function expectFlyable(days: DayInput[]) {
  const faults = [];
  let airport = days.flatMap(({ jobs }) => jobs)[0]?.depAirport;
  let freeAt = -Infinity;
  for (const { date, pickupUtc, reportUtc, releaseUtc, stay, jobs } of days) {
    const readyAt = Math.min(
      ...[pickupUtc, reportUtc, jobs[0]?.startUtc].flatMap((utc) => (utc ? Date.parse(utc) : [])),
    );
    if (jobs.length === 0 && airport !== 'HND') faults.push(`${date}: a day off at ${airport}`);
    if (readyAt - freeAt < 10 * HOUR_MS) faults.push(`${date}: short rest`);
    if (Boolean(pickupUtc) === (airport === 'HND')) faults.push(`${date}: pick-up ${pickupUtc} at ${airport}`);
    for (const job of jobs) {
      if (job.depAirport !== airport) faults.push(`${date}: is at ${airport}, not ${job.depAirport}`);
      if (Date.parse(job.startUtc) - freeAt < HOUR_MS / 2) faults.push(`${date}: no time to turn round`);
      airport = job.arrAirport ?? job.depAirport;
      freeAt = Date.parse(job.endUtc);
    }
    if (Boolean(stay?.phone && stay.address) === (airport === 'HND'))
      faults.push(`${date}: hotel ${stay?.hotel} at ${airport}`);
    if (releaseUtc) freeAt = Date.parse(releaseUtc);
  }
  expect(faults).toEqual([]);
}

export const routeOf = ({ jobs }: DutyDay) =>
  jobs.map((job) => `${job.jobCode} ${job.depAirport}-${job.arrAirport}`).join(', ');
