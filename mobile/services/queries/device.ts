// The server's record of this phone, by which it pushes.
import { DAY_MS, type DeviceRegistration } from '@crewsched/core';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { languageOf } from '@/lib/i18n';
import { currentWording } from '@/stores/preferences';
import { pushGateway } from '../push/gateway';
import type { Session } from '../session/session';

/** What the server has last taken. Null once it is found to have lost that. */
export const deviceQuery = queryOptions<DeviceRegistration | null>({ queryKey: ['device'], queryFn: skipToken });

export const DEVICE_KEY = deviceQuery.queryKey;

async function showStatus({ alerts }: Session) {
  const pushStatus = await pushGateway.status();
  alerts.setState({ pushStatus });
  return pushStatus;
}

/** Tells the server when anything differs, and otherwise once a day, since a vendor's refusal makes it drop a token. */
export async function registerDevice(session: Session): Promise<void> {
  if ((await showStatus(session)) === 'unavailable') return;
  const token = await pushGateway.register();
  await showStatus(session);
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : undefined;
  const body: DeviceRegistration = { token, platform, language: languageOf(currentWording()) };

  const { data: sent, dataUpdatedAt = 0 } = session.cache.getQueryState(DEVICE_KEY) ?? {};
  if (JSON.stringify(body) === JSON.stringify(sent) && Math.abs(Date.now() - dataUpdatedAt) < DAY_MS) return;
  await session.api.request('/me/device', { method: 'PUT', body });
  session.cache.setQueryData(DEVICE_KEY, body);
}
