import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createApnsSender } from '../../src/platform/push/apns';
import { createFcmSender } from '../../src/platform/push/fcm';
import type { Push } from '../../src/platform/push/sender';
import { pushSettingsFromEnv } from '../../src/platform/push/settings';
import { applePem, googlePem, startApns, startFcm } from './vendors';

const NOW = Date.parse('2027-02-01T00:00:00Z');
const push: Push = {
  token: 'a1b2c3',
  language: 'ja',
  alert: { type: 'chat', targetId: 'conversation-1' },
  pendingCount: 2,
  expiresAt: NOW + 3_600_000,
  collapseId: 'push-1',
};

describe('APNs', () => {
  async function setUp(overrides = {}) {
    const apple = await startApns();
    const sender = createApnsSender({ ...apple.settings, ...overrides });
    onTestFinished(() => sender.close());
    return { apple, sender };
  }

  test('gets a signed alert with the data under the top-level body', async () => {
    const { apple, sender } = await setUp();
    expect(await sender.send(push)).toEqual({ kind: 'sent' });
    expect(apple.requests).toEqual([
      {
        token: 'a1b2c3',
        headers: expect.objectContaining({
          'apns-topic': 'jp.example.crew',
          'apns-push-type': 'alert',
          'apns-priority': '10',
          'apns-collapse-id': 'push-1',
          'apns-expiration': String(NOW / 1000 + 3600),
        }),
        payload: {
          aps: {
            alert: { title: '新着メッセージ', body: '担当者からメッセージが届きました。' },
            sound: 'default',
            badge: 2,
          },
          body: { type: 'chat', targetId: 'conversation-1' },
        },
      },
    ]);
  });

  test.each([
    [410, 'Unregistered', 'unregistered'],
    [400, 'BadDeviceToken', 'refused'],
    [403, 'ExpiredProviderToken', 'retry'],
    [429, 'TooManyRequests', 'retry'],
    [500, 'InternalServerError', 'retry'],
    [503, 'ServiceUnavailable', 'retry'],
  ])('%i %s means %s, and the next push still goes', async (status, reason, kind) => {
    const { apple, sender } = await setUp();
    apple.refusals.push({ status, reason });
    expect(await sender.send(push)).toMatchObject({ kind });
    expect(apple.requests).toHaveLength(1);
    expect(await sender.send(push)).toEqual({ kind: 'sent' });
  });

  test('a wrong key id keeps the push for later', async () => {
    const { sender } = await setUp({ keyId: 'WRONG12345' });
    expect(await sender.send(push)).toEqual({ kind: 'retry', reason: 'InvalidProviderToken' });
  });

  test('a dropped connection is opened again', async () => {
    const { apple, sender } = await setUp();
    await sender.send(push);
    apple.dropConnections();
    await vi.waitFor(async () => expect(await sender.send(push)).toEqual({ kind: 'sent' }), 30_000);
  });

  test('a connection that has gone silent is given up at the first timeout', async () => {
    const apple = await startApns();
    const sender = createApnsSender({
      ...apple.settings,
      endpoint: { ...apple.settings.endpoint, requestTimeout: 4000 },
    });
    onTestFinished(() => sender.close());
    await sender.send(push);
    apple.silenceConnections();
    expect(await Promise.all([sender.send(push), sender.send(push)])).toMatchObject([
      { kind: 'retry' },
      { kind: 'retry' },
    ]);
    expect(await sender.send(push)).toEqual({ kind: 'sent' });
  });

  test('a token cannot change the path of the request', async () => {
    const { apple, sender } = await setUp();
    await sender.send({ ...push, token: '../x?y' });
    expect(apple.requests[0].token).toBe('..%2Fx%3Fy');
  });
});

