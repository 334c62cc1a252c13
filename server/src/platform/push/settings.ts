import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { ApnsSettings } from './apns';
import type { FcmSettings } from './fcm';

export interface PushSettings {
  apns?: ApnsSettings;
  fcm?: FcmSettings;
}

const APNS_VARIABLES = [
  'CREWSCHED_APNS_KEY_FILE',
  'CREWSCHED_APNS_KEY_ID',
  'CREWSCHED_APNS_TEAM_ID',
  'CREWSCHED_APNS_BUNDLE_ID',
] as const;

const ServiceAccount = z.object({ project_id: z.string(), client_email: z.string(), private_key: z.string() });

/** A parser's own error could quote the key, so the message, which is all that is printed, leaves it out. */
function readKeyFile<T>(variable: string, path: string, expected: string, parse: (text: string) => T): T {
  try {
    return parse(readFileSync(path, 'utf8'));
  } catch (cause) {
    throw new Error(`${variable}: cannot read ${path} as ${expected}`, { cause });
  }
}

function apnsFromEnv(env: NodeJS.ProcessEnv): ApnsSettings | undefined {
  const missing = APNS_VARIABLES.filter((variable) => !env[variable]);
  if (missing.length === APNS_VARIABLES.length) return undefined;
  const [keyFile, keyId, teamId, bundleId] = APNS_VARIABLES.map((variable) => env[variable]);
  if (!keyFile || !keyId || !teamId || !bundleId) throw new Error(`Push to iPhones also needs ${missing.join(', ')}`);

  const environment = env.CREWSCHED_APNS_ENVIRONMENT || 'production';
  if (environment !== 'production' && environment !== 'sandbox') {
    throw new Error('CREWSCHED_APNS_ENVIRONMENT must be production or sandbox');
  }
  const key = readKeyFile('CREWSCHED_APNS_KEY_FILE', keyFile, 'a .p8 signing key', (text) => {
    createPrivateKey(text);
    return text;
  });
  return { key, keyId, teamId, bundleId, sandbox: environment === 'sandbox' };
}

function fcmFromEnv({ CREWSCHED_FCM_KEY_FILE: keyFile }: NodeJS.ProcessEnv): FcmSettings | undefined {
  if (!keyFile) return undefined;
  return readKeyFile('CREWSCHED_FCM_KEY_FILE', keyFile, "a service account's JSON key", (text) => {
    const account = ServiceAccount.parse(JSON.parse(text));
    createPrivateKey(account.private_key);
    return { projectId: account.project_id, clientEmail: account.client_email, privateKey: account.private_key };
  });
}

/** Half a configuration stops the server at start, where it is noticed, and not at the first missed alert. */
export const pushSettingsFromEnv = (env: NodeJS.ProcessEnv): PushSettings => ({
  apns: apnsFromEnv(env),
  fcm: fcmFromEnv(env),
});
