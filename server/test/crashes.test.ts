import { datesIn } from '@crewsched/core';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createStorage, crewClient, flyingDay, ok, rosterDesk } from './support';
import { buildCommand } from './support/command';

// The real clock runs here, so the dates lie far ahead.
const RANGE = { from: '2090-03-01', to: '2090-03-31' };
const KILLS = 20;

/** Every day of an edition has its number as its trip, so a half-written one shows as a mix. */
const edition = (number) => datesIn(RANGE).map((date) => flyingDay(date, '10:00', { tripId: String(number) }));
function editionOf(days) {
  expect(days).toHaveLength(31);
  expect(new Set(days.map(({ tripId }) => tripId)).size).toBe(1);
  return Number(days[0].tripId);
}

async function readPages(client, path, cursorAfter) {
  const items = [];
  for (let cursor = ''; ; cursor = cursorAfter(items.at(-1))) {
    const page = await ok(client.get(`${path}?limit=200${cursor}`));
    if (page.length === 0) return items;
    items.push(...page);
  }
}

let command;
beforeAll(async () => void (command = await buildCommand()));
afterAll(() => command.remove());

test('twenty kill -9s during publishing, approval and chat lose nothing acknowledged, and leave nothing half done', async () => {
  const storage = await createStorage();
  let server = await command.serve(storage);
  onTestFinished(() => server.stop('SIGKILL').then(storage.remove));

  const people = [];
  for (const approves of [false, true]) {
    const crew = await server.addCrew();
    await rosterDesk(server.office, crew).send(edition(0));
    people.push({ crew, approves, tried: 0, sent: 0, approved: 0 });
  }
  const conversation = await ok(people[0].crew.post('/conversations', { desk: 'Scheduling' }));
  const messagesPath = `/conversations/${conversation.id}/messages`;
  const acknowledged = new Set();

  const phoneOf = ({ crew }) => crewClient(server.url, crew.id, crew.token);
  const deskOf = (person) => rosterDesk(server.office, phoneOf(person));

  async function publish(person) {
    for (const desk = deskOf(person); ;) {
      const { changeId } = await desk.send(edition((person.tried += 1)));
      person.sent = person.tried;
      if (!person.approves) continue;
      await ok(desk.approve(changeId));
      person.approved = person.sent;
    }
  }
  async function chat() {
    for (const socket = await phoneOf(people[0]).connect(); ;) {
      socket.send({ type: 'send', conversationId: conversation.id, text: '了解しました', clientId: randomUUID() });
      acknowledged.add((await socket.next('ack')).message.id);
      acknowledged.add((await ok(server.office.post(messagesPath, { text: 'Thanks' }))).id);
    }
  }

  async function checkWhatSurvived() {
    const events = await readPages(server.office, '/events', ({ seq }) => `&after=${seq}`);
    for (const person of people) {
      const desk = deskOf(person);
      const schedule = await desk.schedule(RANGE);
      const pending = await desk.pending();
      const approved = editionOf(schedule);
      expect(approved).toBeGreaterThanOrEqual(person.approved);
      expect(pending.length).toBeLessThanOrEqual(1);
      expect(editionOf(pending[0]?.before ?? schedule)).toBe(approved);
      expect(editionOf(pending[0]?.after ?? schedule)).toSatisfy((last) => last >= person.sent && last <= person.tried);
    }
    const approvals = await ok(server.office.get('/changes?status=APPROVED'));
    expect(editionOf(await deskOf(people[1]).schedule(RANGE))).toBe(editionOf(approvals[0].after));
    expect(events.flatMap(({ changeId }) => changeId ?? [])).toEqual(approvals.map(({ id }) => id).reverse());

    const messages = (await readPages(phoneOf(people[0]), messagesPath, ({ id }) => `&before=${id}`)).reverse();
    const stored = new Set(messages.map(({ id }) => id));
    expect([...acknowledged].filter((id) => !stored.has(id))).toEqual([]);
    expect(events.flatMap(({ message }) => message?.id ?? [])).toEqual(
      messages.filter(({ fromCrew }) => fromCrew).map(({ id }) => id),
    );
  }

  for (let kill = 0; kill < KILLS; kill += 1) {
    const progress = () => [people[0].sent, people[1].approved, acknowledged.size];
    const before = progress();
    const work = Promise.allSettled([...people.map(publish), chat()]);
    await vi.waitUntil(() => progress().every((count, index) => count > before[index]), {
      timeout: 30_000,
      interval: 5,
    });
    await setTimeout((kill * 7) % 40);
    await server.stop('SIGKILL');
    // Each writer must have been stopped by the kill, and not by a refusal.
    for (const { reason } of await work) expect(reason.message).toMatch(/fetch failed|terminated|socket closed/);
    server = await command.serve(storage);
    await checkWhatSurvived();
  }
}, 240_000);

test('a kill -9 during a call for many people leaves each roster whole or untouched, and the same call finishes it', async () => {
  const storage = await createStorage();
  let server = await command.serve(storage);
  onTestFinished(() => server.stop('SIGKILL').then(storage.remove));
  const ranges = Array.from({ length: 100 }, (_, index) => ({ accountId: `C${index}`, ...RANGE }));
  await Promise.all(ranges.map(({ accountId }) => server.putCrew(accountId, { password: undefined })));
  const rosters = ranges.map((range) => ({ ...range, days: edition(1), issuedBy: 'Sato' }));
  const dayCounts = async () => (await ok(server.office.post('/rosters/read', ranges))).map(({ days }) => days.length);

  const socket = await (await server.addCrew('C0')).connect();
  const cut = expect(server.office.put('/rosters', rosters)).rejects.toThrow('fetch failed');
  await socket.next('alert');
  await server.stop('SIGKILL');
  await cut;

  server = await command.serve(storage);
  const survived = await dayCounts();
  expect([...new Set(survived)]).toEqual([31, 0]);
  const results = await ok(server.office.put('/rosters', rosters));
  expect(results.map(({ published, changeId }) => [published, changeId])).toEqual(
    survived.map((days) => [31 - days, null]),
  );
  expect(await dayCounts()).toEqual(ranges.map(() => 31));
});
