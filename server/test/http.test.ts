import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import selfsigned from 'selfsigned';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { OFFICE_KEY, createClient, flyingMonth, ok, rosterDesk, startTestServer, temporaryDir } from './support';

const SCRIPT = '_expo/static/js/web/entry-0123456789abcdef0123456789abcdef.js';
const webRoot = temporaryDir();

let server;
let site;
beforeAll(async () => {
  const files = {
    'index.html': 'page',
    'sw.js': 'worker',
    '.env': 'hidden',
    [SCRIPT]: 'plain',
    [`${SCRIPT}.gz`]: gzipSync('packed'),
  };
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(webRoot, name)), { recursive: true });
    writeFileSync(join(webRoot, name), content);
  }
  server = await startTestServer({ webRoot });
  site = createClient(server.url);
});
afterAll(async () => {
  await server.close();
  rmSync(webRoot, { recursive: true });
});

async function startOwnServer(options) {
  const own = await startTestServer(options);
  onTestFinished(own.close);
  return own;
}

describe('the web app', () => {
  test.each([
    ['/', 'page', 'no-cache'],
    ['/?date=2027-02-10', 'page', 'no-cache'],
    ['/changes/CHG-1', 'page', 'no-cache'],
    ['/notices/2027.01', 'page', 'no-cache'],
    ['/.env', 'page', 'no-cache'],
    ['/sw.js', 'worker', 'no-cache'],
    [`/${SCRIPT}`, 'packed', 'public, max-age=31536000, immutable'],
  ])('%s is the %s file', async (path, content, caching) => {
    const { body, headers } = await site.get(path);
    expect([String(body), headers.get('cache-control')]).toEqual([content, caching]);
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(headers.get('strict-transport-security')).toBeNull();
  });

  test.each([
    '/api',
    '/api/nothing',
    '/api/office/nothing',
    '/_expo/static/js/web/old.js',
    '/assets/gone',
    '/gone.png',
  ])('%s is not answered with the page', async (path) => {
    expect(await site.get(path)).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  });
});

describe('the API', () => {
  test.each(['/health', '/me', '/nothing'])("%s is never cached, and carries the server's time", async (path) => {
    expect(Object.fromEntries((await server.anonymous.get(path)).headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      date: 'Wed, 20 Jan 2027 03:00:00 GMT',
    });
  });

  test('compresses a large reply for a caller that accepts it', async () => {
    const crew = await server.addCrew();
    await rosterDesk(server.office, crew).send(flyingMonth('2027-02'));
    const read = (encoding) => crew.get('/schedule?from=2027-02-01&to=2027-02-28', { 'accept-encoding': encoding });
    const packed = await read('gzip');
    const plain = await read('identity');
    expect([packed, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
    expect(packed.body).toEqual(plain.body);
  });

  test.each([
    [400, 'INVALID_REQUEST', 'application/json', '{'],
    [400, 'INVALID_REQUEST', 'application/json', 'null'],
    [400, 'INVALID_REQUEST', 'application/json', '{"__proto__": {}}'],
    [413, 'TOO_LARGE', 'application/json', `"${'x'.repeat(70_000)}"`],
    [415, 'UNSUPPORTED_TYPE', 'application/xml', '<a/>'],
  ])('answers a bad body with %i %s', async (status, code, type, body) => {
    const response = await fetch(`${server.url}/api/auth/activate`, {
      method: 'POST',
      headers: { 'content-type': type },
      body,
    });
    expect([response.status, await response.json()]).toEqual([status, { code, message: expect.any(String) }]);
  });

  test.each([
    '/changes/%E0%A4%A',
    '/changes/%00',
    '/changes?limit=0',
    '/schedule?from=2027-02-01',
    '/schedule?from=2027-02-30&to=2027-03-01',
  ])('answers %s with 400', async (path) => {
    expect(await (await server.addCrew()).get(path)).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
  });

  test('takes a call that needs no body even if it is labelled JSON', async () => {
    const crew = await server.addCrew();
    expect((await crew.call('POST', '/auth/sign-out', undefined, { 'content-type': 'application/json' })).status).toBe(
      204,
    );
  });

  test('describes itself from the contract', async () => {
    const { paths } = await ok(server.anonymous.get('/openapi.json'));
    const { security, requestBody } = paths['/api/office/crew/{accountId}/roster'].put;
    expect(security).toEqual([{ office: [] }]);
    expect(requestBody.content['application/json'].schema.required).toEqual(['from', 'to', 'days', 'issuedBy']);
    expect(paths['/api/schedule'].get.responses[200].content['application/json'].schema.items.required).toContain(
      'reportUtc',
    );
    const upload = paths['/api/office/attachments'].post.requestBody.content['multipart/form-data'];
    expect(upload.schema.required).toEqual(['file']);
    expect(paths['/api/office/attachments/{id}'].get.responses[200].content).toHaveProperty(['application/pdf']);
  });
});

describe('the rate limit', () => {
  const statuses = async (count, call) => {
    const seen = [];
    while (seen.length < count) seen.push((await call()).status);
    return seen;
  };

  test('counts each phone, the office and strangers apart', async () => {
    const limited = await startOwnServer({ rateLimit: 4 });
    const busy = await limited.addCrew();
    const quiet = await limited.addCrew();
    expect(await statuses(5, () => busy.get('/me'))).toEqual([200, 200, 200, 200, 429]);
    expect(await statuses(3, () => limited.anonymous.get('/me'))).toEqual([401, 401, 429]);
    expect((await quiet.get('/me')).status).toBe(200);
    expect(await statuses(10, () => limited.office.get('/crew'))).toEqual(Array(10).fill(200));
  });

  test('lets a crew room connect more sockets than one caller may, and counts frames', async () => {
    const limited = await startOwnServer({ rateLimit: 6 });
    const phones = [await limited.addCrew(), await limited.addCrew(), await limited.addCrew()];
    let socket;
    for (const phone of [...phones, ...phones]) socket = await phone.connect();
    for (let frame = 0; frame < 5; frame += 1) socket.send({ type: 'ping' });
    expect((await socket.next('error')).code).toBe('RATE_LIMITED');
  });

  test("believes only the proxy's own hop of X-Forwarded-For, and only behind one", async () => {
    const from = (own, chain) => own.anonymous.get('/health', { 'x-forwarded-for': chain });
    const proxied = await startOwnServer({ rateLimit: 1, behindTlsProxy: true, host: '127.0.0.1' });
    const direct = await startOwnServer({ rateLimit: 1 });
    for (const own of [proxied, direct]) await from(own, '192.0.2.1');
    expect((await from(proxied, '192.0.2.9, 192.0.2.1')).status).toBe(429);
    expect((await from(proxied, '192.0.2.2')).status).toBe(200);
    expect((await from(direct, '192.0.2.2')).status).toBe(429);
  });
});

test('with a certificate, the server speaks HTTPS', async () => {
  const pems = selfsigned.generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keySize: 2048,
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const { url } = await startOwnServer({
    host: '127.0.0.1',
    tls: { cert: Buffer.from(pems.cert), key: Buffer.from(pems.private) },
  });
  const options = { ca: pems.cert, headers: { authorization: `Bearer ${OFFICE_KEY}` } };
  const response = await new Promise((resolve, reject) =>
    get(`${url}/api/office/crew`, options, resolve).on('error', reject),
  );
  expect(response.resume()).toMatchObject({
    statusCode: 200,
    headers: { 'strict-transport-security': 'max-age=31536000' },
  });
});
