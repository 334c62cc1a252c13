import { afterAll, beforeAll, expect, test } from 'vitest';
import { OFFICE_KEY, flightDetails, flyingDay, jst, ok, pdfFile, rosterDesk, startTestServer, upload } from './support';

const DATE = '2027-02-10';
const FLIGHT_PATH = '/flights/CS053-20270210-HND';
const PERSON = { employeeNo: '1', displayName: 'Yui Sato', baseAirport: 'HND' };
const DAY = flyingDay(DATE, '10:00', { stay: { hotel: 'Chitose Inn' } });
const ROSTER = { from: DATE, to: DATE, issuedBy: 'Sato', days: [DAY] };
const FLIGHT = flightDetails(DATE, {
  crew: [{ name: 'Ito', position: 'CAP' }],
  jumpSeat: [{ name: 'Abe', affiliation: 'JCAB' }],
  links: [{ label: 'Chart', url: 'https://example.com/' }],
});

let server;
let crew;
beforeAll(async () => {
  server = await startTestServer();
  crew = await server.addCrew('C1');
});
afterAll(() => server.close());

const strayRefusal = (path, whose = '') => ({
  status: 400,
  body: { code: 'INVALID_REQUEST', message: `${path}: no field is named "${path.split('.').at(-1)}"${whose}` },
});

test('`isActive` is refused by name, and nothing is stored', async () => {
  expect(await server.office.put('/crew/C1', { ...PERSON, isActive: false })).toMatchObject(strayRefusal('isActive'));
  expect(await ok(server.office.get('/crew/C1'))).toMatchObject({ displayName: 'Crew C1', active: true });
});

test('`reportUTC` is refused by its day and name, and nothing is stored', async () => {
  const desk = rosterDesk(server.office, await server.addCrew());
  const { reportUtc, ...day } = DAY;
  const reply = await desk.trySend([flyingDay('2027-02-09'), { ...day, reportUTC: reportUtc }]);
  expect(reply).toMatchObject(strayRefusal('days[2027-02-10].reportUTC'));
  expect(await desk.schedule()).toEqual([]);
});

test('every office route that can be sent a body refuses a stray field', async () => {
  const { paths } = await ok(server.anonymous.get('/openapi.json'));
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods)
      .filter((method) => method !== 'get' && path.startsWith('/api/office/'))
      .map((method) => [method.toUpperCase(), path.replace('/api/office', '').replace(/\{\w+\}/g, 'C1')]),
  );
  expect(routes.length).toBeGreaterThan(15);
  for (const [method, path] of routes) {
    expect(await server.office.call(method, path, { stray: 1 }), path).toMatchObject(strayRefusal('stray'));
  }
});

/** The value with a stray field in each of its objects in turn, and that field's path. */
function withStrayField(value, path = '') {
  if (typeof value !== 'object') return [];
  const prefix = path && `${path}.`;
  const nested = Object.entries(value).flatMap(([key, inner]) =>
    withStrayField(inner, Array.isArray(value) ? `${path}[${inner.date ?? key}]` : prefix + key).map(
      ([spoilt, where]) => [Object.assign(structuredClone(value), { [key]: spoilt }), where],
    ),
  );
  return Array.isArray(value) ? nested : [[{ ...value, toString: null }, `${prefix}toString`], ...nested];
}

test.each([
  ['/crew/C1/roster', 5, ROSTER],
  ['/rosters', 5, [{ accountId: 'C1', ...ROSTER }]],
  [FLIGHT_PATH, 4, FLIGHT],
  ['/notices/N1', 2, { senderName: 'Safety', title: 'Ice', body: '', attachments: [{ id: 'A1' }] }],
  ['/codes', 1, [{ code: 'DOM', kind: 'DUTY', description: '' }]],
  ['/places', 1, [{ code: 'TRC', zone: 'Asia/Tokyo', name: 'Training centre' }]],
  ['/hour-limits', 1, [{ measure: 'FLIGHT', days: 28, maxMin: 6000 }]],
  ['/contact-categories', 1, [{ id: 'pay', label: 'Pay', desk: 'Payroll', hours: '' }]],
])('PUT %s names a stray field in any of its %i objects', async (path, objects, body) => {
  const cases = withStrayField(body);
  expect(cases).toHaveLength(objects);
  const whose = path === '/rosters' ? ' (account C1)' : '';
  for (const [spoilt, where] of cases) {
    expect(await server.office.put(path, spoilt)).toMatchObject(strayRefusal(where, whose));
  }
});

test('whatever the server returns can be sent back, and alters nothing', async () => {
  const { office } = server;
  const desk = rosterDesk(office, crew);
  const attachments = [await ok(upload(office, pdfFile()))];
  await desk.send([DAY]);
  await ok(office.put(FLIGHT_PATH, FLIGHT));
  await ok(office.put(`${FLIGHT_PATH}/status`, { asOf: jst('2027-01-20', '11:00'), etdUtc: jst(DATE, '10:30') }));
  await ok(office.put('/notices/N1', { senderName: 'Safety', title: 'Ice', body: '', attachments }));
  await ok(office.put('/codes', [{ code: 'DOM', kind: 'DUTY', description: '' }]));
  await ok(office.put('/places', [{ code: 'TRC1', zone: 'Asia/Tokyo', name: 'Training centre' }]));
  await ok(office.put('/hour-limits', [{ measure: 'FLIGHT', days: 28, maxMin: 6000 }]));
  const everything = () => Promise.all([ok(crew.get('/sync')), ok(crew.get('/notices'))]);
  const before = await everything();

  for (const path of ['/crew/C1', '/codes', '/places', '/hour-limits']) {
    await ok(office.put(path, await ok(office.get(path))));
  }
  for (const path of [FLIGHT_PATH, '/notices/N1']) await ok(office.put(path, await ok(crew.get(path))));
  await ok(office.put('/crew/C1', await ok(crew.get('/me'))));
  await ok(office.put(`${FLIGHT_PATH}/status`, (await ok(crew.get(FLIGHT_PATH))).status));
  await desk.send(await desk.lastSent());
  expect(await everything()).toEqual(before);
});

test('a huge name is quoted in part, and lists within lists do not exhaust the stack', async () => {
  const named = await server.office.put('/crew/C1', { ...PERSON, ['x'.repeat(100_000)]: 1 });
  expect(named).toMatchObject(strayRefusal('x'.repeat(100)));
  const nested = await fetch(`${server.url}/api/office/codes`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${OFFICE_KEY}`, 'content-type': 'application/json' },
    body: '['.repeat(9999) + ']'.repeat(9999),
  });
  expect(nested.status).toBe(400);
});
