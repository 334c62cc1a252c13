// Any order of publishing, correcting, postponing, withdrawing and reading, against what a person could have seen.
import { HOUR_MS, toInstant } from '@crewsched/core';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { showDueNotices } from '../src/resources/notices/publishing';
import { ok, startTestServer } from './support';

const steps = fc.array(
  fc.record({
    act: fc.constantFrom('send', 'send', 'postpone', 'withdraw', 'wait', 'look', 'report'),
    title: fc.constantFrom('A', 'B'),
  }),
  { minLength: 12, maxLength: 12 },
);

test('a notice is read only if its present text was seen, and alerts each time that it appears', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { office, clock } = server;
  const crew = await server.addCrew();
  const socket = await crew.connect();
  const statesMet = new Set();
  let runs = 0;

  async function play(script) {
    const id = `N${++runs}`;
    const send = (title, at) =>
      ok(office.put(`/notices/${id}`, { senderName: 'Ops', title, body: '', publishedAt: toInstant(at) }));
    // Each text that crew are shown is a new object.
    let shown;
    let waiting;
    let seen;
    for (const { act, title } of script) {
      const wasShown = Boolean(shown);
      if (act === 'send') {
        await send(title, clock.now());
        if (shown?.title !== title) shown = { title, read: false };
        waiting = undefined;
      } else if (act === 'postpone' || act === 'withdraw') {
        await (act === 'postpone' ? send(title, clock.now() + HOUR_MS) : office.delete(`/notices/${id}`));
        shown = undefined;
        waiting = act === 'postpone' ? { title, read: false } : undefined;
      } else if (act === 'wait') {
        clock.advance(HOUR_MS);
        await showDueNotices(server.services.database, clock.now());
        shown ??= waiting;
      } else if (act === 'report' && seen) {
        await crew.post(`/notices/${id}/read`, { revision: seen.revision });
        seen.text.read = true;
      }

      const { status, body } = await crew.get(`/notices/${id}`);
      if (act === 'look' && shown) seen = { text: shown, revision: body.revision };
      expect(status === 404 ? undefined : { title: body.title, read: body.read }).toEqual(shown);
      const { notices } = await ok(crew.get('/unread'));
      expect(notices.some((notice) => notice.id === id)).toBe(shown?.read === false);
      const alerts = (await socket.drain()).filter((frame) => frame.alert?.targetId === id);
      expect(alerts).toHaveLength(Number(!wasShown && Boolean(shown)));
      statesMet.add(shown?.read);
    }
  }

  await fc.assert(fc.asyncProperty(steps, play), { seed: 16, numRuns: 30 });
  expect(statesMet).toEqual(new Set([undefined, false, true]));
});
