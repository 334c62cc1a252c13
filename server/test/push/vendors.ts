// Loopback stand-ins for APNs and FCM, written from the vendors' documented requests and errors.
import { createVerify, generateKeyPairSync, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSecureServer, type Http2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json, text } from 'node:stream/consumers';
import selfsigned from 'selfsigned';
import { onTestFinished } from 'vitest';
import type { ApnsSettings } from '../../src/platform/push/apns';
import type { FcmSettings } from '../../src/platform/push/fcm';

export interface Refusal {
  status: number;
  reason: string;
  timestamp?: number;
  headers?: Record<string, string>;
}

const pem = (key: KeyObject) => key.export({ type: 'pkcs8', format: 'pem' }).toString();
export const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
export const applePem = pem(appleKeys.privateKey);
export const googlePem = pem(googleKeys.privateKey);

const certificate = selfsigned.generate([{ name: 'commonName', value: '127.0.0.1' }], {
  keySize: 2048,
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});

/** The JWT's header and claims, or null if `key` did not sign it. */
function verified(jwt: string, key: KeyObject) {
  const [header, claims, signature] = jwt.split('.');
  const isSigned = createVerify('sha256')
    .update(`${header}.${claims}`)
    .verify({ key, dsaEncoding: 'ieee-p1363' }, signature, 'base64url');
  const decode = (part: string) => JSON.parse(Buffer.from(part, 'base64url').toString());
  return isSigned ? { ...decode(header), ...decode(claims) } : null;
}

export async function startApns() {
  const requests = [];
  const refusals: Refusal[] = [];
  const sessions = new Set<Http2Session>();
  const silent = new Set<Http2Session>();

  const server = createSecureServer({ key: certificate.private, cert: certificate.cert }, async (request, reply) => {
    if (silent.has(request.stream.session)) return;
    const payload = await json(request);
    const signer = verified(request.headers.authorization.replace('bearer ', ''), appleKeys.publicKey);
    const refusal =
      signer?.kid === 'KEY1234567' && signer.iss === 'TEAM123456'
        ? refusals.shift()
        : { status: 403, reason: 'InvalidProviderToken' };
    requests.push({ token: request.url.replace('/3/device/', ''), headers: request.headers, payload });
    reply
      .writeHead(refusal?.status ?? 200)
      .end(refusal ? JSON.stringify({ reason: refusal.reason, timestamp: refusal.timestamp }) : '');
  });
  server.on('session', (session) => sessions.add(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dropConnections = () => sessions.forEach((session) => session.destroy());
  onTestFinished(() => {
    dropConnections();
    server.close();
  });

  const settings: ApnsSettings = {
    key: applePem,
    keyId: 'KEY1234567',
    teamId: 'TEAM123456',
    bundleId: 'jp.example.crew',
    sandbox: true,
    endpoint: { address: '127.0.0.1', port: (server.address() as AddressInfo).port, ca: [certificate.cert] },
  };
  const silenceConnections = () => sessions.forEach((session) => silent.add(session));
  return { settings, requests, refusals, dropConnections, silenceConnections };
}

export async function startFcm() {
  const requests = [];
  const refusals: Refusal[] = [];
  const grants = [];

  const server = createServer(async (request, reply) => {
    const answer = (status: number, body: object, headers = {}) =>
      reply.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(body));

    if (request.url === '/oauth2.googleapis.com/token') {
      const claims = verified(new URLSearchParams(await text(request)).get('assertion'), googleKeys.publicKey);
      if (!claims) return answer(400, { error: 'invalid_grant', error_description: 'Invalid JWT Signature.' });
      grants.push(claims);
      return answer(200, { access_token: 'granted', expires_in: 3600, token_type: 'Bearer' });
    }
    if (request.url !== '/fcm.googleapis.com/v1/projects/crew-app/messages:send') return answer(404, {});
    if (request.headers.authorization !== 'Bearer granted')
      return answer(401, { error: { status: 'UNAUTHENTICATED' } });

    const { message } = await json(request);
    const refusal = Object.values(message.data).every((value) => typeof value === 'string')
      ? refusals.shift()
      : { status: 400, reason: 'INVALID_ARGUMENT' };
    requests.push(message);
    if (!refusal) return answer(200, { name: `projects/crew-app/messages/${requests.length}` });
    const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode: refusal.reason }];
    answer(refusal.status, { error: { code: refusal.status, details } }, refusal.headers);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });

  const settings: FcmSettings = {
    projectId: 'crew-app',
    clientEmail: 'push@crew-app.example',
    privateKey: googlePem,
    // Whatever host the sender asks for becomes a path on the stand-in, so no request can leave this machine.
    fetch(url, init) {
      const { host, pathname } = new URL(String(url));
      return fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}/${host}${pathname}`, init);
    },
  };
  return { settings, requests, refusals, grants };
}
