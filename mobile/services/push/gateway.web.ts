import { createLocalPushGateway, type PushScript } from './localGateway';
import type { PushGateway } from './types';

// A browser gets no remote push, so it runs the local gateway. docs/push.md describes how to script it.
const SCRIPT_KEY = 'crewsched.push';

const { launchTap, ...script }: PushScript & { launchTap?: unknown } = JSON.parse(
  sessionStorage.getItem(SCRIPT_KEY) ?? '{}',
);
const gateway = createLocalPushGateway(script);

if (launchTap) {
  sessionStorage.setItem(SCRIPT_KEY, JSON.stringify(script));
  gateway.tap(launchTap);
}
Object.assign(globalThis, { crewschedPush: { receive: gateway.receive, tap: gateway.tap } });

export const pushGateway: PushGateway = gateway;
