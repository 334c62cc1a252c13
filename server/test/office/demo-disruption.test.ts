import { MINUTE_MS, addDays } from '@crewsched/core';
import { expect, onTestFinished, test } from 'vitest';
import { startDemo } from '../../src/commands/demo/demo';
import { DEMO_PASSWORD } from '../../src/commands/demo/people';
import { sendDemoEvent, sendTyphoon } from '../../src/commands/demo/send';
import { connectOffice, readSentRoster } from '../../src/commands/office/client';
import { createClock, jst, ok } from '../support';
import { expectFlyable, routeOf, signIn } from './demo-support';

const TODAY = '2027-09-30';

async function startAt(time: string) {
  const clock = createClock(jst(TODAY, time));
  const demo = await startDemo({ port: 0, now: clock.now });
  onTestFinished(demo.close);
  return { clock, demo, office: connectOffice(demo.url, demo.officeKey) };
}

test.each([
  ['00:00', 'FLT HND-FUK'],
  ['09:40', 'FLT HND-ITM, FLT ITM-FUK'],
  ['15:00', 'FLT HND-ITM, FLT ITM-HND; FLT HND-FUK'],
  ['23:58', 'FLT KIX-FUK'],
])('a typhoon at %s strikes the next flight to land, and can be played again', async (time, struck) => {
  const { clock, demo, office } = await startAt(time);
  const crew = await signIn(demo);
  async function play() {
    const changes = [];
    for await (const line of sendTyphoon(office, 0, clock.now)) {
      const [id] = /CHG-\w+/.exec(line) ?? [];
      if (id) changes.push(await ok(crew.post(`/changes/${id}/seen`)));
      clock.advance(MINUTE_MS);
    }
    expectFlyable(await readSentRoster(office, crew.id, { from: addDays(TODAY, -1), to: addDays(TODAY, 20) }));
    return changes;
  }

  const changes = await play();
  expect(changes.map(({ after }) => after.map(routeOf).join('; '))).toEqual(
    ['', '', '; DH FUK-HND', '', '; FLT FUK-HND'].map((nextDay) => struck + nextDay),
  );
  const last = changes[4];
  expect(last.reasons.slice(-5)).toEqual(
    changes.map(({ issuedAt, issuedBy, reason }) => ({ issuedAt, issuedBy, reason })),
  );
  expect(last.after.at(-2).jobs.at(-1).status).toMatchObject({ divertedTo: 'FUK' });
  const deadhead = changes[3].lastRead.days.at(-1).jobs[0];
  expect(await ok(crew.get(`/flights/${deadhead.flightId}`))).toMatchObject({ status: { cancelled: true } });

  await ok(crew.post(`/changes/${last.id}/approve`, { password: DEMO_PASSWORD }));
  expect(await play()).toHaveLength(5);
  // The first day of a three-day trip.
  clock.set(jst(addDays(TODAY, 7), time));
  expect(await play()).toHaveLength(5);
});

test('a delay, a diversion and a cancellation alert both people, every time', async () => {
  const { clock, demo, office } = await startAt('06:00');
  const sockets = await Promise.all([0, 1].map(async (index) => (await signIn(demo, index)).connect()));
  for (const what of ['delay', 'delay', 'divert', 'divert', 'cancel'] as const) {
    await sendDemoEvent(office, what, clock.now());
    expect(await Promise.all(sockets.map((socket) => socket.drain())), what).toEqual(
      ['CS013', 'CS110'].map((flightNo) => [
        { type: 'alert', alert: { type: 'flight_status', targetId: `${flightNo}-20270930-HND` } },
      ]),
    );
  }
});
