import { addDays, jstDate } from '@crewsched/core';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { createElement } from 'react';
import { syncNow } from '@/services/queries/sync';
import { activate, useAccount } from '@/services/session/account';
import { PASSWORD, clientsFor, crewClient } from '../../../server/test/support/clients';
import { rosterDesk } from '../../../server/test/support/rosters';

export * from '../../../server/test/support/clients';
export * from '../../../server/test/support/rosters';

/** The real server, which all tests share. It runs on the real clock. */
export const server = clientsFor(process.env.TEST_SERVER_URL!);

export const today = jstDate(Date.now());
export const inDays = (days: number) => addDays(today, days);

/** A new person on the server, with the office's side of their roster. */
export async function newCrew() {
  const crew = await server.addCrew();
  return { crew, desk: rosterDesk(server.office, crew) };
}

export async function activateAs({ id }: ReturnType<typeof crewClient>) {
  await activate({ accountId: id, password: PASSWORD, code: await server.issueCode(id) });
}

export const currentSession = () => useAccount.getState().session!;

export async function syncAndSave(session = currentSession()) {
  await syncNow(session);
  // The persister saves a query's result from a timer.
  await new Promise((resolve) => setTimeout(resolve, 5));
  await session.disk.saved();
}

/** The whole app, from its real routes. renderRouter is not used, since under its fake timers no reply would arrive. */
export function launchApp(location = '/') {
  // Replies from the real server come when they come, and cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  return render(createElement(ExpoRoot, { context: getMockContext('./app'), location }));
}
