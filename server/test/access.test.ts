// Walks the OpenAPI document, so a new route is covered, or fails here until it is given a case.
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  OFFICE_KEY,
  PASSWORD,
  createClient,
  flightDetails,
  flyingDay,
  ok,
  pdfFile,
  rosterDesk,
  startTestServer,
  upload,
} from './support';

const DATE = '2027-02-10';
const RANGE = `?from=${DATE}&to=${DATE}`;
const FLIGHT_ID = 'CS053-20270210-HND';

/** What another person gets on each crew route when they name the owner's things, and what the route needs to work. */
const CREW_ROUTES = {
  'GET /me': { gets: 200 },
  'PUT /me/device': { gets: 204, body: { token: 'their-own' } },
  'POST /auth/confirm-password': { gets: 204, body: { password: PASSWORD } },
  'POST /auth/sign-out': { gets: 204 },
  'GET /schedule': { gets: 200, query: RANGE },
  'GET /flights': { gets: 200, query: RANGE },
  'GET /flights/{id}': { gets: 404 },
  'GET /changes': { gets: 200 },
  'GET /changes/{id}': { gets: 404 },
  'POST /changes/{id}/close-attempt': { gets: 404, body: { attemptId: 'first' } },
  'POST /changes/{id}/approve': { gets: 404, body: { password: PASSWORD } },
  'POST /changes/{id}/seen': { gets: 404 },
  'GET /sync': { gets: 200 },
  'GET /codes': { gets: 200 },
  'GET /places': { gets: 200 },
  'GET /holidays': { gets: 200, query: RANGE },
  'GET /notices': { gets: 200 },
  'GET /notices/{id}': { gets: 200 },
  'POST /notices/{id}/read': { gets: 200 },
  'GET /contact-categories': { gets: 200 },
  'GET /conversations': { gets: 200 },
  'POST /conversations': { gets: 200, body: { desk: 'Scheduling' } },
  'GET /conversations/{id}': { gets: 404 },
  'GET /conversations/{id}/messages': { gets: 404 },
  'POST /conversations/{id}/read': { gets: 404, body: { upTo: 'any' } },
  'GET /unread': { gets: 200 },
  'POST /attachments': { gets: 400 },
  'GET /attachments/{id}': { gets: 404 },
};

let server;
let owner;
let other;
let ids;
let operations;
beforeAll(async () => {
  server = await startTestServer();
  owner = await server.addCrew('OWNER');
  other = await server.addCrew('OTHER');
  const desk = rosterDesk(server.office, owner);
  await desk.send([flyingDay(DATE)]);
  await ok(server.office.put(`/flights/${FLIGHT_ID}`, flightDetails(DATE)));
  await ok(server.office.put('/notices/N1', { senderName: 'Safety', title: 'For all', body: '' }));
  ids = {
    crew: owner.id,
    flights: FLIGHT_ID,
    notices: 'N1',
    changes: (await desk.send([flyingDay(DATE, '08:00')])).changeId,
    conversations: (await ok(owner.post('/conversations', { desk: 'Scheduling' }))).id,
    attachments: (await ok(upload(server.office, pdfFile()))).id,
  };
  await ok(server.office.post(`/conversations/${ids.conversations}/messages`, { attachmentId: ids.attachments }));

  const { paths } = await ok(server.anonymous.get('/openapi.json'));
  operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('/api', '')}`),
  );
});
afterAll(() => server.close());

const OPEN_ROUTES = ['GET /health', 'GET /openapi.json', 'POST /auth/activate'];
const officeRoutes = () => operations.filter((operation) => operation.includes(' /office/'));
const crewRoutes = () => operations.filter((operation) => ![...OPEN_ROUTES, ...officeRoutes()].includes(operation));

function call(operation, token) {
  const [method, template] = operation.split(' ');
  const { query = '', body } = CREW_ROUTES[operation] ?? {};
  const path = template.replace(
    /(\w+)\/\{\w+\}/g,
    (_match, kind) => `${kind}/${ids[kind] ?? expect.unreachable(kind)}`,
  );
  return createClient(`${server.url}/api`, token).call(method, path + query, body);
}

async function expectRefused(routes, token) {
  expect(routes.length).toBeGreaterThan(10);
  for (const operation of routes) {
    const { status, body } = await call(operation, token);
    expect([status, body.code], operation).toEqual([401, 'UNAUTHORIZED']);
  }
}

test.each([undefined, 'made-up'])('with the token %s, every route but the three open ones is refused', (token) =>
  expectRefused([...crewRoutes(), ...officeRoutes()], token),
);

test('a crew token opens no office route', () => expectRefused(officeRoutes(), owner.token));

test('the office key opens no crew route', () => expectRefused(crewRoutes(), OFFICE_KEY));

test("another person's token shows and changes nothing of the owner's", async () => {
  expect(crewRoutes().sort()).toEqual(Object.keys(CREW_ROUTES).sort());
  const reads = crewRoutes().filter((operation) => operation.startsWith('GET'));
  const ownersView = () => Promise.all(reads.map((operation) => ok(call(operation, owner.token))));
  const before = await ownersView();
  const { notices, ...secrets } = ids;

  for (const operation of crewRoutes()) {
    const { status, body } = await call(operation, other.token);
    expect(status, operation).toBe(CREW_ROUTES[operation].gets);
    for (const secret of Object.values(secrets)) expect(JSON.stringify(body), operation).not.toContain(secret);
    if (operation === 'POST /auth/sign-out') other = await server.signIn(other.id);
  }
  expect(await ownersView()).toEqual(before);
});
