import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { suspendAccess } from '../src/resources/accounts/restored-sessions';
import { PASSWORD, dayOff, flyingDay, rosterDesk, startTestServer } from './support';

const verdict = (response, { password }) => response.end(JSON.stringify({ valid: password === PASSWORD }));

let server;
let crew;
let desk;
let changeId;
let answer;
let questions;
const log = [];
const crewSystem = createServer(async (request, response) => {
  const question = await json(request);
  questions.push({ ...question, authorization: request.headers.authorization });
  answer(response, question);
});

beforeAll(async () => {
  await once(crewSystem.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    crewSystem: { url: `http://127.0.0.1:${crewSystem.address().port}/check`, key: 'shared-key' },
    log: { write: (line) => log.push(line) },
  });
});
afterAll(async () => {
  await server.close();
  crewSystem.close();
});
beforeEach(async () => {
  answer = verdict;
  questions = [];
  crew = await server.addCrew(undefined, { password: undefined });
  desk = rosterDesk(server.office, crew);
  await desk.send([flyingDay('2027-02-10')]);
  ({ changeId } = await desk.send([dayOff('2027-02-10')]));
});

test('activation and approval both ask the crew system', async () => {
  expect((await desk.approve(changeId, 'wrong')).status).toBe(403);
  expect((await desk.approve(changeId)).status).toBe(200);
  const asked = { accountId: crew.id, authorization: 'Bearer shared-key' };
  expect(questions).toEqual([
    { ...asked, purpose: 'activation', password: PASSWORD },
    { ...asked, purpose: 'approval', password: 'wrong' },
    { ...asked, purpose: 'approval', password: PASSWORD },
  ]);
});

test('the server will not keep a password', async () => {
  await expect(server.putCrew('K1')).rejects.toThrow('password: is not kept');
});

test.each([
  ['an error', (response) => response.writeHead(500).end('{"valid":true}')],
  ['a refusal of our own key', (response) => response.writeHead(401).end()],
  ['a page that is not a verdict', (response) => response.end(`${PASSWORD} <html>`)],
  ['a redirect', (response) => response.writeHead(307, { location: '/elsewhere' }).end()],
  ['a dropped connection', (response) => response.destroy()],
])('%s is an outage, which costs no try and no code', async (_name, fault) => {
  const activation = { accountId: crew.id, password: PASSWORD, code: await server.issueCode(crew.id) };
  const outage = { status: 503, body: { code: 'CREW_SYSTEM_UNAVAILABLE' } };
  answer = fault;
  questions = [];
  for (let tries = 0; tries < 11; tries += 1) {
    expect(await desk.approve(changeId)).toMatchObject(outage);
    expect(await server.anonymous.post('/auth/activate', activation)).toMatchObject(outage);
  }
  expect(questions).toHaveLength(22);
  expect(log.join()).not.toContain(PASSWORD.slice(0, 9));

  answer = verdict;
  expect((await desk.approve(changeId, 'wrong')).body.triesLeft).toBe(2);
  expect((await server.anonymous.post('/auth/activate', activation)).status).toBe(200);
});

test('after a restore it checks the account password, and its outage costs no guess', async () => {
  await server.services.database.transact(suspendAccess);
  answer = (response) => response.writeHead(500).end();
  for (let tries = 0; tries < 6; tries += 1) expect((await crew.confirm()).status).toBe(503);
  answer = verdict;
  expect([(await crew.confirm('wrong')).status, (await crew.confirm()).status]).toEqual([403, 204]);
  expect(questions.at(-1)).toMatchObject({ accountId: crew.id, purpose: 'activation', password: PASSWORD });
});

test('a burst of guesses reaches the crew system three times', async () => {
  questions = [];
  await Promise.all(Array.from({ length: 10 }, () => desk.approve(changeId, 'wrong')));
  expect(questions).toHaveLength(3);
});

test.each([PASSWORD, 'wrong'])(
  'a change replaced during the check of "%s" gets 409, and costs no try',
  async (password) => {
    let newer;
    answer = async (response, question) => {
      newer ??= await desk.send([flyingDay('2027-02-10', '12:00')]);
      verdict(response, question);
    };
    expect((await desk.approve(changeId, password)).status).toBe(409);
    expect((await desk.approve(newer.changeId, 'wrong')).body.triesLeft).toBe(2);
  },
);