describe('FCM', () => {
  async function setUp(overrides = {}) {
    const google = await startFcm();
    return { google, sender: createFcmSender({ ...google.settings, ...overrides }, () => NOW) };
  }

  test('gets high-priority messages on the alert channel, with one token exchange', async () => {
    const { google, sender } = await setUp();
    const published: Push = { ...push, language: 'en', alert: { type: 'schedule_change', targetId: null } };
    expect(await Promise.all([sender.send(published), sender.send(published)])).toEqual([
      { kind: 'sent' },
      { kind: 'sent' },
    ]);
    expect(google.grants).toMatchObject([
      { iss: 'push@crew-app.example', scope: 'https://www.googleapis.com/auth/firebase.messaging' },
    ]);
    expect(google.requests[0]).toEqual({
      token: 'a1b2c3',
      notification: { title: 'Schedule published', body: 'New dates are on your schedule.' },
      data: { type: 'schedule_change', targetId: '' },
      android: { priority: 'HIGH', ttl: '3600s', notification: { channel_id: 'alerts', tag: 'push-1' } },
    });
  });

  test.each([
    [404, 'UNREGISTERED', {}, { kind: 'unregistered' }],
    [403, 'SENDER_ID_MISMATCH', {}, { kind: 'refused' }],
    [400, 'INVALID_ARGUMENT', {}, { kind: 'refused' }],
    [429, 'QUOTA_EXCEEDED', { 'retry-after': '90' }, { kind: 'retry', afterMs: 90_000 }],
    [503, 'UNAVAILABLE', { 'retry-after': 'Mon, 01 Feb 2027 00:02:00 GMT' }, { kind: 'retry', afterMs: 120_000 }],
    [500, 'INTERNAL', {}, { kind: 'retry', afterMs: undefined }],
  ])('%i %s', async (status, reason, headers, outcome) => {
    const { google, sender } = await setUp();
    google.refusals.push({ status, reason, headers });
    expect(await sender.send(push)).toMatchObject(outcome);
    expect(google.requests).toHaveLength(1);
  });

  test('a 404 for the wrong project costs nobody their token', async () => {
    const { sender } = await setUp({ projectId: 'mistyped' });
    expect(await sender.send(push)).toMatchObject({ kind: 'retry', reason: 'HTTP 404' });
  });

  test('a revoked key keeps the push for later', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const { sender } = await setUp({ privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }) });
    expect(await sender.send(push)).toEqual({ kind: 'retry', reason: 'invalid_grant: Invalid JWT Signature.' });
  });
});

describe('settings', () => {
  function fileOf(content: string) {
    const folder = mkdtempSync(join(tmpdir(), 'crewsched-keys-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    writeFileSync(join(folder, 'key'), content);
    return join(folder, 'key');
  }
  const appleEnv = (key: string) => ({
    CREWSCHED_APNS_KEY_FILE: fileOf(key),
    CREWSCHED_APNS_KEY_ID: 'K',
    CREWSCHED_APNS_TEAM_ID: 'T',
    CREWSCHED_APNS_BUNDLE_ID: 'B',
  });

  test('name no vendor by default', () => expect(pushSettingsFromEnv({})).toEqual({}));

  test('are read from the key files', () => {
    const account = { project_id: 'P', client_email: 'E', private_key: googlePem };
    expect(
      pushSettingsFromEnv({ ...appleEnv(applePem), CREWSCHED_FCM_KEY_FILE: fileOf(JSON.stringify(account)) }),
    ).toEqual({
      apns: { key: applePem, keyId: 'K', teamId: 'T', bundleId: 'B', sandbox: false },
      fcm: { projectId: 'P', clientEmail: 'E', privateKey: googlePem },
    });
  });

  test('that are partial or wrong are refused by name, without quoting a key', () => {
    expect(() => pushSettingsFromEnv({ ...appleEnv(applePem), CREWSCHED_APNS_TEAM_ID: '' })).toThrow(
      'also needs CREWSCHED_APNS_TEAM_ID',
    );
    expect(() => pushSettingsFromEnv({ ...appleEnv(applePem), CREWSCHED_APNS_ENVIRONMENT: 'dev' })).toThrow(
      'production or sandbox',
    );
    expect(() => pushSettingsFromEnv(appleEnv('not a key'))).toThrow('CREWSCHED_APNS_KEY_FILE: cannot read');
    expect(() => pushSettingsFromEnv({ CREWSCHED_FCM_KEY_FILE: fileOf('secret') })).toThrow(
      /^CREWSCHED_FCM_KEY_FILE: cannot read \S+ as a service account's JSON key$/,
    );
  });
});
